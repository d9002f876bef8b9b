import { pick, sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { createImportTarget, createUploadForm } from '../../../test/spreadsheets';

async function fetchCsvRows(member, path) {
  const { body } = await member.get(path);
  return Papa.parse<Record<string, string>>(body.toString(), { header: true, skipEmptyLines: true }).data;
}

describe('tasks', () => {
  test('Excel gets a byte order mark, CRLF and no formula', async ({ org }) => {
    const { id } = await org.leader.createRecord('initiative', { name: 'Café "Süd"\r\nΩ' });
    for (const title of ['=1+1', '+1', '-1', '@SUM(A1)', '=a\nb', 'a;=1'])
      await org.leader.createRecord('task', { initiative_id: id, title });
    const path = `/exports/tasks.csv?initiative_id=${id}`;
    const { body, headers } = await org.viewer.get(path);
    expect(headers.get('content-disposition')).toMatch(/^attachment; filename="cafe-sud-tasks-[\d-]+\.csv"$/);
    expect(body.toString()).toMatch(/^\ufeffTitle,Description,.*\r\n/);
    expect(body.toString()).toContain('"a;=1"');
    const titles = (await fetchCsvRows(org.viewer, path)).map((row) => row.Title);
    expect(titles).toEqual(["'=1+1", "'+1", "'-1", "'@SUM(A1)", "'=a\nb", 'a;=1']);
  });

  test.for(['.', ','])(
    'a file with the decimal separator "%s" imports back unchanged',
    async (separator, { org }) => {
      const createField = async (label, type, options = []) =>
        (await org.admin.createRecord('custom_field', { entity: 'task', label, type, options })).id;
      const custom = {
        [await createField('Status', 'text')]: '-',
        [await createField('Factor', 'number')]: -1.234,
        [await createField('Notes', 'date')]: '2027-04-03',
        [await createField('Completed', 'choice', ['Yes', 'No'])]: 'Yes',
        [await createField('Grade', 'choice', ['A', 'A+', 'A-'])]: 'A+',
      };
      const sameNameMember = await org.addMember('member', org.member.display_name);
      const [source, target] = [await createImportTarget(org.leader), await createImportTarget(org.leader)];
      const scope = { initiative_id: source.initiative.id };
      const milestone = await org.leader.createRecord('milestone', { ...scope, title: '=Go-live' });
      const checklist = [
        { text: '-a; b', done: true },
        { text: '[x] c, "d"', done: false },
      ];
      for (const values of [
        { title: '=SUM(A1)', description: '- one\n\n- "two"; three,\tfour', checklist, custom },
        {
          title: "'+quoted",
          status: 'done',
          assignee_id: sameNameMember.id,
          estimate_hours: 1 / 3,
          due: '2027-03-04',
        },
        { title: "'Ωμέγα 🚀", status: 'blocked', assignee_id: org.admin.id, milestone_id: milestone.id },
        { title: 'Total', status: 'done', estimate_hours: 0, milestone_id: milestone.id },
      ]) {
        await org.leader.createRecord('task', { ...scope, ...values } as never);
      }
      const exportTasks = async ({ initiative }) =>
        (
          await org.leader.get(
            `/exports/tasks.csv?initiative_id=${initiative.id}&decimal_separator=${separator}`,
          )
        ).body;
      const listContents = async ({ listTasks }) =>
        (await listTasks()).map((task) => ({
          ...pick(task, ['title', 'description', 'status', 'assignee_id', 'due', 'estimate_hours', 'custom']),
          checklist: task.checklist.map((item) => pick(item, ['text', 'done'])),
        }));

      const file = await exportTasks(source);
      expect(await target.importTasks(file)).toMatchObject({ created_count: 4, errors: [], warnings: [] });
      expect(await listContents(target)).toEqual(await listContents(source));
      expect((await exportTasks(target)).toString()).toBe(file.toString());
      expect((await org.leader.getRecord('initiative', target.initiative.id)).next_milestone_due).toBe(
        milestone.due,
      );
      expect(await source.importTasks(file)).toMatchObject({
        created_count: 0,
        skipped_count: 4,
        warnings: [],
      });
    },
  );
});

test('the initiative export follows the portfolio filters and imports back', async ({ org }) => {
  const parent = await org.admin.createRecord('org_unit', { name: 'Operations' });
  const unit = await org.admin.createRecord('org_unit', { name: 'IT', parent_id: parent.id });
  await org.admin.createRecord('org_unit', { name: 'IT' });
  const field = await org.admin.createRecord('custom_field', {
    entity: 'initiative',
    label: 'Wave',
    type: 'choice',
    options: ['1'],
  });
  const values = { name: 'ERP', org_unit_id: unit.id, budget: 480_000.5, custom: { [field.id]: '1' } };
  await org.leader.createRecord('initiative', values);
  await org.admin.createRecord('initiative', { name: 'Late', end_date: '2020-01-02', status: 'on_hold' });

  const listNames = async (filters) =>
    (await fetchCsvRows(org.viewer, `/exports/initiatives.csv?${new URLSearchParams(filters)}`)).map(
      (row) => row.Name,
    );
  expect(await listNames({})).toEqual(['Late', 'ERP']);
  expect(await listNames({ org_unit_id: parent.id })).toEqual(['ERP']);
  expect(await listNames({ custom: JSON.stringify(values.custom) })).toEqual(['ERP']);
  expect(await listNames({ health: 'red', status: 'on_hold', owner_id: org.admin.id })).toEqual(['Late']);

  for (const separator of ['.', ',']) {
    const { body: file } = await org.admin.get(`/exports/initiatives.csv?decimal_separator=${separator}`);
    const { body } = await org.admin.post('/imports/initiatives', createUploadForm(file));
    expect(body).toMatchObject({ skipped_count: 2, warnings: [], preview_rows: [{}, { values }] });
  }
});

describe('time entries', () => {
  const PATH = '/exports/time-entries.csv?start_date=2026-01-05&end_date=2026-01-11';

  async function createTask(owner) {
    const { id } = await owner.createRecord('initiative', { name: `By ${owner.display_name}` });
    return owner.createRecord('task', { initiative_id: id });
  }

  test('each caller gets the entries that they may read', async ({ org, server }) => {
    const unit = await org.admin.createRecord('org_unit', { name: 'Finance' });
    await org.admin.updateRecord('member', org.member.id, { org_unit_id: unit.id });
    const [leaderTask, adminTask] = [await createTask(org.leader), await createTask(org.admin)];
    const logTime = (member, task, note, workDate = '2026-01-06') =>
      member.createRecord('time_entry', { task_id: task.id, work_date: workDate, hours: 1.5, note });
    await logTime(org.member, leaderTask, 'a');
    await logTime(org.member, adminTask, 'b');
    await logTime(org.admin, adminTask, 'c');
    await logTime(org.admin, adminTask, 'outside the range', '2026-01-12');
    await org.member.createRecord('timesheet_submission', { week_start: '2026-01-05' });

    expect(sortBy(await fetchCsvRows(org.admin, PATH), ['Note'])).toMatchObject([
      {
        Member: 'Test member',
        'Org unit': 'Finance',
        Initiative: 'By Test leader',
        Minutes: '90',
        Hours: '1.5',
      },
      { Note: 'b', Submission: 'Submitted' },
      { Note: 'c', Submission: 'Open' },
    ]);
    const listNotes = async (member, query = '') =>
      (await fetchCsvRows(member, PATH + query)).map((row) => row.Note).sort();
    expect(await listNotes(org.admin, `&member_id=${org.admin.id}`)).toEqual(['c']);
    expect(await listNotes(org.member)).toEqual(['a', 'b']);
    expect(await listNotes(org.member, `&member_id=${org.admin.id}`)).toEqual([]);
    expect(await listNotes(org.leader)).toEqual(['a']);
    expect(await listNotes(org.viewer)).toEqual([]);
    expect(await listNotes((await server.createOrganisation()).admin)).toEqual([]);
  });

  test('an export of several batches has each entry once', async ({ org, server }) => {
    const task = await createTask(org.admin);
    await sql`
      insert into time_entries (org_id, task_id, task_title, initiative_id, member_id, work_date, minutes, note)
      select ${org.id}, ${task.id}, 'Task', ${task.initiative_id}, ${org.member.id}, date '2026-01-05' + n % 7, 1, n
      from generate_series(1, 4500) n`.execute(server.services.ownerDb);
    const notes = (await fetchCsvRows(org.admin, PATH)).map((row) => row.Note);
    expect([notes.length, new Set(notes).size]).toEqual([4500, 4500]);
  });

  test('refuses a reversed range', async ({ org }) => {
    const response = await org.admin.get(
      '/exports/time-entries.csv?start_date=2026-02-01&end_date=2026-01-01',
    );
    expect(response.status).toBe(400);
  });
});
