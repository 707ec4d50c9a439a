import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import symbolSynonyms from '../../assets/symbolSynonyms.json';
import { listLogos } from '../icons/logos';
import { isSymbolName } from '../icons/symbols';
import { CATALOG_APPS } from '../items/catalog';
import {
  listLogoSymbols,
  searchSymbols,
  SYMBOL_CATEGORIES,
} from './symbolSearch';

const LOGO_SYMBOLS = listLogos().map(({ slug }) => `logo:${slug}`);

test('a blank query returns each symbol and each logo once', () => {
  expect(searchSymbols('').sort()).toEqual(
    [...Object.keys(glyphMap), ...LOGO_SYMBOLS].sort(),
  );
});

test("listLogoSymbols starts with the catalog's logos, most popular first", () => {
  const catalogLogos = [...new Set(CATALOG_APPS.map(app => app.symbol))].filter(
    symbol => LOGO_SYMBOLS.includes(symbol),
  );
  expect(listLogoSymbols().slice(0, catalogLogos.length)).toEqual(catalogLogos);
});

test.each([
  ['mail', 'email'],
  ['settings', 'cog'],
  ['trash', 'delete'],
  ['home', 'home'],
  ['left arrow', 'arrow-left'],
  ['zodiac-leo', 'zodiac-leo'],
  ['calender', 'calendar'],
  ['spotify', 'logo:spotify'],
  ['chatgpt', 'logo:openai'],
  ['grafana', 'logo:grafana'],
])('%p finds %s first', (query, symbol) => {
  expect(searchSymbols(query)[0]).toBe(symbol);
});

test("an alias from the icon set's metadata finds its symbol", () => {
  expect(searchSymbols('garbage')).toContain('trash-can');
});

test('every symbol with synonyms exists in the font', () => {
  const symbols = Object.keys(symbolSynonyms);
  expect(symbols.filter(symbol => !isSymbolName(symbol))).toEqual([]);
});

test('the first category is Popular', () => {
  expect(SYMBOL_CATEGORIES[0]?.name).toBe('Popular');
});

test('every categorized symbol exists in the font', () => {
  const symbols = SYMBOL_CATEGORIES.flatMap(category => category.symbols);
  expect(symbols.filter(symbol => !isSymbolName(symbol))).toEqual([]);
});

test('no category repeats a symbol', () => {
  const categoriesWithRepeats = SYMBOL_CATEGORIES.filter(
    ({ symbols }) => new Set(symbols).size < symbols.length,
  );
  expect(categoriesWithRepeats).toEqual([]);
});
