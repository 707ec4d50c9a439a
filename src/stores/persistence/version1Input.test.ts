import {
  getPublishedSnapshot,
  getRecords,
  getValue,
  replaceWithCloudFile,
  restartStores,
  serializeEntries,
  startWithRecords,
} from '../../../dev/testing/startStores';
import storageFixture from '../../../fixtures/storage-v1.json';

jest.useFakeTimers();

/** Version 1 stored each of these, and today's rules for typed input would change or refuse it. */
const TARGETS = [
  ['web', 'https://wikipedia/'],
  ['web', 'https://example.org./'],
  ['web', 'https://example.org/a),'],
  ['web', 'https://example.org/https://example.org/'],
  ['app', 'notes://.'],
  ['automation', 'www.example.org'],
  ['automation', 'shortcuts://run-shortcut?name=Nap'],
];

const [layoutId] = storageFixture.layoutOrder.layoutIds;
const fixtureRecord = storageFixture[`layout:${layoutId}`];
const [editedItem] = fixtureRecord.items;
const items = TARGETS.map(([kind, target], index) => ({
  ...editedItem,
  id: `item-${index}`,
  title: 'Old\u00AD',
  kind,
  target,
}));
const layout = {
  ...fixtureRecord.layout,
  name: '\u3164',
  itemIds: [...items, editedItem].map(item => item.id),
};

describe('after an edit of another item, what version 1 accepted', () => {
  const expected = {
    layout: { name: layout.name },
    items: [...items, { title: 'Edited' }],
  };
  let app;

  beforeEach(async () => {
    app = await startWithRecords([], {
      storageEntries: serializeEntries({
        [`layout:${layoutId}`]: {
          version: 1,
          layout,
          items: [...items, editedItem],
        },
      }),
    });
    const item = getRecords(app)[0].items.at(-1);
    getValue(app.items.updateItem(layoutId, { ...item, title: 'Edited' }));
    app = await restartStores(app);
  });

  test('loads unchanged', () => {
    expect(getRecords(app)).toMatchObject([expected]);
  });

  test('is published with the launch URLs of version 1', () => {
    const { tiles } = getPublishedSnapshot(app).layouts[0];
    expect(tiles.slice(0, -1).map(tile => tile.launchUrl)).toEqual(
      TARGETS.map(([kind, target]) =>
        kind === 'automation'
          ? `shortcuts://run-shortcut?name=${encodeURIComponent(target)}`
          : target,
      ),
    );
  });

  test('is restored unchanged from a backup', async () => {
    await app.backup.backUpNow();
    const newApp = await startWithRecords([], {
      cloudFile: app.device.getState().cloudFile,
    });
    await replaceWithCloudFile(newApp);
    expect(getRecords(newApp)).toMatchObject([expected]);
  });
});
