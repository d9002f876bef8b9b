import { HEALTH_LEVELS, type Initiative } from '@throughline/domain/entities';
import { formatCount, formatNumber, joinDetails } from '@throughline/domain/format';
import { HEALTH_LABELS } from '@throughline/domain/labels';
import { countByHealth } from '@throughline/domain/portfolio';
import type { ReactNode } from 'react';
import { HEALTH_APPEARANCES } from '../../theme/appearances';
import { IconLabel, Inline, Stack, StackedBar, Text } from '../Common';

interface HealthSummaryProps {
  initiatives: readonly Initiative[];
}

const describeCount = (count: number, label: string): string =>
  `${formatNumber(count)} ${label.toLowerCase()}`;

/** A stacked bar above the counts in words. */
export function HealthSummary({ initiatives }: HealthSummaryProps): ReactNode {
  const counts = countByHealth(initiatives);
  const levels = HEALTH_LEVELS.filter((health) => counts[health] > 0);
  return (
    <Stack>
      <StackedBar
        segments={levels.map((health) => ({
          value: counts[health],
          color: HEALTH_APPEARANCES[health].color,
        }))}
      />
      <Text size={12} color="textMuted">
        {joinDetails([
          formatCount(initiatives.length, 'initiative'),
          ...levels.map((health) => describeCount(counts[health], HEALTH_LABELS[health])),
          counts.closed > 0 && describeCount(counts.closed, 'closed'),
        ])}
      </Text>
    </Stack>
  );
}

/** An icon and a count for each health level that occurs. */
export function HealthCounts({ initiatives }: HealthSummaryProps): ReactNode {
  const counts = countByHealth(initiatives);
  return (
    <Inline>
      {HEALTH_LEVELS.filter((health) => counts[health] > 0).map((health) => (
        <IconLabel
          key={health}
          {...HEALTH_APPEARANCES[health]}
          label={formatNumber(counts[health])}
          accessibilityLabel={describeCount(counts[health], HEALTH_LABELS[health])}
        />
      ))}
    </Inline>
  );
}
