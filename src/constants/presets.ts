import type { StylePreset } from '../types/catalog';

const WHITE = '#FFFFFF';

function createPreset(
  name: string,
  symbolColor: string,
  ...colors: [string] | [string, string]
): StylePreset {
  const type = colors.length === 1 ? 'solid' : 'gradient';
  return {
    id: name.toLowerCase(),
    name,
    symbolColor,
    background: { type, colors, angle: 160 },
  };
}

export const DEFAULT_PRESET = createPreset(
  'Carbon',
  '#2ED373',
  '#2A2A2D',
  '#151517',
);

/** Layouts store a preset's ID, which is derived from its name: do not rename one. */
export const STYLE_PRESETS: readonly StylePreset[] = [
  DEFAULT_PRESET,
  createPreset('Ocean', WHITE, '#2E93FA', '#0A5CE6'),
  createPreset('Sunset', WHITE, '#F2663C', '#DE3A5B'),
  createPreset('Paper', '#111113', '#FFFFFF', '#D9DBE0'),
  createPreset('Violet', WHITE, '#9570FF', '#5B3BE0'),
  createPreset('Forest', WHITE, '#1FA558', '#0B6B3A'),
  createPreset('Honey', '#3A2A00', '#FFDD55', '#F7B500'),
  createPreset('Berry', WHITE, '#F2507B', '#C2185B'),
  createPreset('Lagoon', WHITE, '#0AA0A8', '#08698F'),
  createPreset('Midnight', WHITE, '#1F2A5A', '#0E1330'),
  createPreset('Graphite', WHITE, '#38383C', '#1C1C1F'),
  createPreset('Ember', '#FFD9A0', '#B8380F', '#5E1208'),
  createPreset('Aurora', '#06281E', '#8CF5C0', '#5CC8F7'),
  createPreset('Orchid', WHITE, '#C957F2', '#8A24DB'),
  createPreset('Peach', '#5C1F0B', '#FFD8BE', '#FFA98C'),
  createPreset('Neon', '#FF6BD6', '#2B1147', '#120822'),
  createPreset('Gold', '#F2CD72', '#33291A', '#17120A'),
  createPreset('Glacier', '#0B3C66', '#E6F6FF', '#A9D8F7'),
  createPreset('Ink', WHITE, '#000000'),
  createPreset('Snow', '#111113', '#FFFFFF'),
  createPreset('Mint', '#04210F', '#2ED373'),
  createPreset('Cobalt', WHITE, '#1F4FE0'),
  createPreset('Tomato', WHITE, '#E03A2F'),
  createPreset('Lemon', '#2E2A00', '#FFE94D'),
  createPreset('Lilac', '#3B2478', '#D9CCFF'),
  createPreset('Sand', '#4A3820', '#E8D9BD'),
  createPreset('Olive', '#F3F5DC', '#5A6330'),
  createPreset('Slate', WHITE, '#4A5568'),
];
