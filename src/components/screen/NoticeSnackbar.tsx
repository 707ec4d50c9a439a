import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import {
  COLORS_BY_APPEARANCE,
  MAX_CONTENT_WIDTH,
  RADII,
  SCREEN_MARGIN,
} from '../../constants/theme';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useTapGuard } from '../../hooks/ui/useTapGuard';
import { useStores } from '../../hooks/useStores';
import type { Notice } from '../../stores/noticeStore';

const MAX_FONT_SCALE = 1.5;

interface NoticeSnackbarProps {
  notice: Notice;
  bottomOffset: number;
}

export function NoticeSnackbar({
  notice: { id, message, action },
  bottomOffset,
}: NoticeSnackbarProps): ReactElement {
  const { notices } = useStores();
  const blockSecondTap = useTapGuard();
  useAnnouncement(message);
  return (
    <Snackbar
      visible
      accessibilityLiveRegion="none"
      duration={action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      action={
        action && {
          label: action.label,
          onPress() {
            blockSecondTap();
            action.onPress();
          },
          contentStyle: styles.action,
          maxFontSizeMultiplier: MAX_FONT_SCALE,
        }
      }
      onDismiss={() => notices.dismissNotice(id)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      wrapperStyle={[styles.wrapper, { bottom: bottomOffset }]}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH },
  snackbar: {
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: RADII.button,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: COLORS_BY_APPEARANCE.dark.outlineStrong,
  },
  action: { minHeight: 44 },
});
