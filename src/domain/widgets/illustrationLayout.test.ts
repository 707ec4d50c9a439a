import {
  createLargeRecords,
  createSampleRecords,
} from '../../../dev/sampleData';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { getShowcaseLayout, ILLUSTRATION_LAYOUT } from './illustrationLayout';

test('the showcase is the layout with the most items', () => {
  const records = createSampleRecords(TEST_TIMESTAMP).reverse();
  expect(getShowcaseLayout(records).name).toBe('Home');
});

test.each([0, 2])(
  'the showcase for %i empty layouts is the illustration',
  layoutCount => {
    expect(
      getShowcaseLayout(createLargeRecords(layoutCount, 0, TEST_TIMESTAMP)),
    ).toBe(ILLUSTRATION_LAYOUT);
  },
);
