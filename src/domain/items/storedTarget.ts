import { FORBIDDEN_SCHEMES, MAX_TARGET_LENGTH } from '../../constants/limits';
import { UNPRINTABLE_CHARACTER } from '../../utils/schemas';

// A stored URL is printable ASCII without spaces, quotes or backslashes.
const APP_URL = /^([a-z][a-z0-9+.-]*):\/\/[!#-[\]-~]*$/;
const WEB_URL = /^https?:\/\/(?![/?#])[!#-[\]-~]+$/;

/** Returns whether `target` is in the normalized form that an item of `kind` stores. */
export function isValidTarget(kind: string, target: string | null): boolean {
  if (target === null) {
    return kind !== 'app' && kind !== 'web' && kind !== 'automation';
  }
  switch (kind) {
    case 'app': {
      const scheme = APP_URL.exec(target)?.[1];
      return (
        scheme !== undefined &&
        !FORBIDDEN_SCHEMES.includes(scheme) &&
        target.length <= MAX_TARGET_LENGTH
      );
    }
    case 'web':
      return WEB_URL.test(target) && target.length <= MAX_TARGET_LENGTH;
    case 'automation':
      return (
        target.trim() !== '' &&
        !UNPRINTABLE_CHARACTER.test(target) &&
        encodeURIComponent(target).length <= MAX_TARGET_LENGTH
      );
    default:
      return false;
  }
}
