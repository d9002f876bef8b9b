import type { Account, ProfileChanges } from '@throughline/domain/accounts';
import { DomainError } from '@throughline/domain/errors';
import { sql } from 'kysely';
import { runMemberTransaction } from '../../database/transaction';
import { getRecord, updateRows } from '../../resources/repository';
import type { MemberContext, Services } from '../../services';
import { getOrganisation } from '../organisation/service';

async function getMemberAccount(context: MemberContext): Promise<Account> {
  const member = await getRecord(context, 'member', context.actor.id);
  const organisation = await getOrganisation(context);
  return {
    user: { id: member.user_id, email: member.email },
    member,
    organisation,
    server_time: context.services.clock.now().toISOString(),
  };
}

export async function getAccount(services: Services, userId: string): Promise<Account> {
  try {
    return await runMemberTransaction(services, { userId, lockMode: 'none' }, getMemberAccount);
  } catch (error) {
    if (!(error instanceof DomainError) || error.code !== 'no_membership') throw error;
  }
  const user = await services.ownerDb
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new DomainError('invalid_token', `user ${userId} does not exist`));
  return { user, member: null, organisation: null, server_time: services.clock.now().toISOString() };
}

export async function updateProfile(context: MemberContext, changes: ProfileChanges): Promise<Account> {
  const { actor, db } = context;
  if (changes.display_name !== undefined && changes.display_name !== actor.display_name) {
    await updateRows(context, 'member', { id: actor.id }, { display_name: changes.display_name });
  }
  if (changes.push_token !== undefined)
    await sql`select set_push_token(${actor.id}, ${changes.push_token})`.execute(db);
  return getMemberAccount(context);
}
