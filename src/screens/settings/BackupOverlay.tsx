import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { useStores } from '../../hooks/useStores';
import type { BackupConflict } from '../../stores/backup/cloudBackupStore';
import { formatCount } from '../../utils/text';
import { RestoreSheet } from './RestoreSheet';
import type { BackupFlow } from './useBackupFlow';
import { useTimestampFormatter } from './useTimestampFormatter';

const EXPLANATION_BY_CAUSE: Record<BackupConflict['cause'], string> = {
  unknownBackup:
    'It may hold layouts that aren’t on this device. To keep them, cancel and use Restore.',
  emptyLibrary: 'This device has no layouts, so the new backup would be empty.',
  unreadableRecords:
    'Some data on this device can’t be opened, so the new backup would lack it.',
};

interface BackupOverlayProps {
  flow: BackupFlow;
}

/** The sheet or dialog for the backup flow's current step. */
export function BackupOverlay({
  flow,
}: BackupOverlayProps): ReactElement | null {
  const conflict = useStore(useStores().backup, state => state.conflict);
  const formatTimestamp = useTimestampFormatter();
  const closeStep = (): void => flow.setStep(null);

  if (flow.step?.type === 'restore') {
    return <RestoreSheet snapshot={flow.step.snapshot} onClose={closeStep} />;
  }
  if (flow.step?.type === 'chooseDocument') {
    return (
      <BottomSheet title="Backup file" onClose={closeStep}>
        <ScrollColumn>
          <RowGroup>
            <Row
              icon="file-plus-outline"
              title="Create a new file"
              subtitle="Save it in your cloud drive, such as Google Drive"
              onPress={() => flow.changeDocument('createDocument')}
            />
            <Row
              icon="file-search-outline"
              title="Use an existing file"
              subtitle="A backup from this or another device"
              onPress={() => flow.changeDocument('openDocument')}
            />
          </RowGroup>
        </ScrollColumn>
      </BottomSheet>
    );
  }
  if (flow.step?.type !== 'confirmOverwrite' || conflict === null) {
    return null;
  }
  const { existingBackup, cause } = conflict;
  const description = existingBackup
    ? `Your cloud has a backup from ${formatTimestamp(
        existingBackup.createdAt,
      )} with ${formatCount(existingBackup.layouts.length, 'layout')}. ${
        EXPLANATION_BY_CAUSE[cause]
      }`
    : 'Your cloud has a backup file that this version of Pegboard can’t read. It may come from a newer version.';
  return (
    <ConfirmDialog
      title="Overwrite the backup?"
      message={description}
      confirmLabel="Overwrite"
      onConfirm={flow.overwriteBackup}
      onCancel={closeStep}
    />
  );
}
