import { sortBy } from 'es-toolkit';
import { expectAccessible, getButton, getVisibleText, waitUntilCached } from './support/actions';
import { expect, test } from './support/fixtures';
import { startDrag, swipeElement } from './support/gestures';

async function createMeasuredIndicator(org) {
  const initiative = await org.leader.createRecord('initiative', { name: 'Procurement' });
  const indicator = await org.leader.createRecord('indicator', {
    initiative_id: initiative.id,
    name: 'Coverage',
  });
  await org.leader.createRecord('measurement', {
    indicator_id: indicator.id,
    value: 80,
    measured_on: '2020-06-01',
  });
  return { initiative, indicator };
}

test('widgets are added, dragged with touch and removed, and the order survives a restart', async ({
  openApp,
  org,
}) => {
  await createMeasuredIndicator(org);
  const page = await openApp(org.viewer, { hasTouch: true });
  const widgets = page.getByTestId('widget');
  const rows = page.getByTestId('widget-row');
  async function chooseKind(label: string) {
    await getButton(page, 'Add widget').click();
    await getButton(page, new RegExp(`^${label}:`)).click();
  }

  await expect(getVisibleText(page, 'Add your first widget')).toBeVisible();
  await chooseKind('KPI tile');
  await page.getByRole('radio', { name: 'Coverage' }).click();
  await chooseKind('Task counts');
  await getButton(page, /^One initiative/).click();
  await page.getByRole('radio', { name: 'Procurement' }).click();
  await chooseKind('Open issues');
  await getButton(page, /^Whole organisation/).click();
  await expect(widgets).toHaveText([/Coverage.*80% of target/, /Task counts.*Procurement/, /Open issues/]);

  const longPress = await startDrag(page, widgets.first(), {
    pointerType: 'touch',
    activeIndicator: rows.first(),
  });
  await longPress.releasePointer();
  await expectAccessible(page);
  const handles = page.getByTestId('drag-handle');
  await swipeElement(page, handles.first(), { y: 160 });
  await expect(rows).toHaveText([/Task counts/, /Open issues/, /KPI tile/]);
  await getButton(page, /^Actions for Open issues/).click();
  await getButton(page, 'Move up').click();
  await expect(rows).toHaveText([/Open issues/, /Task counts/, /KPI tile/]);
  await getButton(page, /^Remove Open issues/).click();
  await getButton(page, 'Undo').click();
  await getButton(page, /^Remove Task counts/).click();
  await getButton(page, 'Done').click();

  await expect
    .poll(async () => sortBy(await org.viewer.listRecords('widget'), ['position']).map(({ kind }) => kind))
    .toEqual(['open_issues', 'kpi_tile']);
  await page.reload();
  await expect(widgets).toHaveText([/Open issues/, /Coverage/]);
});

test('the starter set is live, opens its sources, reads offline and reports a deleted source', async ({
  openApp,
  org,
}) => {
  const { initiative, indicator } = await createMeasuredIndicator(org);
  const page = await openApp(org.viewer);
  const widgets = page.getByTestId('widget');
  await getButton(page, 'Use the starter set').click();
  await expect(widgets).toHaveText([
    /80% of target/,
    /Nothing open/,
    /Coverage/,
    /0To do/,
    /Nothing is overdue/,
  ]);

  await org.leader.createRecord('measurement', {
    indicator_id: indicator.id,
    value: 95,
    measured_on: '2020-07-01',
  });
  await org.leader.createRecord('issue', {
    initiative_id: initiative.id,
    title: 'Port strike',
    severity: 'critical',
  });
  await org.leader.createRecord('task', {
    initiative_id: initiative.id,
    title: 'Sign lease',
    due: '2020-02-01',
  });
  const expectedTexts = [/95% of target/, /1 critical/, /\+15 since 1 Jun 2020/, /1To do/, /Sign lease/];
  await expect(widgets).toHaveText(expectedTexts);
  await expectAccessible(page);

  await waitUntilCached(page, 'Sign lease');
  page.network.setOnline(false);
  await page.reload();
  await expect(widgets).toHaveText(expectedTexts);
  page.network.setOnline(true);
  await page.reload();

  for (const [index, path] of [
    [0, `/indicators/${indicator.id}`],
    [1, '/issues'],
    [4, '/task-list?due=overdue'],
  ] as const) {
    await widgets.nth(index).click();
    await expect(page).toHaveURL(path);
    await getButton(page, 'Back').click();
  }

  await org.leader.deleteRecord('indicator', indicator.id);
  await getButton(page, /^KPI tile This indicator was deleted/).click();
  await getButton(page, 'Remove').click();
  await expect(widgets).toHaveCount(4);
});

test('own figures leave out closed initiatives and follow a write queued offline', async ({
  openApp,
  org,
}) => {
  async function createOverdueTask(status) {
    const initiative = await org.leader.createRecord('initiative', { status });
    return org.leader.createRecord('task', {
      initiative_id: initiative.id,
      assignee_id: org.member.id,
      due: '2020-02-01',
      title: `Task of ${status}`,
    });
  }
  await createOverdueTask('active');
  await createOverdueTask('closed');
  for (const kind of ['task_counts', 'overdue'] as const) await org.member.createRecord('widget', { kind });
  const page = await openApp(org.member);
  const widgets = page.getByTestId('widget');
  await expect(widgets).toHaveText([/1To do.*0Done/, /Task of active/]);

  page.network.setOnline(false);
  await widgets.last().click();
  await getButton(page, /^Task of active/).click();
  await page.getByRole('radio', { name: 'Done' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(widgets).toHaveText([/0To do.*1Done/, /Nothing is overdue/]);
});
