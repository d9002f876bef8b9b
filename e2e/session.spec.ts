import {
  expectAccessible,
  fillDateField,
  getButton,
  getVisibleText,
  openTab,
  readStorage,
  submitSignIn,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function createInitiative(page, name) {
  await getButton(page, 'New initiative').first().click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getButton(page, 'Save').click();
}

test('acceptance check 1: an empty organisation gets its first initiative', async ({ openApp, org }) => {
  const page = await openApp(null);
  await submitSignIn(page, org.admin);
  await openTab(page, 'Portfolio');
  await expect(getVisibleText(page, 'No initiatives yet')).toBeVisible();
  await createInitiative(page, 'Cost Reduction 2025');
  const card = getButton(page, /Cost Reduction 2025/);
  await expect(card).toContainText('Draft');
  await expect(card).toContainText('0%');
  await expect
    .poll(() => org.admin.listRecords('initiative'))
    .toMatchObject([{ name: 'Cost Reduction 2025', status: 'draft' }]);
});

test('acceptance check 3: an end date before the start date is refused', async ({ openApp, org }) => {
  const page = await openApp(org.leader, { path: '/initiative-editor' });
  await page.getByLabel('Name', { exact: true }).fill('Reversed dates');
  await fillDateField(page, 'Start date', '2027-03-12');
  await fillDateField(page, 'End date', '2027-03-11');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'End date must be on or after the start date')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByLabel('Name', { exact: true })).toBeHidden();
  expect(await org.leader.listRecords('initiative')).toEqual([]);
});

test('an editor keeps its text when someone else deletes the record', async ({ openApp, org }) => {
  const { id } = await org.leader.createRecord('initiative');
  const page = await openApp(org.leader, { path: `/initiative-editor?initiativeId=${id}` });
  await page.getByLabel('Description').fill('Typed text');
  await waitUntilCached(page, 'Test initiative');
  await org.admin.deleteRecord('initiative', id);
  await expect.poll(() => readStorage(page)).not.toContain('Test initiative');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('That initiative no longer exists.');
  await expect(page.getByLabel('Description')).toHaveValue('Typed text');
});

test('sign-in explains a wrong password and an unreachable server', async ({ openApp, org }) => {
  const page = await openApp(null);
  await submitSignIn(page, { email: org.member.email, password: 'incorrect-password' });
  await expect(page.getByRole('alert')).toHaveText('The e-mail address or password is incorrect.');
  page.network.setOnline(false);
  await submitSignIn(page, org.member);
  await expect(page.getByRole('alert')).toHaveText(
    'Cannot reach the server. Check your connection and try again.',
  );
  page.network.setOnline(true);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'My Tasks' })).toBeVisible();
});

test('a refused queued write is reverted, kept under Not saved across a restart, and can be retried', async ({
  openApp,
  org,
}) => {
  const page = await openApp(org.leader, { path: '/portfolio' });
  await expect(getVisibleText(page, 'No initiatives yet')).toBeVisible();
  page.network.setOnline(false);
  await createInitiative(page, 'Queued initiative');
  await expect(getVisibleText(page, 'pending')).toBeVisible();

  await org.setPlan('limited');
  page.network.setOnline(true);
  await expect(page.getByRole('status')).toContainText(
    'Your initiative was not saved. Company subscription inactive',
  );
  await expect(getVisibleText(page, 'No initiatives yet')).toBeVisible();

  await page.goto('/not-saved');
  const banner = getVisibleText(page, 'Read-only: your company subscription is inactive');
  await expect(banner).toBeVisible();
  await expect(page.getByTestId('failed-write')).toContainText('Name: Queued initiative');
  await org.setPlan('full');
  await expect(banner).toBeHidden();
  await getButton(page, 'Retry').click();
  await expect
    .poll(() => org.leader.listRecords('initiative'))
    .toMatchObject([{ name: 'Queued initiative' }]);
  await expect(page.getByTestId('failed-write')).toBeHidden();
});

test('sign-out asks about pending writes and leaves nothing for the next user', async ({
  openApp,
  org,
  server,
}) => {
  const page = await openApp(org.leader, { path: '/portfolio' });
  await waitUntilCached(page, org.admin.email);
  page.network.setOnline(false);
  await createInitiative(page, 'Unsent initiative');
  await openTab(page, 'More');
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 change');
  await getButton(page.getByRole('alertdialog'), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await readStorage(page)).not.toMatch(/Unsent initiative|example\.test|access_token/);

  page.network.setOnline(true);
  const otherOrg = await server.createOrganisation();
  await submitSignIn(page, otherOrg.admin);
  await openTab(page, 'Portfolio');
  await expect(getVisibleText(page, 'No initiatives yet')).toBeVisible();
  expect([await org.admin.listRecords('initiative'), await otherOrg.admin.listRecords('initiative')]).toEqual(
    [[], []],
  );
});
