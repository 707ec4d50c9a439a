import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { TOUCH_BLOCKING_COLOR } from '../../constants/theme';
import { TapGuardContext } from '../../hooks/ui/useTapGuard';
import { sharedStyles } from '../ui/sharedStyles';

const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_SLOP = 32;

interface Touch {
  pageX: number;
  pageY: number;
  timestamp: number;
}

function isDoubleTap(first: Touch, second: Touch): boolean {
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
    Math.abs(second.pageX - first.pageX) <= DOUBLE_TAP_SLOP &&
    Math.abs(second.pageY - first.pageY) <= DOUBLE_TAP_SLOP
  );
}

interface TapGuardProps {
  children: ReactNode;
}

/**
 * Discards the second tap of a double tap on any control that calls `useTapGuard`.
 *
 * An overlay around the first tap is committed together with whatever that tap reveals, so
 * native fields and gesture handlers receive nothing. A second tap that the platform queued
 * before that commit is recognized by its timestamp, and this view becomes its responder.
 * Accessibility clicks pass through neither.
 */
export function TapGuard({ children }: TapGuardProps): ReactElement {
  const lastTouchRef = useRef<Touch>(null);
  const guardedTouchRef = useRef<Touch>(null);
  const [overlayTouch, setOverlayTouch] = useState<Touch | null>(null);

  const blockSecondTap = useCallback(() => {
    guardedTouchRef.current = lastTouchRef.current;
    setOverlayTouch(guardedTouchRef.current);
  }, []);

  useEffect(() => {
    if (overlayTouch === null) {
      return;
    }
    const timer = setTimeout(
      () => setOverlayTouch(null),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [overlayTouch]);

  function captureSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
    const { pageX, pageY, timestamp } = nativeEvent;
    lastTouchRef.current = { pageX, pageY, timestamp };
    return (
      guardedTouchRef.current !== null &&
      isDoubleTap(guardedTouchRef.current, lastTouchRef.current)
    );
  }

  return (
    <View
      testID="tap-guard"
      onStartShouldSetResponderCapture={captureSecondTap}
      style={sharedStyles.fill}
    >
      <TapGuardContext value={blockSecondTap}>{children}</TapGuardContext>
      {overlayTouch && (
        <View
          testID="tap-guard-overlay"
          style={[
            styles.overlay,
            { left: overlayTouch.pageX, top: overlayTouch.pageY },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
    backgroundColor: TOUCH_BLOCKING_COLOR,
  },
});
