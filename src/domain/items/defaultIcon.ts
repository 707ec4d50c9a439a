import type { IconColors } from '../../types/icon';
import { findBrandByUrl } from '../icons/brands';
import { copyIconColors } from '../icons/presets';
import { createInitialSymbol } from '../icons/symbols';
import { findCatalogAppByTarget } from './catalog';
import type { ItemDraft, ItemIcon } from './item';
import { RULES_BY_KIND } from './itemKinds';
import { isAndroidAppUrl } from './launchTarget';

/** Returns the icon of a new item: its app's own, its brand's, its kind's or its initial. */
export function getDefaultIcon(
  { kind, title, target }: Pick<ItemDraft, 'kind' | 'title' | 'target'>,
  preset: IconColors,
): ItemIcon {
  const findBrand = kind === 'web' ? findBrandByUrl : findCatalogAppByTarget;
  const brand = target === null ? undefined : findBrand(target);
  return {
    symbol:
      brand?.symbol ??
      RULES_BY_KIND[kind].defaultSymbol ??
      createInitialSymbol(title),
    ...copyIconColors(brand ?? preset),
    usesAppIcon: target !== null && isAndroidAppUrl(target),
  };
}
