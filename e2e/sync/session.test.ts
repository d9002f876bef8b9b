import { getQueryKey } from '@throughline/mobile/src/sync/queries';
import { StorageError } from '@throughline/mobile/src/utils/errorMessages';
import { test as serverTest } from '@throughline/server/test/fixtures';
import { sql } from 'kysely';
import { describe, expect, vi } from 'vitest';
import { startHeadlessApp } from './headlessApp';

const test = serverTest.extend({
  initiative: async ({ org }, provideValue) => provideValue(await org.admin.createRecord('initiative')),
  app: async ({ server, org, initiative: _initiative }, provideValue) => {
    const app = await startHeadlessApp(server.url, org.admin.tokens);
    await provideValue(app);
    await app.close();
  },
});

const createTask = (app, initiative, title) =>
  app.getSession().writes.createRecord('task', { initiative_id: initiative.id, title });
const waitUntilDrained = (app) => expect.poll(() => app.getState().queue.pending).toEqual([]);
const waitUntilCached = (app, text) =>
  expect.poll(() => [...app.storage.entries.values()].some((value) => value.includes(text))).toBe(true);
const listTaskTitles = async (org) => (await org.admin.listRecords('task')).map(({ title }) => title);
const signIn = (app, { email, password }) => app.engine.signIn('/auth/signin', { email, password });

function expireAccessToken(server, app) {
  const { sub, sid } = server.app.jwt.decode(app.tokens.access_token);
  app.tokens = {
    ...app.tokens,
    access_token: server.app.jwt.sign({ sub, sid }, { expiresIn: '1s', clockTimestamp: Date.now() - 60_000 }),
  };
}

