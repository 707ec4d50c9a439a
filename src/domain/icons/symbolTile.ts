import type { IconColors } from '../../types/icon';
import { memoizeByIdentity } from '../../utils/memoize';
import type { TileContent } from '../widgets/snapshotFormat';
import { resolveTile } from '../widgets/tileContent';

/** Returns a tile that only shows a symbol, for lists and illustrations. */
export const resolveSymbolTile = memoizeByIdentity(
  (icon: IconColors & { symbol: string }): TileContent =>
    resolveTile({
      kind: 'app',
      title: '',
      target: '',
      symbol: icon.symbol,
      symbolColor: icon.symbolColor,
      background: icon.background,
      usesAppIcon: false,
      colorsBeforeUniform: null,
      cityId: null,
      countdownDate: null,
      sourceItemId: null,
    }),
);
