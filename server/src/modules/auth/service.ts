import type { Tokens } from '@throughline/domain/accounts';
import { DomainError } from '@throughline/domain/errors';
import type { Database } from '../../database/connection';
import type { AccessTokenClaims } from '../../http/authentication';
import type { Services } from '../../services';
import { hashPassword, verifyPassword } from './passwords';
import { findUser, lockUnchangedUser, replacePassword, type User } from './repository';
import { recordAttempt } from './throttle';
import { disconnectSockets, issueTokens } from './tokens';

function createInvalidCredentialsError(): DomainError {
  return new DomainError('invalid_credentials', 'email or password is incorrect');
}

/** Answers an unknown address like a wrong password, and a throttled address alike for every password. */
export async function verifyCredentials(services: Services, email: string, password: string): Promise<User> {
  const user = await findUser(services.ownerDb, 'email', email);
  const isValid = await verifyPassword(user?.password_hash, password);
  const retryAfterSeconds = await recordAttempt(services, 'password_check', email, isValid);
  if (retryAfterSeconds > 0) {
    throw new DomainError('rate_limited', 'too many failed password checks for this email', {
      retry_after_seconds: retryAfterSeconds,
    });
  }
  if (!user || !isValid) throw createInvalidCredentialsError();
  return user;
}

/** Refuses a password that a concurrent change or reset replaced after its verification. `db` is a transaction. */
export async function startSession(services: Services, db: Database, user: User): Promise<Tokens> {
  if (!(await lockUnchangedUser(db, user))) throw createInvalidCredentialsError();
  return issueTokens(services, db, user.id);
}

export async function signIn(services: Services, email: string, password: string): Promise<Tokens> {
  const user = await verifyCredentials(services, email, password);
  return services.ownerDb.transaction().execute((db) => startSession(services, db, user));
}

export async function changePassword(
  services: Services,
  claims: AccessTokenClaims,
  input: { current_password: string; password: string },
): Promise<void> {
  const account = await findUser(services.ownerDb, 'id', claims.sub);
  if (!account) throw new DomainError('invalid_token', `user ${claims.sub} does not exist`);
  const user = await verifyCredentials(services, account.email, input.current_password);
  const passwordHash = await hashPassword(input.password);
  await services.ownerDb.transaction().execute(async (db) => {
    if (!(await lockUnchangedUser(db, user))) throw createInvalidCredentialsError();
    await replacePassword(db, user, passwordHash, claims.sid);
  });
  await disconnectSockets(services, user.id);
}
