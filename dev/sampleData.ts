import { klona } from 'klona/json';
import { DEFAULT_PRESET } from '../src/constants/presets';
import { DAY_MS } from '../src/constants/time';
import { BACKGROUND_SWATCHES } from '../src/constants/widgetBackgrounds';
import { createBackupSnapshot } from '../src/domain/backup/backupSchema';
import { resolvePreset } from '../src/domain/icons/presets';
import { getCatalogTarget } from '../src/domain/items/catalog';
import type { ItemDraft } from '../src/domain/items/item';
import {
  createAppDraft,
  createAutomationDraft,
  createClockDraft,
  createCountdownDraft,
  createDateDraft,
  createWebDraft,
} from '../src/domain/items/itemDrafts';
import type {
  LayoutRecord,
  LayoutSettings,
} from '../src/domain/layouts/layout';
import {
  createItem,
  createLayoutRecord,
  replaceItems,
} from '../src/domain/layouts/layoutRecord';
import { applyUniformStyle } from '../src/domain/layouts/uniformStyle';
import { searchCatalog } from '../src/domain/search/catalogSearch';
import { searchCities } from '../src/domain/search/citySearch';
import { getIsoDate } from '../src/domain/widgets/liveTiles';
import type { CatalogApp } from '../src/types/catalog';
import type { WidgetBackground } from '../src/types/icon';
import type { PlatformName } from '../src/types/services';

function createRecord(
  name: string,
  drafts: ItemDraft[],
  timestamp: number,
  settings: Partial<LayoutSettings> = {},
): LayoutRecord {
  const { layout } = createLayoutRecord(
    name,
    new Date(timestamp).toISOString(),
  );
  return replaceItems(
    { layout: { ...layout, ...settings }, items: [] },
    drafts.map(createItem),
  );
}

function createCatalogDraft(
  app: CatalogApp,
  platform: PlatformName,
): ItemDraft {
  return createAppDraft(app.title, getCatalogTarget(app, platform) ?? '', app);
}

function findBackground(swatchName: string): WidgetBackground {
  return klona(
    BACKGROUND_SWATCHES.find(({ name }) => name === swatchName)!.background,
  );
}

function createClock(cityName: string): ItemDraft {
  return createClockDraft(
    searchCities(cityName)[0]!,
    resolvePreset('midnight'),
  );
}

/** Three everyday layouts. On iOS, "Home" has ten items of six kinds. */
export function createSampleRecords(
  timestamp: number,
  platform: PlatformName = 'ios',
): LayoutRecord[] {
  const createApps = (...names: string[]): ItemDraft[] =>
    names.map(name =>
      createCatalogDraft(searchCatalog(name, platform)[0]!, platform),
    );
  const date = createDateDraft(resolvePreset('graphite'));
  const countdown = createCountdownDraft(
    'Lisbon',
    getIsoDate(timestamp + 23 * DAY_MS, 0),
    resolvePreset('sunset'),
  );
  const website = createWebDraft(
    '',
    'https://en.wikipedia.org/',
    DEFAULT_PRESET,
  );
  const automation = {
    ...createAutomationDraft('Lights off', resolvePreset('violet')),
    symbol: 'lightbulb-off',
  };
  const homeDrafts = [
    date,
    ...createApps('Mail', 'WhatsApp', 'Maps'),
    createClock('Tokyo'),
    ...createApps('Spotify', 'Photos'),
    countdown,
    website,
    ...(platform === 'ios' ? [automation] : createApps('YouTube')),
  ];
  const workDrafts = [
    ...createApps('Slack', 'Gmail', 'GitHub', 'Notion'),
    createClock('New York'),
    date,
    website,
    ...createApps('Google Drive'),
  ];
  return [
    createRecord('Home', homeDrafts, timestamp),
    applyUniformStyle(
      createRecord('Work', workDrafts, timestamp, {
        presetId: 'plain',
        widgetBackground: findBackground('Navy'),
      }),
    ),
    createRecord(
      'Travel',
      [createClock('Lisbon'), countdown, ...createApps('Google Maps', 'Uber')],
      timestamp,
      { widgetBackground: findBackground('Blush') },
    ),
  ];
}

