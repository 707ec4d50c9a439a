import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CONTROL_FONT_SCALE } from '../../components/ui/AppText';
import {
  DIVIDER_HEIGHT,
  type EditorGrid,
} from '../../domain/layouts/editorGrid';
import { useColors } from '../../hooks/ui/useTheme';

interface OverflowDividerProps {
  grid: EditorGrid;
  sizeLabel: string;
}

export const OverflowDivider = memo(
  ({ grid, sizeLabel }: OverflowDividerProps) => {
    const colors = useColors();
    // iOS draws a dashed border only on all four sides, so the line is the clipped top of a box.
    const line = (
      <View style={styles.line}>
        <View style={[styles.dashedBox, { borderColor: colors.warning }]} />
      </View>
    );
    const { x, y } = grid.overflowBlock;
    return (
      <View
        style={[styles.divider, { top: y - DIVIDER_HEIGHT, left: x, right: x }]}
      >
        {line}
        <AppText
          variant="secondary"
          color="warning"
          maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          style={[styles.label, { backgroundColor: colors.board }]}
        >
          {`Not shown in ${sizeLabel}`}
        </AppText>
        {line}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  divider: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    height: DIVIDER_HEIGHT,
  },
  line: { flex: 1, height: 1, overflow: 'hidden', opacity: 0.6 },
  dashedBox: { height: 4, borderWidth: 1, borderStyle: 'dashed' },
  label: { paddingHorizontal: 10 },
});
