import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../hooks/useTheme';
import { NoticeSnackbar } from './NoticeSnackbar';
import { SaveFailureBanner } from './SaveFailureBanner';
import { sharedStyles } from './sharedStyles';

/** Lets a sheet hide the screen behind it from screen readers. */
export const SheetCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Sheets and dialogs, which cover the whole screen. */
  overlay?: ReactNode;
  /** The height of the controls at the bottom, which a notice must not cover. */
  footerHeight?: number;
}

export function Screen({
  header,
  children,
  overlay,
  footerHeight = 0,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [sheetCount, setSheetCount] = useState(0);
  // The bottom inset is left to the content, so that lists scroll under the home indicator.
  const padding = {
    paddingTop: insets.top,

    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[sharedStyles.fill, { backgroundColor: colors.background }]}>
      <View
        aria-hidden={sheetCount > 0}
        collapsable={false}
        style={[sharedStyles.fill, padding]}
      >
        {header}
        <SaveFailureBanner />
        {children}
      </View>
      {isFocused && <NoticeSnackbar bottomOffset={footerHeight} />}
      <SheetCountContext value={setSheetCount}>{overlay}</SheetCountContext>
    </View>
  );
}
