import { memo, type ReactElement, type ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RADII } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { useColors } from '../../hooks/ui/useTheme';
import type { Size } from '../../types/geometry';

/** The pattern image holds 20 × 20 dots and is drawn at this size. */
const PATTERN_SIDE = 280;

interface DotPatternProps {
  columnCount: number;
  rowCount: number;
}

const DotPattern = memo(({ columnCount, rowCount }: DotPatternProps) => (
  <View style={[styles.pattern, { width: columnCount * PATTERN_SIDE }]}>
    {Array.from({ length: columnCount * rowCount }, (_, index) => (
      <Image
        key={index}
        source={require('../../assets/images/board-dots.png')}
        fadeDuration={0}
        style={styles.image}
      />
    ))}
  </View>
));

interface DotBoardProps {
  style?: StyleProp<ViewStyle>;
  /** A size that is known in advance saves the frame that measuring takes. */
  size?: Size;
  /** A function receives the board's size, and is called once that is known. */
  children: ReactNode | ((size: Size) => ReactNode);
}

/** The dotted pegboard on which widgets and tiles are presented. */
export function DotBoard({
  style,
  size: fixedSize,
  children,
}: DotBoardProps): ReactElement {
  const colors = useColors();
  const [measuredSize, handleLayout] = useMeasuredSize();
  const size = fixedSize ?? measuredSize;
  return (
    <View
      testID={fixedSize ? undefined : 'dot-board'}
      onLayout={fixedSize ? undefined : handleLayout}
      style={[
        styles.board,
        { backgroundColor: colors.board, borderColor: colors.outline },
        fixedSize,
        style,
      ]}
    >
      <DotPattern
        columnCount={Math.ceil(size.width / PATTERN_SIDE)}
        rowCount={Math.ceil(size.height / PATTERN_SIDE)}
      />
      {typeof children === 'function'
        ? size.width > 0 && children(size)
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    borderRadius: RADII.card,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  pattern: {
    position: 'absolute',
    top: 0,
    left: 0,
    pointerEvents: 'none',
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  image: { width: PATTERN_SIDE, height: PATTERN_SIDE },
});
