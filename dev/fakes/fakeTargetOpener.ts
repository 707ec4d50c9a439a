import { QUERIED_APPS } from '../../src/constants/queriedApps';
import {
  findCatalogAppByTarget,
  getCatalogTarget,
} from '../../src/domain/items/catalog';
import { searchCatalog } from '../../src/domain/search/catalogSearch';
import type { InstalledApp, TargetOpener } from '../../src/types/services';
import { DEVICE_MODELS } from './deviceState';
import { createAppIconUri } from './fakeAppIcon';
import type { FakeDevice } from './fakeDevice';

const ANDROID_APP_PREFIX = 'android-app://';
const ANDROID_CATALOG_APP_COUNT = 30;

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

  function listAndroidApps(): InstalledApp[] {
    const catalogApps = searchCatalog('', 'android')
      .slice(0, ANDROID_CATALOG_APP_COUNT)
      .map(app => ({
        name: app.name,
        target: getCatalogTarget(app, 'android') ?? '',
      }));
    const extraApps = device
      .getState()
      .extraTargets.filter(target => target.startsWith(ANDROID_APP_PREFIX))
      .map(target => ({
        name: (target.split('.').pop() ?? '').replace(/^./, letter =>
          letter.toUpperCase(),
        ),
        target,
      }));
    return [...catalogApps, ...extraApps].sort((first, second) =>
      first.name.localeCompare(second.name),
    );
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
      listAndroidApps().some(app => app.target === target && canOpen(target))
        ? createAppIconUri(target)
        : null,
    listInstalledApps: async () =>
      (isIos() ? QUERIED_APPS : listAndroidApps()).filter(app =>
        canOpen(app.target),
      ),
  };
}
