import { fireEvent, screen } from '@testing-library/react-native';
import {
  getHomeLayout,
  getHomeTitles,
  openHome,
  restartAndOpenHome,
} from '../../../dev/testing/homeLayout';
import {
  advanceTime,
  changeDevice,
  getControl,
  getStoredRecords,
  getTile,
  pressControl,
  runTileAction,
} from '../../../dev/testing/renderApp';

test('a phone has no Extra Large size', async () => {
  await openHome();
  expect(screen.queryByRole('tab', { name: 'Extra Large' })).toBeNull();
});

test('a tablet shows every item in Extra Large', async () => {
  await openHome({ model: 'ipadPortrait' });
  await pressControl('Extra Large', 'tab');
  expect(screen.getByText('Shows 10 of 10 items')).toBeOnTheScreen();
});

test('the item count says how to show the overflow', async () => {
  await openHome();
  expect(
    screen.getByText('Shows 8 of 10 items · Try Large or more rows'),
  ).toBeOnTheScreen();
});

test('the column count changes only for the selected size', async () => {
  const device = await openHome();
  await pressControl('Large', 'tab');
  await pressControl('More columns');
  expect(getHomeLayout(device).columnsBySize).toEqual({
    small: 2,
    medium: 4,
    large: 5,
    extraLarge: 8,
  });
});

test('Fewer columns is disabled at two columns', async () => {
  await openHome();
  await pressControl('Small', 'tab');
  expect(getControl('Fewer columns')).toBeDisabled();
});

test('the editor says when cells are too narrow for labels', async () => {
  await openHome();
  await pressControl('Small', 'tab');
  await pressControl('More columns');
  await pressControl('More columns');
  expect(
    screen.getByText('Labels don’t fit in Small with 4 columns.'),
  ).toBeOnTheScreen();
});

test('the Labels switch hides the labels', async () => {
  await openHome();
  await pressControl('Labels', 'switch');
  expect(getTile('Mail')).not.toHaveTextContent(/Mail/);
});

test.each([
  ['moveEarlier', ['', 'WhatsApp', 'Mail', 'Maps']],
  ['moveLater', ['', 'Mail', 'Maps', 'WhatsApp']],
])(
  'the screen reader action %s reorders',
  async (actionName, expectedTitles) => {
    const device = await openHome();
    await runTileAction('WhatsApp', actionName);
    expect(getHomeTitles(device).slice(0, 4)).toEqual(expectedTitles);
  },
);

test('Duplicate puts the copy after its item', async () => {
  const device = await openHome();
  await runTileAction('Mail', 'openMenu');
  await pressControl('Duplicate');
  expect(getHomeTitles(device).slice(1, 4)).toEqual([
    'Mail',
    'Mail',
    'WhatsApp',
  ]);
});

test('the editor points to Widgets help while no widget exists', async () => {
  await openHome();
  expect(getControl('Put it on your Home Screen')).toBeOnTheScreen();
});

test('the pointer to Widgets help goes once a widget exists', async () => {
  const device = await openHome();
  device.setState({ widgets: [{ size: 'small', layoutId: '' }] });
  await changeDevice(device.events.foreground.emit);
  expect(screen.queryByText('Put it on your Home Screen')).toBeNull();
});

test('the row count changes only for the selected size', async () => {
  const device = await openHome();
  await pressControl('More rows');
  expect(getHomeLayout(device).rowsBySize).toEqual({
    small: 1,
    medium: 3,
    large: 4,
    extraLarge: 6,
  });
});

test('the editor says when cells are too low for labels', async () => {
  await openHome();
  await pressControl('More rows');
  await pressControl('More rows');
  expect(
    screen.getByText('Labels don’t fit in Medium with 4 rows.'),
  ).toBeOnTheScreen();
});

test('a layout reopens on its last size after a restart', async () => {
  const device = await openHome();
  await pressControl('Large', 'tab');
  await restartAndOpenHome(device);
  expect(getControl('Large', 'tab')).toBeSelected();
});

test('choosing a size is not an edit', async () => {
  const device = await openHome();
  const records = getStoredRecords(device);
  await pressControl('Large', 'tab');
  expect(getStoredRecords(device)).toEqual(records);
});

describe('gaps', () => {
  async function openHomeWithGap() {
    const device = await openHome();
    await runTileAction('Mail', 'insertGap');
    return device;
  }

  test('a screen reader inserts one before an item', async () => {
    const device = await openHomeWithGap();
    expect(getHomeTitles(device).slice(0, 3)).toEqual(['', '_', 'Mail']);
  });

  test('a screen reader removes one', async () => {
    const device = await openHomeWithGap();
    fireEvent(getControl('Gap, cell 2'), 'accessibilityAction', {
      nativeEvent: { actionName: 'removeGap' },
    });
    await advanceTime();
    expect(getHomeTitles(device)).not.toContain('_');
  });

  test('the item count leaves them out', async () => {
    await openHomeWithGap();
    expect(screen.getByText(/^Shows 7 of 10 items/)).toBeOnTheScreen();
  });

  test('Close gaps removes them', async () => {
    const device = await openHomeWithGap();
    await pressControl('Layout actions');
    await pressControl('Close gaps');
    expect(getHomeTitles(device)).not.toContain('_');
  });
});
