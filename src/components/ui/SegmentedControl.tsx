import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import type { SymbolName } from '../../domain/icons/symbols';
import { useColors } from '../../hooks/ui/useTheme';
import { useViewport } from '../../hooks/ui/useViewport';
import { AppText } from './AppText';
import { HighlightPressable } from './HighlightPressable';
import { Icon } from './Icon';
import { sharedStyles } from './sharedStyles';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Segments with icons are drawn as a tab bar, without a track. */
  icon?: SymbolName;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const isNarrow = useViewport().width < 360;
  const hasIcons = segments.some(segment => segment.icon);
  const selectedStyle = {
    borderColor: colors.primary,
    backgroundColor: hasIcons ? colors.surfaceVariant : colors.surface,
  };
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[
        styles.track,
        !hasIcons && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
        return (
          <HighlightPressable
            key={segment.value}
            role="tab"
            aria-label={segment.label}
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={hasIcons ? styles.iconSegment : styles.segment}
          >
            <View
              style={[
                sharedStyles.center,
                styles.outline,
                isSelected && selectedStyle,
              ]}
            >
              {segment.icon && <Icon name={segment.icon} color={color} />}
              <AppText
                variant={hasIcons ? 'caption' : 'label'}
                color={color}
                numberOfLines={1}
                isCentered
                maxFontSizeMultiplier={1.15}
                style={
                  hasIcons
                    ? styles.iconLabel
                    : [styles.label, isNarrow && styles.narrowLabel]
                }
              >
                {segment.label}
              </AppText>
            </View>
          </HighlightPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.input },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE + 2,
    padding: 4,
    borderRadius: RADII.input,
  },
  iconSegment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 58,
    borderRadius: RADII.input - 2,
  },
  // A minimum width makes segments with short labels equally wide.
  label: { minWidth: 60 },
  narrowLabel: { fontSize: 13 },
  iconLabel: { minWidth: 46 },
  outline: {
    flexGrow: 1,
    gap: 2,
    borderRadius: RADII.input - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
