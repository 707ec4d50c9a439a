import { MAX_TITLE_LENGTH } from '../../constants/limits';
import type { Result } from '../../types/result';
import { createFailure, createSuccess } from '../../utils/result';
import { countCodePoints, sanitizeText } from '../../utils/text';

export function normalizeTitle(input: string): Result<string> {
  const title = sanitizeText(input);
  return countCodePoints(title) > MAX_TITLE_LENGTH
    ? createFailure(`Use ${MAX_TITLE_LENGTH} characters or fewer.`)
    : createSuccess(title);
}

/** Accepts three or six hexadecimal digits, with or without "#", in either case. */
export function normalizeHexColor(input: string): Result<string> {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(
    input.trim().toUpperCase(),
  )?.[1];
  if (digits === undefined) {
    return createFailure('Enter six digits from 0–9 and A–F, such as 2ED373.');
  }
  return createSuccess(
    `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`,
  );
}
