const LEADING_PUNCTUATION = /^[\s([{<"'`‘’“”„‚«»‹›（「『【]+/;
const TRAILING_PUNCTUATION =
  /[\s)\]}>"'`‘’“”«»‹›）」』】.,;:!?…。、，；：！？،]/;
const OPENER_BY_CLOSER: Partial<Record<string, string>> = {
  ')': '(',
  ']': '[',
  '}': '{',
  '>': '<',
  '）': '（',
  '"': '"',
  "'": "'",
};

function countOccurrences(text: string, character: string): number {
  return text.split(character).length - 1;
}

/** Returns whether `closer`, placed after `text`, closes a bracket or a quote that is open in it. */
function closesPair(text: string, closer: string): boolean {
  const opener = OPENER_BY_CLOSER[closer];
  if (opener === undefined) {
    return false;
  }
  const openerCount = countOccurrences(text, opener);
  return opener === closer
    ? openerCount % 2 === 1
    : openerCount > countOccurrences(text, closer);
}

/** A closer whose opener is in `text` stays, as in "example.org/Mercury_(planet)". */
export function trimTrailingPunctuation(text: string): string {
  let end = text.length;
  while (
    TRAILING_PUNCTUATION.test(text.charAt(end - 1)) &&
    !closesPair(text.slice(0, end - 1), text.charAt(end - 1))
  ) {
    end--;
  }
  return text.slice(0, end);
}

/** Removes the quotes, brackets and sentence punctuation that were copied with a link, a number or an address. */
export function trimPunctuation(text: string): string {
  return trimTrailingPunctuation(text.replace(LEADING_PUNCTUATION, ''));
}
