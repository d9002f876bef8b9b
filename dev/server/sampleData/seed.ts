import type { Organisation } from '@throughline/domain/entities';
import { runAsOwner, runJobTransaction } from '@throughline/server/database/transaction';
import { hashPassword } from '@throughline/server/modules/auth/passwords';
import { findRecords } from '@throughline/server/resources/repository';
import { createRecord, updateRecord } from '@throughline/server/resources/service';
import type { Services } from '@throughline/server/services';
import { insertMember, insertOrganisation } from '@throughline/server/test/accounts';
import { deburr } from 'es-toolkit';
import { TEST_LOGIN_PASSWORD } from '../testLogins';
import { MEMBERS, ORG_UNITS } from './people';
import { DECISIONS, INITIATIVES } from './portfolio';
import { SampleWriter } from './SampleWriter';
import { seedDashboards, seedFeed, seedTimeEntries } from './seedActivity';
import { seedInitiative } from './seedInitiative';

async function seedDecisions(writer: SampleWriter): Promise<string[]> {
  const decisionIds = [];
  for (const { sponsor, decidedDay, reviewDay, outcome, ...values } of DECISIONS) {
    const decision = await createRecord(writer.createContext('Hannah', decidedDay ?? -5), 'decision', {
      ...values,
      expected_outcome: outcome,
      sponsor_id: writer.getMember(sponsor).id,
      decided_on: decidedDay === null ? null : writer.getDate(decidedDay),
      review_date: reviewDay === null ? null : writer.getDate(reviewDay),
    });
    decisionIds.push(decision.id);
  }
  return decisionIds;
}

async function seedCompany(writer: SampleWriter): Promise<void> {
  const context = writer.createContext('Hannah', -320);
  const unitIds = new Map<string | undefined, string>();
  for (const [name, parentName] of ORG_UNITS) {
    unitIds.set(
      name,
      (await createRecord(context, 'org_unit', { name, parent_id: unitIds.get(parentName) })).id,
    );
  }
  const firstNames = MEMBERS.map(([displayName]) => displayName.replace(/ .*/, ''));
  for (const [index, firstName] of firstNames.entries()) {
    await updateRecord(context, 'member', writer.getMember(firstName).id, {
      org_unit_id: unitIds.get(MEMBERS[index]?.[2]),
    });
  }
  const priorityField = await createRecord(context, 'custom_field', {
    entity: 'initiative',
    label: 'Priority',
    type: 'choice',
    options: ['High', 'Medium', 'Low'],
  });
  const costCentreField = await createRecord(context, 'custom_field', {
    entity: 'task',
    label: 'Cost centre',
    type: 'choice',
    options: ['CC-410', 'CC-420', 'CC-430'],
  });
  const decisionIds = await seedDecisions(writer);

  const results = [];
  for (const sample of INITIATIVES) {
    const links = {
      orgUnitId: unitIds.get(sample.unit),
      decisionId: decisionIds[sample.decision ?? -1],
      priorityField,
      costCentreField,
    };
    results.push(await seedInitiative(writer, sample, links));
  }
  const startedTasks = results
    .filter(({ initiative }) => initiative.status !== 'draft')
    .flatMap(({ tasks }) => tasks);
  for (const firstName of firstNames) await seedTimeEntries(writer, firstName, startedTasks);
  await seedFeed(
    writer,
    results.map(({ initiative }) => initiative),
  );
  await seedDashboards(writer);
}

async function seedLimitedCompany(writer: SampleWriter): Promise<void> {
  const context = writer.createContext('Dana', -40);
  const { id } = await createRecord(context, 'initiative', {
    name: 'Office relocation',
    status: 'active',
    start_date: writer.getDate(-40),
    end_date: writer.getDate(90),
  });
  for (const [title, status] of [
    ['Sign the lease', 'done'],
    ['Plan the floor layout', 'in_progress'],
    ['Book the movers', 'todo'],
  ] as const) {
    await createRecord(context, 'task', { initiative_id: id, title, status, assignee_id: context.actor.id });
  }
}

/** Members and content are written in one transaction, so an interrupted run is repeated from the start. */
async function seedOrganisation(
  services: Services,
  values: Partial<Organisation> & { name: string },
  accounts: { emailDomain: string; members: typeof MEMBERS },
  seedContent?: (writer: SampleWriter) => Promise<void>,
): Promise<void> {
  const existing = await services.ownerDb
    .selectFrom('members')
    .select('id')
    .where('email', 'like', `%@${accounts.emailDomain}`)
    .executeTakeFirst();
  if (existing) return;
  const orgId = await insertOrganisation(services.ownerDb, {
    time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...values,
  });
  const passwordHash = await hashPassword(TEST_LOGIN_PASSWORD);
  await runJobTransaction({ ...services, publishEvents: () => {} }, orgId, async (context) => {
    for (const [displayName, role] of accounts.members) {
      const email = `${deburr(displayName).toLowerCase().replace(' ', '.')}@${accounts.emailDomain}`;
      await runAsOwner(context, () =>
        insertMember(context.db, {
          org_id: orgId,
          email,
          role,
          display_name: displayName,
          password_hash: passwordHash,
        }),
      );
    }
    await seedContent?.(new SampleWriter(context, await findRecords(context, 'member', {})));
  });
}

/** Creates each sample organisation that does not exist yet. */
export async function seedSampleData(services: Services): Promise<void> {
  await seedOrganisation(
    services,
    { name: 'Meridian Components' },
    { emailDomain: 'meridian.example', members: MEMBERS },
    seedCompany,
  );
  await seedOrganisation(
    services,
    { name: 'Ash & Partners' },
    { emailDomain: 'empty.example', members: [['Robin Ash', 'admin']] },
  );
  await seedOrganisation(
    services,
    { name: 'Reed Logistics', plan: 'limited' },
    { emailDomain: 'limited.example', members: [['Dana Reed', 'admin']] },
    seedLimitedCompany,
  );
}
