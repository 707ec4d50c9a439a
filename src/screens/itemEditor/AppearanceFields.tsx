import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorDot } from '../../components/forms/ColorDot';
import { PresetPicker } from '../../components/forms/PresetPicker';
import { GlyphText } from '../../components/tiles/GlyphText';
import { LabeledSlider } from '../../components/ui/LabeledSlider';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionLabel } from '../../components/ui/SectionLabel';
import {
  SegmentedControl,
  type Segment,
} from '../../components/ui/SegmentedControl';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { ANGLE_RANGE } from '../../constants/limits';
import { STYLE_PRESETS } from '../../constants/presets';
import { ICON_BORDER_COLOR, MIN_TOUCH_SIZE } from '../../constants/theme';
import {
  changeBackgroundType,
  resolveGradient,
} from '../../domain/icons/color';
import { copyIconColors, haveEqualColors } from '../../domain/icons/presets';
import type { Item } from '../../domain/items/item';
import { isLiveTile } from '../../domain/items/itemKinds';
import { resolveTile } from '../../domain/widgets/tileContent';
import { useServices } from '../../hooks/useServices';
import { useColors } from '../../hooks/useTheme';
import type { Background } from '../../types/icon';
import type { Picker } from './PickerSheets';

const BACKGROUND_TYPES: Segment<Background['type']>[] = [
  { value: 'solid', label: 'Solid' },
  { value: 'gradient', label: 'Gradient' },
  { value: 'none', label: 'None' },
];

interface AppearanceFieldsProps {
  draft: Item;
  onChange(changes: Partial<Item>): void;
  onOpenPicker(picker: Picker): void;
}

export function AppearanceFields({
  draft,
  onChange,
  onOpenPicker,
}: AppearanceFieldsProps): ReactElement {
  const { LinearGradient } = useServices();
  const { onSurface } = useColors();
  const { background } = draft;
  const { startColor, endColor } = resolveGradient(background);
  const hasSymbol = !isLiveTile(draft.kind);

  function renderColorButton(
    label: string,
    picker: Picker,
    color: string,
  ): ReactElement {
    return (
      <SpringPressable
        aria-label={label}
        onPress={() => onOpenPicker(picker)}
        style={[sharedStyles.center, styles.colorButton]}
      >
        <ColorDot color={color} diameter={36} />
      </SpringPressable>
    );
  }

  return (
    <>
      <RowGroup>
        {hasSymbol && (
          <Row
            title="Symbol"
            trailing={
              <GlyphText
                glyph={resolveTile(draft)}
                side={40}
                color={onSurface}
              />
            }
            hasChevron
            onPress={() => onOpenPicker('symbol')}
          />
        )}
        <Row
          title={hasSymbol ? 'Symbol color' : 'Text color'}
          trailing={<ColorDot color={draft.symbolColor} />}
          hasChevron
          onPress={() => onOpenPicker('symbolColor')}
        />
      </RowGroup>

      <SectionLabel>Background</SectionLabel>
      <SegmentedControl
        label="Background"
        segments={BACKGROUND_TYPES}
        value={background.type}
        onChange={type =>
          onChange({ background: changeBackgroundType(background, type) })
        }
      />
      {background.type === 'solid' ? (
        <RowGroup>
          <Row
            title="Background color"
            trailing={<ColorDot color={startColor} />}
            hasChevron
            onPress={() => onOpenPicker('startColor')}
          />
        </RowGroup>
      ) : (
        <>
          <View style={sharedStyles.row}>
            {renderColorButton('First color', 'startColor', startColor)}
            <View style={styles.gradientBar}>
              <LinearGradient
                colors={[startColor, endColor]}
                start={{ x: 0, y: 0.5 }}
                end={{ x: 1, y: 0.5 }}
                style={sharedStyles.fill}
              />
            </View>
            {renderColorButton('Second color', 'endColor', endColor)}
          </View>
          <LabeledSlider
            label="Angle"
            unit="°"
            range={ANGLE_RANGE}
            value={background.angle}
            onChange={angle =>
              onChange({ background: { ...background, angle } })
            }
          />
        </>
      )}

      <SectionLabel>Preset</SectionLabel>
      <PresetPicker
        selectedId={
          STYLE_PRESETS.find(preset => haveEqualColors(preset, draft))?.id
        }
        onSelect={preset => onChange(copyIconColors(preset))}
      />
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
