import { pick } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { test } from '../../../test/fixtures';
import { createImportTarget, createRowsXml, createXlsx } from '../../../test/spreadsheets';
import { readNumber } from './cellReaders';
import { readDate } from './readDate';

async function previewFile(org, content, options = {}) {
  const { importTasks } = await createImportTarget(org.leader);
  const result = await importTasks(content, { dry_run: true, ...options });
  return { ...result, values: result.preview_rows?.map((row) => row.values) };
}

const listLocations = (problems) =>
  problems.map((problem) => [problem.row_number, problem.column_name, problem.code]);

describe('variants of one file', () => {
  test.for([
    ['commas', 'Title,Due date,Estimate,Status\nPrüfung,2027-03-22,1.5,In progress\n'],
    ['German Excel', '\ufeffAufgabe;Fällig am;Aufwand;Status\r\nPrüfung;22.03.2027;1,5;in Arbeit\r\n;;;\r\n'],
    ['French Excel', 'sep=;\nTâche;Échéance;Charge;Statut\nPrüfung;22 mars 2027;1h30;En cours'],
    [
      'UTF-16 with tabs',
      Buffer.from('\ufeffTITLE\tDUE\tHOURS\tSTATE\r\nPrüfung\t3/22/27\t1:30\tDOING', 'utf16le'),
    ],
    [
      'a title and empty rows',
      'Plan, 2027\r\r task_name ; due ;effort;status\r\r Prüfung ;46468;90m;in_progress',
    ],
    [
      'XLSX',
      createXlsx({
        Cover: createRowsXml([['Our plan']]),
        Plan: createRowsXml([
          ['Project', 'ERP'],
          [],
          [null, 'Title', 'Due', 'Estimate', 'Status'],
          [null, 'Prüfung', { date: '2027-03-22' }, { hours: 1.5 }, 'WIP'],
        ]),
      }),
    ],
  ])('%s', async ([, content], { org }) => {
    expect(await previewFile(org, content)).toMatchObject({
      errors: [],
      warnings: [],
      values: [{ title: 'Prüfung', due: '2027-03-22', estimate_hours: 1.5, status: 'in_progress' }],
    });
  });

  test.for([
    '2027/3/2',
    '20270302',
    '2027-03-02 14:30:00',
    '2027-03-02T00:00:00Z',
    '2027-03-02T23:30:00-05:00',
    '2027-03-03T02:00:00.000Z',
    '02/Mar/27 3:45 PM',
    'Tuesday, March 2nd, 2027',
    'Tue 02/03/27',
    'mar. 02/03/27',
    '2. März 2027',
    '02. Mrz 27',
  ])('the date %s is 2 March 2027 in New York', (text) => {
    expect(readDate(text, 'dmy', 'America/New_York')).toBe('2027-03-02');
  });

  test.for([
    '2027-02-30',
    'March 2027',
    'week 12 March 2027',
    '3-5 March 2027',
    '2027',
    '1/2/3',
    '31/12/9999',
  ])('%s is an invalid date', (text) => {
    expect(readDate(text, 'dmy')).toBeNull();
  });

  test.for(['-30,75', '30,75-', '(30,75)', '-3,075E+01'])('the number %s is -30.75', (text) => {
    expect(readNumber(text, ',')).toBe(-30.75);
  });

  test('a ruled line, a subtotal and a repeated header are not records', async ({ org }) => {
    const { values } = await previewFile(org, 'Title,Notes\n---,---\nA,\nSubtotal,5\nTitle,Notes\nB,');
    expect(values.map(({ title }) => title)).toEqual(['A', 'B']);
  });

  test('a symbol distinguishes a column from the field of the same name', async ({ org }) => {
    const { values } = await previewFile(org, 'Task #,Task,Effort %,Effort\n1,Sign,50,8');
    expect(values).toMatchObject([{ title: 'Sign', estimate_hours: 8 }]);
  });

  test('a row with the values Task and Done is not the header', async ({ org }) => {
    const { columns } = await previewFile(org, 'What,Type,Status\nSign,Task,Done\nFile,Bug,Open');
    expect(columns.map(({ name }) => name)).toEqual(['What', 'Type', 'Status']);
  });

  test('hours with a unit follow the separators of their column', async ({ org }) => {
    const content = 'Title,Work\nA,"1,200 hrs"';
    expect(listLocations((await previewFile(org, content)).errors)).toEqual([
      [2, 'Work', 'ambiguous_decimal_separator'],
    ]);
    const { values } = await previewFile(org, `${content}\nB,7.5 hrs`);
    expect(values.map((task) => task.estimate_hours)).toEqual([1200, 7.5]);
  });

  test('a task is complete at 100% or a yes, and an unknown answer is a warning', async ({ org }) => {
    const doneCells = ['100,0%', '1', 'Completed', '✔'];
    const rows = [...doneCells, '1%', '10.0%', 'no', 'partly'].map((cell) => `${cell};${cell}`);
    const { values, warnings } = await previewFile(org, ['Title;% Complete', ...rows].join('\n'));
    expect(values.filter(({ status }) => status === 'done').map(({ title }) => title)).toEqual(doneCells);
    expect(listLocations(warnings)).toEqual([[9, '% Complete', 'unknown_value']]);
  });

  test('a percentage has the same value in a workbook as in a CSV file', async ({ org }) => {
    const { id } = await org.admin.createRecord('custom_field', {
      entity: 'task',
      label: 'Share',
      type: 'number',
    });
    const workbook = createXlsx({
      Plan: createRowsXml([
        ['Title', 'Share'],
        ['A', { percent: 7 }],
      ]),
    });
    const literalSignWorkbook = createXlsx({
      Plan: createRowsXml([
        ['Title', 'Share'],
        ['A', 7],
      ]).replace('"B2"', '"B2" s="4"'),
    });
    for (const content of ['Title,Share\nA,7%', workbook, literalSignWorkbook])
      expect((await previewFile(org, content)).values).toMatchObject([{ custom: { [id]: 7 } }]);
  });

  test('a single column keeps its commas', async ({ org }) => {
    const { values } = await previewFile(org, 'Title\nBuy desks, chairs\nTask');
    expect(values.map(({ title }) => title)).toEqual(['Buy desks, chairs', 'Task']);
  });
});

