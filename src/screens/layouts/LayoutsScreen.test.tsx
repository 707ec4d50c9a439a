import { screen, within } from '@testing-library/react-native';
import {
  createLargeRecords,
  createSampleRecords,
} from '../../../dev/sampleData';
import {
  changeDevice,
  chooseLayoutAction,
  fillField,
  getControl,
  getStoredNames,
  openLayout,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  createLibraryState,
  createSampleState,
} from '../../../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { moveItem } from '../../domain/layouts/arrangement';

describe('naming', () => {
  test('a new layout opens in the editor', async () => {
    await renderApp();
    await pressControl('Create');
    await fillField('Name', ' Desk ');
    await pressControl('Create');
    expect(getControl('Desk', 'heading')).toBeOnTheScreen();
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['\u3164', 'Enter a name.'],
    ['WORK', 'You already have a layout with this name.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
  ])(
    'the name "%s" is refused beside the field',
    async (name, expectedReason) => {
      await renderApp(createSampleState());
      await pressControl('New layout');
      await fillField('Name', name);
      await pressControl('Create');
      expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    },
  );

  test('a name that differs from another by a no-break space is refused', async () => {
    await renderApp(
      createLibraryState(createLargeRecords(6, 0, TEST_TIMESTAMP)),
    );
    await pressControl('New layout');
    await fillField('Name', 'Layout\u00A06');
    await pressControl('Create');
    expect(
      screen.getByText('You already have a layout with this name.'),
    ).toBeOnTheScreen();
  });

  test('Rename stores the new name', async () => {
    const device = await renderApp(createSampleState());
    await chooseLayoutAction('Work', 'Rename');
    await fillField('Name', 'Office');
    await pressControl('Save');
    expect(getStoredNames(device)).toEqual(['Home', 'Office', 'Travel']);
  });

  test('closing the sheet on a typed name asks first', async () => {
    await renderApp();
    await pressControl('Create');
    await fillField('Name', 'Desk');
    await pressControl('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a card', () => {
  test('leaves gaps out of its item count', async () => {
    const [home] = createSampleRecords(TEST_TIMESTAMP);
    await renderApp(
      createLibraryState([moveItem(home, home.items[0].id, 14).value]),
    );
    expect(getControl('Home, 10 items')).toBeOnTheScreen();
  });

  test('shows the size at which the layout was last edited', async () => {
    await renderApp(createSampleState());
    await openLayout('Home');
    await pressControl('Large', 'tab');
    await pressControl('Back');
    expect(
      within(getControl(/^Home, 10 items/)).getAllByTestId('tile-icon', {
        includeHiddenElements: true,
      }),
    ).toHaveLength(10);
  });
});

describe('the trial banner', () => {
  test.each([0, 31])(
    'states the price when the trial is %i days old',
    async trialAgeDays => {
      await renderApp(createLibraryState([], trialAgeDays));
      expect(screen.getByText('$4.99 once')).toBeOnTheScreen();
    },
  );

  test('says what stops working after the trial', async () => {
    await renderApp();
    expect(
      screen.getByText('Then widgets and editing lock.'),
    ).toBeOnTheScreen();
  });

  test('states no price while the store is unreachable', async () => {
    await renderApp({ isAirplaneMode: true });
    expect(screen.queryByText(/ once$/)).toBeNull();
  });

  test('requests a missing price again on the next foreground entry', async () => {
    const device = await renderApp({ isAirplaneMode: true });
    device.setState({ isAirplaneMode: false });
    await changeDevice(device.events.foreground.emit);
    expect(screen.getByText(/\$4\.99/)).toBeOnTheScreen();
  });
});

describe('starting', () => {
  test('a failed read shows the failure, not the empty state', async () => {
    await renderApp({ ...createSampleState(), storageMode: 'failingReads' });
    expect(
      getControl('Couldn’t load your layouts', 'heading'),
    ).toBeOnTheScreen();
  });

  test('a failed read is logged', async () => {
    const device = await renderApp({ storageMode: 'failingReads' });
    expect(device.loggedErrors).toContainEqual({
      operation: 'loadStores',
      cause: expect.any(Error),
    });
  });

  test('Retry after a failed read loads the layouts', async () => {
    const device = await renderApp({
      ...createSampleState(),
      storageMode: 'failingReads',
    });
    device.setState({ storageMode: 'working' });
    await pressControl('Retry');
    expect(getControl('Actions for Home')).toBeOnTheScreen();
  });

  test('an unreadable record is reported beside the other layouts', async () => {
    await renderApp({
      storageEntries: {
        ...createSampleState().storageEntries,
        'layout:newer': '{"version":99}',
      },
    });
    expect(screen.getByText(/^1 layout couldn’t be opened/)).toBeOnTheScreen();
    expect(getControl('Actions for Home')).toBeOnTheScreen();
  });
});
