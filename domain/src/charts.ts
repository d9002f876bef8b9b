import { extent, nice, range, ticks } from 'd3-array';
import { clamp, round, sortBy } from 'es-toolkit';
import { type CalendarDate, fromDayNumber, toDayNumber } from './dates';

// Chart geometry for the app and the PDF reports. Coordinates are relative to the top left of the plot area.

/** Below this, tick steps are lost to floating-point rounding. */
const VALUE_TOLERANCE = 1e-12;
const MIN_VALUE_TICK_COUNT = 3;
const MIN_VALUE_TICK_SPACING = 40;
const MIN_DATE_TICK_SPACINGS = { day: 72, month: 48, monthYear: 96 };
/** On a longer axis, month names would repeat. */
const MAX_DAYS_WITHOUT_YEAR = 366;
const DAY_STEPS = [1, 2, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 300, 600];
const MAX_MONTH_STEP = 1200;
const MEAN_DAYS_PER_MONTH = 30.44;
/** The day number of 1970-01-05. Weekly ticks fall on Mondays. */
const FIRST_MONDAY = 4;

type Interval = readonly [number, number];

export interface ChartPoint {
  date: CalendarDate;
  value: number;
}

export interface PlottedPoint extends ChartPoint {
  x: number;
  y: number;
}

export interface DateTick {
  date: CalendarDate;
  x: number;
  /** The label that identifies the tick: "5 Jan", "Jan" or "Jan 2027". */
  format: 'day' | 'month' | 'monthYear';
}

interface ChartInput {
  /** In any order. Points of one date keep their order. */
  points: readonly ChartPoint[];
  width: number;
  height: number;
  target?: number | null;
  /** Further positions that both axes must cover. */
  extraPoints?: readonly ChartPoint[];
}

type ValueAxisInput = Omit<ChartInput, 'width'>;

export interface ChartGeometry {
  /** In date order. */
  points: PlottedPoint[];
  /** SVG path data, empty for fewer than two points. */
  linePath: string;
  /** The area between the line and zero, or the axis end nearest to zero. */
  areaPath: string;
  targetY: number | null;
  valueTicks: { value: number; y: number }[];
  dateTicks: DateTick[];
  plotPoint(point: ChartPoint): PlottedPoint;
}

/** Maps `value` onto `[0, length]`. An interval of zero size maps to the centre. */
function scaleValue(value: number, [start, end]: Interval, length: number): number {
  return round((start === end ? 0.5 : (value - start) / (end - start)) * length, 2);
}

function getValueTickCount(height: number): number {
  return Math.max(MIN_VALUE_TICK_COUNT, Math.floor(height / MIN_VALUE_TICK_SPACING));
}

/** A flat series is drawn halfway between zero and twice its value. */
function getValueInterval({ points, extraPoints = [], target, height }: ValueAxisInput): Interval {
  const values = [...points, ...extraPoints].map(({ value }) => value).concat(target ?? []);
  const [minimum = 0, maximum = 0] = extent(values);
  const magnitude = Math.max(-minimum, maximum);
  if (magnitude < VALUE_TOLERANCE) return [0, 1];
  const isFlat = maximum - minimum < magnitude * VALUE_TOLERANCE;
  const [start, end] = isFlat ? [Math.min(0, minimum * 2), Math.max(0, maximum * 2)] : [minimum, maximum];
  return nice(start, end, getValueTickCount(height));
}

/** The values on the value axis. They do not depend on the width, so their labels can determine it. */
export function listValueTicks(input: ValueAxisInput): number[] {
  return ticks(...getValueInterval(input), getValueTickCount(input.height));
}

function toMonthNumber(dayNumber: number): number {
  const date = fromDayNumber(dayNumber);
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

function getMonthStart(monthNumber: number): CalendarDate {
  return `${Math.floor(monthNumber / 12)}-${String((monthNumber % 12) + 1).padStart(2, '0')}-01`;
}

/** Chooses the smallest calendar step whose labels do not overlap. With room for only one, labels both ends. */
function listDateTicks([firstDay, lastDay]: Interval, width: number): Omit<DateTick, 'x'>[] {
  const dayCount = lastDay - firstDay;
  const monthFormat = dayCount > MAX_DAYS_WITHOUT_YEAR ? 'monthYear' : 'month';
  const hasRoom = (stepDays: number, format: DateTick['format']): boolean =>
    stepDays * width >= dayCount * MIN_DATE_TICK_SPACINGS[format];
  const dayStep = DAY_STEPS.find((step) => hasRoom(step, 'day'));
  const monthStep =
    MONTH_STEPS.find((step) => hasRoom(step * MEAN_DAYS_PER_MONTH, monthFormat)) ?? MAX_MONTH_STEP;
  const dates = dayStep
    ? range(firstDay, lastDay + 1)
        .filter((day) => (day - FIRST_MONDAY) % dayStep === 0)
        .map(fromDayNumber)
    : range(toMonthNumber(firstDay - 1) + 1, toMonthNumber(lastDay) + 1)
        .filter((month) => month % monthStep === 0)
        .map(getMonthStart);
  if (dates.length > 1 || dayCount === 0)
    return dates.map((date) => ({ date, format: dayStep ? 'day' : monthFormat }));
  return [firstDay, lastDay].map((day) => ({
    date: fromDayNumber(day),
    format: monthFormat === 'month' ? 'day' : monthFormat,
  }));
}

export function createLinePath(points: readonly { x: number; y: number }[]): string {
  return points.length < 2 ? '' : `M${points.map(({ x, y }) => `${x},${y}`).join('L')}`;
}

export function calculateChartGeometry(input: ChartInput): ChartGeometry {
  const { points, width, height, target = null, extraPoints = [] } = input;
  const allPoints = [...points, ...extraPoints];
  const valueInterval = getValueInterval(input);
  const [firstDay = 0, lastDay = 0] = extent(allPoints, ({ date }) => toDayNumber(date));
  const getX = (date: CalendarDate): number => scaleValue(toDayNumber(date), [firstDay, lastDay], width);
  const getY = (value: number): number => round(height - scaleValue(value, valueInterval, height), 2);
  const plotPoint = ({ date, value }: ChartPoint): PlottedPoint => ({
    date,
    value,
    x: getX(date),
    y: getY(value),
  });

  const plottedPoints = sortBy(points, ['date']).map(plotPoint);
  const linePath = createLinePath(plottedPoints);
  const dateTicks = allPoints.length === 0 ? [] : listDateTicks([firstDay, lastDay], width);
  return {
    points: plottedPoints,
    linePath,
    areaPath: linePath && `${linePath}V${clamp(getY(0), 0, height)}H${plottedPoints[0]?.x}Z`,
    targetY: target === null ? null : getY(target),
    valueTicks: listValueTicks(input).map((value) => ({ value, y: getY(value) })),
    dateTicks: dateTicks.map((tick) => ({ ...tick, x: getX(tick.date) })),
    plotPoint,
  };
}
