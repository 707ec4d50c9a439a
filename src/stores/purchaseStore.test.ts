import { declinePurchase, emitTransaction } from '../../dev/fakes/fakeBilling';
import { delayNextResult } from '../../dev/testing/serviceFaults';
import {
  enterForeground,
  getPublishedSnapshot,
  restartStores,
  runPendingTasks,
  startWithRecords,
} from '../../dev/testing/startStores';
import { PRICE_TIMEOUT_MS, TRANSACTION_TIMEOUT_MS } from './purchaseStore';

jest.useFakeTimers();

function isPurchased(app) {
  return app.entitlement.getState().entitlement.purchased;
}

describe('the price', () => {
  test('is loading until the store answers', async () => {
    const { purchase } = await startWithRecords([], { billingMode: 'slow' });
    purchase.loadPrice();
    expect(purchase.getState().priceStatus).toBe('loading');
  });

  test('is ready once the store has answered', async () => {
    const { purchase } = await startWithRecords([]);
    await purchase.loadPrice();
    expect(purchase.getState()).toMatchObject({
      priceStatus: 'ready',
      price: '$4.99',
    });
  });

  test.each(['unreachable', 'slow'])(
    'is absent when the store is %s',
    async billingMode => {
      const { purchase } = await startWithRecords([], { billingMode });
      purchase.loadPrice();
      await runPendingTasks(PRICE_TIMEOUT_MS);
      expect(purchase.getState()).toMatchObject({
        priceStatus: 'unreachable',
        price: null,
      });
    },
  );

  test('is not removed by the timeout of an earlier request', async () => {
    const { purchase, device } = await startWithRecords([], {
      billingMode: 'slow',
    });
    purchase.loadPrice();
    device.setState({ billingMode: 'succeeds' });
    await purchase.loadPrice();
    await runPendingTasks(PRICE_TIMEOUT_MS);
    expect(purchase.getState()).toMatchObject({
      priceStatus: 'ready',
      price: '$4.99',
    });
  });
});

