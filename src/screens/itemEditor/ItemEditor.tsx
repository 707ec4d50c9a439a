import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ItemPreview } from '../../components/tiles/ItemPreview';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { DiscardDialog } from '../../components/ui/DiscardDialog';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { sharedStyles } from '../../components/ui/sharedStyles';
import type { Item } from '../../domain/items/item';
import { normalizeTitle } from '../../domain/items/itemInput';
import {
  getLaunchUrl,
  isLaunchKind,
  isLiveTile,
  normalizeChangedTarget,
} from '../../domain/items/itemKinds';
import { getOpenFailureAdvice } from '../../domain/items/targets/openFailure';
import { getItemContentKey } from '../../domain/layouts/contentKey';
import type { Layout } from '../../domain/layouts/layout';
import { useAlternativeLabel } from '../../hooks/useAlternativeLabel';
import { useDeleteItem } from '../../hooks/useDeleteItem';
import { useFormValidation } from '../../hooks/useFormValidation';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useIsCompactHeight } from '../../hooks/useViewport';
import { createSuccess, getFailureReason } from '../../utils/result';
import { AppearanceFields } from './AppearanceFields';
import { ContentFields } from './ContentFields';
import { PickerSheets, type Picker } from './PickerSheets';
import { RepairSheet, type RepairRoute } from './RepairSheet';

interface ItemEditorProps {
  layout: Layout;
  savedItem: Item;
  hasOpenFailedInitially: boolean;
}

export function ItemEditor({
  layout,
  savedItem,
  hasOpenFailedInitially,
}: ItemEditorProps): ReactElement {
  const { items, notices } = useStores();
  const { platform } = useServices().deviceInfo;
  const openTarget = useOpenTarget();
  const deleteItem = useDeleteItem();
  const alternativeLabel = useAlternativeLabel();
  const isCompact = useIsCompactHeight();
  const validation = useFormValidation();
  const scrollRef = useRef<ScrollView>(null);
  /** Holds the title and the target as typed; they are normalized on Save and Test. */
  const [draft, setDraft] = useState(savedItem);
  const [hasOpenFailed, setOpenFailed] = useState(hasOpenFailedInitially);
  const [picker, setPicker] = useState<Picker | null>(null);
  const [repairRoute, setRepairRoute] = useState<RepairRoute | null>(null);
  const leaveGuard = useLeaveGuard(
    getItemContentKey(draft) !== getItemContentKey(savedItem),
  );
  const title = normalizeTitle(draft.title);
  const target =
    draft.target === null
      ? createSuccess(null)
      : normalizeChangedTarget(savedItem, draft.kind, draft.target);

  function updateDraft(changes: Partial<Item>): void {
    setDraft(current => ({ ...current, ...changes } as Item));
    if (changes.target !== undefined) {
      setOpenFailed(false);
    }
  }

  function showErrors(): void {
    validation.showErrors();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function saveItem(): void {
    if (!title.ok || !target.ok) {
      showErrors();
    } else if (
      items.updateItem(layout.id, {
        ...draft,
        title: title.value,
        target: target.value,
      } as Item).ok
    ) {
      leaveGuard.leaveScreen();
    }
  }

  async function testTarget(): Promise<void> {
    const url = target.ok
      ? getLaunchUrl({ kind: draft.kind, target: target.value }, platform)
      : null;
    const hasFailed = url !== null && !(await openTarget(url));
    setOpenFailed(hasFailed);
    if (url === null || hasFailed) {
      showErrors();
    }
  }

  /** Saves at once, so that the widget works again however the user leaves the editor. */
  function repairTarget(changes: Pick<Item, 'kind' | 'target'>): void {
    if (items.updateItem(layout.id, { ...savedItem, ...changes } as Item).ok) {
      updateDraft(changes as Partial<Item>);
      setRepairRoute(null);
      notices.showNotice('Saved. Tap Test to try it.');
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

  const testButton = !isLiveTile(draft.kind) && (
    <Button
      label="Test"
      icon="play"
      variant="neutral"
      isSmall
      onPress={testTarget}
    />
  );
  const overlay = (
    <>
      {picker && (
        <PickerSheets
          picker={picker}
          draft={draft}
          onChange={updateDraft}
          onClose={() => setPicker(null)}
        />
      )}
      {repairRoute && (
        <RepairSheet
          item={savedItem}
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
      overlay={overlay}
    >
      {!isCompact && (
        <View style={[sharedStyles.column, styles.preview]}>
          <ItemPreview
            item={draft}
            cornerRadius={layout.cornerRadius}
            action={testButton}
          />
        </View>
      )}
      <ScrollColumn ref={scrollRef}>
        {hasOpenFailed && isLaunchKind(draft.kind) && (
          <Callout
            tone="error"
            message={getOpenFailureAdvice(draft.kind, platform).message}
            actions={[
              {
                label: 'Guess scheme',
                onPress: () => openRepairSheet('scheme'),
              },
              {
                label: alternativeLabel,
                onPress: () => openRepairSheet('alternative'),
              },
            ]}
          />
        )}
        <ContentFields
          draft={draft}
          titleError={getFailureReason(title)}
          targetError={validation.getError(target)}
          onChange={updateDraft}
          onChooseCity={() => openPicker('city')}
        />
        {isCompact && testButton}
        <AppearanceFields
          draft={draft}
          onChange={updateDraft}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { paddingBottom: 14 },
});
