import { LOGO_INDEX } from '../../assets/logoIndex';

export interface Logo {
  slug: string;
  title: string;
  /** The brand's color, as #RRGGBB. */
  color: string;
  /** The glyph in PegboardLogos.ttf. It is the same in every release. */
  codePoint: number;
}

/**
 * LOGO_INDEX is one string, which costs nothing to load, with a line for each logo in slug order:
 * the slug, a space, 4 hex digits of code point, 6 of color, and the percent-encoded title. An
 * empty title stands for the capitalized slug.
 */
function parseLine(line: string): Logo {
  const separatorIndex = line.indexOf(' ');
  const slug = line.slice(0, separatorIndex);
  const fields = line.slice(separatorIndex + 1);
  return {
    slug,
    title:
      decodeURIComponent(fields.slice(10)) ||
      slug.charAt(0).toUpperCase() + slug.slice(1),
    color: `#${fields.slice(4, 10)}`,
    codePoint: parseInt(fields.slice(0, 4), 16),
  };
}

/** A binary search of the index text, so that drawing a tile parses one line. */
export function findLogo(slug: string): Logo | undefined {
  let start = 0;
  let end = LOGO_INDEX.length;
  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    const lineStart = LOGO_INDEX.lastIndexOf('\n', middle - 1) + 1;
    const lineEnd = LOGO_INDEX.indexOf('\n', lineStart);
    const lineSlug = LOGO_INDEX.slice(
      lineStart,
      LOGO_INDEX.indexOf(' ', lineStart),
    );
    if (lineSlug === slug) {
      return parseLine(LOGO_INDEX.slice(lineStart, lineEnd));
    }
    if (lineSlug < slug) {
      start = lineEnd + 1;
    } else {
      end = lineStart;
    }
  }
  return undefined;
}

/** Parses the whole index on each call. The logos are in slug order. */
export function listLogos(): Logo[] {
  return LOGO_INDEX.trimEnd().split('\n').map(parseLine);
}
