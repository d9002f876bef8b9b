import type { Indicator } from '@throughline/domain/entities';
import { describeAttainment, formatIndicatorValue } from '@throughline/domain/indicatorFormat';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { Inline, Text } from '../Common';

/** The latest value with its attainment. */
export function IndicatorValue({
  indicator,
  isExact,
}: {
  indicator: Indicator;
  isExact?: boolean;
}): ReactNode {
  const { label, color } = describeAttainment(indicator, useEntity('initiative', indicator.initiative_id));
  return (
    <Inline align="baseline" wrap style={{ rowGap: 0 }}>
      <Text size={28} weight="bold" numberOfLines={2}>
        {formatIndicatorValue(indicator.latest_value, indicator.unit, { isExact })}
      </Text>
      <Text size={14} color={color}>
        {label}
      </Text>
    </Inline>
  );
}
