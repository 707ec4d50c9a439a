import {
  createContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedStyles } from './sharedStyles';

const BOTTOM_PADDING = 16;

/** Receives the field that has the focus, or null when it loses the focus. */
export const FocusedFieldContext = createContext<
  ((field: View | null) => void) | null
>(null);

interface ScrollColumnProps {
  children: ReactNode;
  /** Centers content that is shorter than the available height. */
  isCentered?: boolean;
  ref?: RefObject<ScrollView | null>;
}

/** The scrolling content of a screen or sheet. Its buttons work while the keyboard is open. */
export function ScrollColumn({
  children,
  isCentered,
  ref,
}: ScrollColumnProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + BOTTOM_PADDING;
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? defaultScrollRef;
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [focusedField, setFocusedField] = useState<View | null>(null);

  /** iOS scrolls to a field when it gains the focus, but not when the keyboard then shrinks this view. */
  function revealFocusedField({ nativeEvent }: LayoutChangeEvent): void {
    if (focusedField === null || contentRef.current === null) {
      return;
    }
    focusedField.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = y + height + BOTTOM_PADDING - nativeEvent.layout.height;
      if (minOffset > scrollOffsetRef.current) {
        scrollRef.current?.scrollTo({ y: minOffset });
      }
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={16}
      contentContainerStyle={isCentered && styles.centered}
    >
      <View
        ref={contentRef}
        style={[sharedStyles.column, styles.content, { paddingBottom }]}
      >
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: { gap: 14 },
});
