import { assertBelongsToInitiative } from '@throughline/domain/initiatives';
import {
  assertIssueTransition,
  getDefaultIssueOwnerId,
  getResolution,
  isIssueOpen,
} from '@throughline/domain/issues';
import { assertMemberEligibility } from '@throughline/domain/permissions';
import { union, without } from 'es-toolkit';
import { updateHealth } from './initiatives';
import type { WriteRules } from './writeRules';

export const issueRules: WriteRules = {
  issue: {
    validateWrite({ tables }, { previous, current: issue }) {
      if (!issue) return;
      assertIssueTransition(previous, issue);
      const owner = tables.member[issue.owner_id ?? ''];
      if (owner && owner.id !== previous?.owner_id) assertMemberEligibility('owner_id', owner, 'member');
      const task = tables.task[issue.task_id ?? ''];
      if (task) assertBelongsToInitiative('task', task, issue.initiative_id);
    },
    // Each transition starts from the status that the previous one set.
    dependsOnCommand: (_draft, { command }, queuedCommand) =>
      queuedCommand.recordId === command.recordId &&
      'status' in command.values &&
      'status' in queuedCommand.values,
    deriveFields({ tables }, { command, previous, record }) {
      const initiativeOwner = tables.member[tables.initiative[record.initiative_id]?.owner_id ?? ''];
      const needsDefaultOwner = !previous && command.values.owner_id === undefined;
      return {
        owner_id: needsDefaultOwner ? getDefaultIssueOwnerId(initiativeOwner) : record.owner_id,
        resolution: getResolution(previous, record),
      };
    },
    applyEffects(draft, { current, record }) {
      const isOpenCritical = current?.severity === 'critical' && isIssueOpen(current);
      updateHealth(draft, record.initiative_id, ({ critical_issue_ids: ids }) => ({
        critical_issue_ids: isOpenCritical ? union(ids, [record.id]) : without(ids, record.id),
      }));
    },
  },
};
