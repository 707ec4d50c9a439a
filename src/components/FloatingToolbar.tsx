import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/theme';
import { useColors } from '../hooks/useTheme';

/** The space that the toolbar takes at the bottom of a screen, margins included. */
export const TOOLBAR_CLEARANCE = 88;

interface FloatingToolbarProps {
  children: ReactNode;
}

export function FloatingToolbar({
  children,
}: FloatingToolbarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.toolbar,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    bottom: 10,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 7,
    borderRadius: RADII.toolbar,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)',
  },
});
