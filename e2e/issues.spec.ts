import { expectAccessible, getButton, getVisibleText, selectOption } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance check 6: a critical issue turns health red on Portfolio, offline too', async ({
  openApp,
  org,
}) => {
  const initiative = await org.leader.createRecord('initiative');
  const page = await openApp(org.member, { path: '/portfolio' });
  const card = getButton(page, /Test initiative/);
  await expect(card).toContainText('On track');
  await card.click();
  await page.getByRole('tab', { name: /Issues/ }).click();
  await getButton(page, 'Raise an issue').click();
  await page.getByLabel('Title').fill('Supplier is insolvent');
  await page.getByRole('radio', { name: 'Critical' }).click();
  await expectAccessible(page);
  page.network.setOnline(false);
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('issue')).toContainText(/Critical · Open · Test leader.*pending/);
  await getButton(page, 'Back').click();
  await expect(card).toContainText('Off track');

  page.network.setOnline(true);
  await expect.poll(() => org.viewer.getRecord('initiative', initiative.id)).toMatchObject({ health: 'red' });
  await expect(card).toContainText('Off track');
});

test('an issue is raised from a task, assigned, resolved with a note and reopened', async ({
  openApp,
  org,
}) => {
  const initiative = await org.leader.createRecord('initiative');
  const task = await org.leader.createRecord('task', { initiative_id: initiative.id });
  const listIssues = () => org.viewer.listRecords('issue');
  const page = await openApp(org.member, { path: `/tasks/${task.id}` });
  await getButton(page, 'Raise an issue').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Missing access');
  await getButton(page, 'Save').click();
  await page.getByTestId('issue').click();
  await expect(getButton(page, /^Task Test task/)).toBeVisible();
  await getButton(page, /^Owner/).click();
  await page.getByRole('radio', { name: 'Test admin' }).click();

  await getButton(page, 'Resolve').click();
  const submitButton = getButton(page.getByRole('dialog'), 'Resolve');
  await submitButton.click();
  await expect(getVisibleText(page, 'Say how the issue was resolved')).toBeVisible();
  await page.getByLabel('Resolution note').fill('Access granted');
  await submitButton.click();
  await expect
    .poll(listIssues)
    .toMatchObject([
      { task_id: task.id, owner_id: org.admin.id, status: 'resolved', resolution: 'Access granted' },
    ]);
  await expectAccessible(page);

  await getButton(page, 'Reopen').click();
  await expect.poll(listIssues).toMatchObject([{ status: 'open', resolution: null }]);
});

test("the organisation's list filters by status, severity and owner, and raises an issue", async ({
  openApp,
  org,
}) => {
  const initiative = await org.leader.createRecord('initiative');
  const createIssue = (values) =>
    org.leader.createRecord('issue', { initiative_id: initiative.id, ...values });
  const { id } = await createIssue({ title: 'First', severity: 'high', owner_id: org.member.id });
  await org.leader.updateRecord('issue', id, { status: 'in_progress' });
  await org.leader.updateRecord('issue', id, { status: 'resolved', resolution: 'Fixed' });
  await createIssue({ title: 'Second', severity: 'high' });
  await createIssue({ title: 'Third', severity: 'low' });
  const page = await openApp(org.member, { path: '/issues' });
  // A recycling list does not keep its rows in document order.
  const expectTitles = (titles) =>
    expect
      .poll(async () => (await getVisibleText(page, /^(First|Second|Third)$/).allTextContents()).sort())
      .toEqual(titles);

  await expectTitles(['Second', 'Third']);
  await selectOption(page, 'Status', 'All');
  await selectOption(page, 'Severity', 'High');
  await expectTitles(['First', 'Second']);
  await selectOption(page, 'Owner', 'Test member');
  await expectTitles(['First']);
  await expectAccessible(page);

  await getButton(page, 'Raise an issue').click();
  await page.getByLabel('Title').fill('Fourth');
  await selectOption(page, 'Initiative', initiative.name);
  await getButton(page, 'Save').click();
  await expect.poll(() => org.viewer.listRecords('issue', { initiative_id: initiative.id })).toHaveLength(4);
});

test('the list puts the most severe issues first, across pages', async ({ openApp, org }) => {
  const initiative = await org.leader.createRecord('initiative');
  for (const severity of ['critical', ...Array(35).fill('medium'), 'low']) {
    await org.leader.createRecord('issue', { initiative_id: initiative.id, severity });
  }
  const page = await openApp(org.viewer, { path: '/issues' });
  const lowIssue = getButton(page, /Low · Open/);
  await expect(getButton(page, /Critical · Open/)).toBeInViewport();
  await getButton(page, /Medium · Open/)
    .first()
    .hover();
  await expect(lowIssue).toHaveCount(0);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(lowIssue).toBeInViewport({ timeout: 500 });
  }).toPass();
});
