import { randomUUID } from 'node:crypto';
import type { Organisation, Plan } from '@throughline/domain/entities';
import { sql } from 'kysely';
import { enqueueJob } from '../../jobs/job';
import type { Services } from '../../services';
import { issueInvitationCode } from '../invitations/service';
import { emitOrganisationJob, updateOrganisation } from './service';

export type OperatorServices = Pick<Services, 'config' | 'clock' | 'ownerDb'>;

export function createOrganisation(
  services: OperatorServices,
  settings: Pick<Organisation, 'name' | 'time_zone' | 'currency'>,
  adminEmail: string,
): Promise<{ org_id: string; invitation_code: string }> {
  return services.ownerDb.transaction().execute(async (db) => {
    const orgId = randomUUID();
    await db
      .insertInto('organisations')
      .values({ ...settings, id: orgId })
      .execute();
    const { code, columns } = await issueInvitationCode(services, db);
    await db
      .insertInto('invitations')
      .values({ org_id: orgId, email: adminEmail, role: 'admin', ...columns })
      .execute();
    return { org_id: orgId, invitation_code: code };
  });
}

export function setPlan(
  { ownerDb, clock }: OperatorServices,
  orgId: string,
  plan: Plan,
): Promise<{ org_id: string; plan: Plan }> {
  return ownerDb.transaction().execute(async (db) => {
    if (!(await updateOrganisation(db, orgId, { plan }, clock.now())))
      throw new Error(`--org-id ${orgId} matches no organisation`);
    await enqueueJob(db, emitOrganisationJob, { org_id: orgId });
    return { org_id: orgId, plan };
  });
}

export function listOrganisations({
  ownerDb,
}: OperatorServices): Promise<{ id: string; name: string; plan: string; member_count: number }[]> {
  const memberCount = sql<number>`(select count(*) from members where org_id = organisations.id and active)`;
  return ownerDb
    .selectFrom('organisations')
    .select(['id', 'name', 'plan', memberCount.as('member_count')])
    .orderBy('name')
    .execute();
}
