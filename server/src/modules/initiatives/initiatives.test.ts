import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';

describe('derived values', () => {
  test("health changes at midnight in the organisation's zone, with no write", async ({ server }) => {
    const { leader } = await server.createOrganisation({ time_zone: 'America/New_York' });
    const { id } = await leader.createRecord('initiative', { end_date: '2026-01-09' });
    for (const due of ['2026-01-07', '2026-01-08', null, null, null])
      await leader.createRecord('task', { initiative_id: id, due });

    for (const [time, overdueCount, health] of [
      ['2026-01-08T04:59:00Z', 0, 'green'],
      ['2026-01-09T04:59:00Z', 1, 'green'],
      ['2026-01-09T05:00:00Z', 2, 'amber'],
      ['2026-01-10T04:59:00Z', 2, 'amber'],
      ['2026-01-10T05:00:00Z', 2, 'red'],
    ] as const) {
      server.clock.setTime(time);
      expect(await leader.getRecord('initiative', id), time).toMatchObject({
        overdue_task_count: overdueCount,
        health,
      });
    }
  });

  test('the next milestone is the earliest that is not done', async ({ org: { leader } }) => {
    const { id } = await leader.createRecord('initiative');
    const getNextDue = async () => (await leader.getRecord('initiative', id)).next_milestone_due;
    const later = await leader.createRecord('milestone', { initiative_id: id, due: '2030-06-01' });
    const earlier = await leader.createRecord('milestone', { initiative_id: id, due: '2030-03-01' });
    expect(await getNextDue()).toBe('2030-03-01');
    await leader.updateRecord('milestone', earlier.id, { done: true });
    expect(await getNextDue()).toBe('2030-06-01');
    await leader.deleteRecord('milestone', later.id);
    expect(await getNextDue()).toBeNull();
  });
});

describe('deletion', () => {
  const CHILD_TABLES = [
    'tasks',
    'issues',
    'milestones',
    'indicators',
    'measurements',
    'time_entries',
    'posts',
    'comments',
  ];

  async function createPopulatedInitiative({ leader, member }, values = {}) {
    const { id } = await leader.createRecord('initiative', values);
    const createChild = (entityName, input = {}) =>
      leader.createRecord(entityName, { initiative_id: id, ...input });
    const task = await createChild('task', { milestone_id: (await createChild('milestone')).id });
    const indicator = await createChild('indicator', { kind: 'KFI' });
    await createChild('issue', { task_id: task.id });
    await createChild('post');
    await leader.updateRecord('initiative', id, { spend_indicator_id: indicator.id });
    await leader.createRecord('measurement', {
      indicator_id: indicator.id,
      value: 1,
      measured_on: '2026-01-05',
    });
    await member.createRecord('comment', { target_type: 'task', target_id: task.id });
    await member.createRecord('time_entry', { task_id: task.id, work_date: '2026-01-11', hours: 1.5 });
    return id;
  }

  async function countChildRows(server, id) {
    const results = await Promise.all(
      CHILD_TABLES.map((table) =>
        sql`select from ${sql.table(table)} where initiative_id = ${id}`.execute(server.services.ownerDb),
      ),
    );
    return results.map(({ rows }) => rows.length);
  }

  test('removes 5,000 tasks and every other child, and nothing else', async ({ org, server }) => {
    const decision = await org.leader.createRecord('decision');
    const id = await createPopulatedInitiative(org, { decision_ids: [decision.id] });
    const otherId = await createPopulatedInitiative(org, { decision_ids: [decision.id] });
    await sql`
      insert into tasks (org_id, initiative_id, title, status, position, created_by)
      select ${org.id}, ${id}, 'Task', 'todo', generate_series(1, 4999), ${org.leader.id}`.execute(
      server.services.ownerDb,
    );

    await org.leader.deleteRecord('initiative', id);
    expect(await countChildRows(server, id)).toEqual(CHILD_TABLES.map(() => 0));
    expect(await countChildRows(server, otherId)).toEqual(CHILD_TABLES.map(() => 1));
    expect((await org.leader.getRecord('decision', decision.id)).initiative_ids).toEqual([otherId]);
  });

  test('with locked entries is for admins only, and its summary says so', async ({ org }) => {
    const path = `/initiatives/${await createPopulatedInitiative(org)}`;
    const getSummary = async () => (await org.leader.get(`${path}/deletion-summary`)).body;
    await org.member.createRecord('timesheet_submission', { week_start: '2026-01-12' });
    expect(await getSummary()).toEqual({
      task_count: 1,
      issue_count: 1,
      logged_hours: 1.5,
      has_locked_entries: false,
    });
    expect((await org.member.get(`${path}/deletion-summary`)).status).toBe(403);

    await org.member.createRecord('timesheet_submission', { week_start: '2026-01-05' });
    expect((await getSummary()).has_locked_entries).toBe(true);
    expect(await org.leader.delete(path)).toMatchObject({ status: 422, body: { code: 'week_locked' } });
    expect((await org.admin.delete(path)).status).toBe(204);
    expect(await org.member.listRecords('time_entry')).toEqual([]);
  });
});
