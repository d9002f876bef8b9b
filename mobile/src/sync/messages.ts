import type { ErrorBody } from '@throughline/domain/errors';
import { formatCount } from '@throughline/domain/format';
import { ENTITY_LABELS, getFieldLabel } from '@throughline/domain/labels';
import { truncateText } from '@throughline/domain/text';
import { uniq } from 'es-toolkit';
import { describeErrorBody } from '../utils/errorMessages';
import type { Command } from './commands';

const MAX_TITLE_LENGTH = 40;

export function describeConflict(title: string, fieldPaths: readonly string[], memberName?: string): string {
  const fields = uniq(fieldPaths.map(getFieldLabel)).join(' and ');
  const subject = title ? ` of “${truncateText(title, MAX_TITLE_LENGTH)}”` : '';
  return `Your change to the ${fields}${subject} was overwritten by ${memberName ?? 'a later edit'}.`;
}

export function describeRefusal(command: Command, error: ErrorBody, dependents: readonly Command[]): string {
  const hasSubmission = dependents.some(({ entityName }) => entityName === 'timesheet_submission');
  const dependentText =
    dependents.length > 0 ? `, along with ${formatCount(dependents.length, 'later change')}` : '';
  return `Your ${ENTITY_LABELS[command.entityName]}${command.kind === 'create' ? '' : ' change'} was not saved${hasSubmission ? ', so the week was not submitted' : dependentText}. ${describeErrorBody(error)}`;
}

export function describeCommand({ kind, entityName, title, itemId }: Command): string {
  const action =
    { create: 'New', delete: 'Deletion of' }[kind as string] ??
    (itemId ? 'Checklist change to' : 'Change to');
  const hasName = title && !['post', 'comment', 'timesheet_submission', 'measurement'].includes(entityName);
  return `${action} ${ENTITY_LABELS[entityName]}${hasName ? ` “${title}”` : ''}`;
}
