import { createHash, createHmac, randomUUID } from 'node:crypto';
import { DomainError } from '@throughline/domain/errors';
import { sql } from 'kysely';
import type { Config } from '../../config';
import type { Condition } from '../../resources/resource';
import type { Services } from '../../services';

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
  return formatCode(characters.join(''));
}

/** Returns the canonical form of `code`, ignoring letter case, separators, and O, I or L typed for a digit. */
export function formatCode(code: string): string {
  return code
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1')
    .replace(/.{5}(?!$)/g, '$&-');
}

function hashCode(code: string): string {
  return hashSecret(formatCode(code));
}

export interface IssuedCode {
  code: string;
  /** The payload of the job that e-mails the code. */
  jobPayload: { nonce: string };
  columns: { code_hash: string; expires_at: string };
}

export function createCode(
  { config, clock }: Pick<Services, 'config' | 'clock'>,
  lifetimeMs: number,
): IssuedCode {
  const nonce = randomUUID();
  const code = deriveCode(config, nonce);
  const expiresAt = new Date(clock.now().getTime() + lifetimeMs).toISOString();
  return { code, jobPayload: { nonce }, columns: { code_hash: hashCode(code), expires_at: expiresAt } };
}

/** Matches the unexpired row of `invitations` or `password_resets` that `code` belongs to. */
export function createCodeCondition({ clock }: Pick<Services, 'clock'>, code: string): Condition {
  return sql`code_hash = ${hashCode(code)} and expires_at > ${clock.now().toISOString()}`;
}

export function createInvalidCodeError(): DomainError {
  return new DomainError('invalid_token', 'code is unknown, expired or already used');
}
