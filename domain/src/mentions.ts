import { deburr, difference, sortBy, union } from 'es-toolkit';
import { z } from 'zod';
import type { Member } from './entities';
import { bodySchema, idListSchema } from './fields';
import { MAX_NAME_LENGTH } from './limits';
import { normalizeText } from './text';

/** The fields that a post and a comment share. */
export const messageSchema = z.object({ body: bodySchema, mentioned_member_ids: idListSchema });
export type Message = z.infer<typeof messageSchema>;

type NamedMember = Pick<Member, 'id' | 'display_name' | 'active'>;

interface IndexEntry {
  member: NamedMember;
  fullName: string;
  firstName: string;
}

/** Members with their normalised names, keyed by the leading word of the name. */
type NameIndex = ReadonlyMap<string, readonly IndexEntry[]>;

export interface Mention {
  /** The range of `@name` in the body. `end` is exclusive. */
  start: number;
  end: number;
  /** More than one id means that the name is ambiguous. */
  memberIds: string[];
}

/** Skips an `@` in an e-mail address, and one in a link such as `example.com/@alex`. */
const MENTION_START_PATTERN = /(?<![\p{L}\p{M}\p{N}_]|\w\.[a-z]{2}\S{0,200}\/)@/gu;
const LEADING_WORD_PATTERN = /^[\p{L}\p{M}\p{N}]*/u;
const WORD_CONTINUATION_PATTERN = /^[-@_]?[\p{L}\p{M}\p{N}]/u;
/** In UTF-16 code units, with room for decomposed accents. */
const MAX_TYPED_NAME_LENGTH = 3 * MAX_NAME_LENGTH;

/** `deburr` covers the letters that have no Unicode decomposition, such as ø and ł. */
function normalizeName(name: string): string {
  return deburr(normalizeText(name));
}

function getLeadingWord(text: string): string {
  return LEADING_WORD_PATTERN.exec(text)?.[0] ?? '';
}

export function createNameIndex(members: readonly NamedMember[]): NameIndex {
  const nameIndex = new Map<string, IndexEntry[]>();
  for (const member of members) {
    const fullName = normalizeName(member.display_name);
    const key = getLeadingWord(fullName);
    const entries = nameIndex.get(key) ?? [];
    entries.push({ member, fullName, firstName: fullName.replace(/\s.*/s, '') });
    nameIndex.set(key, entries);
  }
  return nameIndex;
}

/** Returns the length of the prefix of `text` that normalises to `normalizedLength` code units. */
function getSourceLength(text: string, normalizedLength: number): number {
  let sourceLength = 0;
  let remainingLength = normalizedLength;
  for (const character of text) {
    remainingLength -= normalizeName(character).length;
    if (remainingLength < 0) break;
    sourceLength += character.length;
  }
  return sourceLength;
}

/** Matches the longest full name after the `@` at `start`, or else a first name. */
function matchMention(message: Message, start: number, nameIndex: NameIndex): Mention | undefined {
  const text = message.body.slice(start + 1, start + 1 + MAX_TYPED_NAME_LENGTH);
  const entries = nameIndex.get(normalizeName(getLeadingWord(text)));
  if (!entries) return undefined;
  const normalizedText = normalizeName(text);
  const isTyped = (name: string): boolean =>
    normalizedText.startsWith(name) && !WORD_CONTINUATION_PATTERN.test(normalizedText.slice(name.length));

  // Deactivated members take part here, so that their full name does not resolve to an active namesake.
  const matches = entries
    .filter(({ firstName }) => isTyped(firstName))
    .map((entry) => ({ ...entry, fullNameLength: isTyped(entry.fullName) ? entry.fullName.length : 0 }));
  const maxLength = Math.max(...matches.map(({ fullNameLength }) => fullNameLength));
  const candidates = matches.filter(
    ({ member, fullNameLength }) =>
      fullNameLength === maxLength && (member.active || message.mentioned_member_ids.includes(member.id)),
  );
  if (!candidates[0]) return undefined;
  return {
    start,
    end: start + 1 + getSourceLength(text, maxLength || candidates[0].firstName.length),
    memberIds: candidates.map(({ member }) => member.id),
  };
}

function listMentionStarts(text: string): number[] {
  return Array.from(text.matchAll(MENTION_START_PATTERN), ({ index }) => index);
}

function listUnambiguousIds(mentions: readonly Mention[]): string[] {
  return mentions.flatMap(({ memberIds }) => (memberIds.length === 1 ? memberIds : []));
}

/** Finds each `@name` of the body. `mentioned_member_ids` settles a name that several members share. */
export function findMentions(message: Message, nameIndex: NameIndex): Mention[] {
  const mentions: Mention[] = [];
  for (const start of listMentionStarts(message.body)) {
    // A display name can itself contain an `@`.
    const mention = start >= (mentions.at(-1)?.end ?? 0) && matchMention(message, start, nameIndex);
    if (mention) mentions.push(mention);
  }
  const unmatchedIds = difference(message.mentioned_member_ids, listUnambiguousIds(mentions));
  const usedIds = new Set<string>();
  return mentions.map((mention) => {
    const pickedIds = mention.memberIds.filter((id) => unmatchedIds.includes(id));
    const pickedId = pickedIds.find((id) => !usedIds.has(id)) ?? pickedIds[0];
    if (!pickedId) return mention;
    usedIds.add(pickedId);
    return { ...mention, memberIds: [pickedId] };
  });
}

export function findAmbiguousMention(message: Message, nameIndex: NameIndex): Mention | undefined {
  return findMentions(message, nameIndex).find(({ memberIds }) => memberIds.length > 1);
}

/** Returns the picked and the typed members, without those whose name was removed since `previousBody`. */
export function resolveMentionedMemberIds(
  message: Message,
  nameIndex: NameIndex,
  previousBody = '',
): string[] {
  const listNamedIds = (body: string): string[] =>
    listUnambiguousIds(findMentions({ ...message, body }, nameIndex));
  const unnamedIds = difference(message.mentioned_member_ids, listNamedIds(previousBody));
  return union(unnamedIds, listNamedIds(message.body)).sort();
}

/** Returns the partly typed `@name` that ends at `cursorIndex`, with the active members that could complete it. */
export function suggestMention(body: string, cursorIndex: number, nameIndex: NameIndex): Mention | undefined {
  const text = body.slice(0, cursorIndex);
  const start = listMentionStarts(text).at(-1);
  if (start === undefined) return undefined;
  const query = normalizeName(text.slice(start + 1));
  const entries = [...nameIndex.values()]
    .flat()
    .filter(({ member, fullName }) => member.active && ` ${fullName}`.includes(` ${query}`));
  const memberIds = sortBy(entries, [({ fullName }) => (fullName.startsWith(query) ? 0 : 1), 'fullName']).map(
    ({ member }) => member.id,
  );
  if (memberIds.length === 0) return undefined;
  // With the cursor inside a complete name, a suggestion replaces all of that name.
  const completeName = matchMention({ body, mentioned_member_ids: [] }, start, nameIndex);
  return { start, end: Math.max(text.length, completeName?.end ?? 0), memberIds };
}
