import { countBy } from 'es-toolkit';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { takeMail } from '../../../test/smtpServer';
import { deleteExpiredAttemptsJob } from './throttle';

const WRONG_PASSWORD = 'incorrect-password';

function postSignIn(server, email, password = WRONG_PASSWORD) {
  return server.anonymous.post('/auth/signin', { email, password });
}

/** Sends the requests concurrently, and counts the responses by status. */
async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, () => sendRequest()));
  return countBy(responses, ({ status }) => status);
}

test('an unknown address is answered like a wrong password', async ({ server, org }) => {
  const known = await postSignIn(server, org.member.email);
  const unknown = await postSignIn(server, 'unknown@example.test');
  expect([known.status, known.body.code]).toEqual([401, 'invalid_credentials']);
  expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
});

test('exactly 10 concurrent failures are answered per address, with or without an account', async ({
  server,
  org,
}) => {
  for (const email of [org.member.email, 'no-account@example.test'])
    expect(await countStatuses(14, () => postSignIn(server, email))).toEqual({ 401: 10, 429: 4 });
  expect((await postSignIn(server, org.leader.email, org.leader.password)).status).toBe(200);
});

test('a throttled address is refused with the right password until the window ends', async ({
  server,
  org,
}) => {
  const { email, password } = org.member;
  await countStatuses(10, () => postSignIn(server, email.toUpperCase()));
  const { body, headers } = await postSignIn(server, email, password);
  expect(body.code).toBe('rate_limited');
  expect(body.retry_after_seconds).toBeLessThanOrEqual(900);
  expect(headers.get('retry-after')).toBe(String(body.retry_after_seconds));

  server.clock.setTime(new Date(Date.now() + body.retry_after_seconds * 1000).toISOString());
  expect((await postSignIn(server, email, password)).status).toBe(200);
});

test('successful sign-ins are never throttled, and reset the count', async ({ server, org }) => {
  const { email, password } = org.member;
  await countStatuses(9, () => postSignIn(server, email));
  expect(await countStatuses(12, () => postSignIn(server, email, password))).toEqual({ 200: 12 });
  expect(await countStatuses(2, () => postSignIn(server, email))).toEqual({ 401: 2 });
});

test('changing a password and accepting an invitation share the limit of sign-in', async ({
  server,
  org,
}) => {
  const otherOrg = await server.createOrganisation();
  await otherOrg.admin.createRecord('invitation', { email: org.member.email, role: 'member' });
  const { code } = await takeMail(server.sentMails, org.member.email);
  const changePassword = () =>
    org.member.post('/auth/change-password', {
      current_password: WRONG_PASSWORD,
      password: 'new-password-1',
    });
  const acceptInvitation = () =>
    server.anonymous.post('/auth/accept-invitation', { code, display_name: 'Ann', password: WRONG_PASSWORD });
  expect(await countStatuses(5, changePassword)).toEqual({ 401: 5 });
  expect(await countStatuses(6, acceptInvitation)).toEqual({ 401: 5, 429: 1 });
  expect((await changePassword()).status).toBe(429);
});

test('the clean-up job deletes only expired rows', async ({ server, org }) => {
  const countRows = async (table) =>
    (await server.services.ownerDb.selectFrom(table).selectAll().execute()).length;
  await server.anonymous.post('/auth/request-password-reset', { email: org.member.email });
  server.clock.setTime('2099-01-01T00:00:00Z');
  await postSignIn(server, org.member.email);
  await deleteExpiredAttemptsJob.run(server.services, {});
  expect([await countRows('attempt_counts'), await countRows('password_resets')]).toEqual([1, 0]);
});
