import { advanceClock } from '../../dev/fakes/fakeClock';
import { createLargeRecords, createSampleRecords } from '../../dev/sampleData';
import {
  getNames,
  getRecords,
  getValue,
  restartStores,
  startWithRecords,
} from '../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import { MAX_LAYOUT_COUNT } from '../constants/limits';

jest.useFakeTimers();

const [home, work] = createSampleRecords(TEST_TIMESTAMP);
let app;

beforeEach(async () => {
  app = await startWithRecords([home, work]);
});

test('a new layout has the default settings', () => {
  expect(getValue(app.layouts.createLayout('Desk'))).toMatchObject({
    itemIds: [],
    columnsBySize: { small: 2, medium: 4, large: 4, extraLarge: 8 },
    rowsBySize: { small: 1, medium: 2, large: 4, extraLarge: 6 },
    widgetBackground: { type: 'system' },
    iconSize: 90,
    cornerRadius: 24,
    showLabels: true,
  });
});

test('a new layout is appended under its trimmed name', () => {
  app.layouts.createLayout('  Desk ');
  expect(getNames(app)).toEqual(['Home', 'Work', 'Desk']);
});

test('a new layout cannot take an existing name', () => {
  expect(app.layouts.createLayout('HOME').ok).toBe(false);
});

test('a layout past the limit is refused', async () => {
  app = await startWithRecords(
    createLargeRecords(MAX_LAYOUT_COUNT, 0, TEST_TIMESTAMP),
  );
  expect(app.layouts.createLayout('Desk').reason).toMatch('up to 100 layouts');
});

test('a rename can change only the letter case', () => {
  app.layouts.renameLayout(home.layout.id, 'HOME');
  expect(getNames(app)).toEqual(['HOME', 'Work']);
});

test('a rename cannot take the name of another layout', () => {
  expect(app.layouts.renameLayout(home.layout.id, 'work').ok).toBe(false);
});

test('an edit sets updatedAt and keeps createdAt', () => {
  advanceClock(app.device);
  app.layouts.updateSettings(home.layout.id, { iconSize: 50 });
  expect(getRecords(app)[0].layout).toMatchObject({
    createdAt: '2027-01-12T09:41:00.000Z',
    updatedAt: '2027-01-12T09:42:00.000Z',
  });
});

test('a deleted layout stays deleted after a restart', async () => {
  app.layouts.deleteLayout(home.layout.id);
  expect(getRecords(await restartStores(app))).toEqual([work]);
});

test.each([{ iconSize: 72.5 }, { iconSize: 101 }, { cornerRadius: NaN }])(
  'the setting %p, which could not be loaded again, is refused',
  settings => {
    expect(app.layouts.updateSettings(home.layout.id, settings).ok).toBe(false);
    expect(getRecords(app)).toEqual([home, work]);
  },
);

test.each([
  ['small', 4],
  ['medium', 4],
  ['large', 8],
  ['extraLarge', 8],
])('a %s widget takes 1 to %i rows', (size, maxRowCount) => {
  const isAccepted = rowCount =>
    app.layouts.updateSettings(home.layout.id, {
      rowsBySize: { ...home.layout.rowsBySize, [size]: rowCount },
    }).ok;
  expect([0, 1, maxRowCount, maxRowCount + 1].filter(isAccepted)).toEqual([
    1,
    maxRowCount,
  ]);
});

test.each([
  { symbolColor: '#FFFFFF80' },
  { target: 'not a scheme' },
  { title: 'x'.repeat(25) },
])('the item field %p, which could not be loaded again, is refused', fields => {
  expect(
    app.items.updateItem(home.layout.id, { ...home.items[1], ...fields }).ok,
  ).toBe(false);
  expect(getRecords(app)).toEqual([home, work]);
});
