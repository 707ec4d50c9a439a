import fc from 'fast-check';
import { klona } from 'klona/json';
import { recordArbitrary } from '../../../dev/testing/arbitraries';
import { mergeRecords } from '../backup/merge';
import { itemSchema } from '../items/item';
import { layoutSchema } from './layout';
import { copyLayoutRecord } from './layoutRecord';

const COPIED_AT = '2027-02-01T00:00:00.000Z';
/** What identifies a record. Every other field, present or future, is content. */
const IDENTITY_FIELDS = ['id', 'name', 'itemIds', 'createdAt', 'updatedAt'];

/** Returns the path of every primitive value in `value`. */
function listLeafPaths(value) {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) =>
        listLeafPaths(child).map(path => [key, ...path]),
      )
    : [[]];
}

function getFieldName([part, ...keys]) {
  return part === 'layout' ? keys[0] : keys[1];
}

function listContentPaths(record) {
  return listLeafPaths(record).filter(
    path => !IDENTITY_FIELDS.includes(getFieldName(path)),
  );
}

function getValueAt(record, path) {
  return path.reduce((value, key) => value[key], record);
}

function changeValueAt(record, path) {
  const changedRecord = klona(record);
  getValueAt(changedRecord, path.slice(0, -1))[path.at(-1)] = `not ${getValueAt(
    record,
    path,
  )}`;
  return changedRecord;
}

test('Merge sees a change to any field of a layout or an item, except sourceItemId', () => {
  fc.assert(
    fc.property(recordArbitrary, record => {
      const unseenPaths = listContentPaths(record)
        .filter(path => getFieldName(path) !== 'sourceItemId')
        .filter(
          path =>
            mergeRecords([record], {
              backupRecords: [changeValueAt(record, path)],
              unreadableLayoutIds: [],
              restoredAt: COPIED_AT,
            }).value.addedCount !== 1,
        );
      expect(unseenPaths).toEqual([]);
    }),
  );
});

test('Duplicate carries a change to any field of a layout or an item', () => {
  fc.assert(
    fc.property(recordArbitrary, record => {
      const lostPaths = listContentPaths(record).filter(path => {
        const source = changeValueAt(record, path);
        const copy = copyLayoutRecord(source, 'Copy', COPIED_AT);
        return getValueAt(copy, path) !== getValueAt(source, path);
      });
      expect(lostPaths).toEqual([]);
    }),
  );
});

describe('the generated records', () => {
  const records = fc.sample(recordArbitrary, 100);
  const items = records.flatMap(record => record.items);

  /** Returns the fields of `schema` that have one value in all of `objects`. */
  function findConstantFields(schema, objects) {
    return Object.keys(schema.entries).filter(
      field =>
        new Set(objects.map(object => JSON.stringify(object[field]))).size < 2,
    );
  }

  test('have every kind of the schema', () => {
    expect(new Set(items.map(item => item.kind))).toEqual(
      new Set(itemSchema.options.map(option => option.entries.kind.literal)),
    );
  });

  test('vary every item field of the schema', () => {
    expect(
      itemSchema.options.flatMap(option => findConstantFields(option, items)),
    ).toEqual([]);
  });

  test('vary every layout field of the schema but the timestamps', () => {
    expect(
      findConstantFields(
        layoutSchema,
        records.map(record => record.layout),
      ),
    ).toEqual(['createdAt', 'updatedAt']);
  });
});
