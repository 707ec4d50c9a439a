import fs from 'node:fs';
import path from 'node:path';
import { createFont } from 'fonteditor-core';
import { LABEL_FONT_SIZE } from '../../constants/widgetSizes';
import type { CatalogApp } from '../../types/catalog';
import { getContrastRatio } from '../icons/color';
import { findLogo } from '../icons/logos';
import { isSymbolName, parseSymbol } from '../icons/symbols';
import { CATALOG_APPS } from './catalog';

const THIRD_PARTY_APPS = CATALOG_APPS.filter(
  app => !['Built in', 'By Apple'].includes(app.category),
);
const FIRST_100_APPS = THIRD_PARTY_APPS.slice(0, 100);
const MATERIAL_BRAND_SYMBOL = /^(microsoft-.*|linkedin|slack|hulu|minecraft)$/;
/** A cell of 80.5 pt, less the label's padding. */
const MEDIUM_LABEL_WIDTH = 76.5;
const LABEL_FONT = createFont(
  Uint8Array.from(
    fs.readFileSync(
      path.join(__dirname, '../../assets/fonts/Inter-Regular.ttf'),
    ),
  ).buffer,
  { type: 'ttf' },
).get();

/** Returns the width of `title` in points, without kerning. */
function measureLabel(title: string): number {
  const { cmap, glyf, head } = LABEL_FONT;
  const advance = [...title].reduce(
    (sum, character) => sum + glyf[cmap[character.codePointAt(0)]].advanceWidth,
    0,
  );
  return (advance / head.unitsPerEm) * LABEL_FONT_SIZE;
}

function hasLogo({ symbol }: CatalogApp): boolean {
  return (
    parseSymbol(symbol).type === 'logo' || MATERIAL_BRAND_SYMBOL.test(symbol)
  );
}

function hasValidSymbol({ name, symbol }: CatalogApp): boolean {
  const parsed = parseSymbol(symbol);
  switch (parsed.type) {
    case 'logo':
      return findLogo(parsed.slug) !== undefined;
    case 'symbol':
      return isSymbolName(parsed.name);
    case 'text':
      return parsed.text !== '' && name.startsWith(parsed.text);
  }
}

test("every symbol is a bundled logo, a glyph of the icon font or the app's initial", () => {
  expect(CATALOG_APPS.filter(app => !hasValidSymbol(app))).toEqual([]);
});

test('at least 85 of the first 100 third-party apps have their logo', () => {
  expect(FIRST_100_APPS.filter(hasLogo).length).toBeGreaterThanOrEqual(85);
});

test('at least 200 third-party apps have their logo', () => {
  expect(THIRD_PARTY_APPS.filter(hasLogo).length).toBeGreaterThanOrEqual(200);
});

test('no two of the first 100 third-party apps share a symbol', () => {
  expect(new Set(FIRST_100_APPS.map(app => app.symbol)).size).toBe(100);
});

test('every symbol has a contrast of 3:1 with both background colors', () => {
  const lowContrastApps = CATALOG_APPS.filter(({ symbolColor, background }) =>
    background.colors.some(color => getContrastRatio(symbolColor, color) < 3),
  );
  expect(lowContrastApps).toEqual([]);
});

test('every title fits a label of a Medium widget with 4 columns', () => {
  const wideApps = CATALOG_APPS.filter(
    app => measureLabel(app.title) > MEDIUM_LABEL_WIDTH,
  );
  expect(wideApps.map(app => app.title)).toEqual([]);
});

test.each([
  ['Google Maps', 'Maps'],
  ['Google Chrome', 'Chrome'],
  ['Microsoft Teams', 'Teams'],
  ['Spotify', 'Spotify'],
])('%s has the title %s', (name, title) => {
  expect(CATALOG_APPS.find(app => app.name === name)?.title).toBe(title);
});
