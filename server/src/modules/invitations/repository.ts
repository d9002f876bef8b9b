import type { Role } from '@throughline/domain/entities';
import type { Services } from '../../services';
import { createCodeCondition } from '../auth/codes';

export interface InvitationDetails {
  org_id: string;
  organisation_name: string;
  time_zone: string;
  email: string;
  role: Role;
  expires_at: string;
  /** Null for the invitation of the first admin, which the operator creates. */
  inviter_name: string | null;
}

/** Searches every organisation. Finds nothing for a code that has expired or was used, revoked or replaced. */
export function findInvitationByCode(
  services: Services,
  code: string,
): Promise<InvitationDetails | undefined> {
  return services.ownerDb
    .selectFrom('invitations')
    .innerJoin('organisations', 'organisations.id', 'invitations.org_id')
    .leftJoin('members', (join) =>
      join.onRef('members.org_id', '=', 'invitations.org_id').onRef('members.id', '=', 'invited_by'),
    )
    .select([
      'invitations.org_id',
      'name as organisation_name',
      'time_zone',
      'invitations.email',
      'invitations.role',
      'expires_at',
      'display_name as inviter_name',
    ])
    .where(createCodeCondition(services, code))
    .$narrowType<{ role: Role }>()
    .executeTakeFirst();
}
