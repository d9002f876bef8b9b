import type { Role } from '@throughline/domain/entities';
import { DomainError } from '@throughline/domain/errors';
import { isEligibleMember } from '@throughline/domain/permissions';
import { countRows, getRecord } from '../../resources/repository';
import type { Resource } from '../../resources/resource';
import type { TenantContext } from '../../services';

/** Checks the new value of `field`, such as `assignee_id`. Null passes. */
export async function assertEligibleMember(
  context: TenantContext,
  field: string,
  memberId: string | null,
  minimumRole: Role,
): Promise<void> {
  if (!memberId || isEligibleMember(await getRecord(context, 'member', memberId), minimumRole)) return;
  throw new DomainError(
    'ineligible_member',
    `${field} ${memberId} must be an active member with role ${minimumRole} or higher`,
    { field, minimum_role: minimumRole },
  );
}

export const memberResource: Resource<'member'> = {
  lockMode: 'exclusive',
  async afterWrite(context, { record }) {
    if ((await countRows(context, 'member', { role: 'admin', active: true })) === 0) {
      throw new DomainError('last_admin_required', `member ${record.id} is the last active admin`);
    }
    if (record.active) return;
    await context.db.updateTable('members').set({ push_token: null }).where('id', '=', record.id).execute();
    context.events.disconnectedMemberIds.add(record.id);
  },
};
