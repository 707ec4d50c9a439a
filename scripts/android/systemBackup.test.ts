import {
  findCaptures,
  readAppSources,
  readCoreSources,
  readManifest,
  readResource,
  type XmlElement,
} from './androidProject';

const [snapshotFileName] = findCaptures(
  readCoreSources('snapshot').join('\n'),
  /committedFile = File\(directory, "(.+)"\)/g,
);
const [widgetPreferencesName] = findCaptures(
  readAppSources('widget').join('\n'),
  /getSharedPreferences\("(\w+)"/g,
);
/** AsyncStorage's directory, the snapshot and each widget's layout: not the document grant or the icon cache. */
const EXPECTED_RULES = [
  'include database async-storage',
  `include file ${snapshotFileName}`,
  `include sharedpref ${widgetPreferencesName}.xml`,
];

function formatRule({ tag, attributes }: XmlElement): string {
  return [tag, attributes.domain, attributes.path, attributes.requireFlags]
    .join(' ')
    .trim();
}

function getSection(tag: string): XmlElement {
  return readResource('xml/data_extraction_rules').children.find(
    section => section.tag === tag,
  )!;
}

test('the application allows backup under both kinds of rules', () => {
  const application = readManifest().find(({ tag }) => tag === 'application');

  expect(application?.attributes).toMatchObject({
    'android:allowBackup': 'true',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
    'android:fullBackupContent': '@xml/backup_rules',
  });
});

describe('Android 12 and later', () => {
  test.each(['cloud-backup', 'device-transfer'])(
    '%s has exactly the layouts, the snapshot and the widgets',
    tag => {
      expect(getSection(tag).children.map(formatRule)).toEqual(EXPECTED_RULES);
    },
  );

  test('the cloud backup requires end-to-end encryption', () => {
    expect(getSection('cloud-backup').attributes).toEqual({
      disableIfNoEncryptionCapabilities: 'true',
    });
  });
});

test('Android 9 to 11 include the same files only in an encrypted backup or a transfer', () => {
  expect(readResource('xml-v28/backup_rules').children.map(formatRule)).toEqual(
    ['clientSideEncryption', 'deviceToDeviceTransfer'].flatMap(flag =>
      EXPECTED_RULES.map(rule => `${rule} ${flag}`),
    ),
  );
});

test('Android 8, which has no encrypted backup, excludes every domain', () => {
  expect(readResource('xml/backup_rules').children.map(formatRule)).toEqual(
    ['database', 'external', 'file', 'root', 'sharedpref'].map(
      domain => `exclude ${domain} .`,
    ),
  );
});
