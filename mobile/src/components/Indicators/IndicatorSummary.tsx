import { useNavigation } from '@react-navigation/native';
import type { Indicator } from '@throughline/domain/entities';
import { DIRECTION_LABELS, formatIndicatorValue } from '@throughline/domain/indicatorFormat';
import type { ReactNode } from 'react';
import { useEntity } from '../../hooks/useEntities';
import { ENTITY_ICONS } from '../../theme/appearances';
import { Card, PropertyRow, RowGroup, Stack, Text } from '../Common';
import { IndicatorChart } from './IndicatorChart';
import { IndicatorValue } from './IndicatorValue';

interface IndicatorSummaryProps {
  indicator: Indicator;
  isSpend: boolean;
  children: ReactNode;
}

/** The name, chart and definition of an indicator, followed by `children`. */
export function IndicatorSummary({ indicator, isSpend, children }: IndicatorSummaryProps): ReactNode {
  const { initiative_id: initiativeId, higher_is_better: isHigherBetter } = indicator;
  const navigation = useNavigation();
  const initiative = useEntity('initiative', initiativeId);
  const target = isSpend ? (initiative?.budget ?? null) : indicator.target;
  return (
    <Stack gap={12}>
      <Text role="heading" size={22} weight="bold">
        {indicator.name}
      </Text>
      <Card testID="indicator-summary">
        <IndicatorValue indicator={indicator} isExact />
        <IndicatorChart indicator={indicator} isInteractive={indicator.latest_value !== null} />
      </Card>
      <RowGroup>
        <PropertyRow
          icon="target"
          label={isSpend ? 'Budget' : 'Target'}
          value={formatIndicatorValue(target, indicator.unit, { isExact: true })}
        />
        {!isSpend && (
          <PropertyRow
            icon={isHigherBetter ? 'trending-up' : 'trending-down'}
            label="Direction"
            value={DIRECTION_LABELS[isHigherBetter ? 'higher' : 'lower']}
          />
        )}
        {initiative && (
          <PropertyRow
            icon={ENTITY_ICONS.initiative}
            label="Initiative"
            value={initiative.name}
            valueColor="secondary"
            onPress={() => navigation.navigate('InitiativeDetail', { initiativeId })}
          />
        )}
      </RowGroup>
      {children}
    </Stack>
  );
}
