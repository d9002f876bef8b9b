import { expect, test } from 'vitest';
import { buildGridRows } from './gridRows';

test('only adjacent half-width widgets share a row, two at most', () => {
  const expectedRows = [
    ['kpi_tile', 'open_issues'],
    ['kpi_tile'],
    ['trend'],
    ['open_issues'],
    ['overdue'],
  ] as const;
  const rows = buildGridRows(expectedRows.flat().map((kind) => ({ kind })));
  expect(rows.map((row) => row.map(({ kind }) => kind))).toEqual(expectedRows);
});
