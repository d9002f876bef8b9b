import type { HealthReason, Indicator, Initiative, Issue } from './entities';
import { truncateText } from './text';

const MAX_CAUSE_NAME_LENGTH = 50;

/** The records that health reasons point to, by id. A missing record gives a general sentence. */
export interface HealthCauses {
  issues: Readonly<Record<string, Pick<Issue, 'title'> | undefined>>;
  indicators: Readonly<Record<string, Pick<Indicator, 'name' | 'attainment'> | undefined>>;
}

export const HEALTH_BY_REASON_CODE = {
  critical_issue: 'red',
  end_date_passed: 'red',
  kpi_missed: 'amber',
  tasks_overdue: 'amber',
} as const;

export function listHealthCauseIds(
  initiatives: readonly Pick<Initiative, 'health_reasons'>[],
  code: HealthReason['code'],
): string[] {
  return initiatives.flatMap((initiative) =>
    initiative.health_reasons.flatMap((reason) => (reason.code === code && reason.target_id) || []),
  );
}

/** Shortens the name of a record in a warning, so that the rest of the sentence stays in view. */
export function truncateCauseName(name: string): string {
  return truncateText(name, MAX_CAUSE_NAME_LENGTH);
}

/** Returns a reason in the users' words, such as "Contract coverage is at 80% of target". */
export function describeHealthReason(
  { code, target_id: targetId = '' }: HealthReason,
  initiative: Pick<Initiative, 'task_count' | 'overdue_task_count'>,
  { issues, indicators }: HealthCauses,
): string {
  switch (code) {
    case 'critical_issue': {
      const issue = issues[targetId];
      return issue ? `Critical issue: ${issue.title}` : 'A critical issue is open';
    }
    case 'end_date_passed':
      return 'The end date has passed';
    case 'kpi_missed': {
      const { name = 'A KPI', attainment } = indicators[targetId] ?? {};
      return `${truncateCauseName(name)} ${attainment ? `is at ${attainment}% of target` : 'misses its target'}`;
    }
    case 'tasks_overdue': {
      const { overdue_task_count: overdueCount, task_count: taskCount } = initiative;
      if (taskCount === 1) return 'The only task is overdue';
      return `${overdueCount} of ${taskCount} tasks ${overdueCount === 1 ? 'is' : 'are'} overdue`;
    }
  }
}
