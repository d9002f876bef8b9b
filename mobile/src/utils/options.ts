import { compareText } from '@throughline/domain/text';
import type { ColorName } from '../theme';
import type { IconName } from '../theme/appearances';

/** One choice of a picker, filter or segment control. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  color?: ColorName;
  /** Shows the initials of `label`. */
  hasAvatar?: boolean;
  /** The indentation level in a tree. */
  depth?: number;
}

export function createOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export function sortOptions<Item extends { label: string }>(options: readonly Item[]): Item[] {
  return [...options].sort((first, second) => compareText(first.label, second.label));
}

export function createNameOptions(records: readonly { id: string; name: string }[]): Option[] {
  return sortOptions(records.map(({ id, name }) => ({ value: id, label: name })));
}
