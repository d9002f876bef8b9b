import { readFile } from 'node:fs/promises';
import {
  expectAccessible,
  getButton,
  getVisibleText,
  selectOption,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function createPortfolio({ admin, leader }) {
  const operations = await admin.createRecord('org_unit', { name: 'Operations' });
  const logistics = await admin.createRecord('org_unit', { name: 'Logistics', parent_id: operations.id });
  await admin.createRecord('initiative', { name: 'Archive move', status: 'closed' });
  await admin.createRecord('initiative', {
    name: 'Energy audit',
    org_unit_id: operations.id,
    budget: 100_000,
  });
  const { id } = await leader.createRecord('initiative', {
    name: 'Warehouse robots',
    org_unit_id: logistics.id,
    budget: 380_000,
  });
  await leader.createRecord('issue', { initiative_id: id, severity: 'critical' });
  await leader.createRecord('milestone', { initiative_id: id, due: '2024-03-01' });
  const task = await leader.createRecord('task', { initiative_id: id, status: 'done' });
  await leader.createRecord('time_entry', { task_id: task.id, work_date: '2024-03-04', hours: 12 });
}

test('the Portfolio lists the worst health first, and remembers and exports its filters', async ({
  openApp,
  org,
}) => {
  await createPortfolio(org);
  const page = await openApp(org.viewer, { path: '/portfolio' });
  const cards = page.getByTestId('initiative-card');
  await expect(cards).toContainText(['Warehouse robots', 'Energy audit', 'Archive move']);
  await expect(cards.first()).toContainText(
    /Off track.*Test leader · Logistics.*Active.*100%.*Status update due/,
  );
  await expect(getVisibleText(page, '3 initiatives · 1 on track · 1 off track · 1 closed')).toBeVisible();
  await expect(getButton(page, 'New initiative')).toBeHidden();
  await expectAccessible(page);

  await selectOption(page, 'Org unit', 'Operations');
  await expect(cards).toHaveText([/Warehouse robots/, /Energy audit/]);
  await selectOption(page, 'Health', 'Off track');
  await waitUntilCached(page, 'portfolioFilters');
  await page.reload();
  await expect(cards).toHaveText([/Warehouse robots/]);

  await getButton(page, 'More actions').click();
  await expect(getButton(page, 'Import initiatives')).toBeHidden();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export initiatives (CSV)').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.match(/Warehouse robots|Energy audit|Archive move/g)).toEqual(['Warehouse robots']);

  await selectOption(page, 'Owner', 'Test admin');
  await getButton(page, 'Clear filters').click();
  await expect(cards).toHaveCount(3);
});

test('a new initiative that the filters hide opens from its confirmation', async ({ openApp, org }) => {
  await org.leader.createRecord('initiative');
  const page = await openApp(org.leader, { path: '/portfolio' });
  await selectOption(page, 'Status', 'Active');
  await getButton(page, 'New initiative').click();
  await page.getByLabel('Name', { exact: true }).fill('Nordic launch');
  await getButton(page, 'Save').click();
  await getButton(page, 'Open').click();
  await expect(page.getByRole('heading', { name: 'Nordic launch' })).toBeVisible();
});

test('a unit totals its descendants and opens into their initiatives', async ({ openApp, org }) => {
  await createPortfolio(org);
  const page = await openApp(org.viewer, { path: '/portfolio?segment=units' });
  const rows = page.getByTestId('unit-row');
  await expect(rows).toHaveText([
    /^Operations.*2 initiatives · €0 of €480K spent · 12 h logged/,
    /Logistics.*1 initiative · €0 of €380K spent/,
    /^No org unit.*1 initiative/,
  ]);
  await expectAccessible(page);
  await getButton(page, 'Hide the units under Operations').click();
  await expect(rows).toHaveCount(2);
  await getButton(page, /^Operations/).click();
  await expect(page.getByTestId('initiative-card')).toHaveText([/Warehouse robots/, /Energy audit/]);
});

test('the Timeline pages through months and names late milestones', async ({ openApp, org }) => {
  await createPortfolio(org);
  const page = await openApp(org.viewer, { path: '/portfolio?segment=timeline' });
  await expect(getButton(page, /^Warehouse robots · Off track · 100%.*1 late milestone$/)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Later months').click();
  await expect(page.getByText('Today', { exact: true })).toBeHidden();
  await getButton(page, /Back to today/).click();
  await expect(page.getByText('Today', { exact: true })).toBeVisible();
});
