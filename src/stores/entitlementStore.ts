import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  entitlementSchema,
  type Entitlement,
} from '../domain/purchase/entitlement';
import { getTrialEndTimestamp, isLocked } from '../domain/purchase/trial';
import type { BillingResult, Clock } from '../types/services';
import { getIsoTimestamp } from './isoTimestamp';
import type { RecordStorage } from './persistence/recordStorage';

const ENTITLEMENT_KEY = 'entitlement';
const ENTITLEMENT_FORMAT = { version: 1, schema: entitlementSchema };

interface EntitlementState {
  entitlement: Entitlement;
  /** The navigator opens the paywall whenever this increases. */
  paywallRequestCount: number;
}

export interface EntitlementStore extends StoreApi<EntitlementState> {
  /** The one guard for edits and editors. After the trial, it requests the paywall and returns false. */
  requireEditAccess(): boolean;
  applyBillingResult(result: BillingResult): void;
}

/** On a new install, it stores the start of the trial. */
export function createEntitlementStore(
  clock: Clock,
  recordStorage: RecordStorage,
): EntitlementStore {
  const startedAt = getIsoTimestamp(clock);
  const storedEntitlement = recordStorage.readRecord(
    ENTITLEMENT_KEY,
    ENTITLEMENT_FORMAT,
  );
  const store = createStore<EntitlementState>(() => ({
    entitlement: storedEntitlement ?? {
      trialStart: startedAt,
      purchased: false,
      transactionId: null,
      lastVerified: startedAt,
    },
    paywallRequestCount: 0,
  }));

  function saveEntitlement(changes: Partial<Entitlement>): void {
    const entitlement = { ...store.getState().entitlement, ...changes };
    recordStorage.writeRecord(ENTITLEMENT_KEY, ENTITLEMENT_FORMAT, entitlement);
    store.setState({ entitlement });
  }

  if (storedEntitlement === null) {
    saveEntitlement({});
  }

  return {
    ...store,

    requireEditAccess() {
      const trialEndTimestamp = getTrialEndTimestamp(
        store.getState().entitlement,
      );
      const hasAccess = !isLocked(trialEndTimestamp, clock.getTimestamp());
      if (!hasAccess) {
        store.setState(state => ({
          paywallRequestCount: state.paywallRequestCount + 1,
        }));
      }
      return hasAccess;
    },

    applyBillingResult({ status, purchased, transactionId }) {
      // A store also lists no purchase while signed out, so only a refund removes the unlock.
      if (purchased || status === 'revoked') {
        saveEntitlement({
          purchased,
          transactionId,
          lastVerified: getIsoTimestamp(clock),
        });
      }
    },
  };
}
