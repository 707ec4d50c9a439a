import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { createStore } from 'zustand';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { Button } from '../../components/ui/Button';
import { DiscardDialog } from '../../components/ui/overlays/DiscardDialog';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { getLayoutPreset } from '../../domain/icons/presets';
import type { Item, LaunchTarget } from '../../domain/items/item';
import { applyItemEdits, type ItemEdits } from '../../domain/items/itemEdits';
import { getLaunchUrl } from '../../domain/items/itemKinds';
import { replaceTarget } from '../../domain/items/itemRepair';
import { getItemContentKey } from '../../domain/layouts/contentKey';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { useFormValidation } from '../../hooks/ui/useFormValidation';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { useHasSidePanel } from '../../hooks/ui/useSidePanel';
import { useIsCompactHeight } from '../../hooks/ui/useViewport';
import { useDeleteItem } from '../../hooks/useDeleteItem';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import type { Background } from '../../types/icon';
import { getFailureReason } from '../../utils/result';
import { AppearanceFields } from './AppearanceFields';
import { ContentFields } from './ContentFields';
import { OpenFailureCallout } from './OpenFailureCallout';
import { PanelViewport } from './PanelViewport';
import { PickerSheets, type Picker } from './PickerSheets';
import { PreviewBoard } from './PreviewBoard';
import { RepairSheet, type RepairRoute } from './RepairSheet';

interface ItemEditorProps {
  record: LayoutRecord;
  savedItem: Item;
  hasOpenFailedInitially: boolean;
}

export function ItemEditor({
  record,
  savedItem,
  hasOpenFailedInitially,
}: ItemEditorProps): ReactElement {
  const { layout } = record;
  const { items, notices } = useStores();
  const { platform } = useServices().deviceInfo;
  const openTarget = useOpenTarget();
  const deleteItem = useDeleteItem();
  const runUndoableEdit = useUndoableEdit();
  const hasSidePanel = useHasSidePanel();
  const hasBoard = !useIsCompactHeight() || hasSidePanel;
  const isTestOnBoard = hasBoard && !hasSidePanel;
  const validation = useFormValidation();
  const scrollRef = useRef<ScrollView>(null);
  const [edits, setEdits] = useState<ItemEdits>({});
  const [hasOpenFailed, setOpenFailed] = useState(hasOpenFailedInitially);
  const [picker, setPicker] = useState<Picker | null>(null);
  const [repairRoute, setRepairRoute] = useState<RepairRoute | null>(null);
  /** The background during a drag on Angle, which renders only the preview. */
  const [draggedBackgroundStore] = useState(() =>
    createStore<Background | null>(() => null),
  );
  const { item, titleResult, targetResult } = applyItemEdits(
    savedItem,
    edits,
    getLayoutPreset(layout),
  );
  const isValid = titleResult.ok && targetResult.ok;
  const leaveGuard = useLeaveGuard(
    !isValid || getItemContentKey(item) !== getItemContentKey(savedItem),
  );

  function addEdits(newEdits: ItemEdits): void {
    draggedBackgroundStore.setState(null);
    setEdits(current => ({ ...current, ...newEdits }));
    if ('targetInput' in newEdits) {
      setOpenFailed(false);
    }
  }

  function showErrors(): void {
    validation.showErrors();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function saveItem(): void {
    if (!isValid) {
      showErrors();
    } else if (notices.reportResult(items.updateItem(layout.id, item))) {
      leaveGuard.leaveScreen();
    }
  }

  async function testTarget(launchTarget: LaunchTarget): Promise<void> {
    const hasFailed =
      targetResult.ok &&
      !(await openTarget(getLaunchUrl(launchTarget, platform)));
    setOpenFailed(hasFailed);
    if (!targetResult.ok || hasFailed) {
      showErrors();
    }
  }

  /** Saves at once, so that the widget works again however the user leaves the editor. */
  function repairTarget(launchTarget: LaunchTarget): void {
    const isAccepted = runUndoableEdit(
      layout.id,
      () => items.updateItem(layout.id, replaceTarget(savedItem, launchTarget)),
      'Saved. Tap Test to try it.',
    );
    if (isAccepted) {
      addEdits({ targetInput: undefined });
      setRepairRoute(null);
    }
  }

  function openPicker(nextPicker: Picker): void {
    Keyboard.dismiss();
    setPicker(nextPicker);
  }

  function openRepairSheet(route: RepairRoute): void {
    Keyboard.dismiss();
    setRepairRoute(route);
  }

  function removeItem(): void {
    leaveGuard.leaveScreen();
    deleteItem(layout, savedItem);
  }

  const testButton = item.target !== null && (
    <Button
      label="Test"
      icon="play"
      variant="neutral"
      isSmall
      onPress={() => testTarget(item)}
    />
  );
  const fields = (
    <ScrollColumn ref={scrollRef}>
      {hasOpenFailed && item.target !== null && (
        <OpenFailureCallout kind={item.kind} onRepair={openRepairSheet} />
      )}
      <ContentFields
        item={item}
        edits={edits}
        titleError={getFailureReason(titleResult)}
        targetError={validation.getError(targetResult)}
        onEdit={addEdits}
        onChooseCity={() => openPicker('city')}
        onChooseApp={() =>
          openRepairSheet(platform === 'ios' ? 'scheme' : 'alternative')
        }
      />
      {!isTestOnBoard && testButton}
      <AppearanceFields
        layout={layout}
        item={item}
        onEdit={addEdits}
        onPreviewBackground={draggedBackgroundStore.setState}
        onOpenPicker={openPicker}
      />
      <RowGroup>
        <Row
          icon="trash-can-outline"
          title="Delete item"
          isDestructive
          onPress={removeItem}
        />
      </RowGroup>
    </ScrollColumn>
  );
  const overlay = (
    <>
      {picker && (
        <PickerSheets
          picker={picker}
          record={record}
          item={item}
          onEdit={addEdits}
          onClose={() => setPicker(null)}
        />
      )}
      {repairRoute && (
        <RepairSheet
          item={item}
          route={repairRoute}
          onRouteChange={setRepairRoute}
          onRepair={repairTarget}
          onClose={() => setRepairRoute(null)}
        />
      )}
      {leaveGuard.isConfirming && (
        <DiscardDialog
          onDiscard={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Edit item"
          action={
            <Button label="Save" variant="tonal" isSmall onPress={saveItem} />
          }
        />
      }
      panel={hasSidePanel && <PanelViewport>{fields}</PanelViewport>}
      overlay={overlay}
    >
      {hasBoard && (
        <PreviewBoard
          record={record}
          item={item}
          draggedBackgroundStore={draggedBackgroundStore}
          action={isTestOnBoard && testButton}
        />
      )}
      {!hasSidePanel && fields}
    </Screen>
  );
}
