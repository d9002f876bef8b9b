import { randomUUID } from 'node:crypto';
import type { ImportOptions, ImportResult } from '@throughline/domain/imports';
import { partition } from 'es-toolkit';
import type { MemberContext } from '../../services';
import { countFieldNames, mapColumns } from './columns';
import type { MappedColumn } from './conventions';
import { findDuplicateRows } from './duplicates';
import type { Table } from './header';
import type { Importer } from './importer';
import { parseRows } from './parseRows';
import { getCellExcerpt, ProblemLog } from './ProblemLog';
import { readTable } from './readTable';
import { findOriginalTitles } from './repository';

const MAX_PREVIEW_ROW_COUNT = 100;
const SAMPLE_CONTEXT_LENGTH = 30;
const EMPTY_RESULT = {
  fields: [],
  columns: [],
  encoding_sample: null,
  preview_rows: [],
  new_count: 0,
  created_count: 0,
  skipped_count: 0,
};

function findEncodingSample({ dataRows }: Table, columns: readonly MappedColumn[]): string | null {
  for (const { cells } of dataRows) {
    for (const text of columns.map(({ index }) => String(cells[index]))) {
      const offset = text.search(/\P{ASCII}/u);
      if (offset >= 0) return getCellExcerpt(text.slice(Math.max(0, offset - SAMPLE_CONTEXT_LENGTH)));
    }
  }
  return null;
}

/** Reads and checks `file`. Unless it is a dry run or has an error, creates the records that do not exist yet. */
export async function importFile(
  context: MemberContext,
  importer: Importer,
  { file, ...options }: ImportOptions & { file: Buffer },
): Promise<ImportResult> {
  const { entityName, fields, existingRecords } = importer;
  const log = new ProblemLog();
  const table = await readTable(file, {
    encoding: options.encoding ?? 'utf-8',
    scoreHeader: (cells) => countFieldNames(cells, fields),
    log,
  });
  if (!table) return { ...EMPTY_RESULT, ...log.summary };
  const allColumns = mapColumns(table, fields, options.column_mapping);
  const columns = allColumns.flatMap((column) =>
    fields.filter(({ field }) => field === column.field).map((field) => ({ ...column, ...field })),
  );
  const { time_zone: timeZone, currency } = context.organisation;
  const rows = await parseRows({ table, columns, importer, options, timeZone, currency, log });

  const editedIds = existingRecords.filter(({ version }) => version > 1).map(({ id }) => id);
  const originalTitles = await findOriginalTitles(context, entityName, editedIds);
  const duplicateRows = findDuplicateRows(rows, importer, { originalTitles, log });
  const [skippedRows, newRows] = partition(rows, (row) => duplicateRows.has(row));
  importer.assertCapacity?.(newRows.length);

  const shouldWrite = !options.dry_run && log.summary.error_count === 0;
  if (shouldWrite) {
    // The records share created_at, so ascending ids keep the order of the file in lists.
    const ids = newRows.map(() => randomUUID()).sort();
    await importer.writeRecords(newRows.map(({ input }, index) => ({ ...input, id: ids[index] })));
  }
  return {
    ...log.summary,
    fields: fields.map(({ field, label }) => ({ field, label })),
    columns: allColumns,
    encoding_sample: findEncodingSample(table, columns),
    preview_rows: [...newRows, ...skippedRows].slice(0, MAX_PREVIEW_ROW_COUNT).map((row) => ({
      row_number: row.rowNumber,
      is_duplicate: duplicateRows.has(row),
      values: row.input,
    })),
    new_count: newRows.length,
    created_count: shouldWrite ? newRows.length : 0,
    skipped_count: skippedRows.length,
  };
}
