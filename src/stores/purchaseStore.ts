import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PurchaseProblem } from '../domain/purchase/purchaseMessages';
import type { BillingResult, Services } from '../types/services';
import { rejectAfterTimeout } from '../utils/timeout';
import type { EntitlementStore } from './entitlementStore';

export const PRICE_TIMEOUT_MS = 10_000;
/** Includes the time that the user spends in the store's own sheet. */
export const TRANSACTION_TIMEOUT_MS = 120_000;

type Operation = 'purchase' | 'restore';

const PROBLEMS_BY_OPERATION: Record<
  Operation,
  Record<'notOwned' | 'rejected' | 'timeout', PurchaseProblem>
> = {
  purchase: {
    notOwned: 'purchaseFailed',
    rejected: 'purchaseFailed',
    timeout: 'purchaseUnconfirmed',
  },
  restore: {
    notOwned: 'nothingToRestore',
    rejected: 'restoreFailed',
    timeout: 'restoreFailed',
  },
};

interface PurchaseState {
  priceStatus: 'unrequested' | 'loading' | 'ready' | 'unreachable';
  /** The latest answer, which stays while the next one loads. */
  price: string | null;
  activeOperation: Operation | null;
  problem: PurchaseProblem | null;
  isAwaitingApproval: boolean;
}

export interface PurchaseStore extends StoreApi<PurchaseState> {
  loadPrice(): Promise<void>;
  /** Loads the price unless it is known or loading. */
  loadMissingPrice(): void;
  purchaseUnlock(): Promise<void>;
  restorePurchase(): Promise<void>;
  clearProblem(): void;
  /** Reads the entitlement silently. A store error leaves the cached one in force. */
  refreshEntitlement(): Promise<void>;
  handleBillingResult(result: BillingResult): void;
}

export function createPurchaseStore(
  { billing, logger }: Services,
  entitlement: EntitlementStore,
): PurchaseStore {
  const store = createStore<PurchaseState>(() => ({
    priceStatus: 'unrequested',
    price: null,
    activeOperation: null,
    problem: null,
    isAwaitingApproval: false,
  }));
  let priceRequestCount = 0;
  let operationCount = 0;
  let resultCount = 0;

  /** Neither store reports a declined approval, so any result but `pending` ends the wait. */
  function handleBillingResult(result: BillingResult): void {
    resultCount++;
    entitlement.applyBillingResult(result);
    const isAwaitingApproval = result.status === 'pending';
    store.setState(state => ({
      isAwaitingApproval,
      problem: result.purchased || isAwaitingApproval ? null : state.problem,
    }));
  }

  async function sendRequest(
    operation: Operation,
  ): Promise<PurchaseProblem | null> {
    try {
      const result = await billing[operation]();
      handleBillingResult(result);
      return result.status === 'notOwned' || result.status === 'revoked'
        ? PROBLEMS_BY_OPERATION[operation].notOwned
        : null;
    } catch (cause) {
      logger.logError(`billing.${operation}`, cause);
      return PROBLEMS_BY_OPERATION[operation].rejected;
    }
  }

  /** The timeout enables the buttons again. The request stays open, and its result replaces the message. */
  async function runOperation(operation: Operation): Promise<void> {
    if (store.getState().activeOperation !== null) {
      return;
    }
    const operationNumber = ++operationCount;
    function finishOperation(problem: PurchaseProblem | null): void {
      if (operationNumber === operationCount) {
        store.setState({ activeOperation: null, problem });
      }
    }

    store.setState({ activeOperation: operation, problem: null });
    await rejectAfterTimeout(
      sendRequest(operation).then(finishOperation),
      TRANSACTION_TIMEOUT_MS,
    ).catch(cause => {
      logger.logError(`billing.${operation}`, cause);
      finishOperation(PROBLEMS_BY_OPERATION[operation].timeout);
    });
  }

  async function loadPrice(): Promise<void> {
    const requestNumber = ++priceRequestCount;
    store.setState({ priceStatus: 'loading' });
    const price = await rejectAfterTimeout(
      billing.getPrice(),
      PRICE_TIMEOUT_MS,
    ).catch(cause => {
      logger.logError('billing.getPrice', cause);
      return null;
    });
    if (requestNumber === priceRequestCount) {
      store.setState({
        priceStatus: price === null ? 'unreachable' : 'ready',
        price,
      });
    }
  }

  return {
    ...store,
    handleBillingResult,
    loadPrice,
    purchaseUnlock: () => runOperation('purchase'),
    restorePurchase: () => runOperation('restore'),
    clearProblem: () => store.setState({ problem: null }),

    loadMissingPrice() {
      const { price, priceStatus } = store.getState();
      if (price === null && priceStatus !== 'loading') {
        loadPrice();
      }
    },

    async refreshEntitlement() {
      const initialResultCount = resultCount;
      try {
        const result = await billing.checkEntitlement();
        // Closing the store's sheet starts a check, whose answer can predate the purchase's result.
        if (result.purchased || resultCount === initialResultCount) {
          handleBillingResult(result);
        }
      } catch (cause) {
        logger.logError('billing.checkEntitlement', cause);
      }
    },
  };
}
