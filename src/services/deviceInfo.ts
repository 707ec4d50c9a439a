import { Appearance, Dimensions, Platform } from 'react-native';
import type { DeviceInfo } from '../types/services';
import NativeClock from './specs/NativeClock';

/** Android's own threshold for a large screen, in dp. */
const MIN_TABLET_WIDTH = 600;
const screen = Dimensions.get('screen');

export const deviceInfo: DeviceInfo = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  isTablet:
    Platform.OS === 'ios'
      ? Platform.isPad
      : Math.min(screen.width, screen.height) >= MIN_TABLET_WIDTH,
  is24HourFormat: () => NativeClock.is24HourFormat(),
  getAppearance: () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  subscribeToAppearance(listener) {
    const subscription = Appearance.addChangeListener(listener);
    return () => subscription.remove();
  },
};
