import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Tile } from '../../components/tiles/Tile';
import { AppText } from '../../components/ui/AppText';
import { EmptyMessage } from '../../components/ui/EmptyMessage';
import { ListRow, ROW_ICON_SIDE } from '../../components/ui/rows/ListRow';
import { SearchList } from '../../components/ui/rows/SearchList';
import { SCREEN_MARGIN } from '../../constants/theme';
import type { Item } from '../../domain/items/item';
import { getItemDetail, getItemName } from '../../domain/items/itemDescription';
import { createReusedDraft } from '../../domain/items/itemDrafts';
import {
  createItemSearch,
  groupByLayout,
  listReusableItems,
} from '../../domain/items/reusableItems';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { resolveTile } from '../../domain/widgets/tileContent';
import { useStores } from '../../hooks/useStores';
import { useLayoutItem, type ItemInsertion } from './useItemInsertion';

interface ReuseRowProps {
  item: Item;
  insertion: ItemInsertion;
}

const ReuseRow = memo(({ item, insertion }: ReuseRowProps) => {
  const copy = useLayoutItem(
    insertion.layoutId,
    candidate =>
      candidate.sourceItemId === item.id && insertion.isNewItem(candidate),
  );
  return (
    <ListRow
      title={getItemName(item)}
      subtitle={getItemDetail(item)}
      leading={<Tile tile={resolveTile(item)} side={ROW_ICON_SIDE} />}
      isAdded={copy !== undefined}
      onPress={() =>
        copy
          ? insertion.removeItem(copy.id)
          : insertion.addItem(createReusedDraft(item))
      }
    />
  );
});

/** Returns `records` with the edited layout last, and without the items that this sheet added to it. */
function listSourceRecords(
  records: readonly LayoutRecord[],
  { layoutId, isNewItem }: ItemInsertion,
): LayoutRecord[] {
  return [
    ...records.filter(({ layout }) => layout.id !== layoutId),
    ...records
      .filter(({ layout }) => layout.id === layoutId)
      .map(({ layout, items }) => ({
        layout,
        items: items.filter(item => !isNewItem(item)),
      })),
  ];
}

interface ReuseTabProps {
  insertion: ItemInsertion;
}

export const ReuseTab = memo(({ insertion }: ReuseTabProps) => {
  const { layouts } = useStores();
  // Listed once, so that a row stays while its copy is added.
  const [entries] = useState(() =>
    listReusableItems(listSourceRecords(layouts.getState().records, insertion)),
  );
  const [query, setQuery] = useState('');
  const search = useMemo(() => createItemSearch(entries), [entries]);
  const results = useMemo(
    () => (query === '' ? entries : groupByLayout(search(query))),
    [entries, query, search],
  );

  if (entries.length === 0) {
    return (
      <EmptyMessage
        icon="history"
        title="Nothing to reuse yet"
        message="Items from all your layouts will be listed here, with their icons."
      />
    );
  }
  return (
    <SearchList
      label="Search your items"
      search={search}
      query={query}
      onQueryChange={setQuery}
      data={results}
      ListEmptyComponent={
        <EmptyMessage
          icon="magnify"
          title="No item found"
          message="Try its title, its address or its layout."
        />
      }
      renderItem={({ item: { item, layout }, index }) => (
        <>
          {results[index - 1]?.layout !== layout && (
            <AppText
              role="heading"
              variant="label"
              color="onSurfaceVariant"
              style={styles.heading}
            >
              {layout.name}
            </AppText>
          )}
          <ReuseRow item={item} insertion={insertion} />
        </>
      )}
    />
  );
});

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 2,
  },
});
