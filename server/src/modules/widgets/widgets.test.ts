import { randomUUID } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

test('a widget needs only its kind, goes last, and is private to its member', async ({ org }) => {
  const first = await org.viewer.createRecord('widget', { kind: 'kpi_tile' });
  await org.viewer.createRecord('widget', { kind: 'overdue', position: 7 });
  await org.viewer.createRecord('widget', { kind: 'task_counts' });
  expect((await org.viewer.listRecords('widget')).map(({ position }) => position)).toEqual([0, 7, 8]);
  expect(await org.admin.listRecords('widget')).toEqual([]);
  expect((await org.admin.delete(`/widgets/${first.id}`)).status).toBe(404);
});

test('the limit of 30 widgets holds under concurrent requests', async ({ org }) => {
  const responses = await Promise.all(range(33).map(() => org.member.post('/widgets', { kind: 'overdue' })));
  expect(countBy(responses, ({ status }) => status)).toEqual({ 201: 30, 422: 3 });
  expect(responses.find(({ status }) => status === 422).body).toMatchObject({
    code: 'limit_exceeded',
    limit: 30,
  });
  expect((await org.leader.post('/widgets', { kind: 'overdue' })).status).toBe(201);
});

test('ref_id must name a record of the right entity in the organisation', async ({ org, server }) => {
  const initiative = await org.leader.createRecord('initiative');
  const foreignInitiative = await (await server.createOrganisation()).admin.createRecord('initiative');
  for (const values of [
    { kind: 'trend', ref_id: randomUUID() },
    { kind: 'kpi_tile', ref_id: initiative.id },
    { kind: 'overdue', scope: 'initiative', ref_id: foreignInitiative.id },
  ]) {
    expect((await org.member.post('/widgets', values)).status).toBe(404);
  }
  const widget = await org.member.createRecord('widget', { kind: 'overdue', ref_id: initiative.id });
  expect(widget.scope).toBe('initiative');
  expect((await org.member.patch(`/widgets/${widget.id}`, { ref_id: foreignInitiative.id })).status).toBe(
    404,
  );
  expect((await org.member.get(`/work-summary?initiative_id=${foreignInitiative.id}`)).status).toBe(404);
});

test('a widget whose source was deleted can still be moved', async ({ org }) => {
  const initiative = await org.leader.createRecord('initiative');
  const indicator = await org.leader.createRecord('indicator', { initiative_id: initiative.id });
  const widget = await org.viewer.createRecord('widget', { kind: 'trend', ref_id: indicator.id });
  await org.leader.deleteRecord('initiative', initiative.id);
  expect(await org.viewer.updateRecord('widget', widget.id, { position: 3 })).toMatchObject({
    position: 3,
    ref_id: indicator.id,
  });
});

test('the work summary covers one initiative, or the organisation without the tasks of closed ones', async ({
  org,
  server,
}) => {
  server.clock.setTime('2027-01-07T12:00:00Z');
  const active = await org.leader.createRecord('initiative');
  const closed = await org.leader.createRecord('initiative');
  for (const [initiative, status, due] of [
    [active, 'todo', '2027-01-07'],
    [active, 'todo', '2027-01-06'],
    [active, 'todo', '2027-01-04'],
    [active, 'in_progress', '2027-01-02'],
    [active, 'blocked', '2027-01-03'],
    [active, 'done', '2027-01-01'],
    [closed, 'blocked', '2026-01-01'],
  ] as const) {
    await org.leader.createRecord('task', { initiative_id: initiative.id, status, due });
  }
  await org.leader.createRecord('issue', { initiative_id: active.id, severity: 'critical' });
  const issue = await org.leader.createRecord('issue', { initiative_id: active.id });
  await org.leader.updateRecord('issue', issue.id, { status: 'in_progress' });
  await org.leader.updateRecord('issue', issue.id, { status: 'resolved', resolution: 'Fixed' });
  await org.leader.updateRecord('initiative', closed.id, { status: 'closed' });

  const { body: summary } = await org.viewer.get('/work-summary');
  expect(summary).toMatchObject({
    task_counts: { todo: 3, in_progress: 1, blocked: 1, done: 1 },
    overdue_task_count: 4,
    overdue_tasks: [{ due: '2027-01-02' }, { due: '2027-01-03' }, { due: '2027-01-04' }],
  });
  expect(summary.open_issue_counts).toEqual({ critical: 1 });
  expect((await org.viewer.get(`/work-summary?initiative_id=${closed.id}`)).body).toMatchObject({
    task_counts: { todo: 0, in_progress: 0, blocked: 1, done: 0 },
    overdue_task_count: 1,
  });
  expect((await (await server.createOrganisation()).admin.get('/work-summary')).body).toEqual({
    task_counts: { todo: 0, in_progress: 0, blocked: 0, done: 0 },
    overdue_task_count: 0,
    overdue_tasks: [],
    open_issue_counts: {},
  });
});

test('utc_offset_minutes sets the date from which a task is overdue', async ({ org, server }) => {
  server.clock.setTime('2027-01-07T12:00:00Z');
  const initiative = await org.leader.createRecord('initiative');
  await org.leader.createRecord('task', { initiative_id: initiative.id, due: '2027-01-07' });
  for (const [offsetMinutes, expectedCount] of [
    [-480, 0],
    [780, 1],
  ]) {
    const { body: summary } = await org.viewer.get(`/work-summary?utc_offset_minutes=${offsetMinutes}`);
    expect(summary.overdue_task_count).toBe(expectedCount);
  }
});
