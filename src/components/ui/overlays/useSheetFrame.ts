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
import type { PreviewFrame } from './SheetPreview';

const SCREEN_HEADER_HEIGHT = 64;
const BOARD_MARGIN = 8;
const DEFAULT_PREVIEW_HEIGHT_RATIO = 0.3;
/** The least height that a preview leaves to its sheet, and the least that the preview needs. */
const FULL_HEIGHT_MINIMUMS = { sheet: 470, preview: 150 };
const CONTENT_MINIMUMS = { sheet: 294, preview: 126 };

interface SheetOptions {
  isFullHeight: boolean;
  hasPreview: boolean;
  previewHeight: number | undefined;
}

interface SheetFrame {
  isInPanel: boolean;
  /** The size that the sheet's content can use. */
  viewport: Size;
  /** Positions the sheet in the screen. */
  frameStyle: ViewStyle;
  sheetStyle: ViewStyle;
  /** Null when no preview is shown. */
  preview: PreviewFrame | null;
}

/** Returns where a sheet and its preview go: one above the other, or side by side on a tablet. */
export function useSheetFrame({
  isFullHeight,
  hasPreview,
  previewHeight,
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
  const fullHeight = screen.height - insets.top - (isShortScreen ? 8 : 56);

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
      // Above a keyboard, the sheet also takes the height of the screen's header.
      sheetStyle: { height: isShortScreen ? fullHeight : room },
      preview: hasPreview
        ? { style: { top, left }, size, coveredHeight: 0 }
        : null,
    };
  }

  const frameStyle: ViewStyle = { width: '100%', maxWidth: MAX_CONTENT_WIDTH };
  const minimums = isFullHeight ? FULL_HEIGHT_MINIMUMS : CONTENT_MINIMUMS;
  const height = Math.min(
    previewHeight ?? Math.round(room * DEFAULT_PREVIEW_HEIGHT_RATIO),
    room - minimums.sheet,
  );
  if (hasPreview && height >= minimums.preview) {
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

  return {
    isInPanel,
    viewport,
    frameStyle,
    sheetStyle: isFullHeight
      ? { height: fullHeight }
      : { maxHeight: fullHeight },
    preview: null,
  };
}
