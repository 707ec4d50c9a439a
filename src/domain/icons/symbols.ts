import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

export type SymbolName = keyof typeof glyphMap;

const FALLBACK_SYMBOL: SymbolName = 'shape';

export function isSymbolName(symbol: string): symbol is SymbolName {
  return Object.hasOwn(glyphMap, symbol);
}

/** A restored backup can name a symbol that this font lacks; that resolves to a fallback. */
export function resolveSymbolName(symbol: string): SymbolName {
  return isSymbolName(symbol) ? symbol : FALLBACK_SYMBOL;
}

export function getGlyphCodePoint(symbol: string): number {
  return glyphMap[resolveSymbolName(symbol)];
}
