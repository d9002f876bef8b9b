import type { Organisation } from '@throughline/domain/entities';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { runJobTransaction } from '../../database/transaction';
import type { Job } from '../../jobs/job';
import type { TenantContext } from '../../services';

export function getOrganisation({ db }: TenantContext): Promise<Organisation> {
  return db.selectFrom('organisations').selectAll().$castTo<Organisation>().executeTakeFirstOrThrow();
}

/** Returns false where `orgId` does not exist. */
export async function updateOrganisation(
  db: Database,
  orgId: string,
  changes: Partial<Organisation>,
  now: Date,
): Promise<boolean> {
  const result = await db
    .updateTable('organisations')
    .set({ ...changes, version: sql`version + 1`, updated_at: now.toISOString() })
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return result.numUpdatedRows > 0;
}

export async function emitOrganisation(context: TenantContext): Promise<Organisation> {
  const organisation = await getOrganisation(context);
  context.events.addEvent({ name: 'organisation.changed', payload: organisation });
  return organisation;
}

/** An operator command has no socket server, so a running server emits its change. */
export const emitOrganisationJob: Job<{ org_id: string }> = {
  name: 'emit_organisation',
  async run(services, payload) {
    await runJobTransaction(services, payload.org_id, emitOrganisation);
  },
};
