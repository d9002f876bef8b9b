import { addDays, type CalendarDate, countDaysBetween, getWeekStart } from '@throughline/domain/dates';
import type { Task } from '@throughline/domain/entities';
import { formatCount, formatRelativeDate } from '@throughline/domain/format';
import { isTaskOverdue } from '@throughline/domain/tasks';
import type { ColorName } from '../theme';
import type { IconName } from '../theme/appearances';

/** "2 days late", "Today", "15 Jan" or "No due date", with the colour of its urgency. */
export function describeDueDate(
  task: Pick<Task, 'status' | 'due'>,
  currentDate: CalendarDate,
): { label: string; color: ColorName } {
  if (!task.due) return { label: 'No due date', color: 'textMuted' };
  if (isTaskOverdue(task, currentDate))
    return { label: `${formatCount(countDaysBetween(task.due, currentDate), 'day')} late`, color: 'error' };
  return {
    label: formatRelativeDate(task.due, currentDate),
    color: task.due === currentDate && task.status !== 'done' ? 'warning' : 'textMuted',
  };
}

export function listDueDatePresets(
  currentDate: CalendarDate,
): { label: string; icon: IconName; date: CalendarDate }[] {
  return [
    { label: 'Today', icon: 'calendar-today', date: currentDate },
    { label: 'Tomorrow', icon: 'weather-sunset-up', date: addDays(currentDate, 1) },
    { label: 'Next Monday', icon: 'calendar-week-begin', date: addDays(getWeekStart(currentDate), 7) },
    { label: 'In a week', icon: 'calendar-arrow-right', date: addDays(currentDate, 7) },
  ];
}
