import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Job } from '../../jobs/job';
import type { Services } from '../../services';
import { hashSecret } from './codes';

const ATTEMPT_LIMITS = {
  password_check: { maxCount: 10, windowMs: 15 * 60_000 },
  password_reset: { maxCount: 3, windowMs: 60 * 60_000 },
};

type AttemptKind = keyof typeof ATTEMPT_LIMITS;

function getKeyHash(kind: AttemptKind, email: string): string {
  return hashSecret(`${kind}:${email}`);
}

/**
 * Counts one attempt for `email`, whether or not it has an account. Returns 0 within the limit, and otherwise
 * the seconds until the window ends. A successful attempt within the limit resets the count.
 * The statement locks the row, so concurrent attempts are counted in sequence across processes.
 */
export async function recordAttempt(
  { ownerDb, clock }: Services,
  kind: AttemptKind,
  email: string,
  isSuccessful = false,
): Promise<number> {
  const { maxCount, windowMs } = ATTEMPT_LIMITS[kind];
  const now = clock.now();
  const startsNewWindow = sql`attempt_counts.expires_at <= ${now.toISOString()} or attempt_counts.attempt_count = 0
    or (${isSuccessful} and attempt_counts.attempt_count < ${maxCount})`;
  const row = await ownerDb
    .insertInto('attempt_counts')
    .values({
      key_hash: getKeyHash(kind, email),
      attempt_count: isSuccessful ? 0 : 1,
      expires_at: new Date(now.getTime() + windowMs).toISOString(),
    })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        attempt_count: sql`case when ${startsNewWindow} then excluded.attempt_count else attempt_counts.attempt_count + 1 end`,
        expires_at: sql`case when ${startsNewWindow} then excluded.expires_at else attempt_counts.expires_at end`,
      }),
    )
    .returning(['attempt_count', 'expires_at'])
    .executeTakeFirstOrThrow();
  return row.attempt_count > maxCount ? Math.ceil((Date.parse(row.expires_at) - now.getTime()) / 1000) : 0;
}

export async function clearAttempts(db: Database, kind: AttemptKind, email: string): Promise<void> {
  await db.deleteFrom('attempt_counts').where('key_hash', '=', getKeyHash(kind, email)).execute();
}

export const deleteExpiredAttemptsJob: Job = {
  name: 'delete_expired_attempts',
  schedule: '41 * * * *',
  async run({ ownerDb, clock }) {
    for (const table of ['attempt_counts', 'password_resets'] as const)
      await ownerDb.deleteFrom(table).where('expires_at', '<=', clock.now().toISOString()).execute();
  },
};
