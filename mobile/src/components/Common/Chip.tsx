import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import type { IconName } from '../../theme/appearances';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): unknown;
  isSelected?: boolean;
  /** `checkbox` for a chip that toggles. */
  role?: 'button' | 'checkbox';
  accessibilityLabel?: string;
  trailingIcon?: IconName;
  grow?: boolean;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  accessibilityLabel,
  trailingIcon,
  grow,
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'checkbox' ? isSelected : undefined}
      onPress={onPress}
      style={[styles.target, grow && { flexGrow: 1 }]}
    >
      <View
        style={[
          styles.chip,
          isSelected && { backgroundColor: colors.outline },
          grow && { paddingHorizontal: 2 },
        ]}
      >
        <Text size={14} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} color="text" size={16} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: 220, paddingVertical: 4 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
});
