import { expectAccessible, getButton, getVisibleText, selectOption } from './support/actions';
import { insertTasks, listTextsByPosition } from './support/board';
import { expect } from './support/fixtures';
import { saveDuration, test } from './support/time';

const HOUR_MS = 3_600_000;
const GROUP_PATTERN = /^(Overdue|Today|This week|Later)$/;

test('tasks are grouped by due date; completing takes 1 tap and logging an hour takes 3', async ({
  openAppAt,
  org,
  createTask,
}) => {
  const otherInitiative = await org.leader.createRecord('initiative', { name: 'ERP rollout' });
  const closedInitiative = await org.leader.createRecord('initiative', { status: 'closed' });
  await createTask('Task finished', { status: 'done' });
  await createTask('Task undated');
  await createTask('Task of next week', { due: '2027-01-11', initiative_id: otherInitiative.id });
  const sundayTask = await createTask('Task of Sunday', { due: '2027-01-10' });
  const todayTask = await createTask('Task of today', { due: '2027-01-07' });
  const lateTask = await createTask('Task of Tuesday', { due: '2027-01-05', status: 'in_progress' });
  await createTask('Task of a closed initiative', { initiative_id: closedInitiative.id });
  await createTask('Task of the leader', { assignee_id: org.leader.id });

  const page = await openAppAt(org.member, { path: '/my-tasks', viewport: { width: 390, height: 1100 } });
  const outline = page.getByText(GROUP_PATTERN).or(page.getByText(/^Task /));
  await expect
    .poll(async () => (await listTextsByPosition(outline)).join(', '))
    .toBe(
      'Overdue, Task of Tuesday, Today, Task of today, This week, Task of Sunday, Later, Task of next week, Task undated',
    );
  await expect(getButton(page, /^Task of Tuesday/)).toContainText(/2 days late · In progress.*Procurement/);
  await expect(getButton(page, 'New task')).toBeHidden();

  await getButton(page, 'Reschedule Task of Sunday').click();
  await getButton(page.getByRole('dialog'), /^Tomorrow/).click();
  await expect.poll(() => org.member.getRecord('task', sundayTask.id)).toMatchObject({ due: '2027-01-08' });

  for (const label of ['Log time on Task of today', '1:00', 'Save']) await getButton(page, label).click();
  await expect(getButton(page, /Timesheet/)).toContainText('1:00 today · 1:00 this week');
  await expect
    .poll(() => org.member.listRecords('time_entry'))
    .toMatchObject([{ task_id: todayTask.id, work_date: '2027-01-07', hours: 1 }]);

  await getButton(page, 'Complete Task of Tuesday').dblclick();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Complete Task of today').click();
  await expect.poll(() => org.member.getRecord('task', todayTask.id)).toMatchObject({ status: 'done' });
  expect(await org.member.getRecord('task', lateTask.id)).toMatchObject({
    status: 'in_progress',
    version: 3,
  });
  await expect(getButton(page, 'Reopen Task of today')).toBeHidden();
  await getButton(page, /^Recently done/).press('Enter');
  await getButton(page, 'Reopen Task of today').dblclick();
  await expect(getButton(page, 'Complete Task of today')).toBeVisible();
  await expect(getButton(page, 'Reopen Task finished')).toBeVisible();

  await selectOption(page, 'Initiative', 'ERP rollout');
  await expect.poll(() => listTextsByPosition(outline)).toEqual(['Later', 'Task of next week']);
});

test('in New York a task becomes overdue at local midnight, and Sunday ends the week', async ({
  openAppAt,
  org,
  createTask,
}) => {
  await createTask('Freight', { due: '2027-01-07' });
  const page = await openAppAt(org.member, {
    path: '/my-tasks',
    time: '2027-01-08T03:00:00Z',
    timezoneId: 'America/New_York',
    locale: 'en-US',
  });
  const headings = page.getByRole('heading', { name: GROUP_PATTERN });
  await expect(headings).toHaveText(['Today']);
  await page.clock.fastForward(2 * HOUR_MS);
  await expect(headings).toHaveText(['Overdue']);

  await createTask('Licences', { due: '2027-01-11' });
  await page.clock.fastForward(60 * HOUR_MS);
  await expect(getButton(page, /^Freight/)).toContainText('3 days late');
  await expect.poll(() => listTextsByPosition(headings)).toEqual(['Overdue', 'Later']);
  await getButton(page, /Timesheet/).click();
  await expect(getButton(page, /^Week 1/)).toContainText('Jan 4 – Jan 10, 2027');
});

