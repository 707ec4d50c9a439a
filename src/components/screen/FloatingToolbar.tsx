import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../../constants/theme';
import { useColors } from '../../hooks/ui/useTheme';

/** The space that the toolbar takes above the bottom inset, margins included. */
export const TOOLBAR_CLEARANCE = 88;

interface FloatingToolbarProps {
  children: ReactNode;
}

export function FloatingToolbar({
  children,
}: FloatingToolbarProps): ReactElement {
  const colors = useColors();
  const bottom = useSafeAreaInsets().bottom + 10;
  return (
    <View
      style={[
        styles.toolbar,
        {
          bottom,
          backgroundColor: colors.surface,
          borderColor: colors.outline,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 7,
    borderRadius: RADII.toolbar,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)',
  },
});
