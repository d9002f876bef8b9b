import { MILLISECONDS_PER_DAY } from '@throughline/domain/dates';
import {
  expectAccessible,
  fillDateField,
  getButton,
  getVisibleText,
  selectMenuAction,
  selectOption,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';

const REALTIME_TIMEOUT = { timeout: 5000 };

function fillTextField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

test("a viewer's open decision follows the work that carries it out", async ({ openApp, org }) => {
  const leaderPage = await openApp(org.leader, { path: '/portfolio?segment=decisions' });
  await getButton(leaderPage, 'New decision').click();
  await getButton(leaderPage, 'Save').click();
  await expect(getVisibleText(leaderPage, 'This is required')).toBeVisible();
  await fillTextField(leaderPage, 'Title', 'Cut operating cost');
  await selectOption(leaderPage, 'Status', 'Approved');
  await selectOption(leaderPage, 'Sponsor', 'Test viewer');
  await fillDateField(leaderPage, 'Review date', '2099-03-31');
  await expectAccessible(leaderPage);
  await getButton(leaderPage, 'Save').click();

  await getButton(leaderPage, 'New initiative').click();
  await fillTextField(leaderPage, 'Name', 'Procurement savings');
  await fillTextField(leaderPage, 'Budget (EUR)', '480,000');
  await getButton(leaderPage, 'Save').click();
  await getButton(leaderPage, 'Open').click();
  await expect(getButton(leaderPage, 'Decision: Cut operating cost')).toBeVisible();
  await getButton(leaderPage, 'Add milestone').click();
  await fillTextField(leaderPage, 'Title', 'Contracts signed');
  await getButton(leaderPage, 'Save').click();
  await getButton(leaderPage, /^Contracts signed/).click();
  await getButton(leaderPage, 'Add a card to To do').click();
  for (const title of ['Shortlist suppliers', 'Negotiate rates']) {
    await fillTextField(leaderPage, 'Card title', title);
    await leaderPage.keyboard.press('Enter');
    await expect(getVisibleText(leaderPage, title)).toBeVisible();
  }
  await expect.poll(() => org.leader.listRecords('milestone')).toMatchObject([{ task_count: 2 }]);
  const [decision] = await org.leader.listRecords('decision');
  const [task] = await org.leader.listRecords('task');
  await org.leader.updateRecord('task', task.id, { assignee_id: org.member.id });

  const viewerPage = await openApp(org.viewer, { path: `/decisions/${decision.id}` });
  const rollup = viewerPage.getByTestId('rollup');
  await expect(rollup).toContainText('0 / 2');
  await expect(rollup).toContainText('Spend and budget leave out 1 draft.');
  await expect(getVisibleText(viewerPage, 'Sponsor: Test viewer · Review on 31 Mar 2099')).toBeVisible();
  await expect(getVisibleText(viewerPage, 'Approval recorded by Test leader')).toBeVisible();

  const memberPage = await openApp(org.member, { path: `/tasks/${task.id}` });
  await memberPage.getByRole('radio', { name: 'Done' }).click();
  await expect(rollup).toContainText('50%', REALTIME_TIMEOUT);
  await getButton(memberPage, 'Log time').click();
  await fillTextField(memberPage, 'Duration', '2:30');
  await getButton(memberPage, 'Save').click();
  await expect(rollup).toContainText('2.5 h', REALTIME_TIMEOUT);

  await expectAccessible(viewerPage);
  await getButton(viewerPage, 'More actions').click();
  await expect(getButton(viewerPage, 'Steering report (PDF)')).toBeVisible();
  await expect(getButton(viewerPage, /^(Edit|Delete|Link|New|Mark as) /)).toHaveCount(0);
  const download = viewerPage.waitForEvent('download');
  await getButton(viewerPage, 'Steering report (PDF)').click();
  expect((await download).suggestedFilename()).toMatch(/\.pdf$/);
});

test('the cause of a warning is two taps from the decision list', async ({ openApp, org }) => {
  const { createRecord, updateRecord } = org.leader;
  const decision = await createRecord('decision', { status: 'approved' });
  const initiative = await createRecord('initiative', { decision_ids: [decision.id], budget: 1000 });
  const parent = { initiative_id: initiative.id };
  const milestone = await createRecord('milestone', { ...parent, title: 'Pilot', due: '2024-03-01' });
  const task = await createRecord('task', {
    ...parent,
    title: 'Shortlist',
    status: 'blocked',
    milestone_id: milestone.id,
  });
  const issue = await createRecord('issue', { ...parent, severity: 'critical', owner_id: org.member.id });
  const kpi = await createRecord('indicator', { ...parent, name: 'Coverage' });
  const spend = await createRecord('indicator', { ...parent, kind: 'KFI', higher_is_better: false });
  await updateRecord('initiative', initiative.id, { spend_indicator_id: spend.id });
  await createRecord('measurement', { indicator_id: kpi.id, value: 80, measured_on: '2024-03-01' });
  await createRecord('measurement', { indicator_id: spend.id, value: 1250, measured_on: '2024-03-01' });
  const closedInitiative = await createRecord('initiative', {
    decision_ids: [decision.id],
    status: 'closed',
  });
  await createRecord('task', { initiative_id: closedInitiative.id, status: 'blocked' });

  const page = await openApp(org.viewer, { path: '/portfolio?segment=decisions' });
  await getButton(page, /^Test decision Off track/).click();
  const items = page.getByTestId('attention-item');
  await expect(items).toHaveCount(5);
  for (const [text, path] of [
    [/Critical issue.*Test member/, `/issues/${issue.id}`],
    ['Shortlist is blocked', `/tasks/${task.id}`],
    ['Coverage is at 80% of target', `/indicators/${kpi.id}`],
    [/Pilot is [\d,]+ days late/, `/initiatives/${initiative.id}/board?milestoneId=${milestone.id}`],
    ['Spend is €250 over budget', `/indicators/${spend.id}`],
  ]) {
    await items.filter({ hasText: text }).click();
    await expect(page).toHaveURL(path);
    await getButton(page, 'Back').click();
  }

  await updateRecord('task', task.id, { status: 'in_progress' });
  await expect(items).toHaveCount(4, REALTIME_TIMEOUT);
});

test('the alignment figures open their lists, and stay readable offline on a later day', async ({
  openApp,
  org,
}) => {
  const { createRecord } = org.leader;
  const served = await createRecord('decision', { title: 'One platform', status: 'approved' });
  await createRecord('decision', { title: 'Offer repairs', status: 'approved' });
  await createRecord('decision', { title: 'Second source', review_date: '2024-03-01' });
  for (const [name, decisionIds, hours] of [
    ['ERP rollout', [served.id], 6],
    ['Academy', [], 2],
  ]) {
    const { id } = await createRecord('initiative', { name, decision_ids: decisionIds });
    const task = await createRecord('task', { initiative_id: id });
    await createRecord('time_entry', { task_id: task.id, work_date: task.created_at.slice(0, 10), hours });
  }

  const page = await openApp(org.viewer, { path: '/portfolio?segment=decisions' });
  for (const [label, expected] of [
    [/^75% of the hours/, [/^One platform6 h75%/, /^Academy2 h25%/]],
    ['1 decision has no active initiative', [/^Offer repairs/]],
    ['1 initiative serves no decision', [/^Academy/]],
    ['1 decision is past its review date', [/^Second source/]],
  ]) {
    await getButton(page, label).click();
    await expect(getButton(page, /^(One platform|Offer repairs|Second source|ERP|Academy)/)).toHaveText(
      expected,
    );
    await expectAccessible(page);
    await getButton(page, 'Back').click();
  }
  await selectOption(page, 'Status', 'Proposed');
  await expect(page.getByTestId('decision-card')).toHaveText([/^Second source/]);
  await expectAccessible(page);

  await waitUntilCached(page, 'aligned_hours');
  page.network.setOnline(false);
  await page.clock.setSystemTime(Date.now() + 2 * MILLISECONDS_PER_DAY);
  await page.reload();
  await expect(getButton(page, /^75% of the hours/)).toBeVisible();
});

test('a decision is linked, approved and deleted offline', async ({ openApp, org }) => {
  const initiative = await org.admin.createRecord('initiative', { name: 'ERP rollout' });
  await org.admin.createRecord('task', { initiative_id: initiative.id, status: 'done' });
  const { id } = await org.leader.createRecord('decision');
  const page = await openApp(org.leader, { path: '/portfolio?segment=decisions' });
  await page.getByTestId('decision-card').click();
  await getButton(page, 'Link existing initiatives').click();
  await page.getByRole('checkbox', { name: 'ERP rollout' }).click();

  page.network.setOnline(false);
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('rollup')).toContainText('100%');
  await selectMenuAction(page, 'Mark as approved');
  await expect(getVisibleText(page, 'Approval recorded by Test leader')).toBeVisible();
  await expect(getVisibleText(page, 'pending')).toBeVisible();
  page.network.setOnline(true);
  await expect(getVisibleText(page, 'pending')).toBeHidden();
  expect(await org.leader.getRecord('decision', id)).toMatchObject({
    status: 'approved',
    initiative_ids: [initiative.id],
  });

  page.network.setOnline(false);
  await getButton(page, 'Edit decision').click();
  await getButton(page, 'Delete decision').click();
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await expect(getVisibleText(page, 'No decisions yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Initiatives' }).click();
  await expect(page.getByTestId('initiative-card')).toContainText('No decision');
  page.network.setOnline(true);
  await expect.poll(() => org.leader.listRecords('decision')).toEqual([]);
});
