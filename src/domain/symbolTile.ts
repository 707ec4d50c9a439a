import type { IconColors } from '../types/library';
import type { WidgetTile } from '../types/widgetSnapshot';
import { memoizeByIdentity } from './memoize';
import { copyIconColors } from './presets';
import { resolveTile } from './widgetSnapshot';

/** Returns a tile that only shows a symbol, for lists and illustrations. */
export const resolveSymbolTile = memoizeByIdentity(
  (icon: IconColors & { symbol: string }): WidgetTile =>
    resolveTile({
      kind: 'app',
      title: '',
      target: null,
      symbol: icon.symbol,
      ...copyIconColors(icon),
      cityId: null,
      countdownDate: null,
      sourceItemId: null,
    }),
);
