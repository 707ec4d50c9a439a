import fc from 'fast-check';
import { advanceClock } from '../../dev/fakes/fakeClock';
import { createSampleRecords } from '../../dev/sampleData';
import { libraryArbitrary } from '../../dev/testing/arbitraries';
import {
  applyEdit,
  layoutEditsArbitrary,
} from '../../dev/testing/editArbitraries';
import {
  getPublishedSnapshot,
  getRecords,
  getValue,
  restartStores,
  runPendingTasks,
  startWithRecords,
} from '../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import { DEFAULT_PRESET } from '../constants/presets';
import { copyIconColors } from '../domain/icons/presets';
import { createDateDraft } from '../domain/items/itemDrafts';
import { hasUniformStyle } from '../domain/layouts/uniformStyle';

jest.useFakeTimers();

const [home] = createSampleRecords(TEST_TIMESTAMP);

const EDIT_BY_NAME = {
  'adding an item': (app, { layout }) =>
    app.items.addItem(layout.id, createDateDraft(DEFAULT_PRESET)),
  'renaming an item': (app, { layout, items }) =>
    app.items.updateItem(layout.id, { ...items[1], title: 'Post' }),
  'recoloring an item': (app, { layout, items }) =>
    app.items.updateItem(layout.id, {
      ...items[1],
      ...copyIconColors(DEFAULT_PRESET),
    }),
  'reordering items': (app, { layout, items }) =>
    app.items.moveItem(layout.id, items[2].id, 0),
  'duplicating an item': (app, { layout, items }) =>
    app.items.duplicateItem(layout.id, items[0]),
  'deleting an item': (app, { layout, items }) =>
    app.items.deleteItem(layout.id, items[0].id),
  'changing the columns': (app, { layout }) =>
    app.layouts.updateSettings(layout.id, {
      columnsBySize: { ...layout.columnsBySize, medium: 7 },
    }),
  'changing the style': (app, { layout }) =>
    app.layouts.updateSettings(layout.id, {
      iconSize: 40,
      cornerRadius: 0,
      showLabels: false,
      presetId: 'ocean',
    }),
  'applying Uniform Icon Style': (app, { layout }) =>
    app.items.applyUniformStyle(layout.id),
  'renaming the layout': (app, { layout }) =>
    app.layouts.renameLayout(layout.id, 'Cabin'),
  'deleting the layout': (app, { layout }) =>
    app.layouts.deleteLayout(layout.id),
};

async function startWithCopy(source) {
  const app = await startWithRecords([source]);
  getValue(app.layouts.duplicateLayout(source.layout.id));
  return app;
}

/** The result shares no object with the store, so that a comparison also detects mutation. */
function cloneRecords(app) {
  return JSON.parse(JSON.stringify(getRecords(app)));
}

describe.each([
  ['source', 'copy', 0],
  ['copy', 'source', 1],
])(
  'an edit of the %s leaves the %s unchanged',
  (_edited, _other, editedIndex) => {
    test.each(Object.keys(EDIT_BY_NAME))('%s', async editName => {
      const app = await startWithCopy(home);
      const originals = cloneRecords(app);
      getValue(EDIT_BY_NAME[editName](app, getRecords(app)[editedIndex]));
      const storedRecords = getRecords(await restartStores(app));
      expect(getRecords(app)).not.toContainEqual(originals[editedIndex]);
      expect(getRecords(app)).toContainEqual(originals[1 - editedIndex]);
      expect(storedRecords).toContainEqual(originals[1 - editedIndex]);
    });
  },
);

test('undoing Uniform Icon Style in the source leaves a later copy uniform', async () => {
  const app = await startWithRecords([home]);
  app.items.applyUniformStyle(home.layout.id);
  app.layouts.duplicateLayout(home.layout.id);
  app.items.undoUniformStyle(home.layout.id);
  expect(getRecords(app).map(hasUniformStyle)).toEqual([false, true]);
});

test('no edit in any sequence changes the other layout, in memory, storage or the snapshot', async () => {
  await fc.assert(
    fc.asyncProperty(
      libraryArbitrary,
      layoutEditsArbitrary,
      async ([source], edits) => {
        const app = await startWithCopy(source);
        await runPendingTasks();
        for (const edit of edits) {
          const otherIndex = 1 - (edit.layoutIndex % 2);
          const getOtherLayout = () => {
            const record = cloneRecords(app)[otherIndex];
            return {
              record,
              stored:
                app.device.getState().storageEntries[
                  `layout:${record.layout.id}`
                ],
              published: getPublishedSnapshot(app).layouts[otherIndex],
            };
          };
          const expected = getOtherLayout();
          advanceClock(app.device);
          applyEdit(app, edit);
          await runPendingTasks();
          expect(getOtherLayout()).toEqual(expected);
        }
      },
    ),
  );
});
