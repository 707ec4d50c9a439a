import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import symbolCategories from '../../assets/symbolCategories.json';
import symbolKeywords from '../../assets/symbolKeywords.json';
import symbolSynonyms from '../../assets/symbolSynonyms.json';
import type { SymbolName } from '../icons/symbols';
import { createSearch, type SearchDocument } from './searchIndex';

interface SymbolCategory {
  name: string;
  symbols: readonly SymbolName[];
}

/** Space-separated words for each symbol. */
type WordsBySymbol = Partial<Record<SymbolName, string>>;

export const SYMBOL_CATEGORIES = symbolCategories as readonly SymbolCategory[];

/** Everyday words that rank like the symbol's own name, such as "mail" for "email". */
const SYNONYMS: WordsBySymbol = symbolSynonyms;
const KEYWORDS: WordsBySymbol = symbolKeywords;

/** Returns the categorized symbols, then the others with base symbols before their variants. */
function getSymbolsByPopularity(): SymbolName[] {
  const symbolsByLength: SymbolName[][] = [];
  for (const symbol of Object.keys(glyphMap) as SymbolName[]) {
    (symbolsByLength[symbol.length] ??= []).push(symbol);
  }
  const categorizedSymbols = SYMBOL_CATEGORIES.flatMap(
    ({ symbols }) => symbols,
  );
  return [...new Set(categorizedSymbols.concat(symbolsByLength.flat()))];
}

export function createSymbolDocuments(): SearchDocument<SymbolName>[] {
  return getSymbolsByPopularity().map(symbol => {
    const synonyms = SYNONYMS[symbol]?.split(' ') ?? [];
    const keywords = KEYWORDS[symbol];
    return {
      value: symbol,
      names: [symbol, ...synonyms],
      keywords: keywords === undefined ? [] : [keywords],
    };
  });
}

/** Searches the whole icon font. A blank query returns every symbol. */
export const searchSymbols: (query: string) => SymbolName[] = createSearch(
  createSymbolDocuments,
);
