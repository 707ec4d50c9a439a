import { MAX_TILE_COUNT } from '../../constants/limits';
import type { PlatformName } from '../../types/services';
import { serializeAsciiJson } from '../../utils/json';
import { memoizeByIdentity } from '../../utils/memoize';
import { getLaunchUrl } from '../items/itemKinds';
import { getGridStyle, type LayoutRecord } from '../layouts/layout';
import type {
  WidgetLayout,
  WidgetSnapshot,
  WidgetTile,
} from './snapshotFormat';
import { resolveTile } from './tileContent';
import { resolveWidgetColors } from './widgetColors';

export const resolveWidgetLayout = memoizeByIdentity(
  ({ layout, items }: LayoutRecord): WidgetLayout => ({
    id: layout.id,
    name: layout.name,
    ...getGridStyle(layout),
    ...resolveWidgetColors(layout.widgetBackground),
    tiles: items.slice(0, MAX_TILE_COUNT).map(resolveTile),
  }),
);

function createLayoutSerializer(
  platform: PlatformName,
): (record: LayoutRecord) => string {
  return memoizeByIdentity(record => {
    const tiles = record.items.slice(0, MAX_TILE_COUNT).map(
      (item): WidgetTile => ({
        itemId: item.id,
        ...resolveTile(item),
        launchUrl: getLaunchUrl(item, platform),
      }),
    );
    return serializeAsciiJson({ ...resolveWidgetLayout(record), tiles });
  });
}

const SERIALIZER_BY_PLATFORM = {
  ios: createLayoutSerializer('ios'),
  android: createLayoutSerializer('android'),
};

/** Returns a `WidgetSnapshot` as ASCII-only JSON. Only the layouts that changed are serialized again. */
export function serializeWidgetSnapshot(
  records: readonly LayoutRecord[],
  trialEndTimestamp: WidgetSnapshot['trialEndTimestamp'],
  platform: PlatformName,
): string {
  const layoutsJson = records.map(SERIALIZER_BY_PLATFORM[platform]).join(',');
  return `{"version":1,"trialEndTimestamp":${trialEndTimestamp},"layouts":[${layoutsJson}]}`;
}
