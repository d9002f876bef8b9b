import { countDaysBetween, getWeekStart } from '@throughline/domain/dates';
import { groupBy, range, sortBy } from 'es-toolkit';
import type { SampleWriter } from './SampleWriter';

const ENTRY_HOURS = [2, 1.5, 3, 2.5, 1, 3.5, 2];
const WEEK_COUNT = 3;
const MAX_TASKS_PER_DAY = 3;

export interface StartedTask {
  id: string;
  assignee: string;
  estimateHours: number;
  /** The day of completion, or 0 while the task is open. */
  lastWorkDay: number;
}

function seedTimesheet(writer: SampleWriter, assignee: string, tasks: StartedTask[], isLate: boolean): void {
  const currentMonday = countDaysBetween(writer.getDate(0), getWeekStart(writer.getDate(0)));
  const firstMonday = currentMonday - 7 * (WEEK_COUNT - 1);
  const mondays = range(firstMonday, currentMonday + 1, 7);
  const workDays = mondays.flatMap((monday) => range(monday, Math.min(monday + 5, 1)));
  const loggedDays: number[] = [];

  // Open tasks and recent days come first, so that an exhausted estimate leaves its gap in the oldest week.
  for (const [index, task] of sortBy(tasks, [({ lastWorkDay }) => -lastWorkDay]).entries()) {
    const isOld = task.lastWorkDay < firstMonday;
    let remainingHours = task.estimateHours;
    for (const day of isOld
      ? [task.lastWorkDay]
      : workDays.filter((day) => day <= task.lastWorkDay).reverse()) {
      if (loggedDays.filter((loggedDay) => loggedDay === day).length === MAX_TASKS_PER_DAY) continue;
      const hours = isOld ? 8 : (ENTRY_HOURS.at((day + index * 3) % ENTRY_HOURS.length) ?? 1);
      remainingHours -= hours;
      if (remainingHours < 0) break;
      loggedDays.push(day);
      writer.enqueueCreate([assignee, day], 'time_entry', {
        task_id: task.id,
        work_date: writer.getDate(day),
        hours,
      });
    }
  }
  for (const monday of mondays.slice(0, isLate ? -2 : -1)) {
    writer.enqueueCreate([assignee, monday + 4], 'timesheet_submission', {
      week_start: writer.getDate(monday),
    });
  }
}

/** Fills the recent weeks, and adds one entry for each older task. Every fourth member has not submitted last week. */
export function seedTimesheets(writer: SampleWriter, tasks: readonly StartedTask[]): void {
  const tasksByAssignee = groupBy(tasks, (task) => task.assignee);
  for (const [index, [assignee, ownTasks]] of Object.entries(tasksByAssignee).entries()) {
    seedTimesheet(writer, assignee, ownTasks, index % 4 === 0);
  }
}
