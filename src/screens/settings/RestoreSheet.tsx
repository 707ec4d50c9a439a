import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayoutPreview } from '../../components/tiles/LayoutPreview';
import { AppText } from '../../components/ui/AppText';
import { Callout } from '../../components/ui/Callout';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { ConfirmDialog } from '../../components/ui/overlays/ConfirmDialog';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { RECENTLY_DELETED_DAY_COUNT } from '../../constants/time';
import {
  getBackupRecords,
  type BackupSnapshot,
} from '../../domain/backup/backupSchema';
import { describeMerge } from '../../domain/backup/merge';
import { countItems } from '../../domain/layouts/layoutRecord';
import { getIllustrationLayout } from '../../domain/widgets/illustrationLayout';
import { useStores } from '../../hooks/useStores';
import { useTimestampFormatter } from '../../hooks/useTimestampFormatter';
import { formatCount } from '../../utils/text';
import { useUndoReplace } from './useUndoReplace';

interface RestoreSheetProps {
  snapshot: BackupSnapshot;
  onClose(): void;
}

export function RestoreSheet({
  snapshot,
  onClose,
}: RestoreSheetProps): ReactElement {
  const { restore, notices } = useStores();
  const formatTimestamp = useTimestampFormatter();
  const undoReplace = useUndoReplace();
  const [isConfirming, setConfirming] = useState(false);
  const isEmpty = snapshot.layouts.length === 0;
  const layoutSummary = formatCount(snapshot.layouts.length, 'layout');
  const itemCount = countItems(snapshot.items);

  function mergeBackup(): void {
    onClose();
    notices.reportSaved(restore.mergeBackup(snapshot), outcome =>
      notices.showNotice(describeMerge(outcome)),
    );
  }

  function replaceLibrary(): void {
    onClose();
    notices.reportSaved(restore.replaceWithBackup(snapshot), () =>
      notices.showNotice(
        isEmpty ? 'Removed all layouts' : `Restored ${layoutSummary}`,
        {
          label: 'Undo',
          onPress: undoReplace,
        },
      ),
    );
  }

  if (isConfirming) {
    return (
      <ConfirmDialog
        title="Replace with an empty backup?"
        message={`This backup has no layouts, so your widgets will have nothing to show. Your layouts stay in Recently deleted for ${RECENTLY_DELETED_DAY_COUNT} days.`}
        confirmLabel="Replace"
        onConfirm={replaceLibrary}
        onCancel={() => setConfirming(false)}
      />
    );
  }
  return (
    <BottomSheet title="Restore backup" onClose={onClose}>
      <ScrollColumn>
        {itemCount > 0 && (
          <LayoutPreview
            layout={getIllustrationLayout(getBackupRecords(snapshot))}
            style={styles.preview}
          />
        )}
        <View>
          <AppText variant="header" isCentered>
            {`${layoutSummary} · ${formatCount(itemCount, 'item')}`}
          </AppText>
          <AppText variant="note" color="onSurfaceVariant" isCentered>
            {formatTimestamp(snapshot.createdAt)}
          </AppText>
        </View>
        {isEmpty && (
          <Callout
            tone="warning"
            message="This backup has no layouts. Replace would remove all of yours."
          />
        )}
        <RowGroup>
          <Row
            icon="call-merge"
            iconColor="primary"
            title="Merge"
            subtitle="Keep your layouts and add what’s missing"
            onPress={mergeBackup}
          />
          <Row
            icon="swap-horizontal"
            title="Replace"
            subtitle="Keep only the backup. You can undo this."
            onPress={isEmpty ? () => setConfirming(true) : replaceLibrary}
          />
        </RowGroup>
      </ScrollColumn>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 150 },
});
