import type { KeyValueStorage } from '../../src/types/services';
import { waitForever, type FakeDevice } from './fakeDevice';

export function createFakeStorage(device: FakeDevice): KeyValueStorage {
  async function readEntries(): Promise<Record<string, string>> {
    const { storageMode, storageEntries } = device.getState();
    if (storageMode === 'failingReads') {
      throw new Error('read rejected because storageMode is failingReads');
    }
    return storageMode === 'slowReads' ? waitForever() : storageEntries;
  }

  async function writeEntry(key: string, value: string | null): Promise<void> {
    if (device.getState().storageMode === 'failingWrites') {
      throw new Error(
        `write of key ${key} rejected because storageMode is failingWrites`,
      );
    }
    const storageEntries = { ...device.getState().storageEntries };
    if (value === null) {
      delete storageEntries[key];
    } else {
      storageEntries[key] = value;
    }
    device.setState({ storageEntries });
  }

  return {
    getAllKeys: async () => Object.keys(await readEntries()),
    getItem: async key => (await readEntries())[key] ?? null,
    setItem: writeEntry,
    removeItem: key => writeEntry(key, null),
  };
}
