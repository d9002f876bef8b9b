import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../../theme';
import { IconButton, Inline } from '../Common';

const MAX_SCALE = 6;
const ZOOM_STEP = 2;
const CENTER = { x: 0, y: 0 };

type Point = { x: number; y: number };
type Transform = Point & { scale: number };

/** Scales by `factor` around `focus`, and keeps the content over the viewport. Points are relative to its centre. */
function scaleTransform(transform: Transform, factor: number, focus: Point, halfSize: Point): Transform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const getOffset = (axis: keyof Point): number => {
    const limit = halfSize[axis] * (scale - 1);
    return clamp(focus[axis] + ((transform[axis] - focus[axis]) * scale) / transform.scale, -limit, limit);
  };
  return { scale, x: getOffset('x'), y: getOffset('y') };
}

/** Zooms its children by pinch, double tap or buttons, and pans them by drag. */
export function ZoomableView({ children }: { children: ReactNode }): ReactNode {
  const halfSize = useSharedValue(CENTER);
  const transform = useSharedValue({ ...CENTER, scale: 1 });
  const contentStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  /** `point` is relative to the top left corner. */
  const zoomAtPoint = (factor: number, point: Point, isAnimated: boolean): void => {
    'worklet';
    const focus = { x: point.x - halfSize.get().x, y: point.y - halfSize.get().y };
    const target = scaleTransform(transform.get(), factor, focus, halfSize.get());
    transform.set(isAnimated ? withTiming(target) : target);
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      zoomAtPoint(scaleChange, { x: focalX, y: focalY }, false),
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { x, y, scale } = transform.get();
        transform.set(scaleTransform({ x: x + changeX, y: y + changeY, scale }, 1, CENTER, halfSize.get()));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart(({ x, y }) => zoomAtPoint(transform.get().scale > 1 ? 0 : ZOOM_STEP, { x, y }, true)),
  );

  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.viewport}
          onLayout={({ nativeEvent: { layout } }) =>
            halfSize.set({ x: layout.width / 2, y: layout.height / 2 })
          }
        >
          <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <Inline style={styles.controls}>
        <IconButton
          icon="magnify-minus-outline"
          label="Zoom out"
          onPress={() => zoomAtPoint(1 / ZOOM_STEP, halfSize.get(), true)}
        />
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          onPress={() => zoomAtPoint(ZOOM_STEP, halfSize.get(), true)}
        />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    bottom: 16,
    alignSelf: 'center',
    paddingHorizontal: 8,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceElevated,
  },
});
