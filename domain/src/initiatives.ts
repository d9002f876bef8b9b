import type { CalendarDate } from './dates';
import type { Health, HealthReason, Initiative } from './entities';
import { createValidationError } from './errors';

const MAX_OVERDUE_PERCENT = 20;

export function calculateProgress(doneTaskCount: number, taskCount: number): number {
  return taskCount === 0 ? 0 : Math.round((doneTaskCount * 100) / taskCount);
}

export interface HealthInput extends Pick<
  Initiative,
  'status' | 'end_date' | 'task_count' | 'overdue_task_count'
> {
  critical_issue_ids: readonly string[];
  missed_kpi_ids: readonly string[];
}

export function evaluateHealth(
  input: HealthInput,
  currentDate: CalendarDate,
): { health: Health; health_reasons: HealthReason[] } {
  const redReasons = input.critical_issue_ids.map((id): HealthReason => ({
    code: 'critical_issue',
    target_id: id,
  }));
  if (input.end_date < currentDate && input.status !== 'closed') redReasons.push({ code: 'end_date_passed' });

  const amberReasons = input.missed_kpi_ids.map((id): HealthReason => ({
    code: 'kpi_missed',
    target_id: id,
  }));
  if (input.overdue_task_count * 100 > input.task_count * MAX_OVERDUE_PERCENT) {
    amberReasons.push({ code: 'tasks_overdue' });
  }

  const health = redReasons.length > 0 ? 'red' : amberReasons.length > 0 ? 'amber' : 'green';
  return { health, health_reasons: [...redReasons, ...amberReasons] };
}

export function assertDateOrder(initiative: Pick<Initiative, 'start_date' | 'end_date'>): void {
  if (initiative.end_date >= initiative.start_date) return;
  throw createValidationError({ end_date: 'End date must be on or after the start date' });
}
