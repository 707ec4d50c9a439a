import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Search } from '../../../domain/search/searchIndex';
import { useSearchIndexing } from '../../../hooks/ui/useSearchIndexing';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { sharedStyles } from '../sharedStyles';
import { TextField, VERBATIM_INPUT_PROPS } from '../TextField';

/** The rows that a phone shows at first. A taller list adds the others in its next frame. */
const INITIAL_ROW_COUNT = 5;
/** In heights of the list. */
const WINDOW_SIZE = 3;

interface SearchListProps<Entry> extends FlatListProps<Entry> {
  label: string;
  /** Its index is built once the list has opened. */
  search?: Search<unknown>;
  query: string;
  onQueryChange(query: string): void;
  /** Shown between the search field and the results. */
  children?: ReactNode;
}

/** With the index as the key, new results update the mounted rows and mount none. */
function getIndexKey(_entry: unknown, index: number): string {
  return String(index);
}

/** A search field above a list that mounts only the rows near the screen. */
export function SearchList<Entry>({
  label,
  search,
  query,
  onQueryChange,
  children,
  ...listProps
}: SearchListProps<Entry>): ReactElement {
  const listRef = useRef<FlatList<Entry>>(null);
  const paddingBottom = useSafeAreaInsets().bottom;

  useSearchIndexing(search);

  function changeQuery(text: string): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    onQueryChange(text);
  }

  return (
    <View style={[sharedStyles.fill, styles.container]}>
      <View style={sharedStyles.column}>
        <TextField
          {...VERBATIM_INPUT_PROPS}
          label={label}
          isLabelHidden
          placeholder={label}
          returnKeyType="search"
          value={query}
          onChangeText={changeQuery}
          leading={<Icon name="magnify" color="onSurfaceVariant" />}
          trailing={
            query !== '' && (
              <IconButton
                icon="close"
                label="Clear search"
                isFilled={false}
                onPress={() => changeQuery('')}
              />
            )
          }
        />
      </View>
      {children}
      <FlatList
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        keyExtractor={getIndexKey}
        {...listProps}
        key={listProps.numColumns}
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={sharedStyles.fill}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
});
