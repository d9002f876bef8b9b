import { readFile } from 'node:fs/promises';
import {
  expectAccessible,
  getButton,
  getVisibleText,
  pickDate,
  selectMenuAction,
  selectOption,
  waitUntilCached,
} from './support/actions';
import { createBoard, getCard, insertTasks, listCardTitles } from './support/board';
import { expect, test } from './support/fixtures';

async function addCard(page, title) {
  await page.getByLabel('Card title').fill(title);
  await page.keyboard.press('Enter');
}

test('acceptance check 11: a new task is refused on the limited plan', async ({ openApp, org }) => {
  const board = await createBoard(org);
  await org.setPlan('limited');
  const page = await openApp(org.leader, { path: board.path });
  await getButton(page, 'Add a card to To do').click();
  await addCard(page, 'Refused');
  await expect(getVisibleText(page, 'Company subscription inactive')).toBeVisible();
  await expect(page.getByLabel('Card title')).toHaveValue('Refused');
  expect(await board.listTasks()).toEqual([]);
});

test('cards added and moved offline are pending, survive a restart and arrive once', async ({
  openApp,
  org,
}) => {
  const board = await createBoard(org, ['Stored']);
  const page = await openApp(org.leader, { path: board.path });
  await waitUntilCached(page, board.tasks[0].id);
  page.network.setOnline(false);
  await getButton(page, 'Add a card to To do').click();
  for (const title of ['First', 'Second']) {
    await addCard(page, title);
    await expect(getCard(page, title)).toContainText('pending');
    await expect(page.getByLabel('Card title')).toBeFocused();
    await expect(page.getByLabel('Card title')).toHaveValue('');
  }
  await selectMenuAction(page, 'Done', 'Move to: First');
  await selectMenuAction(page, 'One up', 'Move to: Second');
  await expect.poll(() => listCardTitles(page, 'todo')).toEqual(['Second', 'Stored']);

  await page.reload();
  await page.getByTestId('status-strip-done').click();
  await expect(getCard(page, 'First')).toBeInViewport({ ratio: 1 });
  await expect(getCard(page, 'First')).toContainText('pending');
  page.network.setOnline(true);
  await expect(getVisibleText(page, 'pending')).toHaveCount(0);
  await expect
    .poll(board.getStoredOrder)
    .toEqual({ todo: ['Second', 'Stored'], in_progress: [], blocked: [], done: ['First'] });
});

test('a move to Blocked offers an issue that is linked to the task', async ({ openApp, org }) => {
  const board = await createBoard(org, ['Sign contract']);
  const page = await openApp(org.leader, { path: board.path });
  await selectMenuAction(page, 'Blocked', 'Move to: Sign contract');
  await getButton(page.getByRole('alertdialog'), 'Raise issue').click();
  await expect(page).toHaveURL(
    `/issue-editor?initiativeId=${board.initiative.id}&taskId=${board.tasks[0].id}`,
  );
  await expect.poll(board.getStoredOrder).toMatchObject({ blocked: ['Sign contract'] });
});

test('search, filters and route parameters narrow the cards', async ({ openApp, org }) => {
  const field = await org.admin.createRecord('custom_field', {
    entity: 'task',
    label: 'Region',
    type: 'choice',
    options: ['North', 'South'],
  });
  const board = await createBoard(org, [
    { title: 'Prüfung', due: '2020-01-01' },
    { title: 'Assigned', assignee_id: org.member.id, due: '2020-01-01' },
    { title: 'Northern', custom: { [field.id]: 'North' } },
  ]);
  const milestone = await org.leader.createRecord('milestone', { initiative_id: board.initiative.id });
  for (const { id } of board.tasks.slice(1))
    await org.leader.updateRecord('task', id, { milestone_id: milestone.id });
  const page = await openApp(org.leader, { path: `${board.path}?milestoneId=${milestone.id}&due=overdue` });
  const expectTitles = (titles) => expect.poll(() => listCardTitles(page, 'todo')).toEqual(titles);
  await expectTitles(['Assigned']);
  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await expectTitles(['Assigned', 'Northern']);
  await selectOption(page, 'Region', 'North');
  await expectTitles(['Northern']);
  await getButton(page, 'Add a card to To do').click();
  await addCard(page, 'Added');
  await expectTitles(['Northern', 'Added']);

  await org.admin.updateRecord('custom_field', field.id, { archived: true });
  await expectTitles(['Assigned', 'Northern', 'Added']);
  await selectOption(page, 'Assignee', 'Test member');
  await expectTitles(['Assigned']);
  await getButton(page, 'Clear filters').click();
  await getButton(page, 'Search this board').click();
  await page.getByLabel('Search cards').fill('prufung');
  await expectTitles(['Prüfung']);
});

test('selected cards are assigned, rescheduled and moved together, and exported', async ({
  openApp,
  org,
}) => {
  const board = await createBoard(org, ['Alpha', 'Beta', 'Gamma']);
  const page = await openApp(org.leader, { path: board.path });
  async function selectCards() {
    await selectMenuAction(page, 'Select cards');
    for (const title of ['Gamma', 'Alpha']) await getCard(page, title).getByRole('checkbox').check();
  }
  await getButton(page, 'Filter').click();
  await selectCards();
  await expectAccessible(page);
  await getButton(page, 'Assign').click();
  await page.getByRole('radio', { name: 'Test member' }).click();
  await selectCards();
  await selectMenuAction(page, 'Pick a date', 'Reschedule');
  await pickDate(page, '2099-03-12');
  await selectCards();
  await selectMenuAction(page, 'In progress', 'Move');

  await expect.poll(board.getStoredOrder).toMatchObject({ todo: ['Beta'], in_progress: ['Alpha', 'Gamma'] });
  await getButton(page, 'Undo').click();
  await expect.poll(board.getStoredOrder).toMatchObject({ todo: ['Alpha', 'Beta', 'Gamma'] });
  const expectedValues = { assignee_id: org.member.id, due: '2099-03-12' };
  expect(await board.listTasks()).toMatchObject([
    expectedValues,
    { assignee_id: null, due: null },
    expectedValues,
  ]);

  const download = page.waitForEvent('download');
  await selectMenuAction(page, 'Export tasks (CSV)');
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Gamma');
});

test('selecting a whole column stops at 50 cards and says so', async ({ openApp, org, server }) => {
  const board = await createBoard(org);
  await insertTasks(server, board.initiative, 51);
  const page = await openApp(org.leader, { path: board.path });
  await selectMenuAction(page, 'Select cards');
  await getButton(page, 'Select all in To do').click();
  await expect(getVisibleText(page, 'At most 50 cards at a time')).toBeVisible();
  await selectMenuAction(page, 'Done', 'Move');
  await expect.poll(board.getStoredOrder).toMatchObject({ todo: ['Card 51'] });
});
