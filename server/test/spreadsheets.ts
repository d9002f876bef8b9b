import { escape } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES_XML = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="0&quot;%&quot;"/></numFmts><cellXfs>
<xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/><xf numFmtId="9"/><xf numFmtId="164"/></cellXfs></styleSheet>`;

type CellInput = string | number | null | { date: string } | { hours: number } | { percent: number };

function createCellXml(value: CellInput, address: string) {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (typeof value === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
  if ('percent' in value) return `<c r="${address}" s="3"><v>${value.percent / 100}</v></c>`;
  if ('hours' in value) return `<c r="${address}" s="2"><v>${value.hours / 24}</v></c>`;
  return `<c r="${address}" s="1"><v>${Date.parse(value.date) / 86_400_000 + 25_569}</v></c>`;
}

export function createRowsXml(rows: CellInput[][]) {
  const rowElements = rows.map((values, rowIndex) => {
    const cells = values.map((value, index) =>
      createCellXml(value, String.fromCharCode(65 + index) + (rowIndex + 1)),
    );
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return rowElements.join('');
}

/** Builds a workbook from the `<row>` elements of each sheet. */
export function createXlsx(rowsXmlBySheetName: Record<string, string>, sharedStrings: string[] = []) {
  const sheets = Object.entries(rowsXmlBySheetName).map(([name, rowsXml], index) => ({
    name,
    rowsXml,
    id: index + 1,
  }));
  const sheetElements = sheets.map(
    ({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`,
  );
  const relationships = sheets.map(
    ({ id }) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    ['xl/styles.xml', STYLES_XML],
    ['xl/sharedStrings.xml', `<sst>${sharedStrings.map((text) => `<si><t>${text}</t></si>`).join('')}</sst>`],
    ...sheets.map(({ rowsXml, id }) => [
      `xl/worksheets/sheet${id}.xml`,
      `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
    ]),
  ];
  return Buffer.from(zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)]))));
}

export function createUploadForm(content: string | Buffer, fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([new Uint8Array(Buffer.from(content))]), 'plan');
  return form;
}

/** Creates an initiative of `member`, with functions that import into it and list its tasks in position order. */
export async function createImportTarget(member) {
  const initiative = await member.createRecord('initiative');
  const sendImport = (content: string | Buffer, options = {}) =>
    member.post(
      `/imports/tasks?${new URLSearchParams({ initiative_id: initiative.id, ...options })}`,
      createUploadForm(content),
    );
  return {
    initiative,
    sendImport,
    importTasks: async (content: string | Buffer, options = {}) => (await sendImport(content, options)).body,
    listTasks: async () =>
      (await member.listRecords('task', { initiative_id: initiative.id })).sort(
        (first, second) => first.position - second.position || first.title.localeCompare(second.title),
      ),
  };
}
