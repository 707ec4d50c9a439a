import { createDeskRecord } from '../../../dev/testing/deskLayout';
import { getOverflowAdvice } from './overflowAdvice';

test.each([
  ['medium', 4, 2, 'Try Large or more rows'],
  ['small', 2, 4, 'Try Large or more columns'],
  ['medium', 5, 4, 'Try more columns'],
  ['large', 4, 4, 'Try more rows'],
  ['large', 8, 8, 'Try a second layout'],
] as const)(
  'the advice for %s with %i columns and %i rows is %p',
  (size, columnCount, rowCount, expected) => {
    const { layout } = createDeskRecord([]);
    const style = {
      ...layout,
      columnsBySize: { ...layout.columnsBySize, [size]: columnCount },
      rowsBySize: { ...layout.rowsBySize, [size]: rowCount },
    };
    expect(getOverflowAdvice(style, size)).toBe(expected);
  },
);
