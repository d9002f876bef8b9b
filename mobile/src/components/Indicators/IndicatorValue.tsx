import type { Indicator } from '@throughline/domain/entities';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { describeAttainment, formatIndicatorValue } from '../../utils/indicatorFormat';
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
