import type { IconColors } from '../../types/icon';
import { findBrandByUrl, type Brand } from '../icons/brands';
import { copyIconColors, resolvePreset } from '../icons/presets';
import { createInitialSymbol } from '../icons/symbols';
import { findCatalogAppByTarget } from './catalog';
import type { ItemDraft, ItemIcon, ItemKind } from './item';
import { RULES_BY_KIND } from './itemKinds';
import { isAndroidAppUrl } from './targets/appUrl';

function findBrand(kind: ItemKind, target: string): Brand | undefined {
  if (kind === 'web') {
    return findBrandByUrl(target);
  }
  return kind === 'app' ? findCatalogAppByTarget(target) : undefined;
}

/** Returns the icon of a new item: its app's own, its brand's, its kind's or its initial. */
export function getDefaultIcon(
  { kind, title, target }: Pick<ItemDraft, 'kind' | 'title' | 'target'>,
  preset: IconColors,
): ItemIcon {
  const brand = target === null ? undefined : findBrand(kind, target);
  const { defaultSymbol, defaultPresetId } = RULES_BY_KIND[kind];
  const kindPreset = defaultPresetId ? resolvePreset(defaultPresetId) : preset;
  return {
    symbol: brand?.symbol ?? defaultSymbol ?? createInitialSymbol(title),
    ...copyIconColors(brand ?? kindPreset),
    usesAppIcon: kind === 'app' && target !== null && isAndroidAppUrl(target),
  };
}
