import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sharedStyles } from './sharedStyles';

interface ScrollColumnProps {
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

/** The scrolling content of a screen or sheet. Its buttons work while the keyboard is open. */
export function ScrollColumn({
  children,
  ref,
}: ScrollColumnProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[sharedStyles.column, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingBottom: 20 },
});
