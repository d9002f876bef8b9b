import { calculateRollup } from '@throughline/domain/decisions';
import type { Initiative } from '@throughline/domain/entities';
import { formatCompactNumber, formatHourTotal } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { useOrganisation } from '../../hooks/useSession';
import { describeBudget } from '../../utils/portfolioText';
import { Card, HealthBadge, Inline, ProgressBar, Stat, Text } from '../Common';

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
    </Card>
  );
}
