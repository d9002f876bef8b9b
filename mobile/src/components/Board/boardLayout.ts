import { TASK_STATUSES, type TaskStatus } from '@throughline/domain/entities';
import { clamp } from 'es-toolkit';
import { sizes } from '../../theme';

export const COLUMN_GAP = sizes.pagePadding;
export const STRIP_HEIGHT = 68;
export const COLUMN_HEADER_HEIGHT = sizes.touchTarget;
export const LIST_TOP = STRIP_HEIGHT + COLUMN_HEADER_HEIGHT;
export const COLUMN_FOOTER_HEIGHT = 88;
export const CARD_GAP = 8;

/** From this width on, all four columns are visible. */
const TABLET_MIN_WIDTH = 700;
/** Leaves the edge of the next column visible. */
const PHONE_COLUMN_FRACTION = 0.78;

/** Relative to the top left corner of the Board, which starts with the status strip. */
export interface Point {
  x: number;
  y: number;
}

export interface BoardLayout {
  width: number;
  columnWidth: number;
  /** The distance between the left edges of adjacent columns. */
  columnStride: number;
  isPaged: boolean;
}

export function calculateBoardLayout(width: number): BoardLayout {
  const isPaged = width < TABLET_MIN_WIDTH;
  const columnWidth = isPaged
    ? Math.round(width * PHONE_COLUMN_FRACTION)
    : (width - 2 * sizes.pagePadding + COLUMN_GAP) / TASK_STATUSES.length - COLUMN_GAP;
  return { width, columnWidth, columnStride: columnWidth + COLUMN_GAP, isPaged };
}

/** `columnIndex` is rounded down and clamped to the first or last column. */
export function getColumnStatus(columnIndex: number): TaskStatus {
  return TASK_STATUSES[clamp(Math.floor(columnIndex), 0, TASK_STATUSES.length - 1)] as TaskStatus;
}

/** Returns how deep `coordinate` is in an edge zone of the range 0 to `length`: -1 at the start, 1 at the end, 0 between the zones. */
export function calculateEdgeDepth(coordinate: number, length: number, zoneSize: number): number {
  if (coordinate < zoneSize) return Math.max(-1, coordinate / zoneSize - 1);
  return clamp(1 - (length - coordinate) / zoneSize, 0, 1);
}
