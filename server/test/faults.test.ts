import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { delay, range } from 'es-toolkit';
import { beforeAll, expect, onTestFinished } from 'vitest';
import which from 'which';
import { createApiClient } from './apiClient';
import { createTemporaryDatabase } from './databases';
import { test } from './fixtures';
import { startNetworkProxy } from './networkProxy';
import { createRouteCases, sendRouteCase } from './routeCases';
import { startServerProcess } from './serverProcess';
import { TEST_SETTINGS } from './testServer';

const runCommand = promisify(execFile);

beforeAll(() => runCommand(process.execPath, ['build.js'], { cwd: 'server' }));

async function startProductionServer(databaseUrl) {
  const serverProcess = await startServerProcess(['server/dist/main.js'], {
    ...TEST_SETTINGS,
    DATABASE_URL: databaseUrl,
  });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

/** Creates tasks from four concurrent writers until `stopWriters` is called. */
function startWriters(client, initiativeId) {
  const state = { isRunning: true, acknowledgedIds: [], statuses: new Set() };
  const writers = range(4).map(async () => {
    while (state.isRunning) {
      const response = await client
        .post('/tasks', { initiative_id: initiativeId, title: 'Task' })
        .catch(() => null);
      state.statuses.add(response?.status);
      if (response?.status === 201) state.acknowledgedIds.push(response.body.id);
      else await delay(20);
    }
  });
  return Object.assign(state, {
    stopWriters() {
      state.isRunning = false;
      return Promise.all(writers);
    },
  });
}

async function expectTasksStored(org, initiativeId, expectedIds) {
  const storedIds = (await org.admin.listRecords('task')).map(({ id }) => id);
  expect(storedIds).toEqual(expect.arrayContaining(expectedIds));
  expect((await org.admin.getRecord('initiative', initiativeId)).task_count).toBe(storedIds.length);
}

test('a missing setting is named', async () => {
  await expect(
    runCommand(process.execPath, ['server/dist/main.js'], { env: TEST_SETTINGS }),
  ).rejects.toMatchObject({ code: 1, stderr: 'invalid settings: DATABASE_URL is required\n' });
});

test('three processes start together on an empty database and shut down cleanly', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const serverProcesses = await Promise.all(range(3).map(() => startProductionServer(database.url)));
  expect(await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop()))).toEqual([0, 0, 0]);
});

test('SIGKILL during writes loses no acknowledged write', async ({ server, org }) => {
  const { id } = await org.admin.createRecord('initiative');
  const serverProcess = await startProductionServer(server.services.config.DATABASE_URL);
  const writers = startWriters(createApiClient(serverProcess.url, org.admin.accessToken), id);
  await expect.poll(() => writers.acknowledgedIds.length).toBeGreaterThan(30);
  await serverProcess.stop('SIGKILL');
  await writers.stopWriters();
  await org.admin.createRecord('task', { initiative_id: id });
  await expectTasksStored(org, id, writers.acknowledgedIds);
});

test('a server answers 503 while the database is away, then recovers with its event relay', async ({
  server,
  org,
}) => {
  const { id } = await org.admin.createRecord('initiative');
  const databaseUrl = new URL(server.services.config.DATABASE_URL);
  const databaseLink = await startNetworkProxy(Number(databaseUrl.port || 5432), databaseUrl.hostname);
  onTestFinished(databaseLink.close);
  databaseUrl.host = `127.0.0.1:${databaseLink.port}`;
  const serverProcess = await startProductionServer(databaseUrl.href);
  const client = createApiClient(serverProcess.url, org.admin.accessToken);
  const { listPayloads } = await client.connectSocket();

  for (const outageCount of [1, 2, 3]) {
    const writers = startWriters(client, id);
    await expect.poll(() => writers.acknowledgedIds.length).toBeGreaterThan(10);
    databaseLink.setOnline(false);
    await expect.poll(() => writers.statuses.has(503)).toBe(true);
    expect((await client.get('/health')).body.code).toBe('service_unavailable');
    await writers.stopWriters();
    expect(writers.statuses).toEqual(new Set([201, 503]));
    databaseLink.setOnline(true);
    await expect.poll(() => listPayloads('resync')).toHaveLength(outageCount);
    await expectTasksStored(org, id, writers.acknowledgedIds);
  }

  const relayedTask = await org.admin.createRecord('task', { initiative_id: id });
  await expect.poll(() => listPayloads('task.changed').at(-1)).toEqual(relayedTask);
  expect(await serverProcess.stop()).toBe(0);
});

