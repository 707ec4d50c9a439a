import { Linking } from 'react-native';
import { QUERIED_APPS } from '../constants/queriedApps';
import { createTargetOpener } from './targetOpener';

beforeEach(() => jest.resetAllMocks());

describe('on iOS', () => {
  const opener = createTargetOpener(null);

  test('a URL is opened although canOpenURL denies it', async () => {
    Linking.canOpenURL.mockResolvedValue(false);
    await opener.openUrl('cafebar://');
    expect(Linking.openURL).toHaveBeenCalledWith('cafebar://');
  });

  test('a rejection of openURL is the failure', async () => {
    Linking.openURL.mockRejectedValue(new Error('no app'));
    await expect(opener.openUrl('cafebar://')).rejects.toThrow('no app');
  });

  test('a declined call is not a failure', async () => {
    Linking.openURL.mockRejectedValue(new Error('declined'));
    Linking.canOpenURL.mockResolvedValue(true);
    await expect(opener.openUrl('tel:5550100')).resolves.toBeUndefined();
  });

  test('a call on a device that cannot make calls is a failure', async () => {
    Linking.openURL.mockRejectedValue(new Error('no app'));
    Linking.canOpenURL.mockResolvedValue(false);
    await expect(opener.openUrl('tel:5550100')).rejects.toThrow('no app');
  });

  test('the installed apps are the declared ones that canOpenURL confirms', async () => {
    const installedApp = QUERIED_APPS[3];
    Linking.canOpenURL.mockImplementation(
      async url => url === installedApp.target,
    );
    expect(await opener.listInstalledApps()).toEqual([installedApp]);
  });
});

describe('on Android', () => {
  test('the native launcher opens the target and reports its failure', async () => {
    const openTarget = jest.fn().mockRejectedValue(new Error('no app'));
    await expect(
      createTargetOpener({ openTarget }).openUrl('android-app://com.Slack'),
    ).rejects.toThrow('no app');
    expect(openTarget).toHaveBeenCalledWith('android-app://com.Slack');
  });

  test('an installed app’s target is its package URL', async () => {
    const opener = createTargetOpener({
      listInstalledApps: async () => [
        { name: 'Slack', packageName: 'com.Slack' },
      ],
    });
    expect(await opener.listInstalledApps()).toEqual([
      { name: 'Slack', target: 'android-app://com.Slack' },
    ]);
  });
});
