import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../constants/theme';

export const sharedStyles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  center: { alignItems: 'center', justifyContent: 'center' },
  stack: { gap: 12 },
  /** The screen's content column: inset by the margin, and centered on a tablet. */
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
  },
  /** The sentence below an illustration's heading. */
  centeredMessage: { alignSelf: 'center', maxWidth: 320, textAlign: 'center' },
  tabularDigits: { fontVariant: ['tabular-nums'] },
});
