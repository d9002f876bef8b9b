import { readFile } from 'node:fs/promises';
import {
  expectAccessible,
  getButton,
  getVisibleText,
  openTab,
  selectOption,
  waitUntilCached,
} from './support/actions';
import { reconnectDevice } from './support/board';
import { expect } from './support/fixtures';
import { logCell, saveDuration, test } from './support/time';

const createEntry = (member, task, workDate, hours, note = '') =>
  member.createRecord('time_entry', { task_id: task.id, work_date: workDate, hours, note });

async function submitWeek(page, expectedTotal) {
  await getButton(page, 'Submit week').click();
  await expect(page.getByRole('alertdialog')).toContainText(`Submit ${expectedTotal} hours?`);
  await getButton(page, 'Submit').click();
  await expect(getVisibleText(page, 'Submitted 7 Jan')).toBeVisible();
}

async function openEntry(page, cellLabel, duration) {
  await getButton(page, cellLabel).click();
  await page.getByTestId('time-entry').filter({ hasText: duration }).click();
}

test('acceptance check 4: with 20 hours logged today, 5 more are refused', async ({
  openAppAt,
  org,
  createTask,
}) => {
  const task = await createTask('Freight', { estimate_hours: 16 });
  await createEntry(org.member, task, '2027-01-07', 20);
  const page = await openAppAt(org.member, { path: `/tasks/${task.id}` });
  await getButton(page, 'Log time').click();
  await expect(getVisibleText(page, '20:00 already logged on this day')).toBeVisible();
  await saveDuration(page, '5');
  await expect(page.getByRole('alert')).toHaveText(
    'That would put Thursday over 24 hours. You can log 4:00 more.',
  );
  await saveDuration(page, '4');
  await expect(getVisibleText(page, '24:00 of 16:00')).toBeVisible();
  await expect.poll(() => org.member.listRecords('time_entry')).toMatchObject([{ hours: 20 }, { hours: 4 }]);
});

test('acceptance check 5: an entry of a submitted week is read-only until an admin unlocks it', async ({
  openAppAt,
  org,
  createTask,
}) => {
  await createEntry(org.member, await createTask('Freight'), '2027-01-05', 2, 'Carrier calls');
  const page = await openAppAt(org.member, { path: '/timesheet' });
  await expect(page.getByTestId('week-total')).toHaveText('2:00');
  await submitWeek(page, '2:00');
  await expect(getButton(page, 'Freight, Monday: 0:00')).toBeDisabled();
  await openEntry(page, 'Freight, Tuesday: 2:00', '2:00');
  await expect(page.getByRole('dialog')).toContainText('Read-only: this week has been submitted');
  await expect(page.getByRole('textbox').or(getButton(page, /^(Save|Delete)$/))).toHaveCount(0);

  const adminPage = await openAppAt(org.admin, { path: '/timesheet' });
  await adminPage.getByRole('tab', { name: 'Team' }).click();
  await expect(getButton(adminPage, /^Test leader/)).toContainText('Not submitted');
  await expectAccessible(adminPage);
  await getButton(adminPage, 'Test member Submitted 2:00').click();
  await getButton(adminPage, 'Export hours').click();
  const download = adminPage.waitForEvent('download');
  await getButton(adminPage, /^This week/).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Carrier calls');
  for (const label of ['Unlock week', 'Unlock']) await getButton(adminPage, label).click();

  await saveDuration(page, '3');
  await expect
    .poll(() => org.member.listRecords('time_entry'))
    .toMatchObject([{ hours: 3, note: 'Carrier calls', locked: false }]);
  await expect(page.getByTestId('activity-event')).toContainText([
    'Test admin unlocked',
    'Test member submitted',
  ]);
});

test('the grid fits 320 points, keeps several entries in a cell, and adds rows', async ({
  openAppAt,
  org,
  createTask,
}) => {
  await createEntry(org.member, await createTask('Freight'), '2027-01-05', 1, 'Carrier calls');
  await createEntry(org.member, await createTask('Budget'), '2027-01-01', 2);
  await createTask('Licences', { assignee_id: null });
  const page = await openAppAt(org.member, { path: '/timesheet', viewport: { width: 320, height: 640 } });
  for (const label of ['Freight, Tuesday: 1:00', 'Log more time']) await getButton(page, label).click();
  await saveDuration(page, '2');
  await expect(getButton(page, 'Freight, Tuesday: 3:00')).toBeVisible();
  await expect(page.getByTestId('timesheet-row')).toHaveCount(1);
  await expect(page.getByTestId('day-total')).toHaveText(['–', '3:00', '–', '–', '–', '–', '–']);
  const listWeekEntries = () => org.member.listRecords('time_entry', { start_date: '2027-01-04' });
  await expect.poll(listWeekEntries).toMatchObject([{ hours: 1, note: 'Carrier calls' }, { hours: 2 }]);
  const lastCell = await getButton(page, 'Freight, Sunday: 0:00').boundingBox();
  expect(lastCell.x + lastCell.width).toBeLessThanOrEqual(320);
  expect(lastCell.width).toBeGreaterThanOrEqual(44);

  await openEntry(page, 'Freight, Tuesday: 3:00', '2:00');
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await expect.poll(listWeekEntries).toMatchObject([{ hours: 1 }]);

  await getButton(page, 'Previous week').click();
  await expect(getButton(page, /^Week 53/)).toContainText('28 Dec 2026 – 3 Jan 2027');
  await expect(page.getByTestId('week-total')).toHaveText('2:00');
  for (const label of ['Go to the current week', 'Add a task']) await getButton(page, label).click();
  await selectOption(page, 'Tasks from', 'Procurement');
  for (const label of [/^Licences/, 'Remove the row Licences', 'Copy last week'])
    await getButton(page, label).click();
  await expect(getButton(page, 'Budget, Friday: 0:00')).toBeVisible();
  await expect(page.getByTestId('timesheet-row')).toHaveCount(2);
});

