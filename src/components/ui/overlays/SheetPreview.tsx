import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useColors } from '../../../hooks/ui/useTheme';
import type { Size } from '../../../types/geometry';
import { DotBoard } from '../DotBoard';
import { sharedStyles } from '../sharedStyles';

export interface PreviewFrame {
  style: ViewStyle;
  size: Size;
  /** The additional height that lies under the sheet's rounded corners. */
  coveredHeight: number;
}

interface SheetPreviewProps {
  frame: PreviewFrame;
  children: ReactNode;
}

/** The board above or beside a sheet. It is still transparent in the sheet's first frame, so it mounts after that frame. */
export function SheetPreview({
  frame: { style, size, coveredHeight },
  children,
}: SheetPreviewProps): ReactElement | null {
  const backgroundColor = useColors().background;
  const isMounted = useDeferredValue(true, false);
  if (!isMounted) {
    return null;
  }
  return (
    <View
      aria-hidden
      testID="sheet-preview"
      style={[styles.preview, style, { backgroundColor }]}
    >
      <DotBoard
        size={{ ...size, height: size.height + coveredHeight }}
        style={[sharedStyles.center, { paddingBottom: coveredHeight }]}
      >
        {children}
      </DotBoard>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', pointerEvents: 'none' },
});
