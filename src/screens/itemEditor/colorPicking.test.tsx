import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createDraft } from '../../../dev/testing/deskLayout';
import { renderItemEditor } from '../../../dev/testing/itemEditor';
import {
  advanceTime,
  fillField,
  getControl,
  pressControl,
} from '../../../dev/testing/renderApp';

const DRAFT = { ...createDraft('app', 'spotify://'), symbolColor: '#FF0000' };
/** The thumb is 28 pt wide, so its center travels from 14 to 314 pt. */
const TRACK_WIDTH = 328;

async function openPicker(draft = DRAFT, name = 'Symbol color') {
  const editor = await renderItemEditor(draft);
  await pressControl(name);
  return editor;
}

async function typeKeystrokes(text) {
  for (let length = 0; length <= text.length; length++) {
    await fillField('Hex color', text.slice(0, length));
  }
}

async function dragThumb(testId, point) {
  fireEvent(screen.getByTestId(testId), 'layout', {
    nativeEvent: { layout: { width: TRACK_WIDTH, height: 150 } },
  });
  await advanceTime();
  act(() => fireGestureHandler(getByGestureTestId(testId), [point]));
  await advanceTime();
}

async function adjustChannel(label, actionName) {
  fireEvent(getControl(label, 'slider'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

async function closeAndSave(closeLabel = 'Done') {
  await pressControl(closeLabel);
  await pressControl('Save');
}

describe('typed text', () => {
  test.each([
    ['f0a', 'Done', '#FF00AA'],
    ['1DB954', 'Close', '#1DB954'],
    ['1DB95', 'Close', '#FF0000'],
  ])('%p followed by %s gives %s', async (text, closeLabel, expected) => {
    const { readItem } = await openPicker();
    await typeKeystrokes(text);
    await closeAndSave(closeLabel);
    expect(readItem().symbolColor).toBe(expected);
  });

  test.each(['green', '1DB95'])(
    '%p followed by Done is explained',
    async text => {
      await openPicker();
      await fillField('Hex color', text);
      await pressControl('Done');
      expect(screen.getByText(/^Enter six digits/)).toBeOnTheScreen();
    },
  );
});

test('a swatch changes one color of the gradient', async () => {
  const { original, readItem } = await openPicker(DRAFT, 'Second color');
  await pressControl('Pink', 'radio');
  await closeAndSave();
  expect(readItem().background.colors).toEqual([
    original.background.colors[0],
    '#F2507B',
  ]);
});

test.each([
  ['hue-slider', { x: 114, y: 0 }, '#00FF00'],
  ['color-panel', { x: 164, y: 14 }, '#FF8080'],
  ['color-panel', { x: -50, y: 500 }, '#000000'],
])('a drag on %s to %j gives %s', async (testId, point, expected) => {
  const { readItem } = await openPicker();
  await dragThumb(testId, point);
  await closeAndSave();
  expect(readItem().symbolColor).toBe(expected);
});

test('a hue that was chosen for white applies once the color has saturation', async () => {
  await openPicker({ ...DRAFT, symbolColor: '#FFFFFF' });
  await dragThumb('hue-slider', { x: 214, y: 0 });
  await dragThumb('color-panel', { x: TRACK_WIDTH, y: 0 });
  expect(screen.getByLabelText('Hex color')).toHaveDisplayValue('#0000FF');
});

test.each([
  ['Hue', 'increment', '#FF2A00'],
  ['Saturation', 'decrement', '#FF0D0D'],
  ['Brightness', 'decrement', '#F20000'],
  ['Brightness', 'increment', '#FF0000'],
])("a screen reader's %s %s gives %s", async (label, actionName, expected) => {
  const { readItem } = await openPicker();
  await adjustChannel(label, actionName);
  await closeAndSave();
  expect(readItem().symbolColor).toBe(expected);
});
