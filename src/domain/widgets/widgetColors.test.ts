import fc from 'fast-check';
import {
  BACKGROUND_SWATCHES,
  INITIAL_CUSTOM_BACKGROUND,
} from '../../constants/widgetBackgrounds';
import { getContrastRatio } from '../icons/color';
import { resolveWidgetColors } from './widgetColors';

function getMinLabelContrast(background) {
  const { labelColor } = resolveWidgetColors(background);
  return Math.min(
    ...background.colors.map(color => getContrastRatio(labelColor, color)),
  );
}

test.each([
  ...BACKGROUND_SWATCHES.filter(swatch => swatch.background.colors),
  { name: 'Custom', background: INITIAL_CUSTOM_BACKGROUND },
])('labels have a contrast of 4.5:1 on $name', ({ background }) => {
  expect(getMinLabelContrast(background)).toBeGreaterThanOrEqual(4.5);
});

test('labels have a contrast of 4.5:1 on any solid color', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9A-F]{6}$/), color => {
      expect(
        getMinLabelContrast({ type: 'solid', colors: [color], angle: 0 }),
      ).toBeGreaterThanOrEqual(4.5);
    }),
  );
});

test.each(['system', 'transparent'])(
  'the %s background publishes no color',
  type => {
    expect(resolveWidgetColors({ type })).toEqual({
      background: null,
      labelColor: null,
      isTransparent: type === 'transparent',
    });
  },
);
