import { getButton, getVisibleText, pickDate, selectMenuAction } from './support/actions';
import { createBoard, getCard, reconnectDevice } from './support/board';
import { expect, test } from './support/fixtures';

async function createTask(org, values = {}) {
  const board = await createBoard(org, [{ title: 'Original', assignee_id: org.member.id, ...values }]);
  const [{ id }] = board.tasks;
  return { board, path: `/tasks/${id}`, getStoredTask: () => org.leader.getRecord('task', id) };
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
  await page.getByLabel('Decision: Test decision').click();
  await expect(page).toHaveURL(`/decisions/${decision.id}`);
});

test('a task is duplicated, and the copy is deleted after a confirmation', async ({ openApp, org }) => {
  const { board, path } = await createTask(org, { checklist: [{ text: 'Item', done: true }] });
  const page = await openApp(org.leader, { path });
  await selectMenuAction(page, 'Duplicate');
  await expect(getButton(page, 'Title: Original (copy)')).toBeVisible();
  await expect
    .poll(board.listTasks)
    .toMatchObject([
      { title: 'Original' },
      { title: 'Original (copy)', assignee_id: org.member.id, checklist: [{ text: 'Item', done: false }] },
    ]);

  await selectMenuAction(page, 'Delete task');
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await expect(page).toHaveURL(path);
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

test('two devices edit one task', async ({ openApp, org }) => {
  const { path, getStoredTask } = await createTask(org, { checklist: [{ text: 'Item' }] });
  const pages = await Promise.all([openApp(org.member, { path }), openApp(org.leader, { path })]);
  const [earlierPage, laterPage] = pages;
  async function expectTitle(title) {
    await expect.poll(getStoredTask).toMatchObject({ title });
    for (const page of pages) await expect(getButton(page, `Title: ${title}`)).toBeVisible();
  }
  async function expectOverwriteToast(fieldLabel) {
    await expect(earlierPage.getByRole('status')).toContainText(
      new RegExp(`Your change to the ${fieldLabel} .* was overwritten`),
    );
    expect(await laterPage.getByText('was overwritten').count()).toBe(0);
    await getButton(earlierPage, 'Dismiss').click();
    await expect(earlierPage.getByText('was overwritten')).toBeHidden();
  }
  await expectTitle('Original');

  await test.step("a move made offline and the other device's title both survive", async () => {
    earlierPage.network.setOnline(false);
    await earlierPage.getByRole('radio', { name: 'Done' }).click();
    await renameTask(laterPage, 'Renamed');
    await expect.poll(getStoredTask).toMatchObject({ status: 'todo', title: 'Renamed' });
    await reconnectDevice(earlierPage);
    await expectTitle('Renamed');
    for (const page of [laterPage, earlierPage]) {
      await expect(page.getByRole('radio', { name: 'Done' })).toBeChecked();
      expect(await page.getByText('was overwritten').count()).toBe(0);
    }
  });

  for (const [arrival, arrivalOrder] of Object.entries({ first: pages, last: pages.toReversed() })) {
    await test.step(`the earlier title loses with a toast when it arrives ${arrival}`, async () => {
      for (const page of pages) page.network.setOnline(false);
      await renameTask(earlierPage, `Earlier ${arrival}`);
      await renameTask(laterPage, `Later ${arrival}`);
      for (const page of arrivalOrder) {
        await Promise.all([
          page.waitForResponse(
            (response) => response.request().method() === 'PATCH' && response.url().endsWith(path),
          ),
          reconnectDevice(page),
        ]);
      }
      await expectOverwriteToast('title');
      await expectTitle(`Later ${arrival}`);
    });
  }

  await test.step('a checklist editor that was opened before a rename overwrites it with a toast', async () => {
    for (const page of pages) await getButton(page, 'Item').click();
    await submitText(earlierPage, 'Checklist item', 'Earlier');
    await expect(laterPage.getByText('“Item” → “Earlier”')).toBeVisible();
    await submitText(laterPage, 'Checklist item', 'Later');
    await expectOverwriteToast('checklist');
  });
});
