import {
  FORBIDDEN_SCHEMES,
  MAX_TARGET_LENGTH,
} from '../../../constants/limits';
import { UNPRINTABLE_CHARACTER } from '../../../utils/schemas';

// The forms in which targets are stored. Released records hold them, so they never get stricter.

// A stored URL is printable ASCII without spaces, quotes or backslashes.
const APP_URL = /^([a-z][a-z0-9+.-]*):\/\/[!#-[\]-~]*$/;
const WEB_URL = /^https?:\/\/(?![/?#])[!#-[\]-~]+$/;
const PHONE_NUMBER = /^[\d+*#,;]+$/;
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@]+$/;

export function isStoredAppUrl(target: string): boolean {
  const scheme =
    target.length <= MAX_TARGET_LENGTH && APP_URL.exec(target)?.[1];
  return typeof scheme === 'string' && !FORBIDDEN_SCHEMES.includes(scheme);
}

export function isStoredWebUrl(target: string): boolean {
  return target.length <= MAX_TARGET_LENGTH && WEB_URL.test(target);
}

/** For a target that is text, and is percent-encoded into its launch URL. */
export function isStoredText(target: string): boolean {
  return (
    target.length <= MAX_TARGET_LENGTH &&
    target.trim() !== '' &&
    !UNPRINTABLE_CHARACTER.test(target) &&
    encodeURIComponent(target).length <= MAX_TARGET_LENGTH
  );
}

export function isStoredPhoneNumber(target: string): boolean {
  return isStoredText(target) && PHONE_NUMBER.test(target);
}

export function isStoredEmailAddress(target: string): boolean {
  return isStoredText(target) && EMAIL_ADDRESS.test(target);
}
