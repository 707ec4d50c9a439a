import type { Size, WidgetSize } from '../types/geometry';

export const WIDGET_SIZES: readonly WidgetSize[] = [
  'small',
  'medium',
  'large',
  'extraLarge',
];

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
/** Reserved in a labeled cell, so that a label never touches the next row's icon. */
export const LABEL_SPACING = 4;
export const LABEL_FONT_SIZE = 11;
export const MIN_LABELED_CELL_WIDTH = 36;
export const MIN_LABELED_CELL_HEIGHT = 44;
