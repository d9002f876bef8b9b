import type { CustomField, Member, Role } from '@throughline/domain/entities';
import { isEligibleMember } from '@throughline/domain/permissions';
import { normalizeText, truncateText } from '@throughline/domain/text';
import { dateReader, isPlaceholder, numberReader, textReader } from './cellReaders';
import type { CellReader, ImportField } from './importer';
import { createMatcher, createMemberMatcher, type Matcher } from './matching';
import { quoteCell } from './ProblemLog';

const MAX_MEMBERS_PER_CELL = 20;
const MAX_OPTION_LIST_LENGTH = 200;

// `fallback` is the sentence that tells the user what happens to a row whose cell matches nothing.

export function createLookupReader<Value>(
  matchText: Matcher<Value>,
  { noun, fallback }: { noun: string; fallback: string },
): CellReader {
  return {
    readCell(cell, { addWarning }) {
      const values = matchText(String(cell));
      if (values.length === 1) return values[0];
      if (isPlaceholder(cell)) return undefined;
      const quantifier = values.length > 1 ? 'more than one' : 'no';
      return addWarning('unknown_value', `${quoteCell(cell)} matches ${quantifier} ${noun}. ${fallback}`);
    },
  };
}

export function createStatusReader<Status extends string>(
  labels: Record<Status, string>,
  aliases: Record<Status, readonly string[]>,
  defaultStatus: NoInfer<Status>,
): CellReader {
  const statuses = Object.keys(labels) as Status[];
  return createLookupReader(
    createMatcher(statuses, (status) => [labels[status], ...aliases[status]]),
    { noun: 'status', fallback: `It is imported as ${labels[defaultStatus]}.` },
  );
}

export function createMemberReader(
  members: readonly Member[],
  { minimumRole, fallback }: { minimumRole: Role; fallback: string },
): CellReader {
  const matchMember = createMemberMatcher(members);
  const findEligibleMember = (text: string): Member | undefined => {
    const matches = matchMember(text.trim()).filter((member) => isEligibleMember(member, minimumRole));
    return matches.length === 1 ? matches[0] : undefined;
  };
  const describeMismatch = (text: string): string => {
    const [member, otherMember] = matchMember(text);
    if (!member) return 'matches no member';
    if (otherMember) return 'matches more than one member';
    return member.active ? `has the ${member.role} role` : 'is deactivated';
  };
  return {
    readCell(cell, { addWarning }) {
      const text = String(cell);
      const member = findEligibleMember(text);
      if (member || isPlaceholder(cell)) return member?.id;
      const listedMember = text
        .split(/[;,\n]/, MAX_MEMBERS_PER_CELL)
        .map(findEligibleMember)
        .find(Boolean);
      addWarning(
        'unknown_member',
        listedMember
          ? `${quoteCell(cell)} names several people. Only ${listedMember.display_name} is used.`
          : `${quoteCell(cell)} ${describeMismatch(text)}. ${fallback}`,
      );
      return listedMember?.id;
    },
  };
}

/** Keeps the punctuation that distinguishes options, as in `A-`, `<10` and `1.5`. */
function toOptionKey(text: string): string {
  return normalizeText(text.normalize('NFKC')).replace(/\s|\.$|(?<=\p{L})[-_](?=[\p{L}\d])/gu, '');
}

function createChoiceReader(options: readonly string[]): CellReader {
  const matchOption = createMatcher(options, (option) => [option], toOptionKey);
  const optionList = truncateText(options.join(', '), MAX_OPTION_LIST_LENGTH);
  return {
    readCell(cell, { addError }) {
      const matches = matchOption(String(cell));
      if (matches.length === 1) return matches[0];
      if (isPlaceholder(cell)) return undefined;
      return addError('invalid_value', `${quoteCell(cell)} is not one of the options: ${optionList}.`);
    },
  };
}

export function toImportField({ id, label, type, options }: CustomField): ImportField {
  const reader =
    type === 'choice'
      ? createChoiceReader(options)
      : { text: textReader, number: numberReader, date: dateReader }[type];
  return { field: `custom.${id}`, label, reader };
}
