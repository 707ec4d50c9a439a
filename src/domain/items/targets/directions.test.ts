import { normalizeDestination } from './directions';

test.each([
  ['1 Main St\nSpringfield\n', '1 Main St Springfield'],
  ['52.52, 13.405', '52.52, 13.405'],
  ['\u202A1 Main St\u202C, Springfield', '1 Main St, Springfield'],
  ['St.Louis/MO', 'St.Louis/MO'],
  ['Terminal 2: Departures', 'Terminal 2: Departures'],
])('%j is the destination %p', (input, expected) => {
  expect(normalizeDestination(input).value).toBe(expected);
});

test.each([
  [' ', /^Enter an address/],
  ['https://maps.example/p/9K', /^This is a link/],
  ['geo:52.52,13.405', /^This is a link/],
  ['maps.example/p/9K', /^This is a link/],
])('%p is refused with its cause', (input, cause) => {
  expect(normalizeDestination(input).reason).toMatch(cause);
});
