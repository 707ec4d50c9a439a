import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { findRecordByItemId } from '../../domain/layouts/library';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../types/navigation';
import { ItemEditor } from './ItemEditor';

export function ItemEditorScreen({
  route,
}: ScreenProps<'ItemEditor'>): ReactElement | null {
  const { itemId, hasOpenFailed = false } = route.params;
  const record = useStore(useStores().layouts, state =>
    findRecordByItemId(state.records, itemId),
  );
  const item = record?.items.find(candidate => candidate.id === itemId);
  // The item is gone only while the screen closes after Delete.
  return record && item ? (
    <ItemEditor
      record={record}
      savedItem={item}
      hasOpenFailedInitially={hasOpenFailed}
    />
  ) : null;
}
