import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CellOutline } from '../../components/tiles/CellOutline';
import { GlyphText } from '../../components/tiles/GlyphText';
import { HighlightPressable } from '../../components/ui/HighlightPressable';
import { LABEL_HEIGHT } from '../../constants/widgetSizes';
import { resolveGlyph } from '../../domain/icons/symbols';
import {
  getCellBlock,
  getCellCenter,
  type EditorGrid,
} from '../../domain/layouts/editorGrid';
import { useColors } from '../../hooks/ui/useTheme';
import type { WidgetPaint } from '../../hooks/useWidgetPaint';
import type { CellActions } from './cellActions';

const PLUS_GLYPH = resolveGlyph('plus', '');
const GAP_ACTIONS = [{ name: 'removeGap', label: 'Remove gap' }];

interface FreeCellProps {
  grid: EditorGrid;
  index: number;
  /** Set when the cell is a gap between items. */
  gapId: string | undefined;
  /** The first cell after the last item shows a plus. */
  isNext: boolean;
  paint: WidgetPaint;
  actions: CellActions;
}

/** The outline of a cell that holds no item. A tap adds one there. */
export const FreeCell = memo(
  ({ grid, index, gapId, isNext, paint, actions }: FreeCellProps) => {
    const { primary } = useColors();
    const { metrics, scale } = getCellBlock(grid, index);
    const { cellWidth: width, cellHeight: height } = metrics;
    const center = getCellCenter(grid, index);
    const frame = {
      left: center.x - width / 2,
      top: center.y - height / 2,
      width,
      height,
      borderRadius: metrics.iconCornerRadius,
    };
    const iconInset = {
      bottom: metrics.isLabelVisible ? LABEL_HEIGHT * scale : 0,
    };
    const hasSystemBackground =
      paint.background === null && !paint.isTransparent;
    const name = `${gapId ? 'Gap' : 'Free'}, cell ${index + 1}`;
    return (
      <HighlightPressable
        aria-label={isNext ? 'Fill the next free cell' : name}
        accessibilityHint="Adds an item here"
        accessibilityActions={gapId ? GAP_ACTIONS : undefined}
        onAccessibilityAction={() => gapId && actions.removeGap(gapId)}
        onPress={() => actions.addItemAt(index)}
        style={[styles.centered, frame]}
      >
        <CellOutline
          metrics={metrics}
          scale={scale}
          labelColor={paint.labelColor}
        />
        {isNext && (
          <View style={[StyleSheet.absoluteFill, styles.centered, iconInset]}>
            <GlyphText
              glyph={PLUS_GLYPH}
              side={metrics.iconSide}
              color={hasSystemBackground ? primary : paint.labelColor}
            />
          </View>
        )}
      </HighlightPressable>
    );
  },
);

const styles = StyleSheet.create({
  centered: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
