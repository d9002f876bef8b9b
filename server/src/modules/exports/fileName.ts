import { deburr } from 'es-toolkit';

/** Returns an ASCII name such as `erp-rollout-tasks-2027-01-07.csv`. */
export function createFileName(title: string, extension: string): string {
  const words =
    deburr(title)
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? [];
  return `${words.join('-')}.${extension}`;
}
