import type { Rollup } from '@throughline/domain/decisions';
import { formatCompactNumber, formatCount, formatHourTotal } from '@throughline/domain/format';
import type { ReactNode } from 'react';
import { useOrganisation } from '../../hooks/useSession';
import { describeBudget } from '../../utils/portfolioText';
import { Text } from '../Common';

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
