import { createSampleRecords } from '../../dev/sampleData';
import { createLibraryState } from '../../dev/testing/sampleState';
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

export function createStateWithWidget(platform, trialAge = 6) {
  const records = createSampleRecords(TEST_TIMESTAMP, platform);
  return {
    ...createLibraryState(records, trialAge),
    widgets: [{ size: 'medium', layoutId: records[0].layout.id }],
  };
}
