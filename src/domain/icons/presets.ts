import stringifySorted from 'fast-json-stable-stringify';
import { klona } from 'klona/json';
import {
  CUSTOM_PRESET_ID,
  DEFAULT_PRESET,
  STYLE_PRESETS,
} from '../../constants/presets';
import type { StylePreset } from '../../types/catalog';
import type { IconColors } from '../../types/icon';
import { memoizeByIdentity } from '../../utils/memoize';

/** A restored backup can name a preset that this version lacks; that resolves to the default. */
export function resolvePreset(presetId: string): StylePreset {
  return STYLE_PRESETS.find(preset => preset.id === presetId) ?? DEFAULT_PRESET;
}

export const createCustomPreset = memoizeByIdentity(
  (colors: IconColors): StylePreset => ({
    ...colors,
    id: CUSTOM_PRESET_ID,
    name: 'Custom',
  }),
);

/** Returns the preset for a layout's new items and for Uniform Icon Style. */
export function getLayoutPreset(layout: {
  presetId: string;
  customPreset: IconColors | null;
}): StylePreset {
  return layout.presetId === CUSTOM_PRESET_ID && layout.customPreset
    ? createCustomPreset(layout.customPreset)
    : resolvePreset(layout.presetId);
}

/** Returns the two color fields of `source`, sharing no object with it. */
export function copyIconColors({
  symbolColor,
  background,
}: IconColors): IconColors {
  return { symbolColor, background: klona(background) };
}

export function haveEqualColors(
  first: IconColors,
  second: IconColors,
): boolean {
  return (
    first.symbolColor === second.symbolColor &&
    stringifySorted(first.background) === stringifySorted(second.background)
  );
}
