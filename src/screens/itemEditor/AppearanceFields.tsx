import type { ReactElement } from 'react';
import { BackgroundFields } from '../../components/forms/BackgroundFields';
import { ColorDot } from '../../components/forms/ColorDot';
import { PresetPicker } from '../../components/forms/PresetPicker';
import { GlyphText } from '../../components/tiles/GlyphText';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { STYLE_PRESETS } from '../../constants/presets';
import { copyIconColors, haveEqualColors } from '../../domain/icons/presets';
import type { Item } from '../../domain/items/item';
import { isLiveTile } from '../../domain/items/itemKinds';
import { resolveTile } from '../../domain/widgets/tileContent';
import { useColors } from '../../hooks/useTheme';
import type { Picker } from './PickerSheets';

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
  const { onSurface } = useColors();
  const hasSymbol = !isLiveTile(draft.kind);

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
      <BackgroundFields
        background={draft.background}
        types={['solid', 'gradient', 'none']}
        onChange={background => onChange({ background })}
        onPreview={background => onChange({ background })}
        onPickColor={index =>
          onOpenPicker(index === 0 ? 'startColor' : 'endColor')
        }
      />

      <SectionLabel>Preset</SectionLabel>
      <PresetPicker
        presets={STYLE_PRESETS}
        selectedId={
          STYLE_PRESETS.find(preset => haveEqualColors(preset, draft))?.id
        }
        onSelect={preset => onChange(copyIconColors(preset))}
      />
    </>
  );
}
