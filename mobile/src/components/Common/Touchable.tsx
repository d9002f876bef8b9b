import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { runAction } from '../../utils/toast';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** May be asynchronous. A failure is shown as a toast. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every pressable control. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => void runAction(onPress)}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
    />
  );
}
