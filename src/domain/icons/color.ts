import Color from 'color';
import type { Point } from '../../types/geometry';
import type { Background } from '../../types/icon';

export interface Gradient {
  /** Equal to `endColor` for a solid background. */
  startColor: string;
  endColor: string;
  /** Fractions of the width and height, with the origin at the top left. May lie outside 0 to 1. */
  gradientStart: Point;
  gradientEnd: Point;
}

export interface HsvColor {
  /** Degrees, from 0 to 360. */
  hue: number;
  /** Percentages. */
  saturation: number;
  brightness: number;
}

export function toHsvColor(hexColor: string): HsvColor {
  const color = Color(hexColor).hsv();
  return {
    hue: color.hue(),
    saturation: color.saturationv(),
    brightness: color.value(),
  };
}

/** Returns upper-case #RRGGBB. */
export function toHexColor({ hue, saturation, brightness }: HsvColor): string {
  return Color.hsv(hue, saturation, brightness).hex();
}

/** The WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(hexColor: string): number {
  const getChannel = (offset: number): number => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return (
    0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5)
  );
}

export function getContrastRatio(
  firstColor: string,
  secondColor: string,
): number {
  const first = getLuminance(firstColor) + 0.05;
  const second = getLuminance(secondColor) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
}

/** Returns white or black, whichever has the better contrast on the worst of `backgroundColors`. */
export function getReadableColor(backgroundColors: readonly string[]): string {
  const getMinContrast = (color: string): number =>
    Math.min(...backgroundColors.map(other => getContrastRatio(color, other)));
  return getMinContrast('#FFFFFF') >= getMinContrast('#000000')
    ? '#FFFFFF'
    : '#000000';
}

function roundCoordinate(value: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(value * 1000) / 1000 + 0;
}

/** Resolves `background` for a square, so that the two colors are reached exactly at its corners. */
export function resolveGradient({ type, colors, angle }: Background): Gradient {
  const [startColor = '#000000', secondColor = startColor] = colors;
  const directionX = Math.sin((angle * Math.PI) / 180);
  const directionY = -Math.cos((angle * Math.PI) / 180);
  const halfLength = (Math.abs(directionX) + Math.abs(directionY)) / 2;
  const getPoint = (distance: number): Point => ({
    x: roundCoordinate(0.5 + directionX * distance),
    y: roundCoordinate(0.5 + directionY * distance),
  });
  return {
    startColor,
    endColor: type === 'gradient' ? secondColor : startColor,
    gradientStart: getPoint(-halfLength),
    gradientEnd: getPoint(halfLength),
  };
}

/** Mixes `hexColor` with white for an `amount` of 0 to 1, and with black for 0 to -1. */
export function shadeColor(hexColor: string, amount: number): string {
  const mixedColor = Color(amount > 0 ? '#FFFFFF' : '#000000');
  return Color(hexColor).mix(mixedColor, Math.abs(amount)).hex();
}

/** Returns a visibly darker shade of `hexColor`, or a lighter one if it is nearly black. */
function deriveSecondColor(hexColor: string): string {
  return shadeColor(hexColor, getLuminance(hexColor) < 0.03 ? 0.3 : -0.3);
}

/** A solid background keeps its second color, so that switching back restores the gradient. */
export function changeBackgroundType(
  background: Background,
  type: Background['type'],
): Background {
  const [firstColor = '#000000', secondColor = deriveSecondColor(firstColor)] =
    background.colors;
  return type === background.type
    ? background
    : { ...background, type, colors: [firstColor, secondColor] };
}

export function replaceBackgroundColor<Fill extends Background>(
  background: Fill,
  index: 0 | 1,
  color: string,
): Fill {
  const colors = [...background.colors];
  colors[index] = color;
  return { ...background, colors };
}
