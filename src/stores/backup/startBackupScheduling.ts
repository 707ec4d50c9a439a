import type { AppLifecycle, Unsubscribe } from '../../types/services';
import type { Stores } from '../loadStores';
import { getUnreadableLayoutIds } from '../persistence/libraryPersistence';

/** Edits in quick succession share one automatic backup. */
export const BACKUP_DEBOUNCE_MS = 1500;
/** An offline attempt transfers nothing, so it doubles as the check for a connection. */
export const OFFLINE_RETRY_DELAY_MS = 5000;
export const FAILURE_RETRY_DELAY_MS = 60_000;

/** Runs the pending backup at each occasion until the result is called. */
export function startBackupScheduling(
  appLifecycle: AppLifecycle,
  { backup, layouts, recordStorage }: Stores,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleBackup(delayMs: number): void {
    clearTimeout(timer);
    if (backup.getState().settings.isPending) {
      timer = setTimeout(backup.runPendingBackup, delayMs);
    }
  }

  const subscriptions = [
    appLifecycle.subscribeToForeground(backup.runPendingBackup),
    // Timers stop in the background, so a debounced backup starts when the user leaves.
    appLifecycle.subscribeToBackground(backup.runPendingBackup),
    layouts.subscribe((state, previousState) => {
      if (state.records !== previousState.records) {
        // Synchronous, so that the pending flag is stored in the edit's transaction.
        backup.markChanged();
        scheduleBackup(BACKUP_DEBOUNCE_MS);
      }
    }),
    backup.subscribe((state, previousState) => {
      if (
        previousState.isBackingUp &&
        !state.isBackingUp &&
        state.failureCode
      ) {
        scheduleBackup(
          state.failureCode === 'offline'
            ? OFFLINE_RETRY_DELAY_MS
            : FAILURE_RETRY_DELAY_MS,
        );
      } else if (
        state.settings.knownCreatedAt !== previousState.settings.knownCreatedAt
      ) {
        // A merge that changes no layout still resolves a conflict.
        scheduleBackup(BACKUP_DEBOUNCE_MS);
      }
    }),
    recordStorage.subscribe((state, previousState) => {
      // The backup may hold the only good copy of an unreadable layout that the user discards.
      if (
        getUnreadableLayoutIds(state).length <
        getUnreadableLayoutIds(previousState).length
      ) {
        backup.setKnownBackup(null);
      }
    }),
  ];
  backup.runPendingBackup();

  return () => {
    clearTimeout(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
