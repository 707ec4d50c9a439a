import { createLargeRecords, createSampleRecords } from '../../dev/sampleData';
import {
  getRecords,
  getValue,
  restartStores,
  startWithRecords,
} from '../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import { MAX_ITEM_COUNT } from '../constants/limits';
import { DEFAULT_PRESET } from '../constants/presets';
import { copyIconColors, resolvePreset } from '../domain/icons/presets';
import { createDateDraft, createReusedDraft } from '../domain/items/itemDrafts';
import { canUndoUniformStyle } from '../domain/layouts/uniformStyle';

jest.useFakeTimers();

const [home, work] = createSampleRecords(TEST_TIMESTAMP);
const layoutId = home.layout.id;
const [first, second, third] = home.items;
let app;

function getItems() {
  return getRecords(app)[0].items;
}

beforeEach(async () => {
  app = await startWithRecords([home, work]);
});

test('an added item is last', () => {
  const item = getValue(
    app.items.addItem(layoutId, createDateDraft(DEFAULT_PRESET)),
  );
  expect(getItems()).toEqual([...home.items, item]);
});

test('an item moved to the front stays there after a restart', async () => {
  app.items.moveItem(layoutId, third.id, 0);
  app = await restartStores(app);
  expect(getItems().slice(0, 3)).toEqual([third, first, second]);
});

test('an item moved backward lands at toIndex', () => {
  app.items.moveItem(layoutId, first.id, 2);
  expect(getItems().slice(0, 3)).toEqual([second, third, first]);
});

test('a duplicated item follows its source', () => {
  app.items.duplicateItem(layoutId, second);
  expect(getItems()[2]).toEqual({
    ...second,
    id: expect.not.stringMatching(second.id),
    sourceItemId: second.id,
  });
});

test('editing one item keeps the identity of the others', () => {
  const previousItems = getItems();
  app.items.updateItem(layoutId, { ...second, title: 'Post' });
  expect(getItems().filter(item => !previousItems.includes(item))).toHaveLength(
    1,
  );
});

test('undoing a deletion restores the item at its index', () => {
  app.items.deleteItem(layoutId, second.id);
  app.layouts.undoEdit(layoutId);
  expect(getItems()).toEqual(home.items);
});

test.each([1, 2])(
  'restoring a deleted item %i times puts it at its index once',
  callCount => {
    app.items.deleteItem(layoutId, second.id);
    for (let count = 0; count < callCount; count++) {
      app.items.restoreItem(layoutId, second, 1);
    }
    expect(getItems()).toEqual(home.items);
  },
);

test('a reused item keeps its icon and survives the deletion of its source', async () => {
  const [source] = work.items;
  const { id } = getValue(
    app.items.addItem(layoutId, createReusedDraft(source)),
  );
  app.layouts.deleteLayout(work.layout.id);
  app = await restartStores(app);
  expect(getItems().at(-1)).toEqual({ ...source, id, sourceItemId: source.id });
});

test.each(['addItem', 'duplicateItem'])(
  '%s past the item limit is refused and changes nothing',
  async action => {
    const records = createLargeRecords(1, MAX_ITEM_COUNT, TEST_TIMESTAMP);
    app = await startWithRecords(records);
    const [{ layout, items }] = records;
    expect(app.items[action](layout.id, items[0]).reason).toMatch(
      'up to 100 items',
    );
    expect(getRecords(app)).toEqual(records);
  },
);

describe('Uniform Icon Style', () => {
  test('gives every item the colors of the layout’s preset and changes nothing else', () => {
    const { symbolColor, background } = resolvePreset('ocean');
    app.layouts.updateSettings(layoutId, { presetId: 'ocean' });
    app.items.applyUniformStyle(layoutId);
    expect(getItems()).toEqual(
      home.items.map(item => ({
        ...item,
        symbolColor,
        background,
        colorsBeforeUniform: copyIconColors(item),
      })),
    );
  });

  test('Undo restores the original colors', () => {
    app.items.applyUniformStyle(layoutId);
    app.items.undoUniformStyle(layoutId);
    expect(getItems()).toEqual(home.items);
  });

  test('Undo restores the first colors after a second Uniform', () => {
    app.items.applyUniformStyle(layoutId);
    app.layouts.updateSettings(layoutId, { presetId: 'ocean' });
    app.items.applyUniformStyle(layoutId);
    app.items.undoUniformStyle(layoutId);
    expect(getItems()).toEqual(home.items);
  });

  test('Undo works after a restart', async () => {
    app.items.applyUniformStyle(layoutId);
    app = await restartStores(app);
    app.items.undoUniformStyle(layoutId);
    expect(getItems()).toEqual(home.items);
  });

  test('Undo works in a copy', () => {
    app.items.applyUniformStyle(layoutId);
    const copy = getValue(app.layouts.duplicateLayout(layoutId));
    app.items.undoUniformStyle(copy.id);
    expect(getRecords(app)[1].items.map(copyIconColors)).toEqual(
      home.items.map(copyIconColors),
    );
  });

  test('a new item takes the colors of a uniform layout', () => {
    app.items.applyUniformStyle(layoutId);
    app.items.addItem(layoutId, createDateDraft(resolvePreset('ocean')));
    expect(getItems().at(-1)).toMatchObject(copyIconColors(DEFAULT_PRESET));
  });

  test('a new item keeps its colors once an item was recolored', () => {
    app.items.applyUniformStyle(layoutId);
    app.items.updateItem(layoutId, {
      ...getItems()[0],
      symbolColor: '#123456',
    });
    app.items.addItem(layoutId, createDateDraft(resolvePreset('ocean')));
    expect(getItems().at(-1)).toMatchObject(
      copyIconColors(resolvePreset('ocean')),
    );
  });

  test('Undo is available once', () => {
    app.items.applyUniformStyle(layoutId);
    app.items.undoUniformStyle(layoutId);
    expect(canUndoUniformStyle(getRecords(app)[0])).toBe(false);
  });

  test('Undo keeps the edits made in between', () => {
    app.items.applyUniformStyle(layoutId);
    app.items.updateItem(layoutId, { ...getItems()[1], title: 'Post' });
    app.items.deleteItem(layoutId, first.id);
    app.items.moveItem(layoutId, third.id, 0);
    const draft = createDateDraft(resolvePreset('ocean'));
    const { id } = getValue(app.items.addItem(layoutId, draft));
    app.items.undoUniformStyle(layoutId);
    expect(getItems()).toEqual([
      third,
      { ...second, title: 'Post' },
      ...home.items.slice(3),
      { ...draft, id },
    ]);
  });

  test('Undo keeps a color that was changed in between', () => {
    app.items.applyUniformStyle(layoutId);
    const recolored = { ...getItems()[0], symbolColor: '#123456' };
    app.items.updateItem(layoutId, recolored);
    app.items.undoUniformStyle(layoutId);
    expect(getItems()[0]).toEqual({ ...recolored, colorsBeforeUniform: null });
  });

  test('Undo works after the preset was changed', () => {
    app.items.applyUniformStyle(layoutId);
    app.layouts.updateSettings(layoutId, { presetId: 'ocean' });
    app.items.undoUniformStyle(layoutId);
    expect(getItems()).toEqual(home.items);
  });

  test('an application that changes nothing keeps the previous Undo', () => {
    app.items.applyUniformStyle(layoutId);
    app.items.applyUniformStyle(layoutId);
    app.items.undoUniformStyle(layoutId);
    expect(getItems()).toEqual(home.items);
  });
});
