import {
  createLayoutEntries,
  createSampleRecords,
  createTrialEntry,
} from '../sampleData';
import { TEST_TIMESTAMP } from './testTime';

/** The state of a device that holds the sample layouts and has no widget. */
export function createSampleState(platform = 'ios', trialAgeDays = 6) {
  return createLibraryState(
    createSampleRecords(TEST_TIMESTAMP, platform),
    trialAgeDays,
  );
}

export function createLibraryState(records, trialAgeDays = 6) {
  return {
    storageEntries: {
      ...createLayoutEntries(records),
      ...createTrialEntry(TEST_TIMESTAMP, trialAgeDays),
    },
  };
}

export const HOME_TILE_NAMES = [
  'Date and week',
  'Mail',
  'WhatsApp',
  'Maps',
  'Tokyo',
  'Spotify',
  'Photos',
  'Lisbon',
  'Wikipedia',
  'Lights off',
];
