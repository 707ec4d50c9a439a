import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeDevice,
  getControl,
  getStoredItems,
  getStoredRecords,
  getTile,
  openLayout,
  pressControl,
  renderApp,
  runTileAction,
} from '../../../dev/testing/renderApp';
import { createSampleState } from '../../../dev/testing/sampleState';

const getTitles = device =>
  getStoredItems(device, 'Home').map(item => item.title);
const getHomeLayout = device => getStoredRecords(device)[0].layout;

async function openHome(deviceState = {}) {
  const device = await renderApp({ ...createSampleState(), ...deviceState });
  await openLayout('Home');
  return device;
}

test('a phone has no Extra Large size', async () => {
  await openHome();
  expect(screen.queryByRole('tab', { name: 'Extra Large' })).toBeNull();
});

test('a tablet shows every item in Extra Large', async () => {
  await openHome({ model: 'ipadPortrait' });
  await pressControl('Extra Large', 'tab');
  expect(screen.getByText('Shows 10 of 10 items')).toBeOnTheScreen();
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
    expect(getTitles(device).slice(0, 4)).toEqual(expectedTitles);
  },
);

test('Duplicate puts the copy after its item', async () => {
  const device = await openHome();
  await runTileAction('Mail', 'openMenu');
  await pressControl('Duplicate');
  expect(getTitles(device).slice(1, 4)).toEqual(['Mail', 'Mail', 'WhatsApp']);
});

test('Undo puts a deleted item back at its index', async () => {
  const device = await openHome();
  const originalItems = getStoredItems(device, 'Home');
  await runTileAction('Maps', 'openMenu');
  await pressControl('Delete');
  expect(getTitles(device)).not.toContain('Maps');
  await pressControl('Undo');
  expect(getStoredItems(device, 'Home')).toEqual(originalItems);
});

test('Uniform Icon Style can be undone from the menu after its notice is gone', async () => {
  const device = await openHome();
  const originalItems = getStoredItems(device, 'Home');
  await pressControl('Uniform Icon Style');
  await pressControl('Layout actions');
  await pressControl('Undo Uniform Icon Style');
  expect(getStoredItems(device, 'Home')).toEqual(originalItems);
});

test('the style sheet stores the default preset', async () => {
  const device = await openHome();
  await pressControl('Style');
  await pressControl('Ocean', 'radio');
  expect(getHomeLayout(device).presetId).toBe('ocean');
});

test('a slider drag saves once', async () => {
  const device = await openHome();
  await pressControl('Style');
  const savedIconSizes = [];
  device.subscribe(
    (state, previous) =>
      state.storageEntries !== previous.storageEntries &&
      savedIconSizes.push(getHomeLayout(device).iconSize),
  );
  fireEvent(screen.getByLabelText('Icon size'), 'slidingStart', 90);
  for (const iconSize of [80, 70, 60]) {
    fireEvent(screen.getByLabelText('Icon size'), 'valueChange', iconSize);
    await advanceTime();
  }
  fireEvent(screen.getByLabelText('Icon size'), 'slidingComplete', 60);
  await advanceTime();
  expect(savedIconSizes).toEqual([60]);
});

test('a slider receives no new value until its drag ends', async () => {
  await openHome();
  await pressControl('Style');
  const slider = screen.getByLabelText('Icon size');
  fireEvent(slider, 'slidingStart', 90);
  fireEvent(slider, 'valueChange', 60);
  expect(slider).toHaveProp('value', 90);
  fireEvent(slider, 'slidingComplete', 60);
  await advanceTime();
  expect(slider).toHaveProp('value', 60);
});

test('a slider change without a drag is saved when the sheet closes', async () => {
  const device = await openHome();
  await pressControl('Style');
  fireEvent(screen.getByLabelText('Corner radius'), 'valueChange', 50);
  await pressControl('Close');
  expect(getHomeLayout(device).cornerRadius).toBe(50);
});

test('the editor points to Widgets help only while no widget exists', async () => {
  const device = await openHome();
  expect(getControl('Put it on your Home Screen')).toBeOnTheScreen();
  device.setState({ widgets: [{ size: 'small', layoutId: '' }] });
  await changeDevice(device.events.foreground.emit);
  expect(screen.queryByText('Put it on your Home Screen')).toBeNull();
});
