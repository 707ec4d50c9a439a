import { useMemo, useState, type ReactElement } from 'react';
import type { ItemDraft } from '../../../domain/items/item';
import { createAppDraft } from '../../../domain/items/itemDrafts';
import { getAppSearch } from '../../../domain/search/appSearch';
import {
  NO_INSTALLED_APPS,
  useInstalledApps,
} from '../../../hooks/useInstalledApps';
import type { IconColors } from '../../../types/icon';
import { EmptyMessage } from '../../ui/EmptyMessage';
import { ListRow } from '../../ui/rows/ListRow';
import { SearchList } from '../../ui/rows/SearchList';
import { Spinner } from '../../ui/Spinner';
import { AppResultIcon } from './AppResultIcon';

interface InstalledAppListProps {
  preset: IconColors;
  onSelect(draft: ItemDraft): void;
}

/** Android only: iOS does not tell an app which others are installed. */
export function InstalledAppList({
  preset,
  onSelect,
}: InstalledAppListProps): ReactElement {
  const installedApps = useInstalledApps();
  const [query, setQuery] = useState('');
  const search = getAppSearch('android', installedApps ?? NO_INSTALLED_APPS);
  const apps = useMemo(
    () =>
      search(query).flatMap(app =>
        app.isInstalled && app.target !== null ? app : [],
      ),
    [query, search],
  );
  return (
    <SearchList
      label="Search installed apps"
      search={search}
      query={query}
      onQueryChange={setQuery}
      data={apps}
      ListEmptyComponent={
        installedApps === null ? (
          <Spinner />
        ) : (
          <EmptyMessage
            icon="magnify"
            title="No installed app found"
            message="Try another name, or use Guess scheme."
          />
        )
      }
      renderItem={({ item: app }) => (
        <ListRow
          title={app.name}
          subtitle="Installed"
          leading={<AppResultIcon app={app} preset={preset} />}
          onPress={() =>
            onSelect(createAppDraft(app.title, app.target, preset))
          }
        />
      )}
    />
  );
}
