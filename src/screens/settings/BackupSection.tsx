import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Row } from '../../components/ui/rows/Row';
import { RowGroup } from '../../components/ui/rows/RowGroup';
import { SwitchRow } from '../../components/ui/rows/SwitchRow';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { Spinner } from '../../components/ui/Spinner';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { useTimestampFormatter } from '../../hooks/useTimestampFormatter';
import { useUnreadableLayoutCount } from '../../hooks/useUnreadableLayoutCount';
import { BackupProblem } from './BackupProblem';
import type { BackupFlow } from './useBackupFlow';
import { useUndoReplace } from './useUndoReplace';

interface BackupSectionProps {
  flow: BackupFlow;
}

export function BackupSection({ flow }: BackupSectionProps): ReactElement {
  const usesDocument = useServices().backupStore.documentPicker !== null;
  const { backup, restore, layouts } = useStores();
  const { settings, isBackingUp } = useStore(backup);
  const { isReading, replaceUndo } = useStore(restore);
  const isLibraryEmpty = useStore(layouts, state => state.records.length === 0);
  const hasUnreadableLayouts = useUnreadableLayoutCount() > 0;
  const formatTimestamp = useTimestampFormatter();
  const undoReplace = useUndoReplace();

  function describeAutomaticBackup(): string {
    if (settings.isAutomatic && hasUnreadableLayouts) {
      return 'Paused while some layouts can’t be opened';
    }
    if (settings.isAutomatic && isLibraryEmpty) {
      return 'Paused until you have a layout';
    }
    return `Automatic, to ${
      usesDocument ? 'your cloud drive' : 'iCloud Drive'
    }`;
  }

  return (
    <>
      <SectionLabel>Backup</SectionLabel>
      <RowGroup>
        <SwitchRow
          icon="cloud-outline"
          title="Cloud backup"
          subtitle={describeAutomaticBackup()}
          isOn={settings.isAutomatic}
          isRepeatable={false}
          onChange={flow.setAutomatic}
        />
        {usesDocument && (
          <Row
            icon="file-outline"
            title="Backup file"
            subtitle={flow.documentName ?? 'None chosen'}
            hasChevron
            onPress={() =>
              flow.setStep({
                type: 'chooseDocument',
                purpose: 'changeDocument',
              })
            }
          />
        )}
        <Row
          icon="cloud-upload-outline"
          title="Back up now"
          subtitle={
            settings.lastBackupAt
              ? `Last backup: ${formatTimestamp(settings.lastBackupAt)}`
              : 'No backup from this device yet'
          }
          trailing={isBackingUp && <Spinner />}
          isDisabled={isBackingUp}
          onPress={flow.backUpNow}
        />
        <Row
          icon="cloud-download-outline"
          title="Restore"
          subtitle="Replace or merge your layouts"
          trailing={isReading && <Spinner />}
          isDisabled={isReading}
          onPress={flow.startRestore}
        />
        {replaceUndo && (
          <Row
            icon="undo"
            title="Undo restore"
            subtitle="Until your next change"
            onPress={undoReplace}
          />
        )}
      </RowGroup>
      <BackupProblem flow={flow} />
    </>
  );
}
