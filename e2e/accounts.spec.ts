import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createSmtpMailer } from '@throughline/server/adapters/mailer';
import { createTemporaryDatabase } from '@throughline/server/test/databases';
import { startSmtpServer, takeMail } from '@throughline/server/test/smtpServer';
import { startTestServer, TEST_PASSWORD, TEST_SETTINGS } from '@throughline/server/test/testServer';
import {
  expectAccessible,
  getButton,
  getVisibleText,
  openTab,
  selectOption,
  submitSignIn,
} from './support/actions';
import { expect, test as baseTest } from './support/fixtures';

const ADMIN_EMAIL = 'hannah@example.test';
const LEADER_EMAIL = 'priya@example.test';

/** The server starts on an empty database after the operator command, and sends its e-mail over SMTP. */
const test = baseTest.extend<object, { smtpServer: Awaited<ReturnType<typeof startSmtpServer>> }>({
  smtpServer: [
    async ({}, provideValue) => {
      const smtpServer = await startSmtpServer();
      await provideValue(smtpServer);
      await smtpServer.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ smtpServer }, provideValue) => {
      const database = await createTemporaryDatabase();
      const settings = {
        ...TEST_SETTINGS,
        DATABASE_URL: database.url,
        SMTP_URL: smtpServer.url,
        CORS_ORIGINS: process.env.E2E_APP_URL,
      };
      const command = `tsx server/src/cli.ts create-organisation --name Meridian --admin-email ${ADMIN_EMAIL} --time-zone US/Eastern`;
      await promisify(execFile)('npx', command.split(' '), { env: { ...process.env, ...settings } });
      const server = await startTestServer({ settings, mailer: createSmtpMailer(settings) });
      await provideValue(server);
      await server.close();
      await database.drop();
    },
    { scope: 'worker' },
  ],
});

async function joinOrganisation(page, displayName) {
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await getButton(page, 'Join').click();
}

async function saveUnit(page, name) {
  await page.getByLabel('Name', { exact: true }).fill(name);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a new organisation goes from the operator command to a leader who uses a custom field', async ({
  openApp,
  server,
  smtpServer,
}) => {
  const page = await openApp(null);
  await test.step('the admin accepts the invitation', async () => {
    await getButton(page, 'I have an invitation code').click();
    await page
      .getByLabel('Invitation code', { exact: true })
      .fill((await takeMail(smtpServer.mails, ADMIN_EMAIL)).code);
    await joinOrganisation(page, 'Hannah Lind');
    await openTab(page, 'More');
    await getButton(page, 'Admin').click();
  });

  await test.step('sees the time zone that the operator set', async () => {
    await getButton(page, /^Organisation/).click();
    await selectOption(page, 'Currency', 'AUD');
    await expect(getButton(page, 'Time zone: US / Eastern')).toBeVisible();
    await getButton(page, 'Save').click();
  });

  await test.step('builds the unit tree', async () => {
    await getButton(page, /^Org units/).click();
    await getButton(page, 'Add your first unit').click();
    await saveUnit(page, 'Operations');
    await getButton(page, /^Operations/).click();
    await getButton(page, 'Add a sub-unit').click();
    await saveUnit(page, 'Procurement');
    await expectAccessible(page);
    await getButton(page, 'Back').click();
  });

  await test.step('defines a field', async () => {
    await getButton(page, /^Custom fields/).click();
    await getButton(page, 'Add your first field').click();
    await page.getByLabel('Label').fill('Priority');
    await page.getByLabel('Type').selectOption('Choice');
    await page.getByRole('textbox', { name: 'Option 1' }).fill('High');
    await getButton(page, 'Add an option').click();
    await page.getByRole('textbox', { name: 'Option 2' }).fill('high');
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, 'This option is already in the list')).toBeVisible();
    await page.getByRole('textbox', { name: 'Option 2' }).fill('Low');
    await getButton(page, 'Add an option').click();
    await getButton(page, 'Save').click();
    await expect(getVisibleText(page, 'Choice · High, Low')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('invites a leader', async () => {
    await getButton(page, 'Invite people').click();
    await page.getByLabel('E-mail addresses').fill(`Nair, Priya <${LEADER_EMAIL}>`);
    await page.getByRole('radio', { name: 'Leader' }).click();
    await selectOption(page, 'Org unit', 'Procurement');
    await getButton(page, 'Send').click();
    await expect(getVisibleText(page, LEADER_EMAIL)).toBeVisible();
  });

  await test.step('the leader follows the link, joins and uses the field', async () => {
    const { code } = await takeMail(smtpServer.mails, LEADER_EMAIL);
    const leaderPage = await openApp(null, { path: `${server.url}/invitation?code=${code}` });
    await expectAccessible(leaderPage);
    const appLink = await leaderPage.getByRole('link', { name: 'Open in Throughline' }).getAttribute('href');
    await leaderPage.goto(appLink.replace('throughline://', '/'));
    await joinOrganisation(leaderPage, 'Priya Nair');
    await openTab(leaderPage, 'Portfolio');
    await getButton(leaderPage, 'New initiative').first().click();
    await leaderPage.getByLabel('Name', { exact: true }).fill('Procurement savings');
    await selectOption(leaderPage, 'Priority', 'High');
    await getButton(leaderPage, 'Save').click();
    await expect(getButton(leaderPage, /Procurement savings/)).toBeVisible();
    await selectOption(leaderPage, 'Priority', 'Low');
    await expect(getButton(leaderPage, /Procurement savings/)).toBeHidden();
  });

  await expect(getVisibleText(page, 'No pending invitations')).toBeVisible();
  const leader = await server.signIn({ email: LEADER_EMAIL, password: TEST_PASSWORD });
  const [parentUnit, childUnit] = await leader.listRecords('org_unit');
  const [field] = await leader.listRecords('custom_field');
  expect(childUnit.parent_id).toBe(parentUnit.id);
  expect((await leader.get('/me')).body.member).toMatchObject({ role: 'leader', org_unit_id: childUnit.id });
  await expect
    .poll(() => leader.listRecords('initiative'))
    .toMatchObject([{ custom: { [field.id]: 'High' } }]);
});

