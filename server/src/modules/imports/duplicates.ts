import { type AnyEntity, type FieldValues, getRecordTitle } from '@throughline/domain/entities';
import type { Importer, ParsedRow } from './importer';
import { type ProblemLog, quoteCell } from './ProblemLog';

function createKey(values: readonly unknown[]): string {
  return values.join('\0').normalize().toLowerCase().replace(/\s+/g, ' ');
}

/**
 * Returns the rows that stand for an existing record. A record accounts for one row only, so rows that share a
 * title stay distinct. Matching by title alone, and by `originalTitles`, finds records edited since their import.
 */
export function findDuplicateRows(
  rows: readonly ParsedRow[],
  { entityName, existingRecords, distinguishingFields }: Importer,
  { originalTitles, log }: { originalTitles: ReadonlyMap<string, string>; log: ProblemLog },
): Set<ParsedRow> {
  const duplicateRows = new Set<ParsedRow>();
  const unmatchedRecords = new Set(existingRecords);

  function matchRows(
    getRowKey: (input: FieldValues) => string,
    getRecordKey: (record: AnyEntity) => string = getRowKey,
  ): { row: ParsedRow; record: AnyEntity }[] {
    const recordsByKey = new Map<string, AnyEntity[]>();
    for (const record of unmatchedRecords) {
      const key = getRecordKey(record);
      if (!recordsByKey.get(key)?.push(record)) recordsByKey.set(key, [record]);
    }
    return rows.flatMap((row) => {
      const record = !duplicateRows.has(row) && recordsByKey.get(getRowKey(row.input))?.pop();
      if (!record) return [];
      duplicateRows.add(row);
      unmatchedRecords.delete(record);
      return { row, record };
    });
  }

  const getTitleKey = (values: FieldValues): string => createKey([getRecordTitle(entityName, values)]);
  matchRows((values) =>
    createKey([getTitleKey(values), ...distinguishingFields.map((field) => values[field])]),
  );
  const inexactMatches = [
    ...matchRows(getTitleKey),
    ...matchRows(getTitleKey, ({ id }) => createKey([originalTitles.get(id)])),
  ];
  for (const { row, record } of inexactMatches) {
    const title = quoteCell(getRecordTitle(entityName, record));
    log
      .createReporter(row.rowNumber)
      .addWarning('existing_record', `${title} is already here with other details, and stays as it is.`);
  }
  return duplicateRows;
}
