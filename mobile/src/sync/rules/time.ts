import type { TimeEntry } from '@throughline/domain/entities';
import {
  assertNotSubmitted,
  assertWeeksUnlocked,
  assertWithinDailyLimit,
  findSubmission,
} from '@throughline/domain/timesheets';
import { compact } from 'es-toolkit';
import type { WriteRules } from './writeRules';

export const timeRules: WriteRules = {
  time_entry: {
    validateWrite({ tables }, { previous, current }) {
      assertWeeksUnlocked(compact([previous, current]), Object.values(tables.timesheet_submission));
      if (current) assertWithinDailyLimit(current, Object.values(tables.time_entry));
    },
    // An entry inherits these fields from its task. Where that is not stored, another entry of the task has them.
    deriveFields({ tables }, { record }) {
      if (record.task_title) return {};
      const sibling = Object.values(tables.time_entry).find((entry) => entry.task_id === record.task_id);
      return { task_title: sibling?.task_title ?? 'Task', initiative_id: sibling?.initiative_id };
    },
  },

  timesheet_submission: {
    validateWrite({ tables }, { current }) {
      if (current) assertNotSubmitted(current, Object.values(tables.timesheet_submission));
    },
    // Only the confirmed record still has the earlier date of an entry whose delete or move is queued.
    dependsOnCommand({ tables }, { current: submission }, { entityName, recordId }, confirmedRecord) {
      if (!submission || entityName !== 'time_entry') return false;
      return compact([tables.time_entry[recordId], confirmedRecord as TimeEntry | undefined]).some((entry) =>
        findSubmission([submission], entry.member_id, entry.work_date),
      );
    },
    deriveFields: (_draft, { command }) => ({ submitted_at: command.updatedAt }),
    applyEffects(draft, { current, record: submission }) {
      for (const entry of Object.values(draft.tables.time_entry)) {
        if (findSubmission([submission], entry.member_id, entry.work_date))
          draft.setRecord('time_entry', { ...entry, locked: current !== null });
      }
    },
  },
};
