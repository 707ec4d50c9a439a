import {
  createLargeRecords,
  createSampleRecords,
} from '../../../dev/sampleData';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import {
  getIllustrationLayout,
  ILLUSTRATION_LAYOUT,
} from './illustrationLayout';

test('an illustration shows the layout with the most items', () => {
  const records = createSampleRecords(TEST_TIMESTAMP).reverse();
  expect(getIllustrationLayout(records).name).toBe('Home');
});

test.each([0, 2])(
  'an illustration shows the built-in layout for %i empty layouts',
  layoutCount => {
    expect(
      getIllustrationLayout(createLargeRecords(layoutCount, 0, TEST_TIMESTAMP)),
    ).toBe(ILLUSTRATION_LAYOUT);
  },
);
