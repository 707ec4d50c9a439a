import { screen } from '@testing-library/react-native';
import {
  getAddedItems,
  openAddItemSheet,
} from '../../../dev/testing/addItemSheet';
import {
  fillField,
  getControl,
  pressControl,
} from '../../../dev/testing/renderApp';

async function pickCountdownDate() {
  const device = await openAddItemSheet('Live tile');
  await pressControl('Countdown', 'tab');
  await fillField('Date', '2027-03-01');
  return device;
}

test('each city shows its current time', async () => {
  await openAddItemSheet('Live tile');
  await pressControl('World clock', 'tab');
  await fillField('Search cities', 'kathmandu');
  expect(getControl('Kathmandu, Nepal')).toHaveTextContent(/15:26\+4:45 h/);
});

test('the countdown preview follows the picked date', async () => {
  await openAddItemSheet('Live tile');
  await pressControl('Countdown', 'tab');
  await fillField('Date', '2027-01-10');
  expect(screen.getByTestId('item-preview')).toHaveTextContent('2days ago');
});

test('a picked date survives a visit to World clock', async () => {
  const device = await pickCountdownDate();
  await pressControl('World clock', 'tab');
  await pressControl('Countdown', 'tab');
  await pressControl('Add countdown');
  expect(getAddedItems(device)).toMatchObject([
    { countdownDate: '2027-03-01' },
  ]);
});

test('Done asks before it discards a picked date', async () => {
  await pickCountdownDate();
  await pressControl(/^Done/);
  expect(getControl('Discard')).toBeOnTheScreen();
});

test('Done asks nothing once the countdown is added', async () => {
  await pickCountdownDate();
  await pressControl('Add countdown');
  await pressControl(/^Done/);
  expect(screen.queryByRole('tab', { name: 'Countdown' })).toBeNull();
});
