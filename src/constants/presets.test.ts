import { getContrastRatio } from '../domain/icons/color';
import { STYLE_PRESETS } from './presets';

test('there are at least 24 presets, with unique IDs', () => {
  expect(STYLE_PRESETS.length).toBeGreaterThanOrEqual(24);
  expect(new Set(STYLE_PRESETS.map(preset => preset.id)).size).toBe(
    STYLE_PRESETS.length,
  );
});

test('the presets include every type of background', () => {
  expect(new Set(STYLE_PRESETS.map(preset => preset.background.type))).toEqual(
    new Set(['solid', 'gradient', 'none']),
  );
});

test.each(STYLE_PRESETS)(
  'the symbol of $name has a contrast of 3:1 with every background color',
  ({ symbolColor, background }) => {
    const ratios = background.colors.map(color =>
      getContrastRatio(symbolColor, color),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(3);
  },
);
