import { expectAccessible, getButton, getVisibleText, pickDate, selectOption } from './support/actions';
import { expect } from './support/fixtures';
import { saveDuration, test } from './support/time';

const HOUR_MS = 3_600_000;
const GROUP_PATTERN = /^(Overdue|Today|This week|Later)$/;

/** A virtualised list recycles its elements, so their document order is not their order on screen. */
function listVisibleTexts(locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );
}

test('tasks are grouped by due date; completing takes 1 tap and logging an hour takes 3', async ({
  openAppAt,
  org,
  createTask,
}) => {
  const otherInitiative = await org.leader.createRecord('initiative', { name: 'ERP rollout' });
  const closedInitiative = await org.leader.createRecord('initiative', { status: 'closed' });
  await createTask('Task undated');
  await createTask('Task of next week', { due: '2027-01-11', initiative_id: otherInitiative.id });
  const sundayTask = await createTask('Task of Sunday', { due: '2027-01-10' });
  const todayTask = await createTask('Task of today', { due: '2027-01-07' });
  const lateTask = await createTask('Task of Tuesday', { due: '2027-01-05', status: 'in_progress' });
  await createTask('Task of a closed initiative', { initiative_id: closedInitiative.id });
  await createTask('Task of the leader', { assignee_id: org.leader.id });

  const page = await openAppAt(org.member, { path: '/my-tasks' });
  const outline = page.getByText(GROUP_PATTERN).or(page.getByText(/^Task /));
  await expect
    .poll(async () => (await listVisibleTexts(outline)).join(', '))
    .toBe(
      'Overdue, Task of Tuesday, Today, Task of today, This week, Task of Sunday, Later, Task of next week, Task undated',
    );
  await expect(getButton(page, /^Task of Tuesday/)).toContainText(/2 days late · In progress.*Procurement/);
  await expect(getButton(page, 'New task')).toBeHidden();
  await expectAccessible(page);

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
  await expect(getButton(page, 'Reopen Task of today')).toBeVisible();

  await selectOption(page, 'Initiative', 'ERP rollout');
  await expect.poll(() => listVisibleTexts(outline)).toEqual(['Later', 'Task of next week']);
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
  await expect.poll(() => listVisibleTexts(headings)).toEqual(['Overdue', 'Later']);
  await getButton(page, /Timesheet/).click();
  await expect(getButton(page, /^Week 1/)).toContainText('Jan 4 – Jan 10, 2027');
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a due date picked in ${timezoneId} stays that date`, async ({ openAppAt, org, createTask }) => {
    const task = await createTask('Freight');
    const page = await openAppAt(org.member, { path: '/my-tasks', timezoneId });
    const pickerLabels = ['Reschedule Freight', /^Pick a date/];
    for (const label of pickerLabels) await getButton(page, label).click();
    await pickDate(page, '2027-03-12');
    await expect.poll(() => org.member.getRecord('task', task.id)).toMatchObject({ due: '2027-03-12' });
    await expect(page.getByTestId('task-row')).toContainText('12 Mar');
    for (const label of pickerLabels) await getButton(page, label).click();
    await expect(page.locator('input[type=date]')).toHaveValue('2027-03-12');
  });
}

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
  await getButton(page, 'Save').dblclick();
  await getButton(page, /^1:30\stoday/).click();
  await expect(getVisibleText(page, 'pending')).toBeVisible();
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
  for (const label of ['Start timer', 'Log and switch', 'Save', 'Dismiss', 'Back'])
    await getButton(page, label).click();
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

test("a viewer pages through the organisation's overdue tasks, without edit controls", async ({
  openAppAt,
  org,
  createTask,
}) => {
  await createTask('Completed', { due: '2027-01-05', status: 'done' });
  await createTask('Due today', { due: '2027-01-07' });
  const closedInitiative = await org.leader.createRecord('initiative', { status: 'closed' });
  await createTask('Abandoned', { due: '2027-01-05', initiative_id: closedInitiative.id });
  for (let index = 0; index <= 50; index++) await createTask(`Late ${index}`, { due: '2027-01-06' });

  const page = await openAppAt(org.viewer, { path: '/my-tasks' });
  await getButton(page, 'See overdue tasks').click();
  await expect(getButton(page, /^Late 0/)).toContainText(/1 day late.*Test member.*Procurement/);
  await expect(getButton(page, /^(Complete|Reschedule|Log time|Due today)/)).toHaveCount(0);
  await expectAccessible(page);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(getVisibleText(page, '51 tasks')).toBeVisible({ timeout: 500 });
  }).toPass();
});