describe('exports of other tools', () => {
  test.for([
    [
      'Jira',
      `Summary,Issue key,Issue Type,Status,Project name,Assignee,Assignee Id,Due date,Labels,Labels,Description,Original estimate
Sign,ERP-1,Task,Done,ERP,Ada King,5b10a,12/Mar/27 12:00 AM,a,b,Notes,5400`,
      { estimate_hours: 1.5 },
    ],
    [
      'Asana',
      `Task ID,Created At,Completed At,Last Modified,Name,Section/Column,Assignee,Start Date,Due Date,Tags,Notes,Projects
120,2027-01-02,2027-01-05,2027-01-05,Sign,Doing,Ada King,,2027-03-12,,Notes,ERP`,
      {},
    ],
    [
      'Trello',
      `Card ID,Card Name,Card URL,Card Description,Labels,Members,Due Date,List ID,List Name,Board Name,Archived,Due Complete
5f1,Sign,https://example.test/c/1,Notes,,"adaking, bob",2027-03-12T11:00:00.000Z,5f2,Done 🎉,ERP,false,false`,
      {},
    ],
    [
      'Planner',
      createXlsx({
        Tasks: createRowsXml([
          ['Plan name', 'ERP'],
          ['Date of export', '01/07/2027'],
          [],
          'Task ID,Task Name,Bucket Name,Progress,Assigned To,Due Date,Description,Checklist Items'.split(
            ',',
          ),
          ['a1', 'Sign', 'Legal', 'Completed', 'Ada King;Bob Ray', '03/12/2027', 'Notes', 'Read;Send'],
          ['a2', 'File', 'Legal', 'Not started', null, '03/25/2027'],
        ]),
      }),
      { checklist: [{ text: 'Read' }, { text: 'Send' }] },
    ],
  ] as const)('%s', async ([, content, expectedValues], { org }) => {
    const { id } = await org.addMember('member', 'Ada King');
    const { errors, values } = await previewFile(org, content);
    expect(errors).toEqual([]);
    const commonValues = {
      title: 'Sign',
      status: 'done',
      assignee_id: id,
      due: '2027-03-12',
      description: 'Notes',
    };
    expect(values[0]).toMatchObject({ ...commonValues, ...expectedValues });
  });
});

