import { randomUUID } from 'node:crypto';
import { test } from '@throughline/server/test/fixtures';
import { delay, keyBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { startHeadlessApp } from './headlessApp';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 12);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const SCOPED_ENTITIES = ['task', 'comment', 'time_entry'];

async function openScopes(app, initiativeId) {
  for (const entityName of SCOPED_ENTITIES)
    await app.openScope(entityName, entityName === 'comment' ? {} : { initiative_id: initiativeId });
}

/** Each write carries a unique `text`. An operation that adds something returns the id of its task. */
const WRITES = {
  createTask: ({ writes, initiativeId, text }) =>
    writes.createRecord('task', { initiative_id: initiativeId, title: text }),
  addComment: ({ writes, task, text }) =>
    writes
      .createRecord('comment', { target_type: 'task', target_id: task.id, body: text })
      .then(() => task.id),
  logTime: ({ writes, task, text }) =>
    writes
      .createRecord('time_entry', { task_id: task.id, work_date: '2027-01-04', hours: 1 / 3, note: text })
      .then(() => task.id),
  addChecklistItem: ({ writes, task, text }) => writes.addChecklistItem(task.id, text).then(() => task.id),
  editDescription: ({ writes, task, text }) => writes.updateRecord('task', task.id, { description: text }),
  moveTask: ({ writes, task, tasks, amount }) =>
    writes.updateRecord('task', task.id, {
      status: ['todo', 'blocked', 'done'][amount % 3],
      after_task_id: tasks[amount % 5]?.id ?? null,
    }),
  deleteTask: ({ writes, task, amount }) => amount % 3 === 0 && writes.deleteRecord('task', task.id),
};

const FAULTS = {
  goOffline: ({ app }) => app.network.setOnline(false),
  goOnline: ({ app }) => app.network.setOnline(true),
  restartApp: ({ app, initiativeId }) => app.restartApp().then(() => openScopes(app, initiativeId)),
  loseResponse: ({ app }) => void app.faults.lostResponseCount++,
  duplicateRequest: ({ app }) => void app.faults.duplicateRequestCount++,
  reorderEvents: ({ app }) => void app.faults.eventDelaysMs.push(150, 80, 0, 120, 40),
  skewClock: ({ app, amount }) => void (app.faults.clockSkewMs = (amount - 50) * 30 * 60_000),
  saveCache: ({ app }) =>
    [false, true].forEach((isForeground) => app.getSession().setForeground(isForeground)),
  pause: ({ amount }) => delay(amount / 2),
};

const stepArbitrary = fc.record({
  appIndex: fc.nat(2),
  operation: fc.constantFrom(...Object.keys(WRITES), ...Object.keys(WRITES), ...Object.keys(FAULTS)),
  amount: fc.nat(100),
});

async function runSchedule(apps, initiativeId, steps) {
  const additions = [];
  for (const { appIndex, operation, amount } of steps) {
    const app = apps[appIndex];
    const tasks = Object.values(app.getTables().task);
    // An app that restarted offline before its first cache save shows no screen to write from.
    if (operation in WRITES && (tasks.length === 0 || !app.getState().session.account)) continue;
    const text = randomUUID();
    const input = {
      app,
      writes: app.getSession().writes,
      initiativeId,
      tasks,
      task: tasks[amount % tasks.length],
      amount,
      text,
    };
    const taskId = await { ...WRITES, ...FAULTS }[operation](input);
    if (taskId) additions.push({ taskId, text });
  }
  return additions;
}

async function drainQueues(apps) {
  for (const app of apps) {
    app.faults.lostResponseCount = 0;
    app.network.setOnline(true);
  }
  await Promise.all(apps.map((app) => app.getSession().synchronizeState()));
  await expect.poll(() => apps.flatMap((app) => app.getState().queue.pending)).toEqual([]);
}

test(
  'three apps converge on the server state, with no write lost or applied twice',
  { timeout: SCHEDULE_COUNT * 20_000 },
  async ({ server }) => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 20, maxLength: 50 }),
      async (steps) => {
        const org = await server.createOrganisation();
        const { admin } = org;
        const { id: initiativeId } = await admin.createRecord('initiative');
        for (const title of ['First', 'Second', 'Third'])
          await admin.createRecord('task', { initiative_id: initiativeId, title });
        const members = [admin, await org.addMember('admin'), await org.addMember('admin')];
        const apps = await Promise.all(members.map(({ tokens }) => startHeadlessApp(server.url, tokens)));
        try {
          await Promise.all(apps.map((app) => openScopes(app, initiativeId)));
          const additions = await runSchedule(apps, initiativeId, steps);
          await drainQueues(apps);

          const stored = {};
          for (const entityName of [...SCOPED_ENTITIES, 'initiative', 'activity_event']) {
            stored[entityName] = await admin.listRecords(entityName, { initiative_id: initiativeId });
          }
          for (const app of apps) {
            for (const entityName of [...SCOPED_ENTITIES, 'initiative']) {
              await expect
                .poll(() => app.getTables()[entityName])
                .toEqual(keyBy(stored[entityName], ({ id }) => id));
            }
            // The only legitimate refusal is a write to a task that another app deleted.
            expect(app.getState().queue.failed.filter(({ error }) => error.code !== 'not_found')).toEqual([]);
          }

          const storedTexts = [
            ...stored.task.flatMap((task) => [task.title, ...task.checklist.map((item) => item.text)]),
            ...stored.comment.map((comment) => comment.body),
            ...stored.time_entry.map((entry) => entry.note),
          ];
          const deletedIds = stored.activity_event
            .filter(({ action }) => action === 'delete')
            .map((event) => event.entity_id);
          for (const { text } of additions.filter(({ taskId }) => !deletedIds.includes(taskId))) {
            expect(storedTexts.filter((storedText) => storedText === text)).toHaveLength(1);
          }
          const appliedDescriptions = stored.activity_event.flatMap(
            ({ changes }) => changes.description?.new || [],
          );
          expect(new Set(appliedDescriptions).size).toBe(appliedDescriptions.length);
          expect(stored.initiative[0].task_count).toBe(stored.task.length);
          expect(stored.initiative[0].logged_hours).toBeCloseTo(
            sumBy(stored.time_entry, ({ hours }) => hours),
          );
        } finally {
          await Promise.all(apps.map((app) => app.close()));
        }
      },
    );
    await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SEED, endOnFailure: true });
  },
);
