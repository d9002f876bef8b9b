import { sql } from 'kysely';
import type { Services, TenantContext } from '../../services';

/** Returns the active members among `memberIds`, each mapped to its push token or to null. */
export async function findActivePushTokens(
  { db }: TenantContext,
  memberIds: readonly string[],
): Promise<Map<string, string | null>> {
  const members = await db
    .selectFrom('members')
    .select(['id', 'push_token'])
    .where(sql<boolean>`id = any(${memberIds}) and active`)
    .execute();
  return new Map(members.map((member) => [member.id, member.push_token]));
}

/** Not restricted to one organisation, because a token can change its member after a message is sent. */
export async function clearPushTokens({ ownerDb }: Services, tokens: readonly string[]): Promise<void> {
  if (tokens.length === 0) return;
  await ownerDb.updateTable('members').set({ push_token: null }).where('push_token', 'in', tokens).execute();
}