test('a week worked offline survives a restart, and the server ends with exactly those changes', async ({
  openAppAt,
  org,
  createTask,
}) => {
  const freight = await createTask('Freight', { status: 'in_progress' });
  await createTask('Licences');
  await createTask('Shortlist');
  const budget = await createTask('Budget', { assignee_id: null, description: 'Prefetched last' });
  const earlierEntry = await createEntry(org.member, budget, '2026-12-30', 1);
  const page = await openAppAt(org.member, { path: '/more' });
  for (const text of ['Shortlist', budget.description, 'query/timesheet_submission'])
    await waitUntilCached(page, text);
  page.network.setOnline(false);

  await page.goto(`/initiatives/${freight.initiative_id}/board`);
  await getButton(page, 'Move to: Shortlist').click();
  await getButton(page.getByRole('dialog'), /In progress/).click();
  await getButton(page, 'Back').click();
  await openTab(page, 'My Tasks');
  await getButton(page, 'Complete Licences').click();
  await expect(getButton(page, /^Recently done/)).toBeVisible();
  for (const label of [/Timesheet/, 'Copy last week']) await getButton(page, label).click();
  await logCell(page, 'Budget', 'Friday', '45m');
  await logCell(page, 'Freight', 'Monday', '7,5');
  await openEntry(page, 'Freight, Monday: 7:30', '7:30');
  await getButton(page, 'Copy to other days').click();
  for (const name of ['Tuesday', 'Wednesday', 'Thursday']) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Copy').click();
  await submitWeek(page, '30:45');

  await page.reload();
  await expect(getVisibleText(page, 'Offline. 8 changes will be sent when you reconnect.')).toBeVisible();
  await expect(page.getByTestId('week-total')).toHaveText('30:45');
  await expect(getVisibleText(page, 'pending')).toHaveCount(3);
  expect(await org.member.listRecords('time_entry')).toEqual([earlierEntry]);

  await reconnectDevice(page);
  await expect
    .poll(() => org.member.listRecords('timesheet_submission'))
    .toMatchObject([{ week_start: '2027-01-04' }]);
  await expect(getVisibleText(page, 'pending')).toHaveCount(0);
  await expect(getVisibleText(page, 'Submitted 7 Jan')).toBeVisible();
  expect(await org.member.listRecords('time_entry')).toMatchObject([
    earlierEntry,
    { task_id: budget.id, work_date: '2027-01-08', hours: 0.75, locked: true },
    ...[4, 5, 6, 7].map((day) => ({
      task_id: freight.id,
      work_date: `2027-01-0${day}`,
      hours: 7.5,
      locked: true,
    })),
  ]);
  expect((await org.member.listRecords('task')).map(({ title, status }) => `${title} ${status}`)).toEqual([
    'Freight in_progress',
    'Licences done',
    'Shortlist in_progress',
    'Budget todo',
  ]);
});

test('a refused queued entry is reverted, explained and listed, and the week is not submitted', async ({
  openAppAt,
  org,
  createTask,
}) => {
  const task = await createTask('Freight', { status: 'in_progress' });
  const page = await openAppAt(org.member, { path: '/timesheet' });
  await expect(getButton(page, 'Freight, Monday: 0:00')).toBeVisible();
  page.network.setOnline(false);
  await logCell(page, 'Freight', 'Monday', '8');
  await logCell(page, 'Freight', 'Tuesday', '6');
  await submitWeek(page, '14:00');
  await createEntry(org.member, task, '2027-01-04', 20);

  await reconnectDevice(page);
  await expect(page.getByRole('status')).toHaveText(
    'Your time entry was not saved, so the week was not submitted. That would put Monday over 24 hours. You can log 4:00 more.',
  );
  await expect(page.getByTestId('week-total')).toHaveText('26:00');
  await expect(getButton(page, 'Submit week')).toBeVisible();
  await expect.poll(() => org.member.listRecords('time_entry')).toMatchObject([{ hours: 20 }, { hours: 6 }]);
  await getButton(page, /^1 change to this week could not be saved/).click();
  await expect(page.getByTestId('failed-write')).toContainText([
    /New time entry “Freight”.*8:00/s,
    'New week submission',
  ]);
  expect(await org.member.listRecords('timesheet_submission')).toEqual([]);
});
