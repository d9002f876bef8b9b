import { ENTITY_NAMES, getEntityDefinition } from '@throughline/domain/entities';
import sharp from 'sharp';
import type { TestOrganisation } from './testServer';

interface RouteCase {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: Record<string, unknown>;
  file?: File;
}

/** Routes that concern an account, not an organisation. */
export const ACCOUNT_ROUTES = ['GET /me', 'POST /auth/change-password'];
export const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'GET /invitation',
  'POST /auth/signin',
  'POST /auth/refresh',
  'POST /auth/signout',
  'POST /auth/accept-invitation',
  'POST /auth/request-password-reset',
  'POST /auth/reset-password',
];

/** Returns the input that creates each entity, in an order in which `records` holds what the next one refers to. */
function listCreateInputs(org: TestOrganisation, records, variant: 0 | 1) {
  const inInitiative = () => ({ initiative_id: records.initiative.id });
  return Object.entries({
    org_unit: () => ({ name: `Unit ${variant}`, parent_id: records.org_unit?.id }),
    invitation: () => ({
      email: `invited-${variant}@example.test`,
      role: 'member',
      org_unit_id: records.org_unit.id,
    }),
    custom_field: () => ({ entity: 'task', label: `Field ${variant}`, type: 'text' }),
    initiative: () => ({
      name: 'Initiative',
      start_date: '2020-01-01',
      end_date: '2099-01-01',
      owner_id: org.leader.id,
      org_unit_id: records.org_unit.id,
      decision_ids: records.decision && [records.decision.id],
    }),
    decision: () => ({
      title: 'Decision',
      sponsor_id: org.leader.id,
      initiative_ids: [records.initiative.id],
    }),
    milestone: () => ({ ...inInitiative(), title: 'Milestone', due: '2030-01-01' }),
    task: () => ({
      ...inInitiative(),
      title: 'Task',
      assignee_id: org.member.id,
      milestone_id: records.milestone.id,
      checklist: [{ text: 'First' }, { text: 'Second' }],
      custom: { [records.custom_field.id]: 'Value' },
    }),
    time_entry: () => ({ task_id: records.task.id, work_date: '2024-02-05', hours: 1 }),
    timesheet_submission: () => ({ week_start: ['2024-01-01', '2024-01-08'][variant] }),
    indicator: () => ({
      ...inInitiative(),
      name: 'Indicator',
      kind: 'KFI',
      target: 10,
      higher_is_better: false,
    }),
    measurement: () => ({ indicator_id: records.indicator.id, value: 5, measured_on: '2024-01-01' }),
    issue: () => ({
      ...inInitiative(),
      title: 'Issue',
      severity: 'low',
      task_id: records.task.id,
      owner_id: org.member.id,
    }),
    post: () => ({ ...inInitiative(), body: 'Post', mentioned_member_ids: [org.member.id] }),
    comment: () => ({ target_type: 'task', target_id: records.task.id, body: 'Comment' }),
    widget: () => ({ kind: 'kpi_tile', ref_id: records.indicator.id }),
  });
}

/** Creates one record of every entity. The admin owns the personal ones. */
async function createRecords(org: TestOrganisation) {
  const { admin, leader } = org;
  const records = { member: await admin.getRecord('member', org.member.id) };
  for (const [entityName, getInput] of listCreateInputs(org, records, 0))
    records[entityName] = await admin.createRecord(entityName, getInput());
  await leader.updateRecord('task', records.task.id, { description: 'Overwritten', base_version: 0 });
  await leader.createRecord('task', { initiative_id: records.initiative.id, assignee_id: admin.id });
  for (const entityName of ['notification', 'activity_event', 'overwrite_notice'])
    [records[entityName]] = await admin.listRecords(entityName);
  return records;
}

export function sendRouteCase(client, route: string, { params = {}, query, body, file }: RouteCase = {}) {
  const [method, template] = route.split(' ');
  const path = template.replace(/\{(\w+)\}/g, (_match, name) => encodeURIComponent(params[name]));
  const formData = new FormData();
  formData.append('file', file);
  return client.sendRequest(method, `${path}?${new URLSearchParams(query)}`, file ? formData : body);
}

