import type { Appearance } from '../types/services';

const DARK_COLORS = {
  background: '#000000',
  surface: '#0D0D0D',
  surfaceVariant: '#1A1A1A',
  outline: '#2A2A2A',
  /** Dashed outlines, the sheet handle and the unfilled part of a track. */
  outlineStrong: '#4A4A4F',
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#A0A0A5',
  primary: '#2ED373',
  onPrimary: '#04210F',
  primaryContainer: '#12281B',
  error: '#FF6B6B',
  errorContainer: '#1D0B0B',
  warning: '#FFB547',
  warningContainer: '#1F1708',
  widgetBackground: '#141414',
  board: '#080808',
  sliderThumb: '#FFFFFF',

  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type ThemeColors = typeof DARK_COLORS;
export type ColorToken = keyof ThemeColors;

const LIGHT_COLORS: ThemeColors = {
  background: '#F4F4F6',
  surface: '#FFFFFF',
  surfaceVariant: '#EAEAED',
  outline: '#D9D9DE',
  outlineStrong: '#B4B4BC',
  onSurface: '#111113',
  onSurfaceVariant: '#5F5F66',
  primary: '#08753A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF3E7',
  error: '#C0262D',
  errorContainer: '#FDEDED',
  warning: '#8A5300',
  warningContainer: '#FFF4DE',
  widgetBackground: '#FFFFFF',
  board: '#ECECEF',
  sliderThumb: '#08753A',

  scrim: 'rgba(0, 0, 0, 0.4)',
};

export const COLORS_BY_APPEARANCE: Record<Appearance, ThemeColors> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};

/** Each value is both the font's PostScript name (iOS) and its file name (Android). */
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  display: 'Doto-ExtraBold',
};

export const RADII = {
  input: 12,
  button: 16,
  card: 22,
  sheet: 24,
  toolbar: 28,
};

export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
/** Lists, forms and sheets are centered at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 600;
export const LONG_PRESS_DURATION_MS = 300;
export const PRESSED_ICON_SCALE = 0.85;
export const SPRING_CONFIG = { damping: 26, stiffness: 320, mass: 0.9 };

/** Separates an icon from a widget background of the same color, in both appearances. */
export const ICON_BORDER_COLOR = 'rgba(128, 128, 128, 0.25)';

/** Visible on every surface, in both appearances. */
export const PRESSED_HIGHLIGHT_COLOR = 'rgba(128, 128, 128, 0.18)';

/** Invisible. On Android, Gesture Handler passes touches through a view that has no background. */
export const TOUCH_BLOCKING_COLOR = '#80808001';
export const THUMB_COLOR = '#FFFFFF';

/** Shows behind a transparent widget in the app, which cannot read the real wallpaper. */
export const SAMPLE_WALLPAPER = {
  startColor: '#3C6C8C',
  endColor: '#6B4A7E',
  gradientStart: { x: 0.1, y: 0 },
  gradientEnd: { x: 0.9, y: 1 },
};
