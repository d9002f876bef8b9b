import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';

async function createTask({ leader }, values = {}) {
  return leader.createRecord('task', {
    initiative_id: (await leader.createRecord('initiative')).id,
    ...values,
  });
}

const createItems = (itemCount) =>
  Array.from({ length: itemCount }, (_, index) => ({ text: `Item ${index}` }));

describe('completed_at', () => {
  test('is set on entering done, kept by other edits and cleared on leaving', async ({ org }) => {
    const { id } = await createTask(org);
    const { completed_at: completedAt } = await org.leader.updateRecord('task', id, { status: 'done' });
    expect(completedAt).not.toBeNull();
    const edited = await org.leader.updateRecord('task', id, { title: 'Renamed', status: 'done' });
    expect(edited.completed_at).toBe(completedAt);
    expect((await org.leader.updateRecord('task', id, { status: 'blocked' })).completed_at).toBeNull();
  });

  test('is the time at which a queued write was made', async ({ org }) => {
    const task = await createTask(org, { status: 'done', updated_at: '2024-05-01T08:00:00.000Z' });
    expect(task.completed_at).toBe('2024-05-01T08:00:00.000Z');
  });
});

describe('references', () => {
  test('a viewer or a deactivated member cannot become the assignee', async ({ org }) => {
    const { id } = await createTask(org);
    await org.admin.updateRecord('member', org.member.id, { active: false });
    for (const assignee of [org.viewer, org.member]) {
      const { status, body } = await org.leader.patch(`/tasks/${id}`, { assignee_id: assignee.id });
      expect([status, body.code]).toEqual([422, 'ineligible_member']);
    }
  });

  test('a task whose assignee was deactivated stays editable', async ({ org }) => {
    const { id } = await createTask(org, { assignee_id: org.member.id });
    await org.admin.updateRecord('member', org.member.id, { active: false });
    const changes = { title: 'Renamed', assignee_id: org.member.id };
    expect(await org.leader.updateRecord('task', id, changes)).toMatchObject(changes);
  });

  test("another initiative's milestone is refused", async ({ org }) => {
    const [task, otherTask] = [await createTask(org), await createTask(org)];
    const milestone = await org.leader.createRecord('milestone', { initiative_id: otherTask.initiative_id });
    const { status, body } = await org.leader.patch(`/tasks/${task.id}`, { milestone_id: milestone.id });
    expect([status, body.code]).toEqual([422, 'invalid_reference']);
  });
});

describe('limits', () => {
  test('concurrent creates cannot pass 5,000 tasks per initiative', async ({ org, server }) => {
    const { id } = await org.leader.createRecord('initiative');
    await server.services.ownerDb
      .updateTable('initiatives')
      .set({ task_count: 4998 })
      .where('id', '=', id)
      .execute();
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => org.leader.post('/tasks', { initiative_id: id, title: 'Task' })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 422, 422]);
    expect(responses.find(({ status }) => status === 422).body).toMatchObject({
      code: 'limit_exceeded',
      limit: 5000,
    });
  });

  test('a checklist holds at most 100 items', async ({ org }) => {
    const { id, initiative_id } = await createTask(org, { checklist: createItems(100) });
    const responses = [
      await org.leader.post(`/tasks/${id}/checklist`, { text: 'One more' }),
      await org.leader.post('/tasks', { initiative_id, title: 'Task', checklist: createItems(101) }),
    ];
    for (const { body } of responses) expect(body).toMatchObject({ code: 'limit_exceeded', limit: 100 });
  });

  test('a title holds 1 to 120 code points after trimming', async ({ org }) => {
    const { id } = await createTask(org);
    const getStatusCode = async (title) => (await org.leader.patch(`/tasks/${id}`, { title })).status;
    expect(await getStatusCode(` ${'🚚'.repeat(120)} `)).toBe(200);
    expect(await getStatusCode('a'.repeat(121))).toBe(400);
    expect(await getStatusCode('  ')).toBe(400);
  });
});

describe('checklist', () => {
  test('the assignee adds, renames, ticks and removes items, which keep their order', async ({ org }) => {
    const task = await createTask(org, { assignee_id: org.member.id, checklist: createItems(2) });
    const path = `/tasks/${task.id}/checklist`;
    expect((await org.member.post(path, { text: 'Added' })).status).toBe(201);
    await org.member.patch(`${path}/${task.checklist[0].id}`, { done: true });
    await org.member.patch(`${path}/${task.checklist[0].id}`, { text: 'Renamed' });
    expect((await org.member.delete(`${path}/${task.checklist[1].id}`)).status).toBe(204);
    expect((await org.viewer.getRecord('task', task.id)).checklist).toMatchObject([
      { text: 'Renamed', done: true },
      { text: 'Added', done: false },
    ]);
  });

  test('a repeated id, an unknown item and a member who is not the assignee are refused', async ({ org }) => {
    const task = await createTask(org, { checklist: createItems(1) });
    const path = `/tasks/${task.id}/checklist`;
    const [item] = task.checklist;
    expect((await org.leader.post(path, item)).body.code).toBe('already_exists');
    expect((await org.leader.patch(`${path}/${randomUUID()}`, { done: true })).status).toBe(404);
    expect((await org.member.patch(`${path}/${item.id}`, { done: true })).status).toBe(403);
    expect((await org.leader.getRecord('task', task.id)).checklist).toEqual([item]);
  });
});

test('deleting a task keeps its time entries under its last title, and their total', async ({ org }) => {
  const task = await createTask(org);
  const entry = await org.member.createRecord('time_entry', {
    task_id: task.id,
    work_date: '2026-03-02',
    hours: 1.5,
  });
  await org.leader.updateRecord('task', task.id, { title: 'Last title' });
  await org.leader.deleteRecord('task', task.id);
  expect(await org.member.getRecord('time_entry', entry.id)).toMatchObject({
    hours: 1.5,
    task_title: 'Last title',
    is_task_deleted: true,
  });
  expect(await org.viewer.getRecord('initiative', task.initiative_id)).toMatchObject({
    task_count: 0,
    logged_hours: 1.5,
  });
});

test("a due date in the past emits the initiative's new health", async ({ org }) => {
  const { id } = await createTask(org);
  const { listPayloads } = await org.viewer.connectSocket();
  await org.leader.updateRecord('task', id, { due: '2020-06-01' });
  await expect.poll(() => listPayloads('initiative.changed').at(-1)).toMatchObject({ health: 'amber' });
});
