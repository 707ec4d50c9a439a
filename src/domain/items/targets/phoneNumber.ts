import type { Result } from '../../../types/result';
import { createFailure } from '../../../utils/result';
import { convertFullWidth, removeInvisibleMarks } from '../../../utils/text';
import { trimPunctuation } from './punctuation';
import { createTargetNormalizer } from './targetInput';
import { checkEncodedLength, decodeUrlComponent } from './urlEncoding';

/** The number of a link, without the text that "sms:" can carry after "?" or "&". */
const PHONE_URL = /^(?:tel|sms):(?:\/\/)?([^?&]*)/i;
const DECIMAL_DIGIT = /\p{Nd}/u;
/** Also the dashes, dots and joiners of other scripts, and the long vowel mark that Japanese keyboards type for "-". */
const SEPARATORS =
  /[\s().\-·•\u200C\u200D\u2010-\u2015\u2212\u30FB\u30FC\uFF70]/g;
/** A comma pauses the dialer, and a semicolon makes it wait for a tap. */
const DIAL_PAUSE = /[,;]/;
/** "555 0100 ext. 12", "555 0100 x12" and "555 0100 (12)". */
const EXTENSION = /\d[\s,;(]*(?:ext|x)[a-z.:=\s]*\d|\d\s*\(\d+\)$/i;
/** Lines or table cells that each have digits. */
const SEVERAL_LINES = /\d[^\d\t\n\r]*[\t\n\r]\D*\d/;

/** "+44 (0)20" and "+44 (020)": the trunk prefix, which is dialed only inside the country. */
const OPTIONAL_TRUNK_PREFIX = /^(\(?(?:\+|00|011)\s?(\d{1,3})\)?[\s.-]*)\(\s?0/;
/** Calling codes of the countries, such as Italy, whose leading 0 is part of the number. */
const CODES_WITH_LEADING_ZERO = ['39', '225', '229', '241', '242', '378'];
/** "030/123456" and "+49 30/123456". After more digits, a slash separates two numbers. */
const AREA_CODE_SLASH = /^([+0](?:\s?\)?\s?\d){1,5}\)?\s?)\//;
/** "555 0100, 555 0101". As many digits after a pause are unformatted, or end with "#". */
const LISTED_NUMBER = /[,;](?=\d*[\s().-])(?:[\s().-]*\d){7,}$/;
/** A "+" starts a number, which a service code such as "**21*+1555…#" can contain. */
const MISPLACED_PLUS = /[^*]\+/;

const INTERNATIONAL_PREFIX = /^(?:\+|00|011)/;
const MIN_DIGIT_COUNT = 2;
/** ITU-T E.164, after the international prefix. */
const MAX_INTERNATIONAL_DIGIT_COUNT = 15;
/** One digit less than two local numbers of seven digits. */
const MAX_NATIONAL_DIGIT_COUNT = 13;

const SEVERAL_NUMBERS = createFailure(
  'This looks like more than one number. Enter only one.',
);

/** Unicode encodes each script's digits as ten consecutive code points, from zero. Two such runs can be adjacent. */
function convertDigit(digit: string): string {
  const codePoint = digit.codePointAt(0)!;
  let offset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset++;
  }
  return String(offset % 10);
}

function convertToAscii(text: string): string {
  return [...convertFullWidth(text)]
    .map(character =>
      DECIMAL_DIGIT.test(character) ? convertDigit(character) : character,
    )
    .join('');
}

/** Returns the number as it was written, in ASCII and without a link's scheme. */
function unwrapNumber(text: string): string {
  const content = trimPunctuation(removeInvisibleMarks(text));
  const linkNumber = PHONE_URL.exec(content)?.[1];
  const number =
    linkNumber === undefined ? content : decodeUrlComponent(linkNumber);
  return convertToAscii(removeInvisibleMarks(number)).trim();
}

function resolveLocalNotation(number: string): string {
  return number
    .replace(OPTIONAL_TRUNK_PREFIX, (_, prefix, callingCode) =>
      CODES_WITH_LEADING_ZERO.includes(callingCode) ? `${prefix}0` : prefix,
    )
    .replace(AREA_CODE_SLASH, '$1');
}

/** A service code, such as "*21*5550100#", has no length limit. */
function hasTooManyDigits(dialedNumber: string): boolean {
  const digits = dialedNumber.replace(INTERNATIONAL_PREFIX, '');
  const maxDigitCount =
    digits === dialedNumber
      ? MAX_NATIONAL_DIGIT_COUNT
      : MAX_INTERNATIONAL_DIGIT_COUNT;
  return /^\d+$/.test(digits) && digits.length > maxDigitCount;
}

/** Removes only formatting. Any other character is refused, since removing it changes the number. */
function parsePhoneNumber(text: string, input: string): Result<string> {
  const writtenNumber = resolveLocalNotation(unwrapNumber(text));
  const number = trimPunctuation(writtenNumber.replace(SEPARATORS, ''));
  const [dialedNumber = ''] = number.split(DIAL_PAUSE);
  if (EXTENSION.test(writtenNumber)) {
    return createFailure(
      'To dial an extension, put a comma before it, as in 555 0100,12.',
    );
  }
  if (/[^\d+*#,;/]/.test(number)) {
    return createFailure(
      'A phone number has digits, and no letters or other signs.',
    );
  }
  if (/\d[\s.-]*\(0\)/.test(writtenNumber)) {
    return createFailure('Start with + and the country code, or remove (0).');
  }
  if (
    /\d[,;]*\+|\//.test(number) ||
    LISTED_NUMBER.test(writtenNumber) ||
    SEVERAL_LINES.test(convertToAscii(input)) ||
    hasTooManyDigits(dialedNumber)
  ) {
    return SEVERAL_NUMBERS;
  }
  return MISPLACED_PLUS.test(number) ||
    dialedNumber.replace(/\D/g, '').length < MIN_DIGIT_COUNT
    ? createFailure('Enter a phone number, such as +1 555 010 0123.')
    : checkEncodedLength(number);
}

export const normalizeCallNumber = createTargetNormalizer(parsePhoneNumber);

export const normalizeMessageNumber = createTargetNormalizer((text, input) => {
  const numberResult = parsePhoneNumber(text, input);
  return numberResult.ok && /[*#,;]/.test(numberResult.value)
    ? createFailure('A message goes to one number, without *, # or a pause.')
    : numberResult;
});

/** An unencoded "#" would start the URL's fragment. */
export function buildPhoneUrl(scheme: 'tel' | 'sms', number: string): string {
  return `${scheme}:${number.replaceAll('#', '%23')}`;
}
