import snapshotFixture from '../../fixtures/widget-snapshot-v1.json';
import { APP_GROUP_ID } from '../constants/appIdentity';
import { serializeAsciiJson } from '../utils/json';
import { createWidgetHost } from './widgetHost';

const snapshotJson = serializeAsciiJson(snapshotFixture);

function createHost(androidLauncher = null) {
  const contentByPath = {};
  const committedFiles = [];
  const fileSystem = {
    DocumentDirectoryPath: '/files',
    pathForGroup: async groupId => `/groups/${groupId}`,
    exists: async path => path in contentByPath,
    read: async (path, byteCount) => contentByPath[path].slice(0, byteCount),
    async writeFile(path, content, encoding) {
      await Promise.resolve();
      contentByPath[path] = Buffer.from(content, encoding).toString();
    },
  };
  const nativeHost = {
    commitSnapshot: async () => committedFiles.push({ ...contentByPath }),
  };
  const host = createWidgetHost(fileSystem, nativeHost, androidLauncher);
  return { host, fileSystem, nativeHost, committedFiles, contentByPath };
}

test.each([
  ['iOS', null, `/groups/${APP_GROUP_ID}`],
  ['Android', { isPinningSupported: () => true }, '/files'],
])(
  'on %s the temporary file is complete before it is committed',
  async (_platform, androidLauncher, directory) => {
    const { host, committedFiles } = createHost(androidLauncher);
    await host.publishSnapshot(snapshotJson);
    expect(committedFiles).toEqual([
      { [`${directory}/widget-snapshot.tmp`]: snapshotJson },
    ]);
  },
);

test('no layout is published before the first snapshot', async () => {
  expect(await createHost().host.hasPublishedLayouts()).toBe(false);
});

test.each([
  ['has layouts', snapshotJson, true],
  ['is empty', serializeAsciiJson({ ...snapshotFixture, layouts: [] }), false],
])(
  'a snapshot that %s is recognized',
  async (_description, content, expected) => {
    const { host, contentByPath } = createHost();
    contentByPath[`/groups/${APP_GROUP_ID}/widget-snapshot.json`] = content;
    expect(await host.hasPublishedLayouts()).toBe(expected);
  },
);

test('a failed write rejects and commits nothing', async () => {
  const { host, fileSystem, committedFiles } = createHost();
  jest.spyOn(fileSystem, 'writeFile').mockRejectedValue(new Error('disk full'));
  await expect(host.publishSnapshot(snapshotJson)).rejects.toThrow('disk full');
  expect(committedFiles).toEqual([]);
});

test('a failed commit rejects', async () => {
  const { host, nativeHost } = createHost();
  jest
    .spyOn(nativeHost, 'commitSnapshot')
    .mockRejectedValue(new Error('rename failed'));
  await expect(host.publishSnapshot(snapshotJson)).rejects.toThrow(
    'rename failed',
  );
});

test.each([
  ['on iOS', null],
  ['when the launcher lacks support', { isPinningSupported: () => false }],
])('pinning is absent %s', (_description, androidLauncher) => {
  expect(createHost(androidLauncher).host.pinWidget).toBeNull();
});

test('pinning passes the layout ID to the launcher', async () => {
  const pinWidget = jest.fn();
  await createHost({
    isPinningSupported: () => true,
    pinWidget,
  }).host.pinWidget('home');
  expect(pinWidget).toHaveBeenCalledWith('home');
});

test('iOS has no configurator', () => {
  expect(createHost().host.configurator).toBeNull();
});

test("the configurator passes a widget's new layout to the launcher", async () => {
  const setWidgetLayout = jest.fn();
  const { host } = createHost({
    isPinningSupported: () => false,
    setWidgetLayout,
  });
  await host.configurator.setWidgetLayout(7, 'home');
  expect(setWidgetLayout).toHaveBeenCalledWith(7, 'home');
});
