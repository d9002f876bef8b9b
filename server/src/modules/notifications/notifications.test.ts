import { fork } from 'node:child_process';
import { once } from 'node:events';
import { range } from 'es-toolkit';
import { describe, expect, onTestFinished } from 'vitest';
import { test } from '../../../test/fixtures';
import type { TestServer } from '../../../test/testServer';
import { dueSoonJob } from './dueSoonJob';

test('mark-all-read covers the caller’s notifications up to updated_at', async ({ org, server }) => {
  const mentionMembers = () =>
    org.leader.createRecord('post', {
      body: '@Test member @Test viewer',
      mentioned_member_ids: [org.member.id, org.viewer.id],
    });
  const listReadStates = async (member) => (await member.listRecords('notification')).map(({ read }) => read);
  server.clock.setTime('2027-01-05T10:00:00Z');
  await mentionMembers();
  server.clock.setTime('2027-01-05T12:00:00Z');
  await mentionMembers();

  await org.member.post('/notifications/mark-all-read', { updated_at: '2027-01-05T11:00:00Z' });
  expect(await listReadStates(org.member)).toEqual([false, true]);
  expect((await org.member.post('/notifications/mark-all-read')).status).toBe(204);
  expect(await listReadStates(org.member)).toEqual([true, true]);
  expect(await listReadStates(org.viewer)).toEqual([false, false]);
});

describe('the due_soon job', () => {
  /** Gives the job its own clock, so that a scheduled occurrence during the test reminds nobody. */
  function runJob({ services }: TestServer, timestamp: string) {
    return dueSoonJob.run({ ...services, clock: { now: () => new Date(timestamp) } }, {});
  }

  async function createTask(org, values, initiativeValues = {}) {
    const initiative = await org.leader.createRecord('initiative', initiativeValues);
    return org.leader.createRecord('task', {
      initiative_id: initiative.id,
      assignee_id: org.member.id,
      due: '2021-03-11',
      ...values,
    });
  }

  async function listReminderTitles(member) {
    const notifications = await member.listRecords('notification');
    return notifications
      .filter(({ kind }) => kind === 'due_soon')
      .map((notification) => notification.target_title)
      .sort();
  }

  test.for([
    ['Asia/Kolkata', '2021-03-10T01:15:00Z', '2021-03-10T01:30:00Z'],
    ['Asia/Kathmandu', '2021-03-10T01:00:00Z', '2021-03-10T01:15:00Z'],
    ['Pacific/Auckland', '2021-03-09T17:45:00Z', '2021-03-09T18:00:00Z'],
    ['America/Los_Angeles', '2021-03-10T14:45:00Z', '2021-03-10T15:00:00Z'],
  ])('it runs at 07:00 in %s', async ([timeZone, earlierTime, reminderTime], { server }) => {
    const org = await server.createOrganisation({ time_zone: timeZone });
    await createTask(org, { title: 'Tomorrow' });
    await runJob(server, earlierTime);
    expect(await listReminderTitles(org.member)).toEqual([]);
    await runJob(server, reminderTime);
    expect(await listReminderTitles(org.member)).toEqual(['Tomorrow']);
  });

  test('two server processes produce one reminder per task', async ({ server }) => {
    const org = await server.createOrganisation({ time_zone: 'Asia/Kolkata' });
    const titles = range(5).map((index) => `Task ${index}`);
    for (const title of titles) await createTask(org, { title });
    const processes = range(2).map(() =>
      fork(
        new URL('../../../test/dueSoonProcess.ts', import.meta.url),
        [server.services.config.DATABASE_URL],
        {
          execArgv: ['--import', 'tsx'],
        },
      ),
    );
    onTestFinished(() => processes.forEach((child) => child.kill()));
    await Promise.all(processes.map((child) => once(child, 'message')));

    const exitCodes = processes.map(async (child) => (await once(child, 'exit'))[0]);
    for (const child of processes) child.send('2021-03-10T01:30:00Z');
    expect(await Promise.all(exitCodes)).toEqual([0, 0]);
    expect(await listReminderTitles(org.member)).toEqual(titles);
  });

  test('it covers unfinished tasks due today or tomorrow, outside closed and on-hold initiatives', async ({
    org,
    server,
  }) => {
    await createTask(org, { title: 'Today', due: '2021-03-10' });
    await createTask(org, { title: 'Tomorrow', status: 'blocked' });
    await createTask(org, { due: '2021-03-09' });
    await createTask(org, { due: '2021-03-12' });
    await createTask(org, { status: 'done' });
    await createTask(org, { assignee_id: null });
    await createTask(org, {}, { status: 'closed' });
    await createTask(org, {}, { status: 'on_hold' });
    await runJob(server, '2021-03-10T07:00:00Z');
    expect(await listReminderTitles(org.member)).toEqual(['Today', 'Tomorrow']);
  });

  test('it catches up after a missed run, and repeats only for a new due date or assignee', async ({
    org,
    server,
  }) => {
    await createTask(org, { title: 'Unchanged' });
    const postponed = await createTask(org, { title: 'Postponed' });
    const reassigned = await createTask(org, { title: 'Reassigned' });
    await runJob(server, '2021-03-10T16:45:00Z');
    expect(await listReminderTitles(org.member)).toEqual(['Postponed', 'Reassigned', 'Unchanged']);

    await org.leader.updateRecord('task', postponed.id, { due: '2021-03-12' });
    await org.leader.updateRecord('task', reassigned.id, { assignee_id: org.admin.id });
    await runJob(server, '2021-03-11T07:00:00Z');
    expect(await listReminderTitles(org.member)).toEqual([
      'Postponed',
      'Postponed',
      'Reassigned',
      'Unchanged',
    ]);
    expect(await listReminderTitles(org.admin)).toEqual(['Reassigned']);
  });

  test('a deactivated assignee gets no reminder, and the task stays editable', async ({ org, server }) => {
    const task = await createTask(org, {});
    await org.admin.updateRecord('member', org.member.id, { active: false });
    await runJob(server, '2021-03-10T07:00:00Z');
    expect(await org.leader.updateRecord('task', task.id, { title: 'Renamed' })).toMatchObject({
      title: 'Renamed',
      assignee_id: org.member.id,
    });
    await org.admin.updateRecord('member', org.member.id, { active: true });
    expect(await listReminderTitles(org.member)).toEqual([]);
  });
});
