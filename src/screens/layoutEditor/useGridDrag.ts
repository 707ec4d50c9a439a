import { useEffect, useMemo } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  type ComposedGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { LONG_PRESS_DURATION_MS } from '../../constants/theme';
import {
  findCellIndex,
  getCellCenter,
  getNearestCellIndex,
  type EditorGrid,
} from '../../domain/layouts/editorGrid';
import { useServices } from '../../hooks/useServices';
import type { Point } from '../../types/geometry';

/** A finger that moves less than this, in points, has not started to drag. */
const DRAG_THRESHOLD = 8;
/** Well above the distance at which a hold fails. By default the two are equal, and a swipe can start a held drag. */
const HELD_DRAG_MIN_DISTANCE = 100;
const AUTO_SCROLL_EDGE = 56;
const AUTO_SCROLL_POINTS_PER_MS = 0.6;

interface DragStart {
  itemId: string;
  index: number;
  /** In the coordinates of the scrolled content. */
  pointer: Point;
  scrollOffset: number;
}

interface DraggedTile {
  itemId: string;
  pointer: Point;
  center: Point;
}

/** What the cells need in order to follow a drag on the UI thread. */
export interface DragState {
  itemIds: SharedValue<readonly string[]>;
  draggedTile: DerivedValue<DraggedTile | null>;
}

interface GridDragOptions {
  grid: EditorGrid;
  itemIds: readonly string[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  viewportHeight: number;
  maxScrollOffset: number;
  /** Returns whether the move was accepted. */
  onMove(itemId: string, toIndex: number): boolean;
  onLongPress(itemId: string): void;
}

/** Reorders by dragging. The gesture belongs on the view that holds the scrolled cells. */
export function useGridDrag(options: GridDragOptions): {
  gesture: ComposedGesture;
  dragState: DragState;
} {
  const {
    grid,
    itemIds,
    scrollRef,
    scrollOffset,
    viewportHeight,
    maxScrollOffset,
    onMove,
    onLongPress,
  } = options;
  const { playImpact, playSelection } = useServices().haptics;

  const displayedIds = useSharedValue(itemIds);
  const dragStart = useSharedValue<DragStart | null>(null);
  const translation = useSharedValue<Point>({ x: 0, y: 0 });
  const hasMoved = useSharedValue(false);

  useEffect(() => displayedIds.set(itemIds), [displayedIds, itemIds]);

  const drag = useDerivedValue(() => {
    const start = dragStart.get();
    if (start === null) {
      return null;
    }
    const deltaX = translation.get().x;
    const deltaY =
      translation.get().y + scrollOffset.get() - start.scrollOffset;
    const startCenter = getCellCenter(grid, start.index);
    return {
      itemId: start.itemId,
      pointer: { x: start.pointer.x + deltaX, y: start.pointer.y + deltaY },
      center: { x: startCenter.x + deltaX, y: startCenter.y + deltaY },
    };
  });

  useAnimatedReaction(
    () => drag.get(),
    current => {
      if (current === null || !hasMoved.get()) {
        return;
      }
      const ids = displayedIds
        .get()
        .filter(itemId => itemId !== current.itemId);
      const index = Math.min(
        ids.length,
        getNearestCellIndex(grid, current.pointer),
      );
      if (displayedIds.get()[index] !== current.itemId) {
        ids.splice(index, 0, current.itemId);
        displayedIds.set(ids);
        scheduleOnRN(playSelection);
      }
    },
  );

  const autoScroll = useFrameCallback(frame => {
    const current = drag.get();
    if (current === null || !hasMoved.get()) {
      return;
    }
    const viewportY = current.pointer.y - scrollOffset.get();
    const edgeDepth =
      Math.min(0, viewportY - AUTO_SCROLL_EDGE) +
      Math.max(0, viewportY - viewportHeight + AUTO_SCROLL_EDGE);
    const speed =
      Math.max(-1, Math.min(1, edgeDepth / AUTO_SCROLL_EDGE)) *
      AUTO_SCROLL_POINTS_PER_MS;
    if (speed !== 0) {
      const offset =
        scrollOffset.get() + speed * (frame.timeSincePreviousFrame ?? 0);
      scrollTo(
        scrollRef,
        0,
        Math.max(0, Math.min(maxScrollOffset, offset)),
        false,
      );
    }
  }, false);

  function handleStart(): void {
    autoScroll.setActive(true);
    playImpact();
  }

  function handleEnd(
    start: DragStart,
    toIndex: number,
    isLongPress: boolean,
  ): void {
    autoScroll.setActive(false);
    const isMoved = toIndex !== start.index && onMove(start.itemId, toIndex);
    if (!isMoved) {
      displayedIds.set(itemIds);
    }
    if (isLongPress) {
      onLongPress(start.itemId);
    }
  }

  const touchDown = useSharedValue({
    pointer: { x: 0, y: 0 },
    absolutePointer: { x: 0, y: 0 },
  });
  const { onBegin, onActivate, onUpdate, onDeactivate }: PanGestureConfig = {
    onBegin: event => {
      'worklet';
      touchDown.set({
        pointer: { x: event.x, y: event.y },
        absolutePointer: { x: event.absoluteX, y: event.absoluteY },
      });
    },
    onActivate: () => {
      'worklet';
      const index = findCellIndex(grid, touchDown.get().pointer);
      const itemId = displayedIds.get()[index];
      if (itemId !== undefined) {
        translation.set({ x: 0, y: 0 });
        hasMoved.set(false);
        dragStart.set({
          pointer: touchDown.get().pointer,
          itemId,
          index,
          scrollOffset: scrollOffset.get(),
        });
        scheduleOnRN(handleStart);
      }
    },
    onUpdate: event => {
      'worklet';
      // Window coordinates, because the view itself moves while the board scrolls.
      const { absolutePointer } = touchDown.get();
      const next = {
        x: event.absoluteX - absolutePointer.x,
        y: event.absoluteY - absolutePointer.y,
      };
      hasMoved.set(
        hasMoved.get() || Math.hypot(next.x, next.y) >= DRAG_THRESHOLD,
      );
      translation.set(next);
    },
    onDeactivate: event => {
      'worklet';
      const start = dragStart.get();
      if (start !== null) {
        const toIndex = event.canceled
          ? start.index
          : displayedIds.get().indexOf(start.itemId);
        dragStart.set(null);
        scheduleOnRN(
          handleEnd,
          start,
          toIndex,
          !hasMoved.get() && !event.canceled,
        );
      }
    },
  };

  const canScroll = maxScrollOffset > 0;
  const threshold: [number, number] = [-DRAG_THRESHOLD, DRAG_THRESHOLD];
  const heldDrag = usePanGesture({
    onBegin,
    onActivate,
    onUpdate,
    onDeactivate,
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    minDistance: HELD_DRAG_MIN_DISTANCE,
  });
  // Without a hold, a vertical swipe scrolls the board if it can scroll.
  const immediateDrag = usePanGesture({
    onBegin,
    onActivate,
    onUpdate,
    onDeactivate,
    activeOffsetX: threshold,
    activeOffsetY: canScroll ? undefined : threshold,
    failOffsetY: canScroll ? threshold : undefined,
  });

  const dragState = useMemo(
    () => ({ itemIds: displayedIds, draggedTile: drag }),
    [displayedIds, drag],
  );
  return { gesture: useCompetingGestures(heldDrag, immediateDrag), dragState };
}
