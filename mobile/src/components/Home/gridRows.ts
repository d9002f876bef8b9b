import type { Widget } from '@throughline/domain/entities';
import { WIDGET_KIND_DETAILS } from './widgetKinds';

/** Keeps the order. Two adjacent half-width widgets share a row; every other widget has its own. */
export function buildGridRows<Item extends Pick<Widget, 'kind'>>(widgets: readonly Item[]): Item[][] {
  const rows: Item[][] = [];
  for (const widget of widgets) {
    const lastRow = rows.at(-1);
    const canShareRow =
      lastRow?.length === 1 &&
      [...lastRow, widget].every(({ kind }) => WIDGET_KIND_DETAILS[kind].isHalfWidth);
    if (canShareRow) lastRow.push(widget);
    else rows.push([widget]);
  }
  return rows;
}
