import {
  expectAccessible,
  fillDateField,
  getButton,
  getVisibleText,
  selectMenuAction,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function createInitiative({ leader }, values = {}) {
  const { id } = await leader.createRecord('initiative', values);
  return {
    id,
    path: `/initiatives/${id}`,
    createChild: (entityName, input = {}) => leader.createRecord(entityName, { initiative_id: id, ...input }),
    getInitiative: () => leader.getRecord('initiative', id),
  };
}

test('acceptance check 7: a missed KPI shows 80% and turns health amber', async ({ openApp, org }) => {
  const { path, getInitiative } = await createInitiative(org);
  const page = await openApp(org.leader, { path });
  const summary = page.getByTestId('initiative-summary');
  await expect(summary).toContainText('On track');
  await getButton(page, 'Add indicator').click();
  await page.getByLabel('Name', { exact: true }).fill('Contract coverage');
  await page.getByLabel('Target', { exact: true }).fill('100');
  await page.getByLabel('Measured value').fill('80');
  await fillDateField(page, 'Date', '2099-01-01');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'The date cannot be later than tomorrow')).toBeVisible();
  await expectAccessible(page);
  await fillDateField(page, 'Date', '2026-01-05');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '80% of target')).toBeVisible();
  await expect(summary).toContainText('At risk');
  await expect.poll(getInitiative).toMatchObject({ health: 'amber' });
  expect(await org.leader.listRecords('indicator')).toMatchObject([{ kind: 'KPI', attainment: 80 }]);

  await getButton(page, 'Contract coverage is at 80% of target').click();
  await page.getByTestId('indicator-summary').getByRole('img', { name: 'Chart' }).click();
  await expect(getVisibleText(page, '5 Jan 2026 · 80')).toBeVisible();
  await expectAccessible(page);
});

test('offline, corrections, spend and milestones show at once and are saved on reconnect', async ({
  openApp,
  org,
}) => {
  const { path, createChild, getInitiative } = await createInitiative(org, { budget: 480_000 });
  const indicator = await createChild('indicator', { name: 'Coverage' });
  for (const [value, date] of [
    [120, '2026-01-05'],
    [70, '2026-02-05'],
  ] as const)
    await org.leader.createRecord('measurement', { indicator_id: indicator.id, value, measured_on: date });
  const page = await openApp(org.leader, { path });
  await getButton(page, 'Coverage is at 70% of target').click();
  await getButton(page, /^70 5 Feb 2026/).click();
  page.network.setOnline(false);
  await page.getByLabel('Value', { exact: true }).fill('99,6');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '99% of target')).toBeVisible();
  await getButton(page, /^99.6 5 Feb 2026/).click();
  await getButton(page, 'Delete measurement').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, '120% of target')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('initiative-summary')).toContainText('On track');

  for (const [amount, expectedText] of [
    ['120,000', '25% of budget · €360,000 left'],
    ['600 000', '125% of budget · €120,000 over'],
  ]) {
    await getButton(page, 'Record spend').click();
    await page.getByLabel('Total spend so far').fill(amount);
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  }
  await getButton(page, 'Add milestone').click();
  await page.getByLabel('Title').fill('Pilot live');
  await getButton(page, 'Save').click();
  await selectMenuAction(page, 'Mark as done', 'Actions for Pilot live');
  await expect(page.getByTestId('milestone')).toContainText('Done · 31 Dec 2099');

  page.network.setOnline(true);
  await expect
    .poll(() => org.leader.listRecords('milestone'))
    .toMatchObject([{ title: 'Pilot live', done: true }]);
  expect(await getInitiative()).toMatchObject({ health: 'green', actual_spend: 600_000 });
  expect(await org.leader.listRecords('indicator')).toMatchObject([
    { latest_value: 120 },
    { kind: 'KFI', target: 480_000 },
  ]);
});

