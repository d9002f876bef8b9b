import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type ColorName, sizes } from '../../theme';
import type { IconName } from '../../theme/appearances';
import { Icon } from './Icon';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: ReactNode;
  titleColor?: ColorName;
  titleSize?: 14 | 16;
  /** Removes the line limits of `title` and `subtitle`. */
  showsFullText?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown instead of an icon, for example an avatar. */
  leading?: ReactNode;
  /** Shown before the chevron. */
  badge?: ReactNode;
  /** A value. It replaces the chevron of a pressable row; null hides the chevron. */
  trailing?: ReactNode;
  /** Controls beside the pressable area, such as an IconButton. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  onPress?(): unknown;
  testID?: string;
}

function RowContent({
  onPress,
  style,
  children,
}: Pick<RowProps, 'onPress'> & Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const props = { style: [styles.content, style], children };
  return onPress ? <Touchable {...props} onPress={onPress} /> : <View {...props} />;
}

export function Row({
  title,
  subtitle,
  titleColor,
  titleSize,
  showsFullText,
  icon,
  iconColor,
  leading,
  badge,
  trailing,
  leadingControl,
  trailingControl,
  onPress,
  testID,
}: RowProps): ReactNode {
  return (
    <Inline gap={2} style={styles.row} testID={testID}>
      {leadingControl}
      <RowContent
        onPress={onPress}
        style={[leadingControl ? { paddingLeft: 0 } : null, trailingControl ? { paddingRight: 0 } : null]}
      >
        {leading ?? (icon && <Icon name={icon} color={iconColor} />)}
        <Stack gap={0} grow>
          <Text size={titleSize} color={titleColor} numberOfLines={showsFullText ? undefined : 3}>
            {title}
          </Text>
          {subtitle ? (
            <Text size={12} color="textMuted" numberOfLines={showsFullText ? undefined : 2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {badge}
        {trailing === undefined && onPress ? <Icon name="chevron-right" /> : trailing}
      </RowContent>
      {trailingControl}
    </Inline>
  );
}

interface PropertyRowProps extends Pick<RowProps, 'icon' | 'onPress'> {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Shown before the value, for example an avatar. */
  valuePrefix?: ReactNode;
}

/** A labelled value in a detail screen. With `onPress` it opens the value's editor. */
export function PropertyRow({
  label,
  value,
  valueColor,
  valuePrefix,
  icon,
  onPress,
}: PropertyRowProps): ReactNode {
  return (
    <Inline style={styles.row}>
      <RowContent onPress={onPress}>
        {icon && <Icon name={icon} />}
        <Text size={14} color="textMuted" numberOfLines={3} style={styles.propertyLabel}>
          {label}
        </Text>
        <Inline justify="flex-end" grow>
          {valuePrefix}
          <Text size={14} color={valueColor} align="right" numberOfLines={3}>
            {value}
          </Text>
        </Inline>
      </RowContent>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 4 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  propertyLabel: { flexShrink: 0, maxWidth: '50%' },
});