describe('invalid content', () => {
  test('a regional encoding is an error until the option names it', async ({ org }) => {
    const content = Buffer.from('Title\nPr\xfcfung 5 \x80', 'latin1');
    expect(listLocations((await previewFile(org, content)).errors)).toEqual([
      [2, 'Title', 'invalid_encoding'],
    ]);
    expect(await previewFile(org, content, { encoding: 'windows-1252' })).toMatchObject({
      encoding_sample: 'Prüfung 5 €',
      values: [{ title: 'Prüfung 5 €' }],
    });
  });

  test('UTF-8 that is read as a regional encoding is an error', async ({ org }) => {
    const { errors } = await previewFile(org, 'Title\nPrüfung', { encoding: 'windows-1252' });
    expect(listLocations(errors)).toEqual([[2, 'Title', 'invalid_encoding']]);
  });

  test('a formula error in a workbook is an error', async ({ org }) => {
    const rowsXml = createRowsXml([
      ['Title', 'Due'],
      ['A', 0],
    ]).replace('><v>0</v>', ' t="e"><v>#REF!</v>');
    const { errors } = await previewFile(org, createXlsx({ Plan: rowsXml }));
    expect(listLocations(errors)).toEqual([[2, 'Due', 'invalid_value']]);
  });

  test('an unquoted delimiter and an unclosed quotation mark are errors', async ({ org }) => {
    const { errors } = await previewFile(org, 'Title,Notes\nA,b\n\nDesks, chairs,c\n"Open,d\nLast,e');
    expect(listLocations(errors)).toEqual([
      [4, null, 'malformed_row'],
      [5, null, 'malformed_row'],
    ]);
  });

  test('row numbers count empty rows, and not the line breaks in a cell', async ({ org }) => {
    const { errors } = await previewFile(org, `Title,Notes\n${'A,"b\nc"\n\n'.repeat(150)}"Open,d`);
    expect(listLocations(errors)).toEqual([[302, null, 'malformed_row']]);
  });

  test.for([
    ['empty', '\n\n', /empty/],
    ['XLS', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old or protected/],
    ['truncated XLSX', createXlsx({ Plan: createRowsXml([['Title']]) }).subarray(0, 200), /damaged/],
  ] as const)('a file that is %s is an error with the cause', async ([, content, message], { org }) => {
    expect((await previewFile(org, content)).errors).toEqual([
      { row_number: 1, column_name: null, code: 'invalid_file', message: expect.stringMatching(message) },
    ]);
  });
});

describe('limits', () => {
  test.for([5001, 1_000_000])('%i rows are refused', async (rowCount, { org }) => {
    const result = await previewFile(org, `Title\n${'a\n'.repeat(rowCount)}`);
    expect(pick(result, ['code', 'limit_name', 'limit'])).toEqual({
      code: 'limit_exceeded',
      limit_name: 'import_rows',
      limit: 5000,
    });
  });

  test('empty rows do not count', async ({ org }) => {
    expect((await previewFile(org, `Title;Due\na;\n${';\n'.repeat(100_000)}`)).new_count).toBe(1);
    const workbook = createXlsx({ Plan: `${createRowsXml([['Title'], ['a']])}<row r="1048576"/>` });
    expect((await previewFile(org, workbook)).new_count).toBe(1);
  });

  /** Sets every declared uncompressed size, in the local and the central headers, to one byte. */
  function falsifySizes(archive: Buffer) {
    for (const [signature, sizeOffset] of [
      ['PK\x03\x04', 22],
      ['PK\x01\x02', 24],
    ] as const) {
      for (let index = archive.indexOf(signature); index >= 0; index = archive.indexOf(signature, index + 1))
        archive.writeUInt32LE(1, index + sizeOffset);
    }
    return archive;
  }
  const sharedStringRows = Array.from(
    { length: 100 },
    (_, index) => `<row><c r="A${index + 1}" t="s"><v>0</v></c></row>`,
  );

  test.for([
    ['a file over 5 MB', () => Buffer.alloc(5 * 2 ** 20 + 1, 'a')],
    ['5,000 rows of 1,000 columns', () => `Title${','.repeat(999)}\n`.repeat(5000)],
    ['a row of 100,000 columns', () => `Title${','.repeat(100_000)}\na`],
    [
      'an XLSX that expands past its declared size',
      () => falsifySizes(createXlsx({ Plan: ' '.repeat(34e6) })),
    ],
    [
      'an XLSX with a value in the last cell',
      () => createXlsx({ Plan: '<row><c r="XFD1048576"><v>1</v></c></row>' }),
    ],
    [
      'an XLSX that repeats a long string',
      () => createXlsx({ Plan: sharedStringRows.join('') }, ['a'.repeat(1e6)]),
    ],
  ] as const)('%s is refused', async ([, createContent], { org }) => {
    expect((await previewFile(org, createContent())).code).toBe('payload_too_large');
  });

  test.for(['9999999999', '1e9', '&#57;999999999'])(
    'the XLSX row number %s is refused',
    async (rowNumber, { org }) => {
      const result = await previewFile(org, createXlsx({ Plan: `<row r="${rowNumber}"/>` }));
      expect(result.errors).toMatchObject([{ code: 'invalid_file' }]);
    },
  );
});
