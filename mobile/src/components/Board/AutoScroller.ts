import type { TaskStatus } from '@throughline/domain/entities';
import { calculateEdgeDepth, LIST_TOP, type Point } from './boardLayout';
import type { BoardViewport } from './BoardViewport';

const HORIZONTAL_ZONE_SIZE = 40;
const VERTICAL_ZONE_SIZE = 72;
const COLUMN_STEP_INTERVAL_MS = 600;
const MAX_POINTS_PER_MS = 1.2;

/** Scrolls while a dragged card is at an edge: continuously within a column, and one column at a time sideways. */
export class AutoScroller {
  private readonly viewport: BoardViewport;
  private sideDurationMs = 0;
  private offsets: Partial<Record<TaskStatus, number>> = {};

  constructor(viewport: BoardViewport) {
    this.viewport = viewport;
  }

  /** `status` is the column under `point`; `elapsedMs` is the time since the previous frame. */
  scrollAtEdges(point: Point, status: TaskStatus, elapsedMs: number): void {
    const { viewport } = this;
    const direction = Math.sign(calculateEdgeDepth(point.x, viewport.layout.width, HORIZONTAL_ZONE_SIZE));
    this.sideDurationMs = direction === 0 ? 0 : this.sideDurationMs + elapsedMs;
    if (this.sideDurationMs >= COLUMN_STEP_INTERVAL_MS) {
      this.sideDurationMs = 0;
      viewport.scrollToColumn(viewport.getVisibleStatus(direction));
    }

    const depth = calculateEdgeDepth(point.y - LIST_TOP, viewport.getListHeight(status), VERTICAL_ZONE_SIZE);
    const distance = depth * Math.abs(depth) * MAX_POINTS_PER_MS * elapsedMs;
    this.offsets =
      depth === 0 ? {} : { [status]: viewport.scrollColumn(status, distance, this.offsets[status]) };
  }
}
