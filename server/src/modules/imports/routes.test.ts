import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { createImportTarget, createUploadForm } from '../../../test/spreadsheets';

const createTitleRows = (count) => Array.from({ length: count }, (_, index) => `Task ${index}`);

describe('task import', () => {
  test('a byte order mark, semicolons and CRLF give one task', async ({ org }) => {
    const { importTasks, listTasks } = await createImportTarget(org.leader);
    expect(await importTasks('\ufefftitle;due\r\nPrüfung;2027-03-12\r\n')).toMatchObject({
      created_count: 1,
      errors: [],
    });
    expect(await listTasks()).toMatchObject([
      { title: 'Prüfung', due: '2027-03-12', created_by: org.leader.id },
    ]);
  });

  test('asks for the date order, names the invalid date and writes nothing', async ({ org }) => {
    const { importTasks, listTasks } = await createImportTarget(org.leader);
    const content = 'title,due\nA,2027-03-12\nB,03/04/2027';
    expect(await importTasks(`${content}\nC,2027-02-30`)).toMatchObject({
      created_count: 0,
      errors: [
        { row_number: 3, column_name: 'due', code: 'ambiguous_date_order' },
        {
          row_number: 4,
          column_name: 'due',
          code: 'invalid_value',
          message: '“2027-02-30” is not a valid date.',
        },
      ],
    });
    expect(await listTasks()).toEqual([]);
    await importTasks(content, { date_order: 'mdy' });
    expect((await listTasks()).map(({ due }) => due)).toEqual(['2027-03-12', '2027-03-04']);
  });

  test('a dry run takes options as multipart fields, corrects the mapping and writes nothing', async ({
    org,
  }) => {
    const { initiative, importTasks, listTasks } = await createImportTarget(org.leader);
    const content = 'Work package,When,Notes\nSign,03/04/2027,Private';
    expect((await importTasks(content)).errors).toMatchObject([{ row_number: 1, code: 'missing_column' }]);
    const options = {
      dry_run: 'true',
      date_order: 'dmy',
      column_mapping: '{"0":"title","1":"due","2":null}',
    };
    const { body } = await org.leader.post(
      `/imports/tasks?initiative_id=${initiative.id}`,
      createUploadForm(content, options),
    );
    expect(body.columns.map(({ field }) => field)).toEqual(['title', 'due', null]);
    expect(body.preview_rows[0].values).toEqual({
      initiative_id: initiative.id,
      title: 'Sign',
      due: '2027-04-03',
    });
    expect(await listTasks()).toEqual([]);
  });

  test.for([{ encoding: 'klingon' }, { column_mapping: '{' }, { column_mapping: '{"0":"created_by"}' }])(
    'refuses the option %o',
    async (options, { org }) => {
      const { sendImport } = await createImportTarget(org.leader);
      expect((await sendImport('Title\nA', options)).status).toBe(400);
    },
  );

  test('applies the rules of a single write to each cell', async ({ org }) => {
    await org.admin.createRecord('custom_field', {
      entity: 'task',
      label: 'Risk',
      type: 'choice',
      options: ['Low'],
    });
    const { importTasks } = await createImportTarget(org.leader);
    const rows = [`${'x'.repeat(121)},-1,,`, ',soon,Low-,', `A,,low,${'a;'.repeat(101)}`];
    const { errors } = await importTasks(`Title,Estimate,Custom field (Risk),Checklist\n${rows.join('\n')}`);
    expect(errors.map((error) => `${error.row_number} ${error.column_name}: ${error.message}`)).toEqual([
      '2 Title: Use at most 120 characters.',
      '2 Estimate: An estimate cannot be negative.',
      '3 Title: The title is missing.',
      '3 Estimate: “soon” is not a number.',
      '3 Custom field (Risk): “Low-” is not one of the options: Low.',
      '4 Checklist: Use at most 100 checklist items.',
    ]);
  });

  test('matches eligible members, warns about others and notifies each assignee once', async ({ org }) => {
    const zoe = await org.addMember('member', 'Zoë Müller');
    await Promise.all([org.addMember('member', 'Sam Lee'), org.addMember('member', 'Sam Lee')]);
    const { initiative, importTasks, listTasks } = await createImportTarget(org.leader);
    const names = [
      'zoe muller',
      '"Müller, Zoë"',
      zoe.email.toUpperCase(),
      'Nobody',
      'Sam Lee',
      'Test viewer',
    ];
    const { warnings } = await importTasks(
      `Title,Assignee\n${names.map((name) => `Review,${name}`).join('\n')}`,
    );
    expect((await listTasks()).map((task) => task.assignee_id)).toEqual([
      zoe.id,
      zoe.id,
      zoe.id,
      null,
      null,
      null,
    ]);
    expect(warnings.map(({ message }) => message)).toEqual([
      '“Nobody” matches no member. The task is imported unassigned.',
      '“Sam Lee” matches more than one member. The task is imported unassigned.',
      '“Test viewer” has the viewer role. The task is imported unassigned.',
    ]);
    expect(await zoe.listRecords('notification')).toMatchObject([
      { kind: 'assigned', target_id: initiative.id, details: { task_count: 3 } },
    ]);
  });

  test('sets positions, completion, counters, history and conflict timestamps', async ({ org }) => {
    const { initiative, importTasks, listTasks } = await createImportTarget(org.leader);
    const scope = { initiative_id: initiative.id };
    const milestone = await org.leader.createRecord('milestone', { ...scope, title: 'Go-live' });
    await org.leader.createRecord('task', { ...scope, title: 'Z' });
    await importTasks(
      'Title,Status,Estimate,Milestone\nB,,0:20,go live\nA,,0:20,\nC,Done,0:20,Go-live\nTotal,,1,',
    );

    const tasks = await listTasks();
    expect(tasks.filter(({ status }) => status === 'todo').map(({ title }) => title)).toEqual([
      'Z',
      'B',
      'A',
    ]);
    const [doneTask] = tasks.filter((task) => task.completed_at);
    expect(doneTask.title).toBe('C');
    expect(await org.leader.getRecord('initiative', initiative.id)).toMatchObject({
      progress: 25,
      estimate_hours: 1,
    });
    expect(await org.leader.getRecord('milestone', milestone.id)).toMatchObject({
      task_count: 2,
      done_task_count: 1,
    });
    expect(await org.leader.listRecords('activity_event', { entity_id: doneTask.id })).toMatchObject([
      { action: 'create' },
    ]);
    const staleWrite = { title: 'Stale', updated_at: '2020-01-01T00:00:00Z' };
    expect((await org.leader.patch(`/tasks/${doneTask.id}`, staleWrite)).status).toBe(409);
  });

  test('a repeated import creates no duplicates, also concurrently and after edits', async ({ org }) => {
    const { importTasks, listTasks } = await createImportTarget(org.leader);
    const content = 'Title,Due\nReview,2027-02-01\nReview,2027-03-01\nSign,';
    const results = await Promise.all([importTasks(content), importTasks(content)]);
    expect(results.map((result) => result.created_count).sort()).toEqual([0, 3]);

    const tasks = await listTasks();
    await org.leader.updateRecord('task', tasks[2].id, { title: 'Sign the contract', due: '2027-05-01' });
    const extendedContent = content.replace('\n', '\nReview,2027-01-01\n');
    expect(await importTasks(extendedContent)).toMatchObject({
      created_count: 1,
      skipped_count: 3,
      warnings: [{ row_number: 5, code: 'existing_record' }],
    });
    expect((await listTasks()).at(-1)).toMatchObject({ title: 'Review', due: '2027-01-01' });
  });

  test('5,000 rows emit one resync and fill the initiative', async ({ org }) => {
    const { importTasks } = await createImportTarget(org.leader);
    const { socket, listPayloads } = await org.viewer.connectSocket();
    expect((await importTasks(['Title', ...createTitleRows(5000)].join('\n'))).created_count).toBe(5000);
    await expect.poll(() => listPayloads('resync')).toHaveLength(1);
    expect(listPayloads('task.changed')).toEqual([]);
    socket.close();
    expect(await importTasks('Title\nOne more')).toMatchObject({ limit_name: 'tasks_per_initiative' });
  });

  test('needs the right to create tasks, in the same organisation, on the full plan', async ({
    org,
    server,
  }) => {
    const { initiative } = await createImportTarget(org.leader);
    const getErrorCode = async (member) =>
      (await member.post(`/imports/tasks?initiative_id=${initiative.id}`, createUploadForm('Title\nA'))).body
        .code;
    expect(await getErrorCode(org.member)).toBe('forbidden');
    expect(await getErrorCode(await org.addMember('leader'))).toBe('forbidden');
    expect(await getErrorCode((await server.createOrganisation()).admin)).toBe('not_found');
    await org.setPlan('limited');
    expect(await getErrorCode(org.admin)).toBe('plan_limited');
  });
});

