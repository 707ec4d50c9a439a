import { screen, within } from '@testing-library/react-native';
import { createDraft } from '../../../dev/testing/deskLayout';
import { renderItemEditor } from '../../../dev/testing/itemEditor';
import {
  changeDevice,
  fillField,
  getControl,
  getStoredItems,
  openLayout,
  pressControl,
  pressTile,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createSampleState } from '../../../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { DEFAULT_PRESET } from '../../constants/presets';
import { DAY_MS } from '../../constants/time';
import { findCity } from '../../domain/items/cities';
import {
  createClockDraft,
  createCountdownDraft,
} from '../../domain/items/itemDrafts';

const SPOTIFY = createDraft('app', 'spotify://');
const WEBSITE = createDraft('web', 'https://example.org/', 'Menu');
const COUNTDOWN = createCountdownDraft('Lisbon', '2027-02-04', DEFAULT_PRESET);

describe('Save', () => {
  test('stores the normalized title and target', async () => {
    const { readItem } = await renderItemEditor(WEBSITE);
    await fillField('Title', ' Lunch ');
    await fillField('Web address', ' HTTPS://Example.org/Menu ');
    await pressControl('Save');
    expect(readItem()).toMatchObject({
      title: 'Lunch',
      target: 'https://example.org/Menu',
    });
  });

  test.each([
    ['Opens', 'file://x', /can’t be used/],
    ['Title', 'x'.repeat(25), /24 characters or fewer/],
  ])(
    'explains an invalid value in %s and stores nothing',
    async (label, text, expectedReason) => {
      const { original, readItem } = await renderItemEditor(SPOTIFY);
      await fillField(label, text);
      await pressControl('Save');
      expect(screen.getByText(expectedReason)).toBeOnTheScreen();
      expect(readItem()).toEqual(original);
    },
  );

  test('says why the store refused it', async () => {
    const { original, readItem } = await renderItemEditor(COUNTDOWN);
    await fillField('Date', '10000-01-01');
    await pressControl('Save');
    expect(screen.getByText('This change can’t be saved.')).toBeOnTheScreen();
    expect(readItem()).toEqual(original);
  });

  test('leads to the paywall when the trial ended during the edit, which is kept', async () => {
    const { device } = await renderItemEditor(SPOTIFY);
    await fillField('Title', 'Songs');
    await changeDevice(() =>
      device.setState({ fixedTimestamp: TEST_TIMESTAMP + 30 * DAY_MS }),
    );
    await pressControl('Save');
    expect(screen.getByText(/trial has ended/)).toBeOnTheScreen();
    expect(
      screen.getByDisplayValue('Songs', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('a live tile', () => {
  const clock = createClockDraft(findCity('jp-tokyo'), DEFAULT_PRESET);

  test.each([
    ['default', 'Tokyo', 'London'],
    ['typed', 'Office', 'Office'],
  ])(
    "with a new city, a clock's %s title %p becomes %p",
    async (_origin, title, expected) => {
      const { readItem } = await renderItemEditor({ ...clock, title });
      await pressControl(/^City/);
      await pressControl(/^London, United Kingdom/);
      await pressControl('Save');
      expect(readItem()).toMatchObject({
        title: expected,
        cityId: 'gb-london',
      });
    },
  );

  test("a countdown's date is stored as picked", async () => {
    const { readItem } = await renderItemEditor(COUNTDOWN, {
      deviceState: { timeZone: 'Pacific/Kiritimati' },
    });
    await fillField('Date', '2027-12-24');
    await pressControl('Save');
    expect(readItem().countdownDate).toBe('2027-12-24');
  });

  test('has no Test and no symbol', async () => {
    await renderItemEditor(clock);
    expect(
      screen.queryByRole('button', { name: /^(Test|Symbol)$/ }),
    ).toBeNull();
  });
});

describe('Back', () => {
  test('asks nothing when no field was changed', async () => {
    await renderItemEditor(SPOTIFY);
    await pressControl('Back');
    expect(screen.queryByText('Edit item')).toBeNull();
  });

  test.each([
    ['Title', 'Songs'],
    ['Opens', 'not a scheme'],
  ])('and Keep editing keeps the text typed in %s', async (label, text) => {
    await renderItemEditor(SPOTIFY);
    await fillField(label, text);
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test('and Discard leaves without storing', async () => {
    const { original, readItem } = await renderItemEditor(SPOTIFY);
    await fillField('Title', 'Songs');
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.queryByText('Edit item')).toBeNull();
    expect(readItem()).toEqual(original);
  });
});

describe('Delete item', () => {
  async function deleteSpotify() {
    const device = await renderApp(createSampleState());
    const originalItems = getStoredItems(device, 'Home');
    await openLayout('Home');
    await pressTile('Spotify');
    await pressControl('Delete item');
    return { device, originalItems };
  }

  test('removes the item and returns to the layout', async () => {
    const { device, originalItems } = await deleteSpotify();
    expect(getControl('Home', 'heading')).toBeOnTheScreen();
    expect(getStoredItems(device, 'Home')).toEqual(
      originalItems.filter(item => item.title !== 'Spotify'),
    );
  });

  test('is reverted by Undo in its message', async () => {
    const { device, originalItems } = await deleteSpotify();
    await pressControl('Undo');
    expect(getStoredItems(device, 'Home')).toEqual(originalItems);
  });

  test.each(['More columns', 'Undo last edit'])(
    'withdraws its message after %s, so that its Undo reverts no other edit',
    async controlName => {
      await deleteSpotify();
      const message = screen.getByText('Deleted “Spotify”');
      await pressControl(controlName);
      expect(message).not.toBeOnTheScreen();
    },
  );
});

test("a tablet's preset grid has as many columns as fit its side panel", async () => {
  await renderItemEditor(SPOTIFY, { deviceState: { model: 'ipadLandscape' } });
  expect(screen.getAllByRole('radio')).toHaveLength(2 * 5 - 1);
});

test('a tablet shows the unsaved item both large and in its widget', async () => {
  await renderItemEditor(SPOTIFY, { deviceState: { model: 'ipadLandscape' } });
  await fillField('Title', 'Songs');
  const options = { includeHiddenElements: true };
  const widget = screen.getAllByTestId('widget-surface', options).at(-1);
  expect(within(widget).getByText('Songs', options)).toBeOnTheScreen();
  expect(
    within(screen.getByTestId('item-preview')).getByText('Songs'),
  ).toBeOnTheScreen();
});
