import { calculateRollup, type Rollup } from '@throughline/domain/decisions';
import type { Initiative } from '@throughline/domain/entities';
import { formatCompactNumber, formatCount, formatHourTotal } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { useOrganisation } from '../../hooks/useSession';
import { Card, HealthBadge, Inline, ProgressBar, Stat, Text } from '../Common';

/** The words that follow the amount spent, such as "of €1.4M spent". */
function describeBudget(
  { total_budget: budget, actual_spend: spend }: Rollup,
  currency: string,
): { label: string; isExceeded: boolean } {
  if (budget === 0) return { label: 'spent', isExceeded: false };
  return { label: `of ${formatCompactNumber(budget, currency)} spent`, isExceeded: spend > budget };
}

interface RollupCardProps {
  title: string;
  initiatives: readonly Initiative[];
  /** Replaces the badge of the worst health. */
  badge?: ReactNode;
}

/** The total progress, spend and hours of `initiatives`. */
export function RollupCard({ title, initiatives, badge }: RollupCardProps): ReactNode {
  const { currency } = useOrganisation();
  const rollup = calculateRollup(initiatives);
  const budget = describeBudget(rollup, currency);
  const draftCount = initiatives.filter(
    (initiative) => initiative.status === 'draft' && (initiative.budget || initiative.actual_spend),
  ).length;
  return (
    <Card testID="rollup">
      <Inline>
        <Text size={14} weight="semibold" grow>
          {title}
        </Text>
        {badge ?? <HealthBadge health={rollup.health} />}
      </Inline>
      <ProgressBar percent={rollup.progress} />
      <Inline>
        <Stat
          value={`${formatCompactNumber(rollup.done_task_count)} / ${formatCompactNumber(rollup.task_count)}`}
          label="tasks done"
        />
        <Stat
          value={formatCompactNumber(rollup.actual_spend, currency)}
          label={budget.label}
          color={budget.isExceeded ? 'error' : 'text'}
        />
        <Stat value={formatHourTotal(rollup.logged_hours)} label="logged" />
      </Inline>
      {draftCount > 0 && (
        <Text size={12} color="textMuted">
          {`Spend and budget leave out ${formatCount(draftCount, 'draft')}.`}
        </Text>
      )}
    </Card>
  );
}

/** "3 initiatives · €610K of €1.4M spent · 1,265 h logged". */
export function RollupLine({
  rollup,
  initiativeCount,
}: {
  rollup: Rollup;
  initiativeCount: number;
}): ReactNode {
  const { currency } = useOrganisation();
  const { label, isExceeded } = describeBudget(rollup, currency);
  return (
    <Text size={12} color="textMuted">
      {formatCount(initiativeCount, 'initiative')}
      {(rollup.total_budget > 0 || rollup.actual_spend > 0) && (
        <>
          {' · '}
          <Text size={12} color={isExceeded ? 'error' : 'textMuted'}>
            {`${formatCompactNumber(rollup.actual_spend, currency)} ${label}`}
          </Text>
        </>
      )}
      {` · ${formatHourTotal(rollup.logged_hours)} logged`}
    </Text>
  );
}
