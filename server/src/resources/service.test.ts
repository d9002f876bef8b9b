import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test } from '../../test/fixtures';

async function createTask(org, values = {}) {
  const initiative = await org.leader.createRecord('initiative');
  return org.leader.createRecord('task', {
    initiative_id: initiative.id,
    assignee_id: org.member.id,
    ...values,
  });
}

const getPastTimestamp = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

describe('idempotency', () => {
  test('concurrent requests with one key write once and return the same response', async ({ org }) => {
    const { id } = await org.leader.createRecord('initiative');
    const responses = await Promise.all(
      Array.from({ length: 5 }, () =>
        org.leader.post('/tasks', { initiative_id: id, title: 'Once' }, { 'Idempotency-Key': 'key-1' }),
      ),
    );
    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201, 201, 201]);
    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    expect(responses.filter(({ headers }) => headers.get('Idempotent-Replayed') === 'true')).toHaveLength(4);
    expect((await org.leader.getRecord('initiative', id)).task_count).toBe(1);
  });

  test("a key does not replay another member's response", async ({ org }) => {
    await org.admin.post('/widgets', { kind: 'overdue' }, { 'Idempotency-Key': 'key-1' });
    const { body } = await org.viewer.post('/widgets', { kind: 'overdue' }, { 'Idempotency-Key': 'key-1' });
    expect(body.member_id).toBe(org.viewer.id);
  });

  test('a repeated id without a key is refused', async ({ org }) => {
    const task = await createTask(org);
    const response = await org.leader.post('/tasks', {
      id: task.id,
      initiative_id: task.initiative_id,
      title: 'Again',
    });
    expect([response.status, response.body.code]).toEqual([422, 'already_exists']);
  });
});

describe('last write wins per field', () => {
  test('an earlier write loses its conflicting field and keeps the others', async ({ org }) => {
    const task = await createTask(org, { updated_at: getPastTimestamp(30) });
    await org.leader.updateRecord('task', task.id, { title: 'Later', updated_at: getPastTimestamp(5) });
    const response = await org.member.patch(`/tasks/${task.id}`, {
      title: 'Earlier',
      status: 'done',
      updated_at: getPastTimestamp(10),
    });
    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: 'write_conflict',
      conflicting_fields: ['title'],
      current_entity: { title: 'Later', status: 'done' },
    });
    expect(await org.viewer.getRecord('task', task.id)).toEqual(response.body.current_entity);
  });

  test('a member whose unseen write is replaced gets a notice', async ({ org }) => {
    const task = await createTask(org);
    const { listPayloads } = await org.member.connectSocket();
    const edited = await org.member.updateRecord('task', task.id, { title: 'First', due: '2030-01-01' });
    await org.leader.updateRecord('task', task.id, { due: '2031-01-01', base_version: edited.version });
    expect(await org.member.listRecords('overwrite_notice')).toEqual([]);

    await org.leader.updateRecord('task', task.id, { title: 'Second', base_version: task.version });
    const expectedNotices = [
      {
        entity_type: 'task',
        entity_id: task.id,
        overwritten_fields: ['title'],
        overwritten_by: org.leader.id,
      },
    ];
    expect(await org.member.listRecords('overwrite_notice')).toMatchObject(expectedNotices);
    await expect.poll(() => listPayloads('write.overwritten')).toMatchObject(expectedNotices);
  });

  test("a write stamped with the record's updated_at does not lose to the create", async ({ org }) => {
    const task = await createTask(org);
    const response = await org.member.patch(`/tasks/${task.id}`, {
      title: 'Slow clock',
      updated_at: task.updated_at,
    });
    expect([response.status, response.body.title]).toEqual([200, 'Slow clock']);
  });

  test('a future updated_at does not block later writes', async ({ org }) => {
    const task = await createTask(org);
    await org.member.updateRecord('task', task.id, {
      title: 'Fast clock',
      updated_at: '2099-01-01T00:00:00Z',
    });
    const response = await org.leader.patch(`/tasks/${task.id}`, {
      title: 'Now',
      updated_at: new Date().toISOString(),
    });
    expect([response.status, response.body.title]).toEqual([200, 'Now']);
  });

  test('concurrent edits of different checklist items both apply', async ({ org }) => {
    const task = await createTask(org, { checklist: [{ text: 'First' }, { text: 'Second' }] });
    await Promise.all([
      org.member.patch(`/tasks/${task.id}/checklist/${task.checklist[0].id}`, { done: true }),
      org.leader.patch(`/tasks/${task.id}/checklist/${task.checklist[1].id}`, { text: 'Renamed' }),
    ]);
    expect((await org.viewer.getRecord('task', task.id)).checklist).toMatchObject([
      { text: 'First', done: true },
      { text: 'Renamed', done: false },
    ]);
  });
});

describe('effects of a write', () => {
  test('counters, history and events follow a move', async ({ org }) => {
    const task = await createTask(org);
    const { listPayloads } = await org.viewer.connectSocket();
    const { body } = await org.member.patch(
      `/tasks/${task.id}`,
      { status: 'done' },
      { Prefer: 'return=events' },
    );
    expect(body.events.map(({ name }) => name)).toEqual(['task.changed', 'initiative.changed']);
    await expect
      .poll(() => listPayloads('initiative.changed').at(-1))
      .toMatchObject({ progress: 100, done_task_count: 1 });
    expect(listPayloads('task.changed').at(-1)).toEqual(body.result);
    expect(await org.viewer.listRecords('activity_event', { task_id: task.id })).toMatchObject([
      { action: 'update', actor_id: org.member.id, changes: { status: { old: 'todo', new: 'done' } } },
      { action: 'create', actor_id: org.leader.id },
    ]);
  });

  test('deleting a record clears references to it and removes its comments', async ({ org }) => {
    const task = await createTask(org);
    const issue = await org.member.createRecord('issue', {
      initiative_id: task.initiative_id,
      task_id: task.id,
    });
    await org.viewer.createRecord('comment', { target_type: 'task', target_id: task.id });
    await org.leader.deleteRecord('task', task.id);
    expect((await org.viewer.getRecord('issue', issue.id)).task_id).toBeNull();
    expect(await org.viewer.listRecords('comment')).toEqual([]);
  });

  test('an unknown reference is 404 and an unknown field is 400', async ({ org }) => {
    const task = await createTask(org);
    expect((await org.leader.patch(`/tasks/${task.id}`, { assignee_id: randomUUID() })).status).toBe(404);
    expect((await org.leader.patch(`/tasks/${task.id}`, { logged_hours: 5 })).body.code).toBe(
      'validation_failed',
    );
  });
});

test('pagination returns each record once', async ({ org }) => {
  const { id } = await org.leader.createRecord('initiative');
  const tasks = await Promise.all(
    Array.from({ length: 7 }, () => org.leader.createRecord('task', { initiative_id: id })),
  );
  const pagedIds = [];
  for (let query = '', cursor; cursor !== null; query = `&cursor=${cursor}`) {
    const { body } = await org.viewer.get(`/tasks?limit=3${query}`);
    pagedIds.push(...body.items.map((task) => task.id));
    cursor = body.next_cursor;
  }
  expect(pagedIds.sort()).toEqual(tasks.map((task) => task.id).sort());
});
