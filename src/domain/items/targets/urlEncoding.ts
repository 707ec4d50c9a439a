import { MAX_TARGET_LENGTH } from '../../../constants/limits';
import type { Result } from '../../../types/result';
import { createFailure, createSuccess } from '../../../utils/result';

/** What RFC 3986 forbids in a path or a query, including a "%" that starts no escape. */
const UNSAFE_URL_CHARACTERS = /[^\w\-.~:/?#@!$&'()*+,;=%]+|%(?![\da-f]{2})/gi;
const ENCODED_IPV6_HOST = /^([^/]+\/\/(?:[^/?#]*@)?)%5B([\da-f:.]+)%5D/i;
const TARGET_TOO_LONG = createFailure(
  `This is too long. The limit is ${MAX_TARGET_LENGTH} characters, and accents, emoji and spaces count as several.`,
);

/**
 * Encodes more than the URL standard does. Given one character that RFC 3986 forbids, such as
 * "|", Swift's URL(string:) encodes the whole component again and turns "%20" into "%2520".
 */
export function encodeUrl(url: string): Result<string> {
  const encodedUrl = url
    .replace(UNSAFE_URL_CHARACTERS, encodeURIComponent)
    .replace(/#(.*)/, (_, fragment) => `#${fragment.replaceAll('#', '%23')}`)
    .replace(ENCODED_IPV6_HOST, '$1[$2]');
  return encodedUrl.length > MAX_TARGET_LENGTH
    ? TARGET_TOO_LONG
    : createSuccess(encodedUrl);
}

/** For a target that is stored as text, and is percent-encoded into its launch URL. */
export function checkEncodedLength(text: string): Result<string> {
  return encodeURIComponent(text).length > MAX_TARGET_LENGTH
    ? TARGET_TOO_LONG
    : createSuccess(text);
}

/** Returns `component` unchanged when it has a malformed escape, as in "100%". */
export function decodeUrlComponent(component: string): string {
  try {
    return decodeURIComponent(component);
  } catch {
    return component;
  }
}
