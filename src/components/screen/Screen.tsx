import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalCountsContext } from '../../hooks/ui/useModal';
import {
  SIDE_PANEL_WIDTH,
  SidePanelContext,
} from '../../hooks/ui/useSidePanel';
import { useColors } from '../../hooks/ui/useTheme';
import type { AppNavigation } from '../../types/navigation';
import { sharedStyles } from '../ui/sharedStyles';
import { CurrentNotice } from './CurrentNotice';
import { SaveFailureBanner } from './SaveFailureBanner';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Shown to the right of `children`, with the screen's sheets inside it. Give it only if `useHasSidePanel()`. */
  panel?: ReactNode;
  /** Sheets and dialogs, which cover the whole screen. */
  overlay?: ReactNode;
  /** The height of the controls at the bottom, which a notice must not cover. */
  footerHeight?: number;
}

export function Screen({
  header,
  children,
  panel,
  overlay,
  footerHeight = 0,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const navigation = useNavigation<AppNavigation>();
  const [modalCounts, setModalCounts] = useState({ sheet: 0, dialog: 0 });
  const hasSheet = modalCounts.sheet > 0;

  // On iOS, a swipe back would remove the screen together with the sheet and its typed text.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !hasSheet }),
    [hasSheet, navigation],
  );

  // The bottom inset is left to the content, so that lists scroll under the home indicator.
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <ModalCountsContext value={setModalCounts}>
      {/* Paper draws a dialog outside the screen, so it hides the sheets too. */}
      <View
        aria-hidden={modalCounts.dialog > 0}
        collapsable={false}
        style={[sharedStyles.fill, { backgroundColor: colors.background }]}
      >
        <View
          aria-hidden={hasSheet}
          collapsable={false}
          style={[sharedStyles.fill, padding]}
        >
          {header}
          <SaveFailureBanner />
          <View style={styles.body}>
            <View style={sharedStyles.fill}>{children}</View>
            {panel && <View style={styles.panel}>{panel}</View>}
          </View>
        </View>
        {isFocused && <CurrentNotice bottomOffset={footerHeight} />}
        <SidePanelContext value={Boolean(panel)}>{overlay}</SidePanelContext>
      </View>
    </ModalCountsContext>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  panel: { width: SIDE_PANEL_WIDTH },
});
