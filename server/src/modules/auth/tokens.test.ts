import { MILLISECONDS_PER_DAY } from '@throughline/domain/dates';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

const PUSH_TOKEN = 'ExponentPushToken[shared-device]';

function refreshTokens(server, tokens) {
  return server.anonymous.post('/auth/refresh', { refresh_token: tokens.refresh_token });
}

async function listPushTokenOwnerIds(server) {
  const members = await server.services.ownerDb
    .selectFrom('members')
    .select('id')
    .where('push_token', '=', PUSH_TOKEN)
    .execute();
  return members.map(({ id }) => id);
}

test('a refresh token stays valid after a lost response', async ({ server, org }) => {
  const lostResponse = await refreshTokens(server, org.member.tokens);
  const repeatedResponse = await refreshTokens(server, org.member.tokens);
  expect(repeatedResponse.body.refresh_token).not.toBe(lostResponse.body.refresh_token);
  expect((await refreshTokens(server, repeatedResponse.body)).status).toBe(200);
});

test('reuse after a successor was used revokes that chain only, and clears the push token', async ({
  server,
  org,
}) => {
  await org.member.patch('/me', { push_token: PUSH_TOKEN });
  const otherDevice = await server.signIn(org.member);
  const second = await refreshTokens(server, org.member.tokens);
  const third = await refreshTokens(server, second.body);
  expect((await refreshTokens(server, org.member.tokens)).body.code).toBe('invalid_token');
  expect((await refreshTokens(server, third.body)).body.code).toBe('invalid_token');
  expect((await refreshTokens(server, otherDevice.tokens)).status).toBe(200);
  expect(await listPushTokenOwnerIds(server)).toEqual([]);
});

test('a refresh token expires after 60 days', async ({ server, org }) => {
  server.clock.setTime(new Date(Date.now() + 60 * MILLISECONDS_PER_DAY + 1000).toISOString());
  expect((await refreshTokens(server, org.member.tokens)).status).toBe(401);
});

test('sign-out revokes the refresh token and clears the push token', async ({ server, org }) => {
  await org.member.patch('/me', { push_token: PUSH_TOKEN });
  expect(await listPushTokenOwnerIds(server)).toEqual([org.member.id]);
  await server.anonymous.post('/auth/signout', { refresh_token: org.member.tokens.refresh_token });
  expect((await refreshTokens(server, org.member.tokens)).status).toBe(401);
  expect(await listPushTokenOwnerIds(server)).toEqual([]);
});

test('an offline sign-out is completed later by its session id', async ({ server, org }) => {
  await org.member.patch('/me', { push_token: PUSH_TOKEN });
  const { sid } = server.app.jwt.decode<{ sid: string }>(org.member.accessToken);
  await server.anonymous.post('/auth/signout', { session_id: sid });
  expect((await refreshTokens(server, org.member.tokens)).status).toBe(401);
  expect(await listPushTokenOwnerIds(server)).toEqual([]);
});

test('a push token moves to its latest member, across organisations, and is never returned', async ({
  server,
  org,
}) => {
  const otherOrg = await server.createOrganisation();
  await org.member.patch('/me', { push_token: PUSH_TOKEN });
  const response = await otherOrg.viewer.patch('/me', { push_token: PUSH_TOKEN });
  expect(await listPushTokenOwnerIds(server)).toEqual([otherOrg.viewer.id]);
  expect(JSON.stringify([response.body, await otherOrg.admin.listRecords('member')])).not.toContain(
    PUSH_TOKEN,
  );

  await otherOrg.admin.updateRecord('member', otherOrg.viewer.id, { active: false });
  expect(await listPushTokenOwnerIds(server)).toEqual([]);
});
