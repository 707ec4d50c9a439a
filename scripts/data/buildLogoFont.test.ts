import fs from 'node:fs';
import path from 'node:path';
import { createFont } from 'fonteditor-core';
import { listLogos } from '../../src/domain/icons/logos';
import { buildLogoFont } from './buildLogoFont';

function parseFont(bytes: Uint8Array) {
  return createFont(Uint8Array.from(bytes).buffer, { type: 'ttf' }).get();
}

function buildGlyph(svgPath: string) {
  return parseFont(buildLogoFont([{ svgPath, codePoint: 0xe000 }])).glyf[1];
}

describe('the bundled font', () => {
  const font = parseFont(
    fs.readFileSync(
      path.join(__dirname, '../../src/assets/fonts/PegboardLogos.ttf'),
    ),
  );

  test('has an outline for every logo of the index', () => {
    const missingLogos = listLogos().filter(
      ({ codePoint }) =>
        !font.glyf[font.cmap[codePoint] ?? -1]?.contours.length,
    );
    expect(missingLogos).toEqual([]);
  });

  test('has the name by which the app and the widgets load it', () => {
    expect(font.name).toMatchObject({
      fontFamily: 'PegboardLogos',
      postScriptName: 'PegboardLogos',
    });
  });

  test('has the em square as its line box in every metrics table', () => {
    expect(font).toMatchObject({
      head: { unitsPerEm: 1024 },
      hhea: { ascent: 896, descent: -128, lineGap: 0 },
      'OS/2': {
        sTypoAscender: 896,
        sTypoDescender: -128,
        sTypoLineGap: 0,
        usWinAscent: 896,
        usWinDescent: 128,
      },
    });
  });

  test('advances every glyph by one em', () => {
    const advances = new Set(font.glyf.map(glyph => glyph.advanceWidth));
    expect([...advances]).toEqual([1024]);
  });
});

describe('buildLogoFont', () => {
  test('a wide logo fills the width of the em square and is centered', () => {
    expect(buildGlyph('M10 10h40v10h-40z')).toMatchObject({
      xMin: 0,
      xMax: 1024,
      yMin: 256,
      yMax: 512,
    });
  });

  test('a square logo is reduced to 0.9 em', () => {
    expect(buildGlyph('M0 0h24v24H0z')).toMatchObject({ xMin: 51, xMax: 973 });
  });
});
