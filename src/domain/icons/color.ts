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
  const targetChannel = amount > 0 ? 255 : 0;
  const weight = Math.abs(amount);
  return hexColor.replace(/[0-9A-F]{2}/g, digits => {
    const channel = Math.round(
      parseInt(digits, 16) * (1 - weight) + targetChannel * weight,
    );
    return channel.toString(16).padStart(2, '0').toUpperCase();
  });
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
