import { listResolveSteps } from '@throughline/domain/issues';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

async function raiseIssue(org, values = {}) {
  const initiative = await org.leader.createRecord('initiative');
  return org.member.createRecord('issue', { initiative_id: initiative.id, ...values });
}

async function listIssueNotifications(member) {
  const notifications = await member.listRecords('notification');
  return notifications
    .filter((notification) => notification.target_type === 'issue')
    .map(({ kind, details }) => (kind === 'issue_changed' ? details.change : kind))
    .reverse();
}

test('an issue follows the workflow, and reopening clears its resolution', async ({ org }) => {
  const { id } = await raiseIssue(org);
  const steps = [
    [{ status: 'resolved', resolution: 'Too early' }, { code: 'invalid_transition' }],
    [{ status: 'in_progress' }, { status: 'in_progress' }],
    [{ status: 'resolved', resolution: '  ' }, { code: 'resolution_required' }],
    [
      { status: 'resolved', resolution: 'Fixed' },
      { status: 'resolved', resolution: 'Fixed' },
    ],
    [{ resolution: null }, { code: 'resolution_required' }],
    [{ status: 'open' }, { status: 'open', resolution: null }],
    [{ status: 'in_progress' }, { status: 'in_progress' }],
    [{ status: 'resolved', resolution: 'Fixed again' }, { status: 'resolved' }],
    [{ status: 'closed' }, { status: 'closed', resolution: 'Fixed again' }],
    [{ status: 'open' }, { code: 'invalid_transition' }],
  ];
  for (const [changes, expectedBody] of steps) {
    expect((await org.member.patch(`/issues/${id}`, changes)).body).toMatchObject(expectedBody);
  }
});

test('a new issue must be open, with an eligible owner and a task of its initiative', async ({ org }) => {
  const initiative = await org.leader.createRecord('initiative');
  const otherInitiative = await org.leader.createRecord('initiative');
  const otherTask = await org.leader.createRecord('task', { initiative_id: otherInitiative.id });
  for (const [values, expectedCode] of [
    [{ status: 'closed', resolution: 'Note' }, 'invalid_transition'],
    [{ owner_id: org.viewer.id }, 'ineligible_member'],
    [{ task_id: otherTask.id }, 'invalid_reference'],
  ]) {
    const input = { initiative_id: initiative.id, title: 'Issue', severity: 'low', ...values };
    expect(await org.member.post('/issues', input)).toMatchObject({
      status: 422,
      body: { code: expectedCode },
    });
  }
});

test("the owner defaults to the initiative's owner while that member is active", async ({ org }) => {
  const issue = await raiseIssue(org);
  expect(issue.owner_id).toBe(org.leader.id);
  expect((await raiseIssue(org, { owner_id: null })).owner_id).toBeNull();

  await org.admin.updateRecord('member', org.leader.id, { active: false });
  expect(
    (await org.member.createRecord('issue', { initiative_id: issue.initiative_id })).owner_id,
  ).toBeNull();
  expect(await org.member.updateRecord('issue', issue.id, { title: 'Edited' })).toMatchObject({
    title: 'Edited',
    owner_id: org.leader.id,
  });
});

test('a critical issue makes health red until it is resolved or deleted', async ({ org }) => {
  const { id, initiative_id: initiativeId } = await raiseIssue(org, { severity: 'critical' });
  const getHealth = async () => (await org.viewer.getRecord('initiative', initiativeId)).health;
  for (const [changes, expectedHealth] of [
    [{ status: 'in_progress' }, 'red'],
    [{ status: 'resolved', resolution: 'Fixed' }, 'green'],
    [{ status: 'open' }, 'red'],
  ]) {
    await org.member.updateRecord('issue', id, changes);
    expect(await getHealth()).toBe(expectedHealth);
  }
  await org.leader.deleteRecord('issue', id);
  expect(await getHealth()).toBe('green');
});

test("the owner, the creator and the task's assignee are notified once per event", async ({ org }) => {
  const assignee = await org.addMember('member');
  const { id: initiativeId } = await org.leader.createRecord('initiative');
  const task = await org.leader.createRecord('task', {
    initiative_id: initiativeId,
    assignee_id: assignee.id,
  });
  const { id } = await org.member.createRecord('issue', { initiative_id: initiativeId, task_id: task.id });
  await org.admin.updateRecord('issue', id, { title: 'Renamed' });
  await org.admin.updateRecord('issue', id, { severity: 'high' });
  await org.leader.updateRecord('issue', id, { status: 'in_progress', severity: 'critical' });
  await org.admin.updateRecord('issue', id, { owner_id: assignee.id });

  expect(await listIssueNotifications(org.leader)).toEqual(['assigned', 'severity']);
  expect(await listIssueNotifications(org.member)).toEqual(['severity', 'status']);
  expect(await listIssueNotifications(assignee)).toEqual(['raised', 'severity', 'status', 'assigned']);
  expect(await listIssueNotifications(org.admin)).toEqual([]);
});

test('resolving an open issue notifies once, although it takes two updates', async ({ org }) => {
  const issue = await raiseIssue(org);
  for (const step of listResolveSteps(issue, 'Fixed')) await org.leader.updateRecord('issue', issue.id, step);
  expect(await org.member.listRecords('notification')).toMatchObject([{ details: { status: 'resolved' } }]);
});
