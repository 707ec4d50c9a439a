import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { MAX_SYMBOL_LENGTH } from '../../constants/limits';
import type { Result } from '../../types/result';
import { createFailure, createSuccess } from '../../utils/result';
import { sanitizeText, splitGraphemes } from '../../utils/text';
import { findLogo } from './logos';

export type SymbolName = keyof typeof glyphMap;

/** What an icon draws: `text` if that is not null, and otherwise a glyph of one of the two fonts. */
export interface Glyph {
  glyphFont: 'symbols' | 'logos';
  codePoint: number;
  text: string | null;
}

type ParsedSymbol =
  | { type: 'symbol'; name: string }
  | { type: 'logo'; slug: string }
  | { type: 'text'; text: string };

const FALLBACK_SYMBOL: SymbolName = 'shape';
const LOGO_PREFIX = 'logo:';
const TEXT_PREFIX = 'text:';
const MAX_TEXT_LENGTH = 2;
/** Blank characters, and ASCII, general and CJK punctuation. */
const NON_INITIAL =
  /^[\s\u3164!-/:-@[-`{-~¡¿«»·\u2000-\u206F\u3008-\u3011！-／]/;
const EMOJI = /[\p{Emoji_Presentation}\uFE0F]/u;

export function parseSymbol(symbol: string): ParsedSymbol {
  if (symbol.startsWith(LOGO_PREFIX)) {
    return { type: 'logo', slug: symbol.slice(LOGO_PREFIX.length) };
  }
  return symbol.startsWith(TEXT_PREFIX)
    ? { type: 'text', text: symbol.slice(TEXT_PREFIX.length) }
    : { type: 'symbol', name: symbol };
}

export function createLogoSymbol(slug: string): string {
  return LOGO_PREFIX + slug;
}

function createTextSymbol(text: string): string {
  return TEXT_PREFIX + text;
}

/** Accepts one or two characters, or one emoji. The value is the `text:` symbol. */
export function normalizeTextSymbol(input: string): Result<string> {
  const text = sanitizeText(input);
  const symbol = createTextSymbol(text);
  const graphemeCount = splitGraphemes(text).length;
  if (graphemeCount === 0) {
    return createFailure('Enter one or two characters, or one emoji.');
  }
  if (graphemeCount > 1 && EMOJI.test(text)) {
    return createFailure('An emoji fills the icon. Keep one, on its own.');
  }
  return graphemeCount > MAX_TEXT_LENGTH || symbol.length > MAX_SYMBOL_LENGTH
    ? createFailure('Only two characters fit on an icon.')
    : createSuccess(symbol);
}

/** Returns the first letter, digit or emoji of `title` as a symbol. */
export function createInitialSymbol(title: string): string {
  const initial = splitGraphemes(title).find(
    grapheme => !NON_INITIAL.test(grapheme),
  );
  return initial === undefined
    ? FALLBACK_SYMBOL
    : createTextSymbol(initial.toUpperCase());
}

export function isSymbolName(symbol: string): symbol is SymbolName {
  return Object.hasOwn(glyphMap, symbol);
}

function createSymbolGlyph(name: string): Glyph {
  return {
    glyphFont: 'symbols',
    codePoint: glyphMap[isSymbolName(name) ? name : FALLBACK_SYMBOL],
    text: null,
  };
}

/** A restored backup can hold any symbol. An unknown logo shows the initial of `title`. */
export function resolveGlyph(symbol: string, title: string): Glyph {
  const parsed = parseSymbol(symbol);
  switch (parsed.type) {
    case 'symbol':
      return createSymbolGlyph(parsed.name);
    case 'text': {
      const graphemes = splitGraphemes(sanitizeText(parsed.text));
      return {
        ...createSymbolGlyph(FALLBACK_SYMBOL),
        text: graphemes.slice(0, MAX_TEXT_LENGTH).join('') || null,
      };
    }
    case 'logo': {
      const logo = findLogo(parsed.slug);
      return logo
        ? { glyphFont: 'logos', codePoint: logo.codePoint, text: null }
        : resolveGlyph(createInitialSymbol(title), title);
    }
  }
}

/** Returns the name that screen readers give to `symbol`. */
export function getSymbolLabel(symbol: string): string {
  const parsed = parseSymbol(symbol);
  switch (parsed.type) {
    case 'symbol':
      return parsed.name.replaceAll('-', ' ');
    case 'text':
      return parsed.text;
    case 'logo':
      return `${findLogo(parsed.slug)?.title ?? 'Unknown'} logo`;
  }
}
