import { CREATE_PATH } from '@throughline/domain/conflicts';
import { listCounterDeltas } from '@throughline/domain/counters';
import type { AnyEntity, CustomField, EntityName, FieldValues } from '@throughline/domain/entities';
import { chunk, groupBy, mapValues, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { EventBuffer } from '../../realtime/EventBuffer';
import { toColumnEntry } from '../../resources/columns';
import { recordActivity } from '../../resources/history';
import { findRecords, insertRows, updateRows } from '../../resources/repository';
import { buildNewRecord, createFieldWrite, describeWrite } from '../../resources/service';
import type { MemberContext } from '../../services';

const WRITE_BATCH_SIZE = 250;
/** A larger import emits one `resync` in place of an event per record. */
const MAX_RECORD_EVENT_COUNT = 50;

/** Adds the contributions of new `records` to their parents' counters, with one statement per parent table. */
async function incrementCounters(
  context: MemberContext,
  entityName: EntityName,
  records: readonly AnyEntity[],
): Promise<void> {
  const allDeltas = records.flatMap((record) => listCounterDeltas(entityName, null, record));
  for (const [parentName, deltas] of Object.entries(groupBy(allDeltas, (delta) => delta.entityName))) {
    const totalsByColumn: Record<string, Record<string, number>> = {};
    for (const { id, amounts } of deltas) {
      for (const [column, amount] of Object.entries(amounts).map(toColumnEntry)) {
        const totals = (totalsByColumn[column] ??= {});
        totals[id] = (totals[id] ?? 0) + Number(amount);
      }
    }
    const increments = mapValues(
      totalsByColumn,
      (totals, column) => sql`${sql.ref(column)} + (${totals}::jsonb ->> id::text)::bigint`,
    );
    await updateRows(context, parentName as EntityName, { id: uniq(deltas.map(({ id }) => id)) }, increments);
  }
}

/** Creates records in bulk, with their counters, history and events. The caller has applied the entity's rules. */
export async function insertRecords(
  context: MemberContext,
  entityName: EntityName,
  inputs: readonly FieldValues[],
): Promise<void> {
  const needsResync = inputs.length > MAX_RECORD_EVENT_COUNT;
  if (needsResync) context.events.addEvent({ name: 'resync' });
  const writeContext = needsResync
    ? { ...context, events: new EventBuffer(context.organisation.id) }
    : context;

  const fieldWrites = { [CREATE_PATH]: createFieldWrite(context, null, undefined) };
  const records = inputs.map((input) => buildNewRecord(context, entityName, input));
  for (const batch of chunk(records, WRITE_BATCH_SIZE)) {
    const rows = batch.map((record) => ({ ...record, field_writes: fieldWrites }));
    await insertRows(writeContext, entityName, rows);
    recordActivity(
      context,
      entityName,
      batch.map((record) => describeWrite(null, record)),
    );
  }
  await incrementCounters(writeContext, entityName, records);
}

/** Returns, by id, the title that each record had when it was created. */
export async function findOriginalTitles(
  { db }: MemberContext,
  entityName: EntityName,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const events = await db
    .selectFrom('activity_events')
    .select(['entity_id', 'entity_title'])
    .where('entity_type', '=', entityName)
    .where(sql<boolean>`entity_id = any(${ids})`)
    .where('action', '=', 'create')
    .execute();
  return new Map(events.map((event) => [event.entity_id, event.entity_title]));
}

export async function findVisibleCustomFields(
  context: MemberContext,
  entity: CustomField['entity'],
): Promise<CustomField[]> {
  return (await findRecords(context, 'custom_field', { entity })).filter(({ archived }) => !archived);
}
