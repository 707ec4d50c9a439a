import { Linking } from 'react-native';
import { QUERIED_APPS } from '../constants/queriedApps';
import { buildAndroidAppUrl } from '../domain/items/launchTarget';
import type { TargetOpener } from '../types/services';
import type { Spec as AndroidLauncher } from './specs/NativeLauncherAndroid';

const iosTargetOpener: TargetOpener = {
  // canOpenURL answers only for the declared schemes, so it never decides whether to open.
  openUrl: url => Linking.openURL(url),
  async listInstalledApps() {
    const isInstalled = await Promise.all(
      QUERIED_APPS.map(app => Linking.canOpenURL(app.target)),
    );
    return QUERIED_APPS.filter((_, index) => isInstalled[index]);
  },
  getAppIconUri: async () => null,
};

/** `androidLauncher` is null on iOS. */
export function createTargetOpener(
  androidLauncher: AndroidLauncher | null,
): TargetOpener {
  if (androidLauncher === null) {
    return iosTargetOpener;
  }
  return {
    openUrl: url => androidLauncher.openTarget(url),
    getAppIconUri: target => androidLauncher.getAppIconUri(target),
    async listInstalledApps() {
      const apps = await androidLauncher.listInstalledApps();
      return apps.map(app => ({
        name: app.name,
        target: buildAndroidAppUrl(app.packageName, app.activityName),
      }));
    },
  };
}
