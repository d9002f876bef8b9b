import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createRowsXml, createXlsx } from '@throughline/server/test/spreadsheets';
import { extractText } from 'unpdf';
import {
  expectAccessible,
  getButton,
  getVisibleText,
  selectMenuAction,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';

async function selectFile(page: Page, name: string, buffer: Buffer, buttonLabel = 'Choose a file') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonLabel).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function downloadFile(page: Page, actionLabel: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), selectMenuAction(page, actionLabel)]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test('a German Excel file is imported after answering the preview and correcting a column', async ({
  org,
  openApp,
}) => {
  const { id } = await org.leader.createRecord('initiative');
  const page = await openApp(org.leader, { path: `/initiatives/${id}/board` });
  await selectMenuAction(page, 'Import tasks');
  const text = 'Aufgabe;Termin;Wer\r\nPrüfung;03/04/2027;Test member\r\nAbnahme;05/04/2027;Nobody\r\n';
  await selectFile(page, 'plan.csv', Buffer.from(text, 'latin1'));
  await expect(getButton(page, 'Import')).toBeDisabled();

  await page.getByRole('checkbox', { name: 'Western European' }).click();
  await expect(getVisibleText(page, 'Check that this reads correctly: “Prüfung”')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Day first' }).click();
  await expect(getVisibleText(page, 'To do · Unassigned · 3 Apr 2027')).toBeVisible();
  await getButton(page, /^Wer .*Not imported/).click();
  await page.getByRole('radio', { name: 'Assignee' }).click();
  await expect(page.getByTestId('import-warning')).toContainText(/Row 3 · Wer.*“Nobody” matches no member/);
  await expectAccessible(page);
  expect(await org.leader.listRecords('task')).toEqual([]);

  await getButton(page, 'Import 2 tasks').click();
  await expect(getVisibleText(page, '2 tasks imported')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Prüfung')).toBeVisible();
  expect(await org.leader.listRecords('task', { assignee_id: org.member.id })).toMatchObject([
    { title: 'Prüfung', due: '2027-04-03' },
  ]);
});

test('an initiative workbook is imported once its problems are corrected', async ({ org, openApp }) => {
  const createWorkbook = (endDate: string) => {
    const rows = Array.from({ length: 60 }, (_, index) => [
      `Plan ${index}`,
      '2027-01-01',
      index ? '2099-01-01' : endDate,
    ]);
    return createXlsx({ Portfolio: createRowsXml([['Project', 'Start', 'End'], ...rows]) });
  };
  const page = await openApp(org.leader, { path: '/portfolio' });
  await getButton(page, 'Import initiatives').click();
  await selectFile(page, 'portfolio.xlsx', createWorkbook('').subarray(0, 100));
  await expect(page.getByRole('alert')).toContainText('This file is damaged');

  await selectFile(page, 'portfolio.xlsx', createWorkbook('2027-02-30'));
  await expect(page.getByTestId('import-error')).toContainText(
    /Row 2 · End.*“2027-02-30” is not a valid date/,
  );
  await expect(getButton(page, 'Import')).toBeDisabled();

  await selectFile(page, 'portfolio.xlsx', createWorkbook('2099-02-28'), 'Change file');
  await getButton(page, 'Import 60 initiatives').click();
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'Plan 0')).toBeVisible();
});

test("a task export follows the device's region", async ({ org, openApp }) => {
  const { id } = await org.leader.createRecord('initiative', { name: 'ERP' });
  await org.leader.createRecord('task', { initiative_id: id, title: '=Prüfung', estimate_hours: 1.5 });
  const page = await openApp(org.viewer, { path: `/initiatives/${id}/board`, locale: 'de-DE' });
  const { name, content } = await downloadFile(page, 'Export tasks (CSV)');
  expect(name).toMatch(/^erp-tasks-[\d-]+\.csv$/);
  expect(content.toString()).toContain("\r\n'=Prüfung;;To do;;;1,5;");
});

test('the steering report follows the filters, shows progress and names a failure', async ({
  org,
  openApp,
}) => {
  await org.leader.createRecord('initiative', { name: 'Running plan' });
  await org.leader.createRecord('initiative', { name: 'Drafted plan', status: 'draft' });
  const page = await openApp(org.viewer, { path: '/portfolio' });
  await selectOption(page, 'Status', 'Active');
  const { content } = await downloadFile(page, 'Steering report (PDF)');
  const { text } = await extractText(new Uint8Array(content), { mergePages: true });
  expect(text).toContain('Running plan');
  expect(text).not.toContain('Drafted plan');
  await expect(getVisibleText(page, 'Preparing the report…')).toBeHidden();

  // The server refuses the added filter, as it does for a unit that was deleted after it was chosen.
  await page.route(
    '**/reports/portfolio.pdf*',
    async (route) => {
      await expect(getVisibleText(page, 'Preparing the report…')).toBeVisible();
      await route.continue({ url: `${route.request().url()}&org_unit_id=${org.id}` });
    },
    { times: 1 },
  );
  await selectMenuAction(page, 'Steering report (PDF)');
  await expect(getVisibleText(page, 'That org unit no longer exists.')).toBeVisible();

  page.network.setOnline(false);
  await selectMenuAction(page, 'Steering report (PDF)');
  await expect(getVisibleText(page, /^Cannot reach the server/)).toBeVisible();
});

test('the limited plan refuses an import before a file is chosen', async ({ org, openApp }) => {
  await org.setPlan('limited');
  const page = await openApp(org.leader, { path: '/import' });
  await getButton(page, 'Choose a file').click();
  await expect(getVisibleText(page, 'Company subscription inactive')).toBeVisible();
});
