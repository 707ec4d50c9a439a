import type { Services, Unsubscribe } from '../types/services';
import type { Stores } from './loadStores';

/** Edits in quick succession share one automatic backup. */
export const BACKUP_DEBOUNCE_MS = 1500;

/** Keeps the widgets, the backup and the entitlement up to date until the result is called. */
export function startSynchronization(
  services: Services,
  stores: Stores,
): Unsubscribe {
  const { recordStorage, layouts, entitlement, purchase, widgets, backup } =
    stores;
  let backupTimer: ReturnType<typeof setTimeout> | undefined;

  function handleForeground(): void {
    widgets.saveAndPublish();
    widgets.refreshPlacedWidgets();
    purchase.refreshEntitlement();
    backup.runPendingBackup();
  }

  function handleLibraryChange(): void {
    widgets.saveAndPublish();
    backup.markChanged();
    clearTimeout(backupTimer);
    if (backup.getState().settings.isAutomatic) {
      backupTimer = setTimeout(backup.runPendingBackup, BACKUP_DEBOUNCE_MS);
    }
  }

  const subscriptions = [
    services.appLifecycle.subscribeToForeground(handleForeground),
    // Timers stop in the background, so a debounced backup starts when the user leaves.
    services.appLifecycle.subscribeToBackground(backup.runPendingBackup),
    services.billing.subscribeToTransactions(purchase.handleBillingResult),
    layouts.subscribe((state, previousState) => {
      if (state.records !== previousState.records) {
        handleLibraryChange();
      }
    }),
    entitlement.subscribe((state, previousState) => {
      if (state.entitlement.purchased !== previousState.entitlement.purchased) {
        widgets.saveAndPublish();
      }
    }),
    recordStorage.subscribe((state, previousState) => {
      // Any later write can be the one that finally saves a failed edit.
      if (previousState.hasWriteFailure && !state.hasWriteFailure) {
        widgets.saveAndPublish();
      }
    }),
  ];
  handleForeground();

  return () => {
    clearTimeout(backupTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
