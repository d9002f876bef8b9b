import type { Task } from '@throughline/domain/entities';
import { isEqual, noop } from 'es-toolkit';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { runAction, showToast } from '../../utils/toast';
import { AutoScroller } from './AutoScroller';
import type { Point } from './boardLayout';
import type { BoardViewport, DropTarget } from './BoardViewport';

/** A card that is picked up inside an edge zone scrolls nothing until it has moved this far. */
const MIN_DRAG_DISTANCE = 12;
/** Keeps a stalled frame from scrolling a long distance at once. */
const MAX_FRAME_DURATION_MS = 50;

export interface DragState {
  task: Task;
  /** The pointer's position within the card. */
  pointerOffset: Point;
  target: DropTarget | null;
}

export interface DragHandlers {
  canDragTask(task: Task): boolean;
  onActiveChange?(isActive: boolean): void;
  onStateChange(state: DragState | null): void;
  onDrop(task: Task, target: DropTarget): unknown;
}

interface DragSession {
  state: DragState;
  startPoint: Point;
  /** Null until the pointer has moved `MIN_DRAG_DISTANCE`. */
  point: Point | null;
  autoScroller: AutoScroller;
}

/** The JavaScript half of a drag. Its state is outside React, so a release that precedes the next render still drops. */
export class DragController {
  private readonly viewport: BoardViewport;
  private handlers: DragHandlers | null = null;
  private session: DragSession | null = null;
  private isPointerHeld = false;

  constructor(viewport: BoardViewport) {
    this.viewport = viewport;
  }

  setHandlers(handlers: DragHandlers): void {
    this.handlers = handlers;
  }

  /** True from a long press until one frame after its release, which is therefore never taken for a press. */
  readonly isGestureActive = (): boolean => this.isPointerHeld;

  readonly startDrag = (point: Point): void => {
    this.isPointerHeld = true;
    const card = this.viewport.findCard(point);
    if (!card || !this.handlers) return;
    if (!this.handlers.canDragTask(card.task))
      return showToast('You can move only the tasks assigned to you.');
    const state = {
      task: card.task,
      pointerOffset: { x: point.x - card.x, y: point.y - card.y },
      target: null,
    };
    this.session = { state, startPoint: point, point: null, autoScroller: new AutoScroller(this.viewport) };
    this.handlers.onActiveChange?.(true);
    this.handlers.onStateChange(state);
    impactAsync(ImpactFeedbackStyle.Medium).catch(noop);
    this.scheduleFrame(this.session);
  };

  readonly updateDrag = (point: Point): void => {
    const { session } = this;
    if (!session) return;
    const distance = Math.hypot(point.x - session.startPoint.x, point.y - session.startPoint.y);
    if (session.point || distance >= MIN_DRAG_DISTANCE) session.point = point;
  };

  /** `isReleased` is false where the system cancelled the gesture. */
  readonly endDrag = async (isReleased: boolean): Promise<void> => {
    requestAnimationFrame(() => {
      this.isPointerHeld = false;
    });
    const { session, handlers } = this;
    if (!session || !handlers) return;
    this.session = null;
    handlers.onActiveChange?.(false);
    const target = isReleased && session.point && this.viewport.findDropTarget(session.point);
    if (target) {
      impactAsync(ImpactFeedbackStyle.Light).catch(noop);
      await runAction(() => handlers.onDrop(session.state.task, target));
    }
    if (!this.session) handlers.onStateChange(null);
  };

  private scheduleFrame(session: DragSession, previousTime?: number): void {
    requestAnimationFrame((time) => {
      if (this.session !== session) return;
      this.updateTarget(session, Math.min(time - (previousTime ?? time), MAX_FRAME_DURATION_MS));
      this.scheduleFrame(session, time);
    });
  }

  private updateTarget(session: DragSession, elapsedMs: number): void {
    if (!session.point) return;
    const target = this.viewport.findDropTarget(session.point);
    if (target?.afterTaskId !== undefined)
      session.autoScroller.scrollAtEdges(session.point, target.status, elapsedMs);
    if (isEqual(target, session.state.target)) return;
    session.state = { ...session.state, target };
    this.handlers?.onStateChange(session.state);
    selectionAsync().catch(noop);
  }
}
