export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Shortens `text` to `maxLength` code points, ending it with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}

/** Removes case and accents, for matching names and searching. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Tests whether every word of `query` occurs in `text`, ignoring case and accents. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

export const compareText = new Intl.Collator().compare;
