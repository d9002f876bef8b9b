import { pickBy } from 'es-toolkit';
import { type ChecklistItem, type EntityName, type FieldValues, getEntityDefinition } from './entities';

// A field path names the unit of last-write-wins: `title`, `custom.<field id>` or `checklist.<item id>`.

/** Converts PATCH fields into values keyed by field path. */
export function flattenChanges({ custom, ...changes }: FieldValues): FieldValues {
  const customEntries = Object.entries(custom ?? {}).map(([id, value]) => [`custom.${id}`, value] as const);
  return Object.fromEntries(
    [...Object.entries(changes), ...customEntries].filter(([, value]) => value !== undefined),
  );
}

/** Returns the entity's fields among `input`, by field path. */
export function getFieldChanges(entityName: EntityName, input: FieldValues): FieldValues {
  const { shape } = getEntityDefinition(entityName).schema;
  return flattenChanges(pickBy(input, (_value, field) => field in shape && field !== 'updated_at'));
}

export function listFieldPaths({ checklist = [], ...values }: FieldValues): string[] {
  return [
    ...Object.keys(flattenChanges(values)),
    ...(checklist as ChecklistItem[]).map(({ id }) => `checklist.${id}`),
  ];
}

export function readFieldPath(record: FieldValues, path: string): unknown {
  const [field = path, key] = path.split('.');
  if (key === undefined) return record[field] ?? null;
  if (field === 'checklist')
    return (record.checklist as ChecklistItem[]).find(({ id }) => id === key) ?? null;
  return (record[field] as FieldValues)[key] ?? null;
}

function setChecklistItem(
  checklist: ChecklistItem[],
  itemId: string,
  newItem: ChecklistItem | null,
): ChecklistItem[] {
  if (!newItem) return checklist.filter(({ id }) => id !== itemId);
  if (!checklist.some(({ id }) => id === itemId)) return [...checklist, newItem];
  return checklist.map((item) => (item.id === itemId ? newItem : item));
}

/** Returns a copy of `record` with the values set. Null removes a custom value or a checklist item. */
export function applyFieldPaths<Values extends FieldValues>(
  record: Values,
  valuesByPath: FieldValues,
): Values {
  const result: FieldValues = { ...record };
  for (const [path, value] of Object.entries(valuesByPath)) {
    const [field = path, key] = path.split('.');
    if (key === undefined) {
      result[field] = value;
    } else if (field === 'checklist') {
      result.checklist = setChecklistItem(
        result.checklist as ChecklistItem[],
        key,
        value as ChecklistItem | null,
      );
    } else {
      const entries = Object.entries({ ...(result[field] as FieldValues), [key]: value });
      result[field] = Object.fromEntries(
        entries.filter(([, entryValue]) => entryValue !== null && entryValue !== ''),
      );
    }
  }
  return result as Values;
}
