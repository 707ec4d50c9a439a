import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import type { ItemDraft } from '../../domain/items/item';
import { createAppDraft } from '../../domain/items/itemDrafts';
import { filterByWords, toSearchText } from '../../domain/search/textFilter';
import { resolveTile } from '../../domain/widgets/tileContent';
import { useInstalledApps } from '../../hooks/useInstalledApps';
import type { IconColors } from '../../types/icon';
import { Tile } from '../tiles/Tile';
import { EmptyMessage } from '../ui/EmptyMessage';
import { ListRow } from '../ui/ListRow';
import { SearchList } from '../ui/SearchList';

interface InstalledAppListProps {
  initialQuery?: string;
  preset: IconColors;
  /** When given, each row is a checkbox. */
  getIsAdded?(draft: ItemDraft): boolean;
  onSelect(draft: ItemDraft): void;
}

/** Android only: iOS does not tell an app which others are installed. */
export function InstalledAppList({
  initialQuery = '',
  preset,
  getIsAdded,
  onSelect,
}: InstalledAppListProps): ReactElement {
  const apps = useInstalledApps();
  const [query, setQuery] = useState(initialQuery);
  const drafts = useMemo(
    () => (apps ?? []).map(app => createAppDraft(app.name, app.target, preset)),
    [apps, preset],
  );
  const emptyMessage = (
    <EmptyMessage
      icon="magnify"
      title="No installed app found"
      message="Try another name, or use Guess scheme."
    />
  );
  return (
    <SearchList
      label="Search installed apps"
      query={query}
      onQueryChange={setQuery}
      data={filterByWords(drafts, query, draft => toSearchText(draft.title))}
      keyExtractor={draft => draft.target ?? ''}
      ListEmptyComponent={
        apps === null ? (
          <ActivityIndicator aria-label="Loading" />
        ) : (
          emptyMessage
        )
      }
      renderItem={({ item: draft }) => (
        <ListRow
          title={draft.title}
          subtitle="Installed"
          leading={<Tile tile={resolveTile(draft)} side={44} />}
          isAdded={getIsAdded?.(draft)}
          onPress={() => onSelect(draft)}
        />
      )}
    />
  );
}
