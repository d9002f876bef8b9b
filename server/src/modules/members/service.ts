import type { Role } from '@throughline/domain/entities';
import { DomainError } from '@throughline/domain/errors';
import { assertOtherAdminExists } from '@throughline/domain/members';
import { assertMemberEligibility, isEligibleMember } from '@throughline/domain/permissions';
import { sql } from 'kysely';
import { runAsOwner } from '../../database/transaction';
import { countRows, deleteRows, findRecords, getRecord } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import type { TenantContext } from '../../services';

/** Checks the new value of `field`, such as `assignee_id`. Null passes. */
export async function assertEligibleMember(
  context: TenantContext,
  field: string,
  memberId: string | null,
  minimumRole: Role,
): Promise<void> {
  if (memberId) assertMemberEligibility(field, await getRecord(context, 'member', memberId), minimumRole);
}

/** An account has at most one active membership, over all organisations. */
export async function assertNoActiveMembership(context: TenantContext, userId: string): Promise<void> {
  const membershipCount = await runAsOwner(context, () =>
    countRows(context, 'member', sql<boolean>`user_id = ${userId} and active`),
  );
  if (membershipCount === 0) return;
  throw new DomainError('already_exists', `user ${userId} has an active membership in another organisation`, {
    entity_type: 'member',
  });
}

export const memberResource: Resource<'member'> = {
  lockMode: 'exclusive',
  async prepareWrite(context, { previous, record, hasChanged }) {
    if (previous && isEligibleMember(previous, 'admin') && !isEligibleMember(record, 'admin'))
      assertOtherAdminExists(await findRecords(context, 'member', { role: 'admin' }), record.id);
    if (hasChanged('active') && record.active) await assertNoActiveMembership(context, record.user_id);
  },
  async afterWrite(context, { record, hasChanged }) {
    if (!hasChanged('active')) return;
    if (record.active) {
      await deleteRows(context, 'invitation', sql<boolean>`email = ${record.email}`);
    } else {
      await context.db.updateTable('members').set({ push_token: null }).where('id', '=', record.id).execute();
      context.events.disconnectedMemberIds.add(record.id);
    }
  },
};
