import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedStyles } from '../ui/sharedStyles';

interface FooterProps {
  children: ReactNode;
}

/** The buttons that stay below the scrolling content of a screen or sheet. */
export function Footer({ children }: FooterProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + 12;
  return (
    <View style={[sharedStyles.column, styles.footer, { paddingBottom }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingTop: 10 },
});
