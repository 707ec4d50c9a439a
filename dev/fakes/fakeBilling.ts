import type { Billing, BillingResult } from '../../src/types/services';
import { waitForever, type FakeDevice } from './fakeDevice';

function createResult(status: BillingResult['status']): BillingResult {
  const purchased = status === 'purchased';
  return {
    status,
    purchased,
    transactionId: purchased ? 'fake-transaction' : null,
  };
}

/** Reports a transaction that the app did not start: an approval or a refund. */
export function emitTransaction(
  device: FakeDevice,
  status: 'purchased' | 'revoked',
): void {
  device.setState({ purchaseStatus: status });
  device.events.transaction.emit(createResult(status));
}

/** Ends a pending purchase while the user is away. Neither store sends a transaction for it. */
export function declinePurchase(device: FakeDevice): void {
  device.setState({ purchaseStatus: 'notOwned' });
  device.events.foreground.emit();
}

export function createFakeBilling(device: FakeDevice): Billing {
  async function connectToStore(): Promise<void> {
    const { billingMode, isAirplaneMode } = device.getState();
    if (isAirplaneMode || billingMode === 'unreachable') {
      throw new Error(
        `store unreachable: billingMode=${billingMode}, isAirplaneMode=${isAirplaneMode}`,
      );
    }
    if (billingMode === 'slow') {
      await waitForever();
    }
  }

  async function checkEntitlement(): Promise<BillingResult> {
    await connectToStore();
    const { purchaseStatus } = device.getState();
    return createResult(
      purchaseStatus === 'ownedElsewhere' ? 'notOwned' : purchaseStatus,
    );
  }

  return {
    checkEntitlement,
    subscribeToTransactions: device.events.transaction.subscribe,

    async getPrice() {
      await connectToStore();
      return '$4.99';
    },

    async purchase() {
      await connectToStore();
      const { billingMode } = device.getState();
      switch (billingMode) {
        case 'fails':
          throw new Error('purchase rejected because billingMode is fails');
        case 'cancels':
          return createResult('cancelled');
        case 'slowPurchase':
          return waitForever();
        default:
          device.setState({
            purchaseStatus: billingMode === 'pending' ? 'pending' : 'purchased',
          });
          return checkEntitlement();
      }
    },

    async restore() {
      await connectToStore();
      if (device.getState().purchaseStatus === 'ownedElsewhere') {
        device.setState({ purchaseStatus: 'purchased' });
      }
      return checkEntitlement();
    },
  };
}
