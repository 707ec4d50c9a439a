import type { WidgetBackground } from '../types/icon';

export interface BackgroundSwatch {
  name: string;
  background: WidgetBackground;
}

function createSwatch(name: string, ...colors: string[]): BackgroundSwatch {
  const type = colors.length === 1 ? 'solid' : 'gradient';
  return { name, background: { type, colors, angle: 160 } };
}

/** A layout stores the background itself, so a swatch can change freely. */
export const BACKGROUND_SWATCHES: readonly BackgroundSwatch[] = [
  { name: 'System', background: { type: 'system' } },
  createSwatch('Black', '#000000'),
  createSwatch('White', '#FFFFFF'),
  createSwatch('Blush', '#FFE4D1', '#F9C6D6'),
  createSwatch('Mist', '#D7F2E3', '#B9DFF0'),
  createSwatch('Navy', '#25346E', '#0E1330'),
];

/** Only Android can draw a widget without a background. */
export const TRANSPARENT_SWATCH: BackgroundSwatch = {
  name: 'Transparent',
  background: { type: 'transparent' },
};

/** Where a custom background starts when the current one has no colors. */
export const INITIAL_CUSTOM_BACKGROUND: WidgetBackground = {
  type: 'gradient',
  colors: ['#5B3BE0', '#1F2A5A'],
  angle: 160,
};
