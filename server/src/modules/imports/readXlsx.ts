import { setImmediate } from 'node:timers/promises';
import { formatHours } from '@throughline/domain/durations';
import { sumBy } from 'es-toolkit';
import type { CellValue } from 'read-excel-file/universal';
import { Parser } from 'saxen';
import { assertCellCount, type Cell, createOversizeError, type Sheet, toSheetRows } from './sheet';

const MAX_EXPANDED_BYTES = 32 * 1024 * 1024;
const MAX_ROW_NUMBER = 1_048_576;
/** Deflate expands at most 1,032 times, so one chunk yields at most 4 MB. */
const INPUT_CHUNK_BYTES = 4096;
const MILLISECONDS_PER_HOUR = 3_600_000;
const BUILT_IN_PERCENT_FORMAT_IDS = ['9', '10'];
/** Captures the attributes and the value of a cell, skipping its formula. */
const VALUE_CELL_PATTERN = /<c( [^<>]*)>(?:<f[^<]*(?:<\/f>)?)?<v>([^<]+)<\/v>/g;

function assertExpandedSize(byteCount: number): void {
  if (byteCount <= MAX_EXPANDED_BYTES) return;
  const limit = `${MAX_EXPANDED_BYTES / 2 ** 20} MB`;
  throw createOversizeError(`the XLSX file expands past the limit of ${limit}`, `${limit} unpacked`);
}

/** Counts the bytes that inflation produces, because the sizes that an archive declares can be false. */
async function extractXmlParts(file: Buffer): Promise<Map<string, Buffer>> {
  const { Unzip, UnzipInflate } = await import('fflate');
  const parts = new Map<string, Buffer>();
  let byteCount = 0;
  const unzip = new Unzip((entry) => {
    if (!/\.(xml|rels)$/.test(entry.name)) return;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      byteCount += chunk.length;
      chunks.push(chunk);
      if (isFinal) parts.set(entry.name, Buffer.concat(chunks));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < file.length; offset += INPUT_CHUNK_BYTES) {
    const endOffset = offset + INPUT_CHUNK_BYTES;
    unzip.push(file.subarray(offset, endOffset), endOffset >= file.length);
    assertExpandedSize(byteCount);
    await setImmediate();
  }
  return parts;
}

/** Returns the size of the grid that the reader allocates: from A1 to the last row and column with a value. */
function countGridCells(xml: string): number {
  const cursor = { row: 0, column: 0 };
  const extent = { row: 0, column: 0 };
  const removePrefix = (name: string): string => name.slice(name.indexOf(':') + 1);
  const parser = new Parser();
  parser.on('openTag', (qualifiedName, getAttributes) => {
    const elementName = removePrefix(qualifiedName);
    if (elementName === 'v' || elementName === 'is') {
      extent.row = cursor.row;
      extent.column = Math.max(extent.column, cursor.column);
    }
    if (elementName === 'row') cursor.row += 1;
    else if (elementName !== 'c') return;
    for (const [name, address] of Object.entries(getAttributes())) {
      if (removePrefix(name) !== 'r') continue;
      const [, letters = '', digits] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
      if (!digits || Number(digits) > MAX_ROW_NUMBER) throw new Error(`invalid cell address ${address}`);
      cursor.row = Math.max(cursor.row, Number(digits));
      cursor.column = [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0);
    }
  });
  parser.parse(xml);
  return Math.max(extent.row * extent.column, cursor.row);
}

/** Returns the indexes of the cell styles that show a number as a percentage. */
function listPercentStyles(stylesXml: string): Set<number> {
  const formatIds = new Set(BUILT_IN_PERCENT_FORMAT_IDS);
  const styleIndexes = new Set<number>();
  let styleIndex: number | undefined;
  const parser = new Parser();
  parser.on('openTag', (elementName, getAttributes, decodeEntities) => {
    const { numFmtId: formatId = '', formatCode = '' } = getAttributes();
    // A quoted or escaped percent sign is literal text, and does not scale the number.
    const isPercentFormat = decodeEntities(formatCode)
      .replace(/"[^"]*"|\\./g, '')
      .includes('%');
    if (isPercentFormat) formatIds.add(formatId);
    if (elementName === 'cellXfs') styleIndex = 0;
    if (elementName !== 'xf' || styleIndex === undefined) return;
    if (formatIds.has(formatId)) styleIndexes.add(styleIndex);
    styleIndex += 1;
  });
  parser.parse(stylesXml);
  return styleIndexes;
}

/** Makes text of an error such as `#REF!`, which the reader returns as empty, and of `50%`, which it returns as 0.5. */
function convertCellsToText(sheetXml: string, percentStyles: ReadonlySet<number>): string {
  const xml = sheetXml.replaceAll(' t="e"', ' t="str"');
  if (percentStyles.size === 0) return xml;
  return xml
    .replaceAll(' t="n"', '')
    .replace(VALUE_CELL_PATTERN, (cellXml, attributes: string, value: string) => {
      const isPercentage =
        !attributes.includes(' t=') && percentStyles.has(Number(/ s="(\d+)"/.exec(attributes)?.[1]));
      return isPercentage ? `<c${attributes} t="str"><v>${toCell(Number(value) * 100)}%</v>` : cellXml;
    });
}

function toCell(value: CellValue | null): Cell {
  // Excel shows 15 significant digits; the rest is the rounding error of a formula.
  if (typeof value === 'number') return Number(value.toPrecision(15));
  if (!(value instanceof Date)) return String(value ?? '').trim();
  const year = value.getUTCFullYear();
  if (year > 1904) return value.toISOString().slice(0, 10);
  // A duration is stored as an offset from the workbook's epoch.
  const epoch = year === 1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  return formatHours((value.getTime() - epoch) / MILLISECONDS_PER_HOUR);
}

export async function readXlsxSheets(file: Buffer): Promise<Sheet[]> {
  const parts = await extractXmlParts(file);
  const percentStyles = listPercentStyles(parts.get('xl/styles.xml')?.toString() ?? '<styleSheet/>');
  let cellCount = 0;
  for (const [path, part] of parts) {
    if (!part.includes('sheetData')) continue;
    const xml = convertCellsToText(part.toString(), percentStyles);
    cellCount += countGridCells(xml);
    parts.set(path, Buffer.from(xml));
  }
  assertCellCount(cellCount);

  const { zipSync } = await import('fflate');
  const { default: readWorkbook } = await import('read-excel-file/universal');
  // Repacked, so that the reader sees only the bytes that were measured.
  const sheets = await readWorkbook(zipSync(Object.fromEntries(parts), { level: 0 }), { trim: false });
  // Any number of cells can refer to one long shared string.
  assertExpandedSize(
    sumBy(sheets, ({ data }) =>
      sumBy(data.flat(), (value) => (typeof value === 'string' ? value.length : 0)),
    ),
  );
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: toSheetRows(data, toCell) }));
}
