import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ANGLE_RANGE } from '../../constants/limits';
import { ICON_BORDER_COLOR, MIN_TOUCH_SIZE } from '../../constants/theme';
import {
  changeBackgroundType,
  resolveGradient,
} from '../../domain/icons/color';
import { useServices } from '../../hooks/useServices';
import type { Background } from '../../types/icon';
import { LabeledSlider } from '../ui/LabeledSlider';
import { Row } from '../ui/rows/Row';
import { RowGroup } from '../ui/rows/RowGroup';
import { SegmentedControl } from '../ui/SegmentedControl';
import { sharedStyles } from '../ui/sharedStyles';
import { SpringPressable } from '../ui/SpringPressable';
import { ColorDot } from './ColorDot';

const LABEL_BY_TYPE: Record<Background['type'], string> = {
  solid: 'Solid',
  gradient: 'Gradient',
  none: 'None',
};

interface BackgroundFieldsProps {
  background: Background;
  types: readonly Background['type'][];
  onChange(background: Background): void;
  /** Called for each step of a drag on Angle, which ends with one `onChange`. */
  onPreview?(background: Background): void;
  onPickColor(index: 0 | 1): void;
}

/** Returns the label of the color at `index`, which is also the title of its picker. */
export function getBackgroundColorLabel(
  background: Background,
  index: 0 | 1,
): string {
  if (background.type !== 'gradient') {
    return 'Background color';
  }
  return index === 0 ? 'First color' : 'Second color';
}

/** The type of a background, and the colors and angle that this type has. */
export function BackgroundFields({
  background,
  types,
  onChange,
  onPreview,
  onPickColor,
}: BackgroundFieldsProps): ReactElement {
  const { LinearGradient } = useServices();
  const { startColor, endColor } = resolveGradient(background);

  function renderColorButton(index: 0 | 1, color: string): ReactElement {
    return (
      <SpringPressable
        aria-label={getBackgroundColorLabel(background, index)}
        onPress={() => onPickColor(index)}
        style={[sharedStyles.center, styles.colorButton]}
      >
        <ColorDot color={color} diameter={36} />
      </SpringPressable>
    );
  }

  return (
    <>
      <SegmentedControl
        label="Background"
        segments={types.map(value => ({ value, label: LABEL_BY_TYPE[value] }))}
        value={background.type}
        onChange={type => onChange(changeBackgroundType(background, type))}
      />
      {background.type === 'solid' && (
        <RowGroup>
          <Row
            title={getBackgroundColorLabel(background, 0)}
            trailing={<ColorDot color={startColor} />}
            hasChevron
            onPress={() => onPickColor(0)}
          />
        </RowGroup>
      )}
      {background.type === 'gradient' && (
        <>
          <View style={sharedStyles.row}>
            {renderColorButton(0, startColor)}
            <View style={styles.gradientBar}>
              <LinearGradient
                colors={[startColor, endColor]}
                start={{ x: 0, y: 0.5 }}
                end={{ x: 1, y: 0.5 }}
                style={sharedStyles.fill}
              />
            </View>
            {renderColorButton(1, endColor)}
          </View>
          <LabeledSlider
            label="Angle"
            unit="°"
            range={ANGLE_RANGE}
            value={background.angle}
            onChange={angle => onPreview?.({ ...background, angle })}
            onComplete={angle => onChange({ ...background, angle })}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  colorButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginHorizontal: -4,
  },
  gradientBar: {
    flex: 1,
    height: 14,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: ICON_BORDER_COLOR,
    overflow: 'hidden',
  },
});
