import { memo } from 'react';
import { AppResultIcon } from '../../components/forms/targets/AppResultIcon';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/rows/ListRow';
import { getSubstituteKind } from '../../domain/items/actions';
import type { LaunchKind } from '../../domain/items/item';
import { createAppDraft } from '../../domain/items/itemDrafts';
import type { AppResult } from '../../domain/search/appSearch';
import type { CatalogApp } from '../../types/catalog';
import type { IconColors } from '../../types/icon';
import { useLayoutItem, type ItemInsertion } from './useItemInsertion';

const SUBTITLE_BY_SUBSTITUTE_KIND: Partial<Record<LaunchKind, string>> = {
  call: 'Calls a number',
  message: 'Starts a message',
  web: 'Opens a website',
};

interface AppRowProps {
  app: AppResult;
  preset: IconColors;
  insertion: ItemInsertion;
  onSelectSchemelessApp(app: CatalogApp): void;
}

function getSubtitle({ catalogApp, isInstalled }: AppResult): string {
  return [catalogApp?.category, isInstalled && 'Installed']
    .filter(Boolean)
    .join(' · ');
}

export const AppRow = memo(
  ({ app, preset, insertion, onSelectSchemelessApp }: AppRowProps) => {
    const item = useLayoutItem(
      insertion.layoutId,
      ({ kind, target }) => kind === 'app' && target === app.target,
    );
    const icon = <AppResultIcon app={app} preset={preset} />;
    if (app.target === null) {
      return (
        <ListRow
          title={app.name}
          subtitle={
            SUBTITLE_BY_SUBSTITUTE_KIND[getSubstituteKind(app.catalogApp)] ??
            'Opens with an automation'
          }
          leading={icon}
          trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
          onPress={() => onSelectSchemelessApp(app.catalogApp)}
        />
      );
    }
    const wasAddedEarlier = item !== undefined && !insertion.isNewItem(item);
    return (
      <ListRow
        title={app.name}
        subtitle={wasAddedEarlier ? 'Already in this layout' : getSubtitle(app)}
        leading={icon}
        isAdded={item !== undefined}
        isDisabled={wasAddedEarlier}
        onPress={() =>
          item
            ? insertion.removeItem(item.id)
            : insertion.addItem(createAppDraft(app.title, app.target, preset))
        }
      />
    );
  },
);
