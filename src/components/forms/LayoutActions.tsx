import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import { useOpenLayout } from '../../hooks/useOpenLayout';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useWidgetCount } from '../../hooks/useWidgetCount';
import { formatCount } from '../../utils/text';
import { LayoutPreview } from '../tiles/LayoutPreview';
import { BottomSheet } from '../ui/BottomSheet';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { ScrollColumn } from '../ui/ScrollColumn';
import { LayoutNameSheet } from './LayoutNameSheet';

function getDeleteMessage(itemCount: number, widgetCount: number): string {
  const subject =
    itemCount === 0
      ? 'This layout'
      : `This layout and its ${formatCount(itemCount, 'item')}`;
  const warning = `${formatCount(widgetCount, 'widget')} on your Home Screen ${
    widgetCount === 1 ? 'uses' : 'use'
  } this layout and will show “Choose a layout”.\n\n`;
  return `${
    widgetCount > 0 ? warning : ''
  }${subject} will be deleted. This can’t be undone.`;
}

interface LayoutActionsProps {
  record: LayoutRecord;
  onClose(): void;
  /** Further content for the menu, below Duplicate, Rename and Delete. */
  children?: ReactNode;
}

/** The layout menu, with the rename sheet and the delete dialog that follow from it. */
export function LayoutActions({
  record,
  onClose,
  children,
}: LayoutActionsProps): ReactElement {
  const { layouts, notices, entitlement } = useStores();
  const { haptics } = useServices();
  const openLayout = useOpenLayout();
  const { id, name } = record.layout;
  const widgetCount = useWidgetCount(id);
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  function startStep(nextStep: 'rename' | 'delete'): void {
    if (entitlement.requireEditAccess()) {
      setStep(nextStep);
    }
  }

  function duplicateLayout(): void {
    onClose();
    const copy = layouts.duplicateLayout(id);
    if (notices.reportResult(copy)) {
      haptics.playSuccess();
      notices.showNotice(`Created “${copy.value.name}”`, {
        label: 'Open',
        onPress: () => openLayout(copy.value.id),
      });
    }
  }

  function deleteLayout(): void {
    onClose();
    if (notices.reportResult(layouts.deleteLayout(id))) {
      notices.showNotice(`Deleted “${name}”`);
    }
  }

  if (step === 'rename') {
    return (
      <LayoutNameSheet
        title="Rename layout"
        submitLabel="Save"
        initialName={name}
        onSubmit={input => layouts.renameLayout(id, input)}
        onClose={onClose}
      />
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmDialog
        title={`Delete “${name}”?`}
        message={getDeleteMessage(record.items.length, widgetCount)}
        confirmLabel="Delete"
        onConfirm={deleteLayout}
        onCancel={onClose}
      />
    );
  }
  return (
    <BottomSheet title={name} onClose={onClose}>
      <ScrollColumn>
        <LayoutPreview
          layout={resolveWidgetLayout(record)}
          style={styles.preview}
        />
        <RowGroup>
          <Row
            icon="content-copy"
            iconColor="primary"
            title="Duplicate"
            subtitle="A separate copy you can change freely"
            onPress={duplicateLayout}
          />
          <Row
            icon="pencil"
            title="Rename"
            onPress={() => startStep('rename')}
          />
          <Row
            icon="trash-can-outline"
            title="Delete"
            isDestructive
            onPress={() => startStep('delete')}
          />
        </RowGroup>
        {children}
      </ScrollColumn>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 162 },
});
