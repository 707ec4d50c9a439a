import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';
import { Callout } from '../../components/ui/Callout';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { BACKUP_RETRY_MESSAGE } from '../../domain/backup/backupMessages';
import { useHasUnreadableData } from '../../hooks/useHasUnreadableData';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { BackupFlow } from './useBackupFlow';
import { useTimestampFormatter } from './useTimestampFormatter';

interface BackupSectionProps {
  flow: BackupFlow;
}

export function BackupSection({ flow }: BackupSectionProps): ReactElement {
  const usesDocument = useServices().backupStore.documentPicker !== null;
  const { backup, restore, layouts, notices } = useStores();
  const { settings, isBackingUp, failureMessage, conflict } = useStore(backup);
  const { isReading, replacedRecords } = useStore(restore);
  const isLibraryEmpty = useStore(layouts, state => state.records.length === 0);
  const hasUnreadableData = useHasUnreadableData();
  const formatTimestamp = useTimestampFormatter();
  const isBusy = isBackingUp || isReading;
  const spinner = <ActivityIndicator size={20} />;
  const documentActions = usesDocument
    ? [
        {
          label: 'Choose a file',
          onPress: () => flow.setStep({ type: 'chooseDocument' }),
        },
      ]
    : [];

  function describeAutomaticBackup(): string {
    if (settings.isAutomatic && hasUnreadableData) {
      return 'Paused while some data can’t be opened';
    }
    if (settings.isAutomatic && isLibraryEmpty) {
      return 'Paused until you have a layout';
    }
    return `Automatic, to ${
      usesDocument ? 'your cloud drive' : 'iCloud Drive'
    }`;
  }

  function undoReplace(): void {
    if (notices.reportResult(restore.undoReplace())) {
      notices.showNotice('Your previous layouts are back');
    }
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
          onChange={flow.setAutomatic}
        />
        {usesDocument && (
          <Row
            icon="file-outline"
            title="Backup file"
            subtitle={flow.documentName ?? 'None chosen'}
            hasChevron
            onPress={() => flow.setStep({ type: 'chooseDocument' })}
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
          trailing={isBackingUp && spinner}
          isDisabled={isBusy}
          onPress={flow.backUpNow}
        />
        <Row
          icon="cloud-download-outline"
          title="Restore"
          subtitle="Replace or merge your layouts"
          trailing={isReading && spinner}
          isDisabled={isBusy}
          onPress={flow.startRestore}
        />
        {replacedRecords && (
          <Row
            icon="undo"
            title="Undo restore"
            subtitle="Until your next change"
            onPress={undoReplace}
          />
        )}
      </RowGroup>
      {flow.restoreError && (
        <Callout
          tone="error"
          message={`${flow.restoreError} Your layouts weren’t changed.`}
          actions={documentActions}
        />
      )}
      {failureMessage && !flow.restoreError && (
        <Callout
          tone="warning"
          message={failureMessage}
          actions={
            failureMessage === BACKUP_RETRY_MESSAGE ? [] : documentActions
          }
        />
      )}
      {conflict && (
        <Callout
          tone="warning"
          message="Nothing was backed up, so that the backup already in your cloud isn’t lost."
          actions={[
            { label: 'Restore it', onPress: flow.startRestore },
            {
              label: 'Overwrite it',
              onPress: () => flow.setStep({ type: 'confirmOverwrite' }),
            },
          ]}
        />
      )}
    </>
  );
}