test('concurrent moves, time entries, submissions and deletions produce no deadlock', async ({ org }) => {
  const { admin, leader, member } = org;
  const initiatives = [await leader.createRecord('initiative'), await leader.createRecord('initiative')];
  const milestones = await Promise.all(
    initiatives.map(({ id }) => leader.createRecord('milestone', { initiative_id: id })),
  );
  const tasks = await Promise.all(
    range(24).map((index) =>
      leader.createRecord('task', {
        initiative_id: initiatives[index % 2].id,
        milestone_id: milestones[index % 2].id,
        assignee_id: member.id,
      }),
    ),
  );
  const responses = await Promise.all(
    tasks.flatMap((task, index) => [
      member.post('/time-entries', { task_id: task.id, work_date: '2027-01-05', hours: 0.5 }),
      member.patch(
        `/tasks/${task.id}`,
        { status: 'done', after_task_id: tasks.at(index - 2).id },
        { 'Idempotency-Key': randomUUID() },
      ),
      leader.patch(`/tasks/${tasks.at(index - 1).id}`, { title: `Title ${index}` }),
      leader.post('/comments', { target_type: 'task', target_id: task.id, body: 'Comment' }),
      admin.patch(`/initiatives/${task.initiative_id}`, { budget: index }),
      ...(index % 3 === 0 ? [admin.delete(`/tasks/${tasks.at(index - 1).id}`)] : []),
      ...(index === 10 ? [admin.delete(`/milestones/${milestones[1].id}`)] : []),
      ...(index === 16
        ? [
            member.post('/timesheet-submissions', { week_start: '2027-01-04' }),
            member.post('/notifications/mark-all-read'),
          ]
        : []),
      ...(index === 20 ? [admin.delete(`/initiatives/${initiatives[0].id}`)] : []),
    ]),
  );
  expect(
    responses.filter(
      ({ status, body }) => status >= 300 && !['not_found', 'week_locked'].includes(body.code),
    ),
  ).toEqual([]);
});

// A machine that only connects to PostgreSQL may lack its client programs.
test.runIf(process.env.CI || which.sync('pg_dump', { nothrow: true }))(
  'pg_dump and a restore give a working system, images included',
  async ({ server, org }) => {
    const cases = await createRouteCases(org);
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);
    const dump = await runCommand('pg_dump', ['--format=custom', server.services.config.DATABASE_URL], {
      encoding: 'buffer',
      maxBuffer: Infinity,
    });
    const restore = runCommand('pg_restore', ['--no-owner', '--no-acl', '--dbname', database.url]);
    restore.child.stdin.end(dump.stdout);
    await restore;

    const { url } = await startProductionServer(database.url);
    const { body: tokens } = await createApiClient(url).post('/auth/signin', {
      email: org.admin.email,
      password: org.admin.password,
    });
    const client = createApiClient(url, tokens.access_token);
    for (const route of ['GET /images/{id}', 'GET /tasks', 'GET /initiatives', 'GET /search']) {
      expect((await sendRouteCase(client, route, cases[route])).body, route).toEqual(
        (await sendRouteCase(org.admin, route, cases[route])).body,
      );
    }
    for (const [route, routeCase] of Object.entries(cases))
      expect((await sendRouteCase(client, route, routeCase)).status, route).toBeLessThan(300);
  },
);
