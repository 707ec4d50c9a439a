import { getContrastRatio } from '../domain/icons/color';
import { COLORS_BY_APPEARANCE } from './theme';

const NEUTRAL_SURFACES = [
  'background',
  'surface',
  'surfaceVariant',
  'widgetBackground',
  'board',
];
const CONTAINER_SURFACES = [
  'primaryContainer',
  'errorContainer',
  'warningContainer',
];

const SURFACES_BY_TEXT_COLOR = {
  onSurface: [...NEUTRAL_SURFACES, ...CONTAINER_SURFACES],
  onSurfaceVariant: [...NEUTRAL_SURFACES, ...CONTAINER_SURFACES],
  primary: [...NEUTRAL_SURFACES, ...CONTAINER_SURFACES],
  error: [...NEUTRAL_SURFACES, 'errorContainer', 'warningContainer'],
  warning: [...NEUTRAL_SURFACES, 'warningContainer'],
  onPrimary: ['primary'],
};

describe.each(Object.entries(COLORS_BY_APPEARANCE))(
  'the %s theme',
  (_appearance, colors) => {
    test.each(Object.entries(SURFACES_BY_TEXT_COLOR))(
      '%s text has a contrast of 4.5:1 on its surfaces',
      (textColor, surfaces) => {
        const failingSurfaces = surfaces.filter(
          surface => getContrastRatio(colors[textColor], colors[surface]) < 4.5,
        );
        expect(failingSurfaces).toEqual([]);
      },
    );
  },
);
