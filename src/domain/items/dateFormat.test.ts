import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { formatDateTime } from './dateFormat';

test.each([
  [60, true, 'Jan 12, 2027 at 10:41'],
  [-600, false, 'Jan 11, 2027 at 11:41 PM'],
])(
  'at the offset %i with is24HourFormat=%p, the test time reads %p',
  (offset, is24HourFormat, expected) => {
    expect(formatDateTime(TEST_TIMESTAMP, offset, is24HourFormat)).toBe(
      expected,
    );
  },
);
