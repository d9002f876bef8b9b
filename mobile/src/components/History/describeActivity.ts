import { type ActivityEvent, type ChecklistItem, getEntityDefinition } from '@throughline/domain/entities';
import { formatDate, joinDetails } from '@throughline/domain/format';
import { formatIndicatorValue } from '@throughline/domain/indicatorFormat';
import { ENTITY_LABELS } from '@throughline/domain/labels';
import { truncateText } from '@throughline/domain/text';
import { compact, difference, upperFirst } from 'es-toolkit';
import { type FormatContext, formatFieldLabel, formatFieldValue } from '../../utils/fieldValues';

const MAX_VALUE_LENGTH = 120;
/** Long content that the event of a create does not repeat. */
const CONTENT_PATH_PATTERN = /^(description|rationale|expected_outcome|checklist\.)/;
const ACTION_VERBS = { create: 'created', update: 'changed', delete: 'deleted' };

/** Reads as "<actor> <action> <subject>", above one line for each field of an update. */
interface ActivityDescription {
  action: string;
  subject: string;
  details: string[];
}

function describeChecklistChange(oldItem: ChecklistItem | null, newItem: ChecklistItem | null): string {
  if (!newItem) return `removed “${oldItem?.text}”`;
  if (!oldItem) return `added “${newItem.text}”`;
  if (oldItem.text !== newItem.text) return `“${oldItem.text}” → “${newItem.text}”`;
  return `${newItem.done ? 'ticked' : 'unticked'} “${newItem.text}”`;
}

function describeChange(context: FormatContext, event: ActivityEvent, path: string): string {
  const { old: oldValue, new: newValue } = event.changes[path] ?? {};
  const formatValue = (value: unknown): string =>
    truncateText(
      formatFieldValue(context, event.entity_type, path, value).replace(/\s+/g, ' '),
      MAX_VALUE_LENGTH,
    ) || 'None';
  if (path.startsWith('checklist.'))
    return describeChecklistChange(oldValue as ChecklistItem | null, newValue as ChecklistItem | null);
  if (event.action === 'create') return formatValue(newValue);
  if (!Array.isArray(oldValue) || !Array.isArray(newValue)) {
    const [oldText, newText] = [oldValue, newValue].map(formatValue);
    // Two long texts can differ only after the truncation.
    return oldText === newText ? 'edited' : `${oldText} → ${newText}`;
  }
  return Object.entries({ added: difference(newValue, oldValue), removed: difference(oldValue, newValue) })
    .flatMap(([verb, ids]) => (ids.length > 0 ? `${verb} ${formatValue(ids)}` : []))
    .join('; ');
}

function listChangeLines(context: FormatContext, event: ActivityEvent): string[] {
  if (event.action === 'delete') return [];
  const titleField = getEntityDefinition(event.entity_type).historyTitleField;
  const lines = Object.keys(event.changes)
    .filter((path) => event.action === 'update' || (path !== titleField && !CONTENT_PATH_PATTERN.test(path)))
    .map((path) => `${upperFirst(formatFieldLabel(context, path))}: ${describeChange(context, event, path)}`);
  return event.action === 'create' ? compact([joinDetails(lines)]) : lines;
}

/** Time entries, measurements and submissions have no name, so their sentences name the amount or the week. */
function describeUnnamedRecord(context: FormatContext, event: ActivityEvent): Partial<ActivityDescription> {
  const { tables } = context;
  const { entity_type: entityName, entity_title: title, action } = event;
  const isCreate = action === 'create';
  const readValue = (path: string): unknown => event.changes[path]?.[isCreate ? 'new' : 'old'];
  const formatValue = (path: string): string => formatFieldValue(context, entityName, path, readValue(path));
  switch (entityName) {
    case 'time_entry':
      if (action === 'update') return { action: 'changed a time entry on' };
      return {
        action: isCreate ? `logged ${formatValue('hours')} on` : `removed ${formatValue('hours')} from`,
        details: compact([
          `Worked on ${formatValue('work_date')}`,
          truncateText(formatValue('note'), MAX_VALUE_LENGTH),
        ]),
      };
    case 'timesheet_submission':
      return {
        action: `${isCreate ? 'submitted' : 'unlocked'} the week of`,
        subject: formatDate(title),
        details: isCreate ? [] : compact([tables.member[event.member_id ?? '']?.display_name]),
      };
    case 'measurement': {
      const indicator = tables.indicator[tables.measurement[event.entity_id]?.indicator_id ?? ''];
      const value = formatIndicatorValue(Number(readValue('value')), indicator?.unit ?? '', {
        isExact: true,
      });
      const actions = {
        create: indicator ? `recorded ${value}` : `recorded a measurement of ${value}`,
        update: 'corrected a measurement',
        delete: `deleted a measurement of ${value}`,
      };
      return {
        action: actions[action] + (indicator ? ' for' : ''),
        subject: indicator?.name ?? '',
        ...(action !== 'update' && { details: [`Measured on ${formatDate(title)}`] }),
      };
    }
    default:
      return {};
  }
}

/** The record `openRecordId` is the one on screen, and is called "this task" instead of by its title. */
export function describeActivity(
  context: FormatContext,
  event: ActivityEvent,
  openRecordId?: string,
): ActivityDescription {
  const isOpenRecord = event.entity_id === openRecordId;
  const isEntryOfOpenTask = event.entity_type === 'time_entry' && event.task_id === openRecordId;
  return {
    action: `${ACTION_VERBS[event.action]} ${isOpenRecord ? 'this' : 'the'} ${ENTITY_LABELS[event.entity_type]}`,
    subject: isOpenRecord ? '' : isEntryOfOpenTask ? 'this task' : event.entity_title,
    details: listChangeLines(context, event),
    ...describeUnnamedRecord(context, event),
  };
}
