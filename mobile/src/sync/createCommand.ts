import {
  type AnyEntity,
  checklistItemSchema,
  getEntityDefinition,
  getInitiativeId,
  getRecordTitle,
  listReferencedIds,
  newChecklistItemSchema,
} from '@throughline/domain/entities';
import { createNotFoundError, DomainError } from '@throughline/domain/errors';
import { parseInput } from '@throughline/domain/fields';
import { assertCanWrite, assertFullPlan } from '@throughline/domain/permissions';
import { isUndefined, omitBy } from 'es-toolkit';
import type { z } from 'zod';
import { selectCurrentMember, selectTables } from '../store/selectors';
import { applyCommand } from './applyCommand';
import type { Command } from './commands';
import { getWriteRules } from './rules';
import type { SessionContext } from './sessionContext';
import { TableDraft } from './TableDraft';

export type CommandInput = Pick<Command, 'kind' | 'entityName' | 'recordId'> &
  Partial<Pick<Command, 'itemId' | 'values' | 'attachment' | 'baseVersion' | 'isBackground'>>;

function parseValues({ kind, entityName, values = {} }: CommandInput): Command['values'] {
  const { createSchema, updateSchema } = getEntityDefinition(entityName);
  const schemas: Partial<Record<Command['kind'], z.ZodObject>> = {
    create: createSchema,
    update: updateSchema,
    add_checklist_item: newChecklistItemSchema,
    update_checklist_item: checklistItemSchema.partial(),
  };
  const schema = schemas[kind];
  return schema ? omitBy(parseInput(schema, values), isUndefined) : {};
}

/** Builds a command from the current state. Throws a DomainError for a write that the server would refuse. */
export function createCommand(context: SessionContext, input: CommandInput, sequence: number): Command {
  const state = context.getState();
  const actor = selectCurrentMember(state);
  const organisation = state.session.account?.organisation;
  if (!actor || !organisation) throw new DomainError('no_membership', 'the account has no active membership');
  assertFullPlan(organisation.plan);

  const { kind, entityName, recordId } = input;
  const draftBefore = new TableDraft(selectTables(state), state.session.currentDate);
  const previous: AnyEntity | null = draftBefore.tables[entityName][recordId] ?? null;
  // Strictly increasing timestamps keep queued records in the order of their creation.
  const earliestTimes = [previous?.updated_at, state.queue.pending.at(-1)?.updatedAt].map((timestamp) =>
    timestamp ? Date.parse(timestamp) + 1 : 0,
  );
  const command: Command = {
    ...input,
    id: context.generateId(),
    sequence,
    values: parseValues(input),
    orgId: organisation.id,
    memberId: actor.id,
    updatedAt: new Date(Math.max(context.getServerTime(), ...earliestTimes)).toISOString(),
    baseVersion: input.baseVersion ?? previous?.version,
    dependsOn: [],
    title: '',
  };
  if (kind === 'mark_all_read') return command;

  // Only the written record is needed from this trial, so its table holds no others.
  const trialTable = previous ? { [recordId]: previous } : {};
  const draftAfter = new TableDraft(
    { ...draftBefore.tables, [entityName]: trialTable },
    draftBefore.currentDate,
  );
  applyCommand(draftAfter, command);
  const current: AnyEntity | null = draftAfter.tables[entityName][recordId] ?? null;
  const record = current ?? previous;
  if (!record) throw createNotFoundError(entityName, recordId);
  const initiativeOwnerId =
    draftBefore.tables.initiative[getInitiativeId(entityName, record) ?? '']?.owner_id ?? null;
  const action = kind === 'create' || kind === 'delete' ? kind : 'update';
  if (kind !== 'like' && kind !== 'unlike') {
    assertCanWrite(entityName, { actor, action, record: previous ?? record, initiativeOwnerId });
  }

  const write = { command, previous, current, record };
  const { validateWrite, dependsOnCommand } = getWriteRules(entityName);
  validateWrite?.(draftBefore, write);
  const requiredIds = [recordId, ...listReferencedIds(entityName, command.values).flatMap(({ ids }) => ids)];
  const dependencies = state.queue.pending.filter(
    (queued) =>
      (queued.kind === 'create' && requiredIds.includes(queued.recordId)) ||
      (queued.kind === 'add_checklist_item' && queued.itemId === input.itemId) ||
      dependsOnCommand?.(
        draftBefore,
        write,
        queued,
        state.entities.tables[queued.entityName].entities[queued.recordId],
      ),
  );
  return {
    ...command,
    dependsOn: dependencies.map(({ id }) => id),
    title: getRecordTitle(entityName, record),
  };
}
