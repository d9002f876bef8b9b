import { clamp } from 'es-toolkit';
import type { ChartPoint } from './charts';
import { addDays, type CalendarDate, countDaysBetween } from './dates';
import type { Initiative } from './entities';
import type { BurnUp } from './initiativeReports';

type Schedule = Pick<Initiative, 'status' | 'start_date' | 'end_date' | 'task_count' | 'done_task_count'>;

/** Returns the done tasks minus those that a constant rate would have completed before `currentDate`. */
export function calculateScheduleVariance(initiative: Schedule, currentDate: CalendarDate): number {
  const dayCount = countDaysBetween(initiative.start_date, initiative.end_date) + 1;
  const elapsedDayCount = clamp(countDaysBetween(initiative.start_date, currentDate), 0, dayCount);
  return initiative.done_task_count - Math.floor((initiative.task_count * elapsedDayCount) / dayCount);
}

/** The series end with the initiative's own counters, which include writes that the report has not seen. */
export function calculateBurnUpSeries(
  initiative: Schedule,
  { items }: BurnUp,
  currentDate: CalendarDate,
): Record<'done' | 'scope' | 'schedule', ChartPoint[]> {
  const { start_date: startDate, end_date: endDate } = initiative;
  const lastDate = (initiative.status === 'closed' && items.at(-1)?.date) || currentDate;
  const startCounts = items.findLast(({ date }) => date <= startDate) ?? {
    task_count: 0,
    done_task_count: 0,
  };
  const changes = [{ ...startCounts, date: startDate }, ...items.filter(({ date }) => date > startDate)]
    .filter(({ date }) => date < lastDate)
    .concat({ ...initiative, date: lastDate });
  // Counts hold until the day before they change, so the lines are steps instead of slopes.
  const counts = changes.flatMap((change, index) => {
    const lastUnchangedDate = addDays(changes[index + 1]?.date ?? change.date, -1);
    return lastUnchangedDate > change.date ? [change, { ...change, date: lastUnchangedDate }] : change;
  });
  return {
    done: counts.map(({ date, done_task_count: value }) => ({ date, value })),
    scope: counts.map(({ date, task_count: value }) => ({ date, value })),
    schedule: [
      { date: startDate, value: 0 },
      { date: endDate, value: initiative.task_count },
    ],
  };
}
