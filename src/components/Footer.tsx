import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sharedStyles } from './sharedStyles';

interface FooterProps {
  children: ReactNode;
}

/** The buttons that stay below the scrolling content of a screen or sheet. */
export function Footer({ children }: FooterProps): ReactElement {
  return <View style={[sharedStyles.column, styles.footer]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingTop: 10, paddingBottom: 12 },
});
