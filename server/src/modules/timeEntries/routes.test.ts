import { addDays } from '@throughline/domain/dates';
import { RETURN_EVENTS_PREFERENCE } from '@throughline/domain/events';
import { describe, expect } from 'vitest';
import { test as baseTest } from '../../../test/fixtures';

const WEEK_START = '2027-01-04';
const WORK_DATE = '2027-01-07';

async function createTask(org) {
  const initiative = await org.leader.createRecord('initiative');
  return org.leader.createRecord('task', { initiative_id: initiative.id });
}

const test = baseTest.extend({ task: async ({ org }, provideValue) => provideValue(await createTask(org)) });

const postEntry = (member, task, hours, workDate = WORK_DATE) =>
  member.post('/time-entries', { task_id: task.id, work_date: workDate, hours });
const createEntry = (member, task, hours, workDate = WORK_DATE) =>
  member.createRecord('time_entry', { task_id: task.id, work_date: workDate, hours });
const submitWeek = (member, weekStart = WEEK_START) =>
  member.createRecord('timesheet_submission', { week_start: weekStart });

describe('the daily limit', () => {
  test('acceptance check 4: 5 hours on top of 20 are refused', async ({ org, task }) => {
    await createEntry(org.member, task, 20);
    expect(await postEntry(org.member, task, 5)).toMatchObject({
      status: 422,
      body: {
        code: 'daily_hours_exceeded',
        message: expect.stringMatching(/over 24 hours.*4:00/),
        work_date: WORK_DATE,
        remaining_minutes: 240,
      },
    });
    expect((await postEntry(org.member, task, 4)).status).toBe(201);
    expect((await postEntry(org.leader, task, 24)).status).toBe(201);
  });

  test("an edit is checked without its old value, against the author's day", async ({ org, task }) => {
    const entry = await createEntry(org.member, task, 20);
    const laterEntry = await createEntry(org.member, task, 1, '2027-01-08');
    await org.member.updateRecord('time_entry', entry.id, { hours: 24 });
    for (const member of [org.member, org.admin]) {
      const { body } = await member.patch(`/time-entries/${laterEntry.id}`, { work_date: WORK_DATE });
      expect(body).toMatchObject({ code: 'daily_hours_exceeded', remaining_minutes: 0 });
    }
  });

  test('concurrent creates and moves in different initiatives cannot pass it', async ({ org }) => {
    const tasks = await Promise.all(Array.from({ length: 10 }, () => createTask(org)));
    const entries = await Promise.all(
      tasks.slice(0, 4).map((task) => createEntry(org.member, task, 5, '2027-01-08')),
    );
    const responses = await Promise.all([
      ...entries.map(({ id }) => org.admin.patch(`/time-entries/${id}`, { work_date: WORK_DATE })),
      ...tasks.slice(4).map((task) => postEntry(org.member, task, 5)),
    ]);
    expect(responses.filter(({ body }) => body.code === 'daily_hours_exceeded')).toHaveLength(6);
    expect(await org.member.listRecords('time_entry', { end_date: WORK_DATE })).toHaveLength(4);
  });
});

describe('a submitted week', () => {
  test('refuses every create, edit, delete and move, also for an admin', async ({ org, task }) => {
    const entry = await createEntry(org.member, task, 2);
    const laterEntry = await createEntry(org.member, task, 1, '2027-01-11');
    await submitWeek(org.member);
    const responses = [
      await postEntry(org.member, task, 1, WEEK_START),
      await postEntry(org.member, task, 1, '2027-01-10'),
    ];
    for (const member of [org.member, org.admin]) {
      responses.push(
        await member.patch(`/time-entries/${entry.id}`, { note: 'Edited' }),
        await member.patch(`/time-entries/${entry.id}`, { work_date: '2027-01-11' }),
        await member.patch(`/time-entries/${laterEntry.id}`, { work_date: '2027-01-10' }),
        await member.delete(`/time-entries/${entry.id}`),
      );
    }
    expect(responses.map(({ status, body }) => `${status} ${body.code}`)).toEqual(
      Array(10).fill('422 week_locked'),
    );
    expect(await org.member.listRecords('time_entry')).toEqual([{ ...entry, locked: true }, laterEntry]);
    expect((await postEntry(org.leader, task, 1)).status).toBe(201);
  });

  test('accepts no entry after the submission, however they interleave', async ({ org }) => {
    const tasks = await Promise.all(Array.from({ length: 6 }, () => createTask(org)));
    for (let weekIndex = 0; weekIndex < 6; weekIndex++) {
      const weekStart = addDays(WEEK_START, 7 * weekIndex);
      const earlierRequests = tasks
        .slice(0, weekIndex)
        .map((task) => postEntry(org.member, task, 1, weekStart));
      const [submission, ...responses] = await Promise.all([
        org.member.post(
          '/timesheet-submissions',
          { week_start: weekStart },
          { Prefer: RETURN_EVENTS_PREFERENCE },
        ),
        ...earlierRequests,
        ...tasks.slice(weekIndex).map((task) => postEntry(org.member, task, 1, weekStart)),
      ]);
      const lockedIds = submission.body.events
        .filter(({ name }) => name === 'time_entry.changed')
        .map(({ payload }) => payload.id);
      const acceptedIds = responses
        .filter(({ body }) => body.code !== 'week_locked')
        .map(({ body }) => body.id);
      expect(acceptedIds.sort()).toEqual(lockedIds.sort());
    }
  });

  test('is stamped by the server clock, starts on a Monday and is submitted once', async ({
    org,
    server,
  }) => {
    const timestamp = new Date(Date.now() - 3_600_000).toISOString();
    server.clock.setTime(timestamp);
    const responses = await Promise.all(
      [WEEK_START, WEEK_START, WORK_DATE].map((weekStart) =>
        org.member.post('/timesheet-submissions', { week_start: weekStart }),
      ),
    );
    const [created, invalid, repeated] = responses.sort((first, second) => first.status - second.status);
    expect(created.body.submitted_at >= timestamp).toBe(true);
    expect(created.body.submitted_at <= server.clock.now().toISOString()).toBe(true);
    expect(invalid.body.field_errors).toEqual({ week_start: 'A week starts on a Monday' });
    expect(repeated.body).toMatchObject({
      code: 'already_exists',
      message: expect.stringContaining('already submitted'),
    });
  });

  test('is unlocked only by an admin, with history, and emits its entries unchanged', async ({
    org,
    task,
  }) => {
    const entry = await createEntry(org.member, task, 2);
    const owner = await org.leader.connectSocket();
    const submission = await submitWeek(org.member);
    for (const member of [org.member, org.leader])
      expect((await member.delete(`/timesheet-submissions/${submission.id}`)).status).toBe(403);
    await org.admin.deleteRecord('timesheet_submission', submission.id);

    await expect
      .poll(() => owner.listPayloads('time_entry.changed').slice(-2))
      .toEqual([{ ...entry, locked: true }, entry]);
    expect(await org.member.listRecords('activity_event', { entity_id: submission.id })).toMatchObject([
      { action: 'delete', actor_id: org.admin.id, entity_title: WEEK_START },
      { action: 'create', actor_id: org.member.id },
    ]);
    expect(await org.member.updateRecord('time_entry', entry.id, { hours: 3 })).toMatchObject({
      hours: 3,
      locked: false,
    });
    expect((await submitWeek(org.member)).id).not.toBe(submission.id);
  });
});

