import { range } from 'es-toolkit';
import { type CalendarDate, countDaysBetween, type DateRange, getMonthRange } from './dates';

/** Whole calendar months. Both dates are inclusive. */
export interface TimelineWindow {
  startDate: CalendarDate;
  endDate: CalendarDate;
  monthStarts: CalendarDate[];
}

export interface TimelineSpan {
  offsetPercent: number;
  widthPercent: number;
  isStartClipped: boolean;
  isEndClipped: boolean;
}

/** Returns `monthCount` months around the month that lies `monthOffset` months after `currentDate`. */
export function createTimelineWindow(
  currentDate: CalendarDate,
  monthCount: number,
  monthOffset: number,
): TimelineWindow {
  const startDate = getMonthRange(currentDate, monthOffset - Math.floor((monthCount - 1) / 2)).start_date;
  return {
    startDate,
    endDate: getMonthRange(startDate, monthCount - 1).end_date,
    monthStarts: range(monthCount).map((index) => getMonthRange(startDate, index).start_date),
  };
}

/** Returns the position of the moment `dayOffset` days after the start of `date`. The window spans 0 to 100. */
export function getTimelinePercent(
  { startDate, endDate }: TimelineWindow,
  date: CalendarDate,
  dayOffset = 0,
): number {
  return ((countDaysBetween(startDate, date) + dayOffset) * 100) / (countDaysBetween(startDate, endDate) + 1);
}

/** Clips the first `lengthPercent` of an inclusive date range to the window. Null where none of it is inside. */
export function getTimelineSpan(
  timelineWindow: TimelineWindow,
  { start_date: startDate, end_date: endDate }: DateRange,
  lengthPercent = 100,
): TimelineSpan | null {
  const dayCount = ((countDaysBetween(startDate, endDate) + 1) * lengthPercent) / 100;
  const startPercent = getTimelinePercent(timelineWindow, startDate);
  const endPercent = getTimelinePercent(timelineWindow, startDate, dayCount);
  const offsetPercent = Math.max(0, startPercent);
  const widthPercent = Math.min(100, endPercent) - offsetPercent;
  if (widthPercent <= 0) return null;
  return { offsetPercent, widthPercent, isStartClipped: startPercent < 0, isEndClipped: endPercent > 100 };
}
