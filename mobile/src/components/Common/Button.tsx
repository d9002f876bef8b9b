import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { type ColorName, colors, radii, shadows, sizes } from '../../theme';
import type { IconName } from '../../theme/appearances';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', border: 'primary', content: 'background' },
  light: { background: 'light', border: 'light', content: 'background' },
  outline: { background: 'transparent', border: 'outline', content: 'text' },
  text: { background: 'transparent', border: 'transparent', content: 'secondary' },
  primaryText: { background: 'transparent', border: 'transparent', content: 'primary' },
  danger: { background: 'transparent', border: 'transparent', content: 'error' },
} as const satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  /** While an asynchronous handler runs, further presses are ignored. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel = label,
  isCompact,
  isDisabled,
  grow,
}: ButtonProps): ReactNode {
  const [handlePress, isRunning] = useAction(onPress);
  const { background, border, content } = VARIANTS[variant];
  const variantStyle = { backgroundColor: colors[background], borderColor: colors[border] };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isRunning}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        variantStyle,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        grow && { flex: 1 },
      ]}
    >
      {icon && !isRunning && <Icon name={icon} color={content} size={isCompact ? 18 : 20} />}
      <Text
        size={isCompact ? 14 : 16}
        weight={variant === 'text' ? 'regular' : 'semibold'}
        color={isRunning ? 'transparent' : content}
        align="center"
      >
        {label}
      </Text>
      {isRunning && <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'onPress' | 'isDisabled'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  size = 24,
  isDisabled,
}: IconButtonProps): ReactNode {
  const [handlePress] = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.iconButton, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

/** The floating "+" button. Give the list under it `hasFab`. */
export function Fab({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.iconButton, styles.fab]}>
      <Icon name="plus" color="background" size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: sizes.control,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 12, gap: 4 },
  disabled: { opacity: 0.4 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fab: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    width: 56,
    height: 56,
    borderRadius: 28,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
});
