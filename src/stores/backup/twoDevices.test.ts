import { advanceClock } from '../../../dev/fakes/fakeClock';
import { shareCloudFile } from '../../../dev/fakes/fakeDevice';
import { createSampleRecords } from '../../../dev/sampleData';
import {
  getCloudNames,
  getNames,
  getRecords,
  mergeCloudFile,
  startWithRecords,
} from '../../../dev/testing/startStores';
import { TEST_TIMESTAMP } from '../../../dev/testing/testTime';

jest.useFakeTimers();

const [home, work] = createSampleRecords(TEST_TIMESTAMP);
let first;
let second;

/** Backs up `source`, which has restored the cloud file if there is one, and merges it into `destination`. */
async function transferLayouts(source, destination) {
  [first, second].forEach(app => advanceClock(app.device));
  await source.backup.backUpNow();
  await mergeCloudFile(destination);
}

async function mergeBackAndForth(roundCount) {
  for (let round = 0; round < roundCount; round++) {
    await transferLayouts(first, second);
    await transferLayouts(second, first);
  }
}

function setHomeIconSize(app, iconSize) {
  app.layouts.updateSettings(home.layout.id, { iconSize });
}

function getHomeIconSizes(app) {
  return getRecords(app)
    .filter(({ layout }) => layout.name.startsWith('Home'))
    .map(({ layout }) => layout.iconSize)
    .sort();
}

beforeEach(async () => {
  first = await startWithRecords([home, work]);
  second = await startWithRecords([home, work]);
  shareCloudFile([first.device, second.device]);
  [first, second].forEach(app => advanceClock(app.device));
});

test('a rename survives the next backup of the device that merged it', async () => {
  first.layouts.renameLayout(work.layout.id, 'Office');
  await mergeBackAndForth(1);
  expect(getCloudNames(first.device)).toEqual(['Home', 'Office']);
});

test('the later of two renames wins on both devices', async () => {
  first.layouts.renameLayout(work.layout.id, 'Office');
  advanceClock(second.device, 1000);
  second.layouts.renameLayout(work.layout.id, 'Studio');
  await mergeBackAndForth(1);
  expect([first, second].map(getNames)).toEqual([
    ['Home', 'Studio'],
    ['Home', 'Studio'],
  ]);
});

test.each([1, 3])(
  'two edits of one layout leave each version once after %i rounds',
  async roundCount => {
    setHomeIconSize(first, 50);
    setHomeIconSize(second, 60);
    await mergeBackAndForth(roundCount);
    expect([first, second].map(getHomeIconSizes)).toEqual([
      [50, 60],
      [50, 60],
    ]);
  },
);

test('an edit after a round adds one version to each device', async () => {
  setHomeIconSize(first, 50);
  setHomeIconSize(second, 60);
  await mergeBackAndForth(1);
  setHomeIconSize(first, 70);
  await mergeBackAndForth(2);
  expect([first, second].map(getHomeIconSizes)).toEqual([
    [50, 60, 70],
    [50, 60, 70],
  ]);
});

test('a duplicate that the user made of a merged copy is restored', async () => {
  setHomeIconSize(first, 50);
  setHomeIconSize(second, 60);
  await transferLayouts(first, second);
  second.layouts.duplicateLayout(getRecords(second).at(-1).layout.id);
  await transferLayouts(second, first);
  expect(getHomeIconSizes(first)).toEqual([50, 50, 60]);
});
