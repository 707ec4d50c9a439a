import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  RADII,
  SCREEN_MARGIN,
  SPRING_CONFIG,
  TOUCH_BLOCKING_COLOR,
} from '../../../constants/theme';
import { useBackButton } from '../../../hooks/ui/useBackButton';
import { useModal } from '../../../hooks/ui/useModal';
import { useColors } from '../../../hooks/ui/useTheme';
import {
  useIsCompactHeight,
  ViewportContext,
} from '../../../hooks/ui/useViewport';
import { useStores } from '../../../hooks/useStores';
import type { Size } from '../../../types/geometry';
import { CONTROL_FONT_SCALE } from '../AppText';
import { IconButton } from '../IconButton';
import { NameText } from '../NameText';
import { useGuardedPress } from '../useGuardedPress';
import { SheetPreview } from './SheetPreview';
import { useSheetFrame } from './useSheetFrame';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const FADE_DURATION_MS = 180;
const SCRIM_EXIT = FadeOut.duration(FADE_DURATION_MS);
const SHEET_EXIT = SlideOutDown.duration(FADE_DURATION_MS);
const SHEET_SPRING_CONFIG = { ...SPRING_CONFIG, overshootClamping: true };

export interface BottomSheetProps {
  title: string;
  /** Called on a drag down, a tap on the scrim, or Back. The sheet closes when it is unmounted. */
  onClose(): void;
  children: ReactNode;
  isFullHeight?: boolean;
  /** Drawn on a board above the sheet where the screen has room, and beside a side panel. */
  renderPreview?(size: Size): ReactNode;
  /** The board's preferred height above the sheet. The default is a share of the screen. */
  previewHeight?: number;
}

export function BottomSheet({
  title,
  onClose,
  children,
  isFullHeight = false,
  renderPreview,
  previewHeight,
}: BottomSheetProps): ReactElement {
  const colors = useColors();
  const frame = useSheetFrame({
    isFullHeight,
    hasPreview: renderPreview !== undefined,
    previewHeight,
  });
  const isCompact = useIsCompactHeight();
  const { notices } = useStores();
  const offset = useSharedValue(frame.viewport.height / 2);
  const opacity = useSharedValue(0);

  useEffect(() => {
    offset.set(withSpring(0, SHEET_SPRING_CONFIG));
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
    notices.dismissNotice();
  }, [notices, offset, opacity]);

  useModal('sheet', title);
  useBackButton(onClose);
  const handleScrimPress = useGuardedPress(onClose);

  const dragGesture = usePanGesture({
    onUpdate: event => {
      offset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      offset.set(withSpring(0, SHEET_SPRING_CONFIG));
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const isTitleVisible =
    frame.isInPanel || !(isFullHeight && (isCompact || frame.preview));
  const isDimmed = !frame.isInPanel && frame.preview === null;

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.overlay]}
      onAccessibilityEscape={onClose}
    >
      <Animated.View exiting={SCRIM_EXIT} style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[
            styles.scrim,
            { backgroundColor: isDimmed ? colors.scrim : TOUCH_BLOCKING_COLOR },
            scrimStyle,
          ]}
        >
          <Pressable
            role="button"
            aria-label="Close"
            onPress={handleScrimPress}
            style={styles.scrim}
          />
          {frame.preview && (
            <SheetPreview frame={frame.preview}>
              {renderPreview?.(frame.preview.size)}
            </SheetPreview>
          )}
        </Animated.View>
      </Animated.View>
      <Animated.View exiting={SHEET_EXIT} style={frame.frameStyle}>
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outline,
            },
            frame.sheetStyle,
            sheetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View
              style={[styles.header, frame.isInPanel && styles.panelHeader]}
            >
              <View
                style={[
                  styles.handle,
                  { backgroundColor: colors.outlineStrong },
                ]}
              />
              {isTitleVisible && (
                <NameText
                  role="heading"
                  variant="title"
                  isCentered
                  numberOfLines={2}
                  maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                >
                  {title}
                </NameText>
              )}
            </View>
          </GestureDetector>
          {frame.isInPanel && (
            <View style={styles.closeButton}>
              <IconButton
                icon="close"
                label="Close panel"
                isFilled={false}
                onPress={onClose}
              />
            </View>
          )}
          <ViewportContext value={frame.viewport}>{children}</ViewportContext>
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  scrim: { flex: 1 },
  closeButton: { position: 'absolute', top: 20, right: 8 },
  sheet: {
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: {
    alignItems: 'center',
    gap: 12,
    paddingTop: 12,
    paddingBottom: 14,
    paddingHorizontal: SCREEN_MARGIN,
  },
  panelHeader: { paddingHorizontal: 52 },
  handle: { width: 40, height: 4, borderRadius: 2 },
});
