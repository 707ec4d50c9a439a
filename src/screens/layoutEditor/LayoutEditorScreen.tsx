import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { findRecord } from '../../domain/layouts/library';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../types/navigation';
import { LayoutEditor } from './LayoutEditor';

export function LayoutEditorScreen({
  navigation,
  route,
}: ScreenProps<'LayoutEditor'>): ReactElement | null {
  const { layoutId } = route.params;
  const record = useStore(useStores().layouts, state =>
    findRecord(state.records, layoutId),
  );
  const isDeleted = record === undefined;

  useEffect(() => {
    if (isDeleted) {
      navigation.popToTop();
    }
  }, [isDeleted, navigation]);

  return record ? <LayoutEditor key={layoutId} record={record} /> : null;
}
