import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import lockVectors from '../../../fixtures/trial-lock.json';
import { DAY_MS } from '../../constants/time';
import { getRemainingTrialDayCount, isLocked } from './trial';

test.each(lockVectors)(
  'vector: $name',
  ({ trialEndTimestamp, timestamp, expected }) => {
    expect(isLocked(trialEndTimestamp, timestamp)).toBe(expected);
  },
);

test.each([
  ['at the start', 30 * DAY_MS, 30],
  ['just after the start', 30 * DAY_MS - 1, 30],
  ['after one day', 29 * DAY_MS, 29],
  ['just before the end', 1, 1],
  ['at the end', 0, 0],
  ['after the end', -DAY_MS / 2, 0],
  ['with the clock set back', 400 * DAY_MS, 30],
])('the days left %s', (_description, remainingMs, expected) => {
  expect(
    getRemainingTrialDayCount(TEST_TIMESTAMP + remainingMs, TEST_TIMESTAMP),
  ).toBe(expected);
});
