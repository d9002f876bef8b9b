import { useNavigation } from '@react-navigation/native';
import type { Indicator, Initiative } from '@throughline/domain/entities';
import { describeAttainment, formatIndicatorValue } from '@throughline/domain/indicatorFormat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ENTITY_ICONS } from '../../theme/appearances';
import { IconLabel, Inline, Text, Touchable } from '../Common';
import { InitiativeSummary } from '../Portfolio/InitiativeSummary';

interface LinkedInitiativeRowProps {
  initiative: Initiative;
  indicators?: readonly Indicator[];
}

/** An initiative under a decision: its progress above the indicators that measure its outcome. */
export function LinkedInitiativeRow({ initiative, indicators = [] }: LinkedInitiativeRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      testID="linked-initiative"
      onPress={() => navigation.navigate('InitiativeDetail', { initiativeId: initiative.id })}
      style={styles.row}
    >
      <InitiativeSummary initiative={initiative} titleSize={16} />
      {indicators.map((indicator) => {
        const { label, color } = describeAttainment(indicator, initiative);
        return (
          <Inline key={indicator.id} wrap justify="space-between" style={styles.indicator}>
            <IconLabel icon={ENTITY_ICONS.indicator} label={indicator.name} />
            <Text size={12} color={color}>
              <Text size={12} weight="semibold">
                {formatIndicatorValue(indicator.latest_value, indicator.unit)}
              </Text>
              {` · ${label}`}
            </Text>
          </Inline>
        );
      })}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  indicator: { rowGap: 0 },
});
