import type { Member, OrgUnit } from '@throughline/domain/entities';
import { toMatchKey } from '@throughline/domain/imports';
import { flattenUnitTree } from '@throughline/domain/orgUnits';

/** Returns the items that a text names. Several items mean that the text is ambiguous. */
export type Matcher<Item> = (text: string) => Item[];

/** An exact name takes precedence over one that is equal only after `normalizeName`. */
export function createMatcher<Item>(
  items: readonly Item[],
  listNames: (item: Item) => readonly string[],
  normalizeName = toMatchKey,
): Matcher<Item> {
  const createIndex = (getKey: (name: string) => string): Map<string, Set<Item>> => {
    const index = new Map<string, Set<Item>>();
    for (const item of items) {
      for (const key of listNames(item).map(getKey)) index.set(key, (index.get(key) ?? new Set()).add(item));
    }
    return index;
  };
  const [exactIndex, normalizedIndex] = [createIndex(String), createIndex(normalizeName)];
  return (text) => [...(exactIndex.get(text) ?? normalizedIndex.get(normalizeName(text)) ?? [])];
}

/** Matches `ada@example.com`, `Ada King <ada@example.com>`, `Ada King` and `King, Ada`. */
export function createMemberMatcher(members: readonly Member[]): Matcher<Member> {
  const membersByEmail = new Map(members.map((member) => [member.email, member]));
  const matchName = createMatcher(members, ({ display_name: name }) => [
    name,
    name.replace(/^(\S+) (.+)$/, '$2, $1'),
    name.replace(/^(.+) (\S+)$/, '$2, $1'),
  ]);
  return (text) => {
    const member = membersByEmail.get((/^[^<>]*<([^<>]+)>$/.exec(text)?.[1] ?? text).toLowerCase());
    return member ? [member] : matchName(text);
  };
}

/** Returns paths such as `Operations / Logistics` by unit id. */
export function getUnitPaths(units: readonly OrgUnit[]): Map<string | null, string> {
  const paths = new Map<string | null, string>();
  for (const { unit } of flattenUnitTree(units)) {
    paths.set(unit.id, unit.parent_id ? `${paths.get(unit.parent_id)} / ${unit.name}` : unit.name);
  }
  return paths;
}

export function createUnitMatcher(units: readonly OrgUnit[]): Matcher<OrgUnit> {
  const paths = getUnitPaths(units);
  const matchPath = createMatcher(units, ({ id, name }) => [paths.get(id) ?? name]);
  const matchName = createMatcher(units, ({ name }) => [name]);
  return (text) => (matchPath(text).length > 0 ? matchPath(text) : matchName(text));
}
