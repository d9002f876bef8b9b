import { DomainError, ERROR_STATUS_CODES } from '@throughline/domain/errors';
import type { ServerEvent } from '@throughline/domain/events';
import { assertFullPlan } from '@throughline/domain/permissions';
import { sql } from 'kysely';
import { type LockMode, runMemberTransaction } from '../database/transaction';
import type { MemberContext, Services } from '../services';

interface WriteOptions {
  userId: string;
  lockMode: LockMode;
  idempotencyKey: string | undefined;
  statusCode: number;
}

interface WriteResponse {
  statusCode: number;
  body: unknown;
  /** The events of the write that the writer may read. */
  events: ServerEvent[];
  isReplayed: boolean;
}

async function findStoredResponse(
  { db, actor }: MemberContext,
  idempotencyKey: string,
): Promise<WriteResponse | undefined> {
  const { rows } = await sql<{ status_code: number; response: unknown }>`
    select status_code, response from lock_idempotency_key(${actor.id}, ${idempotencyKey})`.execute(db);
  return rows[0] && { statusCode: rows[0].status_code, body: rows[0].response, events: [], isReplayed: true };
}

/**
 * The transaction of every write route. A DomainError that `write` throws rolls it back.
 * One that `write` returns commits it and becomes the response, as a partly applied PATCH does.
 */
export function runWriteTransaction(
  services: Services,
  options: WriteOptions,
  write: (context: MemberContext) => Promise<unknown>,
): Promise<WriteResponse> {
  const { idempotencyKey } = options;
  return runMemberTransaction(services, options, async (context) => {
    const storedResponse = idempotencyKey && (await findStoredResponse(context, idempotencyKey));
    if (storedResponse) return storedResponse;
    assertFullPlan(context.organisation.plan);

    const result = (await write(context)) ?? null;
    const [statusCode, body] =
      result instanceof DomainError
        ? [ERROR_STATUS_CODES[result.code], result.toBody()]
        : [options.statusCode, result];
    if (idempotencyKey) {
      const insertion = context.db.insertInto('idempotency_keys').values({
        org_id: context.organisation.id,
        member_id: context.actor.id,
        key: idempotencyKey,
        status_code: statusCode,
        response: JSON.stringify(body),
        created_at: services.clock.now().toISOString(),
      });
      context.sendStatement(insertion.compile());
    }
    return {
      statusCode,
      body,
      events: context.events.listEventsForMember(context.actor.id),
      isReplayed: false,
    };
  });
}
