import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { SPRING_CONFIG, THUMB_COLOR } from '../../../constants/theme';
import type { SymbolName } from '../../../domain/icons/symbols';
import { useColors } from '../../../hooks/ui/useTheme';
import { HighlightPressable } from '../HighlightPressable';
import { Row } from './Row';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: SymbolName;
  isOn: boolean;
  /** False for a switch that can open a sheet or a dialog. */
  isRepeatable?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it has one large target and one accessible name. */
export function SwitchRow({
  isOn,
  isRepeatable = true,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING_CONFIG) },
    ],
  }));
  const track = (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.primary : colors.outlineStrong },
      ]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <HighlightPressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      isRepeatable={isRepeatable}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps} trailing={track} />
    </HighlightPressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderRadius: 15 },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: THUMB_COLOR,
  },
});
