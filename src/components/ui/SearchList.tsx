import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  Keyboard,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { sharedStyles } from './sharedStyles';
import { TextField, VERBATIM_INPUT_PROPS } from './TextField';

type ListProps<Entry> = Pick<
  FlatListProps<Entry>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'numColumns'
  | 'columnWrapperStyle'
  | 'initialNumToRender'
  | 'windowSize'
  | 'getItemLayout'
  | 'ListEmptyComponent'
>;

interface SearchListProps<Entry> extends ListProps<Entry> {
  label: string;
  query: string;
  onQueryChange(query: string): void;
  /** Shown between the search field and the results. */
  children?: ReactNode;
}

/** A search field above a list that mounts only the rows near the screen. */
export function SearchList<Entry>({
  label,
  query,
  onQueryChange,
  children,
  ...listProps
}: SearchListProps<Entry>): ReactElement {
  const listRef = useRef<FlatList<Entry>>(null);
  const paddingBottom = useSafeAreaInsets().bottom;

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
        initialNumToRender={12}
        windowSize={5}
        {...listProps}
        key={listProps.numColumns}
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        style={sharedStyles.fill}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
});
