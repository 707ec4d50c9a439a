import { QUERIED_APPS } from '../../src/constants/queriedApps';
import {
  CATALOG_APPS,
  findCatalogAppByTarget,
  getCatalogTarget,
} from '../../src/domain/items/catalog';
import { isAndroidAppUrl } from '../../src/domain/items/targets/appUrl';
import type { InstalledApp, TargetOpener } from '../../src/types/services';
import { memoizeByIdentity } from '../../src/utils/memoize';
import { DEVICE_MODELS } from './deviceState';
import { createAppIconUri } from './fakeAppIcon';
import type { FakeDevice } from './fakeDevice';

const ANDROID_CATALOG_APP_COUNT = 30;

const listAndroidApps = memoizeByIdentity(
  (extraTargets: string[]): InstalledApp[] => {
    const catalogApps = CATALOG_APPS.flatMap(app => {
      const target = getCatalogTarget(app, 'android');
      return target === null ? [] : { name: app.name, target };
    }).slice(0, ANDROID_CATALOG_APP_COUNT);
    const extraApps = extraTargets.filter(isAndroidAppUrl).map(target => ({
      name: target.replace(/.*\.(.)/, (_, initial) => initial.toUpperCase()),
      target,
    }));
    return [...catalogApps, ...extraApps].sort((first, second) =>
      first.name.localeCompare(second.name),
    );
  },
);

export function createFakeTargetOpener(device: FakeDevice): TargetOpener {
  const isIos = (): boolean =>
    DEVICE_MODELS[device.getState().model].platform === 'ios';

  function canOpen(url: string): boolean {
    const { missingTargets, extraTargets } = device.getState();
    const builtInTargets = [
      'https://',
      'http://',
      'tel:',
      'sms:',
      'mailto:',
      isIos() ? 'shortcuts://' : 'geo:',
    ];
    const matchesUrl = (target: string): boolean => url.startsWith(target);
    const isInstalled =
      findCatalogAppByTarget(url) !== undefined ||
      [...builtInTargets, ...extraTargets].some(matchesUrl);
    return isInstalled && !missingTargets.some(matchesUrl);
  }

  function listApps(): readonly InstalledApp[] {
    return isIos()
      ? QUERIED_APPS
      : listAndroidApps(device.getState().extraTargets);
  }

  return {
    async openUrl(url) {
      if (!canOpen(url)) {
        throw new Error(`no installed app accepts url ${url}`);
      }
      device.setState(state => ({ openedUrls: [...state.openedUrls, url] }));
    },
    getAppIconUri: async target =>
      !isIos() &&
      listApps().some(app => app.target === target && canOpen(target))
        ? createAppIconUri(target)
        : null,
    listInstalledApps: async () =>
      listApps().filter(app => canOpen(app.target)),
  };
}