test('a password reset signs out other devices; then the member changes their name and password', async ({
  openApp,
  org,
  smtpServer,
}) => {
  const { email } = org.member;
  const otherPage = await openApp(org.member);
  await expect(getButton(otherPage, 'Your profile')).toBeVisible();
  const page = await openApp(null);
  await page.getByLabel('Work e-mail').fill(email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
  await page.getByLabel('Reset code').fill('12345');
  await page.getByLabel('New password').fill('second-password');
  await getButton(page, 'Save and sign in').click();
  await expect(page.getByRole('alert')).toHaveText('This code is wrong, expired or already used.');
  await page.getByLabel('Reset code').fill((await takeMail(smtpServer.mails, email)).code);
  await getButton(page, 'Save and sign in').click();
  await expect(getButton(otherPage, 'Sign in')).toBeVisible();

  await getButton(page, 'Your profile').click();
  await getButton(page, 'Change name').click();
  await page.getByLabel('Your name').fill('Zoë Clarke');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Zoë Clarke' })).toBeVisible();

  await getButton(page, 'Change password').click();
  await page.getByLabel('Current password').fill(TEST_PASSWORD);
  await page.getByLabel('New password').fill('third-password');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This is not your current password');
  await page.getByLabel('Current password').fill('second-password');
  await getButton(page, 'Save').click();
  await getButton(page, 'Sign out').click();
  await submitSignIn(page, { email, password: 'third-password' });
  await expect(getButton(page, 'Your profile')).toBeVisible();
});

test('a plan change reaches an open app, and the fake SubscriptionService overrides the plan', async ({
  openApp,
  org,
}) => {
  const page = await openApp(org.admin, { path: '/organisation' });
  const banner = getVisibleText(page, 'Read-only: your company subscription is inactive');
  await expect(getVisibleText(page, 'Full plan')).toBeVisible();
  await org.setPlan('limited');
  await expect(banner).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Company subscription inactive');
  await org.setPlan('full');
  await expect(banner).toBeHidden();

  await page.evaluate(() => localStorage.setItem('dev/plan', 'limited'));
  await page.reload();
  await expect(banner).toBeVisible();
});
