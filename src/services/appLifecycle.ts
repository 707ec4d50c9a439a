import { AppState, Linking } from 'react-native';
import type { AppLifecycle, Unsubscribe } from '../types/services';

/** Calls `listener` when the app enters `expectedState` from the other one. */
function subscribeToAppState(
  expectedState: 'active' | 'background',
  listener: () => void,
): Unsubscribe {
  let previousState =
    AppState.currentState === 'background' ? 'background' : 'active';
  const subscription = AppState.addEventListener('change', state => {
    // iOS is only "inactive" under a system sheet, such as the store's, so its dismissal is no entry.
    if (state !== 'inactive' && state !== previousState) {
      previousState = state;
      if (state === expectedState) {
        listener();
      }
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
