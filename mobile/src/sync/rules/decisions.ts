import { toLocalCalendarDate } from '@throughline/domain/dates';
import { deriveApproval } from '@throughline/domain/decisions';
import { xor } from 'es-toolkit';
import type { WriteRules } from './writeRules';

export const decisionRules: WriteRules = {
  decision: {
    deriveFields: (_draft, { command, previous, record }) =>
      deriveApproval(previous, record, command.memberId, toLocalCalendarDate(new Date(command.updatedAt))),
    // Screens read links from `initiative.decision_ids`.
    applyEffects(draft, { command, current, record }) {
      if (current && !command.values.initiative_ids) return;
      const linkedIds = new Set(current?.initiative_ids);
      for (const { id, decision_ids: decisionIds } of Object.values(draft.tables.initiative)) {
        if (decisionIds.includes(record.id) === linkedIds.has(id)) continue;
        draft.updateRecord('initiative', id, () => ({ decision_ids: xor(decisionIds, [record.id]).sort() }));
      }
    },
  },
};
