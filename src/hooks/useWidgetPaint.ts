import { useMemo } from 'react';
import type { Gradient } from '../domain/icons/color';
import type { WidgetColors } from '../domain/widgets/snapshotFormat';
import { useColors } from './ui/useTheme';
import { useServices } from './useServices';

/** A widget's colors on this platform, in the current appearance. */
export interface WidgetPaint {
  /** Null draws the theme's widget background, unless `isTransparent`. */
  background: Gradient | null;
  labelColor: string;
  isTransparent: boolean;
}

export function useWidgetPaint(colors: WidgetColors): WidgetPaint {
  const { platform } = useServices().deviceInfo;
  const { onSurface } = useColors();
  const { background } = colors;
  const isTransparent = colors.isTransparent && platform === 'android';
  const labelColor = isTransparent ? '#FFFFFF' : colors.labelColor ?? onSurface;
  return useMemo(
    () => ({ background, labelColor, isTransparent }),
    [background, isTransparent, labelColor],
  );
}
