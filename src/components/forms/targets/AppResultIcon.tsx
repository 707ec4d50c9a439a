import { memo } from 'react';
import { resolveSymbolTile } from '../../../domain/icons/symbolTile';
import { createAppDraft } from '../../../domain/items/itemDrafts';
import { isAndroidAppUrl } from '../../../domain/items/targets/appUrl';
import type { AppResult } from '../../../domain/search/appSearch';
import { resolveTile } from '../../../domain/widgets/tileContent';
import type { IconColors } from '../../../types/icon';
import { Tile } from '../../tiles/Tile';
import { ROW_ICON_SIDE } from '../../ui/rows/ListRow';

interface AppResultIconProps {
  app: AppResult;
  /** Colors an app that the catalog lacks, when its own icon cannot be loaded. */
  preset: IconColors;
}

/** The icon that an item for `app` starts with. */
export const AppResultIcon = memo(({ app, preset }: AppResultIconProps) => (
  <Tile
    tile={
      app.target === null
        ? resolveSymbolTile(app.catalogApp)
        : resolveTile({
            ...createAppDraft(app.title, app.target, preset),
            usesAppIcon: app.isInstalled && isAndroidAppUrl(app.target),
          })
    }
    side={ROW_ICON_SIDE}
  />
));
