import { useMemo, useState, type ReactElement } from 'react';
import { Tile } from '../../components/tiles/Tile';
import { EmptyMessage } from '../../components/ui/EmptyMessage';
import { ListRow } from '../../components/ui/ListRow';
import { SearchList } from '../../components/ui/SearchList';
import { getItemDetail, getItemName } from '../../domain/items/itemDescription';
import { createReusedDraft } from '../../domain/items/itemDrafts';
import {
  filterItems,
  listReusableItems,
} from '../../domain/items/reusableItems';
import { getItemContentKey } from '../../domain/layouts/contentKey';
import { resolveTile } from '../../domain/widgets/tileContent';
import { useStores } from '../../hooks/useStores';
import type { ItemAdder } from './useItemAdder';

interface ReuseTabProps {
  adder: ItemAdder;
}

export function ReuseTab({ adder }: ReuseTabProps): ReactElement {
  const { layouts } = useStores();
  // Listed once, so that rows stay where they are while copies are added.
  const [items] = useState(() => listReusableItems(layouts.getState().records));
  const [query, setQuery] = useState('');
  const results = useMemo(() => filterItems(items, query), [items, query]);

  if (items.length === 0) {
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
      query={query}
      onQueryChange={setQuery}
      data={results}
      keyExtractor={item => item.id}
      ListEmptyComponent={
        <EmptyMessage
          icon="magnify"
          title="No item found"
          message="Try its title or its address."
        />
      }
      renderItem={({ item }) => (
        <ListRow
          title={getItemName(item)}
          subtitle={getItemDetail(item)}
          leading={<Tile tile={resolveTile(item)} side={44} />}
          isAdded={adder.isToggledOn(getItemContentKey(item))}
          onPress={() =>
            adder.toggleItem(getItemContentKey(item), createReusedDraft(item))
          }
        />
      )}
    />
  );
}
