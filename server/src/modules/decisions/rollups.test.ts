import { addDays } from '@throughline/domain/dates';
import { getEntityDefinition, INITIATIVE_STATUSES, TASK_STATUSES } from '@throughline/domain/entities';
import { sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures';

const CURRENT_DATE = '2024-03-13';

const dates = fc.constantFrom(-9, -1, 0, 1).map((dayCount) => addDays(CURRENT_DATE, dayCount));
const amounts = fc.constantFrom(-20, 0, 80, 100, 120.5);
const hours = fc.constantFrom(1 / 3, 0.5, 2);
/** Resolved when the write is sent: a `*_id` index within the write's initiative, `*_ids` indexes in the organisation. */
const index = fc.nat(5);
const indexes = fc.array(index, { maxLength: 3 });

/** The fields that writes vary. */
const FIELD_ARBITRARIES = {
  decision: { initiative_ids: indexes },
  initiative: {
    status: fc.constantFrom(...INITIATIVE_STATUSES),
    end_date: fc.oneof(dates, fc.constant('2099-12-31')),
    budget: fc.constantFrom(null, 0, 90.25),
    decision_ids: indexes,
  },
  milestone: { due: dates, done: fc.boolean() },
  task: {
    status: fc.constantFrom(...TASK_STATUSES),
    due: fc.option(dates),
    estimate_hours: fc.option(hours),
    milestone_id: fc.option(index),
  },
  time_entry: { work_date: dates, hours },
  issue: { severity: fc.constantFrom('high', 'critical'), task_id: fc.option(index) },
  indicator: { kind: fc.constantFrom('KPI', 'KFI'), target: amounts, higher_is_better: fc.boolean() },
  measurement: { value: amounts, measured_on: dates },
};

/** The further fields that a create requires. */
const CREATE_VALUES = {
  decision: { title: 'Decision' },
  initiative: { name: 'Initiative', start_date: '2020-01-01' },
  milestone: { title: 'Milestone', initiative_id: 0 },
  task: { title: 'Task', initiative_id: 0 },
  time_entry: { task_id: 1 },
  issue: { title: 'Issue', initiative_id: 0 },
  indicator: { name: 'Indicator', initiative_id: 0 },
  measurement: { indicator_id: 1 },
};

function createWriteArbitrary(method, entityName, values) {
  return fc.record({
    method: fc.constant(method),
    entityName: fc.constant(entityName),
    // Most writes share one initiative, so that they interact; deleting it ends that, and is drawn less often.
    initiativeIndex:
      method === 'DELETE' && entityName === 'initiative'
        ? fc.constantFrom(1, 1, 1, 0)
        : fc.constantFrom(0, 0, 0, 1),
    index,
    values,
    sortKey: fc.nat(),
  });
}

const issueMoves = fc.record({
  status: fc.constantFrom('open', 'in_progress', 'resolved'),
  resolution: fc.constant('Fixed'),
});
const writeArbitraries = [
  ...Object.entries(FIELD_ARBITRARIES).flatMap(([entityName, fields]) => {
    const createValues = fc.record(fields).map((values) => ({ ...CREATE_VALUES[entityName], ...values }));
    return [
      createWriteArbitrary('POST', entityName, createValues),
      createWriteArbitrary('PATCH', entityName, fc.record(fields, { requiredKeys: [] })),
      createWriteArbitrary('DELETE', entityName, fc.constant(undefined)),
    ];
  }),
  createWriteArbitrary('PATCH', 'initiative', fc.record({ spend_indicator_id: fc.option(index) })),
  createWriteArbitrary('PATCH', 'issue', issueMoves),
];

/** Up to three writes of every kind, in any order. */
const writeSequences = fc
  .tuple(...writeArbitraries.map((write) => fc.array(write, { maxLength: 3 })))
  .map((writeGroups) => sortBy(writeGroups.flat(), ['sortKey']));

async function readRows(server, orgId) {
  const rows = {};
  for (const entityName of ['decision_link', ...Object.keys(FIELD_ARBITRARIES)]) {
    const table = entityName === 'decision_link' ? 'decision_links' : getEntityDefinition(entityName).table;
    const query = server.services.ownerDb.selectFrom(table).selectAll().where('org_id', '=', orgId);
    rows[entityName] = sortBy(await query.execute(), ['created_at', 'id']);
  }
  return rows;
}

/** Sends `write` unless a record that it needs is missing, and returns whether it was sent. A rule may refuse it. */
async function sendWrite(client, rows, write) {
  const pickId = (records, recordIndex) => records[recordIndex % records.length]?.id;
  const initiativeId = pickId(rows.initiative, write.initiativeIndex);
  const resolveId = (entityName, recordIndex) =>
    entityName === 'initiative'
      ? initiativeId
      : pickId(
          rows[entityName].filter((row) => (row.initiative_id ?? initiativeId) === initiativeId),
          recordIndex,
        );
  const entries = Object.entries(write.values ?? {}).map(([field, value]) => {
    const entityName = field.replace(/^spend_|_ids?$/g, '');
    if (field.endsWith('_ids')) return [field, value.flatMap((item) => pickId(rows[entityName], item) ?? [])];
    return [field, field.endsWith('_id') && value !== null ? resolveId(entityName, value) : value];
  });
  const recordId = write.method === 'POST' ? null : resolveId(write.entityName, write.index);
  if (recordId === undefined || entries.some(([, value]) => value === undefined)) return false;
  const path = getEntityDefinition(write.entityName).path + (recordId ? `/${recordId}` : '');
  const { status, body } = await client.sendRequest(
    write.method,
    path,
    write.values && Object.fromEntries(entries),
  );
  expect([200, 201, 204, 400, 422], JSON.stringify(body)).toContain(status);
  return true;
}

// The recomputation below restates the rules from the rows, and shares no code with the server.

const filterRows = (rows, field, id) => rows.filter((row) => row[field] === id);
const sumMinutesAsHours = (rows, field = 'minutes') => sumBy(rows, (row) => row[field] ?? 0) / 60;
const isOpenIssue = ({ status }) => status === 'open' || status === 'in_progress';

function countTasks(tasks) {
  return { task_count: tasks.length, done_task_count: filterRows(tasks, 'status', 'done').length };
}

function recomputeWork(rows, initiativeIds) {
  const isIncluded = (row) => initiativeIds.includes(row.initiative_id);
  const counts = countTasks(rows.task.filter(isIncluded));
  return {
    ...counts,
    progress: Math.round((100 * counts.done_task_count) / counts.task_count) || 0,
    logged_hours: sumMinutesAsHours(rows.time_entry.filter(isIncluded)),
  };
}

function findLatestValue(rows, indicatorId) {
  const measurements = filterRows(rows.measurement, 'indicator_id', indicatorId);
  return sortBy(measurements, ['measured_on', 'sequence_number']).at(-1)?.value ?? null;
}

function recomputeInitiative(rows, { id, status, end_date: endDate, spend_indicator_id: spendIndicatorId }) {
  const listChildren = (entityName) => filterRows(rows[entityName], 'initiative_id', id);
  const tasks = listChildren('task');
  const overdueCount = tasks.filter(
    (task) => task.status !== 'done' && task.due && task.due < CURRENT_DATE,
  ).length;
  const missedKpis = filterRows(listChildren('indicator'), 'kind', 'KPI').filter((kpi) => {
    const value = findLatestValue(rows, kpi.id);
    return value !== null && (kpi.higher_is_better ? value < kpi.target : value > kpi.target);
  });
  const redReasons = filterRows(listChildren('issue'), 'severity', 'critical')
    .filter(isOpenIssue)
    .map((issue) => ({ code: 'critical_issue', target_id: issue.id }));
  if (endDate < CURRENT_DATE && status !== 'closed') redReasons.push({ code: 'end_date_passed' });
  const amberReasons = missedKpis.map((kpi) => ({ code: 'kpi_missed', target_id: kpi.id }));
  if (overdueCount * 5 > tasks.length) amberReasons.push({ code: 'tasks_overdue' });
  return {
    ...recomputeWork(rows, [id]),
    health: redReasons.length > 0 ? 'red' : amberReasons.length > 0 ? 'amber' : 'green',
    health_reasons: [...redReasons, ...amberReasons],
    overdue_task_count: overdueCount,
    estimate_hours: sumMinutesAsHours(tasks, 'estimate_minutes'),
    next_milestone_due: sortBy(filterRows(listChildren('milestone'), 'done', false), ['due'])[0]?.due ?? null,
    actual_spend: findLatestValue(rows, spendIndicatorId),
    decision_ids: listChildren('decision_link')
      .map((link) => link.decision_id)
      .sort(),
  };
}

function recomputeDecision(rows, { id }) {
  const initiativeIds = filterRows(rows.decision_link, 'decision_id', id).map((link) => link.initiative_id);
  const initiatives = rows.initiative
    .filter((row) => initiativeIds.includes(row.id))
    .map((row) => ({ ...row, ...recomputeInitiative(rows, row) }));
  const healthLevels = initiatives.filter(({ status }) => status !== 'closed').map(({ health }) => health);
  const fundedInitiatives = initiatives.filter(({ status }) => status !== 'draft');
  return {
    ...recomputeWork(rows, initiativeIds),
    initiative_ids: initiativeIds.sort(),
    health: ['red', 'amber', 'green'].find((health) => healthLevels.includes(health)) ?? null,
    total_budget: sumBy(fundedInitiatives, (initiative) => initiative.budget ?? 0),
    actual_spend: sumBy(fundedInitiatives, (initiative) => initiative.actual_spend ?? 0),
  };
}

const RECOMPUTATIONS = {
  decision: recomputeDecision,
  initiative: recomputeInitiative,
  milestone: (rows, { id }) => countTasks(filterRows(rows.task, 'milestone_id', id)),
  indicator: (rows, { id }) => ({ latest_value: findLatestValue(rows, id) }),
  task: (rows, { id }) => ({
    logged_hours: sumMinutesAsHours(filterRows(rows.time_entry, 'task_id', id)),
    open_issue_count: filterRows(rows.issue, 'task_id', id).filter(isOpenIssue).length,
  }),
};

/** Gives every kind of write a target from the first step on. */
async function createInitialRecords({ createRecord, updateRecord }) {
  const { id } = await createRecord('initiative');
  const parent = { initiative_id: id };
  await createRecord('decision', { initiative_ids: [id, (await createRecord('initiative')).id] });
  for (const kind of ['KPI', 'KFI']) {
    const milestone = await createRecord('milestone', parent);
    const task = await createRecord('task', { ...parent, milestone_id: milestone.id });
    await createRecord('time_entry', { task_id: task.id, work_date: CURRENT_DATE, hours: 1 });
    const issue = await createRecord('issue', {
      ...parent,
      task_id: task.id,
      severity: kind === 'KPI' ? 'critical' : 'high',
    });
    await updateRecord('issue', issue.id, { status: 'in_progress' });
    const indicator = await createRecord('indicator', { ...parent, kind, higher_is_better: false });
    await createRecord('measurement', { indicator_id: indicator.id, value: 110, measured_on: CURRENT_DATE });
    if (kind === 'KFI') await updateRecord('initiative', id, { spend_indicator_id: indicator.id });
  }
}

test('after any sequence of writes, counters, health and roll-ups equal a recomputation from the rows', async ({
  server,
}) => {
  server.clock.setTime(`${CURRENT_DATE}T12:00:00Z`);
  const property = fc.asyncProperty(writeSequences, async (writes) => {
    const { id: orgId, admin } = await server.createOrganisation();
    await createInitialRecords(admin);
    let rows = await readRows(server, orgId);
    for (const write of writes) {
      if (!(await sendWrite(admin, rows, write))) continue;
      rows = await readRows(server, orgId);
      for (const [entityName, recompute] of Object.entries(RECOMPUTATIONS)) {
        const expected = rows[entityName].map((row) => recompute(rows, row));
        expect(await admin.listRecords(entityName), entityName).toMatchObject(expected);
      }
    }
  });
  await fc.assert(property, { numRuns: 6, unbiased: true });
});
