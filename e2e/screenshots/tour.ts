import {
  createLayoutEntries,
  createSampleRecords,
  createTrialEntry,
} from '../../dev/sampleData';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import type { Preview } from '../preview';

/** One walk through the app that captures each state on its way. */
export interface Tour {
  name: string;
  getDeviceState?(platform): object;
  visit(
    preview: Preview,
    capture: (name: string) => Promise<void>,
    isIos: boolean,
  ): Promise<void>;
}

export function createSampleState(platform, trialAge = 6) {
  const records = createSampleRecords(TEST_TIMESTAMP, platform);
  return {
    storageEntries: {
      ...createLayoutEntries(records),
      ...createTrialEntry(TEST_TIMESTAMP, trialAge),
    },
    widgets: [{ size: 'medium', layoutId: records[0].layout.id }],
  };
}
