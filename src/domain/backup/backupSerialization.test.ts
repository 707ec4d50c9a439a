import {
  createLargeRecords,
  createSampleRecords,
} from '../../../dev/sampleData';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';
import { createBackupSnapshot } from './backupSchema';
import { serializeBackup } from './backupSerialization';

const CREATED_AT = new Date(TEST_TIMESTAMP).toISOString();
const [home, work] = createSampleRecords(TEST_TIMESTAMP);
const [emptyRecord] = createLargeRecords(1, 0, TEST_TIMESTAMP);

test.each([
  ['no layout', []],
  ['only an empty layout', [emptyRecord]],
  ['an empty layout between others', [home, emptyRecord, work]],
])('a library with %s is serialized as JSON.stringify does', (_, records) => {
  expect(serializeBackup(records, CREATED_AT)).toBe(
    JSON.stringify(createBackupSnapshot(records, CREATED_AT)),
  );
});