describe('a purchase', () => {
  test.each([
    ['succeeds', true, null, false],
    ['cancels', false, null, false],
    ['pending', false, null, true],
    ['fails', false, 'purchaseFailed', false],
    ['unreachable', false, 'purchaseFailed', false],
    ['slowPurchase', false, 'purchaseUnconfirmed', false],
  ])(
    'with billingMode %s ends with purchased=%p and problem=%p',
    async (billingMode, purchased, problem, isAwaitingApproval) => {
      const app = await startWithRecords([], { billingMode });
      app.purchase.purchaseUnlock();
      await runPendingTasks(TRANSACTION_TIMEOUT_MS);
      expect(isPurchased(app)).toBe(purchased);
      expect(app.purchase.getState()).toMatchObject({
        activeOperation: null,
        problem,
        isAwaitingApproval,
      });
    },
  );

  test('unlocks the widgets at once', async () => {
    const app = await startWithRecords([]);
    await app.purchase.purchaseUnlock();
    await runPendingTasks();
    expect(getPublishedSnapshot(app).trialEndTimestamp).toBeNull();
  });

  test('that is pending unlocks when it is approved', async () => {
    const app = await startWithRecords([], { billingMode: 'pending' });
    await app.purchase.purchaseUnlock();
    emitTransaction(app.device, 'purchased');
    expect(isPurchased(app)).toBe(true);
    expect(app.purchase.getState().isAwaitingApproval).toBe(false);
  });

  test('is sent once for a double tap', async () => {
    const app = await startWithRecords([]);
    const purchase = jest.spyOn(app.services.billing, 'purchase');
    await Promise.all([
      app.purchase.purchaseUnlock(),
      app.purchase.purchaseUnlock(),
    ]);
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('that is declined ends the wait for approval', async () => {
    const app = await startWithRecords([], { billingMode: 'pending' });
    await app.purchase.purchaseUnlock();
    declinePurchase(app.device);
    await runPendingTasks();
    expect(app.purchase.getState().isAwaitingApproval).toBe(false);
  });

  test('that is pending is not ended by an earlier check', async () => {
    const app = await startWithRecords([], { billingMode: 'pending' });
    const releaseCheck = delayNextResult(
      app.services.billing,
      'checkEntitlement',
    );
    await enterForeground(app);
    await app.purchase.purchaseUnlock();
    releaseCheck();
    await runPendingTasks();
    expect(app.purchase.getState().isAwaitingApproval).toBe(true);
  });

  test('that is cancelled after its timeout clears the problem', async () => {
    const app = await startWithRecords([], { billingMode: 'cancels' });
    const releasePurchase = delayNextResult(app.services.billing, 'purchase');
    app.purchase.purchaseUnlock();
    await runPendingTasks(TRANSACTION_TIMEOUT_MS);
    releasePurchase();
    await runPendingTasks();
    expect(app.purchase.getState().problem).toBeNull();
  });

  test('that is cancelled late does not end the next one', async () => {
    const app = await startWithRecords([], { billingMode: 'cancels' });
    const releasePurchase = delayNextResult(app.services.billing, 'purchase');
    app.purchase.purchaseUnlock();
    await runPendingTasks(TRANSACTION_TIMEOUT_MS);
    app.device.setState({ billingMode: 'slowPurchase' });
    app.purchase.purchaseUnlock();
    releasePurchase();
    await runPendingTasks();
    expect(app.purchase.getState().activeOperation).toBe('purchase');
  });

  test('that is rejected logs its cause', async () => {
    const app = await startWithRecords([], { billingMode: 'fails' });
    await app.purchase.purchaseUnlock();
    expect(app.device.loggedErrors).toEqual([
      { operation: 'billing.purchase', cause: expect.any(Error) },
    ]);
  });

  test('that completes after its timeout unlocks and clears the problem', async () => {
    const app = await startWithRecords([]);
    const releasePurchase = delayNextResult(app.services.billing, 'purchase');
    app.purchase.purchaseUnlock();
    await runPendingTasks(TRANSACTION_TIMEOUT_MS);
    releasePurchase();
    await runPendingTasks();
    expect(isPurchased(app)).toBe(true);
    expect(app.purchase.getState().problem).toBeNull();
  });

  test('can be retried after the native call threw synchronously', async () => {
    const app = await startWithRecords([]);
    jest.spyOn(app.services.billing, 'purchase').mockImplementationOnce(() => {
      throw new Error('native call failed');
    });
    await app.purchase.purchaseUnlock();
    await app.purchase.purchaseUnlock();
    expect(isPurchased(app)).toBe(true);
  });
});

describe('Restore purchase', () => {
  test('grants an unlock that was bought elsewhere', async () => {
    const app = await startWithRecords([], {
      purchaseStatus: 'ownedElsewhere',
    });
    await app.purchase.restorePurchase();
    expect(isPurchased(app)).toBe(true);
  });

  test.each([
    ['succeeds', 'nothingToRestore'],
    ['unreachable', 'restoreFailed'],
    ['slow', 'restoreFailed'],
  ])(
    'without a purchase and with billingMode %s reports %s',
    async (billingMode, problem) => {
      const app = await startWithRecords([], { billingMode });
      app.purchase.restorePurchase();
      await runPendingTasks(TRANSACTION_TIMEOUT_MS);
      expect(app.purchase.getState().problem).toBe(problem);
    },
  );
});

describe('the check on foreground', () => {
  test('finds a purchase without the sign-in prompt of restore', async () => {
    const app = await startWithRecords([]);
    const restore = jest.spyOn(app.services.billing, 'restore');
    app.device.setState({ purchaseStatus: 'purchased' });
    await enterForeground(app);
    expect(isPurchased(app)).toBe(true);
    expect(restore).not.toHaveBeenCalled();
  });

  test.each([
    { isAirplaneMode: true },
    { billingMode: 'slow' },
    { purchaseStatus: 'notOwned' },
  ])('keeps the unlock across a restart with %p', async state => {
    const app = await startWithRecords([], { purchaseStatus: 'purchased' });
    app.device.setState(state);
    expect(isPurchased(await restartStores(app))).toBe(true);
  });

  test('removes the unlock after a refund', async () => {
    const app = await startWithRecords([], { purchaseStatus: 'purchased' });
    app.device.setState({ purchaseStatus: 'revoked' });
    await enterForeground(app);
    expect(isPurchased(app)).toBe(false);
  });

  test('does not apply an earlier refund to a purchase made during the check', async () => {
    const app = await startWithRecords([], { purchaseStatus: 'revoked' });
    const releaseCheck = delayNextResult(
      app.services.billing,
      'checkEntitlement',
    );
    await enterForeground(app);
    await app.purchase.purchaseUnlock();
    releaseCheck();
    await runPendingTasks();
    expect(isPurchased(app)).toBe(true);
  });
});
