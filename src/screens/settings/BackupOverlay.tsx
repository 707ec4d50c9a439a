import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { BottomSheet } from '../../components/ui/overlays/BottomSheet';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { ScrollColumn } from '../../components/ui/ScrollColumn';
import { useStores } from '../../hooks/useStores';
import { OverwriteDialog } from './OverwriteDialog';
import { RestoreSheet } from './RestoreSheet';
import type { BackupFlow } from './useBackupFlow';

interface BackupOverlayProps {
  flow: BackupFlow;
}

/** The sheet or dialog for the backup flow's current step. */
export function BackupOverlay({
  flow,
}: BackupOverlayProps): ReactElement | null {
  const { backup } = useStores();
  const conflict = useStore(backup, state => state.conflict);
  const { step } = flow;
  const closeStep = (): void => flow.setStep(null);

  if (step?.type === 'restore') {
    return <RestoreSheet snapshot={step.snapshot} onClose={closeStep} />;
  }
  if (step?.type === 'chooseDocument') {
    return (
      <BottomSheet title="Backup file" onClose={closeStep}>
        <ScrollColumn>
          <RowGroup>
            <Row
              icon="file-plus-outline"
              title="Create a new file"
              subtitle="Save it in your cloud drive, such as Google Drive"
              onPress={() =>
                flow.chooseDocument('createDocument', step.purpose)
              }
            />
            <Row
              icon="file-search-outline"
              title="Use an existing file"
              subtitle="A backup from this or another device"
              onPress={() => flow.chooseDocument('openDocument', step.purpose)}
            />
          </RowGroup>
        </ScrollColumn>
      </BottomSheet>
    );
  }
  if (step?.type !== 'confirmOverwrite' || conflict === null) {
    return null;
  }
  return (
    <OverwriteDialog
      conflict={conflict}
      onConfirm={flow.overwriteBackup}
      onCancel={() => {
        closeStep();
        if (step.cancelsRequest) {
          backup.cancelRequest();
        }
      }}
    />
  );
}
