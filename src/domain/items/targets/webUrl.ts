import { find as findLinks } from 'linkifyjs';
import { toUnicode } from 'punycode/';
import { URL } from 'whatwg-url-minimum';
import type { Result } from '../../../types/result';
import { createFailure, createSuccess } from '../../../utils/result';
import { removeInvisibleMarks, sanitizeText } from '../../../utils/text';
import { trimTrailingPunctuation } from './punctuation';
import { createTargetNormalizer } from './targetInput';
import { decodeUrlComponent, encodeUrl } from './urlEncoding';

/** Matches "mailto:" and "https:", but not a host with a port, such as "nas.local:5000". */
const EXPLICIT_SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d+(?:[/?#]|$))/i;
/** Also matches "tel:5550100", but not the labels in "Sale: …" and "Link:https://…". */
const NON_WEB_SCHEME =
  /^(?:tel:|sms:|(?!https?:)[a-z][a-z0-9+-]*:(?=[^\s\d])(?!https?:))/i;
/** A domain name or an IP address. The URL standard also allows punctuation, as in "example.org,". */
const HOSTNAME = /^(?:[\w-]+(?:\.[\w-]+)*\.?|\[.+\])$/;
/** A name such as "Amazon.com" or "notes.md", which beside a full link is not a second link. */
const BARE_DOMAIN = /^(?!www\.)[^/:]+$/i;
/** Captures the host and the path. A list shows many URLs, and the URL parser is slow. */
const STORED_URL_PARTS =
  /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?(\[.*?\]|[^/:?#]*)[^/?#]*([^?#]*).*$/;
/** What follows a link without a space: a quote, CJK punctuation, an emoji or the rest of a Markdown link. */
const LINK_END =
  /[`“”„«»、，！？；「」『』【】]|。(?![a-z])|\]\(|(?<=[a-z\d])\p{Extended_Pictographic}/u;
/** Chat apps mark bold, italic and struck text with one of these on each side. */
const EMPHASIS_MARKS = ['*', '_', '~'];
const REPEATED_LINK = /^(https?:\/\/\S+?)\1+$/i;
/** A link that was pasted directly after another. After "/", "=" or an escape, it is part of that one. */
const ADJACENT_LINK = /^([^?#]*?[a-z\d,;])(?<!%..)(?=https?:\/\/)/i;
const INVALID_WEB_URL = createFailure(
  'Enter a web address, such as example.org.',
);

/** A part of a text, and its offset in that text. */
interface TextRange {
  text: string;
  start: number;
}

export interface PastedLink {
  url: string;
  /** The link with the words after it, for a path with spaces: "example.org/Shared Documents". */
  extendedUrl: string | null;
}

function createSchemeFailure(protocol: string): Result<never> {
  return createFailure(
    `A website starts with https:// or http://, not ${protocol}`,
  );
}

/** Reads all of `text` as one URL. */
function parseWebUrl(text: string): Result<string> {
  const hasScheme = EXPLICIT_SCHEME.test(text);
  const url = URL.parse(hasScheme ? text : `https://${text}`);
  if (url === null) {
    return INVALID_WEB_URL;
  }
  if (url.protocol !== 'https:' && url.protocol !== 'http:') {
    return createSchemeFailure(url.protocol);
  }
  const { hostname } = url;
  const isEmailAddress = !hasScheme && url.username !== '';
  // The parser expands a number such as "5551234" or "192.168.1" to some IPv4 address.
  const isPartialAddress =
    /^[\d.]+$/.test(hostname) && !text.includes(hostname);
  // "https//example.org" and "https://https://example.org" parse with the host "https".
  const hasSchemeAsHost =
    /^https?$/.test(hostname) && url.pathname.startsWith('//');
  if (
    isEmailAddress ||
    isPartialAddress ||
    hasSchemeAsHost ||
    !HOSTNAME.test(hostname)
  ) {
    return INVALID_WEB_URL;
  }
  const isSingleWord =
    !hasScheme && /^[\w-]+\.?$/.test(hostname) && !/^[^/]*:\d/.test(text);
  return isSingleWord
    ? createFailure(
        'Add the ending, such as .com or .org. For a site on your own network, start with http://',
      )
    : encodeUrl(url.href);
}

/** Returns the link at the start of `range`, without the punctuation that `text` has after it. */
function trimLink(text: string, range: TextRange): TextRange {
  const mark = text.charAt(range.start - 1);
  const [link = ''] = range.text.split(LINK_END, 1);
  const markIndex = EMPHASIS_MARKS.includes(mark)
    ? link.search(`[${mark}]+$`)
    : -1;
  return {
    text: trimTrailingPunctuation(
      markIndex === -1 ? link : link.slice(0, markIndex),
    ),
    start: range.start,
  };
}

/** Alone, a path keeps a final ".", "!" or "?", as in "example.org/wiki/Apple_Inc." from an address bar. */
function trimLoneLink(text: string): TextRange {
  const wholeText = { text, start: 0 };
  const link = trimLink(text, wholeText);
  const hasPath = /[^/]\/[^/]/.test(link.text);
  return hasPath && /^[.!?]+$/.test(text.slice(link.text.length))
    ? wholeText
    : link;
}

function listLinks(text: string): TextRange[] {
  // A link in the query of another link, as in "app://open?url=https://…", is part of that one.
  const links = findLinks(text, 'url')
    .filter(({ start }) => !/:\/\/\S*$/.test(text.slice(0, start)))
    .map(({ value, start }) => ({ text: value, start }));
  // Without a scheme, linkify knows only public domains, and misses "nas.local:5000".
  const [firstWord = ''] = text.split(/\s/, 1);
  const startsWithUnknownLink =
    !links.some(({ start }) => start < firstWord.length) &&
    parseWebUrl(firstWord).ok &&
    !BARE_DOMAIN.test(firstWord);
  return (
    startsWithUnknownLink ? [{ text: firstWord, start: 0 }, ...links] : links
  ).map(range => trimLink(text, range));
}

/** Returns the one link in `text`. Text that has no link is returned whole, for `parseWebUrl` to refuse. */
function findSingleLink(text: string): Result<TextRange> {
  const wholeText = { text, start: 0 };
  if (!/\s/.test(text) && parseWebUrl(text).ok) {
    return createSuccess(trimLoneLink(text));
  }
  if (NON_WEB_SCHEME.test(text) && !/\shttps?:\/\//i.test(text)) {
    return createSchemeFailure(`${text.split(':', 1)[0]}:`.toLowerCase());
  }
  const links = listLinks(text);
  const fullLinks = links.filter(link => !BARE_DOMAIN.test(link.text));
  const candidates = fullLinks.length > 0 ? fullLinks : links;
  const [link = wholeText] = candidates;
  return candidates.some(candidate => candidate.text !== link.text)
    ? createFailure('This has several links. Keep only the one to open.')
    : createSuccess(link);
}

function prepareText(text: string): string {
  return removeInvisibleMarks(text)
    .replace(REPEATED_LINK, '$1')
    .replace(ADJACENT_LINK, '$1 ');
}

export const normalizeWebUrl = createTargetNormalizer(text => {
  const linkResult = findSingleLink(prepareText(text));
  return linkResult.ok ? parseWebUrl(linkResult.value.text) : linkResult;
});

/** Returns the link that `normalizeWebUrl` takes from other text, or null when `input` has no other text. */
export function findPastedLink(input: string): PastedLink | null {
  const text = prepareText(sanitizeText(input));
  const linkResult = findSingleLink(text);
  if (!linkResult.ok || linkResult.value.text === text) {
    return null;
  }
  const link = linkResult.value;
  const extendedText = trimTrailingPunctuation(text.slice(link.start));
  const urlResult = parseWebUrl(link.text);
  const extendedResult = parseWebUrl(extendedText);
  const isExtensible = extendedResult.ok && extendedText !== link.text;
  return urlResult.ok
    ? {
        url: urlResult.value,
        extendedUrl: isExtensible ? extendedResult.value : null,
      }
    : null;
}

/** Returns the host of a stored web URL, without "www.". */
export function getDisplayHost(webUrl: string): string {
  const host = webUrl.replace(STORED_URL_PARTS, '$1');
  try {
    return toUnicode(host);
  } catch {
    // The URL parser accepts labels such as "xn--0" that are not valid Punycode.
    return host;
  }
}

/** Returns the host and the decoded path of a stored web URL. */
export function getDisplayUrl(webUrl: string): string {
  const path = webUrl.replace(STORED_URL_PARTS, '$2').replace(/\/$/, '');
  return getDisplayHost(webUrl) + decodeUrlComponent(path);
}