describe('visibility', () => {
  test('an entry reaches only its author, the initiative owner and admins', async ({ org, task }) => {
    const readers = [org.member, org.leader, org.admin];
    const members = [...readers, org.viewer, await org.addMember('member'), await org.addMember('leader')];
    const sockets = await Promise.all(members.map((member) => member.connectSocket()));
    const entry = await createEntry(org.member, task, 2);
    await submitWeek(org.member);
    // Every member receives this later event, which proves that the earlier ones have been delivered.
    await org.admin.createRecord('post');

    for (const [index, member] of members.entries()) {
      const expectedCount = readers.includes(member) ? 1 : 0;
      await expect.poll(() => sockets[index].listPayloads('post.changed')).toHaveLength(1);
      await expect
        .poll(() => sockets[index].listPayloads('time_entry.changed'))
        .toHaveLength(2 * expectedCount);
      for (const filter of [
        { id: entry.id },
        { task_id: task.id },
        { member_id: org.member.id },
        { initiative_id: task.initiative_id },
      ])
        expect(await member.listRecords('time_entry', filter)).toHaveLength(expectedCount);
      expect(await member.listRecords('activity_event', { entity_type: 'time_entry' })).toHaveLength(
        expectedCount,
      );
      expect((await member.get(`/time-entries/${entry.id}`)).status).toBe(expectedCount ? 200 : 404);
      expect((await member.getRecord('task', task.id)).logged_hours).toBe(2);
    }
  });

  test("a list without an id filter holds the caller's own entries", async ({ org, task }) => {
    await createEntry(org.member, task, 2);
    const entry = await createEntry(org.admin, task, 1);
    expect(await org.admin.listRecords('time_entry', { start_date: WEEK_START })).toEqual([entry]);
    expect(await org.leader.listRecords('time_entry')).toEqual([]);
  });
});

test('a deleted task leaves its entries, locked ones too, under its title', async ({ org, task }) => {
  await createEntry(org.member, task, 2);
  const laterEntry = await createEntry(org.member, task, 1, '2027-01-11');
  await submitWeek(org.member);
  await org.leader.deleteRecord('task', task.id);
  await org.member.updateRecord('time_entry', laterEntry.id, { hours: 3 });
  expect(await org.member.listRecords('time_entry')).toMatchObject([
    { task_title: task.title, is_task_deleted: true, locked: true, hours: 2 },
    { task_title: task.title, is_task_deleted: true, locked: false, hours: 3 },
  ]);
  expect((await org.viewer.getRecord('initiative', task.initiative_id)).logged_hours).toBe(5);
});

describe('GET /timesheet-summaries', () => {
  test('totals one ISO week per member, with a deactivated member who logged time', async ({ org, task }) => {
    for (let index = 0; index < 3; index++) await createEntry(org.leader, task, 1 / 3, '2027-01-03');
    await createEntry(org.member, task, 2, '2027-01-01');
    const submission = await submitWeek(org.member, '2026-12-28');
    await org.admin.updateRecord('member', org.member.id, { active: false });

    const unsubmitted = { submission_id: null, submitted_at: null };
    expect((await org.admin.get('/timesheet-summaries?week_start=2026-12-28')).body.items).toEqual([
      { member_id: org.admin.id, total_hours: 0, ...unsubmitted },
      { member_id: org.leader.id, total_hours: 1, ...unsubmitted },
      {
        member_id: org.member.id,
        total_hours: 2,
        submission_id: submission.id,
        submitted_at: submission.submitted_at,
      },
    ]);
    expect((await org.admin.get(`/timesheet-summaries?week_start=${WEEK_START}`)).body.items).toEqual([
      { member_id: org.admin.id, total_hours: 0, ...unsubmitted },
      { member_id: org.leader.id, total_hours: 0, ...unsubmitted },
    ]);
  });

  test('is for admins only', async ({ org }) => {
    for (const member of [org.leader, org.member, org.viewer])
      expect((await member.get(`/timesheet-summaries?week_start=${WEEK_START}`)).status).toBe(403);
  });
});
