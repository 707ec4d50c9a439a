import { screen } from '@testing-library/react-native';
import {
  createLargeRecords,
  createSampleRecords,
} from '../../../dev/sampleData';
import {
  advanceTime,
  chooseLayoutAction,
  fillField,
  getControl,
  getStoredItems,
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

function createNamedState(name) {
  const [home] = createSampleRecords(TEST_TIMESTAMP);
  return createLibraryState([{ ...home, layout: { ...home.layout, name } }]);
}

describe('from the list', () => {
  beforeEach(async () => {
    await renderApp(createSampleState());
    await chooseLayoutAction('Home', /^Duplicate/);
  });

  test('the copy is directly below its source', () => {
    const labels = screen
      .getAllByRole('button', { name: /^Actions for/ })
      .map(button => button.props.accessibilityLabel);
    expect(labels.slice(0, 3)).toEqual([
      'Actions for Home',
      'Actions for Home copy',
      'Actions for Work',
    ]);
  });

  test('the copy is highlighted', () => {
    expect(getControl('Home copy, 10 items, new copy')).toBeOnTheScreen();
  });

  test('the highlight ends after a few seconds', async () => {
    await advanceTime(5000);
    expect(getControl('Home copy, 10 items')).toBeOnTheScreen();
  });

  test('Open in the message opens the copy', async () => {
    await pressControl('Open');
    expect(getControl('Home copy', 'heading')).toBeOnTheScreen();
  });
});

describe('from the editor', () => {
  let device;
  beforeEach(async () => {
    device = await renderApp(createSampleState());
    await openLayout('Travel');
    await pressControl('Small', 'tab');
    await pressControl('Layout actions');
    await pressControl(/^Duplicate/);
  });

  test('the copy opens, and the message says so', () => {
    expect(getControl('Travel copy', 'heading')).toBeOnTheScreen();
    expect(
      screen.getByText('Created and opened “Travel copy”'),
    ).toBeOnTheScreen();
  });

  test('the copy opens at the size of its source', () => {
    expect(getControl('Small', 'tab')).toBeSelected();
  });

  test('an added app goes to the copy alone', async () => {
    const sourceItems = getStoredItems(device, 'Travel');
    await pressControl('Add item');
    await fillField('Search apps', 'Slack');
    await pressControl(/^Slack,/, 'checkbox');
    expect(getStoredItems(device, 'Travel copy').at(-1).title).toBe('Slack');
    expect(getStoredItems(device, 'Travel')).toEqual(sourceItems);
  });

  test('Back returns to the list, where the copy is highlighted', async () => {
    await pressControl('Back');
    expect(getControl(/^Travel copy, .*new copy$/)).toBeOnTheScreen();
  });
});

describe('while writes fail', () => {
  let device;
  beforeEach(async () => {
    device = await renderApp({
      ...createSampleState(),
      storageMode: 'failingWrites',
    });
    await chooseLayoutAction('Home', /^Duplicate/);
  });

  test('only the failure is shown', () => {
    expect(
      screen.getByText(/Couldn’t save your latest changes/),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Created/)).toBeNull();
  });

  test('Retry stores the copy', async () => {
    device.setState({ storageMode: 'working' });
    await pressControl('Retry');
    expect(getStoredNames(device)).toContain('Home copy');
  });
});

test('a copy of a copy with no room for another suffix is numbered', async () => {
  const device = await renderApp(createNamedState('Morning routine at home'));
  await chooseLayoutAction('Morning routine at home', /^Duplicate/);
  await chooseLayoutAction('Morning routine at home copy', /^Duplicate/);
  expect(getStoredNames(device).at(-1)).toBe('Morning routine at home copy 2');
});

test('at the layout limit, a message explains the limit', async () => {
  await renderApp(
    createLibraryState(createLargeRecords(100, 0, TEST_TIMESTAMP)),
  );
  await chooseLayoutAction('Layout 6', /^Duplicate/);
  expect(screen.getByText(/up to 100 layouts/)).toBeOnTheScreen();
});