describe('initiative import', () => {
  const importInitiatives = async (member, content, options = {}) =>
    (await member.post('/imports/initiatives', createUploadForm(content, options))).body;
  const createBudgetFile = (...budgets) =>
    `Name;Start;End;Budget\n${budgets.map((budget) => `A;2027-01-01;2027-12-31;${budget}`).join('\n')}`;
  const listBudgets = (result) => result.preview_rows.map(({ values }) => values.budget);

  test('asks about 480,000 unless another value or the option determines the separator', async ({ org }) => {
    const options = { dry_run: 'true' };
    expect((await importInitiatives(org.leader, createBudgetFile('480,000', '500'))).errors).toMatchObject([
      { row_number: 2, column_name: 'Budget', code: 'ambiguous_decimal_separator' },
    ]);
    const inferredResult = await importInitiatives(
      org.leader,
      createBudgetFile('480.000', '€1.200.000,50', '480 000'),
      options,
    );
    expect(listBudgets(inferredResult)).toEqual([480_000, 1_200_000.5, 480_000]);
    const explicitResult = await importInitiatives(org.leader, createBudgetFile('480,000'), {
      ...options,
      decimal_separator: '.',
    });
    expect(listBudgets(explicitResult)).toEqual([480_000]);
  });

  test('a budget column in another currency, or named like a custom field, is not the budget', async ({
    org,
  }) => {
    const { id } = await org.admin.createRecord('custom_field', {
      entity: 'initiative',
      label: 'Budget',
      type: 'text',
    });
    const { columns } = await importInitiatives(org.leader, 'Name,Budget,Budget ($),Budget (€)\nA,1,2,3');
    expect(columns.map(({ field }) => field)).toEqual(['name', `custom.${id}`, null, 'budget']);
  });

  test('matches owners and units, notifies an owner once and skips a repeat', async ({ org }) => {
    const unit = await org.admin.createRecord('org_unit', { name: 'Sales' });
    const content = `Project,Owner,Department,Status,Start date,End date
A,Test leader,sales,paused,2027-01-01,2027-12-31
B,Test leader,,,2027-01-01,2027-12-31
C,Test member,Moon base,,2027-01-01,2027-12-31`;
    const { warnings } = await importInitiatives(org.admin, content);
    expect(warnings.map((warning) => warning.column_name)).toEqual(['Owner', 'Department']);
    expect(await org.admin.listRecords('initiative')).toMatchObject([
      { owner_id: org.leader.id, org_unit_id: unit.id, status: 'on_hold' },
      { owner_id: org.leader.id, status: 'draft' },
      { owner_id: org.admin.id, org_unit_id: null },
    ]);
    expect(await importInitiatives(org.admin, content)).toMatchObject({ created_count: 0, skipped_count: 3 });
    expect(await org.leader.listRecords('notification')).toMatchObject([
      { details: { initiative_count: 2 } },
    ]);
  });

  test('reports invalid dates and budgets, and refuses a member', async ({ org }) => {
    const content = 'Name,Start,End,Budget\nA,2027-02-01,2027-01-31,\nB,,2027-01-31,-5';
    expect((await importInitiatives(org.leader, content)).errors).toMatchObject([
      { row_number: 2, column_name: 'End', message: 'End date must be on or after the start date.' },
      { row_number: 3, column_name: 'Start', message: 'The start date is missing.' },
      { row_number: 3, column_name: 'Budget', message: 'Budget must be 0 or more.' },
    ]);
    expect((await importInitiatives(org.member, content)).code).toBe('forbidden');
  });
});
