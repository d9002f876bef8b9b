import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createNameIndex,
  findAmbiguousMention,
  findMentions,
  resolveMentionedMemberIds,
  suggestMention,
} from './mentions';

const DISPLAY_NAMES = {
  alex: 'Alex Morgan',
  anne: 'Anne Berg',
  anneMarie: 'Anne-Marie Roux',
  chloe: 'Chloé Martin',
  inactive: 'Alex Former',
  jo: 'Jo Ann',
  joSmith: 'Jo Ann Smith',
  minsu: '김민수',
  samFirst: 'Sam Lee',
  samSecond: 'Sam Lee',
  soren: 'Søren Dahl',
  zoe: 'Zoë',
};
const nameIndex = createNameIndex(
  Object.entries(DISPLAY_NAMES).map(([id, name]) => ({ id, display_name: name, active: id !== 'inactive' })),
);

const createMessage = (body: string, ids: string[] = []) => ({ body, mentioned_member_ids: ids });
const resolveIds = (body: string, ids?: string[], previousBody?: string) =>
  resolveMentionedMemberIds(createMessage(body, ids), nameIndex, previousBody);

describe('typed mentions', () => {
  test.each([
    ['@Alex see this', '@Alex', 'alex'],
    ['thanks (@alex MORGAN).', '@alex MORGAN', 'alex'],
    ["@Alex's idea", '@Alex', 'alex'],
    ['Finance/@Alex', '@Alex', 'alex'],
    ['@Alex Morganson', '@Alex', 'alex'],
    ['@Jo Ann Smith, hello', '@Jo Ann Smith', 'joSmith'],
    ['@Jo Ann Smithson', '@Jo Ann', 'jo'],
    ['@Anne-Marie hello', '@Anne-Marie', 'anneMarie'],
    ['🎉 @Zoe\u0308!', '@Zoe\u0308', 'zoe'],
    ['@Soren Dahl', '@Soren Dahl', 'soren'],
    ['@김민수 hello', '@김민수', 'minsu'],
  ])('%s', (body, expectedText, expectedId) => {
    const mentions = findMentions(createMessage(body), nameIndex);
    expect(mentions.map(({ start, end }) => body.slice(start, end))).toEqual([expectedText]);
    expect(resolveIds(body)).toEqual([expectedId]);
  });

  test.each([
    'write to info@alex.example',
    '@alex@example.test',
    'read https://example.com/@alex/report',
    'example.com/blog/@alex',
    '@Alexandra',
    '@ Alex',
    '@Alex Former',
    '@Morgan',
  ])('%s mentions nobody', (body) => expect(resolveIds(body)).toEqual([]));

  test.each(['Chlo\u00e9', 'Chloe\u0301', 'chloe'])(
    'the accented name typed as %j is suggested and resolved',
    (name) => {
      expect(suggestMention(`@${name}`, name.length + 1, nameIndex)?.memberIds).toEqual(['chloe']);
      expect(resolveIds(`@${name} Martin and @${name}`)).toEqual(['chloe']);
    },
  );

  test('ranges start at an @, are ordered and stay inside the body', () => {
    const parts = fc.constantFrom('@', ' ', '\u0301', '🎉', 'ß', ...Object.values(DISPLAY_NAMES));
    fc.assert(
      fc.property(fc.string({ unit: parts }), (body) => {
        let previousEnd = 0;
        for (const { start, end } of findMentions(createMessage(body), nameIndex)) {
          expect([body[start], start >= previousEnd, end <= body.length]).toEqual(['@', true, true]);
          previousEnd = end;
        }
      }),
    );
  });
});

describe('ambiguous names', () => {
  test('resolve to nobody until a member is picked', () => {
    expect(resolveIds('@Sam hello')).toEqual([]);
    expect(findAmbiguousMention(createMessage('@Sam hello'), nameIndex)).toEqual({
      start: 0,
      end: 4,
      memberIds: ['samFirst', 'samSecond'],
    });
    expect(findAmbiguousMention(createMessage('@Sam Lee', ['samSecond']), nameIndex)).toBeUndefined();
  });

  test('are not settled by a member who is named elsewhere in the text', () => {
    expect(findAmbiguousMention(createMessage('@Jo Ann and @Jo', ['jo']), nameIndex)?.start).toBe(12);
  });

  test('keep two picked members with the same full name through an edit', () => {
    const ids = ['samFirst', 'samSecond'];
    expect(resolveIds('@Sam Lee @Sam Lee hello', ids, '@Sam Lee @Sam Lee')).toEqual(ids);
  });
});

test('an edit drops a member whose name was removed and keeps one who was given by id only', () => {
  expect(resolveIds('@Anne instead', ['alex', 'zoe'], '@Alex first')).toEqual(['anne', 'zoe']);
});

describe('suggestMention', () => {
  test('matches the start of any word of an active name', () => {
    expect(suggestMention('hi @m', 5, nameIndex)).toEqual({ start: 3, end: 5, memberIds: ['alex', 'chloe'] });
    expect(suggestMention('@Alex ', 6, nameIndex)?.memberIds).toEqual(['alex']);
  });

  test('replaces the whole name around the cursor', () => {
    expect(suggestMention('@Alex Morgan hello', 3, nameIndex)).toMatchObject({ start: 0, end: 12 });
  });

  test.each(['info@al', '@Alex Morgan ', 'no mention'])('suggests nothing after %j', (body) => {
    expect(suggestMention(body, body.length, nameIndex)).toBeUndefined();
  });
});
