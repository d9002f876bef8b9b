/** Compares two lists by the identity of their items. */
export function hasSameItems(first: readonly unknown[], second: readonly unknown[] | undefined): boolean {
  return (
    first === second ||
    (first.length === second?.length && first.every((item, index) => item === second[index]))
  );
}
