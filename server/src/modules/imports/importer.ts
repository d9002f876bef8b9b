import type { AnyEntity, FieldValues } from '@throughline/domain/entities';
import type { ImportEntityName } from '@throughline/domain/imports';
import type { ImportField } from './importField';
import type { ProblemReporter } from './ProblemLog';

/** What the import of one entity adds to the shared pipeline in service.ts. */
export interface Importer {
  entityName: ImportEntityName;
  fields: readonly ImportField[];
  /** The records that a row can be a duplicate of. */
  existingRecords: readonly AnyEntity[];
  /** The fields that distinguish records with the same title. */
  distinguishingFields: readonly string[];
  /** Converts a row's values, by import field, to a create input. Throws `validation_failed` for an invalid row. */
  createInput(values: FieldValues, getReporter: (field: string) => ProblemReporter): FieldValues;
  /** Throws `limit_exceeded` where `newCount` more records do not fit. */
  assertCapacity?(newCount: number): void;
  /** Each input has an `id`. */
  writeRecords(inputs: readonly FieldValues[]): Promise<void>;
}

export interface ParsedRow {
  rowNumber: number;
  input: FieldValues;
}
