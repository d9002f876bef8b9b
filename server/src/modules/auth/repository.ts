import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Users } from '../../database/tables';
import type { Condition } from '../../resources/resource';

export type User = Omit<Selectable<Users>, 'created_at'>;

export function findUser(db: Database, column: 'id' | 'email', value: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();
}

export function findUserByResetCode(db: Database, codeCondition: Condition): Promise<User | undefined> {
  return db
    .selectFrom('password_resets')
    .innerJoin('users', 'users.email', 'password_resets.email')
    .selectAll('users')
    .where(codeCondition)
    .executeTakeFirst();
}

/** Locks the account until commit. Returns false where its password has changed since `user` was loaded. */
export async function lockUnchangedUser(db: Database, user: User): Promise<boolean> {
  const rows = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', user.id)
    .where('password_hash', '=', user.password_hash)
    .forNoKeyUpdate()
    .execute();
  return rows.length > 0;
}

/** For a revoked sign-in, whose device may be the one that holds the token. */
export async function clearPushToken(db: Database, userId: string): Promise<void> {
  await db
    .updateTable('members')
    .set({ push_token: null })
    .where('user_id', '=', userId)
    .where('active', '=', true)
    .execute();
}

/** Stores `passwordHash`, and revokes the account's reset codes and every sign-in except `retainedChainId`. */
export async function replacePassword(
  db: Database,
  user: User,
  passwordHash: string,
  retainedChainId: string | null,
): Promise<void> {
  await db.updateTable('users').set({ password_hash: passwordHash }).where('id', '=', user.id).execute();
  await db.deleteFrom('password_resets').where('email', '=', user.email).execute();
  const { numDeletedRows } = await db
    .deleteFrom('refresh_tokens')
    .where('user_id', '=', user.id)
    .where('chain_id', 'is distinct from', retainedChainId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) await clearPushToken(db, user.id);
}
