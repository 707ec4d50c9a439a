import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import {
  configureFonts,
  DefaultTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { COLORS_BY_APPEARANCE, FONTS } from '../../constants/theme';
import { useAppearance } from '../../hooks/ui/useTheme';
import type { Appearance } from '../../types/services';

/** Paper's Babel plugin has no mapping for MD3DarkTheme and MD3LightTheme, so importing either bundles all of Paper. */
function createPaperTheme(appearance: Appearance): MD3Theme {
  const colors = COLORS_BY_APPEARANCE[appearance];
  // A snackbar is dark in both appearances.
  const inverse = COLORS_BY_APPEARANCE.dark;
  const { surface } = colors;
  return {
    ...DefaultTheme,
    dark: appearance === 'dark',
    fonts: configureFonts({
      config: {
        bodyMedium: {
          ...DefaultTheme.fonts.bodyMedium,
          fontFamily: FONTS.regular,
          fontSize: 15,
          letterSpacing: 0,
        },
        labelLarge: {
          ...DefaultTheme.fonts.labelLarge,
          fontFamily: FONTS.semiBold,
          fontSize: 15,
          fontWeight: undefined,
          letterSpacing: 0,
        },
      },
    }),
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      secondary: colors.primary,
      tertiary: colors.primary,
      outlineVariant: colors.outline,
      backdrop: colors.scrim,
      inverseSurface: inverse.outline,
      inverseOnSurface: inverse.onSurface,
      inversePrimary: inverse.primary,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

interface ThemeProviderProps {
  children: ReactNode;
}

/** Maps the theme tokens into Paper and the status bar. */
export function ThemeProvider({ children }: ThemeProviderProps): ReactElement {
  const appearance = useAppearance();
  const theme = useMemo(() => createPaperTheme(appearance), [appearance]);
  return (
    <PaperProvider theme={theme}>
      <StatusBar
        barStyle={appearance === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </PaperProvider>
  );
}
