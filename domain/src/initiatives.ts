import { type CalendarDate, countDaysBetween, toLocalCalendarDate } from './dates';
import type { EntityName, Health, HealthReason, Initiative } from './entities';
import { createValidationError, DomainError } from './errors';
import type { Actor } from './permissions';

const MAX_OVERDUE_PERCENT = 20;
const STATUS_UPDATE_INTERVAL_DAYS = 14;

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

/** The interval runs from the last status update, or from the start date where that is later. */
export function isStatusUpdateDue(
  initiative: Pick<Initiative, 'status' | 'start_date' | 'last_status_update_at'>,
  currentDate: CalendarDate,
): boolean {
  const { status, start_date: startDate, last_status_update_at: lastUpdateAt } = initiative;
  const lastUpdateDate = lastUpdateAt ? toLocalCalendarDate(new Date(lastUpdateAt)) : startDate;
  return (
    status === 'active' &&
    [startDate, lastUpdateDate].every(
      (date) => countDaysBetween(date, currentDate) >= STATUS_UPDATE_INTERVAL_DAYS,
    )
  );
}

/** Counts weeks from the start date. Returns null for a `currentDate` outside the schedule. */
export function getScheduleWeek(
  { start_date: startDate, end_date: endDate }: Pick<Initiative, 'start_date' | 'end_date'>,
  currentDate: CalendarDate,
): { week: number; weekCount: number } | null {
  if (currentDate < startDate || currentDate > endDate) return null;
  const getWeek = (date: CalendarDate): number => Math.floor(countDaysBetween(startDate, date) / 7) + 1;
  return { week: getWeek(currentDate), weekCount: getWeek(endDate) };
}

/** The one exception to the week lock: an admin can delete an initiative that has locked time entries. */
export function canDeleteTimeEntries(actor: Pick<Actor, 'role'>, hasLockedEntries: boolean): boolean {
  return !hasLockedEntries || actor.role === 'admin';
}

export function createLockedEntriesError(initiativeId: string): DomainError {
  return new DomainError(
    'week_locked',
    `initiative ${initiativeId} has time entries in a submitted week, so deleting it requires role admin`,
    { entity_type: 'initiative' },
  );
}

export function assertBelongsToInitiative(
  entityName: EntityName,
  record: { id: string; initiative_id: string },
  initiativeId: string,
): void {
  if (record.initiative_id === initiativeId) return;
  throw new DomainError(
    'invalid_reference',
    `${entityName} ${record.id} does not belong to initiative ${initiativeId}`,
    { entity_type: entityName },
  );
}
