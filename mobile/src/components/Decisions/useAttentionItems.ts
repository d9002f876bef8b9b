import { useNavigation } from '@react-navigation/native';
import { countDaysBetween } from '@throughline/domain/dates';
import type { Initiative } from '@throughline/domain/entities';
import { formatCompactNumber, formatCount, joinDetails } from '@throughline/domain/format';
import { truncateCauseName } from '@throughline/domain/healthReasons';
import { calculateOverspend, isMilestoneLate } from '@throughline/domain/portfolio';
import { keyBy, sortBy } from 'es-toolkit';
import { useTable } from '../../hooks/useEntities';
import { type QueryStatus, useScope } from '../../hooks/useQueries';
import { useCurrentDate, useOrganisation } from '../../hooks/useSession';
import { ENTITY_ICONS, TASK_STATUS_APPEARANCES } from '../../theme/appearances';
import { type HealthReasonItem, useHealthReasons } from '../Initiative/useHealthReasons';

interface AttentionItem extends Pick<HealthReasonItem, 'key' | 'text' | 'icon' | 'color' | 'openCause'> {
  /** The initiative and the responsible member. */
  subtitle: string;
}

/** Lists the health reasons, blocked tasks, late milestones and overspent budgets of the initiatives that are not closed. */
export function useAttentionItems(linkedInitiatives: readonly Initiative[]): {
  items: AttentionItem[];
  status: QueryStatus;
} {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const { currency } = useOrganisation();
  const membersById = useTable('member');
  const initiatives = linkedInitiatives.filter(({ status }) => status !== 'closed');
  const initiativesById = keyBy(initiatives, ({ id }) => id);
  const initiativeIds = Object.keys(initiativesById).sort();
  const tasks = useScope('task', { initiative_id: initiativeIds, status: 'blocked' });
  const milestones = useScope('milestone', { initiative_id: initiativeIds, done: false });

  function describeSource(
    initiativeId: string,
    memberId: string | null | undefined = initiativesById[initiativeId]?.owner_id,
  ): string {
    return joinDetails([
      truncateCauseName(initiativesById[initiativeId]?.name ?? ''),
      truncateCauseName(membersById[memberId ?? '']?.display_name ?? 'Unassigned'),
    ]);
  }

  const reasonItems = useHealthReasons(initiatives).map((reason): AttentionItem => ({
    ...reason,
    subtitle: describeSource(reason.initiativeId, reason.ownerId),
  }));
  const taskItems = tasks.records.map((task): AttentionItem => ({
    ...TASK_STATUS_APPEARANCES.blocked,
    key: task.id,
    text: `${truncateCauseName(task.title)} is blocked`,
    subtitle: describeSource(task.initiative_id, task.assignee_id),
    openCause: () => navigation.navigate('TaskDetail', { taskId: task.id }),
  }));
  const lateMilestones = milestones.records.filter((milestone) => isMilestoneLate(milestone, currentDate));
  const milestoneItems = sortBy(lateMilestones, ['due']).map(
    ({ id, title, due, initiative_id: initiativeId, task_count: taskCount }): AttentionItem => ({
      key: id,
      icon: ENTITY_ICONS.milestone,
      color: 'warning',
      text: `${truncateCauseName(title)} is ${formatCount(countDaysBetween(due, currentDate), 'day')} late`,
      subtitle: describeSource(initiativeId),
      openCause: () =>
        taskCount > 0
          ? navigation.navigate('Board', { initiativeId, milestoneId: id })
          : navigation.navigate('InitiativeDetail', { initiativeId }),
    }),
  );
  const budgetItems = initiatives
    .filter((initiative) => calculateOverspend(initiative) > 0)
    .map((initiative): AttentionItem => ({
      key: initiative.id,
      icon: 'cash-remove',
      color: 'error',
      text: `Spend is ${formatCompactNumber(calculateOverspend(initiative), currency)} over budget`,
      subtitle: describeSource(initiative.id),
      openCause: () =>
        navigation.navigate('IndicatorDetail', { indicatorId: initiative.spend_indicator_id ?? '' }),
    }));

  return {
    items: [...reasonItems, ...taskItems, ...milestoneItems, ...budgetItems],
    status: {
      isLoading: initiatives.length > 0 && (tasks.isLoading || milestones.isLoading),
      errorMessage: tasks.errorMessage ?? milestones.errorMessage,
    },
  };
}
