import { expectAccessible, getButton, getVisibleText, pickDate } from './support/actions';
import { createBoard, getCard } from './support/board';
import { expect, test } from './support/fixtures';

async function createTask(org, values = {}) {
  const board = await createBoard(org, [{ title: 'Original', assignee_id: org.member.id, ...values }]);
  const [{ id }] = board.tasks;
  return { board, id, path: `/tasks/${id}`, getStoredTask: () => org.leader.getRecord('task', id) };
}

async function submitText(page, label, text) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  await page.keyboard.press('Enter');
}

async function renameTask(page, title) {
  await getButton(page, /^Title: /).click();
  await submitText(page, 'Title', title);
  await expect(getButton(page, `Title: ${title}`)).toBeVisible();
}

test('every field of a task and its checklist edit inline', async ({ openApp, org }) => {
  const { board, path, getStoredTask } = await createTask(org, { checklist: [{ text: 'Obsolete' }] });
  const milestone = await org.leader.createRecord('milestone', { initiative_id: board.initiative.id });
  const field = await org.admin.createRecord('custom_field', {
    entity: 'task',
    label: 'Region',
    type: 'choice',
    options: ['North'],
  });
  const page = await openApp(org.leader, { path });

  await getButton(page, /^Title: /).click();
  await submitText(page, 'Title', ' ');
  await expect(getVisibleText(page, 'This is required')).toBeVisible();
  await submitText(page, 'Title', 'Renamed');
  await getButton(page, 'Add a description').click();
  await page.getByRole('textbox', { name: 'Description' }).fill('Two\nlines');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await page.getByRole('radio', { name: 'In progress' }).click();
  for (const [property, option] of [
    [/^Assignee /, 'Test admin'],
    [/^Milestone /, 'Test milestone'],
    [/^Region/, 'North'],
  ]) {
    await getButton(page, property).click();
    await page.getByRole('dialog').getByRole('radio', { name: option }).click();
  }
  await getButton(page, /^Estimate /).click();
  await submitText(page, 'Estimated time', '1h30');

  await getButton(page, 'Add an item').click();
  await submitText(page, 'New checklist item', 'Draft');
  await page.getByRole('checkbox', { name: 'Draft' }).click();
  await getButton(page, 'Draft').click();
  await submitText(page, 'Checklist item', 'Final');
  await getButton(page, 'Remove Obsolete').click();
  await getButton(page.getByRole('alertdialog'), 'Remove').click();
  await expect.poll(getStoredTask).toMatchObject({
    title: 'Renamed',
    description: 'Two\nlines',
    status: 'in_progress',
    assignee_id: org.admin.id,
    milestone_id: milestone.id,
    estimate_hours: 1.5,
    custom: { [field.id]: 'North' },
    checklist: [{ text: 'Final', done: true }],
  });
  await page.getByRole('link', { name: 'Milestone: Test milestone' }).click();
  await expect(getCard(page, 'Renamed')).toContainText('1/1');
});

test('a viewer follows the trace to the decision and has no edit controls', async ({ openApp, org }) => {
  const { board, path } = await createTask(org, { checklist: [{ text: 'Item' }] });
  const decision = await org.leader.createRecord('decision', { initiative_ids: [board.initiative.id] });
  const page = await openApp(org.viewer, { path });
  await expect(page.getByRole('checkbox', { name: 'Item' })).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Done' })).toBeDisabled();
  await expect(
    getButton(page, /^(Title|Assignee|Due|Estimate|Add an item|Add a description|Remove|Log time)/),
  ).toHaveCount(0);
  await expectAccessible(page);
  await page.getByLabel('Decision: Test decision').click();
  await expect(page).toHaveURL(`/decisions/${decision.id}`);
});

