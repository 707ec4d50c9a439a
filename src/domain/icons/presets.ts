import { DEFAULT_PRESET, STYLE_PRESETS } from '../../constants/presets';
import type { StylePreset } from '../../types/catalog';
import type { IconColors } from '../../types/icon';

/** A restored backup can name a preset that this version lacks; that resolves to the default. */
export function resolvePreset(presetId: string): StylePreset {
  return STYLE_PRESETS.find(preset => preset.id === presetId) ?? DEFAULT_PRESET;
}

/** Returns the two color fields of `source`, sharing no object with it. */
export function copyIconColors({
  symbolColor,
  background,
}: IconColors): IconColors {
  return {
    symbolColor,
    background: { ...background, colors: [...background.colors] },
  };
}

export function getIconColorsKey({
  symbolColor,
  background,
}: IconColors): string {
  return [
    symbolColor,
    background.type,
    background.angle,
    ...background.colors,
  ].join();
}

export function haveEqualColors(
  first: IconColors,
  second: IconColors,
): boolean {
  return getIconColorsKey(first) === getIconColorsKey(second);
}
