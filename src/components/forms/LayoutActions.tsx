import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Layout, LayoutRecord } from '../../domain/layouts/layout';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import { useEditorSize } from '../../hooks/useEditorSize';
import { useOpenLayout } from '../../hooks/useOpenLayout';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { LayoutPreview } from '../tiles/LayoutPreview';
import { BottomSheet } from '../ui/overlays/BottomSheet';
import { Row } from '../ui/rows/Row';
import { RowGroup } from '../ui/rows/RowGroup';
import { ScrollColumn } from '../ui/ScrollColumn';
import { DeleteLayoutDialog } from './DeleteLayoutDialog';
import { LayoutNameSheet } from './LayoutNameSheet';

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
  const size = useEditorSize(id);
  const isInEditor = useRoute().name === 'LayoutEditor';
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  function startStep(nextStep: 'rename' | 'delete'): void {
    if (entitlement.requireEditAccess()) {
      setStep(nextStep);
    }
  }

  function announceCopy(copy: Layout): void {
    haptics.playSuccess();
    if (isInEditor) {
      notices.showNotice(`Created and opened “${copy.name}”`);
    } else {
      notices.showNotice(`Created “${copy.name}”`, {
        label: 'Open',
        onPress: () => openLayout(copy.id),
      });
    }
  }

  function duplicateLayout(): void {
    onClose();
    const copyResult = layouts.duplicateLayout(id);
    if (notices.reportSaved(copyResult, announceCopy) && isInEditor) {
      openLayout(copyResult.value.id);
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
    return <DeleteLayoutDialog record={record} onClose={onClose} />;
  }
  return (
    <BottomSheet title={name} onClose={onClose}>
      <ScrollColumn>
        <LayoutPreview
          layout={resolveWidgetLayout(record)}
          size={size}
          style={size === 'large' ? styles.tallPreview : styles.preview}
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
  tallPreview: { height: 220 },
});