describe('tokens', () => {
  test.for([0, -3_600_000])(
    'five requests and a socket share one refresh, with a clock skew of %i ms',
    async (clockSkewMs, { server, org, app }) => {
      await app.getSession().closeSession();
      expireAccessToken(server, app);
      app.faults.clockSkewMs = clockSkewMs;
      await app.restartApp();
      const pages = await Promise.all(
        Array.from({ length: 5 }, () => app.getSession().api.fetchJson('/members')),
      );
      expect(pages.map(({ items }) => items.length)).toEqual([4, 4, 4, 4, 4]);
      const decision = await org.leader.createRecord('decision');
      await expect.poll(() => app.getTables().decision[decision.id]).toEqual(decision);
      expect(app.requests.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
    },
  );

  test.for([
    ['admin', ['Queued']],
    ['leader', []],
  ])(
    "after a refused refresh, the admin's queue is sent only for the admin (signing in: %s)",
    async ([role, expectedTitles], { server, org, app, initiative }) => {
      app.network.setOnline(false);
      await createTask(app, initiative, 'Queued');
      await server.anonymous.post('/auth/signout', { refresh_token: app.tokens.refresh_token });
      expireAccessToken(server, app);
      await app.restartApp();
      expect(app.getState().session.status).toBe('signed_in');
      app.network.setOnline(true);
      await app.getSession().synchronizeState();
      await expect.poll(() => app.getState().session.status).toBe('signed_out');

      await signIn(app, org[role]);
      await waitUntilDrained(app);
      expect(await listTaskTitles(org)).toEqual(expectedTitles);
    },
  );

  test('an offline sign-out revokes the refresh token at the next start', async ({ server, app }) => {
    const { refresh_token: refreshToken } = app.tokens;
    app.network.setOnline(false);
    await app.engine.signOut();
    expect(app.tokens).toBeNull();
    app.network.setOnline(true);
    await app.restartApp();
    await expect.poll(() => app.storage.entries.size).toBe(0);
    expect((await server.anonymous.post('/auth/refresh', { refresh_token: refreshToken })).status).toBe(401);
  });

  test('a delayed response and a queued comment of a signed-out user never reach the next user', async ({
    server,
    org,
    app,
    initiative,
  }) => {
    app.network.setResponseDelay(1000);
    const taskId = await createTask(app, initiative, 'In flight');
    await app
      .getSession()
      .writes.createRecord('comment', { target_type: 'task', target_id: taskId, body: 'Queued comment' });
    await expect.poll(() => listTaskTitles(org)).toEqual(['In flight']);
    await app.engine.signOut();

    const otherOrg = await server.createOrganisation();
    await signIn(app, otherOrg.member);
    await waitUntilCached(app, otherOrg.id);
    expect(JSON.stringify([app.getState(), [...app.storage.entries]])).not.toContain(org.id);
    expect(await org.admin.listRecords('comment')).toEqual([]);
  });
});

describe('write queue', () => {
  test('retries after 429 and 503, and keeps the order', async ({ org, app, initiative }) => {
    app.faults.writeStatuses.push(429, 503);
    await createTask(app, initiative, 'First');
    await createTask(app, initiative, 'Second');
    await waitUntilDrained(app);
    expect(await listTaskTitles(org)).toEqual(['First', 'Second']);
  });

  test('a repeated 500 fails the command and its dependents, and the rest is sent', async ({
    org,
    app,
    initiative,
  }) => {
    app.faults.writeStatuses.push(500, 500, 500);
    const taskId = await createTask(app, initiative, 'Refused');
    await app.getSession().writes.addChecklistItem(taskId, 'Dependent');
    await createTask(app, initiative, 'Independent');
    expect(app.getTables().initiative[initiative.id].task_count).toBe(2);
    await waitUntilDrained(app);
    expect(await listTaskTitles(org)).toEqual(['Independent']);
    expect(app.getTables().initiative[initiative.id].task_count).toBe(1);
    expect(app.getState().queue.failed).toMatchObject([
      { title: 'Refused', isDependent: false },
      { values: { text: 'Dependent' }, isDependent: true },
    ]);
  });

  test('a command stored in queue format 1 is sent', async ({ org, app, initiative }) => {
    const command = {
      id: 'stored-command',
      sequence: 7,
      kind: 'create',
      entityName: 'task',
      recordId: '3f2b8c1e-5d47-4a09-9b6e-7c1d2e3f4a5b',
      values: { initiative_id: initiative.id, title: 'Stored' },
      orgId: org.id,
      memberId: org.admin.id,
      updatedAt: '2027-01-07T09:00:00.000Z',
      dependsOn: [],
      title: 'Stored',
    };
    app.storage.entries.set('user/queue/stored-command', JSON.stringify({ formatVersion: 1, command }));
    await app.restartApp();
    await expect.poll(() => listTaskTitles(org)).toEqual(['Stored']);
  });
});

describe('device storage', () => {
  test('the cache gives way to a write, and a write that cannot be stored is never shown', async ({
    app,
    initiative,
  }) => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    await waitUntilCached(app, initiative.id);
    app.network.setOnline(false);
    app.storage.maxTotalBytes = app.storage.countBytes();
    await createTask(app, initiative, 'Stored');
    app.storage.maxTotalBytes = 0;
    await expect(createTask(app, initiative, 'Not stored')).rejects.toThrow(StorageError);
    expect(Object.values(app.getTables().task)).toMatchObject([{ title: 'Stored' }]);
  });

  test('corrupt entries cost only the cache and the affected command', async ({ org, app, initiative }) => {
    await waitUntilCached(app, initiative.id);
    app.network.setOnline(false);
    await createTask(app, initiative, 'Corrupted');
    await createTask(app, initiative, 'Intact');
    await app.getSession().closeSession();
    for (const [key, value] of app.storage.entries)
      if (!value.includes('Intact')) app.storage.entries.set(key, value.slice(0, -3));
    app.network.setOnline(true);
    await app.restartApp();
    await expect.poll(() => listTaskTitles(org)).toEqual(['Intact']);
    expect(app.messages).toEqual([expect.stringContaining('damaged')]);
  });

  test("30,000 viewed tasks stay within Android's limits, and the last Board opens offline", async ({
    server,
    org,
    app,
  }) => {
    let initiative;
    for (let index = 0; index < 15; index++) {
      initiative = await org.admin.createRecord('initiative');
      await sql`
        insert into tasks (org_id, initiative_id, title, status, position, created_by)
        select ${org.id}, ${initiative.id}, ${`Задача ${index}:`} || n, 'todo', n, ${org.admin.id} from generate_series(1, 2000) n`.execute(
        server.services.ownerDb,
      );
      (await app.openScope('task', { initiative_id: initiative.id }))();
    }
    await waitUntilCached(app, 'Задача 14:');
    expect(app.storage.countBytes()).toBeLessThan(4.5 * 2 ** 20);
    expect(
      Math.max(...[...app.storage.entries.values()].map((value) => Buffer.byteLength(value))),
    ).toBeLessThan(2 ** 20);

    app.network.setOnline(false);
    await app.restartApp();
    expect(
      Object.values(app.getTables().task).filter((task) => task.initiative_id === initiative.id),
    ).toHaveLength(2000);
    expect(Object.keys(app.getTables().initiative)).toHaveLength(16);
  });
});

describe('scopes', () => {
  test('a reconnect removes the records that left a scope while the app was offline', async ({
    org,
    app,
    initiative,
  }) => {
    const tasks = await Promise.all(
      ['Deleted', 'Reassigned', 'Retained'].map((title) =>
        org.admin.createRecord('task', { initiative_id: initiative.id, title, assignee_id: org.admin.id }),
      ),
    );
    await app.openScope('task', { assignee_id: org.admin.id });
    app.network.setOnline(false);
    await org.admin.deleteRecord('task', tasks[0].id);
    await org.admin.updateRecord('task', tasks[1].id, { assignee_id: null });
    app.network.setOnline(true);
    await expect.poll(() => Object.values(app.getTables().task)).toEqual([tasks[2]]);
  });

  test('a paginated scope keeps its loaded pages across a refetch', async ({ org, app }) => {
    await app.getSession().closeSession();
    for (const body of ['1', '2', '3', '4', '5']) await org.member.createRecord('post', { body });
    await app.restartApp();
    await app.getSession().synchronizeState();
    await app.openScope('post', {}, 2);
    await app.getSession().queries.loadNextPage(getQueryKey({ entityName: 'post', filter: {}, pageSize: 2 }));
    await app.getSession().synchronizeState();
    expect(Object.values(app.getTables().post).map(({ body }) => body)).toEqual(['5', '4', '3', '2']);
  });
});
