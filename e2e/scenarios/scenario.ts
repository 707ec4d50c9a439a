import { createSampleRecords } from '../../dev/sampleData';
import { createLibraryState } from '../../dev/testing/sampleState';
import { TEST_TIMESTAMP } from '../../dev/testing/testTime';
import type { Preview } from '../preview';

/** A sequence of user actions that calls `captureState` in each state that it reaches. */
export interface Scenario {
  name: string;
  getDeviceState?(platform): object;
  runSteps(
    preview: Preview,
    captureState: (name: string) => Promise<void>,
    isIos: boolean,
  ): Promise<void>;
}

export function createStateWithWidget(platform, trialAgeDays = 6) {
  const records = createSampleRecords(TEST_TIMESTAMP, platform);
  return {
    ...createLibraryState(records, trialAgeDays),
    widgets: [{ size: 'medium', layoutId: records[0].layout.id }],
  };
}
