import type { Services, Unsubscribe } from '../types/services';
import { startBackupScheduling } from './backup/startBackupScheduling';
import type { Stores } from './loadStores';

/** Keeps the widgets, the backup, the entitlement and Recently deleted up to date until the result is called. */
export function startSynchronization(
  services: Services,
  stores: Stores,
): Unsubscribe {
  const {
    recordStorage,
    layouts,
    entitlement,
    purchase,
    widgets,
    recentlyDeleted,
    restore,
  } = stores;

  function handleForeground(): void {
    // Undo restore lasts until the next change, however late that is.
    recentlyDeleted.removeExpiredEntries(
      restore.getState().replaceUndo?.entryIds ?? [],
    );
    widgets.saveAndPublish();
    widgets.refreshPlacedWidgets();
    purchase.refreshEntitlement();
  }

  const subscriptions = [
    startBackupScheduling(services.appLifecycle, stores),
    services.appLifecycle.subscribeToForeground(handleForeground),
    services.billing.subscribeToTransactions(purchase.handleBillingResult),
    layouts.subscribe((state, previousState) => {
      if (state.records !== previousState.records) {
        widgets.saveAndPublish();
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

  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
