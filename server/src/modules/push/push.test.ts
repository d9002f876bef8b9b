import { range } from 'es-toolkit';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { startTestServer, type TestOrganisation } from '../../../test/testServer';
import { createExpoPushSender } from '../../adapters/pushSender';
import { runJobTransaction } from '../../database/transaction';
import { deliverNotifications } from '../notifications/service';

// expo-server-sdk reads EXPO_BASE_URL at import.
const expo = await vi.hoisted(async () => {
  const { startExpoPushServer } = await import('../../../test/expoPushServer');
  const expoServer = await startExpoPushServer();
  process.env.EXPO_BASE_URL = expoServer.url;
  return expoServer;
});

const TOKEN = 'ExponentPushToken[device]';
const SERVER_ERROR = { statusCode: 500, code: 'INTERNAL_SERVER_ERROR' };

const server = await startTestServer({ pushSender: createExpoPushSender({}) });
const { pool } = server.services;
let org: TestOrganisation;

beforeEach(async () => {
  await runJobsToCompletion();
  Object.assign(expo, { requests: [], getFailure: () => undefined });
  org = await server.createOrganisation();
  await registerToken(org.member, TOKEN);
});
afterAll(async () => {
  await server.close();
  expo.close();
});

function registerToken(member, token: string | null) {
  return member.patch('/me', { push_token: token });
}

function mentionMembers(...members) {
  return org.leader.createRecord('post', {
    body: members.map((member) => `@${member.display_name}`).join(' '),
  });
}

function listDeliveredMessages() {
  return expo.requests.filter(({ statusCode }) => statusCode === 200).flatMap(({ messages }) => messages);
}

/** Skips the retry and receipt delays until no job remains. */
async function runJobsToCompletion() {
  async function advanceJobs() {
    const { rowCount } = await pool.query(
      `select (select count(*) from graphile_worker.reschedule_jobs(array[id], run_at => now())) from graphile_worker.jobs`,
    );
    return rowCount;
  }
  await expect.poll(advanceJobs).toBe(0);
}

async function waitForFailedJob() {
  const countFailedJobs = async () =>
    (await pool.query('select from graphile_worker.jobs where last_error is not null')).rowCount;
  await expect.poll(countFailedJobs).toBe(1);
}

test('a push says who did what and names its target and recipient', async () => {
  const post = await mentionMembers(org.member, org.viewer);
  const [notification] = await org.member.listRecords('notification');
  await expect.poll(listDeliveredMessages).toMatchObject([
    {
      to: TOKEN,
      title: 'Test leader mentioned you in a post',
      body: '“@Test member @Test viewer”',
      channelId: 'default',
      data: { id: notification.id, member_id: org.member.id, target_type: 'post', target_id: post.id },
    },
  ]);
});

test.each([SERVER_ERROR, { statusCode: 429, code: 'TOO_MANY_REQUESTS' }])(
  'a write succeeds while the push service answers $statusCode, and the push follows once',
  async (failure) => {
    expo.getFailure = () => failure;
    await mentionMembers(org.member);
    expect(await org.member.listRecords('notification')).toHaveLength(1);
    await waitForFailedJob();
    expo.getFailure = () => undefined;
    await runJobsToCompletion();
    expect(listDeliveredMessages()).toMatchObject([{ to: TOKEN }]);
  },
);

test('250 messages go in chunks of 100, and a retry repeats only the failed chunk', async () => {
  expo.getFailure = () => (expo.requests.length === 1 ? SERVER_ERROR : undefined);
  const notifications = range(250).map((index) => ({
    kind: 'assigned' as const,
    member_id: org.member.id,
    target_type: 'task' as const,
    target_id: org.id,
    target_title: `Task ${index}`,
  }));
  await runJobTransaction(server.services, org.id, (context) => deliverNotifications(context, notifications));
  await runJobsToCompletion();
  expect(expo.requests).toHaveLength(4);
  expect(Math.max(...expo.requests.map(({ messages }) => messages.length))).toBe(100);
  expect(
    listDeliveredMessages()
      .map(({ body }) => body)
      .sort(),
  ).toEqual(notifications.map((notification) => notification.target_title).sort());
});

test('a token is dropped when its ticket or its receipt says DeviceNotRegistered', async () => {
  await registerToken(org.viewer, 'ExponentPushToken[unregistered-ticket]');
  await registerToken(org.admin, 'ExponentPushToken[unregistered-receipt]');
  await mentionMembers(org.member, org.viewer, org.admin);
  await runJobsToCompletion();
  await mentionMembers(org.member, org.viewer, org.admin);
  await expect.poll(() => expo.requests.map(({ messages }) => messages.length)).toEqual([3, 1]);
  expect(expo.requests[1].messages[0].to).toBe(TOKEN);
});

test('a malformed token, or one of another Expo project, does not block the other recipients', async () => {
  const foreignToken = 'ExponentPushToken[other-project]';
  const details = { '@company/app': [TOKEN], '@other/app': [foreignToken] };
  expo.getFailure = (messages) =>
    messages.length > 1 ? { statusCode: 400, code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', details } : undefined;
  await registerToken(org.viewer, foreignToken);
  await registerToken(org.admin, 'malformed');
  await mentionMembers(org.member, org.viewer, org.admin);
  await expect
    .poll(() =>
      listDeliveredMessages()
        .map(({ to }) => to)
        .sort(),
    )
    .toEqual([TOKEN, foreignToken]);
});

test('a delayed push is not sent to a device that another member has registered since', async () => {
  expo.getFailure = () => SERVER_ERROR;
  await mentionMembers(org.member);
  await waitForFailedJob();
  await registerToken((await server.createOrganisation()).member, TOKEN);
  expo.getFailure = () => undefined;
  await runJobsToCompletion();
  expect(listDeliveredMessages()).toEqual([]);
});
