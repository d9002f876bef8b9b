import { type CalendarDate, toLocalCalendarDate } from '@throughline/domain/dates';
import { toHours } from '@throughline/domain/durations';
import type { Task } from '@throughline/domain/entities';

export type TaskReference = Pick<Task, 'id' | 'title'>;

/** Holds timestamps instead of a counter, so it also runs while the app is closed. */
export interface Timer {
  task: TaskReference;
  /** The local date on which the timer was first started. */
  workDate: CalendarDate;
  /** The duration of the runs before `startedAt`. */
  accumulatedMs: number;
  /** In epoch milliseconds. Null while the timer is stopped and its time is not yet logged. */
  startedAt: number | null;
}

export function createTimer({ id, title }: TaskReference, now: Date): Timer {
  return {
    task: { id, title },
    workDate: toLocalCalendarDate(now),
    accumulatedMs: 0,
    startedAt: now.getTime(),
  };
}

/** A device clock that was set back adds no negative time. */
export function getElapsedMs({ accumulatedMs, startedAt }: Timer, now: Date): number {
  return accumulatedMs + (startedAt === null ? 0 : Math.max(0, now.getTime() - startedAt));
}

export function setTimerRunning(timer: Timer, isRunning: boolean, now: Date): Timer {
  return { ...timer, accumulatedMs: getElapsedMs(timer, now), startedAt: isRunning ? now.getTime() : null };
}

/** The time of a stopped timer, to the nearest minute and at least the one minute that an entry needs. */
export function getMeasuredHours({ accumulatedMs }: Timer): number {
  return toHours(Math.max(1, Math.round(accumulatedMs / 60_000)));
}
