import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { sanitizeText, truncateText } from '../../utils/text';
import type { LaunchKind } from './item';
import { findTargetBrand } from './targetBrand';
import { getScheme } from './targets/appUrl';
import { getDisplayHost } from './targets/webUrl';

export function deriveTitle(name: string): string {
  return truncateText(sanitizeText(name), MAX_TITLE_LENGTH);
}

function getTargetName(kind: LaunchKind, target: string): string {
  switch (kind) {
    case 'app':
      return getScheme(target);
    case 'web':
      return getDisplayHost(target);
    case 'automation':
    case 'call':
    case 'message':
    case 'email':
    case 'directions':
      return target;
  }
}

/** Returns the title of an item for which the user typed none. `target` is normalized. */
export function getDefaultTitle(kind: LaunchKind, target: string): string {
  return deriveTitle(
    findTargetBrand(kind, target)?.title ?? getTargetName(kind, target),
  );
}
