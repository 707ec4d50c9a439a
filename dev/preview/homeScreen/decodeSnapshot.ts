import { createDefaultSettings } from '../../../src/domain/layouts/layoutRecord';
import type { WidgetSnapshot } from '../../../src/domain/widgets/snapshotFormat';

const LAYOUT_DEFAULTS = {
  rowsBySize: createDefaultSettings().rowsBySize,
  background: null,
  labelColor: null,
  isTransparent: false,
};
const TILE_DEFAULTS = {
  glyphFont: 'symbols',
  text: null,
  hasBackground: true,
  appIconTarget: null,
};

/** Gives each absent optional field its default, as the native widgets do. */
export function decodeSnapshot(snapshotJson: string): WidgetSnapshot {
  const snapshot: WidgetSnapshot = JSON.parse(snapshotJson);
  return {
    ...snapshot,
    layouts: snapshot.layouts.map(layout => ({
      ...LAYOUT_DEFAULTS,
      ...layout,
      tiles: layout.tiles.map(tile => ({ ...TILE_DEFAULTS, ...tile })),
    })),
  };
}
