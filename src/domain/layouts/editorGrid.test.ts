import fc from 'fast-check';
import { COLUMN_COUNT_RANGE, MAX_ITEM_COUNT } from '../../constants/limits';
import {
  createEditorGrid,
  DIVIDER_HEIGHT,
  findCellIndex,
  getCellBlock,
  getCellCenter,
  getDropIndex,
  getEditorGridHeight,
} from './editorGrid';
import { createDefaultSettings } from './layoutRecord';

const SIZES = ['small', 'medium', 'large', 'extraLarge'];

function createGrid(size, columnCount = 4, boardWidth = 354) {
  return createEditorGrid(
    { ...createDefaultSettings(), columnsBySize: { [size]: columnCount } },
    size,
    { width: boardWidth, height: 500 },
  );
}

const gridArbitrary = fc
  .tuple(
    fc.constantFrom(...SIZES),
    fc.integer(COLUMN_COUNT_RANGE),
    fc.integer({ min: 280, max: 1200 }),
  )
  .map(parameters => createGrid(...parameters));

test.each([
  ['small', 158 / 158],
  ['medium', 338 / 158],
  ['large', 338 / 354],
  ['extraLarge', 715 / 342],
])('a %s widget has its real proportions', (size, ratio) => {
  const { width, height } = createGrid(size).widgetFrame;
  expect(width / height).toBeCloseTo(ratio);
});

test('the center of every cell, visible or overflowing, hits that cell', () => {
  fc.assert(
    fc.property(gridArbitrary, fc.nat(MAX_ITEM_COUNT - 1), (grid, index) => {
      expect(findCellIndex(grid, getCellCenter(grid, index))).toBe(index);
    }),
  );
});

test('the board is tall enough for its last item', () => {
  fc.assert(
    fc.property(gridArbitrary, fc.nat(MAX_ITEM_COUNT - 1), (grid, index) => {
      const bottom =
        getCellCenter(grid, index).y +
        getCellBlock(grid, index).metrics.cellHeight / 2;
      expect(getEditorGridHeight(grid, index + 1)).toBeGreaterThan(bottom);
    }),
  );
});

test('a drop lands in the last visible row above the divider and in the overflow below it', () => {
  const grid = createGrid('medium');
  const { x } = getCellCenter(grid, 1);
  const dividerY = grid.overflowBlock.y - DIVIDER_HEIGHT / 2;
  expect(getDropIndex(grid, { x, y: dividerY - 1 }, 12)).toBe(5);
  expect(getDropIndex(grid, { x, y: dividerY + 1 }, 12)).toBe(9);
});

test.each([
  [{ x: -500, y: -500 }, 0],
  [{ x: 900, y: -500 }, 3],
  [{ x: 900, y: 900 }, 7],
])('a drop outside the board at %j lands in cell %i', (point, expected) => {
  expect(getDropIndex(createGrid('medium'), point, 8)).toBe(expected);
});

test.each(SIZES)(
  'a touch in the divider gap of a %s widget hits no cell',
  size => {
    const grid = createGrid(size, 2);
    const { x } = getCellCenter(grid, grid.capacity);
    const indexes = [1, DIVIDER_HEIGHT / 2, DIVIDER_HEIGHT - 1].map(distance =>
      findCellIndex(grid, { x, y: grid.overflowBlock.y - distance }),
    );
    expect(indexes).toEqual([-1, -1, -1]);
  },
);

test('a drop below the last overflow item makes no gap', () => {
  expect(getDropIndex(createGrid('medium'), { x: 900, y: 2000 }, 10)).toBe(9);
});

test('an overflow cell is at least 44 pt wide and high, whatever the column count', () => {
  fc.assert(
    fc.property(gridArbitrary, grid => {
      const { cellWidth, cellHeight } = grid.overflowBlock.metrics;
      expect(Math.min(cellWidth, cellHeight)).toBeGreaterThanOrEqual(44);
    }),
  );
});

test('a widget that nearly fits the board shrinks so that the board does not scroll', () => {
  const grid = createEditorGrid(createDefaultSettings(), 'large', {
    width: 374,
    height: 370,
  });
  expect(getEditorGridHeight(grid, 16)).toBeLessThanOrEqual(370);
});
