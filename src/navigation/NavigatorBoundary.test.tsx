import { createSampleRecords } from '../../dev/sampleData';
import {
  getControl,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import { createLibraryState } from '../../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';

const records = createSampleRecords(TEST_TIMESTAMP);
const countdown = records[0].items.find(item => item.kind === 'countdownTile');

/** Starts the app with a link to an item editor whose date picker throws. */
function openFailingScreen() {
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return renderApp(
    { ...createLibraryState(records), isDatePickerFailing: true },
    { initialUrl: `pegboard://item/${countdown.id}` },
  );
}

test('a render error shows the error screen', async () => {
  await openFailingScreen();
  expect(getControl('Something went wrong', 'heading')).toBeOnTheScreen();
});

test('a render error is logged', async () => {
  const device = await openFailingScreen();
  expect(device.loggedErrors).toEqual([
    { operation: 'render', cause: expect.any(Error) },
  ]);
});

test('Try again shows the layouts, and does not follow the initial link again', async () => {
  await openFailingScreen();
  await pressControl('Try again');
  expect(getControl('Actions for Home')).toBeOnTheScreen();
});
