import type { Indicator } from '@throughline/domain/entities';
import { formatCount } from '@throughline/domain/format';
import { formatIndicatorTicks, formatIndicatorValue } from '@throughline/domain/indicatorFormat';
import { sortMeasurements } from '@throughline/domain/indicators';
import { truncateText } from '@throughline/domain/text';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { LineChart } from '../Charts/LineChart';

const MAX_TARGET_LABEL_LENGTH = 28;

interface IndicatorChartProps {
  indicator: Indicator;
  /** Without it the chart is compact and contains no control, so it can sit in a pressable card. */
  isInteractive?: boolean;
}

export function IndicatorChart({ indicator, isInteractive }: IndicatorChartProps): ReactNode {
  const { id, unit, target } = indicator;
  const initiative = useEntity('initiative', indicator.initiative_id);
  const { records } = useScope('measurement', { indicator_id: id });
  const isSpend = initiative?.spend_indicator_id === id;
  const targetLabel = `${isSpend ? 'Budget' : 'Target'} ${formatIndicatorValue(target, unit)}`;
  return (
    <LineChart
      label={`Chart of ${formatCount(records.length, 'measurement')}`}
      points={sortMeasurements(records).map(({ measured_on: date, value }) => ({ date, value }))}
      target={
        isSpend && initiative.budget === null
          ? undefined
          : { value: target, label: truncateText(targetLabel, MAX_TARGET_LABEL_LENGTH) }
      }
      isInteractive={isInteractive}
      formatTicks={(values) => formatIndicatorTicks(values, unit)}
      describePoint={({ value }) => formatIndicatorValue(value, unit, { isExact: true })}
    />
  );
}