/** Returns, for every route of an organisation, a request that succeeds for its admin when sent in key order. */
export async function createRouteCases(org: TestOrganisation): Promise<Record<string, RouteCase>> {
  const records = await createRecords(org);
  const image = new File(
    [
      await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
        .png()
        .toBuffer(),
    ],
    'photo.png',
  );
  const upload = await sendRouteCase(org.admin, 'POST /images', { file: image });
  const getCase = (entityName) => ({ params: { id: records[entityName].id } });
  const getItemParams = (index) => ({ id: records.task.id, item_id: records.task.checklist[index].id });
  const initiativeQuery = { initiative_id: records.initiative.id };
  const dateQuery = { start_date: '2024-01-01', end_date: '2024-03-01' };

  const cases = {
    'PATCH /me': { body: { display_name: 'Renamed' } },
    'PATCH /organisation': { body: { name: 'Renamed' } },
    'POST /tasks/{id}/checklist': { ...getCase('task'), body: { text: 'Third' } },
    'PATCH /tasks/{id}/checklist/{item_id}': { params: getItemParams(0), body: { done: true } },
    'DELETE /tasks/{id}/checklist/{item_id}': { params: getItemParams(1) },
    'PUT /posts/{id}/like': getCase('post'),
    'DELETE /posts/{id}/like': getCase('post'),
    'POST /images': { file: image },
    'GET /images/{id}': { params: { id: upload.body.image_path.split('/').at(-1) } },
    'POST /notifications/mark-all-read': {},
    'GET /timesheet-summaries': { query: { week_start: '2024-01-01' } },
    'GET /work-summary': { query: initiativeQuery },
    'GET /initiatives/{id}/burn-up': getCase('initiative'),
    'GET /initiatives/{id}/status-changes': getCase('initiative'),
    'GET /initiatives/{id}/member-hours': getCase('initiative'),
    'GET /initiatives/{id}/deletion-summary': getCase('initiative'),
    'GET /organisation/options': {},
    'POST /invitations/bulk': {
      body: { emails: ['bulk@example.test'], role: 'member', org_unit_id: records.org_unit.id },
    },
    'POST /invitations/{id}/resend': getCase('invitation'),
    'POST /members/{id}/reassign': {
      params: { id: org.admin.id },
      body: {
        task_assignee_id: org.leader.id,
        initiative_owner_id: org.leader.id,
        issue_owner_id: org.leader.id,
      },
    },
    'GET /alignment': { query: dateQuery },
    'GET /search': { query: { q: 'task' } },
    'POST /imports/tasks': { query: initiativeQuery, file: new File(['Title\nImported'], 'tasks.csv') },
    'POST /imports/initiatives': {
      file: new File(['Name,Start date,End date\nImported,2030-01-01,2031-01-01'], 'initiatives.csv'),
    },
    'GET /exports/tasks.csv': { query: initiativeQuery },
    'GET /exports/initiatives.csv': {},
    'GET /exports/time-entries.csv': { query: dateQuery },
    'GET /reports/portfolio.pdf': {},
    'GET /reports/decisions/{id}.pdf': getCase('decision'),
    'GET /reports/initiatives/{id}.pdf': getCase('initiative'),
  };

  const inputs = Object.fromEntries(
    listCreateInputs(org, records, 1).map(([entityName, getInput]) => [entityName, getInput()]),
  );
  Object.assign(inputs, { member: { org_unit_id: records.org_unit.id }, notification: { read: true } });
  const deletionCases = [];
  for (const entityName of ENTITY_NAMES) {
    const { path, actions, updateSchema } = getEntityDefinition(entityName);
    const changes = Object.fromEntries(
      Object.entries(inputs[entityName] ?? {}).filter(([field]) => field in updateSchema.shape),
    );
    cases[`GET ${path}`] = {};
    cases[`GET ${path}/{id}`] = getCase(entityName);
    if (actions.includes('create')) cases[`POST ${path}`] = { body: inputs[entityName] };
    if (actions.includes('update')) cases[`PATCH ${path}/{id}`] = { ...getCase(entityName), body: changes };
    if (actions.includes('delete')) deletionCases.unshift([`DELETE ${path}/{id}`, getCase(entityName)]);
  }

  // A unit or field that is in use cannot be deleted.
  const unusedUnit = { params: { id: (await org.admin.createRecord('org_unit')).id } };
  const unusedField = {
    params: {
      id: (await org.admin.createRecord('custom_field', { ...inputs.custom_field, label: 'Unused' })).id,
    },
  };
  return {
    ...cases,
    ...Object.fromEntries(deletionCases),
    'PATCH /org-units/{id}': { ...unusedUnit, body: { parent_id: records.org_unit.id } },
    'DELETE /org-units/{id}': unusedUnit,
    'PATCH /custom-fields/{id}': { ...unusedField, body: { label: 'Renamed' } },
    'DELETE /custom-fields/{id}': unusedField,
  };
}
