import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

async function createInitiative(leader) {
  const { id } = await leader.createRecord('initiative');
  return {
    path: `/initiatives/${id}`,
    createChild: (entityName, values = {}) =>
      leader.createRecord(entityName, { initiative_id: id, ...values }),
  };
}

test("the burn-up accumulates tasks by date in the organisation's zone", async ({ server }) => {
  const { leader, viewer } = await server.createOrganisation({ time_zone: 'Australia/Sydney' });
  server.clock.setTime('2026-01-10T21:00:00Z');
  const { path, createChild } = await createInitiative(leader);
  const [task] = await Promise.all([createChild('task'), createChild('task')]);
  server.clock.setTime('2026-01-15T01:00:00Z');
  await leader.updateRecord('task', task.id, { status: 'done' });
  await createChild('task', { status: 'done', updated_at: '2026-01-13T01:00:00Z' });
  expect((await viewer.get(`${path}/burn-up`)).body.items).toEqual([
    { date: '2026-01-11', task_count: 2, done_task_count: 0 },
    { date: '2026-01-13', task_count: 3, done_task_count: 1 },
    { date: '2026-01-15', task_count: 3, done_task_count: 2 },
  ]);
});

test('hours per member are visible to the owner and admins only', async ({ org }) => {
  const { path, createChild } = await createInitiative(org.leader);
  const task = await createChild('task', { assignee_id: org.member.id, estimate_hours: 8 });
  await createChild('task', { estimate_hours: 4 });
  for (const [author, hours] of [
    [org.member, 1 / 3],
    [org.member, 2 / 3],
    [org.admin, 2],
  ] as const)
    await author.createRecord('time_entry', { task_id: task.id, work_date: '2026-01-05', hours });

  for (const reader of [org.leader, org.admin]) {
    expect((await reader.get(`${path}/member-hours`)).body.items).toEqual([
      { member_id: org.admin.id, logged_hours: 2, estimate_hours: 0 },
      { member_id: org.member.id, logged_hours: 1, estimate_hours: 8 },
      { member_id: null, logged_hours: 0, estimate_hours: 4 },
    ]);
  }
  for (const reader of [org.viewer, org.member, await org.addMember('leader')])
    expect((await reader.get(`${path}/member-hours`)).status).toBe(403);
});

test('status changes cover only what happened after the last status update', async ({ org, server }) => {
  const { leader } = org;
  server.clock.setTime('2026-01-05T09:00:00Z');
  const { path, createChild } = await createInitiative(leader);
  const getChanges = async () => (await leader.get(`${path}/status-changes`)).body;
  await createChild('task', { title: 'Earlier', status: 'done' });
  await createChild('milestone', { done: true });
  await createChild('indicator');
  await createChild('issue');
  const milestone = await createChild('milestone', { title: 'Pilot live' });
  const issue = await createChild('issue', { title: 'Slow system' });
  const indicator = await createChild('indicator', { name: 'Coverage', unit: '%' });
  const addMeasurement = (value) =>
    leader.createRecord('measurement', { indicator_id: indicator.id, value, measured_on: '2026-01-05' });
  await addMeasurement(60);
  expect(await getChanges()).toMatchObject({
    previous_update: null,
    completed_tasks: { titles: ['Earlier'] },
  });
  const post = await createChild('post', { kind: 'status_update' });

  server.clock.setTime('2026-01-12T09:00:00Z');
  for (const title of ['A', 'B', 'C', 'D']) await createChild('task', { title, status: 'done' });
  await createChild('task', { title: 'Waiting', status: 'blocked' });
  await createChild('issue', { title: 'New risk' });
  await leader.updateRecord('milestone', milestone.id, { done: true });
  await leader.updateRecord('issue', issue.id, { status: 'in_progress' });
  await leader.updateRecord('issue', issue.id, { status: 'resolved', resolution: 'Added memory' });
  await addMeasurement(64);
  expect(await getChanges()).toEqual({
    previous_update: { created_at: post.created_at, progress: 100, health: 'amber' },
    completed_tasks: { count: 4, titles: ['D', 'C', 'B'] },
    blocked_tasks: { count: 1, titles: ['Waiting'] },
    reached_milestones: { count: 1, titles: ['Pilot live'] },
    raised_issues: { count: 1, titles: ['New risk'] },
    resolved_issues: { count: 1, titles: ['Slow system'] },
    indicators: [{ name: 'Coverage', unit: '%', previous_value: 60, latest_value: 64 }],
  });
});
