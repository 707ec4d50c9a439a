import { createFailure } from '../../../utils/result';
import { removeInvisibleMarks, sanitizeText } from '../../../utils/text';
import { createTargetNormalizer } from './targetInput';
import { checkEncodedLength, decodeUrlComponent } from './urlEncoding';

const MAILTO_URL = /^mailto:(?:\/\/)?([^?]*)/i;
/** The form "Anna Lee <anna@example.org>", in which mail apps copy an address. */
const NAMED_ADDRESS = /^[^<>@]*<([^<>]*)>$/;
const TRAILING_SEPARATOR = /[.,;]$/;
/** Dot-separated parts without the characters that RFC 5322 allows only inside quotes. */
const LOCAL_PART = /^[^\s"(),.:;<>[\\\]]+(?:\.[^\s"(),.:;<>[\\\]]+)*$/;
/** Two labels or more, without ASCII punctuation other than "-". */
const DOMAIN = /^[^\s!-,./:-@[-`{-~]+(?:\.[^\s!-,./:-@[-`{-~]+)+$/;

/** Returns the address inside a mailto: link or angle brackets, or else `text` itself. */
function unwrapAddress(text: string): string {
  const linkAddress = MAILTO_URL.exec(text)?.[1];
  const plainText = removeInvisibleMarks(
    linkAddress === undefined ? text : decodeUrlComponent(linkAddress),
  ).replace(TRAILING_SEPARATOR, '');
  return sanitizeText(NAMED_ADDRESS.exec(plainText)?.[1] ?? plainText);
}

export const normalizeEmailAddress = createTargetNormalizer(text => {
  const address = unwrapAddress(text);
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
  if (!LOCAL_PART.test(localPart)) {
    return createFailure('Check the part before the @.');
  }
  return DOMAIN.test(domain)
    ? checkEncodedLength(`${localPart}@${domain.toLowerCase()}`)
    : createFailure('After the @ comes a domain, such as example.org.');
});

export function buildEmailUrl(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}
