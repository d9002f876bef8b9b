import type { Indicator, Initiative } from './entities';
import { formatCompactNumber, formatMoney, formatNumber } from './format';
import { calculateBudgetShare } from './indicators';

export const INDICATOR_KIND_LABELS = { KPI: 'Key performance indicator', KFI: 'Key financial indicator' };
export const DIRECTION_LABELS = { higher: 'Higher is better', lower: 'Lower is better' };

/** Intl accepts any three letters as a currency, so a code without a symbol, such as FTE, is treated as a word. */
function hasCurrencySymbol(unit: string): boolean {
  return /^[A-Z]{3}$/.test(unit) && !formatMoney(0, unit).includes(unit);
}

/** "€1.8M", "64%", "8 days", or "—" for null. `isExact` gives "€1,812,400". */
export function formatIndicatorValue(value: number | null, unit: string, { isExact = false } = {}): string {
  if (value === null) return '—';
  if (hasCurrencySymbol(unit)) return isExact ? formatMoney(value, unit) : formatCompactNumber(value, unit);
  const text =
    isExact || Math.abs(value) < 100 ? formatNumber(value, isExact ? 6 : 3) : formatCompactNumber(value);
  if (/^\p{Sc}$/u.test(unit)) return text.replace(/\p{Nd}/u, (digit) => unit + digit);
  return unit === '' || unit.startsWith('%') ? text + unit : `${text} ${unit}`;
}

/** Labels a value axis. It omits a unit that is a word, and uses exact values where compact ones would repeat. */
export function formatIndicatorTicks(values: readonly number[], unit: string): string[] {
  const tickUnit = unit.length === 1 || hasCurrencySymbol(unit) ? unit : '';
  const labels = values.map((value) => formatIndicatorValue(value, tickUnit));
  if (new Set(labels).size === labels.length) return labels;
  return values.map((value) => formatIndicatorValue(value, tickUnit, { isExact: true }));
}

/** "80% of target" with its colour. The initiative's spend indicator shows the share of the budget used instead. */
export function describeAttainment(
  indicator: Indicator,
  initiative: Pick<Initiative, 'spend_indicator_id' | 'budget'> | undefined,
): { label: string; percent: number | null; color: 'success' | 'warning' | 'error' | 'textMuted' } {
  if (indicator.latest_value === null)
    return { label: 'No measurement yet', percent: null, color: 'textMuted' };
  if (initiative?.spend_indicator_id !== indicator.id) {
    const { attainment: percent, is_target_met: isTargetMet, kind } = indicator;
    const color = isTargetMet ? 'success' : kind === 'KPI' ? 'warning' : 'textMuted';
    return { label: `${percent}% of target`, percent, color };
  }
  return describeBudgetShare(indicator.latest_value, initiative.budget);
}

export function describeBudgetShare(
  spend: number,
  budget: number | null,
): ReturnType<typeof describeAttainment> {
  const percent = calculateBudgetShare(spend, budget);
  const isOverspent = budget !== null && spend > budget;
  const color = isOverspent ? 'error' : 'textMuted';
  if (percent === null) return { label: isOverspent ? 'Over budget' : 'No budget set', percent, color };
  return { label: `${formatNumber(percent)}% of budget`, percent, color };
}
