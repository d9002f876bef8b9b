import type { FlashListRef } from '@shopify/flash-list';
import { type Task, TASK_STATUSES, type TaskStatus } from '@throughline/domain/entities';
import { clamp, range } from 'es-toolkit';
import type { ScrollView } from 'react-native';
import { sizes } from '../../theme';
import {
  type BoardLayout,
  CARD_GAP,
  COLUMN_FOOTER_HEIGHT,
  COLUMN_GAP,
  getColumnStatus,
  LIST_TOP,
  type Point,
  STRIP_HEIGHT,
} from './boardLayout';

/** A drop further above the status strip than this cancels the drag. */
const STRIP_HIT_SLOP = 24;

export interface DropTarget {
  status: TaskStatus;
  /** The card above the insertion point, or null for the first. Absent for a cell of the status strip. */
  afterTaskId?: string | null;
}

interface VisibleCard extends Point {
  task: Task;
  height: number;
}

/** Hit-tests and scrolls the Board. Cells are recycled, so it reads the lists' layouts and never measures a card. */
export class BoardViewport {
  private readonly lists = new Map<TaskStatus, FlashListRef<Task> | null>();
  private pager: ScrollView | null = null;
  private pagerOffset = 0;
  layout: BoardLayout;

  constructor(layout: BoardLayout) {
    this.layout = layout;
  }

  setLayout(layout: BoardLayout): void {
    this.layout = layout;
  }

  setList(status: TaskStatus, list: FlashListRef<Task> | null): void {
    this.lists.set(status, list);
  }

  setPager(pager: ScrollView | null): void {
    this.pager = pager;
  }

  setPagerOffset(offset: number): void {
    this.pagerOffset = offset;
  }

  /** Returns the column that is `columnDelta` columns to the right of the visible one. */
  getVisibleStatus(columnDelta = 0): TaskStatus {
    return getColumnStatus(Math.round(this.pagerOffset / this.layout.columnStride) + columnDelta);
  }

  getListHeight(status: TaskStatus): number {
    return this.getFilledList(status)?.getWindowSize().height ?? Infinity;
  }

  findCard(point: Point): VisibleCard | undefined {
    if (point.y < LIST_TOP) return undefined;
    return this.listVisibleCards(this.getStatusAt(point)).find(
      ({ y, height }) => point.y >= y && point.y <= y + height,
    );
  }

  findDropTarget(point: Point): DropTarget | null {
    if (point.y < -STRIP_HIT_SLOP) return null;
    if (point.y < STRIP_HEIGHT) {
      const cellWidth = (this.layout.width - 2 * sizes.pagePadding) / TASK_STATUSES.length;
      return { status: getColumnStatus((point.x - sizes.pagePadding) / cellWidth) };
    }
    const status = this.getStatusAt(point);
    const cardsAbove = this.listVisibleCards(status).filter(
      ({ y, height }) => y + height / 2 < Math.max(point.y, LIST_TOP),
    );
    return { status, afterTaskId: cardsAbove.at(-1)?.task.id ?? null };
  }

  scrollToColumn(status: TaskStatus, animated = true): void {
    this.pager?.scrollTo({ x: TASK_STATUSES.indexOf(status) * this.layout.columnStride, animated });
  }

  /** Scrolls to a column, or to its first card where the column is already visible. */
  jumpToColumn(status: TaskStatus): void {
    if (!this.layout.isPaged || status === this.getVisibleStatus())
      this.getFilledList(status)?.scrollToTop({ animated: true });
    this.scrollToColumn(status);
  }

  scrollToLastCard(status: TaskStatus): void {
    void this.getFilledList(status)?.scrollToEnd({ animated: false });
  }

  /** Returns the new offset. Pass it back as `startOffset`, because a list reports its own a few frames late. */
  scrollColumn(status: TaskStatus, distance: number, startOffset?: number): number | undefined {
    const list = this.getFilledList(status);
    if (!list) return undefined;
    const maxOffset =
      list.getChildContainerDimensions().height + COLUMN_FOOTER_HEIGHT - list.getWindowSize().height;
    const offset = clamp(
      (startOffset ?? list.getAbsoluteLastScrollOffset()) + distance,
      0,
      Math.max(0, maxOffset),
    );
    list.scrollToOffset({ offset, animated: false });
    return offset;
  }

  /** FlashList's layout methods throw until it has laid out an item. */
  private getFilledList(status: TaskStatus): FlashListRef<Task> | undefined {
    const list = this.lists.get(status);
    return list?.getLayout(0) ? list : undefined;
  }

  private getStatusAt({ x }: Point): TaskStatus {
    return getColumnStatus(
      (x + this.pagerOffset - sizes.pagePadding + COLUMN_GAP / 2) / this.layout.columnStride,
    );
  }

  /** Includes the card above the first visible one, which a drop at the top edge follows. */
  private listVisibleCards(status: TaskStatus): VisibleCard[] {
    const list = this.getFilledList(status);
    if (!list) return [];
    const x = sizes.pagePadding + TASK_STATUSES.indexOf(status) * this.layout.columnStride - this.pagerOffset;
    const contentTop = LIST_TOP - list.getAbsoluteLastScrollOffset();
    const { startIndex, endIndex } = list.computeVisibleIndices();
    return range(startIndex - 1, endIndex + 1).flatMap((index) => {
      const [task, cell] = [list.props.data?.[index], list.getLayout(index)];
      return task && cell ? { task, x, y: contentTop + cell.y, height: cell.height - CARD_GAP } : [];
    });
  }
}
