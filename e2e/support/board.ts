import type { Locator, Page } from '@playwright/test';
import { groupTasksByStatus } from '@throughline/domain/tasks';
import type { TestOrganisation, TestServer } from '@throughline/server/test/testServer';
import { mapValues } from 'es-toolkit';

/** Creates an initiative that `org.leader` owns, with one task for each title or set of values. */
export async function createBoard({ leader }: TestOrganisation, taskInputs: (string | object)[] = []) {
  const initiative = await leader.createRecord('initiative');
  const tasks = [];
  for (const input of taskInputs) {
    const values = typeof input === 'string' ? { title: input } : input;
    tasks.push(await leader.createRecord('task', { initiative_id: initiative.id, ...values }));
  }
  const listTasks = () => leader.listRecords('task', { initiative_id: initiative.id });
  return {
    initiative,
    tasks,
    path: `/initiatives/${initiative.id}/board`,
    listTasks,
    /** The titles that the server holds, by status and in order. */
    getStoredOrder: async () =>
      mapValues(groupTasksByStatus(await listTasks()), (column) => column.map(({ title }) => title)),
  };
}

/** Fills the To do column of an empty initiative with "Card 1" to "Card `taskCount`" in one statement. */
export async function insertTasks({ services }: TestServer, initiative, taskCount: number, values = {}) {
  const rows = Array.from({ length: taskCount }, (_, index) => ({
    org_id: initiative.org_id,
    initiative_id: initiative.id,
    created_by: initiative.owner_id,
    title: `Card ${index + 1}`,
    status: 'todo',
    position: index,
    ...values,
  }));
  await services.ownerDb.insertInto('tasks').values(rows).execute();
  await services.ownerDb
    .updateTable('initiatives')
    .set({ task_count: taskCount })
    .where('id', '=', initiative.id)
    .execute();
}

export function getCard(page: Page, title: string) {
  return page.getByTestId('task-card').filter({ has: page.getByText(title, { exact: true }) });
}

/** Returns the texts from top to bottom. A virtualised list recycles its elements, so document order differs. */
export function listTextsByPosition(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((element) => (element.querySelector('[dir=auto]') ?? element).textContent),
  );
}

/** Covers only the mounted cards. */
export function listCardTitles(page: Page, status: string) {
  return listTextsByPosition(page.getByTestId(`board-column-${status}`).getByTestId('task-card'));
}

/** Restores the network and foregrounds the app, which synchronises without waiting for its retry delay. */
export async function reconnectDevice(page) {
  page.network.setOnline(true);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
