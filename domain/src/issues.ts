import { type Issue, type IssueStatus, type Member, OPEN_ISSUE_STATUSES } from './entities';
import { DomainError } from './errors';
import { isEligibleMember } from './permissions';

const NEXT_STATUSES: Record<IssueStatus, readonly IssueStatus[]> = {
  open: ['in_progress'],
  in_progress: ['resolved'],
  resolved: ['closed', 'open'],
  closed: [],
};

type IssueState = Pick<Issue, 'status' | 'resolution'>;

export function isIssueOpen(issue: Pick<Issue, 'status'>): boolean {
  return OPEN_ISSUE_STATUSES.includes(issue.status);
}

/** `previous` is null for a new issue, which starts as `open`. */
export function assertIssueTransition(previous: IssueState | null, issue: IssueState): void {
  const allowedStatuses = previous ? [previous.status, ...NEXT_STATUSES[previous.status]] : ['open'];
  if (!allowedStatuses.includes(issue.status)) {
    throw new DomainError(
      'invalid_transition',
      previous
        ? `status cannot change from ${previous.status} to ${issue.status}`
        : `status of a new issue must be open, not ${issue.status}`,
    );
  }
  if (!isIssueOpen(issue) && !issue.resolution) {
    throw new DomainError('resolution_required', `resolution is required while status is ${issue.status}`);
  }
}

/** Returns the updates that resolve `issue`. Each carries `resolution`, which marks the first of two as intermediate. */
export function listResolveSteps(issue: IssueState, resolution: string): IssueState[] {
  const statuses: IssueStatus[] = issue.status === 'open' ? ['in_progress', 'resolved'] : ['resolved'];
  return statuses.map((status) => ({ status, resolution }));
}

export function isIntermediateResolveStep(previous: IssueState, issue: IssueState): boolean {
  return (
    previous.status === 'open' &&
    issue.status === 'in_progress' &&
    !previous.resolution &&
    Boolean(issue.resolution)
  );
}

/** Reopening clears the note, so that the next resolution needs its own. */
export function getResolution(previous: IssueState | null, issue: IssueState): string | null {
  return previous?.status === 'resolved' && issue.status === 'open' ? null : issue.resolution;
}

export function getDefaultIssueOwnerId(
  initiativeOwner: Pick<Member, 'id' | 'role' | 'active'> | undefined,
): string | null {
  return initiativeOwner && isEligibleMember(initiativeOwner, 'member') ? initiativeOwner.id : null;
}
