import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyMessage } from '../../components/ui/EmptyMessage';
import { SearchList } from '../../components/ui/rows/SearchList';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { Spinner } from '../../components/ui/Spinner';
import {
  getSubstituteKind,
  searchActions,
  type ActionKind,
} from '../../domain/items/actions';
import { getAppSearch, searchApps } from '../../domain/search/appSearch';
import {
  NO_INSTALLED_APPS,
  useInstalledApps,
} from '../../hooks/useInstalledApps';
import { useServices } from '../../hooks/useServices';
import type { CatalogApp } from '../../types/catalog';
import type { IconColors } from '../../types/icon';
import { ActionChips } from './ActionChips';
import { createAppAutomationPage, type PageProps } from './addItemPage';
import { AppRow } from './AppRow';

/** Every prop but `query` stays the same, so adding an app renders only its row. */
interface AppListProps
  extends Pick<PageProps, 'insertion' | 'onFormChange' | 'onPageChange'> {
  query: string;
  preset: IconColors;
  onNotListed(): void;
}

export const AppList = memo(
  ({
    query,
    preset,
    insertion,
    onFormChange,
    onPageChange,
    onNotListed,
  }: AppListProps) => {
    const { platform } = useServices().deviceInfo;
    const loadedApps = useInstalledApps();
    const installedApps = loadedApps ?? NO_INSTALLED_APPS;
    const search = getAppSearch(platform, installedApps);
    const hasQuery = query.trim() !== '';
    // Waiting for the installed apps keeps rows from moving under a finger.
    const isLoading = loadedApps === null && !hasQuery;
    const apps = useMemo(
      () => (isLoading ? [] : searchApps(query, platform, installedApps)),
      [installedApps, isLoading, platform, query],
    );
    const actionKinds = useMemo(() => searchActions(query), [query]);

    const openAction = useCallback(
      (kind: ActionKind) => onPageChange({ type: 'target', kind }),
      [onPageChange],
    );
    const openSchemelessApp = useCallback(
      (icon: CatalogApp) => {
        const kind = getSubstituteKind(icon);
        const app = { name: icon.name, title: icon.title, icon };
        onPageChange(
          kind === 'automation'
            ? createAppAutomationPage(app)
            : { type: 'target', kind, app },
        );
      },
      [onPageChange],
    );

    const addAnywayButton = (
      <Button
        label="Add it anyway"
        variant="tonal"
        isSmall
        onPress={onNotListed}
      />
    );
    const notListedRow = hasQuery && apps.length > 0 && (
      <View style={[sharedStyles.column, sharedStyles.row, styles.notListed]}>
        <AppText
          variant="note"
          color="onSurfaceVariant"
          style={sharedStyles.fill}
        >
          Can’t find your app?
        </AppText>
        {addAnywayButton}
      </View>
    );
    // Below a list of only similar names, the keyboard would hide that row.
    const hasOnlySimilarApps = hasQuery && !search.hasPrefixMatch(query);

    return (
      <SearchList
        label="Search apps"
        search={search}
        query={query}
        onQueryChange={appQuery => onFormChange({ appQuery, appName: '' })}
        data={apps}
        renderItem={({ item: app }) => (
          <AppRow
            app={app}
            preset={preset}
            insertion={insertion}
            onSelectSchemelessApp={openSchemelessApp}
          />
        )}
        ListHeaderComponent={
          <>
            {actionKinds.length > 0 && (
              <ActionChips
                kinds={actionKinds}
                onSelect={openAction}
                style={styles.actions}
              />
            )}
            {hasOnlySimilarApps && notListedRow}
          </>
        }
        ListFooterComponent={<>{!hasOnlySimilarApps && notListedRow}</>}
        ListEmptyComponent={
          isLoading ? (
            <Spinner style={styles.loading} />
          ) : (
            <EmptyMessage
              icon="magnify"
              title="Not in the catalog"
              message="You can still add it."
            >
              {addAnywayButton}
            </EmptyMessage>
          )
        }
      />
    );
  },
);

const styles = StyleSheet.create({
  actions: { ...sharedStyles.column, paddingTop: 2, paddingBottom: 6 },
  notListed: { paddingVertical: 6 },
  loading: { padding: 32 },
});
