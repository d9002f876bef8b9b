import { MILLISECONDS_PER_DAY } from '@throughline/domain/dates';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../../test/fixtures';
import { startSmtpServer, takeMail } from '../../../test/smtpServer';
import { startTestServer, TEST_PASSWORD, TEST_SETTINGS } from '../../../test/testServer';
import { createSmtpMailer } from '../../adapters/mailer';

async function inviteAddress(server, org, email, values = {}) {
  const invitation = await org.admin.createRecord('invitation', { email, role: 'member', ...values });
  return { ...invitation, ...(await takeMail(server.sentMails, invitation.email)) };
}

function acceptInvitation(server, code, password = TEST_PASSWORD) {
  return server.anonymous.post('/auth/accept-invitation', { code, display_name: 'Ann Lee', password });
}

async function getMember(server, email) {
  const client = await server.signIn({ email, password: TEST_PASSWORD });
  return (await client.get('/me')).body.member;
}

test('an invitation creates one account with its role and org unit', async ({ server, org }) => {
  const unit = await org.admin.createRecord('org_unit');
  const { code } = await inviteAddress(server, org, ' Ann@Example.test ', {
    role: 'leader',
    org_unit_id: unit.id,
  });
  expect(JSON.stringify(await org.admin.listRecords('invitation'))).not.toContain('code');

  const responses = await Promise.all(
    [code, code.toLowerCase()].map((input) => acceptInvitation(server, input)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  expect(await getMember(server, 'ann@example.test')).toMatchObject({
    display_name: 'Ann Lee',
    role: 'leader',
    org_unit_id: unit.id,
  });
  expect(await org.admin.listRecords('invitation')).toEqual([]);
});

test('an invitation expires after 7 days, and resending replaces its code', async ({ server, org }) => {
  const { id, code, email } = await inviteAddress(server, org, 'expired@example.test');
  server.clock.setTime(new Date(Date.now() + 7 * MILLISECONDS_PER_DAY).toISOString());
  expect((await acceptInvitation(server, code)).body.code).toBe('invalid_token');

  expect((await org.leader.post(`/invitations/${id}/resend`)).status).toBe(403);
  expect((await org.admin.post(`/invitations/${id}/resend`)).status).toBe(200);
  expect((await acceptInvitation(server, code)).status).toBe(401);
  expect((await acceptInvitation(server, (await takeMail(server.sentMails, email)).code)).status).toBe(200);
});

test('a revoked invitation cannot be accepted', async ({ server, org }) => {
  const { id, code } = await inviteAddress(server, org, 'revoked@example.test');
  await org.admin.deleteRecord('invitation', id);
  expect((await acceptInvitation(server, code)).body.code).toBe('invalid_token');
});

test('inviting an address again replaces its invitation', async ({ server, org }) => {
  const first = await inviteAddress(server, org, 'twice@example.test', { role: 'admin' });
  const second = await inviteAddress(server, org, 'twice@example.test', { role: 'viewer' });
  expect(await org.admin.listRecords('invitation')).toMatchObject([{ id: second.id, role: 'viewer' }]);
  expect((await acceptInvitation(server, first.code)).status).toBe(401);
  expect((await acceptInvitation(server, second.code)).status).toBe(200);
});

test('a bulk invitation skips active members and duplicates', async ({ server, org }) => {
  const emails = ['one@example.test', 'ONE@example.test', org.member.email, 'two@example.test'];
  expect((await org.leader.post('/invitations/bulk', { emails, role: 'member' })).status).toBe(403);
  const { body } = await org.admin.post('/invitations/bulk', { emails, role: 'member' });
  expect(body).toEqual({ invited_emails: [emails[0], emails[3]], skipped_emails: [org.member.email] });
  for (const email of body.invited_emails)
    expect((await acceptInvitation(server, (await takeMail(server.sentMails, email)).code)).status).toBe(200);
});

test('an invitation reactivates a deactivated member, and is refused for an active one', async ({
  server,
  org,
}) => {
  const { id, email } = org.member;
  expect((await org.admin.post('/invitations', { email, role: 'leader' })).body.code).toBe('already_exists');
  await org.admin.updateRecord('member', id, { active: false });
  await acceptInvitation(server, (await inviteAddress(server, org, email, { role: 'leader' })).code);
  expect(await getMember(server, email)).toMatchObject({ id, role: 'leader', active: true });
});

test('an existing account joins with its password, once it has no other active membership', async ({
  server,
  org,
}) => {
  const otherOrg = await server.createOrganisation();
  const { id, email } = org.member;
  const { code } = await inviteAddress(server, otherOrg, email);
  expect((await acceptInvitation(server, code, 'another-password')).body.code).toBe('invalid_credentials');
  expect((await acceptInvitation(server, code)).body.code).toBe('already_exists');

  await org.admin.updateRecord('member', id, { active: false });
  expect((await acceptInvitation(server, code)).status).toBe(200);
  expect((await org.admin.patch(`/members/${id}`, { active: true })).body.code).toBe('already_exists');
  expect(await getMember(server, email)).toMatchObject({ org_id: otherOrg.id });
});

test('the e-mail links to a page with the code and the app link, and both escape names', async ({
  server,
}) => {
  const org = await server.createOrganisation({ name: '<b>R&D</b>' });
  const { code, text, html } = await inviteAddress(server, org, 'page@example.test');
  for (const content of [text, html])
    expect(content).toContain(`${TEST_SETTINGS.PUBLIC_URL}/invitation?code=${code}`);

  const page = await server.anonymous.get(`/invitation?code=${code.toLowerCase()}`);
  expect(page.headers.get('content-type')).toBe('text/html; charset=utf-8');
  expect(String(page.body)).toContain(`href="throughline://invitation?code=${code}"`);
  for (const content of [html, String(page.body)]) {
    expect(content).toContain('&lt;b&gt;R&amp;D&lt;/b&gt;');
    expect(content).not.toContain('<b>');
    expect(content).toContain('ask Test admin or your IT team for the install link');
  }
});

test.for(['', '?code=%3Ci%3Eunknown'])(
  'the page explains the invalid link /invitation%s',
  async (query, { server }) => {
    const page = String((await server.anonymous.get(`/invitation${query}`)).body);
    expect(page).toContain('This invitation is no longer valid');
    expect(page).not.toMatch(/unknown/i);
  },
);

test('an invitation made while SMTP is down is delivered later', async () => {
  const smtpServer = await startSmtpServer();
  onTestFinished(smtpServer.close);
  const server = await startTestServer({
    mailer: createSmtpMailer({ ...TEST_SETTINGS, SMTP_URL: smtpServer.url }),
    settings: { APP_INSTALL_URL: 'https://apps.example.test/throughline' },
  });
  onTestFinished(server.close);
  const org = await server.createOrganisation({ name: 'Müller\r\nBcc: other@example.test' });

  smtpServer.isAvailable = false;
  await org.admin.createRecord('invitation', { email: 'later@example.test', role: 'member' });
  await expect.poll(() => smtpServer.refusedConnectionCount).toBeGreaterThan(0);
  smtpServer.isAvailable = true;

  const mail = await takeMail(smtpServer.mails, 'later@example.test');
  expect(mail.subject).toBe('Join Müller Bcc: other@example.test on Throughline');
  expect(mail.html).toContain('href="https://apps.example.test/throughline"');
  expect((await acceptInvitation(server, mail.code)).status).toBe(200);
});
