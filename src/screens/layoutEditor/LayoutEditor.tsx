import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { TOOLBAR_CLEARANCE } from '../../components/screen/FloatingToolbar';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { IconButton } from '../../components/ui/IconButton';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { getGridStyle, type LayoutRecord } from '../../domain/layouts/layout';
import { useHasSidePanel } from '../../hooks/ui/useSidePanel';
import { useEditorSize } from '../../hooks/useEditorSize';
import { useStores } from '../../hooks/useStores';
import type { AppNavigation } from '../../types/navigation';
import { AddItemSheet } from '../addItem/AddItemSheet';
import { useAddItemPreload } from '../addItem/useAddItemPreload';
import { LayoutStyleSheet } from '../layoutStyle/LayoutStyleSheet';
import { BoardSection } from './BoardSection';
import type { CellActions } from './cellActions';
import { EditorMenu } from './EditorMenu';
import { EditorPanel } from './EditorPanel';
import { EditorToolbar } from './EditorToolbar';
import { GridControls } from './GridControls';
import { ItemMenu } from './ItemMenu';

const PANEL_BOTTOM_MARGIN = 12;

type OpenSheet =
  | { type: 'addItem' | 'style' | 'layoutMenu'; startIndex?: number }
  | { type: 'itemMenu'; itemId: string };

interface LayoutEditorProps {
  record: LayoutRecord;
}

export function LayoutEditor({ record }: LayoutEditorProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { layouts, items, notices, entitlement } = useStores();
  const hasSidePanel = useHasSidePanel();
  useAddItemPreload();
  const { layout } = record;
  const layoutId = layout.id;
  const size = useEditorSize(layoutId);
  // Keeps its identity through an edit of the items, so the unchanged cells do not render again.
  const gridStyle = useShallow(getGridStyle)(layout);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = useCallback(() => setSheet(null), []);
  const openSheet = useCallback(
    (nextSheet: OpenSheet) =>
      setSheet(entitlement.requireEditAccess() ? nextSheet : null),
    [entitlement],
  );
  const openToolSheet = useCallback(
    (type: 'addItem' | 'style') => openSheet({ type }),
    [openSheet],
  );

  const cellActions = useMemo<CellActions>(
    () => ({
      editItem(itemId) {
        setSheet(null);
        if (entitlement.requireEditAccess()) {
          notices.dismissNotice();
          navigation.navigate('ItemEditor', { itemId });
        }
      },
      openItemMenu: itemId => openSheet({ type: 'itemMenu', itemId }),
      addItemAt: startIndex => openSheet({ type: 'addItem', startIndex }),
      moveItem: (itemId, toIndex) =>
        notices.reportResult(items.moveItem(layoutId, itemId, toIndex)),
      insertGap: index =>
        notices.reportResult(items.insertGap(layoutId, index)),
      removeGap: gapId =>
        notices.reportResult(items.removeGap(layoutId, gapId)),
    }),
    [entitlement, items, layoutId, navigation, notices, openSheet],
  );

  function renderSheet(): ReactElement | undefined {
    switch (sheet?.type) {
      case 'addItem':
        return (
          <AddItemSheet
            record={record}
            size={size}
            startIndex={sheet.startIndex}
            onClose={closeSheet}
          />
        );
      case 'style':
        return (
          <LayoutStyleSheet record={record} size={size} onClose={closeSheet} />
        );
      case 'layoutMenu':
        return <EditorMenu record={record} onClose={closeSheet} />;
      case 'itemMenu':
        return (
          <ItemMenu
            record={record}
            itemId={sheet.itemId}
            onEdit={cellActions.editItem}
            onClose={closeSheet}
          />
        );
    }
  }

  const header = useMemo(
    () => (
      <ScreenHeader
        title={layout.name}
        action={
          <IconButton
            icon="dots-horizontal"
            label="Layout actions"
            onPress={() => setSheet({ type: 'layoutMenu' })}
          />
        }
      />
    ),
    [layout.name],
  );
  const gridControls = (
    <GridControls layoutId={layoutId} gridStyle={gridStyle} size={size} />
  );
  const toolProps = {
    layoutId,
    showLabels: layout.showLabels,
    canUndo: layouts.canUndoEdit(record),
    onOpenSheet: openToolSheet,
  };
  const paddingBottom =
    useSafeAreaInsets().bottom +
    (hasSidePanel ? PANEL_BOTTOM_MARGIN : TOOLBAR_CLEARANCE);

  return (
    <Screen
      header={header}
      panel={
        hasSidePanel && (
          <EditorPanel {...toolProps} gridControls={gridControls} />
        )
      }
      overlay={renderSheet()}
      footerHeight={hasSidePanel ? 0 : TOOLBAR_CLEARANCE - 8}
    >
      {!hasSidePanel && gridControls}
      <View style={[sharedStyles.fill, { paddingBottom }]}>
        <BoardSection
          record={record}
          gridStyle={gridStyle}
          size={size}
          actions={cellActions}
        />
        {!hasSidePanel && <EditorToolbar {...toolProps} />}
      </View>
    </Screen>
  );
}
