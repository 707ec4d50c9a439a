import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import symbolCategories from '../../assets/symbolCategories.json';
import symbolKeywords from '../../assets/symbolKeywords.json';
import symbolSynonyms from '../../assets/symbolSynonyms.json';
import { listLogos } from '../icons/logos';
import { createLogoSymbol, type SymbolName } from '../icons/symbols';
import { CATALOG_APPS } from '../items/catalog';
import { createSearch, type SearchDocument } from './searchIndex';

interface SymbolCategory {
  name: string;
  symbols: readonly SymbolName[];
}

/** Space-separated words for each symbol. */
type WordsBySymbol = Partial<Record<SymbolName, string>>;

export const SYMBOL_CATEGORIES = symbolCategories as readonly SymbolCategory[];

/** Synonyms that rank like the symbol's own name, such as "mail" for "email". */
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

function createIconDocuments(): SearchDocument<string>[] {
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

/** Returns the logos of catalog apps, most popular first, and the other logos in slug order. */
function createLogoDocuments(): {
  catalogLogos: SearchDocument<string>[];
  otherLogos: SearchDocument<string>[];
} {
  const documentBySymbol = new Map(
    listLogos().map(({ slug, title }) => {
      const value = createLogoSymbol(slug);
      return [value, { value, names: [title], keywords: [] }];
    }),
  );
  const catalogLogos = new Set<SearchDocument<string>>();
  for (const app of CATALOG_APPS) {
    const document = documentBySymbol.get(app.symbol);
    if (document) {
      document.names.push(app.name);
      catalogLogos.add(document);
    }
  }
  return {
    catalogLogos: [...catalogLogos],
    otherLogos: [...documentBySymbol.values()].filter(
      document => !catalogLogos.has(document),
    ),
  };
}

/** Among equal matches, the popular symbols rank first, then the catalog's brands. */
export function createSymbolDocuments(): SearchDocument<string>[] {
  const icons = createIconDocuments();
  const popularIcons = icons.splice(0, SYMBOL_CATEGORIES[0]?.symbols.length);
  const { catalogLogos, otherLogos } = createLogoDocuments();
  return popularIcons.concat(catalogLogos, icons, otherLogos);
}

/** Searches the icon font and the logos. A blank query returns every symbol. */
export const searchSymbols = createSearch(createSymbolDocuments);

/** Returns every `logo:` symbol, those of catalog apps first. */
export function listLogoSymbols(): string[] {
  const { catalogLogos, otherLogos } = createLogoDocuments();
  return catalogLogos.concat(otherLogos).map(({ value }) => value);
}
