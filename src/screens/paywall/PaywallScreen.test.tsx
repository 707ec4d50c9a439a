import { screen } from '@testing-library/react-native';
import {
  declinePurchase,
  emitTransaction,
} from '../../../dev/fakes/fakeBilling';
import { advanceClock } from '../../../dev/fakes/fakeClock';
import {
  advanceTime,
  changeDevice,
  getControl,
  openLayout,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createSampleState } from '../../../dev/testing/sampleState';
import { DAY_MS } from '../../constants/time';
import {
  PRICE_TIMEOUT_MS,
  TRANSACTION_TIMEOUT_MS,
} from '../../stores/purchaseStore';

async function openPaywall(deviceState = {}) {
  const device = await renderApp({
    ...createSampleState('ios', 31),
    ...deviceState,
  });
  await pressControl('Unlock');
  return device;
}

const queryPaywall = () => screen.queryByText('Yours forever');

test('an unreachable store shows no price and disables Buy', async () => {
  await openPaywall({ billingMode: 'unreachable' });
  expect(getControl('Buy')).toBeDisabled();
});

test('Retry fetches the price after a slow store timed out', async () => {
  const device = await openPaywall({ billingMode: 'slow' });
  await advanceTime(PRICE_TIMEOUT_MS);
  device.setState({ billingMode: 'succeeds' });
  await pressControl('Retry');
  expect(getControl('Buy for $4.99')).toBeEnabled();
});

test('Buy is disabled while a purchase runs', async () => {
  await openPaywall({ billingMode: 'slowPurchase' });
  await pressControl('Buy for $4.99');
  expect(getControl('Purchasing…')).toBeDisabled();
});

test('a cancelled purchase shows no error', async () => {
  await openPaywall({ billingMode: 'cancels' });
  await pressControl('Buy for $4.99');
  expect(screen.getByText(/^Your trial has ended/)).toBeOnTheScreen();
});

test('a failed purchase is explained', async () => {
  await openPaywall({ billingMode: 'fails' });
  await pressControl('Buy for $4.99');
  expect(screen.getByText(/^The purchase didn’t go through/)).toBeOnTheScreen();
});

describe('a pending purchase', () => {
  let device;
  beforeEach(async () => {
    device = await openPaywall({ billingMode: 'pending' });
    await pressControl('Buy for $4.99');
  });

  test('is shown as waiting', () => {
    expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen();
  });

  test('closes the paywall once it is approved', async () => {
    await changeDevice(() => emitTransaction(device, 'purchased'));
    expect(queryPaywall()).toBeNull();
  });

  test('is no longer shown as waiting once it is declined', async () => {
    await changeDevice(() => declinePurchase(device));
    expect(screen.queryByText(/^Waiting for approval/)).toBeNull();
  });
});

describe('a purchase without an answer after its timeout', () => {
  let device;
  beforeEach(async () => {
    device = await openPaywall({ billingMode: 'slowPurchase' });
    await pressControl('Buy for $4.99');
    await advanceTime(TRANSACTION_TIMEOUT_MS);
  });

  test('is shown as open, not as failed', () => {
    expect(
      screen.getByText(/^No answer from the App Store yet/),
    ).toBeOnTheScreen();
  });

  test('does not delay a second purchase', async () => {
    device.setState({ billingMode: 'succeeds' });
    await pressControl('Buy for $4.99');
    expect(screen.getByText(/^Pegboard is unlocked/)).toBeOnTheScreen();
  });
});

describe('after the price failed to load', () => {
  beforeEach(async () => {
    const device = await openPaywall({ billingMode: 'unreachable' });
    device.setState({ billingMode: 'succeeds' });
    await pressControl('Restore purchase');
  });

  test('Restore purchase shows its own result', () => {
    expect(screen.getByText(/^No purchase to restore/)).toBeOnTheScreen();
  });

  test('the price can still be requested beside that result', async () => {
    await pressControl('Get the price');
    expect(getControl('Buy for $4.99')).toBeEnabled();
  });
});

test('Restore purchase says when there is nothing to restore', async () => {
  await openPaywall();
  await pressControl('Restore purchase');
  expect(screen.getByText(/^No purchase to restore/)).toBeOnTheScreen();
});

test('a restored purchase returns to a list without the trial banner', async () => {
  await openPaywall({ purchaseStatus: 'ownedElsewhere' });
  await pressControl('Restore purchase');
  expect(getControl('New layout')).toBeOnTheScreen();
  expect(screen.queryByText('Trial ended')).toBeNull();
});

test('during the trial, the paywall says what will stop working', async () => {
  await openPaywall(createSampleState('ios', 29));
  expect(
    screen.getByText(
      /^Your trial ends in 1 day\. Then widgets and editing lock/,
    ),
  ).toBeOnTheScreen();
});

test.each([
  ['New layout', ['New layout']],
  ['Duplicate', ['Actions for Home', /^Duplicate/]],
  ['Rename', ['Actions for Home', 'Rename']],
  ['Delete', ['Actions for Home', 'Delete']],
  ['Restore', ['Settings', /Replace or merge/]],
])('after the trial, %s leads to the paywall', async (_, controlNames) => {
  await renderApp(createSampleState('ios', 31));
  for (const name of controlNames) {
    await pressControl(name);
  }
  expect(queryPaywall()).toBeOnTheScreen();
});

test('an edit leads to the paywall when the trial ends while the editor is open', async () => {
  const device = await renderApp(createSampleState('ios', 29));
  await openLayout('Home');
  await changeDevice(() => advanceClock(device, DAY_MS));
  await pressControl('More columns');
  expect(queryPaywall()).toBeOnTheScreen();
});