test('a prefilled status update reaches a viewer, who has no edit controls', async ({ openApp, org }) => {
  const { path, createChild } = await createInitiative(org);
  const task = await createChild('task', { title: 'Sign the contract', estimate_hours: 8 });
  await createChild('task', { title: 'Approve the shortlist', status: 'blocked' });
  await createChild('milestone');
  await createChild('post', { kind: 'status_update', body: 'We have started.' });
  await org.leader.updateRecord('task', task.id, { status: 'done' });
  const [page, viewerPage] = await Promise.all([
    openApp(org.leader, { path }),
    openApp(org.viewer, { path }),
  ]);
  await expect(page.getByTestId('member-hours')).toContainText('0 h of 8 h');
  await expect(viewerPage.getByTestId('post')).toContainText('We have started.');

  await getButton(page, 'Post status update').click();
  const input = page.getByLabel('Update', { exact: true });
  const draft = [
    'Progress: 0% → 50%, 1 of 2 tasks done',
    'Health: On track',
    'Completed: Sign the contract',
    'Blocked: Approve the shortlist',
    'Next milestone: 30 Jun 2099',
  ].join('\n');
  await expect(input).toHaveValue(draft);
  await input.fill(`We need a ruling.\n${draft}`);
  await getButton(page, 'Post').click();
  await expect(viewerPage.getByTestId('post')).toContainText('We need a ruling.');

  await expectAccessible(viewerPage);
  await expect(viewerPage.getByTestId('member-hours')).toBeHidden();
  await getButton(viewerPage, 'More actions').click();
  await expect(getButton(viewerPage, 'Steering report (PDF)')).toBeVisible();
  await expect(
    getButton(viewerPage, /^(Edit|Add|Record|Post status|Change|Delete|Actions for) /),
  ).toHaveCount(0);
});

test('deletion states what it removes and offers to close instead; history records the status', async ({
  openApp,
  org,
}) => {
  const { path, createChild } = await createInitiative(org);
  const task = await createChild('task');
  await Promise.all([createChild('issue'), createChild('issue')]);
  await org.member.createRecord('time_entry', { task_id: task.id, work_date: '2026-01-05', hours: 1.5 });
  const page = await openApp(org.leader, { path: `${path}?segment=history` });
  await page.getByRole('checkbox', { name: 'Hours', exact: true }).click();
  await expect(page.getByTestId('activity-event')).toContainText(['Test member logged 1:30 on Test task']);
  await page.getByRole('checkbox', { name: 'All except hours' }).click();
  await selectMenuAction(page, 'Change status');
  await page.getByRole('radio', { name: 'On hold' }).click();
  await expect(getVisibleText(page, 'Status: Active → On hold')).toBeVisible();

  await selectMenuAction(page, 'Delete initiative');
  await expect(page.getByRole('alertdialog')).toContainText('1 task, 2 issues and 1.5 logged hours');
  await getButton(page, 'Close instead').click();
  await expect(getVisibleText(page, 'Status: On hold → Closed')).toBeVisible();

  await getButton(page, 'Edit initiative').click();
  await page.getByLabel('Name', { exact: true }).fill('An unsaved name');
  await getButton(page, 'Delete initiative').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('tab', { name: 'Portfolio' })).toBeVisible();
  await expect.poll(() => org.leader.listRecords('initiative')).toEqual([]);
});

test('offline, an initiative that was never opened takes its spend and can be deleted', async ({
  openApp,
  org,
}) => {
  const { id, createChild, getInitiative } = await createInitiative(org, { budget: 1000 });
  const indicator = await createChild('indicator', { kind: 'KFI' });
  await createChild('task');
  await org.leader.updateRecord('initiative', id, { spend_indicator_id: indicator.id });
  const page = await openApp(org.leader, { path: '/portfolio' });
  await waitUntilCached(page, indicator.id);
  page.network.setOnline(false);
  await page.reload();
  await page.getByTestId('initiative-card').click();
  await getButton(page, 'Record spend').click();
  await page.getByLabel('Total spend so far').fill('250');
  await getButton(page, 'Save').click();
  const spendCard = page.getByTestId('initiative-spend');
  await expect(spendCard).toContainText(/25% of budget.*pending/);
  page.network.setOnline(true);
  await expect(spendCard).not.toContainText('pending');
  expect(await getInitiative()).toMatchObject({ actual_spend: 250 });

  page.network.setOnline(false);
  await selectMenuAction(page, 'Delete initiative');
  await expect(page.getByRole('alertdialog')).toContainText('1 task, all issues and 0 logged hours');
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No initiatives yet')).toBeVisible();
});

test('a passed end date leads a viewer to the remaining tasks', async ({ openApp, org }) => {
  const { path } = await createInitiative(org, { start_date: '2024-01-01', end_date: '2024-03-01' });
  const page = await openApp(org.viewer, { path });
  await getButton(page, 'The end date has passed').click();
  await expect(page).toHaveURL(`${path}/board`);
});
