import { useCallback, useState } from 'react';
import type Animated from 'react-native-reanimated';
import {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../types/geometry';

/** React learns the scroll offset in steps of this many points. */
const OFFSET_STEP = 76;
/** How far beyond the viewport cells are mounted: at the top of the board, and once it is scrolled. */
const INITIAL_OVERSCAN = 38;
const SCROLLED_OVERSCAN = 320;
const AUTO_SCROLL_EDGE = 56;
const AUTO_SCROLL_POINTS_PER_MS = 0.6;

export interface BoardScroll {
  ref: AnimatedRef<Animated.ScrollView>;
  offset: SharedValue<number>;
  maxOffset: number;
  viewportHeight: number;
  /** The part of the content, in points from its top, whose cells are mounted. */
  mountedRange: { top: number; bottom: number };
  handleScroll: ScrollHandlerProcessed;
  scrollToTop(): void;
}

export function useBoardScroll(
  viewportHeight: number,
  contentHeight: number,
): BoardScroll {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const [stepIndex, setStepIndex] = useState(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const nextStepIndex = Math.ceil(Math.max(0, contentOffset.y) / OFFSET_STEP);
    if (nextStepIndex !== Math.ceil(Math.max(0, offset.get()) / OFFSET_STEP)) {
      scheduleOnRN(setStepIndex, nextStepIndex);
    }
    offset.set(contentOffset.y);
  });
  const scrollToTop = useCallback(() => {
    if (offset.get() > 0) {
      ref.current?.scrollTo({ y: 0, animated: false });
      offset.set(0);
      setStepIndex(0);
    }
  }, [offset, ref]);

  const maxOffset = Math.max(0, contentHeight - viewportHeight);
  const top = Math.min(maxOffset, stepIndex * OFFSET_STEP);
  const overscan = stepIndex === 0 ? INITIAL_OVERSCAN : SCROLLED_OVERSCAN;
  return {
    ref,
    offset,
    maxOffset,
    viewportHeight,
    mountedRange: {
      top: top - overscan,
      bottom: top + viewportHeight + overscan,
    },
    handleScroll,
    scrollToTop,
  };
}

/** Scrolls while `pointer` is near the viewport's top or bottom edge. Returns the switch for it. */
export function useAutoScroll(
  { ref, offset, maxOffset, viewportHeight }: BoardScroll,
  pointer: DerivedValue<Point | null>,
): (isActive: boolean) => void {
  return useFrameCallback(frame => {
    const point = pointer.get();
    if (point === null) {
      return;
    }
    const edgeDepth =
      Math.min(0, point.y - AUTO_SCROLL_EDGE) +
      Math.max(0, point.y - viewportHeight + AUTO_SCROLL_EDGE);
    const speed =
      Math.max(-1, Math.min(1, edgeDepth / AUTO_SCROLL_EDGE)) *
      AUTO_SCROLL_POINTS_PER_MS;
    if (speed !== 0) {
      const nextOffset =
        offset.get() + speed * (frame.timeSincePreviousFrame ?? 0);
      scrollTo(ref, 0, Math.max(0, Math.min(maxOffset, nextOffset)), false);
    }
  }, false).setActive;
}
