import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Services } from '../services';

/** A job that throws is retried with exponential backoff, so `run` must be idempotent. */
export interface Job<Payload = unknown> {
  name: string;
  /** A crontab pattern in UTC. One process runs each occurrence. */
  schedule?: string;
  run(services: Services, payload: Payload): Promise<void>;
}

/** Enqueues in the caller's transaction: the jobs exist only if that transaction commits. */
export async function enqueueJobs<Payload>(
  db: Database,
  job: Job<Payload>,
  payloads: readonly Payload[],
  delaySeconds = 0,
): Promise<void> {
  await sql`
    select enqueue_job(${job.name}, payload, now() + make_interval(secs => ${delaySeconds}))
    from json_array_elements(${JSON.stringify(payloads)}) as payload`.execute(db);
}

export function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  delaySeconds = 0,
): Promise<void> {
  return enqueueJobs(db, job, [payload], delaySeconds);
}
