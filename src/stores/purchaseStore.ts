import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PurchaseProblem } from '../domain/purchase/purchaseMessages';
import type { Billing, BillingResult } from '../types/services';
import { rejectAfterTimeout } from '../utils/timeout';
import type { EntitlementStore } from './entitlementStore';

export const PRICE_TIMEOUT_MS = 10_000;
/** Includes the time that the user spends in the store's own sheet. */
export const TRANSACTION_TIMEOUT_MS = 120_000;

type Operation = 'purchase' | 'restore';

interface PurchaseState {
  priceStatus: 'loading' | 'ready' | 'unreachable';
  price: string | null;
  activeOperation: Operation | null;
  problem: PurchaseProblem | null;
  isAwaitingApproval: boolean;
}

export interface PurchaseStore extends StoreApi<PurchaseState> {
  loadPrice(): Promise<void>;
  purchaseUnlock(): Promise<void>;
  restorePurchase(): Promise<void>;
  /** Reads the entitlement silently. A store error leaves the cached one in force. */
  refreshEntitlement(): Promise<void>;
  handleBillingResult(result: BillingResult): void;
}

export function createPurchaseStore(
  billing: Billing,
  entitlement: EntitlementStore,
): PurchaseStore {
  const store = createStore<PurchaseState>(() => ({
    priceStatus: 'loading',
    price: null,
    activeOperation: null,
    problem: null,
    isAwaitingApproval: false,
  }));
  /** A request that timed out is awaited again, and is not sent a second time. */
  const openRequests = new Map<Operation, Promise<BillingResult>>();
  let priceRequestCount = 0;

  function handleBillingResult(result: BillingResult): void {
    entitlement.applyBillingResult(result);
    if (result.purchased || result.status === 'pending') {
      store.setState({ isAwaitingApproval: !result.purchased, problem: null });
    }
  }

  async function sendRequest(operation: Operation): Promise<BillingResult> {
    const result = await billing[operation]();
    handleBillingResult(result);
    return result;
  }

  async function runOperation(
    operation: Operation,
    ifNotOwned: PurchaseProblem,
    ifFailed: PurchaseProblem,
  ): Promise<void> {
    if (store.getState().activeOperation !== null) {
      return;
    }
    store.setState({ activeOperation: operation, problem: null });
    const request =
      openRequests.get(operation) ??
      sendRequest(operation).finally(() => openRequests.delete(operation));
    openRequests.set(operation, request);
    const problem = await rejectAfterTimeout(
      request,
      TRANSACTION_TIMEOUT_MS,
    ).then(
      ({ status }) =>
        status === 'notOwned' || status === 'revoked' ? ifNotOwned : null,
      () => ifFailed,
    );
    store.setState({ activeOperation: null, problem });
  }

  return {
    ...store,
    handleBillingResult,
    purchaseUnlock: () =>
      runOperation('purchase', 'purchaseFailed', 'purchaseFailed'),
    restorePurchase: () =>
      runOperation('restore', 'nothingToRestore', 'restoreFailed'),

    async loadPrice() {
      const requestNumber = ++priceRequestCount;
      store.setState({ priceStatus: 'loading', price: null, problem: null });
      const price = await rejectAfterTimeout(
        billing.getPrice(),
        PRICE_TIMEOUT_MS,
      ).catch(() => null);
      if (requestNumber === priceRequestCount) {
        store.setState({
          priceStatus: price === null ? 'unreachable' : 'ready',
          price,
        });
      }
    },

    async refreshEntitlement() {
      const cachedEntitlement = entitlement.getState().entitlement;
      const result = await billing.checkEntitlement().catch(() => null);
      // Closing the store's sheet starts a check, whose answer can predate the purchase.
      const isStale = cachedEntitlement !== entitlement.getState().entitlement;
      if (result && (result.purchased || !isStale)) {
        handleBillingResult(result);
      }
    },
  };
}
