import { formatHours } from '@throughline/domain/durations';
import {
  type EntityName,
  type FieldValues,
  getEntityDefinition,
  getRecordTitle,
} from '@throughline/domain/entities';
import { getFieldChanges } from '@throughline/domain/fieldPaths';
import { dateSchema } from '@throughline/domain/fields';
import { formatDate, formatMoney, formatNumber } from '@throughline/domain/format';
import { DIRECTION_LABELS } from '@throughline/domain/indicatorFormat';
import {
  DECISION_STATUS_LABELS,
  ENTITY_LABELS,
  getFieldLabel,
  INITIATIVE_STATUS_LABELS,
  ISSUE_SEVERITY_LABELS,
  ISSUE_STATUS_LABELS,
  ROLE_LABELS,
  TASK_STATUS_LABELS,
} from '@throughline/domain/labels';
import { upperFirst } from 'es-toolkit';
import type { Tables } from '../store/tables';

export interface FormatContext {
  tables: Tables;
  currency: string;
}

const ENUM_LABELS: Record<string, Record<string, string>> = {
  status: {
    ...DECISION_STATUS_LABELS,
    ...INITIATIVE_STATUS_LABELS,
    ...ISSUE_STATUS_LABELS,
    ...TASK_STATUS_LABELS,
  },
  severity: ISSUE_SEVERITY_LABELS,
  role: ROLE_LABELS,
};

export function formatFieldLabel({ tables }: FormatContext, path: string): string {
  return tables.custom_field[path.replace('custom.', '')]?.label ?? getFieldLabel(path);
}

/** Formats the value of any field path in the users' words. An unset value gives an empty string. */
export function formatFieldValue(
  context: FormatContext,
  entityName: EntityName,
  path: string,
  value: unknown,
): string {
  if (value === null || value === undefined) return '';
  if (Array.isArray(value))
    return value.map((item) => formatFieldValue(context, entityName, path, item)).join(', ');
  if (path === 'higher_is_better') return DIRECTION_LABELS[value ? 'higher' : 'lower'];
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') {
    if (path.endsWith('hours')) return formatHours(value);
    return path === 'budget' ? formatMoney(value, context.currency) : formatNumber(value, 6);
  }
  if (typeof value !== 'string') return String((value as FieldValues).text);

  const reference = getEntityDefinition(entityName).references.find(({ field }) => field === path);
  if (!reference)
    return ENUM_LABELS[path]?.[value] ?? (dateSchema.safeParse(value).success ? formatDate(value) : value);
  const target = context.tables[reference.entityName][value];
  if (target) return getRecordTitle(reference.entityName, target);
  // These tables are always loaded in full.
  const isDeleted = ['decision', 'initiative', 'org_unit'].includes(reference.entityName);
  return `${isDeleted ? 'a deleted' : 'another'} ${ENTITY_LABELS[reference.entityName]}`;
}

/** Returns what a write contained: the text of a post or comment, or else one line per field. */
export function describeFieldValues(
  context: FormatContext,
  entityName: EntityName,
  values: FieldValues,
): string {
  const text = values.body ?? values.text;
  if (typeof text === 'string') return text;
  return Object.entries(getFieldChanges(entityName, values))
    .flatMap(([path, value]) => {
      const formattedValue = formatFieldValue(context, entityName, path, value);
      return formattedValue ? `${upperFirst(formatFieldLabel(context, path))}: ${formattedValue}` : [];
    })
    .join('\n');
}
