import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { colors, radii, shadows } from '../../theme';
import { type Point, STRIP_HEIGHT } from './boardLayout';
import { CardContent } from './CardContent';
import type { DragState } from './DragController';

/** The card stops below the status strip, so that the cell under the pointer stays visible. */
const MIN_TOP = STRIP_HEIGHT;
/** Leaves the ends of the drop indicator uncovered. */
const CARD_SCALE = 0.9;

interface DragOverlayProps extends Pick<DragState, 'task' | 'pointerOffset'> {
  pointer: SharedValue<Point>;
  width: number;
}

/** The dragged card. It follows the pointer on the UI thread. */
export function DragOverlay({ task, pointerOffset, pointer, width }: DragOverlayProps): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    'worklet';
    const { x, y } = pointer.get();
    return {
      transform: [
        { translateX: x - pointerOffset.x },
        { translateY: Math.max(y - pointerOffset.y, MIN_TOP) },
        { rotate: '-2deg' },
        { scale: CARD_SCALE },
      ],
    };
  });
  return (
    <Animated.View aria-hidden testID="dragged-card" style={[styles.card, { width }, positionStyle]}>
      <CardContent task={task} hasControl isElevated />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.primary,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
