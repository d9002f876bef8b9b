import { useNavigation } from '@react-navigation/native';
import type { Initiative } from '@throughline/domain/entities';
import { formatShortDate } from '@throughline/domain/format';
import { isStatusUpdateDue } from '@throughline/domain/initiatives';
import { isMilestoneLate } from '@throughline/domain/portfolio';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useEntity } from '../../hooks/useEntities';
import { useCurrentDate } from '../../hooks/useSession';
import { ENTITY_ICONS } from '../../theme/appearances';
import { Card, IconLabel, Inline } from '../Common';
import { InitiativeSummary } from './InitiativeSummary';

interface InitiativeProps {
  initiative: Initiative;
}

function NextMilestoneLabel({ initiative }: InitiativeProps): ReactNode {
  const currentDate = useCurrentDate();
  const due = initiative.next_milestone_due;
  if (!due) return <IconLabel icon={ENTITY_ICONS.milestone} label="No next milestone" />;
  const isLate = isMilestoneLate({ due, done: false }, currentDate) && initiative.status !== 'closed';
  return (
    <IconLabel
      icon={ENTITY_ICONS.milestone}
      label={`Next: ${formatShortDate(due, currentDate)}${isLate ? ', late' : ''}`}
      color={isLate ? 'error' : 'textMuted'}
    />
  );
}

function DecisionLabel({ initiative: { decision_ids: decisionIds, status } }: InitiativeProps): ReactNode {
  const decision = useEntity('decision', decisionIds[0]);
  if (!decision) {
    return (
      <IconLabel icon="link-off" label="No decision" color={status === 'active' ? 'warning' : 'textMuted'} />
    );
  }
  const label = decisionIds.length > 1 ? `${decisionIds.length} decisions` : decision.title;
  return <IconLabel icon={ENTITY_ICONS.decision} label={label} color="secondary" />;
}

export const InitiativeCard = memo(function InitiativeCard({ initiative }: InitiativeProps): ReactNode {
  const navigation = useNavigation();
  const isUpdateDue = isStatusUpdateDue(initiative, useCurrentDate());
  return (
    <Card
      testID="initiative-card"
      onPress={() => navigation.navigate('InitiativeDetail', { initiativeId: initiative.id })}
    >
      <InitiativeSummary initiative={initiative} />
      <Inline gap={16} justify="space-between">
        <View>
          <NextMilestoneLabel initiative={initiative} />
        </View>
        <DecisionLabel initiative={initiative} />
      </Inline>
      {isUpdateDue && <IconLabel icon="message-alert-outline" label="Status update due" color="warning" />}
    </Card>
  );
});
