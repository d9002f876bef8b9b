import { createHash, createHmac } from 'node:crypto';
import { chunk } from 'es-toolkit';
import type { Config } from '../../config';

/** Crockford's base 32, which omits letters that resemble digits. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 5 bits per character: 100 bits. */
const CODE_LENGTH = 20;

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/**
 * Derives an invitation or password reset code from a random nonce. A mail job stores only the nonce,
 * so neither the job queue nor a backup reveals a code without JWT_SECRET.
 */
export function deriveCode(config: Pick<Config, 'JWT_SECRET'>, nonce: string): string {
  const digest = createHmac('sha256', config.JWT_SECRET).update(`code:${nonce}`).digest();
  const characters = [...digest.subarray(0, CODE_LENGTH)].map(
    (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length],
  );
  return chunk(characters, 5)
    .map((group) => group.join(''))
    .join('-');
}

/** Ignores letter case, separators, and O, I or L typed for a digit. */
export function hashCode(code: string): string {
  return hashSecret(
    code
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replaceAll('O', '0')
      .replace(/[IL]/g, '1'),
  );
}
