import { listHealthCauseIds } from '@throughline/domain/healthReasons';
import { assertSpendIndicator, deriveSpendIndicatorFields } from '@throughline/domain/indicators';
import { assertDateOrder, evaluateHealth, type HealthInput } from '@throughline/domain/initiatives';
import { compact } from 'es-toolkit';
import type { TableDraft } from '../TableDraft';
import type { WriteRules } from './writeRules';

/** Re-evaluates an initiative's health after `getChanges` has adjusted its inputs. */
export function updateHealth(
  draft: TableDraft,
  initiativeId: string,
  getChanges?: (input: HealthInput) => Partial<HealthInput>,
): void {
  draft.updateRecord('initiative', initiativeId, (initiative) => {
    const storedInput = {
      ...initiative,
      critical_issue_ids: listHealthCauseIds([initiative], 'critical_issue'),
      missed_kpi_ids: listHealthCauseIds([initiative], 'kpi_missed'),
    };
    const input = { ...storedInput, ...getChanges?.(storedInput) };
    return { overdue_task_count: input.overdue_task_count, ...evaluateHealth(input, draft.currentDate) };
  });
}

export const initiativeRules: WriteRules = {
  initiative: {
    validateWrite({ tables }, { record }) {
      assertDateOrder(record);
      const spendIndicator = tables.indicator[record.spend_indicator_id ?? ''];
      if (spendIndicator) assertSpendIndicator(spendIndicator, record.id);
    },
    deriveFields: ({ tables }, { previous, record: { spend_indicator_id: indicatorId } }) =>
      previous?.spend_indicator_id === indicatorId
        ? {}
        : { actual_spend: tables.indicator[indicatorId ?? '']?.latest_value ?? null },
    applyEffects(draft, { record }) {
      draft.updateRecord('indicator', record.spend_indicator_id ?? '', (indicator) =>
        deriveSpendIndicatorFields(indicator, record),
      );
      updateHealth(draft, record.id);
    },
  },
  milestone: {
    applyEffects(draft, { previous, record: { initiative_id: initiativeId } }) {
      const dueDates = Object.values(draft.tables.milestone)
        .filter((milestone) => milestone.initiative_id === initiativeId && !milestone.done)
        .map(({ due }) => due);
      draft.updateRecord('initiative', initiativeId, ({ next_milestone_due: storedDue }) => {
        // The stored date may belong to a milestone that is not loaded.
        const otherDue = storedDue === previous?.due ? null : storedDue;
        return { next_milestone_due: compact([...dueDates, otherDue]).sort()[0] ?? null };
      });
    },
  },
};
