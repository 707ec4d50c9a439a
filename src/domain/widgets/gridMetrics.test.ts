import gridVectors from '../../../fixtures/grid-metrics.json';
import {
  DIMENSIONS_BY_SIZE,
  LABEL_HEIGHT,
  WIDGET_CORNER_RADIUS,
  WIDGET_PADDING,
} from '../../constants/widgetSizes';
import { createDefaultSettings } from '../layouts/layoutRecord';
import {
  getCapacity,
  getCellFrame,
  getGridMetrics,
  scaleGridMetrics,
} from './gridMetrics';

const style = createDefaultSettings();

test.each(gridVectors)('vector: $name', vector => {
  const { size, columnCount, rowCount, expected } = vector;
  const metrics = getGridMetrics(
    {
      ...vector,
      columnsBySize: { [size]: columnCount },
      rowsBySize: { [size]: rowCount },
    },
    size,
    vector,
  );
  expect(metrics).toEqual({
    ...expected,
    columnCount,
    rowCount,
    cellWidth: expect.closeTo(expected.cellWidth, 3),
    cellHeight: expect.closeTo(expected.cellHeight, 3),
    iconSide: expect.closeTo(expected.iconSide, 3),
    iconCornerRadius: expect.closeTo(expected.iconCornerRadius, 3),
  });
});

test('the vectors cover every row count', () => {
  expect(new Set(gridVectors.map(vector => vector.rowCount))).toEqual(
    new Set([1, 2, 3, 4, 5, 6, 7, 8]),
  );
});

test.each([
  ['small', 2],
  ['medium', 8],
  ['large', 16],
  ['extraLarge', 48],
])('a default %s widget holds %i items', (size, expected) => {
  expect(getCapacity(style, size)).toBe(expected);
});

test('the last cell ends at the widget’s padding', () => {
  const metrics = getGridMetrics(style, 'medium', DIMENSIONS_BY_SIZE.medium);
  const { left, top, width, height } = getCellFrame(metrics, 7, 1);
  expect([left + width, top + height]).toEqual([330, 150]);
});

test('a scaled preview keeps the labels of the real widget', () => {
  const metrics = getGridMetrics(style, 'medium', DIMENSIONS_BY_SIZE.medium);
  expect(scaleGridMetrics(metrics, 0.25)).toMatchObject({
    cellWidth: 20.125,
    isLabelVisible: true,
  });
});

const labeledVectors = gridVectors.filter(
  ({ iconSize, expected }) =>
    iconSize === style.iconSize && expected.isLabelVisible,
);

test.each(labeledVectors)(
  '$name: a label is at least 4 pt from the next row’s icon',
  ({ expected }) => {
    expect(
      expected.cellHeight - expected.iconSide - LABEL_HEIGHT,
    ).toBeGreaterThanOrEqual(4);
  },
);

test.each(labeledVectors)(
  '$name: a corner label is inside the widget’s rounded corner',
  ({ expected }) => {
    const labelBottom =
      WIDGET_PADDING +
      (expected.cellHeight - expected.iconSide - LABEL_HEIGHT) / 2;
    const distance = Math.hypot(
      WIDGET_CORNER_RADIUS - WIDGET_PADDING,
      Math.max(0, WIDGET_CORNER_RADIUS - labelBottom),
    );
    expect(distance).toBeLessThan(WIDGET_CORNER_RADIUS - 2);
  },
);
