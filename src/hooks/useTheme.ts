import { useSyncExternalStore } from 'react';
import { COLORS_BY_APPEARANCE, type ThemeColors } from '../constants/theme';
import type { Appearance } from '../types/services';
import { useServices } from './useServices';

export function useAppearance(): Appearance {
  const { deviceInfo } = useServices();
  return useSyncExternalStore(
    deviceInfo.subscribeToAppearance,
    deviceInfo.getAppearance,
  );
}

export function useColors(): ThemeColors {
  return COLORS_BY_APPEARANCE[useAppearance()];
}
