import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';
import type { Spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

/** Lays out its children vertically. */
export function Stack({ gap = 8, align, justify, grow, style, ...props }: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

/** Lays out its children horizontally. */
export function Inline({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      align="center"
      {...props}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
