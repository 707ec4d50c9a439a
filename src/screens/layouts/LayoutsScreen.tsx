import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { LayoutActions } from '../../components/forms/LayoutActions';
import { NewLayoutSheet } from '../../components/forms/NewLayoutSheet';
import {
  FloatingToolbar,
  TOOLBAR_CLEARANCE,
} from '../../components/screen/FloatingToolbar';
import { Screen } from '../../components/screen/Screen';
import { Button } from '../../components/ui/Button';
import { findRecord } from '../../domain/layouts/library';
import { useOpenLayout } from '../../hooks/useOpenLayout';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../types/navigation';
import { EMPTY_LIBRARY_FOOTER_HEIGHT, EmptyLibrary } from './EmptyLibrary';
import { LayoutList } from './LayoutList';
import { ListHeader } from './ListHeader';

const NewLayoutToolbar = memo(({ onPress }: { onPress(): void }) => (
  <FloatingToolbar>
    <Button
      label="New layout"
      icon="plus"
      onPress={onPress}
      style={styles.createButton}
    />
  </FloatingToolbar>
));

export function LayoutsScreen({
  navigation,
}: ScreenProps<'Layouts'>): ReactElement {
  const { layouts, entitlement } = useStores();
  const openLayout = useOpenLayout();
  const [isCreating, setCreating] = useState(false);
  const [menuLayoutId, setMenuLayoutId] = useState<string | null>(null);
  const isEmpty = useStore(layouts, state => state.records.length === 0);
  const menuRecord = useStore(layouts, state =>
    menuLayoutId === null ? undefined : findRecord(state.records, menuLayoutId),
  );
  const startCreating = useCallback(
    () => setCreating(entitlement.requireEditAccess()),
    [entitlement],
  );

  const overlay = (
    <>
      {isCreating && <NewLayoutSheet onClose={() => setCreating(false)} />}
      {menuRecord && (
        <LayoutActions
          record={menuRecord}
          onClose={() => setMenuLayoutId(null)}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<ListHeader />}
      overlay={overlay}
      footerHeight={
        isEmpty ? EMPTY_LIBRARY_FOOTER_HEIGHT : TOOLBAR_CLEARANCE - 8
      }
    >
      {isEmpty ? (
        <EmptyLibrary
          onCreate={startCreating}
          onRestore={() => navigation.navigate('Settings')}
        />
      ) : (
        <>
          <LayoutList onOpen={openLayout} onOpenMenu={setMenuLayoutId} />
          <NewLayoutToolbar onPress={startCreating} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  createButton: { paddingHorizontal: 24, borderRadius: 21 },
});
