import { extractText } from 'unpdf';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { createUploadForm } from '../../../test/spreadsheets';

async function fetchPages(member, path) {
  const { body, headers } = await member.get(path);
  expect(headers.get('content-type')).toBe('application/pdf');
  const { text: pages } = await extractText(new Uint8Array(body));
  return pages.map((page) => page.replace(/\s+/g, ' '));
}

test('an initiative report has health reasons, the latest update, indicators, milestones and open issues', async ({
  org,
}) => {
  const { id } = await org.leader.createRecord('initiative', { name: 'ERP rollout' });
  const createChild = (entityName, values) =>
    org.leader.createRecord(entityName, { initiative_id: id, ...values });
  await createChild('task', { status: 'done' });
  await createChild('task', {});
  await createChild('milestone', { title: 'Pilot live', due: '2021-01-01' });
  await createChild('issue', { title: 'Data loss', severity: 'critical' });
  const resolvedIssue = await createChild('issue', { title: 'Old fault' });
  await org.leader.updateRecord('issue', resolvedIssue.id, { status: 'in_progress' });
  await org.leader.updateRecord('issue', resolvedIssue.id, { status: 'resolved', resolution: 'Fixed' });
  const indicator = await createChild('indicator', { name: 'Coverage' });
  await org.leader.createRecord('measurement', {
    indicator_id: indicator.id,
    value: 80,
    measured_on: '2026-01-01',
  });
  await createChild('post', { kind: 'status_update', body: 'First update' });
  await createChild('post', { kind: 'status_update', body: 'Second update' });
  await createChild('post', { body: 'Plain message' });

  const [page] = await fetchPages(org.viewer, `/reports/initiatives/${id}.pdf`);
  for (const expectedText of [
    'ERP rollout',
    'Off track',
    'Critical issue: Data loss',
    'Coverage is at 80% of target',
    '50% 1 of 2 tasks done',
    'Second update',
    'Target at least 100',
    'Pilot live',
    'Overdue',
    'Page 1 of 1',
  ]) {
    expect(page).toContain(expectedText);
  }
  expect(page).not.toMatch(/First update|Plain message|Old fault/);
});

test('accented, Greek and Cyrillic text prints; characters that the font lacks are replaced', async ({
  org,
}) => {
  const name = 'Łódź Cafe\u0301 Ψηφιακή Стратегия 🚀 数字化 plan';
  const { id } = await org.leader.createRecord('initiative', { name });
  const [page] = await fetchPages(org.viewer, `/reports/initiatives/${id}.pdf`);
  expect(page).toContain('Łódź Café Ψηφιακή Стратегия […] plan');
});

test('a decision report covers its linked initiatives, within the organisation', async ({ org, server }) => {
  const linked = await org.leader.createRecord('initiative', { name: 'Linked' });
  await org.leader.createRecord('initiative', { name: 'Unrelated' });
  const { id } = await org.leader.createRecord('decision', {
    rationale: 'Margins fell',
    initiative_ids: [linked.id],
  });
  const pages = await fetchPages(org.viewer, `/reports/decisions/${id}.pdf`);
  expect(pages).toEqual([
    expect.stringMatching(/Margins fell.*Linked/),
    expect.stringMatching(/Linked.*Page 2 of 2/),
  ]);
  expect(pages.join()).not.toContain('Unrelated');

  const { admin } = await server.createOrganisation();
  expect((await admin.get(`/reports/decisions/${id}.pdf`)).status).toBe(404);
  expect(await fetchPages(admin, '/reports/portfolio.pdf')).toEqual([
    expect.stringContaining('No initiatives yet'),
  ]);
});

test('a portfolio report names its filters, lists every match and details the first 100', async ({ org }) => {
  await org.admin.createRecord('initiative', { name: 'Excluded' });
  const rows = Array.from({ length: 101 }, (_, index) => `Plan-${index},2027-01-01,2099-01-01`);
  await org.leader.post('/imports/initiatives', createUploadForm(['Name,Start,End', ...rows].join('\n')));
  const pages = await fetchPages(org.viewer, `/reports/portfolio.pdf?status=draft&owner_id=${org.leader.id}`);
  expect(pages[0]).toMatch(/Status: Draft · Owner: Test leader.*the first 100/);
  expect(new Set(pages.join().match(/Plan-\d+/g)).size).toBe(101);
  expect(pages.filter((page) => page.includes('Latest status update'))).toHaveLength(100);
  expect(pages.join()).not.toContain('Excluded');
});
