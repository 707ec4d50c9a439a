import { memo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText, CONTROL_FONT_SCALE } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useColors } from '../../hooks/ui/useTheme';
import { useServices } from '../../hooks/useServices';
import { formatCount } from '../../utils/text';

interface CountStepperProps {
  label: string;
  /** What is counted, in the singular. */
  noun: string;
  count: number;
  range: { min: number; max: number };
  onChange(count: number): void;
}

export const CountStepper = memo(
  ({ label, noun, count, range, onChange }: CountStepperProps) => {
    const colors = useColors();
    const { haptics } = useServices();

    function changeCount(nextCount: number): void {
      haptics.playSelection();
      AccessibilityInfo.announceForAccessibility(formatCount(nextCount, noun));
      onChange(nextCount);
    }

    return (
      <View style={sharedStyles.fill}>
        <AppText
          aria-hidden
          variant="secondary"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        >
          {label}
        </AppText>
        <View
          style={[styles.stepper, { backgroundColor: colors.surfaceVariant }]}
        >
          <IconButton
            icon="minus"
            label={`Fewer ${noun}s`}
            isRepeatable
            isDisabled={count <= range.min}
            onPress={() => changeCount(count - 1)}
          />
          <AppText
            aria-label={formatCount(count, noun)}
            variant="header"
            maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          >
            {count}
          </AppText>
          <IconButton
            icon="plus"
            label={`More ${noun}s`}
            isRepeatable
            isDisabled={count >= range.max}
            onPress={() => changeCount(count + 1)}
          />
        </View>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
