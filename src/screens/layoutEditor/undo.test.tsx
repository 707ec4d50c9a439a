import {
  getHomeLayout,
  getHomeTitles,
  openHome,
  restartAndOpenHome,
} from '../../../dev/testing/homeLayout';
import {
  fillField,
  getControl,
  getStoredItems,
  pressControl,
  pressTile,
  runTileAction,
} from '../../../dev/testing/renderApp';

test('Undo puts a deleted item back at its index', async () => {
  const device = await openHome();
  const originalItems = getStoredItems(device, 'Home');
  await runTileAction('Maps', 'openMenu');
  await pressControl('Delete');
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

test('Undo Uniform Icon Style is still in the menu after a restart', async () => {
  const device = await openHome();
  const originalItems = getStoredItems(device, 'Home');
  await pressControl('Uniform Icon Style');
  const restartedDevice = await restartAndOpenHome(device);
  await pressControl('Layout actions');
  await pressControl('Undo Uniform Icon Style');
  expect(getStoredItems(restartedDevice, 'Home')).toEqual(originalItems);
});

test('Undo after a second Uniform with another preset restores the original colors', async () => {
  const device = await openHome();
  const originalItems = getStoredItems(device, 'Home');
  await pressControl('Uniform Icon Style');
  await pressControl('Style');
  await pressControl('Ocean', 'radio');
  await pressControl('Close');
  await pressControl('Uniform Icon Style');
  await pressControl('Undo');
  expect(getStoredItems(device, 'Home')).toEqual(originalItems);
});

test('the Undo button is disabled before the first edit', async () => {
  await openHome();
  expect(getControl('Undo last edit')).toBeDisabled();
});

test('a deleted item can be brought back after other taps', async () => {
  const device = await openHome();
  const originalItems = getStoredItems(device, 'Home');
  await runTileAction('Maps', 'openMenu');
  await pressControl('Delete');
  await pressControl('Style');
  await pressControl('Close');
  await pressControl('Undo last edit');
  expect(getStoredItems(device, 'Home')).toEqual(originalItems);
});

test.each([
  [1, { title: 'Post', columnCount: 4 }],
  [2, { title: 'Mail', columnCount: 4 }],
])(
  '%i taps on Undo revert as many edits, from any screen',
  async (tapCount, expected) => {
    const device = await openHome();
    await pressTile('Mail');
    await fillField('Title', 'Post');
    await pressControl('Save');
    await pressControl('More columns');
    for (let index = 0; index < tapCount; index++) {
      await pressControl('Undo last edit');
    }
    expect({
      title: getHomeTitles(device)[1],
      columnCount: getHomeLayout(device).columnsBySize.medium,
    }).toEqual(expected);
  },
);
