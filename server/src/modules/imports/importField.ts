import type { DecimalSeparator } from '@throughline/domain/amounts';
import type { DateOrder } from '@throughline/domain/imports';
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
