import { DomainError } from '@throughline/domain/errors';
import { sql } from 'kysely';
import pg from 'pg';
import { EventBuffer } from '../realtime/EventBuffer';
import type { MemberContext, Services, TenantContext } from '../services';
import { getZonedDate } from '../timeZones';
import { TransactionConnection } from './TransactionConnection';

/**
 * The organisation lock of a transaction: `none` for a read, `shared` for a write inside one aggregate,
 * `exclusive` for a write that other aggregates depend on. docs/architecture.md gives the lock order.
 */
export type LockMode = 'none' | 'shared' | 'exclusive';

type TenantRow = Pick<TenantContext, 'organisation' | 'actor'>;

async function runTenantTransaction<Result>(
  services: Services,
  { entryCall, lockMode }: { entryCall: string; lockMode: LockMode },
  run: (context: TenantContext) => Promise<Result>,
): Promise<Result> {
  const client = await services.pool.connect();
  // Planning dominates the short statements of a write. A read needs the plan for its own filter values.
  const connection = new TransactionConnection(client, lockMode !== 'none');
  try {
    // One round trip. A multi-statement query takes no parameters, so the callers escape the arguments.
    const results = (await client.query(
      `begin; select * from ${entryCall}`,
    )) as unknown as pg.QueryResult<TenantRow>[];
    const tenant = results[1]?.rows[0];
    if (!tenant) throw new DomainError('no_membership', 'the account has no active membership');
    const events = new EventBuffer(tenant.organisation.id);
    const currentDate = getZonedDate(services.clock.now(), tenant.organisation.time_zone);
    const sendStatement = connection.sendStatement.bind(connection);
    const result = await run({ ...tenant, services, db: connection.db, sendStatement, currentDate, events });
    await connection.endTransaction('commit');
    services.publishEvents(events);
    return result;
  } catch (error) {
    await connection.endTransaction('rollback');
    throw error;
  } finally {
    client.release();
  }
}

/** Runs `run` as the active member of the account `userId`, then commits and publishes its events. */
export function runMemberTransaction<Result>(
  services: Services,
  { userId, lockMode }: { userId: string; lockMode: LockMode },
  run: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  const entryCall = `enter_as_member(${pg.escapeLiteral(userId)}, ${pg.escapeLiteral(lockMode)})`;
  return runTenantTransaction(services, { entryCall, lockMode }, (context) => run(context as MemberContext));
}

/** Runs `run` in one organisation with no actor, for a job. */
export function runJobTransaction<Result>(
  services: Services,
  orgId: string,
  run: (context: TenantContext) => Promise<Result>,
): Promise<Result> {
  const entryCall = `enter_organisation(${pg.escapeLiteral(orgId)}, null, 'shared')`;
  return runTenantTransaction(services, { entryCall, lockMode: 'shared' }, run);
}

/** Lifts row-level security for the statements of `run`, to change account tables in a tenant transaction. */
export async function runAsOwner<Result>({ db }: TenantContext, run: () => Promise<Result>): Promise<Result> {
  await sql`set local role none`.execute(db);
  const result = await run();
  await sql`set local role throughline_tenant`.execute(db);
  return result;
}
