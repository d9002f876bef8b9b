import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import type { Option } from '../../utils/options';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Without it the control is read-only. */
  onChange?(value: Value): unknown;
  /** `tab` switches views; `radio` sets a value. */
  role?: 'tab' | 'radio';
  /** Use `background` on a form page or in a sheet. */
  trackColor?: 'surface' | 'background';
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  trackColor = 'surface',
}: SegmentsProps<Value>): ReactNode {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            disabled={!onChange}
            onPress={() => isSelected || onChange?.(option.value)}
            style={styles.segment}
          >
            <View style={[styles.label, isSelected && styles.selectedLabel]}>
              <Text
                size={14}
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.card, paddingHorizontal: 4 },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: 4 },
  label: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.input,
  },
  selectedLabel: { backgroundColor: colors.outline },
});
