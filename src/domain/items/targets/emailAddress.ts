import { createFailure } from '../../../utils/result';
import {
  convertFullWidth,
  removeInvisibleMarks,
  sanitizeText,
} from '../../../utils/text';
import { trimPunctuation } from './punctuation';
import { createTargetNormalizer } from './targetInput';
import { checkEncodedLength, decodeUrlComponent } from './urlEncoding';

const MAILTO_URL = /^mailto:(?:\/\/)?([^?]*)/i;
/** The forms in which mail apps copy an address: "Anna <anna@example.org>", "Anna [mailto:…]". */
const BRACKETED_ADDRESS = /[<([]([^<>()[\]@]*@[^<>()[\]]*)[>)\]]\W*$/;
/** Dot-separated parts without the characters that RFC 5322 allows only inside quotes. */
const LOCAL_PART = /^[^\s"(),.:;<>[\\\]]+(?:\.[^\s"(),.:;<>[\\\]]+)*$/;
/** Two labels or more, without ASCII punctuation other than "-". */
const DOMAIN = /^[^\s!-,./:-@[-`{-~]+(?:\.[^\s!-,./:-@[-`{-~]+)+$/;
/** Non-ASCII punctuation, symbols and emoji. An international address has only letters and digits. */
const NON_ASCII_SYMBOL =
  /[\u00A1-\u00BF\u2000-\u2BFF\u3001-\u3004\u3008-\u3020\u{1F000}-\u{1FAFF}]/u;

/** Returns the address of a mailto: link, or else `text` without the punctuation around it. */
function readAddress(text: string): string {
  const content = trimPunctuation(text);
  const linkAddress = MAILTO_URL.exec(content)?.[1];
  const address =
    linkAddress === undefined ? content : decodeUrlComponent(linkAddress);
  // Word processors turn the apostrophe of "o'neil" into a typographic one.
  return sanitizeText(removeInvisibleMarks(address)).replaceAll('’', "'");
}

/** Returns the bracketed address, unless the name before it holds another address. */
function unwrapAddress(text: string): string {
  const [brackets = '', content = ''] = BRACKETED_ADDRESS.exec(text) ?? [];
  const address = readAddress(content);
  const name = text.replace(brackets, '').replace(address, '');
  return name.includes('@') || address === '' ? readAddress(text) : address;
}

export const normalizeEmailAddress = createTargetNormalizer(text => {
  const address = unwrapAddress(convertFullWidth(text));
  const [localPart = '', domain, ...otherParts] = address.split('@');
  if (otherParts.length > 0) {
    return createFailure('This has more than one @. Enter one address.');
  }
  if (domain === undefined) {
    return createFailure('Enter an email address, such as name@example.org.');
  }
  if (/\s/.test(address)) {
    return createFailure('An email address has no spaces.');
  }
  if (!LOCAL_PART.test(localPart) || NON_ASCII_SYMBOL.test(localPart)) {
    return createFailure('Check the part before the @.');
  }
  return DOMAIN.test(domain) && !NON_ASCII_SYMBOL.test(domain)
    ? checkEncodedLength(`${localPart}@${domain.toLowerCase()}`)
    : createFailure('After the @ comes a domain, such as example.org.');
});

export function buildEmailUrl(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}
