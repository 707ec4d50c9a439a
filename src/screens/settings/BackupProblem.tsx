import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Callout, type CalloutProps } from '../../components/ui/Callout';
import type { BackupConflict } from '../../domain/backup/backupConflict';
import {
  BACKUP_MESSAGE_BY_CODE,
  describeConflict,
  type BackupFailureCode,
} from '../../domain/backup/backupMessages';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import type { BackupFlow } from './useBackupFlow';

type CalloutActions = NonNullable<CalloutProps['actions']>;

interface BackupProblemProps {
  flow: BackupFlow;
}

/** Why the latest restore or backup did not happen, with the next steps. */
export function BackupProblem({
  flow,
}: BackupProblemProps): ReactElement | null {
  const usesDocument = useServices().backupStore.documentPicker !== null;
  const { backup } = useStores();
  const { settings, failureCode, conflict } = useStore(backup);
  const cancelActions = settings.isAutomatic
    ? []
    : [{ label: 'Don’t back up', onPress: backup.cancelRequest }];

  function getFailureActions(code: BackupFailureCode): CalloutActions {
    const retryAction = { label: 'Try again', onPress: flow.backUpNow };
    const documentAction = {
      label: 'Choose a file',
      onPress: () =>
        flow.setStep({ type: 'chooseDocument', purpose: 'changeDocument' }),
    };
    switch (code) {
      case 'offline':
      case 'too_many_layouts':
        return [];
      case 'document_not_chosen':
      case 'access_lost':
        return [documentAction];
      default:
        return usesDocument ? [retryAction, documentAction] : [retryAction];
    }
  }

  function getConflictActions(current: BackupConflict): CalloutActions {
    const onPress = (): void =>
      flow.setStep({ type: 'confirmOverwrite', cancelsRequest: false });
    if (current.cause === 'deletedLayouts') {
      return [{ label: 'Back up anyway', onPress }];
    }
    const overwriteAction = { label: 'Overwrite it', onPress };
    return current.parseResult.ok
      ? [{ label: 'Restore it', onPress: flow.startRestore }, overwriteAction]
      : [overwriteAction];
  }

  if (flow.restoreError !== null) {
    return (
      <Callout
        tone="error"
        message={`${flow.restoreError} Your layouts weren’t changed.`}
        actions={
          usesDocument
            ? [
                {
                  label: 'Choose a file',
                  onPress: flow.restoreFromOtherDocument,
                },
              ]
            : []
        }
      />
    );
  }
  if (conflict) {
    return (
      <Callout
        tone="warning"
        message={`Nothing was backed up. ${describeConflict(conflict)}`}
        actions={[...getConflictActions(conflict), ...cancelActions]}
      />
    );
  }
  return (
    failureCode && (
      <Callout
        tone="warning"
        message={BACKUP_MESSAGE_BY_CODE[failureCode]}
        actions={[...getFailureActions(failureCode), ...cancelActions]}
      />
    )
  );
}
