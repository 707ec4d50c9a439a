import { toUnicode } from 'punycode/';
import { URL } from 'whatwg-url-minimum';
import { FORBIDDEN_SCHEMES, MAX_TARGET_LENGTH } from '../../constants/limits';
import type { Result } from '../../types/result';
import type { PlatformName } from '../../types/services';
import { createFailure, createSuccess } from '../../utils/result';
import { sanitizeText } from '../../utils/text';
import { toSearchText } from '../search/textFilter';

const SCHEME_AND_PATH = /^([a-z][a-z0-9+.-]*):\/\/(.*)$/i;
/** Matches "mailto:" and "https:", but not a host with a port, such as "nas.local:5000". */
const EXPLICIT_SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d+(?:[/?#]|$))/i;
/** A domain name or an IP address. The URL standard also allows punctuation, as in "example.org,". */
const HOSTNAME = /^(?:[\w-]+(?:\.[\w-]+)*\.?|\[.+\])$/;
/** What RFC 3986 forbids in a path or a query, including a "%" that starts no escape. */
const UNSAFE_URL_CHARACTERS = /[^\w\-.~:/?#@!$&'()*+,;=%]+|%(?![\da-f]{2})/gi;
const ENCODED_IPV6_HOST = /^([^/]+\/\/(?:[^/?#]*@)?)%5B([\da-f:.]+)%5D/i;
const INVALID_WEB_URL = createFailure(
  'Enter a web address, such as example.org.',
);
const TARGET_TOO_LONG = createFailure(
  `This is too long. The limit is ${MAX_TARGET_LENGTH} characters, and accents, emoji and spaces count as several.`,
);

/**
 * Encodes more than the URL standard does. Given one character that RFC 3986 forbids, such as
 * "|", Swift's URL(string:) encodes the whole component again and turns "%20" into "%2520".
 */
function encodeUrl(url: string): Result<string> {
  const encodedUrl = url
    .replace(UNSAFE_URL_CHARACTERS, encodeURIComponent)
    .replace(/#(.*)/, (_, fragment) => `#${fragment.replaceAll('#', '%23')}`)
    .replace(ENCODED_IPV6_HOST, '$1[$2]');
  return encodedUrl.length > MAX_TARGET_LENGTH
    ? TARGET_TOO_LONG
    : createSuccess(encodedUrl);
}

export function normalizeWebUrl(input: string): Result<string> {
  const text = sanitizeText(input);
  const hasScheme = EXPLICIT_SCHEME.test(text);
  const url = URL.parse(hasScheme ? text : `https://${text}`);
  if (url === null) {
    return INVALID_WEB_URL;
  }
  if (url.protocol !== 'https:' && url.protocol !== 'http:') {
    return createFailure(
      `A website starts with https:// or http://, not ${url.protocol}`,
    );
  }
  const isEmailAddress = !hasScheme && url.username !== '';
  // The parser expands a number such as "5551234" or "192.168.1" to some IPv4 address.
  const isPartialAddress =
    /^[\d.]+$/.test(url.hostname) && !text.includes(url.hostname);
  // "https//example.org" and "https://https://example.org" parse with the host "https".
  const hasSchemeAsHost =
    /^https?$/.test(url.hostname) && url.pathname.startsWith('//');
  return isEmailAddress ||
    isPartialAddress ||
    hasSchemeAsHost ||
    !HOSTNAME.test(url.hostname)
    ? INVALID_WEB_URL
    : encodeUrl(url.href);
}

export function normalizeAppUrl(input: string): Result<string> {
  const [, typedScheme, path] = SCHEME_AND_PATH.exec(sanitizeText(input)) ?? [];
  if (typedScheme === undefined) {
    return createFailure(
      'A scheme starts with a letter and ends with ://, such as spotify://',
    );
  }
  const scheme = typedScheme.toLowerCase();
  if (FORBIDDEN_SCHEMES.includes(scheme)) {
    return createFailure(`${scheme}:// links can’t be used to open an app.`);
  }
  return encodeUrl(`${scheme}://${path}`);
}

export function normalizeAutomationName(input: string): Result<string> {
  const name = sanitizeText(input);
  if (name === '') {
    return createFailure('Enter the name of the shortcut.');
  }
  return encodeURIComponent(name).length > MAX_TARGET_LENGTH
    ? TARGET_TOO_LONG
    : createSuccess(name);
}

export function buildAutomationUrl(automationName: string): string {
  return `shortcuts://run-shortcut?name=${encodeURIComponent(automationName)}`;
}

/** `activityName` tells apart the launcher activities of a package that has several. */
export function buildAndroidAppUrl(
  packageName: string,
  activityName?: string,
): string {
  return `android-app://${packageName}${
    activityName ? `/${activityName}` : ''
  }`;
}

export function isAndroidAppUrl(url: string): boolean {
  return url.startsWith(buildAndroidAppUrl(''));
}

/** Returns the host of a normalized web URL, without "www.". */
export function getDisplayHost(webUrl: string): string {
  const host = new URL(webUrl).hostname.replace(/^www\./, '');
  try {
    return toUnicode(host);
  } catch {
    // The URL parser accepts labels such as "xn--0" that are not valid Punycode.
    return host;
  }
}

/** Returns the valid candidates among "<name>://" and "<name>app://". */
export function guessSchemes(appName: string): string[] {
  const stem = toSearchText(appName).replace(/[^a-z0-9+.-]/g, '');
  if (stem === '') {
    return [];
  }
  return [`${stem}://`, `${stem}app://`].filter(
    candidate => normalizeAppUrl(candidate).ok,
  );
}

export function getOpenFailureMessage(platform: PlatformName): string {
  const alternative =
    platform === 'ios' ? 'an automation' : 'pick an installed app';
  return `Couldn't open this app — try Guess scheme or ${alternative}`;
}
