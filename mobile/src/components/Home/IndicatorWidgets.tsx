import type { Indicator } from '@throughline/domain/entities';
import { formatShortDate } from '@throughline/domain/format';
import {
  describeAttainment,
  formatIndicatorTicks,
  formatIndicatorValue,
} from '@throughline/domain/indicatorFormat';
import { sortMeasurements } from '@throughline/domain/indicators';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { useScope } from '../../hooks/useQueries';
import { useCurrentDate } from '../../hooks/useSession';
import { Inline, ProgressBar, Text } from '../Common';
import { IndicatorChart } from '../Indicators/IndicatorChart';
import { WidgetTitle } from './WidgetParts';

/** A longer value, such as "12.5 incidents", gets a smaller font. */
const MAX_LARGE_VALUE_LENGTH = 7;

function LatestValue({ indicator }: { indicator: Indicator }): ReactNode {
  const text = formatIndicatorValue(indicator.latest_value, indicator.unit);
  return (
    <Text size={text.length > MAX_LARGE_VALUE_LENGTH ? 20 : 28} weight="bold" numberOfLines={2}>
      {text}
    </Text>
  );
}

export function KpiTile({ indicator }: { indicator: Indicator }): ReactNode {
  const initiative = useEntity('initiative', indicator.initiative_id);
  const { label, percent, color } = describeAttainment(indicator, initiative);
  return (
    <>
      <WidgetTitle kind="kpi_tile" title={indicator.name} sourceName={initiative?.name} />
      <LatestValue indicator={indicator} />
      <ProgressBar
        percent={percent ?? 0}
        label={label}
        color={color === 'textMuted' ? 'primary' : color}
        showsPercent={false}
      />
      <Text size={12} color={color} numberOfLines={1}>
        {label}
      </Text>
    </>
  );
}

export function TrendWidget({ indicator }: { indicator: Indicator }): ReactNode {
  const currentDate = useCurrentDate();
  const initiative = useEntity('initiative', indicator.initiative_id);
  const measurements = sortMeasurements(useScope('measurement', { indicator_id: indicator.id }).records);
  const [previous, latest] = measurements.slice(-2);

  let { label, color } = describeAttainment(indicator, initiative);
  if (
    previous &&
    latest &&
    latest.value !== previous.value &&
    initiative?.spend_indicator_id !== indicator.id
  ) {
    const isIncrease = latest.value > previous.value;
    const [amount] = formatIndicatorTicks([Math.abs(latest.value - previous.value)], indicator.unit);
    label = `${isIncrease ? '+' : '−'}${amount} since ${formatShortDate(previous.measured_on, currentDate)}`;
    color = isIncrease === indicator.higher_is_better ? 'success' : 'error';
  }
  return (
    <>
      <WidgetTitle kind="trend" title={indicator.name} sourceName={initiative?.name} />
      <Inline align="baseline" wrap>
        <LatestValue indicator={indicator} />
        <Text size={14} color={color}>
          {label}
        </Text>
      </Inline>
      {measurements.length > 0 && <IndicatorChart indicator={indicator} />}
    </>
  );
}
