import { useMemo, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { useColors } from '../../hooks/ui/useTheme';
import { ViewportContext } from '../../hooks/ui/useViewport';
import { sharedStyles } from '../ui/sharedStyles';

interface ViewportProps {
  children: ReactNode;
}

/** Shrinks the whole app to the area above the keyboard, so that no screen or sheet lies under it. */
export function Viewport({ children }: ViewportProps): ReactElement {
  const colors = useColors();
  const windowInsets = useSafeAreaInsets();
  const [windowSize, handleWindowLayout] = useMeasuredSize(useSafeAreaFrame());
  const [size, handleLayout] = useMeasuredSize(windowSize);
  // An open keyboard covers the home indicator, so the bottom inset no longer applies.
  const isKeyboardOpen = windowSize.height - size.height > windowInsets.bottom;
  const insets = useMemo(
    () => (isKeyboardOpen ? { ...windowInsets, bottom: 0 } : windowInsets),
    [isKeyboardOpen, windowInsets],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      onLayout={handleWindowLayout}
      style={[sharedStyles.fill, { backgroundColor: colors.background }]}
    >
      <View onLayout={handleLayout} style={sharedStyles.fill}>
        <SafeAreaInsetsContext value={insets}>
          <ViewportContext value={size}>{children}</ViewportContext>
        </SafeAreaInsetsContext>
      </View>
    </KeyboardAvoidingView>
  );
}
