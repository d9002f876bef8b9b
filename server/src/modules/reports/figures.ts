import type { Rollup } from '@throughline/domain/decisions';
import type { Initiative } from '@throughline/domain/entities';
import { formatCompactNumber, formatCount, formatNumber } from '@throughline/domain/format';
import {
  describeHealthReason,
  HEALTH_BY_REASON_CODE,
  type HealthCauses,
} from '@throughline/domain/healthReasons';
import { calculateBudgetShare } from '@throughline/domain/indicators';
import { getReportedHealth } from '@throughline/domain/portfolio';
import type { Figure } from './blocks';
import { HEALTH_COLORS } from './style';
import type { TextLine } from './table';

export function createProgressFigure(
  counts: Pick<Rollup, 'progress' | 'done_task_count' | 'task_count'>,
): Figure {
  return {
    label: 'Progress',
    value: `${counts.progress}%`,
    detail: `${formatNumber(counts.done_task_count)} of ${formatCount(counts.task_count, 'task')} done`,
  };
}

export function createBudgetFigure(budget: number | null, spend: number | null, currency: string): Figure {
  const share = calculateBudgetShare(spend, budget);
  const shareText = share === null ? '' : ` (${formatNumber(share)}%)`;
  return {
    label: 'Budget',
    value: budget === null ? '—' : formatCompactNumber(budget, currency),
    detail: spend ? `${formatCompactNumber(spend, currency)} spent${shareText}` : 'No spend recorded',
  };
}

export function listHealthReasonLines(initiative: Initiative, causes: HealthCauses): TextLine[] {
  if (!getReportedHealth(initiative)) return [];
  return initiative.health_reasons.map((reason) => ({
    text: describeHealthReason(reason, initiative, causes),
    color: HEALTH_COLORS[HEALTH_BY_REASON_CODE[reason.code]],
  }));
}
