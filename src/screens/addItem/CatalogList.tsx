import { useMemo, type ReactElement } from 'react';
import { Tile } from '../../components/tiles/Tile';
import { Button } from '../../components/ui/Button';
import { EmptyMessage } from '../../components/ui/EmptyMessage';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { SearchList } from '../../components/ui/SearchList';
import { resolveSymbolTile } from '../../domain/icons/symbolTile';
import { getCatalogTarget } from '../../domain/items/catalog';
import type { Item } from '../../domain/items/item';
import { createAppDraft } from '../../domain/items/itemDrafts';
import { searchCatalog } from '../../domain/search/catalogSearch';
import { useInstalledApps } from '../../hooks/useInstalledApps';
import { useServices } from '../../hooks/useServices';
import type { CatalogApp } from '../../types/catalog';
import type { ItemAdder } from './useItemAdder';

interface CatalogListProps {
  adder: ItemAdder;
  items: readonly Item[];
  query: string;
  onQueryChange(query: string): void;
  onNotListed(): void;
  onUseAutomation(app: CatalogApp): void;
}

export function CatalogList({
  adder,
  items,
  query,
  onQueryChange,
  onNotListed,
  onUseAutomation,
}: CatalogListProps): ReactElement {
  const { platform } = useServices().deviceInfo;
  const installedApps = useInstalledApps();
  const installedTargets = useMemo(
    () => new Set<string | null>(installedApps?.map(app => app.target)),
    [installedApps],
  );

  const apps = useMemo(() => {
    const results = searchCatalog(query, platform);
    if (query.trim() !== '') {
      return results;
    }
    const isInstalled = (app: CatalogApp): boolean =>
      installedTargets.has(getCatalogTarget(app, platform));
    return [
      ...results.filter(isInstalled),
      ...results.filter(app => !isInstalled(app)),
    ];
  }, [installedTargets, platform, query]);

  function renderApp(app: CatalogApp): ReactElement {
    const target = getCatalogTarget(app, platform);
    const icon = <Tile tile={resolveSymbolTile(app)} side={44} />;
    if (target === null) {
      return (
        <ListRow
          title={app.name}
          subtitle="Opens with an automation"
          leading={icon}
          trailing={<Icon name="chevron-right" color="onSurfaceVariant" />}
          onPress={() => onUseAutomation(app)}
        />
      );
    }
    const isInLayout = items.some(item => item.target === target);
    const wasAddedEarlier = isInLayout && !adder.isToggledOn(target);
    const category = installedTargets.has(target)
      ? `${app.category} · Installed`
      : app.category;
    return (
      <ListRow
        title={app.name}
        subtitle={wasAddedEarlier ? 'Already in this layout' : category}
        leading={icon}
        isAdded={isInLayout}
        isDisabled={wasAddedEarlier}
        onPress={() =>
          adder.toggleItem(
            target,
            createAppDraft(app.title, target, adder.preset),
          )
        }
      />
    );
  }

  return (
    <SearchList
      label="Search apps"
      query={query}
      onQueryChange={onQueryChange}
      // Waiting for the installed apps keeps rows from moving under a finger.
      data={installedApps === null && query === '' ? [] : apps}
      keyExtractor={app => app.id}
      renderItem={({ item }) => renderApp(item)}
      ListEmptyComponent={
        query === '' ? null : (
          <EmptyMessage
            icon="magnify"
            title="Not in the catalog"
            message="You can still add it."
          >
            <Button
              label="Add it anyway"
              variant="tonal"
              isSmall
              onPress={onNotListed}
            />
          </EmptyMessage>
        )
      }
    />
  );
}