test('a task is duplicated, and the copy is deleted after a confirmation', async ({ openApp, org }) => {
  const { board } = await createTask(org, { checklist: [{ text: 'Item', done: true }] });
  const page = await openApp(org.leader, { path: board.path });
  await getCard(page, 'Original').click();
  await expect(getButton(page, 'Title: Original')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Duplicate').click();
  await expect(getButton(page, 'Title: Original (copy)')).toBeVisible();
  await expect
    .poll(board.listTasks)
    .toMatchObject([
      { title: 'Original' },
      { title: 'Original (copy)', assignee_id: org.member.id, checklist: [{ text: 'Item', done: false }] },
    ]);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete task').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await expect(page).toHaveURL(board.path);
  await expect(page.getByTestId('task-card')).toHaveCount(1);
  await expect.poll(board.listTasks).toMatchObject([{ title: 'Original' }]);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a due date picked in ${timezoneId} stays the same date`, async ({ openApp, org }) => {
    const { board, getStoredTask } = await createTask(org, { status: 'done' });
    const page = await openApp(org.member, {
      path: board.path,
      timezoneId,
      beforeLoad: (newPage) => newPage.clock.setSystemTime('2027-01-07T12:00:00Z'),
    });
    await getCard(page, 'Original').click();
    await getButton(page, /^Due /).click();
    await getButton(page, /^Pick a date/).click();
    const patchRequest = page.waitForRequest(
      (request) => request.method() === 'PATCH' && request.url().includes('/tasks/'),
    );
    await pickDate(page, '2027-03-12');
    expect((await patchRequest).postDataJSON().due).toBe('2027-03-12');
    await expect.poll(getStoredTask).toMatchObject({ due: '2027-03-12' });

    await getButton(page, /^Due /).click();
    await getButton(page, /^Pick a date/).click();
    await expect(page.locator('input[type=date]')).toHaveValue('2027-03-12');
    await getButton(page, 'Close').click();
    await getButton(page, 'Back').click();
    await expect(getCard(page, 'Original')).toContainText('12 Mar');
  });
}

test.describe('two devices edit one task', () => {
  async function openDevices(openApp, org, path) {
    const pages = [await openApp(org.member, { path }), await openApp(org.leader, { path })];
    for (const page of pages) await expect(getButton(page, 'Title: Original')).toBeVisible();
    return pages;
  }

  test("a move made offline and the other device's title both survive", async ({ openApp, org }) => {
    const { path, getStoredTask } = await createTask(org);
    const [offlinePage, onlinePage] = await openDevices(openApp, org, path);
    offlinePage.network.setOnline(false);
    await offlinePage.getByRole('radio', { name: 'Done' }).click();
    await renameTask(onlinePage, 'Renamed');
    await expect.poll(getStoredTask).toMatchObject({ status: 'todo', title: 'Renamed' });
    offlinePage.network.setOnline(true);
    await expect.poll(getStoredTask).toMatchObject({ status: 'done', title: 'Renamed' });
    for (const page of [offlinePage, onlinePage]) {
      await expect(getButton(page, 'Title: Renamed')).toBeVisible();
      await expect(page.getByRole('radio', { name: 'Done' })).toBeChecked();
      await expect(page.getByText('was overwritten')).toHaveCount(0);
    }
  });

  for (const arrivalOrder of [
    ['Earlier', 'Later'],
    ['Later', 'Earlier'],
  ]) {
    test(`the earlier title loses with a toast when the writes arrive as ${arrivalOrder.join(', ')}`, async ({
      openApp,
      org,
    }) => {
      const { path, getStoredTask } = await createTask(org);
      const [earlierPage, laterPage] = await openDevices(openApp, org, path);
      const pagesByTitle = { Earlier: earlierPage, Later: laterPage };
      for (const [title, page] of Object.entries(pagesByTitle)) {
        page.network.setOnline(false);
        await renameTask(page, title);
      }
      for (const title of arrivalOrder) {
        pagesByTitle[title].network.setOnline(true);
        await pagesByTitle[title].waitForResponse(
          (response) => response.request().method() === 'PATCH' && response.url().endsWith(path),
        );
      }
      await expect(earlierPage.getByRole('status')).toContainText(
        /Your change to the title .* was overwritten/,
      );
      for (const page of [earlierPage, laterPage])
        await expect(getButton(page, 'Title: Later')).toBeVisible();
      await expect(laterPage.getByText('was overwritten')).toHaveCount(0);
      expect(await getStoredTask()).toMatchObject({ title: 'Later' });
    });
  }
});
