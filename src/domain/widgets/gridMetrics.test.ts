import gridVectors from '../../../fixtures/grid-metrics.json';
import { DIMENSIONS_BY_SIZE } from '../../constants/widgetSizes';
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
