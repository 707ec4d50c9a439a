import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../components/ui/Button';
import { EmptyMessage } from '../../components/ui/EmptyMessage';
import { SearchList } from '../../components/ui/rows/SearchList';
import { SCREEN_MARGIN } from '../../constants/theme';
import {
  listLogoSymbols,
  searchSymbols,
  SYMBOL_CATEGORIES,
} from '../../domain/search/symbolSearch';
import { useColumnWidth } from '../../hooks/ui/useColumnWidth';
import { SymbolCell } from './SymbolCell';

const MIN_COLUMN_COUNT = 5;
/** A wider list adds columns, for as long as its cells stay this large. */
const PREFERRED_CELL_SIDE = 62;
const CELL_GAP = 6;
/** In heights of the list. A keystroke updates every mounted cell, so the window grows only once the user scrolls. */
const INITIAL_WINDOW_SIZE = 1.1;
const SCROLLED_WINDOW_SIZE = 5;

interface SymbolListProps {
  /** What the list shows while the search field is blank. A search covers both. */
  source: 'symbols' | 'logos';
  selectedSymbol: string;
  onSelect(symbol: string): void;
}

export function SymbolList({
  source,
  selectedSymbol,
  onSelect,
}: SymbolListProps): ReactElement {
  const selectSymbol = useLatestCallback(onSelect);
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(SYMBOL_CATEGORIES[0]);
  const [isScrolled, setScrolled] = useState(false);
  const isSearching = query.trim() !== '';
  const symbols = useMemo(() => {
    if (isSearching) {
      return searchSymbols(query);
    }
    return source === 'logos' ? listLogoSymbols() : category?.symbols;
  }, [category, isSearching, query, source]);
  const columnWidth = useColumnWidth();
  const rowWidth = columnWidth + CELL_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(rowWidth / (PREFERRED_CELL_SIDE + CELL_GAP)),
  );
  const rowHeight = rowWidth / columnCount;

  return (
    <SearchList
      label="Search symbols and logos"
      search={searchSymbols}
      query={query}
      onQueryChange={setQuery}
      data={symbols}
      numColumns={columnCount}
      columnWrapperStyle={[styles.row, { width: columnWidth }]}
      windowSize={isScrolled ? SCROLLED_WINDOW_SIZE : INITIAL_WINDOW_SIZE}
      onScroll={({ nativeEvent }) =>
        setScrolled(nativeEvent.contentOffset.y > 0)
      }
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: index * rowHeight,
      })}
      ListEmptyComponent={
        <EmptyMessage
          icon="magnify"
          title="Nothing found"
          message="Try a brand’s name or a simple English word, such as car or star. Or use letters, under Text."
        />
      }
      renderItem={({ item: symbol }) => (
        <SymbolCell
          symbol={symbol}
          side={rowHeight - CELL_GAP}
          isSelected={symbol === selectedSymbol}
          onSelect={selectSymbol}
        />
      )}
    >
      {source === 'symbols' && !isSearching && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.categories}
          contentContainerStyle={styles.categoriesContent}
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
  );
}

const styles = StyleSheet.create({
  categories: { flexGrow: 0, flexShrink: 0 },
  categoriesContent: { paddingHorizontal: SCREEN_MARGIN },
  row: { alignSelf: 'center', gap: CELL_GAP, paddingBottom: CELL_GAP },
});
