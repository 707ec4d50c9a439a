import { createSampleRecords } from '../../../dev/sampleData';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { DEFAULT_PRESET } from '../../constants/presets';
import {
  copyLayoutRecord,
  createItem,
  replaceItems,
} from '../layouts/layoutRecord';
import { createReusedDraft } from './itemDrafts';
import {
  createItemSearch,
  groupByLayout,
  listReusableItems,
} from './reusableItems';

const records = createSampleRecords(TEST_TIMESTAMP);
const [home] = records;
const listItems = layoutRecords =>
  listReusableItems(layoutRecords).map(({ item }) => item);

function listWithExtraItem(draft) {
  return listItems([replaceItems(home, [...home.items, createItem(draft)])]);
}

test('a duplicated layout adds nothing to the list', () => {
  const copy = copyLayoutRecord(home, 'Home copy', home.layout.createdAt);
  expect(listItems([home, copy])).toEqual(home.items);
});

test('a reused item is not listed beside its source', () => {
  expect(listWithExtraItem(createReusedDraft(home.items[1]))).toEqual(
    home.items,
  );
});

test.each([
  { title: 'Post' },
  { target: 'post://' },
  { symbol: 'star' },
  { symbolColor: '#123456' },
  { background: DEFAULT_PRESET.background },
])('an item that differs by %j is listed', fields => {
  expect(listWithExtraItem({ ...home.items[1], ...fields })).toHaveLength(11);
});

test.each([
  [' SPOT ', ['Spotify']],
  ['spotfy', ['Spotify']],
  ['tōkyō', ['Tokyo']],
  ['japan clock', ['Tokyo']],
  ['wikipedia.org', ['Wikipedia']],
  ['no such item', []],
])('the query %p finds %j', (query, titles) => {
  expect(
    createItemSearch(listReusableItems([home]))(query).map(
      ({ item }) => item.title,
    ),
  ).toEqual(titles);
});

test('grouping makes a layout’s entries adjacent and keeps the best match first', () => {
  const entries = listReusableItems(records);
  const [first, second] = entries;
  const last = entries.at(-1);
  expect(groupByLayout([second, last, first])).toEqual([second, first, last]);
});
