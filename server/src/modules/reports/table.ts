import { setImmediate } from 'node:timers/promises';
import { truncateText } from '@throughline/domain/text';
import { sumBy } from 'es-toolkit';
import { type Box, drawHeading } from './blocks';
import type { ReportDocument, TextOptions } from './ReportDocument';
import { CONTENT_WIDTH, GAP, PAGE_MARGIN } from './style';

const CELL_PADDING = 5;
const HEADER_HEIGHT = 14;
const MAX_NARROW_CELL_LENGTH = 36;

export type TextLine = TextOptions & { text: string };

interface TableColumn<Row> {
  title: string;
  /** One column omits it and takes the remaining width. */
  width?: number;
  listLines?(row: Row): TextLine[];
  /** Draws a graphic that is one line high. */
  drawCell?(row: Row, box: Box): void;
}

/** Shortens a member or unit name for a narrow column. */
export function formatCellName(name: string | undefined): string {
  return truncateText(name ?? '—', MAX_NARROW_CELL_LENGTH);
}

/** Repeats the header on each page, never splits a row, and yields to the event loop between pages. */
export async function drawTable<Row>(
  document: ReportDocument,
  { heading, detail, rows }: { heading: string; detail: string; rows: readonly Row[] },
  tableColumns: readonly TableColumn<Row>[],
): Promise<void> {
  const remainingWidth = CONTENT_WIDTH + GAP - sumBy(tableColumns, ({ width = 0 }) => width + GAP);
  const columns = tableColumns.map((column, index) => ({
    ...column,
    width: column.width ?? remainingWidth,
    x: PAGE_MARGIN + sumBy(tableColumns.slice(0, index), ({ width = remainingWidth }) => width + GAP),
  }));

  function drawHeader(): void {
    for (const { title, x, width } of columns)
      document.drawText(title, { x, width, size: 7.5, color: 'textMuted' });
    document.y += HEADER_HEIGHT;
    document.drawLine(document.y, { color: 'textMuted' });
  }

  for (const [rowIndex, row] of rows.entries()) {
    const cells = columns.map(({ x, width, listLines }) =>
      (listLines?.(row) ?? []).map((line) => ({ ...line, x, width })),
    );
    const cellHeights = cells.map((lines) => sumBy(lines, (line) => document.measureHeight(line.text, line)));
    const rowHeight = Math.max(...cellHeights) + 2 * CELL_PADDING;
    if (rowIndex === 0) {
      drawHeading(document, heading, detail, HEADER_HEIGHT + rowHeight);
      drawHeader();
    } else if (document.ensureSpace(rowHeight)) {
      drawHeader();
      await setImmediate();
    }
    const top = document.y + CELL_PADDING + 0.5;
    for (const lines of cells) lines.reduce((y, line) => document.drawText(line.text, { ...line, y }), top);
    for (const { x, width, drawCell } of columns) drawCell?.(row, { x, y: top, width });
    document.y += rowHeight;
    document.drawLine(document.y);
  }
}
