import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/ui/useTheme';
import { AppText } from './AppText';
import { sharedStyles } from './sharedStyles';

interface NumberedStepProps {
  number: number;
  children: string;
}

export function NumberedStep({
  number,
  children,
}: NumberedStepProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible style={styles.step}>
      <View
        style={[
          sharedStyles.center,
          styles.badge,
          { backgroundColor: colors.primaryContainer },
        ]}
      >
        <AppText variant="label" color="primary" allowFontScaling={false}>
          {number}
        </AppText>
      </View>
      <AppText variant="note" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  badge: { width: 26, height: 26, borderRadius: 13 },
  text: { flex: 1, paddingTop: 3 },
});
