import { useNavigation, useRoute } from '@react-navigation/native';
import type { HealthReason, Initiative } from '@throughline/domain/entities';
import {
  describeHealthReason,
  HEALTH_BY_REASON_CODE,
  listHealthCauseIds,
} from '@throughline/domain/healthReasons';
import { canManageInitiative } from '@throughline/domain/permissions';
import { useTable } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { useCurrentMember } from '../../hooks/useSession';
import type { ColorName } from '../../theme';
import { ENTITY_ICONS, HEALTH_APPEARANCES, type IconName } from '../../theme/appearances';

const REASON_ICONS: Record<HealthReason['code'], IconName> = {
  critical_issue: ENTITY_ICONS.issue,
  end_date_passed: 'calendar-alert',
  kpi_missed: ENTITY_ICONS.indicator,
  tasks_overdue: 'clock-alert-outline',
};

export interface HealthReasonItem {
  key: string;
  initiativeId: string;
  /** The owner of the critical issue, or else of the initiative. */
  ownerId: string;
  text: string;
  icon: IconName;
  color: ColorName;
  openCause(): void;
}

/** Lists the health reasons of `initiatives`, and loads the issues and indicators that they name. */
export function useHealthReasons(initiatives: readonly Initiative[]): HealthReasonItem[] {
  const navigation = useNavigation();
  const isInitiativeOpen = useRoute().name === 'InitiativeDetail';
  const actor = useCurrentMember();
  useScope('issue', { id: listHealthCauseIds(initiatives, 'critical_issue') });
  useScope('indicator', { id: listHealthCauseIds(initiatives, 'kpi_missed') });
  const causes = { issues: useTable('issue'), indicators: useTable('indicator') };

  function openCause(initiative: Initiative, { code, target_id: targetId = '' }: HealthReason): void {
    const params = { initiativeId: initiative.id };
    switch (code) {
      case 'critical_issue':
        return navigation.navigate('IssueDetail', { issueId: targetId });
      case 'kpi_missed':
        return navigation.navigate('IndicatorDetail', { indicatorId: targetId });
      case 'tasks_overdue':
        return navigation.navigate('Board', { ...params, due: 'overdue' });
      case 'end_date_passed':
        if (!isInitiativeOpen) return navigation.navigate('InitiativeDetail', params);
        return canManageInitiative({ actor, initiativeOwnerId: initiative.owner_id })
          ? navigation.navigate('InitiativeEditor', params)
          : navigation.navigate('Board', params);
    }
  }

  return initiatives.flatMap((initiative) =>
    initiative.health_reasons.map((reason) => ({
      key: `${reason.code}:${reason.target_id ?? initiative.id}`,
      initiativeId: initiative.id,
      ownerId: causes.issues[reason.target_id ?? '']?.owner_id ?? initiative.owner_id,
      text: describeHealthReason(reason, initiative, causes),
      icon: REASON_ICONS[reason.code],
      color: HEALTH_APPEARANCES[HEALTH_BY_REASON_CODE[reason.code]].color,
      openCause: () => openCause(initiative, reason),
    })),
  );
}
