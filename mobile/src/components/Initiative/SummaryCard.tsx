import { useNavigation } from '@react-navigation/native';
import type { Initiative } from '@throughline/domain/entities';
import { formatCompactNumber, formatHourTotal, formatNumber, joinDetails } from '@throughline/domain/format';
import { isStatusUpdateDue } from '@throughline/domain/initiatives';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCanWrite, useEntity } from '../../hooks/useEntities';
import { useCurrentDate, useOrganisation } from '../../hooks/useSession';
import { sizes } from '../../theme';
import { Card, Icon, Inline, MemberAvatar, ProgressBar, Stat, Text, Touchable } from '../Common';
import { RecordBadges } from '../Portfolio/CardTitle';
import { type HealthReasonItem, useHealthReasons } from './useHealthReasons';

type Warning = Pick<HealthReasonItem, 'key' | 'text' | 'color' | 'openCause'>;

/** The health reasons, and for those who can post one, a status update that is due. */
function useWarnings(initiative: Initiative): Warning[] {
  const navigation = useNavigation();
  const reasons = useHealthReasons([initiative]);
  const canPost = useCanWrite('post', 'create', { initiative_id: initiative.id, kind: 'status_update' });
  if (!isStatusUpdateDue(initiative, useCurrentDate()) || !canPost) return reasons;
  const openCause = (): void => navigation.navigate('StatusUpdateEditor', { initiativeId: initiative.id });
  return [
    ...reasons,
    { key: 'status_update', text: 'A status update is due', color: 'secondary', openCause },
  ];
}

export function SummaryCard({ initiative }: { initiative: Initiative }): ReactNode {
  const { currency } = useOrganisation();
  const owner = useEntity('member', initiative.owner_id);
  const unit = useEntity('org_unit', initiative.org_unit_id);
  const warnings = useWarnings(initiative);
  const { budget, estimate_hours: estimateHours } = initiative;
  return (
    <Card testID="initiative-summary">
      <Inline>
        <MemberAvatar memberId={initiative.owner_id} />
        <Text size={14} numberOfLines={2} grow>
          {joinDetails([owner?.display_name, unit?.name])}
        </Text>
        <RecordBadges recordId={initiative.id} health={initiative.health} />
      </Inline>
      {warnings.length > 0 && (
        <View style={styles.warnings}>
          {warnings.map(({ key, text, color, openCause }) => (
            <Touchable key={key} onPress={openCause} style={styles.warning}>
              <Text size={14} color={color} grow>
                {text}
              </Text>
              <Icon name="chevron-right" color={color} />
            </Touchable>
          ))}
        </View>
      )}
      <ProgressBar percent={initiative.progress} />
      <Inline>
        <Stat
          value={`${formatNumber(initiative.done_task_count)} / ${formatNumber(initiative.task_count)}`}
          label="tasks done"
        />
        <Stat value={budget === null ? '—' : formatCompactNumber(budget, currency)} label="budget" />
        <Stat
          value={formatHourTotal(initiative.logged_hours)}
          label={estimateHours > 0 ? `of ${formatHourTotal(estimateHours)} estimated` : 'logged'}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  warnings: { marginVertical: -8 },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.touchTarget,
    paddingVertical: 8,
  },
});
