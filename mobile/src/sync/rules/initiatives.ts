import type { HealthReason } from '@throughline/domain/entities';
import { assertDateOrder, evaluateHealth, type HealthInput } from '@throughline/domain/initiatives';
import type { TableDraft } from '../TableDraft';
import type { WriteRules } from './writeRules';

/** Re-evaluates an initiative's health after `getChanges` has adjusted its inputs. */
export function updateHealth(
  draft: TableDraft,
  initiativeId: string,
  getChanges?: (input: HealthInput) => Partial<HealthInput>,
): void {
  draft.updateRecord('initiative', initiativeId, (initiative) => {
    const listTargetIds = (code: HealthReason['code']): string[] =>
      initiative.health_reasons.flatMap((reason) => (reason.code === code && reason.target_id) || []);
    const storedInput = {
      ...initiative,
      critical_issue_ids: listTargetIds('critical_issue'),
      missed_kpi_ids: listTargetIds('kpi_missed'),
    };
    const input = { ...storedInput, ...getChanges?.(storedInput) };
    return { overdue_task_count: input.overdue_task_count, ...evaluateHealth(input, draft.currentDate) };
  });
}

export const initiativeRules: WriteRules = {
  initiative: {
    validateWrite: (_draft, { record }) => assertDateOrder(record),
    applyEffects: (draft, { record }) => updateHealth(draft, record.id),
  },
};
