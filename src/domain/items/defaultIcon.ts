import { DEFAULT_PRESET } from '../../constants/presets';
import type { IconColors } from '../../types/icon';
import { copyIconColors, resolvePreset } from '../icons/presets';
import { createInitialSymbol } from '../icons/symbols';
import type { ItemDraft, ItemIcon } from './item';
import { RULES_BY_KIND } from './itemKinds';
import { findTargetBrand } from './targetBrand';
import { isAndroidAppUrl } from './targets/appUrl';

/** Returns the icon of a new item: its app's own, its brand's, its kind's or its initial. */
export function getDefaultIcon(
  { kind, title, target }: Pick<ItemDraft, 'kind' | 'title' | 'target'>,
  preset: IconColors,
): ItemIcon {
  const brand = target === null ? undefined : findTargetBrand(kind, target);
  const { defaultSymbol, defaultPresetId, isLive } = RULES_BY_KIND[kind];
  // An action is recognized by its color. A live tile follows any preset that the user has chosen.
  const hasKindColors =
    defaultPresetId && (!isLive || preset === DEFAULT_PRESET);
  const kindPreset = hasKindColors ? resolvePreset(defaultPresetId) : preset;
  return {
    symbol: brand?.symbol ?? defaultSymbol ?? createInitialSymbol(title),
    ...copyIconColors(brand ?? kindPreset),
    usesAppIcon: kind === 'app' && target !== null && isAndroidAppUrl(target),
  };
}
