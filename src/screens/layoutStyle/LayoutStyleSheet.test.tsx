import { fireEvent, screen } from '@testing-library/react-native';
import { getHomeLayout, openHome } from '../../../dev/testing/homeLayout';
import {
  advanceTime,
  fillField,
  getStoredItems,
  pressControl,
} from '../../../dev/testing/renderApp';
import { copyIconColors, resolvePreset } from '../../domain/icons/presets';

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

test('a screen reader’s change of a slider is saved', async () => {
  const device = await openHome();
  await pressControl('Style');
  fireEvent(screen.getByLabelText('Corner radius'), 'valueChange', 50);
  await advanceTime();
  expect(getHomeLayout(device).cornerRadius).toBe(50);
});

async function openStyleSheet(deviceState) {
  const device = await openHome(deviceState);
  await pressControl('Style');
  return device;
}

function getHomeColors(device) {
  return getStoredItems(device, 'Home').map(copyIconColors);
}

async function pickColor(controlName, color) {
  await pressControl(controlName);
  await fillField('Hex color', color);
  await pressControl('Done');
}

describe('the widget background', () => {
  test('is stored from a swatch', async () => {
    const device = await openStyleSheet();
    await pressControl('Black background', 'radio');
    expect(getHomeLayout(device).widgetBackground).toMatchObject({
      type: 'solid',
      colors: ['#000000'],
    });
  });

  test('is published with a readable label color', async () => {
    const device = await openStyleSheet();
    await pressControl('Blush background', 'radio');
    expect(
      JSON.parse(device.getState().widgetSnapshotJson).layouts[0].labelColor,
    ).toBe('#000000');
  });

  test('takes a custom color', async () => {
    const device = await openStyleSheet();
    await pressControl('Custom background', 'radio');
    await pickColor('Second color', '123456');
    expect(getHomeLayout(device).widgetBackground.colors[1]).toBe('#123456');
  });

  test.each([
    ['android', 1],
    ['iphone', 0],
  ])('on %s has %i Transparent option', async (model, expected) => {
    await openStyleSheet({ model });
    expect(
      screen.queryAllByRole('radio', { name: 'Transparent background' }),
    ).toHaveLength(expected);
  });
});

describe('presets', () => {
  const oceanColors = copyIconColors(resolvePreset('ocean'));

  test('a preset alone recolors no item', async () => {
    const device = await openStyleSheet();
    const originalColors = getHomeColors(device);
    await pressControl('Ocean', 'radio');
    expect(getHomeColors(device)).toEqual(originalColors);
  });

  test('Apply to all gives every item the preset', async () => {
    const device = await openStyleSheet();
    await pressControl('Ocean', 'radio');
    await pressControl('Apply to all');
    expect(getHomeColors(device)).toEqual(Array(10).fill(oceanColors));
  });

  test('after Apply to all, each preset is one tap', async () => {
    const device = await openStyleSheet();
    await pressControl('Apply to all');
    await pressControl('Ocean', 'radio');
    expect(getHomeColors(device)).toEqual(Array(10).fill(oceanColors));
  });

  test('Original colors reverts every preset that was tried', async () => {
    const device = await openStyleSheet();
    const originalColors = getHomeColors(device);
    await pressControl('Apply to all');
    await pressControl('Ocean', 'radio');
    await pressControl('Original colors');
    expect(getHomeColors(device)).toEqual(originalColors);
  });

  test('the custom preset applies the user’s two colors', async () => {
    const device = await openStyleSheet();
    await pressControl('Custom', 'radio');
    await pickColor('Symbol color', '112233');
    await pickColor('Tile color', 'EEDDCC');
    await pressControl('Apply to all');
    expect(getHomeColors(device)[0]).toMatchObject({
      symbolColor: '#112233',
      background: { type: 'solid', colors: ['#EEDDCC'] },
    });
  });

  test('Plain publishes tiles without a background', async () => {
    const device = await openStyleSheet();
    await pressControl('Plain', 'radio');
    await pressControl('Apply to all');
    const { tiles } = JSON.parse(device.getState().widgetSnapshotJson)
      .layouts[0];
    expect(tiles.map(tile => tile.hasBackground)).toEqual(
      Array(10).fill(false),
    );
  });
});
