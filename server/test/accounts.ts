import type { Organisation, Role } from '@throughline/domain/entities';
import type { Database } from '../src/database/connection';

export async function insertOrganisation(db: Database, values: Partial<Organisation>): Promise<string> {
  const organisation = await db
    .insertInto('organisations')
    .values({ name: 'Test Organisation', time_zone: 'UTC', currency: 'EUR', ...values })
    .returning('id')
    .executeTakeFirstOrThrow();
  return organisation.id;
}

/** Inserts an account and its membership without an invitation. */
export async function insertMember(
  db: Database,
  {
    password_hash: passwordHash,
    ...values
  }: { org_id: string; email: string; display_name: string; role: Role; password_hash: string },
): Promise<{ id: string; user_id: string }> {
  const user = await db
    .insertInto('users')
    .values({ email: values.email, password_hash: passwordHash })
    .returning('id')
    .executeTakeFirstOrThrow();
  return db
    .insertInto('members')
    .values({ ...values, user_id: user.id })
    .returning(['id', 'user_id'])
    .executeTakeFirstOrThrow();
}
