/** Tuesday, 12 January 2027, 10:41 in the fake device's default zone, Europe/Berlin. */
export const TEST_TIMESTAMP = Date.parse('2027-01-12T09:41:00Z');
