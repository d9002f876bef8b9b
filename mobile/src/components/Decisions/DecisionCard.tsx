import { useNavigation } from '@react-navigation/native';
import { isReviewOverdue } from '@throughline/domain/decisions';
import type { Decision } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { useCurrentDate } from '../../hooks/useSession';
import { Card, IconLabel, ProgressBar, Text } from '../Common';
import { CardTitle } from '../Portfolio/CardTitle';
import { RollupLine } from '../Portfolio/Rollup';
import { describeDecisionStatus, describeReviewDate } from './decisionText';

/** `decision` must come from `useDecisions`, which keeps its roll-up current. */
export function DecisionCard({ decision }: { decision: Decision }): ReactNode {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const initiativeCount = decision.initiative_ids.length;
  const reviewWarning = isReviewOverdue(decision, currentDate) && describeReviewDate(decision, currentDate);
  return (
    <Card
      testID="decision-card"
      onPress={() => navigation.navigate('DecisionDetail', { decisionId: decision.id })}
    >
      <CardTitle recordId={decision.id} title={decision.title} health={decision.health} />
      <Text size={14} color="textMuted" numberOfLines={2}>
        {describeDecisionStatus(decision)}
      </Text>
      {initiativeCount > 0 ? (
        <>
          <ProgressBar percent={decision.progress} />
          <RollupLine rollup={decision} initiativeCount={initiativeCount} />
        </>
      ) : (
        <IconLabel
          icon="link-off"
          label="No initiative"
          color={decision.status === 'approved' ? 'warning' : 'textMuted'}
        />
      )}
      {reviewWarning ? <IconLabel icon="calendar-alert" label={reviewWarning} color="warning" /> : null}
    </Card>
  );
}
