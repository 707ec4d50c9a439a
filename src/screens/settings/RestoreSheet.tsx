import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LayoutPreview } from '../../components/tiles/LayoutPreview';
import { AppText } from '../../components/ui/AppText';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import type { BackupSnapshot } from '../../domain/backup/backupSchema';
import { getBackupRecords } from '../../domain/backup/backupSnapshot';
import { getIllustrationLayout } from '../../domain/widgets/illustrationLayout';
import { useStores } from '../../hooks/useStores';
import { formatCount } from '../../utils/text';
import { useTimestampFormatter } from './useTimestampFormatter';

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
  const layoutSummary = formatCount(snapshot.layouts.length, 'layout');

  async function mergeBackup(): Promise<void> {
    onClose();
    const addedCount = await restore.mergeBackup(snapshot);
    if (notices.reportResult(addedCount)) {
      notices.showNotice(
        addedCount.value === 0
          ? 'You already have everything in this backup'
          : `Added ${formatCount(addedCount.value, 'layout')}`,
      );
    }
  }

  async function replaceLibrary(): Promise<void> {
    onClose();
    if (notices.reportResult(await restore.replaceWithBackup(snapshot))) {
      notices.showNotice(`Restored ${layoutSummary}`, {
        label: 'Undo',
        onPress: () => notices.reportResult(restore.undoReplace()),
      });
    }
  }

  return (
    <BottomSheet title="Restore backup" onClose={onClose}>
      <ScrollColumn>
        {snapshot.items.length > 0 && (
          <LayoutPreview
            layout={getIllustrationLayout(getBackupRecords(snapshot))}
            style={styles.preview}
          />
        )}
        <View>
          <AppText variant="header" isCentered>
            {`${layoutSummary} · ${formatCount(snapshot.items.length, 'item')}`}
          </AppText>
          <AppText variant="note" color="onSurfaceVariant" isCentered>
            {formatTimestamp(snapshot.createdAt)}
          </AppText>
        </View>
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
            onPress={replaceLibrary}
          />
        </RowGroup>
      </ScrollColumn>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  preview: { height: 150 },
});
