import { useContext, useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADII } from '../../../constants/theme';
import {
  SIDE_PANEL_WIDTH,
  SidePanelContext,
} from '../../../hooks/ui/useSidePanel';
import { useIsShortScreen, useViewport } from '../../../hooks/ui/useViewport';
import type { Size } from '../../../types/geometry';

const SCREEN_HEADER_HEIGHT = 64;
const BOARD_MARGIN = 8;
const FULL_HEIGHT_PREVIEW = { height: 150, minRoom: 620 };
const CONTENT_PREVIEW = { heightRatio: 0.3, minRoom: 420 };

interface SheetOptions {
  isFullHeight: boolean;
  hasPreview: boolean;
  maxHeight: number | undefined;
}

interface SheetFrame {
  isInPanel: boolean;
  /** The size that the sheet's content can use. */
  viewport: Size;
  /** Positions the sheet in the screen. */
  frameStyle: ViewStyle;
  sheetStyle: ViewStyle;
  /** Null when no preview is shown. `coveredHeight` lies under the sheet's rounded corners. */
  preview: { style: ViewStyle; size: Size; coveredHeight: number } | null;
}

/** Returns where a sheet and its preview go: one above the other, or side by side on a tablet. */
export function useSheetFrame({
  isFullHeight,
  hasPreview,
  maxHeight,
}: SheetOptions): SheetFrame {
  const insets = useSafeAreaInsets();
  const screen = useViewport();
  const isShortScreen = useIsShortScreen();
  const isInPanel = useContext(SidePanelContext);
  const viewport = useMemo(
    () => (isInPanel ? { ...screen, width: SIDE_PANEL_WIDTH } : screen),
    [isInPanel, screen],
  );
  const top = insets.top + SCREEN_HEADER_HEIGHT;
  const room = screen.height - top;

  if (isInPanel) {
    const left = insets.left + BOARD_MARGIN;
    const size = {
      width:
        screen.width - left - insets.right - SIDE_PANEL_WIDTH - BOARD_MARGIN,
      height: room - insets.bottom - BOARD_MARGIN,
    };
    return {
      isInPanel,
      viewport,
      frameStyle: {
        alignSelf: 'flex-end',
        width: SIDE_PANEL_WIDTH,
        marginRight: insets.right,
      },
      sheetStyle: { height: room },
      preview: hasPreview
        ? { style: { top, left }, size, coveredHeight: 0 }
        : null,
    };
  }

  const frameStyle: ViewStyle = { width: '100%', maxWidth: MAX_CONTENT_WIDTH };
  const { minRoom } = isFullHeight ? FULL_HEIGHT_PREVIEW : CONTENT_PREVIEW;
  if (hasPreview && room >= minRoom) {
    const height = isFullHeight
      ? FULL_HEIGHT_PREVIEW.height
      : Math.round(room * CONTENT_PREVIEW.heightRatio);
    return {
      isInPanel,
      viewport,
      frameStyle,
      sheetStyle: { height: room - height },
      preview: {
        style: { top, left: BOARD_MARGIN },
        size: { width: screen.width - 2 * BOARD_MARGIN, height },
        coveredHeight: RADII.sheet,
      },
    };
  }

  const fullHeight = screen.height - insets.top - (isShortScreen ? 8 : 56);
  return {
    isInPanel,
    viewport,
    frameStyle,
    sheetStyle: isFullHeight
      ? { height: fullHeight }
      : { maxHeight: maxHeight ?? fullHeight },
    preview: null,
  };
}
