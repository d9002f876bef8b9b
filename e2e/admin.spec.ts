import {
  expectAccessible,
  getButton,
  getVisibleText,
  pickDate,
  readStorage,
  selectOption,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';

test("deactivation reassigns open work, locks the member's open app and erases its cache", async ({
  openApp,
  org,
}) => {
  const initiative = await org.leader.createRecord('initiative', { name: 'Nordic launch' });
  await org.leader.createRecord('task', {
    initiative_id: initiative.id,
    title: 'Sign the lease',
    assignee_id: org.leader.id,
  });
  const leaderPage = await openApp(org.leader);
  await waitUntilCached(leaderPage, 'Nordic launch');

  const page = await openApp(org.admin, { path: '/members' });
  await page.getByLabel('Search members').fill('LEADER');
  await expect(getButton(page, /^Test viewer/)).toBeHidden();
  await getButton(page, /^Test leader/).click();
  await getButton(page, 'Deactivate member').click();
  await expect(page.getByRole('dialog')).toContainText(
    /1 open task.*Sign the lease.*1 open initiative.*Nordic launch/,
  );
  await selectOption(page, 'Reassign tasks to', 'Test member');
  await selectOption(page, 'Reassign initiatives to', 'Test admin');
  await expectAccessible(page);
  await getButton(page, 'Deactivate').click();

  await expect(getVisibleText(leaderPage, 'Ask your administrator for an invitation')).toBeVisible();
  await expect.poll(() => readStorage(leaderPage)).not.toMatch(/Nordic launch|Sign the lease|Test admin/);
  expect(await org.admin.listRecords('task')).toMatchObject([{ assignee_id: org.member.id }]);
  expect(await org.admin.listRecords('initiative')).toMatchObject([{ owner_id: org.admin.id }]);

  await getButton(page, 'Back').click();
  await getButton(page, 'Clear search').click();
  await getButton(page, /^Test member/).click();
  await getButton(page, 'Reassign open work').click();
  await getButton(page, /^Reassign tasks to/).click();
  await expect(page.getByRole('radio'), 'a picker omits deactivated members').toHaveText([
    /Do not reassign/,
    /Test admin/,
  ]);
  await getButton(page, 'Close').last().click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Deactivated 1' }).click();
  await getButton(page, /^Test leader/).click();
  await getButton(page, 'Reactivate member').click();
  await expect(getButton(page, 'Deactivate member')).toBeVisible();
  await leaderPage.goto('/');
  await expect(getButton(leaderPage, 'Your profile')).toBeVisible();
});

test('an admin manages invitations, roles, org units and settings', async ({ openApp, org }) => {
  const { admin } = org;
  const sales = await admin.createRecord('org_unit', { name: 'Sales' });
  const { id: unitId } = await admin.createRecord('org_unit', { name: 'North' });
  await admin.createRecord('invitation', { email: 'ann@example.test', role: 'member' });
  const page = await openApp(admin, { path: '/admin' });
  const confirmDialog = (label) => getButton(page.getByRole('alertdialog'), label).click();

  await getButton(page, /^Org units/).click();
  await getButton(page, /^North/).click();
  await getButton(page, 'Rename or move').click();
  await page.getByLabel('Name', { exact: true }).fill('Nordics');
  await selectOption(page, 'Part of', 'Sales');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => admin.getRecord('org_unit', unitId))
    .toMatchObject({ name: 'Nordics', parent_id: sales.id });
  await getButton(page, /^Sales/).click();
  await getButton(page, 'Delete').click();
  await confirmDialog('Delete');
  await expect(page.getByRole('status')).toContainText('This is still used by 1 record.');
  await getButton(page, 'Back').click();

  await getButton(page, /^Organisation/).click();
  await getButton(page, /^Time zone:/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('new york');
  await page.getByRole('radio', { name: 'America / New York' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'America / New York · EUR')).toBeVisible();

  await getButton(page, /^Members/).click();
  await page.getByRole('tab', { name: 'Invited 1' }).click();
  await getButton(page, /^ann@/).click();
  await getButton(page, /^Resend/).click();
  await expect(page.getByRole('status')).toHaveText('Sent a new code to ann@example.test');
  await getButton(page, /^ann@/).click();
  await getButton(page, 'Revoke').click();
  await confirmDialog('Revoke');
  await expect(getVisibleText(page, 'No pending invitations')).toBeVisible();

  await admin.updateRecord('member', org.leader.id, { role: 'admin' });
  await page.getByRole('tab', { name: 'Active 4' }).click();
  await getButton(page, /^Test admin/).click();
  await getButton(page, /^Role/).click();
  await page.getByRole('radio', { name: /^Leader/ }).click();
  await confirmDialog('Change my role');
  await expect(getVisibleText(page, 'Only for admins')).toBeVisible();
});

test('custom values are edited in place, and an archived field leaves the board and its tasks usable', async ({
  openApp,
  org,
}) => {
  const { admin } = org;
  const [note, score, review, region] = await Promise.all(
    (
      [
        { label: 'Reference', type: 'text' },
        { label: 'Score', type: 'number' },
        { label: 'Review', type: 'date' },
        { label: 'Region', type: 'choice' },
      ] as const
    ).map((values) => admin.createRecord('custom_field', { entity: 'task', options: ['North'], ...values })),
  );
  const initiative = await admin.createRecord('initiative');
  const task = await admin.createRecord('task', {
    initiative_id: initiative.id,
    custom: { [note.id]: 'PO-17' },
  });
  const page = await openApp(admin, { path: `/initiatives/${initiative.id}/board` });
  await getVisibleText(page, task.title).click();

  for (const [label, text] of [
    ['Reference', ' '],
    ['Score', '1,5'],
  ]) {
    await getButton(page, new RegExp(`^${label}`)).click();
    await page.getByRole('textbox', { name: label }).fill(text);
    await getButton(page, 'Save').click();
  }
  await getButton(page, /^Region/).click();
  await page.getByRole('radio', { name: 'North' }).click();
  const expectedValues = { [score.id]: 1.5, [region.id]: 'North' };
  const getValues = async () => (await admin.getRecord('task', task.id)).custom;
  await expect.poll(getValues).toEqual(expectedValues);

  await admin.updateRecord('custom_field', region.id, { archived: true, label: 'Region (archived)' });
  await expect(getButton(page, /^Region/)).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, task.title)).toBeVisible();
  await waitUntilCached(page, 'Region (archived)');
  page.network.setOnline(false);
  await page.reload();
  await getVisibleText(page, task.title).click();
  await getButton(page, /^Review/).click();
  await pickDate(page, '2027-03-12');
  page.network.setOnline(true);
  await expect.poll(getValues).toEqual({ ...expectedValues, [review.id]: '2027-03-12' });
});

test('empty custom fields neither mark an editor as changed nor prevent saving', async ({ openApp, org }) => {
  for (const type of ['text', 'number', 'date', 'choice'] as const)
    await org.admin.createRecord('custom_field', {
      entity: 'initiative',
      label: `Custom ${type}`,
      type,
      options: ['A'],
    });
  const page = await openApp(org.leader, { path: '/portfolio' });
  await getButton(page, 'New initiative').first().click();
  for (const text of ['7', '']) {
    await page.getByLabel('Custom text').fill(text);
    await page.getByLabel('Custom number').fill(text);
  }
  await getButton(page, 'Cancel').click();

  await getButton(page, 'New initiative').first().click();
  await page.getByLabel('Name', { exact: true }).fill('Shared services');
  await getButton(page, 'Save').click();
  await expect.poll(async () => (await org.leader.listRecords('initiative'))[0]?.custom).toEqual({});
});
