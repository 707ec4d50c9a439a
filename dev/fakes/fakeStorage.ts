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

  async function checkWritable(): Promise<void> {
    const { storageMode } = device.getState();
    if (storageMode === 'failingWrites') {
      throw new Error('write rejected because storageMode is failingWrites');
    }
    if (storageMode === 'slowWrites') {
      await waitForever();
    }
  }

  return {
    getAllKeys: async () => Object.keys(await readEntries()),

    async getMany(keys) {
      const entries = await readEntries();
      return Object.fromEntries(keys.map(key => [key, entries[key] ?? null]));
    },

    async setMany(entries) {
      await checkWritable();
      device.setState(state => ({
        storageEntries: { ...state.storageEntries, ...entries },
      }));
    },

    async removeMany(keys) {
      await checkWritable();
      const storageEntries = { ...device.getState().storageEntries };
      keys.forEach(key => delete storageEntries[key]);
      device.setState({ storageEntries });
    },
  };
}
