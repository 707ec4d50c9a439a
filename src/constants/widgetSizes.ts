import type { Size, WidgetSize } from '../types/geometry';

export const ROW_COUNT_BY_SIZE: Record<WidgetSize, number> = {
  small: 1,
  medium: 2,
  large: 4,
  extraLarge: 6,
};

/** Reference dimensions in points. A placed widget uses its measured size. */
export const DIMENSIONS_BY_SIZE: Record<WidgetSize, Size> = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
  extraLarge: { width: 715, height: 342 },
};

export const LABEL_BY_SIZE: Record<WidgetSize, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
  extraLarge: 'Extra Large',
};

export const WIDGET_PADDING = 8;
export const WIDGET_CORNER_RADIUS = 22;
export const LABEL_HEIGHT = 16;
export const LABEL_FONT_SIZE = 11;
export const MIN_LABELED_CELL_WIDTH = 36;
