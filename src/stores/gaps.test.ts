import { createSampleRecords } from '../../dev/sampleData';
import {
  getPublishedSnapshot,
  getRecords,
  getValue,
  mergeCloudFile,
  restartStores,
  startWithRecords,
} from '../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import { listReusableItems } from '../domain/items/reusableItems';
import { clearCell } from '../domain/layouts/arrangement';
import { getLayoutContentKey } from '../domain/layouts/contentKey';
import { hasUniformStyle } from '../domain/layouts/uniformStyle';

jest.useFakeTimers();

const GAP_INDEX = 3;
const [fullHome] = createSampleRecords(TEST_TIMESTAMP);
const home = clearCell(fullHome, fullHome.items[GAP_INDEX].id);
const layoutId = home.layout.id;
let app;

function getItems() {
  return getRecords(app)[0].items;
}

beforeEach(async () => {
  app = await startWithRecords([home]);
});

test('a gap is published as a cell that opens nothing', () => {
  expect(getPublishedSnapshot(app).layouts[0].tiles[GAP_INDEX]).toMatchObject({
    kind: 'spacer',
    launchUrl: null,
  });
});

test('Reuse leaves a gap out', () => {
  expect(listReusableItems([home]).map(({ item }) => item)).toEqual(
    home.items.filter((_item, index) => index !== GAP_INDEX),
  );
});

test('Uniform Icon Style leaves a gap unchanged', () => {
  app.items.applyUniformStyle(layoutId);
  expect(getItems()[GAP_INDEX]).toEqual(home.items[GAP_INDEX]);
});

test('a uniform layout stays uniform when a gap is inserted', () => {
  app.items.applyUniformStyle(layoutId);
  app.items.insertGap(layoutId, 0);
  expect(hasUniformStyle(getRecords(app)[0])).toBe(true);
});

test('a duplicated item takes the next gap, and no other item moves', () => {
  app.items.duplicateItem(layoutId, home.items[1]);
  expect(getItems().map(item => item.sourceItemId ?? item.id)).toEqual(
    home.layout.itemIds.with(GAP_INDEX, home.items[1].id),
  );
});

test('closing the gaps of a copy leaves those of its source', async () => {
  app.items.closeGaps(getValue(app.layouts.duplicateLayout(layoutId)).id);
  expect(getRecords(await restartStores(app))[0]).toEqual(home);
});

test('Merge adds the version of a layout that differs only by a gap', async () => {
  await app.backup.backUpNow();
  app.items.closeGaps(layoutId);
  await mergeCloudFile(app);
  expect(getLayoutContentKey(getRecords(app)[1])).toBe(
    getLayoutContentKey(home),
  );
});

test('Merge skips a layout whose gap was removed and inserted again', async () => {
  await app.backup.backUpNow();
  app.items.closeGaps(layoutId);
  app.items.insertGap(layoutId, GAP_INDEX);
  expect((await mergeCloudFile(app)).addedCount).toBe(0);
});
