import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { THUMB_COLOR } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import type { Point } from '../../types/geometry';

const THUMB_DIAMETER = 28;

interface ColorTrackProps {
  testID: string;
  height: number;
  /** The thumb's position, as fractions of the track with the origin at the top left. */
  position: Point;
  /** Keeps the thumb vertically centered. */
  isHorizontal?: boolean;
  thumbColor: string;
  onMove(position: Point): void;
  /** Called once, when the finger lifts. */
  onComplete(position: Point): void;
  children: ReactNode;
}

/** An area with a thumb that follows the finger on the UI thread, and never leaves the area. */
export function ColorTrack({
  testID,
  height,
  position: { x, y },
  isHorizontal = false,
  thumbColor,
  onMove,
  onComplete,
  children,
}: ColorTrackProps): ReactElement {
  const [{ width }, handleLayout] = useMeasuredSize();
  const thumbPosition = useSharedValue({ x, y });
  const isDragging = useSharedValue(false);
  const reportMove = useLatestCallback(onMove);
  const reportCompletion = useLatestCallback(onComplete);
  const travelWidth = Math.max(1, width - THUMB_DIAMETER);
  const travelHeight = height - THUMB_DIAMETER;

  // During a drag `position` is behind the finger, and would pull the thumb back.
  useEffect(() => {
    if (!isDragging.get()) {
      thumbPosition.set({ x, y });
    }
  }, [isDragging, thumbPosition, x, y]);

  // Each move renders this component, and a new config would be sent to the native handler.
  const gestureConfig = useMemo((): PanGestureConfig => {
    function moveThumb(touch: Point): void {
      'worklet';
      const position = {
        x: clamp((touch.x - THUMB_DIAMETER / 2) / travelWidth, 0, 1),
        y: isHorizontal
          ? 0.5
          : clamp((touch.y - THUMB_DIAMETER / 2) / travelHeight, 0, 1),
      };
      isDragging.set(true);
      thumbPosition.set(position);
      scheduleOnRN(reportMove, position);
    }
    return {
      testID,
      // Activates on the first move, before an enclosing scroll view can take the touch.
      minDistance: 0,
      onBegin: moveThumb,
      onUpdate: moveThumb,
      onFinalize: () => {
        'worklet';
        isDragging.set(false);
        scheduleOnRN(reportCompletion, thumbPosition.get());
      },
    };
  }, [
    isDragging,
    isHorizontal,
    reportCompletion,
    reportMove,
    testID,
    thumbPosition,
    travelHeight,
    travelWidth,
  ]);
  const gesture = usePanGesture(gestureConfig);

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: thumbPosition.get().x * travelWidth },
      { translateY: thumbPosition.get().y * travelHeight },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View testID={testID} onLayout={handleLayout} style={{ height }}>
        {children}
        {width > 0 && (
          <Animated.View
            style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: THUMB_DIAMETER / 2,
    borderWidth: 3,
    borderColor: THUMB_COLOR,
    boxShadow: '0 0 3px rgba(0, 0, 0, 0.6)',
    pointerEvents: 'none',
  },
});
