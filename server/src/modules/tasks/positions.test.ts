import { randomUUID } from 'node:crypto';
import { TASK_STATUSES } from '@throughline/domain/entities';
import { groupTasksByStatus } from '@throughline/domain/tasks';
import { keyBy, mapValues, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';

/** Creates one task in `todo` for each character of `titles`. */
async function createBoard({ leader }, titles: string) {
  const { id: initiativeId } = await leader.createRecord('initiative');
  const ids = {};
  for (const title of titles) {
    const values = { initiative_id: initiativeId, title, updated_at: '2020-01-01T00:00:00Z' };
    ids[title] = (await leader.createRecord('task', values)).id;
  }
  const listTasks = () => leader.listRecords('task', { initiative_id: initiativeId });
  return {
    initiativeId,
    ids,
    listTasks,
    moveTask: (title, changes) => leader.updateRecord('task', ids[title], changes),
    getOrder: async () => formatOrder(await listTasks()),
  };
}

function formatOrder(tasks) {
  return mapValues(groupTasksByStatus(tasks), (column) => column.map(({ title }) => title).join(''));
}

/** The order on a device that loaded `initialTasks` and then received `changedTasks`. */
function formatDeviceOrder(initialTasks, changedTasks) {
  const tasksByVersion = sortBy([...initialTasks, ...changedTasks], ['version']);
  return formatOrder(Object.values(keyBy(tasksByVersion, ({ id }) => id)));
}

describe('after_task_id', () => {
  test('places a task after that task, first for null, and last when absent', async ({ org }) => {
    const { initiativeId, ids, moveTask, getOrder } = await createBoard(org, 'ABCD');
    await moveTask('A', { after_task_id: ids.C });
    await moveTask('D', { after_task_id: null });
    expect((await getOrder()).todo).toBe('DBCA');
    await moveTask('C', { status: 'done' });
    await moveTask('D', { status: 'done' });
    await moveTask('A', { status: 'done', after_task_id: ids.C });
    await org.leader.createRecord('task', { initiative_id: initiativeId, title: 'E', after_task_id: null });
    expect(await getOrder()).toMatchObject({ todo: 'EB', done: 'CAD' });
  });

  test('means last when it names no other task of the target column', async ({ org, server }) => {
    const { ids, moveTask, getOrder } = await createBoard(org, 'ABCD');
    await moveTask('D', { status: 'done' });
    const otherInitiative = await createBoard(org, 'X');
    const otherOrganisation = await createBoard(await server.createOrganisation(), 'X');
    for (const afterTaskId of [ids.D, ids.A, randomUUID(), otherInitiative.ids.X, otherOrganisation.ids.X]) {
      await moveTask('A', { after_task_id: null });
      await moveTask('A', { after_task_id: afterTaskId });
      expect((await getOrder()).todo).toBe('BCA');
    }
  });

  test('is dropped with a status that loses a conflict, and never conflicts alone', async ({ org }) => {
    const { ids, moveTask, getOrder } = await createBoard(org, 'AB');
    await moveTask('A', { status: 'done' });
    await moveTask('B', { status: 'done' });
    const earlierMove = { after_task_id: null, updated_at: '2021-01-01T00:00:00Z' };
    const response = await org.admin.patch(`/tasks/${ids.B}`, { ...earlierMove, status: 'blocked' });
    expect([response.status, (await getOrder()).done]).toEqual([409, 'AB']);
    await moveTask('B', earlierMove);
    expect((await getOrder()).done).toBe('BA');
  });
});

test('an edit that repeats the status keeps the position', async ({ org }) => {
  const { moveTask, getOrder } = await createBoard(org, 'ABC');
  await moveTask('A', { status: 'todo', description: 'Edited' });
  expect((await getOrder()).todo).toBe('ABC');
});

test('preferred_position restores a position, or follows the task that has it', async ({ org }) => {
  const { ids, moveTask, getOrder } = await createBoard(org, 'ABCD');
  const { position } = await org.leader.getRecord('task', ids.B);
  await moveTask('B', { status: 'done' });
  expect(await moveTask('B', { status: 'todo', preferred_position: position })).toMatchObject({ position });

  await moveTask('B', { status: 'done' });
  expect(await moveTask('D', { after_task_id: ids.A })).toMatchObject({ position });
  expect((await moveTask('B', { status: 'todo', preferred_position: position })).position).not.toBe(position);
  expect((await getOrder()).todo).toBe('ADBC');
});

test('150 random moves give the order of a list model', async ({ org }) => {
  const titles = 'ABCDEFGH';
  const { ids, moveTask, getOrder } = await createBoard(org, titles);
  const moveArbitrary = fc.tuple(fc.constantFrom(...titles), fc.constantFrom(...TASK_STATUSES), fc.nat());
  let expectedOrder = { todo: titles, in_progress: '', blocked: '', done: '' };
  for (const [title, status, offset] of fc.sample(moveArbitrary, { numRuns: 150, seed: 1 })) {
    expectedOrder = mapValues(expectedOrder, (column) => column.replace(title, ''));
    const column = expectedOrder[status];
    const index = offset % (column.length + 1);
    expectedOrder[status] = column.slice(0, index) + title + column.slice(index);
    await moveTask(title, { status, after_task_id: ids[column[index - 1]] ?? null });
    expect(await getOrder()).toEqual(expectedOrder);
  }
});

test('repeated moves into one gap renumber the column and emit each task', async ({ org }) => {
  const { ids, listTasks, moveTask, getOrder } = await createBoard(org, 'ABCD');
  const initialTasks = await listTasks();
  const { listPayloads } = await org.viewer.connectSocket();
  for (let moveIndex = 0; moveIndex < 70; moveIndex++) {
    const [title, expectedOrder] = moveIndex % 2 === 0 ? ['C', 'ACBD'] : ['B', 'ABCD'];
    await moveTask(title, { after_task_id: ids.A });
    expect((await getOrder()).todo).toBe(expectedOrder);
  }
  const unmovedTask = await org.viewer.getRecord('task', ids.D);
  expect(unmovedTask.version).toBe(3);
  await expect.poll(() => listPayloads('task.changed')).toContainEqual(unmovedTask);
  await expect.poll(() => formatDeviceOrder(initialTasks, listPayloads('task.changed')).todo).toBe('ABCD');
});

test('concurrent moves give distinct positions and one order on every device', async ({ org }) => {
  const titles = 'ABCDEFGHIJKLMNOPQRST';
  const { ids, listTasks } = await createBoard(org, titles);
  const initialTasks = await listTasks();
  const devices = [await org.viewer.connectSocket(), await org.member.connectSocket()];
  await Promise.all(
    [...titles.slice(1).repeat(3)].map((title, index) =>
      [org.leader, org.admin][index % 2].updateRecord('task', ids[title], { after_task_id: ids.A }),
    ),
  );
  const tasks = await listTasks();
  expect(new Set(tasks.map(({ position }) => position)).size).toBe(titles.length);
  expect(groupTasksByStatus(tasks).todo[0]).toMatchObject({ title: 'A', version: 2 });
  for (const { listPayloads } of devices)
    await expect
      .poll(() => formatDeviceOrder(initialTasks, listPayloads('task.changed')))
      .toEqual(formatOrder(tasks));
});
