import type { Tokens } from '@throughline/domain/accounts';
import { DomainError } from '@throughline/domain/errors';
import type { Services } from '../../services';
import { verifyPassword } from './passwords';
import { issueTokens } from './tokens';

/** Returns the user id. The error is the same for an unknown address and for a wrong password. */
export async function verifyCredentials(
  { ownerDb }: Services,
  email: string,
  password: string,
): Promise<string> {
  const user = await ownerDb
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isValid = await verifyPassword(user?.password_hash, password);
  if (!user || !isValid) throw new DomainError('invalid_credentials', 'email or password is incorrect');
  return user.id;
}

export async function signIn(services: Services, email: string, password: string): Promise<Tokens> {
  return issueTokens(services, services.ownerDb, await verifyCredentials(services, email, password));
}
