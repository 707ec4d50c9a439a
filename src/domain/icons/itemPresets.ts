import { STYLE_PRESETS } from '../../constants/presets';
import type { StylePreset } from '../../types/catalog';
import type { IconColors } from '../../types/icon';
import { getLogoColors } from './brands';
import { findLogo } from './logos';
import { createCustomPreset } from './presets';
import { parseSymbol } from './symbols';

/** Returns the presets for one item: its logo's colors, the layout's custom preset, then the ready-made ones. */
export function listItemPresets(
  symbol: string,
  customPreset: IconColors | null,
): StylePreset[] {
  const parsed = parseSymbol(symbol);
  const logo = parsed.type === 'logo' ? findLogo(parsed.slug) : undefined;
  return [
    ...(logo ? [{ id: 'brand', name: 'Brand', ...getLogoColors(logo) }] : []),
    ...(customPreset ? [createCustomPreset(customPreset)] : []),
    ...STYLE_PRESETS,
  ];
}
