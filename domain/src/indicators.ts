import { clamp, sortBy } from 'es-toolkit';
import { addDays, type CalendarDate } from './dates';
import type { CreateInput, Indicator, Initiative, Measurement } from './entities';
import { createValidationError, DomainError } from './errors';

const MAX_ATTAINMENT = 200;

function calculateRawAttainment(latestValue: number, target: number, isHigherBetter: boolean): number {
  const improvement = isHigherBetter ? latestValue - target : target - latestValue;
  if (target === 0) return improvement >= 0 ? 100 : 0;
  if (target < 0) return 100 + (improvement * 100) / -target;
  if (isHigherBetter) return (latestValue * 100) / target;
  return latestValue <= 0 ? MAX_ATTAINMENT : (target * 100) / latestValue;
}

export function evaluateIndicator({
  latest_value: latestValue,
  target,
  higher_is_better: isHigherBetter,
}: Pick<Indicator, 'latest_value' | 'target' | 'higher_is_better'>): Pick<
  Indicator,
  'attainment' | 'is_target_met'
> {
  if (latestValue === null) return { attainment: null, is_target_met: null };
  const isTargetMet = isHigherBetter ? latestValue >= target : latestValue <= target;
  const attainment = Math.round(calculateRawAttainment(latestValue, target, isHigherBetter));
  return { attainment: clamp(attainment, 0, isTargetMet ? MAX_ATTAINMENT : 99), is_target_met: isTargetMet };
}

/** Oldest first. The last is the latest: the greatest `measured_on` and, on a tie, the one entered last. */
export function sortMeasurements<Item extends Pick<Measurement, 'measured_on' | 'created_at'>>(
  measurements: readonly Item[],
): Item[] {
  return sortBy(measurements, ['measured_on', 'created_at']);
}

/** Tomorrow is accepted, because a device can be a day ahead of the organisation's time zone. */
export function assertMeasurementDate(measuredOn: CalendarDate, currentDate: CalendarDate): void {
  if (measuredOn <= addDays(currentDate, 1)) return;
  throw createValidationError({ measured_on: 'The date cannot be later than tomorrow' });
}

/** Returns the percentage of the budget used, above 100 for any overspend. Null without a spend or a budget. */
export function calculateBudgetShare(spend: number | null, budget: number | null): number | null {
  if (spend === null || !budget) return null;
  return Math.max(Math.round((spend * 100) / budget), spend > budget ? 101 : 0);
}

/** The values that the spend indicator of `initiative` always has. */
function getSpendIndicatorValues(
  initiative: Pick<Initiative, 'budget'>,
): Pick<Indicator, 'target' | 'higher_is_better'> {
  return { target: initiative.budget ?? 0, higher_is_better: false };
}

export function createSpendIndicatorInput(
  initiative: Pick<Initiative, 'id' | 'budget'>,
  currency: string,
): CreateInput<'indicator'> {
  const values = getSpendIndicatorValues(initiative);
  return { ...values, initiative_id: initiative.id, name: 'Spend', kind: 'KFI', unit: currency };
}

export function assertSpendIndicator(
  indicator: Pick<Indicator, 'id' | 'initiative_id' | 'kind'>,
  initiativeId: string,
): void {
  if (indicator.kind === 'KFI' && indicator.initiative_id === initiativeId) return;
  throw new DomainError(
    'invalid_reference',
    `spend indicator ${indicator.id} must be a KFI of initiative ${initiativeId}`,
    { entity_type: 'indicator' },
  );
}

/** Checks the `changes` that produced `indicator`, where it is the spend indicator of `initiative`. */
export function assertSpendIndicatorChanges(
  indicator: Indicator,
  changes: Partial<Indicator>,
  initiative: Pick<Initiative, 'spend_indicator_id' | 'budget'> | undefined,
): void {
  if (initiative?.spend_indicator_id !== indicator.id) return;
  assertSpendIndicator(indicator, indicator.initiative_id);
  const { target } = getSpendIndicatorValues(initiative);
  if ((changes.target ?? target) !== target)
    throw createValidationError({ target: 'Change the initiative’s budget instead' });
  if (changes.higher_is_better)
    throw createValidationError({ higher_is_better: 'Lower is better for spend' });
}

/** Returns the fields of the spend indicator `indicator` that follow from the budget of `initiative`. */
export function deriveSpendIndicatorFields(
  indicator: Indicator,
  initiative: Pick<Initiative, 'budget'>,
): Partial<Indicator> {
  const values = getSpendIndicatorValues(initiative);
  return { ...values, ...evaluateIndicator({ ...indicator, ...values }) };
}
