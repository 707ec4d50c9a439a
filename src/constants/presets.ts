import type { StylePreset } from '../types/catalog';
import type { IconColors } from '../types/icon';

const WHITE = '#FFFFFF';

function createPreset(
  id: string,
  name: string,
  symbolColor: string,
  ...colors: [string] | [string, string]
): StylePreset {
  const type = colors.length === 1 ? 'solid' : 'gradient';
  return {
    id,
    name,
    symbolColor,
    background: { type, colors, angle: 160 },
  };
}

export const DEFAULT_PRESET = createPreset(
  'carbon',
  'Carbon',
  '#2ED373',
  '#2A2A2D',
  '#151517',
);

/** Stands for the layout's own `customPreset`. */
export const CUSTOM_PRESET_ID = 'custom';

export const INITIAL_CUSTOM_PRESET: IconColors = {
  symbolColor: '#B04F2C',
  background: { type: 'solid', colors: ['#FFF8F3'], angle: 160 },
};

/** Draws symbols in the label color, with no tile. */
const PLAIN_PRESET: StylePreset = {
  id: 'plain',
  name: 'Plain',
  symbolColor: WHITE,
  background: { type: 'none', colors: ['#000000'], angle: 160 },
};

/** Layouts store a preset's ID, so a released ID never changes. */
export const STYLE_PRESETS: readonly StylePreset[] = [
  DEFAULT_PRESET,
  createPreset('ocean', 'Ocean', WHITE, '#2E93FA', '#0A5CE6'),
  createPreset('sunset', 'Sunset', WHITE, '#F2663C', '#DE3A5B'),
  createPreset('paper', 'Paper', '#111113', '#FFFFFF', '#D9DBE0'),
  PLAIN_PRESET,
  createPreset('violet', 'Violet', WHITE, '#9570FF', '#5B3BE0'),
  createPreset('forest', 'Forest', WHITE, '#1FA558', '#0B6B3A'),
  createPreset('honey', 'Honey', '#3A2A00', '#FFDD55', '#F7B500'),
  createPreset('berry', 'Berry', WHITE, '#F2507B', '#C2185B'),
  createPreset('lagoon', 'Lagoon', WHITE, '#0AA0A8', '#08698F'),
  createPreset('midnight', 'Midnight', WHITE, '#1F2A5A', '#0E1330'),
  createPreset('graphite', 'Graphite', WHITE, '#38383C', '#1C1C1F'),
  createPreset('ember', 'Ember', '#FFD9A0', '#B8380F', '#5E1208'),
  createPreset('aurora', 'Aurora', '#06281E', '#8CF5C0', '#5CC8F7'),
  createPreset('orchid', 'Orchid', WHITE, '#C957F2', '#8A24DB'),
  createPreset('peach', 'Peach', '#5C1F0B', '#FFD8BE', '#FFA98C'),
  createPreset('neon', 'Neon', '#FF6BD6', '#2B1147', '#120822'),
  createPreset('gold', 'Gold', '#F2CD72', '#33291A', '#17120A'),
  createPreset('glacier', 'Glacier', '#0B3C66', '#E6F6FF', '#A9D8F7'),
  createPreset('ink', 'Ink', WHITE, '#000000'),
  createPreset('snow', 'Snow', '#111113', '#FFFFFF'),
  createPreset('mint', 'Mint', '#04210F', '#2ED373'),
  createPreset('cobalt', 'Cobalt', WHITE, '#1F4FE0'),
  createPreset('tomato', 'Tomato', WHITE, '#E03A2F'),
  createPreset('lemon', 'Lemon', '#2E2A00', '#FFE94D'),
  createPreset('lilac', 'Lilac', '#3B2478', '#D9CCFF'),
  createPreset('sand', 'Sand', '#4A3820', '#E8D9BD'),
  createPreset('olive', 'Olive', '#F3F5DC', '#5A6330'),
  createPreset('slate', 'Slate', WHITE, '#4A5568'),
];
