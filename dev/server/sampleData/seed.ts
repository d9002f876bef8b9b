import type { CreateInput, Organisation } from '@throughline/domain/entities';
import { runAsOwner, runJobTransaction } from '@throughline/server/database/transaction';
import { hashPassword } from '@throughline/server/modules/auth/passwords';
import { sendReminders } from '@throughline/server/modules/notifications/dueSoonJob';
import { markAllRead } from '@throughline/server/modules/notifications/service';
import { findRecords } from '@throughline/server/resources/repository';
import type { Services } from '@throughline/server/services';
import { insertMember, insertOrganisation } from '@throughline/server/test/accounts';
import { deburr } from 'es-toolkit';
import { TEST_LOGIN_PASSWORD } from '../testLogins';
import { seedDecisions } from './decisions';
import { seedFeed } from './feed';
import { seedInitiative } from './initiatives';
import { seedIssues } from './issues';
import { MEMBERS, seedPeople, SETUP_DAY } from './people';
import { INITIATIVES } from './portfolio';
import { type Authorship, SampleWriter } from './SampleWriter';
import { COST_CENTRES } from './tasks';
import { seedTimesheets } from './timesheets';

function seedCustomFields(writer: SampleWriter): void {
  const fields: CreateInput<'custom_field'>[] = [
    { entity: 'initiative', label: 'Priority', type: 'choice', options: ['High', 'Medium', 'Low'] },
    { entity: 'task', label: 'Cost centre', type: 'choice', options: COST_CENTRES },
  ];
  for (const field of fields) writer.enqueueCreate(['Hannah', SETUP_DAY], 'custom_field', field);
}

function seedWidgets(writer: SampleWriter, firstName: string): void {
  const scope = writer.getMember(firstName).role === 'viewer' ? 'organisation' : 'member';
  const widgets: CreateInput<'widget'>[] = [
    { kind: 'kpi_tile', ref_id: writer.getId('indicator', 'Contract coverage') },
    { kind: 'open_issues', scope: 'organisation' },
    { kind: 'trend', ref_id: writer.getId('indicator', 'Savings realised') },
    { kind: 'task_counts', scope },
    { kind: 'overdue', scope },
  ];
  for (const widget of widgets) writer.enqueueCreate([firstName, -30], 'widget', widget);
}

function seedCompany(writer: SampleWriter): void {
  writer.enqueueWrite(['Hannah', 0], (context) => sendReminders({ ...context, actor: null }));
  seedPeople(writer);
  seedCustomFields(writer);
  seedDecisions(writer);
  const startedTasks = INITIATIVES.flatMap((sample) => seedInitiative(writer, sample));
  seedIssues(writer);
  seedFeed(writer);
  seedTimesheets(writer, startedTasks);
  for (const firstName of ['Hannah', 'Priya', 'Alex', 'Maria']) {
    seedWidgets(writer, firstName);
    writer.enqueueWrite([firstName, -3], (context) => markAllRead(context, undefined));
  }
}

function seedLimitedCompany(writer: SampleWriter): void {
  const authorship: Authorship = ['Dana', -40];
  const id = writer.enqueueCreate(authorship, 'initiative', {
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
    writer.enqueueCreate(authorship, 'task', {
      initiative_id: id,
      title,
      status,
      assignee_id: writer.getMember('Dana').id,
    });
  }
  writer.enqueueCreate(authorship, 'post', {
    initiative_id: id,
    body: 'The lease for the new office is signed.',
  });
  writer.enqueueCreate(authorship, 'widget', { kind: 'task_counts' });
}

/** Members and content are written in one transaction, so an interrupted run is repeated from the start. */
async function seedOrganisation(
  services: Services,
  values: Partial<Organisation> & { name: string },
  accounts: { emailDomain: string; members: typeof MEMBERS },
  seedContent?: (writer: SampleWriter) => void,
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
    const writer = new SampleWriter(context, await findRecords(context, 'member', {}));
    seedContent?.(writer);
    await writer.flushWrites();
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
