import { expect, test } from 'vitest';
import { parseEmailList } from './invitations';

test.each([
  ['commas and spaces', ' Ann@Example.com ,bo@example.com  ann@example.com'],
  ['an Outlook recipient line', 'Lee, Ann <ann@example.com>; "Bo J. Park (IT)" <bo@example.com>;'],
  ['addresses as display names', "'ann@example.com' <ann@example.com>; bo.park <bo@example.com>"],
  ['spreadsheet rows', '\ufeffName\tE-mail\r\nAnn Lee\tann@example.com\r\nBo Park\tbo@example.com\u00a0\r\n'],
  ['a list with links', '• mailto:ann@example.com\n2. [bo@example.com](mailto:bo@example.com)\u200b'],
  ['a sentence', 'Please invite “ann@example.com” and bo@example.com.'],
])('reads addresses from %s', (_description, text) => {
  expect(parseEmailList(text)).toEqual({ emails: ['ann@example.com', 'bo@example.com'], invalidEntries: [] });
});

test('keeps an apostrophe and a plus sign inside an address', () => {
  expect(parseEmailList("o'neil+work@example.com, d’arcy@example.com").emails).toEqual([
    "o'neil+work@example.com",
    "d'arcy@example.com",
  ]);
});

test('reports mistyped addresses', () => {
  expect(parseEmailList('ann@example, bo.example.com, cy@@example.com, di@example.com')).toEqual({
    emails: ['di@example.com'],
    invalidEntries: ['ann@example', 'bo.example.com', 'cy@@example.com'],
  });
});
