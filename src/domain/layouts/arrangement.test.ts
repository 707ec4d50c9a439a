import { MAX_CELL_COUNT, MAX_ITEM_COUNT } from '../../constants/limits';
import { DEFAULT_PRESET } from '../../constants/presets';
import { createAutomationDraft, createGapDraft } from '../items/itemDrafts';
import {
  closeGaps,
  deleteItem,
  fillFreeCell,
  insertGap,
  insertItem,
  moveItem,
} from './arrangement';
import {
  createItem,
  createLayoutRecord,
  isGap,
  replaceItems,
} from './layoutRecord';

function createCell(letter) {
  return letter === '_'
    ? createItem(createGapDraft())
    : { ...createAutomationDraft(letter, DEFAULT_PRESET), id: letter };
}

/** `cells` has a letter for each item and "_" for each gap. */
function parseCells(cells) {
  return replaceItems(
    createLayoutRecord('Home', '2027-01-12T09:41:00.000Z'),
    cells.split(' ').map(createCell),
  );
}

function formatCells({ items }) {
  return items.map(item => (isGap(item) ? '_' : item.title)).join(' ');
}

test.each([
  ['A B C D', 'A', 2, 'B C A D'],
  ['A B C D', 'A', 4, 'B C D A'],
  ['A B C D', 'A', 6, '_ B C D _ _ A'],
  ['A B C D', 'D', 4, 'A B C _ D'],
  ['A _ C D', 'D', 1, 'A D C'],
  ['A _ C D', 'A', 4, '_ _ C D A'],
  ['A _ C D', 'C', 2, 'A _ C D'],
])(
  'in %s, dropping %s on cell %i gives %s',
  (cells, itemId, index, expected) => {
    expect(formatCells(moveItem(parseCells(cells), itemId, index).value)).toBe(
      expected,
    );
  },
);

test.each([
  ['A B C D', 'B', 'A C D'],
  ['A B _ D', 'B', 'A _ _ D'],
  ['A B _ D', 'D', 'A B'],
])('in %s, deleting %s gives %s', (cells, itemId, expected) => {
  expect(formatCells(deleteItem(parseCells(cells), itemId))).toBe(expected);
});

test.each([
  ['A _ C', 1, 'A E C'],
  ['A _ C _ D', 2, 'A _ C E D'],
  ['A _ C', 2, 'A _ C E'],
  ['A B', 4, 'A B _ _ E'],
])('in %s, adding E from cell %i gives %s', (cells, index, expected) => {
  const record = parseCells(cells);
  expect(formatCells(fillFreeCell(record, createCell('E'), index).value)).toBe(
    expected,
  );
});

test.each([
  ['A B C', 'A E B C'],
  ['A B _ C', 'A B E C'],
])('in %s, inserting E after A gives %s', (cells, expected) => {
  const record = parseCells(cells);
  expect(formatCells(insertItem(record, createCell('E'), 1).value)).toBe(
    expected,
  );
});

test('closing the gaps of A _ _ D gives A D', () => {
  expect(formatCells(closeGaps(parseCells('A _ _ D')))).toBe('A D');
});

test('an inserted gap moves the later items on', () => {
  expect(formatCells(insertGap(parseCells('A B'), 1).value)).toBe('A _ B');
});

test('gaps do not count toward the item limit', () => {
  const record = parseCells(`_ _ ${'A '.repeat(MAX_ITEM_COUNT - 1)}`.trim());
  expect(fillFreeCell(record, createCell('E'), record.items.length).ok).toBe(
    true,
  );
});

test('a gap past the cell limit is refused', () => {
  const record = parseCells(`${'_ '.repeat(MAX_CELL_COUNT - 1)}A`);
  expect(insertGap(record, 0).reason).toMatch('too many gaps');
});
