import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { AppText } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { Spinner } from '../../components/ui/Spinner';
import { MAX_DELETED_LAYOUT_COUNT } from '../../constants/limits';
import { RECENTLY_DELETED_DAY_COUNT } from '../../constants/time';
import { DeletedLayoutActions } from './DeletedLayoutActions';
import { DeletedLayoutCard } from './DeletedLayoutCard';
import { NoDeletedLayouts } from './NoDeletedLayouts';
import { useEntryPages } from './useEntryPages';

const NOTICE_CLEARANCE = 72;

export function RecentlyDeletedScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { entries, status, loadNextPage, retryLoad } = useEntryPages();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedEntry = entries.find(entry => entry.id === selectedId);

  const footerByStatus = {
    loaded: null,
    loading: <Spinner style={styles.spinner} />,
    failed: (
      <Callout
        tone="error"
        message="Couldn’t read your deleted layouts. They’re still on this device."
        actions={[{ label: 'Try again', onPress: retryLoad }]}
      />
    ),
  };

  return (
    <Screen
      header={<ScreenHeader title="Recently deleted" />}
      overlay={
        selectedEntry && (
          <DeletedLayoutActions
            entry={selectedEntry}
            onClose={() => setSelectedId(null)}
          />
        )
      }
    >
      {entries.length === 0 && status === 'loaded' ? (
        <NoDeletedLayouts />
      ) : (
        <FlatList
          data={entries}
          keyExtractor={entry => entry.id}
          initialNumToRender={7}
          windowSize={3}
          onEndReached={loadNextPage}
          contentContainerStyle={[
            sharedStyles.column,
            styles.list,
            { paddingBottom: insets.bottom + NOTICE_CLEARANCE },
          ]}
          ListHeaderComponent={
            <AppText
              variant="note"
              color="onSurfaceVariant"
              style={styles.note}
            >
              {`Your last ${MAX_DELETED_LAYOUT_COUNT} deleted or replaced layouts stay here for ${RECENTLY_DELETED_DAY_COUNT}\u00A0days.`}
            </AppText>
          }
          ListFooterComponent={footerByStatus[status]}
          renderItem={({ item: entry }) => (
            <DeletedLayoutCard
              entryId={entry.id}
              record={entry.content}
              remainingDayCount={entry.remainingDayCount}
              onPress={setSelectedId}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  note: { marginBottom: 4 },
  spinner: { padding: 32 },
});
