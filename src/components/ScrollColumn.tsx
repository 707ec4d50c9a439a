import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedStyles } from './sharedStyles';

interface ScrollColumnProps {
  children: ReactNode;
  /** Centers content that is shorter than the available height. */
  isCentered?: boolean;
  ref?: Ref<ScrollView>;
}

/** The scrolling content of a screen or sheet. Its buttons work while the keyboard is open. */
export function ScrollColumn({
  children,
  isCentered,
  ref,
}: ScrollColumnProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        sharedStyles.column,
        styles.content,
        isCentered && styles.centered,
        { paddingBottom },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: { gap: 14 },
});
