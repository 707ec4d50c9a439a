import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import { MINUTE_MS } from '../constants/time';
import { createClock } from './clock';

beforeEach(() => jest.useFakeTimers({ now: TEST_TIMESTAMP + 45_000 }));

test('a tick occurs at the start of each minute', () => {
  const clock = createClock({});
  const timestamps = [];
  clock.subscribeToMinuteTick(() => timestamps.push(clock.getTimestamp()));
  jest.advanceTimersByTime(2 * MINUTE_MS);
  expect(timestamps).toEqual([
    TEST_TIMESTAMP + MINUTE_MS,
    TEST_TIMESTAMP + 2 * MINUTE_MS,
  ]);
});

test('ticks realign after the system time changes', () => {
  const remainders = [];
  createClock({}).subscribeToMinuteTick(() =>
    remainders.push(Date.now() % MINUTE_MS),
  );
  jest.setSystemTime(Date.now() + 20_000);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(remainders).toEqual([20_000, 0]);
});

test('a listener can unsubscribe during a tick', () => {
  const listener = jest.fn(() => unsubscribe());
  const unsubscribe = createClock({}).subscribeToMinuteTick(listener);
  jest.advanceTimersByTime(3 * MINUTE_MS);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  [0, 0],
  [345, 345],
  [undefined, null],
])('the native zone offset %p is reported as %p', (nativeOffset, expected) => {
  const clock = createClock({ getZoneUtcOffsetMinutes: () => nativeOffset });
  expect(clock.getZoneUtcOffsetMinutes('Asia/Kathmandu', TEST_TIMESTAMP)).toBe(
    expected,
  );
});
