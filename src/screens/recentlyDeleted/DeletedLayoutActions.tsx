import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LayoutPreview } from '../../components/tiles/LayoutPreview';
import { AppText } from '../../components/ui/AppText';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { ConfirmDialog } from '../../components/ui/overlays/ConfirmDialog';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import type { DeletedLayout } from '../../domain/layouts/deletedLayout';
import { findRecord } from '../../domain/layouts/library';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import { useOpenLayout } from '../../hooks/useOpenLayout';
import { useStores } from '../../hooks/useStores';
import { useTimestampFormatter } from '../../hooks/useTimestampFormatter';
import { createSuccess } from '../../utils/result';
import type { LoadedEntry } from './useEntryPages';

const DESCRIPTION_BY_CAUSE: Record<DeletedLayout['cause'], string> = {
  delete: 'Deleted',
  replace: 'Replaced by a backup',
  undoReplace: 'Removed by Undo restore',
};

interface DeletedLayoutActionsProps {
  entry: LoadedEntry;
  onClose(): void;
}

/** The menu of a deleted layout, and the dialog that confirms its removal. */
export function DeletedLayoutActions({
  entry,
  onClose,
}: DeletedLayoutActionsProps): ReactElement {
  const { layouts, recentlyDeleted, restore, notices } = useStores();
  const formatTimestamp = useTimestampFormatter();
  const openLayout = useOpenLayout();
  const [isConfirming, setConfirming] = useState(false);
  const { layout, cause } = entry.content;
  const isIdUsed =
    findRecord(layouts.getState().records, layout.id) !== undefined;
  const isPartOfUndo = restore
    .getState()
    .replaceUndo?.entryIds.includes(entry.id);

  function restoreLayout(): void {
    onClose();
    notices.reportSaved(layouts.restoreLayout(entry.id), ({ id, name }) =>
      notices.showNotice(`Restored “${name}”`, {
        label: 'Open',
        onPress: () => openLayout(id),
      }),
    );
  }

  function removeEntry(): void {
    onClose();
    recentlyDeleted.removeEntries([entry.id]);
    notices.reportSaved(createSuccess(layout.name), name =>
      notices.showNotice(`Removed “${name}”`),
    );
  }

  if (isConfirming) {
    return (
      <ConfirmDialog
        title={`Remove “${layout.name}” for good?`}
        message={
          isPartOfUndo
            ? 'It can’t be brought back, and you can no longer undo the restore that replaced it.'
            : 'It can’t be brought back.'
        }
        confirmLabel="Remove"
        onConfirm={removeEntry}
        onCancel={onClose}
      />
    );
  }
  return (
    <BottomSheet title={layout.name} onClose={onClose}>
      <ScrollColumn>
        <LayoutPreview
          layout={resolveWidgetLayout(entry.content)}
          style={styles.preview}
        />
        <AppText variant="note" color="onSurfaceVariant" isCentered>
          {`${DESCRIPTION_BY_CAUSE[cause]} on ${formatTimestamp(
            entry.deletionTimestamp,
          )}`}
        </AppText>
        <RowGroup>
          <Row
            icon="restore"
            iconColor="primary"
            title="Restore"
            subtitle={
              isIdUsed
                ? 'As a copy, beside the version you have now'
                : 'Widgets that showed it will show it again'
            }
            onPress={restoreLayout}
          />
          <Row
            icon="delete-forever-outline"
            title="Remove for good"
            isDestructive
            onPress={() => setConfirming(true)}
          />
        </RowGroup>
      </ScrollColumn>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 162 },
});
