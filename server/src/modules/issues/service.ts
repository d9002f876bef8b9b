import type { Issue } from '@throughline/domain/entities';
import {
  assertIssueTransition,
  getDefaultIssueOwnerId,
  getResolution,
  isIntermediateResolveStep,
} from '@throughline/domain/issues';
import { assertSameInitiative } from '../../resources/references';
import { getRecord } from '../../resources/repository';
import type { CompletedWrite, Resource } from '../../resources/resource';
import type { MemberContext } from '../../services';
import { refreshInitiativeSummaries } from '../initiatives/repository';
import { assertEligibleMember } from '../members/service';
import { createNotifications, type NotificationDraft } from '../notifications/service';

async function findDefaultOwnerId(context: MemberContext, issue: Issue): Promise<string | null> {
  const initiative = await getRecord(context, 'initiative', issue.initiative_id);
  return getDefaultIssueOwnerId(await getRecord(context, 'member', initiative.owner_id));
}

function getNotifiedChange({ previous, record: issue, hasChanged }: CompletedWrite<Issue>): string | null {
  if (!previous) return 'raised';
  if (hasChanged('status') && !isIntermediateResolveStep(previous, issue)) return 'status';
  return hasChanged('severity') ? 'severity' : null;
}

async function notifyMembers(context: MemberContext, write: CompletedWrite<Issue>): Promise<void> {
  const { record: issue, hasChanged } = write;
  const target = { target_type: 'issue', target_id: issue.id, target_title: issue.title } as const;
  const drafts: NotificationDraft[] = [];
  if (hasChanged('owner_id')) drafts.push({ ...target, kind: 'assigned', recipientIds: [issue.owner_id] });

  const change = getNotifiedChange(write);
  if (change) {
    const task = issue.task_id ? await getRecord(context, 'task', issue.task_id) : undefined;
    drafts.push({
      ...target,
      kind: 'issue_changed',
      recipientIds: [task?.assignee_id, issue.owner_id, issue.created_by],
      details: { change, status: issue.status, severity: issue.severity },
    });
  }
  await createNotifications(context, drafts);
}

export const issueResource: Resource<'issue'> = {
  async prepareWrite(context, { previous, record: issue, input, hasChanged }) {
    assertIssueTransition(previous, issue);
    if (hasChanged('owner_id')) await assertEligibleMember(context, 'owner_id', issue.owner_id, 'member');
    if (hasChanged('task_id'))
      await assertSameInitiative(context, 'task', issue.task_id, issue.initiative_id);
    const needsDefaultOwner = !previous && input.owner_id === undefined;
    return {
      owner_id: needsDefaultOwner ? await findDefaultOwnerId(context, issue) : issue.owner_id,
      resolution: getResolution(previous, issue),
    };
  },

  async afterWrite(context, write) {
    await refreshInitiativeSummaries(context, [write.record.initiative_id]);
    if (write.current) await notifyMembers(context, write);
  },
};
