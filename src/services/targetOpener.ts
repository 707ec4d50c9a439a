import { Linking } from 'react-native';
import { QUERIED_APPS } from '../constants/queriedApps';
import { buildAndroidAppUrl } from '../domain/items/targets/appUrl';
import type { TargetOpener } from '../types/services';
import type { Spec as AndroidLauncher } from './specs/NativeLauncherAndroid';

/** canOpenURL answers only for declared and system schemes, so it never decides whether to open. */
async function openIosUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch (cause) {
    // iOS asks before it calls, and openURL also rejects when the user declines.
    const isDeclinedCall =
      url.startsWith('tel:') && (await Linking.canOpenURL(url));
    if (!isDeclinedCall) {
      throw cause;
    }
  }
}

const iosTargetOpener: TargetOpener = {
  openUrl: openIosUrl,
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
