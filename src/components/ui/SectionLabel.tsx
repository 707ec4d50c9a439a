import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

interface SectionLabelProps {
  children: string;
}

export function SectionLabel({ children }: SectionLabelProps): ReactElement {
  return (
    <AppText
      role="heading"
      variant="label"
      color="onSurfaceVariant"
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 6, marginBottom: -6 },
});
