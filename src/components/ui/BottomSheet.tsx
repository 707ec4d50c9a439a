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
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
  MAX_CONTENT_WIDTH,
  RADII,
  SCREEN_MARGIN,
  SPRING_CONFIG,
} from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useModal } from '../../hooks/useModal';
import { useStores } from '../../hooks/useStores';
import { useColors } from '../../hooks/useTheme';
import {
  useIsCompactHeight,
  useIsShortScreen,
  useViewport,
} from '../../hooks/useViewport';
import { AppText, CONTROL_FONT_SCALE } from './AppText';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const FADE_DURATION_MS = 180;
const SHEET_SPRING_CONFIG = { ...SPRING_CONFIG, overshootClamping: true };

interface BottomSheetProps {
  title: string;
  /** Called on a drag down, a tap on the scrim, or Back. The sheet closes when it is unmounted. */
  onClose(): void;
  children: ReactNode;
  isFullHeight?: boolean;
  /** False keeps the screen behind the sheet undimmed, for a live preview. */
  hasScrim?: boolean;
  maxHeight?: number;
}

export function BottomSheet({
  title,
  onClose,
  children,
  isFullHeight = false,
  hasScrim = true,
  maxHeight,
}: BottomSheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const viewport = useViewport();
  const isCompact = useIsCompactHeight();
  const isShortScreen = useIsShortScreen();
  const { notices } = useStores();
  const offset = useSharedValue(viewport.height / 2);
  const opacity = useSharedValue(0);

  useEffect(() => {
    offset.set(withSpring(0, SHEET_SPRING_CONFIG));
    opacity.set(withTiming(1, { duration: FADE_DURATION_MS }));
    notices.dismissNotice();
  }, [notices, offset, opacity]);

  useModal('sheet', title);
  useBackButton(onClose);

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
  const isTitleVisible = !(isFullHeight && isCompact);
  const fullHeight = viewport.height - insets.top - (isShortScreen ? 8 : 56);

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.overlay]}
      onAccessibilityEscape={onClose}
    >
      <Animated.View
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          style={[
            styles.scrim,
            hasScrim && { backgroundColor: colors.scrim },
            scrimStyle,
          ]}
        >
          <Pressable
            role="button"
            aria-label="Close"
            onPress={() => onClose()}
            style={styles.scrim}
          />
        </Animated.View>
      </Animated.View>
      <Animated.View
        exiting={SlideOutDown.duration(FADE_DURATION_MS)}
        style={styles.frame}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              borderColor: colors.outline,
            },
            isFullHeight
              ? { height: fullHeight }
              : { maxHeight: maxHeight ?? fullHeight },
            sheetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View
                style={[
                  styles.handle,
                  { backgroundColor: colors.outlineStrong },
                ]}
              />
              {isTitleVisible && (
                <AppText
                  role="heading"
                  variant="title"
                  isCentered
                  numberOfLines={2}
                  maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                >
                  {title}
                </AppText>
              )}
            </View>
          </GestureDetector>
          {children}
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
  frame: { width: '100%', maxWidth: MAX_CONTENT_WIDTH },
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
  handle: { width: 40, height: 4, borderRadius: 2 },
});
