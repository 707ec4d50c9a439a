import type { IconColors } from '../../types/icon';
import { memoizeByIdentity } from '../../utils/memoize';
import type { WidgetTile } from '../widgets/snapshotFormat';
import { resolveTile } from '../widgets/widgetSnapshot';
import { copyIconColors } from './presets';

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