test('in Sydney Log time uses the local date, and a double tap on Save logs once', async ({
  openAppAt,
  org,
  createTask,
}) => {
  await createTask('Freight');
  const page = await openAppAt(org.member, {
    path: '/my-tasks',
    time: '2027-01-10T21:00:00Z',
    timezoneId: 'Australia/Sydney',
  });
  await getButton(page, 'Log time on Freight').click();
  await saveDuration(page, '1:75');
  await expect(page.getByRole('alert')).toHaveText('Minutes must be between 0 and 59');
  await page.getByLabel('Duration').fill('1,5');
  await expect(getVisibleText(page, '= 1:30')).toBeVisible();
  await expectAccessible(page);

  page.network.setResponseDelay(2000);
  const createResponse = page.waitForResponse('**/time-entries');
  await getButton(page, 'Save').dblclick();
  await getButton(page, /^1:30\stoday/).click();
  await expect(page.getByTestId('week-total')).toHaveText('1:30');
  await createResponse;
  await expect(getVisibleText(page, 'pending')).toBeHidden();
  expect(await org.member.listRecords('time_entry')).toMatchObject([{ work_date: '2027-01-11', hours: 1.5 }]);
});

test('the timer survives a restart and a dismissed sheet, and is logged before another starts', async ({
  openAppAt,
  org,
  createTask,
}) => {
  const [firstTask, secondTask] = [await createTask('Freight'), await createTask('Licences')];
  const page = await openAppAt(org.member, { path: `/tasks/${firstTask.id}` });
  const timerBar = page.getByTestId('timer-bar').filter({ visible: true });
  await getButton(page, 'Start timer').click();
  await expect(timerBar).toBeVisible();
  await page.goto('/my-tasks');
  await expect(timerBar).toContainText('Freight');
  await page.clock.fastForward('42:00');
  await getButton(page, 'Stop timer').click();
  await expect(page.getByLabel('Duration')).toHaveValue(/^0:4[23]$/);
  await getButton(page, 'Close').click();
  await expect(timerBar).toContainText('Not logged yet');

  await getButton(page, /^Licences/).click();
  for (const label of ['Start timer', 'Log and switch', 'Save', 'Back']) await getButton(page, label).click();
  await expect(timerBar).toContainText('Licences');
  await org.leader.deleteRecord('task', secondTask.id);
  await expect(getButton(page, 'Complete Licences')).toBeHidden();
  await page.clock.fastForward(26 * HOUR_MS);
  for (const label of ['Stop timer', 'Choose a task']) await getButton(page, label).click();
  await getButton(page.getByRole('dialog'), /^Freight/).click();
  await expect(page.getByRole('dialog')).toContainText(/The timer ran for 26:0\d, over 24 hours/);
  await saveDuration(page, '24');
  await expect(page.getByRole('alert')).toContainText('over 24 hours');
  await saveDuration(page, '3');
  await expect(timerBar).toBeHidden();
  await expect
    .poll(() => org.member.listRecords('time_entry'))
    .toMatchObject([
      { task_id: firstTask.id, hours: expect.closeTo(0.7, 1) },
      { task_id: firstTask.id, hours: 3, work_date: '2027-01-07' },
    ]);
});

test('a leader sees the workload of their own initiatives and adds a task', async ({
  openAppAt,
  org,
  createTask,
}) => {
  const task = await createTask('Freight', { due: '2027-01-05', estimate_hours: 8 });
  await org.member.createRecord('time_entry', { task_id: task.id, work_date: '2027-01-05', hours: 2.5 });
  const otherInitiative = await org.admin.createRecord('initiative');
  await org.admin.createRecord('task', { initiative_id: otherInitiative.id, assignee_id: org.member.id });

  const page = await openAppAt(org.leader, { path: '/my-tasks' });
  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(getButton(page, /^Test member/)).toContainText('1 open · 1 overdue · 5.5 h left');
  await expectAccessible(page);
  await getButton(page, 'New task').click();
  await page.getByLabel('Title').fill('Licences');
  await getButton(page, 'Add task').click();
  await expect(getButton(page, /^Unassigned/)).toContainText('1 open');
  await expect
    .poll(() => org.leader.listRecords('task', { initiative_id: task.initiative_id }))
    .toMatchObject([{ title: 'Freight' }, { title: 'Licences', assignee_id: null }]);
});

test("a viewer loads the organisation's overdue tasks in order, without edit controls", async ({
  openAppAt,
  org,
  server,
  createTask,
}) => {
  await insertTasks(server, await org.leader.createRecord('initiative'), 500, {
    due: '2027-01-06',
    created_at: '2027-01-01T00:00:00Z',
  });
  await createTask('Freight', { due: '2027-01-05' });
  await createTask('Completed', { due: '2027-01-05', status: 'done' });
  await createTask('Due today', { due: '2027-01-07' });
  const closedInitiative = await org.leader.createRecord('initiative', { status: 'closed' });
  await createTask('Abandoned', { due: '2027-01-05', initiative_id: closedInitiative.id });

  const page = await openAppAt(org.viewer, { path: '/my-tasks' });
  for (const label of ['See overdue tasks', 'Load more']) await getButton(page, label).click();
  await expect(getVisibleText(page, '501 tasks')).toBeVisible();
  await expect(getButton(page, 'Freight 2 days late · Test member · Procurement')).toBeInViewport();
  await expect(getButton(page, /^(Complete|Reschedule|Log time)/)).toHaveCount(0);
});
