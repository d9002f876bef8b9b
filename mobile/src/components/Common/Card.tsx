import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, colors, radii } from '../../theme';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** A pressable card must not contain other controls: screen readers cannot reach them. */
  onPress?(): unknown;
  onLongPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, onLongPress, style, ...props }: CardProps): ReactNode {
  if (!onPress) return <View {...props} style={[styles.card, style]} />;
  return <Touchable {...props} onPress={onPress} onLongPress={onLongPress} style={[styles.card, style]} />;
}

/** One row of a group. Use it directly in a virtualised list, where rows cannot share a parent. */
export function GroupItem({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      style={[styles.groupItem, isFirst ? styles.firstItem : styles.laterItem, isLast && styles.lastItem]}
    >
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

interface SectionProps {
  title: string;
  titleColor?: ColorName;
  /** A count or a summary, at the end of the title line. */
  detail?: string | number;
  children?: ReactNode;
}

export function Section({ title, titleColor, detail, children }: SectionProps): ReactNode {
  return (
    <Stack>
      <Inline>
        <Text role="heading" size={14} weight="semibold" color={titleColor} grow>
          {title}
        </Text>
        {detail !== undefined && (
          <Text size={14} color="textMuted">
            {detail}
          </Text>
        )}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    paddingHorizontal: 16,
    paddingVertical: 12,
    gap: 8,
  },
  groupItem: { backgroundColor: colors.surface },
  firstItem: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  laterItem: { borderTopWidth: 1, borderColor: colors.background },
  lastItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
