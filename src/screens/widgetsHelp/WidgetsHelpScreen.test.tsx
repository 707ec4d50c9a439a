import { screen } from '@testing-library/react-native';
import { createSampleRecords } from '../../../dev/sampleData';
import {
  changeDevice,
  fillField,
  getControl,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createLibraryState } from '../../../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';

const records = createSampleRecords(TEST_TIMESTAMP, 'android');
const [homeId, workId] = records.map(record => record.layout.id);
const WIDGETS = [
  { size: 'medium', layoutId: homeId },
  { size: 'large', layoutId: 'deleted' },
];

async function openHelp(deviceState, options) {
  const device = await renderApp(
    {
      ...createLibraryState(records),
      model: 'android',
      widgets: WIDGETS,
      ...deviceState,
    },
    options,
  );
  await pressControl('Widgets help');
  return device;
}

describe('the placed widgets', () => {
  test('are listed with their layouts and sizes', async () => {
    await openHelp();
    expect(getControl('Home, Widget 1 · Medium')).toBeOnTheScreen();
    expect(getControl('Choose a layout, Widget 2 · Large')).toBeOnTheScreen();
  });

  test('are not listed on iOS', async () => {
    await openHelp({ model: 'iphone' });
    expect(screen.queryByText('Your widgets')).toBeNull();
  });

  test('include one that was just pinned', async () => {
    await openHelp();
    await pressControl('Add “Home” to Home Screen');
    expect(getControl('Home, Widget 3 · Medium')).toBeOnTheScreen();
  });

  test('omit one that was removed while the app was in the background', async () => {
    const device = await openHelp();
    device.setState({ widgets: WIDGETS.slice(0, 1) });
    await changeDevice(device.events.foreground.emit);
    expect(screen.queryByText(/^Widget 2/)).toBeNull();
  });

  test('are replaced by a message when the query fails', async () => {
    await openHelp({ isWidgetListFailing: true });
    expect(screen.getByText(/^Couldn’t list your widgets/)).toBeOnTheScreen();
  });

  test('is loaded by Try again after a failure', async () => {
    const device = await openHelp({ isWidgetListFailing: true });
    device.setState({ isWidgetListFailing: false });
    await pressControl('Try again');
    expect(getControl(/^Home, Widget 1/)).toBeOnTheScreen();
  });
});

describe("choosing a widget's layout", () => {
  let device;
  beforeEach(async () => {
    device = await openHelp();
    await pressControl(/Widget 2/);
  });

  test('changes that widget alone', async () => {
    await pressControl(/^Work,/, 'radio');
    expect(device.getState().widgets.map(widget => widget.layoutId)).toEqual([
      homeId,
      workId,
    ]);
  });

  test('updates its row', async () => {
    await pressControl(/^Work,/, 'radio');
    expect(getControl('Work, Widget 2 · Large')).toBeOnTheScreen();
  });

  test("updates the widget count on the layout's card", async () => {
    await pressControl(/^Work,/, 'radio');
    await pressControl('Back');
    expect(getControl(/^Work, .* · 1 widget$/)).toBeOnTheScreen();
  });

  test('says so when the widget has been removed', async () => {
    device.setState({ widgets: [] });
    await pressControl(/^Work,/, 'radio');
    expect(screen.getByText(/^Couldn’t change that widget/)).toBeOnTheScreen();
  });
});

test('with no layouts, the first step creates one', async () => {
  await openHelp({ storageEntries: {} });
  await pressControl('Create a layout');
  await fillField('Name', 'Desk');
  await pressControl('Create');
  expect(getControl('Desk', 'heading')).toBeOnTheScreen();
});

test('with a layout, there is no step that creates one', async () => {
  await openHelp();
  expect(screen.queryByText('Create a layout')).toBeNull();
});
