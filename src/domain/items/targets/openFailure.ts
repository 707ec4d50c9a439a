import type { PlatformName } from '../../../types/services';
import type { LaunchKind } from '../item';

export interface OpenFailureAdvice {
  message: string;
  /** Whether another app target is the remedy: a guessed scheme, an automation or an installed app. */
  offersAppRepair: boolean;
}

const MESSAGES_BY_KIND: Record<LaunchKind, Record<PlatformName, string>> = {
  app: {
    ios: "Couldn't open this app — try Guess scheme or an automation",
    android:
      "Couldn't open this app — try Guess scheme or pick an installed app",
  },
  web: {
    ios: 'Couldn’t open this website. Check the address, and that Screen Time allows a browser.',
    android:
      'Couldn’t open this website. Check the address, and that a browser is installed.',
  },
  automation: {
    ios: 'Couldn’t open Shortcuts. Install it from the App Store, then test again.',
    android:
      'Automations need Apple’s Shortcuts app. Pick an installed app instead.',
  },
  call: {
    ios: 'Couldn’t start a call. On an iPad, turn on Calls from iPhone in the FaceTime settings.',
    android:
      'Couldn’t start a call. Install a phone app from Google Play, then test again.',
  },
  message: {
    ios: 'Couldn’t start a message. Check that Messages is installed and set up, then test again.',
    android:
      'Couldn’t start a message. Install a messaging app from Google Play, then test again.',
  },
  email: {
    ios: 'Couldn’t start an email. Install a mail app from the App Store, then test again.',
    android:
      'Couldn’t start an email. Install a mail app from Google Play, then test again.',
  },
  directions: {
    ios: 'Couldn’t open Maps. Install it from the App Store, then test again.',
    android:
      'Couldn’t open a map. Install a maps app from Google Play, then test again.',
  },
};

export function getOpenFailureAdvice(
  kind: LaunchKind,
  platform: PlatformName,
): OpenFailureAdvice {
  return {
    message: MESSAGES_BY_KIND[kind][platform],
    offersAppRepair:
      kind === 'app' || (kind === 'automation' && platform === 'android'),
  };
}
