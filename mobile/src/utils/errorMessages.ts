import { formatHours, toHours } from '@throughline/domain/durations';
import type { EntityName } from '@throughline/domain/entities';
import { DomainError, type ErrorBody, type ErrorCode } from '@throughline/domain/errors';
import { formatCount, formatDate, formatNumber } from '@throughline/domain/format';
import { ENTITY_LABELS } from '@throughline/domain/labels';
import type { CountLimitName } from '@throughline/domain/limits';
import { ConnectionError } from '../api/http';

/** The device could not store a write. */
export class StorageError extends Error {}

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

const LIMIT_LABELS: Record<CountLimitName, string> = {
  checklist_items_per_task: 'checklist items per task',
  tasks_per_initiative: 'tasks per initiative',
  widgets_per_member: 'widgets',
  custom_fields_per_entity: 'custom fields',
  org_unit_depth: 'levels of org units',
  import_rows: 'rows per import',
};

function getEntityLabel(error: ErrorBody): string {
  return ENTITY_LABELS[error.entity_type as EntityName] ?? 'item';
}

const ERROR_MESSAGES: Record<ErrorCode, string | ((error: ErrorBody) => string)> = {
  validation_failed: (error) =>
    Object.values(error.field_errors ?? {})[0] ?? 'Check what you entered and try again.',
  invalid_credentials: 'The e-mail address or password is incorrect.',
  invalid_token: 'Your session has ended. Please sign in again.',
  forbidden: 'You do not have permission to do that.',
  plan_limited: 'Company subscription inactive',
  no_membership: 'Ask your administrator for an invitation',
  not_found: (error) => `That ${getEntityLabel(error)} no longer exists.`,
  write_conflict: 'Someone else changed this after you did.',
  payload_too_large: 'That is too large to send. Files can be up to 5 MB.',
  already_exists: (error) =>
    error.entity_type === 'timesheet_submission'
      ? 'That week has already been submitted.'
      : `That ${getEntityLabel(error)} already exists.`,
  cycle_detected: 'An org unit cannot be moved under itself.',
  daily_hours_exceeded: (error) =>
    `That would put ${formatDate(String(error.work_date), 'weekdayLong')} over 24 hours. You can log ${formatHours(toHours(Number(error.remaining_minutes)))} more.`,
  ineligible_member: (error) =>
    error.minimum_role === 'leader'
      ? 'Choose an active leader or admin.'
      : 'Choose an active member who is not a viewer.',
  invalid_reference: (error) => `That ${getEntityLabel(error)} cannot be used here.`,
  invalid_transition: 'The issue cannot move to that status from its current one.',
  last_admin_required: 'The organisation needs at least one active admin.',
  limit_exceeded: (error) =>
    `The limit is ${formatNumber(Number(error.limit))} ${LIMIT_LABELS[error.limit_name as CountLimitName] ?? 'items'}.`,
  resolution_required: 'Add a note that says how the issue was resolved.',
  resource_in_use: (error) => `This is still used by ${formatCount(Number(error.record_count), 'record')}.`,
  week_locked: (error) =>
    error.entity_type === 'initiative'
      ? 'It has hours in submitted weeks, so only an admin can delete it.'
      : 'That week has been submitted. Ask an admin to unlock it.',
  rate_limited: (error) =>
    `Too many attempts. Try again in ${formatCount(Math.ceil(Number(error.retry_after_seconds ?? 60) / 60), 'minute')}.`,
  internal_error: UNEXPECTED_ERROR_MESSAGE,
  service_unavailable: 'The server is unavailable. Try again in a moment.',
};

export function describeErrorBody(error: ErrorBody): string {
  const message = ERROR_MESSAGES[error.code];
  return typeof message === 'function' ? message(error) : message;
}

/** Returns the text that users see for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof DomainError) return describeErrorBody(error.toBody());
  if (error instanceof ConnectionError)
    return 'Cannot reach the server. Check your connection and try again.';
  if (error instanceof StorageError)
    return 'Not saved: this device is out of storage. Free some space and try again.';
  console.error(error);
  return UNEXPECTED_ERROR_MESSAGE;
}
