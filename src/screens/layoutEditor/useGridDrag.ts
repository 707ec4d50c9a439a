import { useState } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  type ComposedGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';
import { LONG_PRESS_DURATION_MS } from '../../constants/theme';
import type { Cells } from '../../domain/layouts/arrangement';
import {
  findCellIndex,
  getCellCenter,
  getDropIndex,
  type EditorGrid,
} from '../../domain/layouts/editorGrid';
import { useServices } from '../../hooks/useServices';
import type { Point } from '../../types/geometry';
import { useAutoScroll, type BoardScroll } from './useBoardScroll';

/** A finger that moves less than this, in points, has not started to drag. */
const DRAG_THRESHOLD = 8;
/** Well above the distance at which a hold fails. By default the two are equal, and a swipe can start a held drag. */
const HELD_DRAG_MIN_DISTANCE = 100;
const ORIGIN = { x: 0, y: 0 };

/** Changes only when the finger enters another cell, so React does no work for most frames. */
export interface Drag {
  itemId: string;
  fromIndex: number;
  toIndex: number;
  /** The dragged cell's center at the start, in the coordinates of the board's viewport. */
  startCenter: Point;
}

interface DragStart extends Drag {
  /** In the coordinates of the board's viewport. */
  pointer: Point;
}

interface GridDragOptions {
  grid: EditorGrid;
  cells: Cells;
  scroll: BoardScroll;
  onMove(itemId: string, toIndex: number): void;
  onLongPress(itemId: string): void;
}

interface GridDrag {
  /** Belongs on the view that holds the scrolled cells. */
  gesture: ComposedGesture;
  /** A store, so that a change renders the cells and not the board with its gestures. */
  dragStore: StoreApi<Drag | null>;
  /** The finger's distance from the start of the drag. */
  translation: SharedValue<Point>;
}

export function useGridDrag({
  grid,
  cells,
  scroll,
  onMove,
  onLongPress,
}: GridDragOptions): GridDrag {
  const { playImpact, playSelection } = useServices().haptics;
  const scrollOffset = scroll.offset;
  const cellCount = cells.length;
  const [dragStore] = useState(() => createStore<Drag | null>(() => null));
  const touchDown = useSharedValue({
    pointer: ORIGIN,
    absolutePointer: ORIGIN,
  });
  const dragStart = useSharedValue<DragStart | null>(null);
  const translation = useSharedValue<Point>(ORIGIN);
  const hasMoved = useSharedValue(false);

  /** The finger in the viewport, once it has moved. */
  const pointer = useDerivedValue(() => {
    const start = dragStart.get();
    const { x, y } = translation.get();
    return start && hasMoved.get()
      ? { x: start.pointer.x + x, y: start.pointer.y + y }
      : null;
  });
  const dropIndex = useDerivedValue(() => {
    const point = pointer.get();
    return (
      point &&
      getDropIndex(
        grid,
        { x: point.x, y: point.y + scrollOffset.get() },
        cellCount,
      )
    );
  });
  const setAutoScrolling = useAutoScroll(scroll, pointer);

  function handleStart(start: DragStart): void {
    dragStore.setState(start, true);
    setAutoScrolling(true);
    playImpact();
  }

  function handleHover(toIndex: number): void {
    dragStore.setState(drag => drag && { ...drag, toIndex }, true);
    playSelection();
  }

  /** `toIndex` is null when the finger did not move. */
  function handleEnd(itemId: string, toIndex: number | null): void {
    dragStore.setState(null, true);
    setAutoScrolling(false);
    if (toIndex === null) {
      onLongPress(itemId);
    } else {
      onMove(itemId, toIndex);
    }
  }

  useAnimatedReaction(
    () => dropIndex.get(),
    (index, previousIndex) => {
      if (
        index !== null &&
        index !== (previousIndex ?? dragStart.get()?.fromIndex)
      ) {
        scheduleOnRN(handleHover, index);
      }
    },
  );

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
      const { x, y } = touchDown.get().pointer;
      const fromIndex = findCellIndex(grid, { x, y });
      const itemId = cells[fromIndex];
      if (typeof itemId === 'string') {
        const center = getCellCenter(grid, fromIndex);
        const start = {
          itemId,
          fromIndex,
          toIndex: fromIndex,
          startCenter: { x: center.x, y: center.y - scrollOffset.get() },
          pointer: { x, y: y - scrollOffset.get() },
        };
        translation.set(ORIGIN);
        hasMoved.set(false);
        dragStart.set(start);
        scheduleOnRN(handleStart, start);
      }
    },
    onUpdate: event => {
      'worklet';
      // Window coordinates, because the view itself moves while the board scrolls.
      const { absolutePointer } = touchDown.get();
      const x = event.absoluteX - absolutePointer.x;
      const y = event.absoluteY - absolutePointer.y;
      hasMoved.set(hasMoved.get() || Math.hypot(x, y) >= DRAG_THRESHOLD);
      translation.set({ x, y });
    },
    onDeactivate: event => {
      'worklet';
      const start = dragStart.get();
      if (start === null) {
        return;
      }
      // Computed again, because a derived value lags by up to a frame.
      const { x, y } = translation.get();
      const point = {
        x: start.pointer.x + x,
        y: start.pointer.y + y + scrollOffset.get(),
      };
      const toIndex = hasMoved.get()
        ? getDropIndex(grid, point, cellCount)
        : null;
      dragStart.set(null);
      scheduleOnRN(
        handleEnd,
        start.itemId,
        event.canceled ? start.fromIndex : toIndex,
      );
    },
  };

  const canScroll = scroll.maxOffset > 0;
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

  return {
    gesture: useCompetingGestures(heldDrag, immediateDrag),
    dragStore,
    translation,
  };
}
