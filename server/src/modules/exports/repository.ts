import type { BaseEntity, Entity, EntityName, Filter, TimeEntry } from '@throughline/domain/entities';
import { sql } from 'kysely';
import { runMemberTransaction } from '../../database/transaction';
import { toEntities } from '../../resources/columns';
import { findRecords, selectRecords } from '../../resources/repository';
import type { MemberContext, Services } from '../../services';

export const EXPORT_BATCH_SIZE = 2000;

/** The key type admits null, so that an optional reference can be looked up directly. */
export async function findRecordsById<Name extends EntityName>(
  context: MemberContext,
  entityName: Name,
  filter: Filter<Name> = {},
): Promise<Map<string | null, Entity<Name>>> {
  const records = await findRecords(context, entityName, filter);
  return new Map(records.map((record) => [(record as BaseEntity).id, record]));
}

async function findTimeEntryBatch(
  context: MemberContext,
  filter: Filter<'time_entry'>,
  lastEntry: TimeEntry | undefined,
): Promise<TimeEntry[]> {
  const isAfterLastEntry = lastEntry
    ? sql<boolean>`work_date >= ${lastEntry.work_date}
        and (work_date, member_id, id) > (${lastEntry.work_date}, ${lastEntry.member_id}, ${lastEntry.id})`
    : sql<boolean>`true`;
  const rows = await selectRecords(context, 'time_entry', filter)
    .where(isAfterLastEntry)
    .clearOrderBy()
    .orderBy('work_date')
    .orderBy('member_id')
    .orderBy('id')
    .limit(EXPORT_BATCH_SIZE)
    .execute();
  return toEntities(context, 'time_entry', rows);
}

/** Reads each batch in its own transaction, so a slow download holds neither a connection nor the whole result. */
export async function* generateTimeEntryBatches(
  services: Services,
  userId: string,
  filter: Filter<'time_entry'>,
): AsyncGenerator<TimeEntry[]> {
  let entries: TimeEntry[] = [];
  do {
    entries = await runMemberTransaction(services, { userId, lockMode: 'none' }, (context) =>
      findTimeEntryBatch(context, filter, entries.at(-1)),
    );
    yield entries;
  } while (entries.length === EXPORT_BATCH_SIZE);
}
