import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { once } from 'es-toolkit';
import type { Font } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

export const FONT_PATHS = {
  regular: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semibold: resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  bold: resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};

export const loadFontCodePoints = once(async (): Promise<ReadonlySet<number>> => {
  const { create: createFont } = await import('fontkit');
  return new Set((createFont(await readFile(FONT_PATHS.regular)) as Font).characterSet);
});

/** Drops the symbols that the font lacks, such as emoji, and puts "[…]" for a run of letters that it lacks. */
export function toPrintableText(text: string, codePoints: ReadonlySet<number>): string {
  return text
    .normalize()
    .replace(/[^\S\n\u00a0]/g, ' ')
    .replace(/[^\n -~]/gu, (character) => {
      if (codePoints.has(character.codePointAt(0) ?? 0)) return character;
      return /[\p{L}\p{N}]/u.test(character) ? '\0' : '';
    })
    .replace(/\0+( +\0+)*/g, '[…]')
    .replace(/ {2,}/g, ' ')
    .replace(/( ?\n){3,}/g, '\n\n')
    .trim();
}
