import { createContext } from 'react';
import { COLORS_BY_APPEARANCE, type ThemeColors } from '../../constants/theme';
import type { Appearance } from '../../types/services';
import { useRequiredContext } from '../useRequiredContext';

export const AppearanceContext = createContext<Appearance | null>(null);

export function useAppearance(): Appearance {
  return useRequiredContext(AppearanceContext, 'AppearanceContext');
}

export function useColors(): ThemeColors {
  return COLORS_BY_APPEARANCE[useAppearance()];
}
