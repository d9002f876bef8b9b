import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** Uses Argon2id, the library's default. Normalisation makes a password independent of the keyboard that typed it. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

const unmatchableHash = hashPassword(randomUUID());

/** Takes the same time without a `passwordHash`, so the response time does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  return verify(passwordHash ?? (await unmatchableHash), password.normalize('NFKC'));
}
