import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LayoutActions } from '../../components/forms/LayoutActions';
import { LayoutNameSheet } from '../../components/forms/LayoutNameSheet';
import {
  FloatingToolbar,
  TOOLBAR_CLEARANCE,
} from '../../components/screen/FloatingToolbar';
import { Screen } from '../../components/screen/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { SCREEN_MARGIN } from '../../constants/theme';
import { findRecord } from '../../domain/layouts/library';
import { useOpenLayout } from '../../hooks/useOpenLayout';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../types/navigation';
import type { Result } from '../../types/result';
import { BackupPausedNotice } from './BackupPausedNotice';
import { EmptyLibrary } from './EmptyLibrary';
import { LayoutList } from './LayoutList';
import { TrialBanner } from './TrialBanner';
import { UnreadableDataNotice } from './UnreadableDataNotice';

export function LayoutsScreen({
  navigation,
}: ScreenProps<'Layouts'>): ReactElement {
  const { layouts, entitlement } = useStores();
  const records = useStore(layouts, state => state.records);
  const openLayout = useOpenLayout();
  const [isCreating, setCreating] = useState(false);
  const [menuLayoutId, setMenuLayoutId] = useState<string | null>(null);
  const menuRecord =
    menuLayoutId === null ? undefined : findRecord(records, menuLayoutId);

  function startCreating(): void {
    setCreating(entitlement.requireEditAccess());
  }

  function createLayout(name: string): Result<unknown> {
    const layout = layouts.createLayout(name);
    if (layout.ok) {
      openLayout(layout.value.id);
    }
    return layout;
  }

  const header = (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="display"
        allowFontScaling={false}
        style={sharedStyles.fill}
      >
        Pegboard
      </AppText>
      <IconButton
        icon="help"
        label="Widgets help"
        onPress={() => navigation.navigate('WidgetsHelp')}
      />
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
  const banners = (
    <View style={styles.banners}>
      <TrialBanner onUnlock={() => navigation.navigate('Paywall')} />
      <UnreadableDataNotice />
      <BackupPausedNotice
        onOpenSettings={() => navigation.navigate('Settings')}
      />
    </View>
  );
  const overlay = (
    <>
      {isCreating && (
        <LayoutNameSheet
          title="New layout"
          submitLabel="Create"
          onSubmit={createLayout}
          onClose={() => setCreating(false)}
        />
      )}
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
      header={header}
      overlay={overlay}
      footerHeight={TOOLBAR_CLEARANCE - 8}
    >
      {records.length === 0 ? (
        <EmptyLibrary
          banners={banners}
          onCreate={startCreating}
          onRestore={() => navigation.navigate('Settings')}
        />
      ) : (
        <View style={sharedStyles.fill}>
          <LayoutList
            records={records}
            banners={banners}
            onOpen={openLayout}
            onOpenMenu={setMenuLayoutId}
          />
          <FloatingToolbar>
            <Button
              label="New layout"
              icon="plus"
              onPress={startCreating}
              style={styles.createButton}
            />
          </FloatingToolbar>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 14,
  },
  banners: { gap: 10, paddingBottom: 10 },
  createButton: { paddingHorizontal: 24, borderRadius: 21 },
});
