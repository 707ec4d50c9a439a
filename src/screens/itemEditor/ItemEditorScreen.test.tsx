import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  getControl,
  getStoredItems,
  openLayout,
  pressControl,
  pressTile,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createSampleState } from '../../../dev/testing/sampleState';
import { resolvePreset } from '../../domain/icons/presets';

/** Returns the item as stored before the test, and a function that reads it again by index. */
async function openItem(title, deviceState = {}) {
  const device = await renderApp({ ...createSampleState(), ...deviceState });
  await openLayout('Home');
  await pressTile(title);
  const index = getStoredItems(device, 'Home').findIndex(
    item => item.title === title,
  );
  const readItem = () => getStoredItems(device, 'Home')[index];
  return { device, original: readItem(), readItem };
}

async function openFailingItem() {
  const editor = await openItem('Spotify', { missingTargets: ['spotify://'] });
  await pressControl('Test');
  return editor;
}

test('Save stores the normalized title and target', async () => {
  const { readItem } = await openItem('Wikipedia');
  await fillField('Title', ' Menu ');
  await fillField('Web address', ' HTTPS://Example.org/Menu ');
  await pressControl('Save');
  expect(readItem()).toMatchObject({
    title: 'Menu',
    target: 'https://example.org/Menu',
  });
});

test.each([
  ['Opens', 'file://x', /can’t be used/],
  ['Title', 'x'.repeat(25), /24 characters or fewer/],
])(
  'an invalid value in %s is explained and not stored',
  async (label, text, expectedReason) => {
    const { original, readItem } = await openItem('Spotify');
    await fillField(label, text);
    await pressControl('Save');
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    expect(readItem()).toEqual(original);
  },
);

test('Test opens the target as typed, before it is saved', async () => {
  const { device } = await openItem('Wikipedia');
  await fillField('Web address', 'example.org');
  await pressControl('Test');
  expect(device.getState().openedUrls).toEqual(['https://example.org/']);
});

test('a failed Test shows the message', async () => {
  await openFailingItem();
  expect(
    screen.getByText(
      "Couldn't open this app — try Guess scheme or an automation",
    ),
  ).toBeOnTheScreen();
});

test('a guessed scheme repairs the item in its position, with its icon', async () => {
  const { original, readItem } = await openFailingItem();
  await pressControl('Guess scheme');
  await pressControl('Use spotifyapp://');
  expect(readItem()).toEqual({ ...original, target: 'spotifyapp://' });
});

test('an automation repairs the item in its position, with its icon', async () => {
  const { original, readItem } = await openFailingItem();
  await pressControl('Use automation instead');
  await pressControl('Use automation');
  expect(readItem()).toEqual({
    ...original,
    kind: 'automation',
    target: 'Open Spotify',
  });
});

test('a searched symbol is stored', async () => {
  const { readItem } = await openItem('Spotify');
  await pressControl('Symbol');
  await fillField('Search symbols', 'guitar');
  await pressControl('guitar electric', 'radio');
  await pressControl('Save');
  expect(readItem().symbol).toBe('guitar-electric');
});

test('a typed hex color is stored in its normal form', async () => {
  const { readItem } = await openItem('Spotify');
  await pressControl('Symbol color');
  await fillField('Hex color', 'f0a');
  await pressControl('Done');
  await pressControl('Save');
  expect(readItem().symbolColor).toBe('#FF00AA');
});

test('an invalid hex color is explained', async () => {
  await openItem('Spotify');
  await pressControl('Symbol color');
  await fillField('Hex color', 'green');
  await pressControl('Done');
  expect(screen.getByText(/^Enter six digits/)).toBeOnTheScreen();
});

test('a swatch and an angle change the gradient', async () => {
  const { original, readItem } = await openItem('Mail');
  await pressControl('Second color');
  await pressControl('Black', 'radio');
  await pressControl('Done');
  fireEvent(screen.getByLabelText('Angle'), 'valueChange', 90);
  await pressControl('Save');
  expect(readItem().background).toEqual({
    type: 'gradient',
    colors: [original.background.colors[0], '#000000'],
    angle: 90,
  });
});

test('a preset sets the symbol color and the background', async () => {
  const { readItem } = await openItem('Mail');
  await pressControl('Paper', 'radio');
  await pressControl('Save');
  const { symbolColor, background } = resolvePreset('paper');
  expect(readItem()).toMatchObject({ symbolColor, background });
});

test("a clock's title follows its new city", async () => {
  const { readItem } = await openItem('Tokyo');
  await pressControl(/^City/);
  await pressControl('London, United Kingdom');
  await pressControl('Save');
  expect(readItem()).toMatchObject({ title: 'London', cityId: 'gb-london' });
});

test("a countdown's date is stored as picked", async () => {
  const { readItem } = await openItem('Lisbon', {
    timeZone: 'Pacific/Kiritimati',
  });
  await fillField('Date', '2027-12-24');
  await pressControl('Save');
  expect(readItem().countdownDate).toBe('2027-12-24');
});

test('Keep editing keeps the unsaved changes on screen', async () => {
  await openItem('Spotify');
  await fillField('Title', 'Songs');
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Songs');
});

test('Discard leaves without storing', async () => {
  const { original, readItem } = await openItem('Spotify');
  await fillField('Title', 'Songs');
  await pressControl('Back');
  await pressControl('Discard');
  expect(getControl('Home', 'heading')).toBeOnTheScreen();
  expect(readItem()).toEqual(original);
});

test('Delete item returns to the layout and offers Undo', async () => {
  const { original, readItem } = await openItem('Spotify');
  await pressControl('Delete item');
  expect(readItem().title).toBe('Photos');
  await pressControl('Undo');
  expect(readItem()).toEqual(original);
});
