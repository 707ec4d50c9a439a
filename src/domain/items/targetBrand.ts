import { findBrandByUrl, type Brand } from '../icons/brands';
import { findCatalogAppByTarget } from './catalog';
import type { ItemKind } from './item';
import { getScheme } from './targets/appUrl';

/** Returns the brand of a website, or of the catalog app that `target` opens or links into. */
export function findTargetBrand(
  kind: ItemKind,
  target: string,
): Brand | undefined {
  if (kind === 'web') {
    return findBrandByUrl(target);
  }
  return kind === 'app'
    ? findCatalogAppByTarget(target) ??
        findCatalogAppByTarget(`${getScheme(target)}://`)
    : undefined;
}
