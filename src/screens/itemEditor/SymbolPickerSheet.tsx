import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { EmptyMessage } from '../../components/ui/EmptyMessage';
import { Icon } from '../../components/ui/Icon';
import { SearchList } from '../../components/ui/SearchList';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { MAX_CONTENT_WIDTH, RADII, SCREEN_MARGIN } from '../../constants/theme';
import {
  searchSymbols,
  SYMBOL_CATEGORIES,
} from '../../domain/search/symbolSearch';
import { useColors } from '../../hooks/useTheme';
import { useViewport } from '../../hooks/useViewport';

const MIN_CELL_SIDE = 54;

interface SymbolPickerSheetProps {
  selectedSymbol: string;
  onSelect(symbol: string): void;
  onClose(): void;
}

export function SymbolPickerSheet({
  selectedSymbol,
  onSelect,
  onClose,
}: SymbolPickerSheetProps): ReactElement {
  const colors = useColors();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(SYMBOL_CATEGORIES[0]);
  const isSearching = query.trim() !== '';
  const symbols = useMemo(
    () => (isSearching ? searchSymbols(query) : category?.symbols),
    [category, isSearching, query],
  );
  const gridWidth =
    Math.min(useViewport().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN;
  const columnCount = Math.floor(gridWidth / MIN_CELL_SIDE);
  const cellSize = {
    width: gridWidth / columnCount,
    height: gridWidth / columnCount,
  };

  return (
    <BottomSheet title="Symbol" isFullHeight onClose={onClose}>
      <SearchList
        label="Search symbols"
        query={query}
        onQueryChange={setQuery}
        data={symbols}
        numColumns={columnCount}
        columnWrapperStyle={styles.row}
        keyExtractor={symbol => symbol}
        ListEmptyComponent={
          <EmptyMessage
            icon="magnify"
            title="No symbol found"
            message="Try a simpler English word, such as car, star or book."
          />
        }
        renderItem={({ item: symbol }) => {
          const isSelected = symbol === selectedSymbol;
          return (
            <TouchableRipple
              role="radio"
              aria-label={symbol.replaceAll('-', ' ')}
              aria-checked={isSelected}
              borderless
              onPress={() => onSelect(symbol)}
              style={[styles.cell, cellSize]}
            >
              <View
                style={[
                  sharedStyles.center,
                  styles.key,
                  {
                    backgroundColor: isSelected
                      ? colors.primary
                      : colors.surfaceVariant,
                  },
                ]}
              >
                <Icon
                  name={symbol}
                  size={28}
                  color={isSelected ? 'onPrimary' : 'onSurface'}
                />
              </View>
            </TouchableRipple>
          );
        }}
      >
        {!isSearching && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.categories}
            contentContainerStyle={styles.row}
          >
            {SYMBOL_CATEGORIES.map(option => (
              <Button
                key={option.name}
                label={option.name}
                variant={option === category ? 'tonal' : 'plain'}
                isSmall
                onPress={() => setCategory(option)}
              />
            ))}
          </ScrollView>
        )}
      </SearchList>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  categories: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: SCREEN_MARGIN },
  cell: { padding: 3, borderRadius: RADII.input },
  key: { flex: 1, borderRadius: RADII.input },
});
