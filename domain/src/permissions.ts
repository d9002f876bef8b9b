import {
  type Entity,
  type EntityName,
  type Member,
  type Plan,
  type Role,
  ROLES,
  type WriteAction,
} from './entities';
import { DomainError } from './errors';

export type Actor = Pick<Member, 'id' | 'role'>;

interface WriteRequest<Name extends EntityName> {
  actor: Actor;
  action: WriteAction;
  /** The stored record, or the new record for a create. */
  record: Partial<Entity<Name>>;
  /** The owner of the initiative that the record is, or belongs to. */
  initiativeOwnerId: string | null;
}

export function hasRole(actor: Pick<Member, 'role'>, minimumRole: Role): boolean {
  return ROLES.indexOf(actor.role) >= ROLES.indexOf(minimumRole);
}

export function canManageInitiative({
  actor,
  initiativeOwnerId,
}: Pick<WriteRequest<EntityName>, 'actor' | 'initiativeOwnerId'>): boolean {
  return actor.role === 'admin' || (actor.role === 'leader' && actor.id === initiativeOwnerId);
}

/** Rights below the admin role. An entity without an entry is writable by admins only. */
const writePolicies: { [Name in EntityName]?: (request: WriteRequest<Name>) => boolean } = {
  decision: ({ actor, action, record }) =>
    hasRole(actor, 'leader') &&
    (action === 'create' || [record.created_by, record.sponsor_id].includes(actor.id)),
  initiative: (request) =>
    request.action === 'create' ? hasRole(request.actor, 'leader') : canManageInitiative(request),
  milestone: canManageInitiative,
  indicator: canManageInitiative,
  measurement: canManageInitiative,
  task: (request) =>
    canManageInitiative(request) ||
    (request.action === 'update' &&
      hasRole(request.actor, 'member') &&
      request.record.assignee_id === request.actor.id),
  time_entry: ({ actor, action, record }) =>
    hasRole(actor, 'member') && (action === 'create' || record.member_id === actor.id),
  timesheet_submission: ({ actor, action }) => hasRole(actor, 'member') && action === 'create',
  issue: (request) => {
    const { actor, action, record } = request;
    if (canManageInitiative(request)) return true;
    if (!hasRole(actor, 'member') || action === 'delete') return false;
    return action === 'create' || [record.created_by, record.owner_id].includes(actor.id);
  },
  post: (request) =>
    request.action === 'create'
      ? request.record.kind !== 'status_update' || canManageInitiative(request)
      : request.record.author_id === request.actor.id,
  comment: ({ actor, action, record }) => action === 'create' || record.author_id === actor.id,
  widget: ({ actor, action, record }) => action === 'create' || record.member_id === actor.id,
  notification: ({ actor, record }) => record.member_id === actor.id,
  overwrite_notice: ({ actor, record }) => record.member_id === actor.id,
};

export function canWrite<Name extends EntityName>(entityName: Name, request: WriteRequest<Name>): boolean {
  return request.actor.role === 'admin' || (writePolicies[entityName]?.(request) ?? false);
}

export function assertCanWrite<Name extends EntityName>(entityName: Name, request: WriteRequest<Name>): void {
  if (canWrite(entityName, request)) return;
  const { actor, action } = request;
  throw new DomainError(
    'forbidden',
    `member ${actor.id} with role ${actor.role} may not ${action} this ${entityName}`,
  );
}

export function assertRole(actor: Actor, minimumRole: Role): void {
  if (hasRole(actor, minimumRole)) return;
  throw new DomainError(
    'forbidden',
    `this request requires role ${minimumRole}, the member has ${actor.role}`,
  );
}

export function assertFullPlan(plan: Plan): void {
  if (plan === 'limited') {
    throw new DomainError(
      'plan_limited',
      'Company subscription inactive: writes are refused while plan is limited',
    );
  }
}

/** An assignee or issue owner needs the role `member`; an initiative owner needs `leader`. */
export function isEligibleMember(member: Pick<Member, 'role' | 'active'>, minimumRole: Role): boolean {
  return member.active && hasRole(member, minimumRole);
}

/** Checks the new value of `field`, such as `assignee_id`. */
export function assertMemberEligibility(
  field: string,
  member: Pick<Member, 'id' | 'role' | 'active'>,
  minimumRole: Role,
): void {
  if (isEligibleMember(member, minimumRole)) return;
  throw new DomainError(
    'ineligible_member',
    `${field} ${member.id} must be an active member with role ${minimumRole} or higher`,
    { field, minimum_role: minimumRole },
  );
}