const LONG_NAMES = [
  'Weekend errands and groceries!',
  '毎日使うアプリとウェブサイト',
  'Работа и путешествия',
  'تطبيقات العمل',
  'Family 👨‍👩‍👧‍👦 and friends',
];

/** A generated library with long and non-Latin names, and items of six kinds. */
export function createLargeRecords(
  layoutCount: number,
  itemCount: number,
  timestamp: number,
): LayoutRecord[] {
  const apps = searchCatalog('', 'ios').filter(app => app.scheme !== null);
  const cities = searchCities('');
  function createDraft(serial: number): ItemDraft {
    const preset = resolvePreset(serial % 2 === 0 ? 'ocean' : 'sunset');
    switch (serial % 20) {
      case 1:
        return createWebDraft(
          LONG_NAMES[serial % 3]!,
          `https://example.org/pages/${serial}?ref=home`,
          preset,
        );
      case 4:
        return createClockDraft(cities[serial % cities.length]!, preset);
      case 7:
        return createCountdownDraft(
          `Event ${serial}`,
          getIsoDate(timestamp + (serial % 900) * DAY_MS, 0),
          preset,
        );
      case 11:
        return createAutomationDraft(`Scene ${serial} & more`, preset);
      case 15:
        return createDateDraft(preset);
      default:
        return createCatalogDraft(apps[serial % apps.length]!, 'ios');
    }
  }
  return Array.from({ length: layoutCount }, (_, layoutIndex) => {
    const drafts = Array.from({ length: itemCount }, (__, index) =>
      createDraft(layoutIndex * itemCount + index),
    );
    return createRecord(
      LONG_NAMES[layoutIndex] ?? `Layout ${layoutIndex + 1}`,
      drafts,
      timestamp,
    );
  });
}

/** One layout with 100 items, and 99 small ones. */
export function createFullRecords(timestamp: number): LayoutRecord[] {
  return [
    ...createLargeRecords(1, 100, timestamp),
    ...createLargeRecords(100, 6, timestamp).slice(1),
  ];
}

/** Returns the storage entries of an install that holds `records`. */
export function createLayoutEntries(
  records: readonly LayoutRecord[],
): Record<string, string> {
  return Object.fromEntries([
    ...records.map(record => [
      `layout:${record.layout.id}`,
      JSON.stringify({ version: 2, ...record }),
    ]),
    [
      'layoutOrder',
      JSON.stringify({
        version: 1,
        layoutIds: records.map(record => record.layout.id),
      }),
    ],
  ]);
}

export function createTrialEntry(
  timestamp: number,
  ageInDays: number,
): Record<string, string> {
  const trialStart = new Date(timestamp - ageInDays * DAY_MS).toISOString();
  return {
    entitlement: JSON.stringify({
      version: 1,
      trialStart,
      purchased: false,
      transactionId: null,
      lastVerified: trialStart,
    }),
  };
}

export function createBackupJson(
  records: readonly LayoutRecord[],
  timestamp: number,
): string {
  return JSON.stringify(
    createBackupSnapshot(records, new Date(timestamp).toISOString()),
  );
}

/** Returns the storage entries of `records` in Recently deleted, the first at `timestamp` and each further one `intervalMs` earlier. */
export function createDeletedEntries(
  records: readonly LayoutRecord[],
  timestamp: number,
  intervalMs = 0,
): Record<string, string> {
  return Object.fromEntries(
    records.map((record, index) => [
      `deletedLayout:${records.length - index}:${
        timestamp - index * intervalMs
      }`,
      JSON.stringify({ version: 2, ...record, index, cause: 'delete' }),
    ]),
  );
}
