import { useEffect, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useAdapters } from '../../hooks/useSession';
import type { Point } from './boardLayout';
import type { BoardViewport } from './BoardViewport';
import { DragController, type DragHandlers, type DragState } from './DragController';

const LONG_PRESS_DURATION_MS = 300;

interface CardDrag {
  gesture: PanGesture;
  /** Updated on the UI thread. */
  pointer: SharedValue<Point>;
  dragState: DragState | null;
  isGestureActive(): boolean;
}

// A worklet cannot capture a class instance, so the controller's bound methods are captured one by one.
function createDragGesture(
  { startDrag, updateDrag, endDrag }: DragController,
  pointer: SharedValue<Point>,
  isEnabled: boolean,
): PanGesture {
  return Gesture.Pan()
    .withTestId('board-drag')
    .enabled(isEnabled)
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(({ x, y }) => {
      'worklet';
      pointer.set({ x, y });
      scheduleOnRN(startDrag, { x, y });
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      pointer.set({ x, y });
      scheduleOnRN(updateDrag, { x, y });
    })
    .onFinalize((_event, isReleased) => {
      'worklet';
      scheduleOnRN(endDrag, isReleased);
    });
}

/** Returns the Board's one long-press Pan gesture and the state of the drag that it drives. */
export function useCardDrag(
  viewport: BoardViewport,
  { isEnabled, canDragTask, onDrop }: Pick<DragHandlers, 'canDragTask' | 'onDrop'> & { isEnabled: boolean },
): CardDrag {
  const { setDragActive } = useAdapters();
  const [controller] = useState(() => new DragController(viewport));
  const [dragState, setDragState] = useState<DragState | null>(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  useEffect(() => {
    controller.setHandlers({
      canDragTask,
      onDrop,
      onActiveChange: setDragActive,
      onStateChange: setDragState,
    });
  }, [controller, canDragTask, onDrop, setDragActive]);
  useEffect(() => () => void controller.endDrag(false), [controller]);
  // A new gesture object would reconfigure the native handler on each render during a drag.
  const gesture = useMemo(
    () => createDragGesture(controller, pointer, isEnabled),
    [controller, pointer, isEnabled],
  );
  return {
    gesture,
    pointer,
    dragState,
    isGestureActive: controller.isGestureActive,
  };
}
