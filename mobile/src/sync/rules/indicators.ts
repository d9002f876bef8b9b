import type { Indicator, Initiative } from '@throughline/domain/entities';
import {
  assertMeasurementDate,
  assertSpendIndicatorChanges,
  evaluateIndicator,
  sortMeasurements,
} from '@throughline/domain/indicators';
import { union, without } from 'es-toolkit';
import type { TableDraft } from '../TableDraft';
import { updateHealth } from './initiatives';
import type { WriteRules } from './writeRules';

/** Applies the state of an indicator in `draft`, or its deletion, to the initiative's health and spend. */
function updateInitiative(draft: TableDraft, { id, initiative_id: initiativeId }: Indicator): void {
  const indicator = draft.tables.indicator[id];
  const isMissedKpi = indicator?.kind === 'KPI' && indicator.is_target_met === false;
  updateHealth(draft, initiativeId, ({ missed_kpi_ids: missedIds }) => ({
    missed_kpi_ids: isMissedKpi ? union(missedIds, [id]) : without(missedIds, id),
  }));
  if (draft.tables.initiative[initiativeId]?.spend_indicator_id !== id) return;
  draft.updateRecord('initiative', initiativeId, () => ({
    spend_indicator_id: indicator ? id : null,
    actual_spend: indicator?.latest_value ?? null,
  }));
}

function findInitiativeBySpendIndicator({ tables }: TableDraft, indicatorId: string): Initiative | undefined {
  return Object.values(tables.initiative).find((initiative) => initiative.spend_indicator_id === indicatorId);
}

export const indicatorRules: WriteRules = {
  indicator: {
    validateWrite: ({ tables }, { command, record }) =>
      assertSpendIndicatorChanges(record, command.values, tables.initiative[record.initiative_id]),
    deriveFields: (_draft, { record }) => evaluateIndicator(record),
    applyEffects: (draft, { record }) => updateInitiative(draft, record),
  },
  measurement: {
    validateWrite({ currentDate }, { previous, record }) {
      if (record.measured_on !== previous?.measured_on)
        assertMeasurementDate(record.measured_on, currentDate);
    },
    // Offline, spend can be recorded for an indicator that is not loaded.
    deriveFields: (draft, { record }) =>
      record.initiative_id
        ? {}
        : { initiative_id: findInitiativeBySpendIndicator(draft, record.indicator_id)?.id },
    applyEffects(draft, { previous, record }) {
      const indicator = draft.tables.indicator[record.indicator_id];
      if (!indicator) {
        const initiativeId = findInitiativeBySpendIndicator(draft, record.indicator_id)?.id ?? '';
        return draft.updateRecord('initiative', initiativeId, () => ({ actual_spend: record.value }));
      }
      // A write before the latest date changes nothing, and the later measurements may not be loaded.
      const latestDate = indicator.latest_measured_on ?? '';
      if ([previous ?? record, record].every(({ measured_on: date }) => date < latestDate)) return;
      const measurement = sortMeasurements(
        Object.values(draft.tables.measurement).filter((other) => other.indicator_id === indicator.id),
      ).at(-1);
      const updatedIndicator = {
        ...indicator,
        latest_value: measurement?.value ?? null,
        latest_measured_on: measurement?.measured_on ?? null,
      };
      draft.setRecord('indicator', { ...updatedIndicator, ...evaluateIndicator(updatedIndicator) });
      updateInitiative(draft, indicator);
    },
  },
};
