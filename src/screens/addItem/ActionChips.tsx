import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, CONTROL_FONT_SCALE } from '../../components/ui/AppText';
import { HighlightPressable } from '../../components/ui/HighlightPressable';
import { Icon } from '../../components/ui/Icon';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import type { ActionKind } from '../../domain/items/actions';
import { RULES_BY_KIND } from '../../domain/items/itemKinds';
import { useColors } from '../../hooks/ui/useTheme';
import { useViewport } from '../../hooks/ui/useViewport';

/** On a narrower screen, the chips fit in one row only without their icons. */
const MIN_WIDTH_PER_CHIP_WITH_ICON = 93;
/** Keeps a chip that is alone in its row from filling the row. */
const MAX_CHIP_WIDTH = 136;

interface ActionChipsProps {
  kinds: readonly ActionKind[];
  selectedKind?: ActionKind;
  onSelect(kind: ActionKind): void;
  style?: StyleProp<ViewStyle>;
}

export const ActionChips = memo(
  ({ kinds, selectedKind, onSelect, style }: ActionChipsProps) => {
    const colors = useColors();
    const hasIcons =
      useViewport().width >= kinds.length * MIN_WIDTH_PER_CHIP_WITH_ICON;
    return (
      <View style={[styles.chips, style]}>
        {kinds.map(kind => {
          const { name, defaultSymbol } = RULES_BY_KIND[kind];
          const isSelected = kind === selectedKind;
          return (
            <HighlightPressable
              key={kind}
              role={selectedKind ? 'radio' : 'button'}
              aria-label={name}
              aria-checked={selectedKind && isSelected}
              onPress={() => onSelect(kind)}
              style={[
                styles.chip,
                {
                  backgroundColor: colors.surfaceVariant,
                  borderColor:
                    colors[isSelected ? 'primary' : 'surfaceVariant'],
                },
              ]}
            >
              {hasIcons && defaultSymbol && (
                <Icon name={defaultSymbol} size={16} color="primary" />
              )}
              <AppText
                variant="label"
                maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                style={styles.label}
              >
                {name}
              </AppText>
            </HighlightPressable>
          );
        })}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: MAX_CHIP_WIDTH,
    paddingHorizontal: 6,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  label: { fontSize: 13 },
});
