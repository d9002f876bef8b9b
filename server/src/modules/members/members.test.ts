import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

test.for([{ active: false }, { role: 'leader' }])(
  'the last active admin cannot be set to %j',
  async (changes, { org }) => {
    const formerAdmin = await org.addMember('admin');
    await org.admin.updateRecord('member', formerAdmin.id, { active: false });
    expect((await org.admin.patch(`/members/${org.admin.id}`, changes)).body.code).toBe(
      'last_admin_required',
    );
  },
);

test('one admin remains when two step down concurrently', async ({ org }) => {
  const admins = [org.admin, await org.addMember('admin')];
  const responses = await Promise.all(
    admins.map((admin) => admin.patch(`/members/${admin.id}`, { role: 'leader' })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('deactivation closes sockets and applies to the next request, as does reactivation', async ({ org }) => {
  const { socket } = await org.member.connectSocket();
  await org.admin.updateRecord('member', org.member.id, { active: false });
  await expect.poll(() => socket.connected).toBe(false);
  await expect(org.member.connectSocket()).rejects.toThrow('no_membership');
  expect((await org.member.get('/initiatives')).body.code).toBe('no_membership');
  expect((await org.member.get('/me')).body).toMatchObject({ member: null, organisation: null });

  await org.admin.createRecord('invitation', { email: org.member.email, role: 'member' });
  await org.admin.updateRecord('member', org.member.id, { active: true, role: 'admin' });
  expect(await org.member.listRecords('invitation')).toEqual([]);
});

test('a deactivated assignee gets no notification or new task, and their task stays editable', async ({
  org,
}) => {
  const initiative = await org.leader.createRecord('initiative');
  const taskInput = { initiative_id: initiative.id, assignee_id: org.member.id, title: 'Sign the lease' };
  const task = await org.leader.createRecord('task', taskInput);
  await org.admin.updateRecord('member', org.member.id, { active: false });

  await org.leader.createRecord('comment', { target_type: 'task', target_id: task.id });
  expect((await org.leader.post('/tasks', taskInput)).body.code).toBe('ineligible_member');
  expect(await org.leader.updateRecord('task', task.id, { title: 'Renamed' })).toMatchObject({
    title: 'Renamed',
    assignee_id: org.member.id,
  });
  await org.admin.updateRecord('member', org.member.id, { active: true });
  expect(await org.member.listRecords('notification')).toMatchObject([{ kind: 'assigned' }]);
});

async function createOpenWork(org) {
  const initiative = await org.leader.createRecord('initiative');
  const closedInitiative = await org.leader.createRecord('initiative', { status: 'closed' });
  const createTask = (values) =>
    org.leader.createRecord('task', { initiative_id: initiative.id, assignee_id: org.leader.id, ...values });
  return {
    initiative,
    closedInitiative,
    issue: await org.leader.createRecord('issue', { initiative_id: initiative.id, owner_id: org.leader.id }),
    openTasks: [await createTask({}), await createTask({ status: 'blocked' })],
    finishedTasks: [
      await createTask({ status: 'done' }),
      await createTask({ initiative_id: closedInitiative.id }),
    ],
  };
}

test('reassignment moves open work, with history, events and one notification per recipient', async ({
  org,
}) => {
  const { initiative, closedInitiative, issue, openTasks, finishedTasks } = await createOpenWork(org);
  const newOwner = await org.addMember('leader');
  const { socket, listPayloads } = await org.viewer.connectSocket();
  const { body } = await org.admin.post(`/members/${org.leader.id}/reassign`, {
    task_assignee_id: org.member.id,
    issue_owner_id: org.member.id,
    initiative_owner_id: newOwner.id,
  });

  expect(body).toEqual({ task_count: 2, initiative_count: 1, issue_count: 1 });
  expect(await org.admin.listRecords('task', { assignee_id: org.leader.id })).toEqual(finishedTasks);
  expect(await org.admin.listRecords('initiative', { owner_id: org.leader.id })).toMatchObject([
    { id: closedInitiative.id },
  ]);
  expect(await org.admin.getRecord('issue', issue.id)).toMatchObject({ owner_id: org.member.id });
  expect(await org.member.listRecords('notification')).toMatchObject([
    { kind: 'assigned', details: { task_count: 2 } },
  ]);
  expect(await newOwner.listRecords('notification')).toMatchObject([{ target_id: initiative.id }]);
  expect(await org.admin.listRecords('activity_event', { entity_id: openTasks[0].id })).toContainEqual(
    expect.objectContaining({
      actor_id: org.admin.id,
      changes: { assignee_id: { old: org.leader.id, new: org.member.id } },
    }),
  );
  await expect
    .poll(() => listPayloads('task.changed').filter((task) => task.assignee_id === org.member.id))
    .toHaveLength(2);
  socket.close();
});

test('a refused reassignment moves nothing', async ({ org }) => {
  await createOpenWork(org);
  const path = `/members/${org.leader.id}/reassign`;
  const reassignment = { task_assignee_id: org.member.id, initiative_owner_id: org.member.id };
  expect((await org.leader.post(path, reassignment)).body.code).toBe('forbidden');
  expect((await org.admin.post(path, reassignment)).body.code).toBe('ineligible_member');
  expect((await org.admin.post(path, { task_assignee_id: org.leader.id })).body.code).toBe(
    'validation_failed',
  );
  expect(await org.admin.listRecords('task', { assignee_id: org.member.id })).toEqual([]);
});

test('an offline assignment made before a reassignment loses to it', async ({ server, org }) => {
  const [task] = (await createOpenWork(org)).openTasks;
  const offlineEdit = { assignee_id: org.admin.id, updated_at: server.clock.now().toISOString() };
  server.clock.setTime(new Date(Date.now() + 60_000).toISOString());
  await org.admin.post(`/members/${org.leader.id}/reassign`, { task_assignee_id: org.member.id });
  expect((await org.leader.patch(`/tasks/${task.id}`, offlineEdit)).body.code).toBe('write_conflict');
});
