import type { DecimalSeparator } from '@throughline/domain/amounts';
import type { AnyEntity, FieldValues } from '@throughline/domain/entities';
import type { DateOrder, ImportEntityName } from '@throughline/domain/imports';
import type { ProblemReporter } from './ProblemLog';
import type { Cell } from './sheet';

/** A convention is undefined where neither the file nor an option determines it. */
export interface Conventions {
  dateOrder: DateOrder | undefined;
  decimalSeparator: DecimalSeparator | undefined;
}

export interface CellContext extends Conventions, ProblemReporter {
  timeZone: string;
  currency: string;
}

export interface CellReader {
  /** The convention that the cells depend on, and are evidence for. */
  convention?: keyof Conventions;
  /** Converts a filled cell. Returns undefined for no value. */
  readCell(cell: Cell, context: CellContext): unknown;
}

/** Something that a column can be imported as. */
export interface ImportField {
  /** A field path, such as `due` or `custom.<field id>`, or a value that the importer converts. */
  field: string;
  /** Shown in the preview; also the column name in an export. */
  label: string;
  /** Other column names, most specific first. */
  aliases?: readonly string[];
  /** The aliases apply only in a file that has this column, and then before those of other fields. */
  aliasCondition?: string;
  isRequired?: boolean;
  reader: CellReader;
}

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
