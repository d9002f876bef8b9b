import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { takeMail } from '../../../test/smtpServer';

const NEW_PASSWORD = 'a-new-password';

function requestReset(server, email) {
  return server.anonymous.post('/auth/request-password-reset', { email });
}

async function requestResetCode(server, email) {
  await requestReset(server, email);
  return (await takeMail(server.sentMails, email)).code;
}

function resetPassword(server, code) {
  return server.anonymous.post('/auth/reset-password', { code, password: NEW_PASSWORD });
}

async function getSignInStatus(server, email, password) {
  return (await server.anonymous.post('/auth/signin', { email, password })).status;
}

async function getRefreshStatus(server, tokens) {
  return (await server.anonymous.post('/auth/refresh', { refresh_token: tokens.refresh_token })).status;
}

async function countDeliveredMails(server, email) {
  const pendingJobs = sql`select from graphile_worker.jobs where task_identifier = 'send_password_reset'`;
  await expect.poll(async () => (await pendingJobs.execute(server.services.ownerDb)).rows).toEqual([]);
  return server.sentMails.filter(({ to }) => to === email).length;
}

test('a reset replaces the password, revokes other sign-ins and codes, and lifts the throttle', async ({
  server,
  org,
}) => {
  const { email, password, tokens } = org.member;
  await Promise.all(Array.from({ length: 10 }, () => getSignInStatus(server, email, 'incorrect-password')));
  const firstCode = await requestResetCode(server, email);
  const secondCode = await requestResetCode(server, email);

  const response = await resetPassword(server, ` ${firstCode.toLowerCase().replaceAll('-', ' ')} `);
  expect(await getRefreshStatus(server, response.body)).toBe(200);
  expect(await getRefreshStatus(server, tokens)).toBe(401);
  expect(await getSignInStatus(server, email, password)).toBe(401);
  expect(await getSignInStatus(server, email, NEW_PASSWORD)).toBe(200);
  for (const code of [firstCode, secondCode])
    expect((await resetPassword(server, code)).body.code).toBe('invalid_token');
});

test('a reset disconnects the sockets of the account, and GET /me refuses its earlier sign-ins', async ({
  server,
  org,
}) => {
  const { socket } = await org.member.connectSocket();
  await resetPassword(server, await requestResetCode(server, org.member.email));
  await expect.poll(() => socket.connected).toBe(false);
  expect((await org.member.get('/me')).body.code).toBe('invalid_token');
});

test('one of several concurrent uses of a code succeeds', async ({ server, org }) => {
  const code = await requestResetCode(server, org.member.email);
  const responses = await Promise.all([1, 2, 3].map(() => resetPassword(server, code)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test('a reset code expires after an hour', async ({ server, org }) => {
  const code = await requestResetCode(server, org.member.email);
  server.clock.setTime(new Date(Date.now() + 3_600_000).toISOString());
  expect((await resetPassword(server, code)).body.code).toBe('invalid_token');
});

test('reset requests are all answered alike, and send at most 3 e-mails an hour to an account', async ({
  server,
  org,
}) => {
  for (const [email, expectedMailCount] of [
    [org.member.email, 3],
    ['unknown@example.test', 0],
  ] as const) {
    const responses = await Promise.all(Array.from({ length: 6 }, () => requestReset(server, email)));
    expect(responses.map(({ status }) => status)).toEqual(Array(6).fill(204));
    expect(await countDeliveredMails(server, email)).toBe(expectedMailCount);
  }
});

test("a password change keeps the caller's sign-in only, also on the limited plan", async ({
  server,
  org,
}) => {
  const { email, password, tokens } = org.viewer;
  const otherDevice = await server.signIn(org.viewer);
  await org.setPlan('limited');
  const changePassword = (currentPassword) =>
    org.viewer.post('/auth/change-password', { current_password: currentPassword, password: NEW_PASSWORD });

  expect((await changePassword('incorrect-password')).body.code).toBe('invalid_credentials');
  expect((await changePassword(password)).status).toBe(204);
  expect(await getRefreshStatus(server, tokens)).toBe(200);
  expect(await getRefreshStatus(server, otherDevice.tokens)).toBe(401);
  expect(await getSignInStatus(server, email, password)).toBe(401);
  expect(await getSignInStatus(server, email, NEW_PASSWORD)).toBe(200);
});
