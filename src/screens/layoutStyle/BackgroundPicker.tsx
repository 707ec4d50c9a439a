import stringifySorted from 'fast-json-stable-stringify';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientFill } from '../../components/tiles/GradientFill';
import { Icon } from '../../components/ui/Icon';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { COLORS_BY_APPEARANCE, MIN_TOUCH_SIZE } from '../../constants/theme';
import {
  BACKGROUND_SWATCHES,
  TRANSPARENT_SWATCH,
  type BackgroundSwatch,
} from '../../constants/widgetBackgrounds';
import { resolveGradient } from '../../domain/icons/color';
import { useColumnWidth } from '../../hooks/ui/useColumnWidth';
import { useColors } from '../../hooks/ui/useTheme';
import { useServices } from '../../hooks/useServices';
import type { WidgetBackground } from '../../types/icon';
import type { PlatformName } from '../../types/services';

const DOT_DIAMETER = 36;
const SWATCHES_BY_PLATFORM = {
  ios: BACKGROUND_SWATCHES,
  android: [...BACKGROUND_SWATCHES, TRANSPARENT_SWATCH],
};

/** Returns undefined for a custom background. iOS draws Transparent as System. */
export function findSwatch(
  background: WidgetBackground,
  platform: PlatformName,
): BackgroundSwatch | undefined {
  const isDrawnAsSystem =
    background.type === 'transparent' && platform === 'ios';
  const key = stringifySorted(
    isDrawnAsSystem ? { type: 'system' } : background,
  );
  return SWATCHES_BY_PLATFORM[platform].find(
    swatch => stringifySorted(swatch.background) === key,
  );
}

function renderSample(background: WidgetBackground): ReactElement {
  if ('colors' in background) {
    return <GradientFill gradient={resolveGradient(background)} />;
  }
  return background.type === 'transparent' ? (
    <Icon name="checkerboard" size={20} color="onSurfaceVariant" />
  ) : (
    <View style={styles.appearances}>
      <View style={styles.lightHalf} />
      <View style={styles.darkHalf} />
    </View>
  );
}

interface BackgroundPickerProps {
  /** Undefined selects Custom. */
  selectedSwatch: BackgroundSwatch | undefined;
  onSelect(swatch: BackgroundSwatch | undefined): void;
}

export const BackgroundPicker = memo(
  ({ selectedSwatch, onSelect }: BackgroundPickerProps) => {
    const colors = useColors();
    const swatches = SWATCHES_BY_PLATFORM[useServices().deviceInfo.platform];
    const optionCount = swatches.length + 1;
    // Two even rows where one is too narrow for the options' touch targets.
    const isOneRow = useColumnWidth() >= optionCount * MIN_TOUCH_SIZE;
    const width = `${
      Math.floor(1000 / (isOneRow ? optionCount : Math.ceil(optionCount / 2))) /
      10
    }%` as const;

    function renderOption(
      swatch: BackgroundSwatch | undefined,
      sample: ReactNode,
    ): ReactElement {
      const name = swatch?.name ?? 'Custom';
      const isSelected = swatch === selectedSwatch;
      return (
        <SpringPressable
          key={name}
          role="radio"
          isRepeatable
          aria-label={`${name} background`}
          aria-checked={isSelected}
          onPress={() => onSelect(swatch)}
          style={[styles.option, { width }]}
        >
          <View
            style={[styles.ring, isSelected && { borderColor: colors.primary }]}
          >
            <View
              style={[
                sharedStyles.center,
                styles.dot,
                {
                  borderColor: colors.outlineStrong,
                  backgroundColor: colors.surfaceVariant,
                },
              ]}
            >
              {sample}
            </View>
          </View>
        </SpringPressable>
      );
    }

    return (
      <View
        role="radiogroup"
        aria-label="Widget background"
        style={styles.options}
      >
        {swatches.map(swatch =>
          renderOption(swatch, renderSample(swatch.background)),
        )}
        {renderOption(undefined, <Icon name="eyedropper-variant" size={20} />)}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 4,
  },
  option: { alignItems: 'center', minWidth: MIN_TOUCH_SIZE },
  ring: {
    padding: 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    borderRadius: DOT_DIAMETER / 2,
    borderWidth: 1,
    overflow: 'hidden',
  },
  appearances: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    transform: [{ rotate: '-45deg' }],
  },
  lightHalf: {
    flex: 1,
    backgroundColor: COLORS_BY_APPEARANCE.light.widgetBackground,
  },
  darkHalf: {
    flex: 1,
    backgroundColor: COLORS_BY_APPEARANCE.dark.widgetBackground,
  },
});
