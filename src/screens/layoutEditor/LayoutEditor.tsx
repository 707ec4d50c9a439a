import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOOLBAR_CLEARANCE } from '../../components/screen/FloatingToolbar';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { DotBoard } from '../../components/tiles/DotBoard';
import { IconButton } from '../../components/ui/IconButton';
import { sharedStyles } from '../../components/ui/sharedStyles';
import type { LayoutRecord, LayoutSettings } from '../../domain/layouts/layout';
import { useStores } from '../../hooks/useStores';
import type { WidgetSize } from '../../types/geometry';
import type { AppNavigation } from '../../types/navigation';
import { AddItemSheet } from '../addItem/AddItemSheet';
import { BoardHint } from './BoardHint';
import { EditorBoard } from './EditorBoard';
import { EditorMenu } from './EditorMenu';
import { EditorToolbar } from './EditorToolbar';
import { GridControls } from './GridControls';
import { ItemMenu } from './ItemMenu';
import { LayoutStyleSheet } from './LayoutStyleSheet';

type OpenSheet =
  | { type: 'addItem' | 'style' | 'layoutMenu' }
  | { type: 'itemMenu'; itemId: string };

interface LayoutEditorProps {
  record: LayoutRecord;
}

export function LayoutEditor({ record }: LayoutEditorProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { layouts, items, notices, entitlement } = useStores();
  const layoutId = record.layout.id;
  const [size, setSize] = useState<WidgetSize>('medium');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  /** The values of a slider that is still being dragged. They are drawn, but not saved yet. */
  const [pendingSettings, setPendingSettings] = useState<
    Partial<LayoutSettings>
  >({});
  const layout = { ...record.layout, ...pendingSettings };
  const closeSheet = useCallback(() => setSheet(null), []);

  const openSheet = useCallback(
    (nextSheet: OpenSheet) =>
      setSheet(entitlement.requireEditAccess() ? nextSheet : null),
    [entitlement],
  );
  const openItemMenu = useCallback(
    (itemId: string) => openSheet({ type: 'itemMenu', itemId }),
    [openSheet],
  );

  const editItem = useCallback(
    (itemId: string) => {
      setSheet(null);
      if (entitlement.requireEditAccess()) {
        notices.dismissNotice();
        navigation.navigate('ItemEditor', { itemId });
      }
    },
    [entitlement, navigation, notices],
  );

  const moveItem = useCallback(
    (itemId: string, toIndex: number) =>
      items.moveItem(layoutId, itemId, toIndex).ok,
    [items, layoutId],
  );

  function saveSettings(settings: Partial<LayoutSettings>): void {
    layouts.updateSettings(layoutId, settings);
    setPendingSettings({});
  }

  function closeStyleSheet(): void {
    // A screen reader changes a slider without ever completing a drag.
    if (Object.keys(pendingSettings).length > 0) {
      saveSettings(pendingSettings);
    }
    closeSheet();
  }

  const overlay = (
    <>
      {sheet?.type === 'addItem' && (
        <AddItemSheet record={record} onClose={closeSheet} />
      )}
      {sheet?.type === 'layoutMenu' && (
        <EditorMenu record={record} onClose={closeSheet} />
      )}
      {sheet?.type === 'itemMenu' && (
        <ItemMenu
          record={record}
          itemId={sheet.itemId}
          onEdit={editItem}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'style' && (
        <LayoutStyleSheet
          settings={layout}
          onPreview={settings =>
            setPendingSettings({ ...pendingSettings, ...settings })
          }
          onSave={settings => saveSettings({ ...pendingSettings, ...settings })}
          onClose={closeStyleSheet}
        />
      )}
    </>
  );
  const menuButton = (
    <IconButton
      icon="dots-horizontal"
      label="Layout actions"
      onPress={() => setSheet({ type: 'layoutMenu' })}
    />
  );
  const marginBottom = useSafeAreaInsets().bottom + TOOLBAR_CLEARANCE;
  const isStyling = sheet?.type === 'style';

  return (
    <Screen
      header={<ScreenHeader title={layout.name} action={menuButton} />}
      overlay={overlay}
      footerHeight={TOOLBAR_CLEARANCE - 8}
    >
      {/* While the style sheet is open, the grid moves up to stay in view. */}
      {!isStyling && (
        <GridControls
          layout={layout}
          size={size}
          onSizeChange={setSize}
          onSave={saveSettings}
        />
      )}
      <View style={sharedStyles.fill}>
        <DotBoard style={[styles.board, { marginBottom }]}>
          {boardSize => (
            <EditorBoard
              items={record.items}
              gridStyle={layout}
              size={size}
              boardSize={boardSize}
              isScrolledToTop={isStyling}
              onAdd={() => openSheet({ type: 'addItem' })}
              onEdit={editItem}
              onOpenMenu={openItemMenu}
              onMove={moveItem}
            >
              <BoardHint layout={layout} size={size} />
            </EditorBoard>
          )}
        </DotBoard>
        <EditorToolbar
          layout={layout}
          onAdd={() => openSheet({ type: 'addItem' })}
          onStyle={() => openSheet({ type: 'style' })}
          onSave={saveSettings}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, marginHorizontal: 8 },
});
