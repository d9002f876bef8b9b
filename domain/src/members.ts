import { z } from 'zod';
import type { Member } from './entities';
import { DomainError } from './errors';
import { idSchema } from './fields';
import { isEligibleMember } from './permissions';

/** The recipients of a member's open work. Work without a recipient stays with the member. */
export const reassignmentSchema = z
  .strictObject({
    task_assignee_id: idSchema.nullable(),
    initiative_owner_id: idSchema.nullable(),
    issue_owner_id: idSchema.nullable(),
  })
  .partial();
export type Reassignment = z.infer<typeof reassignmentSchema>;

/** The kinds of work that a member holds. Work in a closed initiative is never open. */
export const WORK_KINDS = [
  {
    entityName: 'task',
    memberField: 'assignee_id',
    recipientField: 'task_assignee_id',
    minimumRole: 'member',
  },
  {
    entityName: 'initiative',
    memberField: 'owner_id',
    recipientField: 'initiative_owner_id',
    minimumRole: 'leader',
  },
  { entityName: 'issue', memberField: 'owner_id', recipientField: 'issue_owner_id', minimumRole: 'member' },
] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

export const reassignmentResultSchema = z.strictObject({
  task_count: z.int(),
  initiative_count: z.int(),
  issue_count: z.int(),
});
export type ReassignmentResult = z.infer<typeof reassignmentResultSchema>;

/** Checks that an active admin remains when `memberId` is deactivated or demoted. */
export function assertOtherAdminExists(
  members: readonly Pick<Member, 'id' | 'role' | 'active'>[],
  memberId: string,
): void {
  if (members.some((member) => member.id !== memberId && isEligibleMember(member, 'admin'))) return;
  throw new DomainError('last_admin_required', `member ${memberId} is the last active admin`);
}
