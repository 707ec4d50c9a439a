import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useColors } from '../../../hooks/ui/useTheme';

interface RowGroupProps {
  children: ReactNode;
}

export function RowGroup({ children }: RowGroupProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.group, { backgroundColor: colors.surfaceVariant }]}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.row, { borderColor: colors.outline }]}>
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADII.button, overflow: 'hidden' },
  // The group clips the first row's separator.
  row: { marginTop: -1, borderTopWidth: 1 },
});
