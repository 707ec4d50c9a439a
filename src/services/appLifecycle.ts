import { AppState, Linking, type AppStateStatus } from 'react-native';
import type { AppLifecycle, Unsubscribe } from '../types/services';

function subscribeToAppState(
  expectedState: AppStateStatus,
  listener: () => void,
): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === expectedState) {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Call this while the bundle loads: React Native drops a link that has no listener yet. */
export function createAppLifecycle(): AppLifecycle {
  let urlListener: ((url: string) => void) | null = null;
  let undeliveredUrl: string | null = null;

  Linking.addEventListener('url', ({ url }) => {
    if (urlListener) {
      urlListener(url);
    } else {
      undeliveredUrl = url;
    }
  });

  return {
    async getInitialUrl() {
      const url = undeliveredUrl;
      undeliveredUrl = null;
      return url ?? (await Linking.getInitialURL()) ?? null;
    },

    subscribeToUrl(listener) {
      urlListener = listener;
      return () => {
        if (urlListener === listener) {
          urlListener = null;
        }
      };
    },

    subscribeToForeground: listener => subscribeToAppState('active', listener),
    subscribeToBackground: listener =>
      subscribeToAppState('background', listener),
  };
}
