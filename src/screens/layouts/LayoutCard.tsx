import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { LayoutPreview } from '../../components/tiles/LayoutPreview';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { sharedStyles } from '../../components/ui/sharedStyles';
import {
  LONG_PRESS_DURATION_MS,
  RADII,
  SPRING_CONFIG,
} from '../../constants/theme';
import type { LayoutRecord } from '../../domain/layouts/layout';
import { resolveWidgetLayout } from '../../domain/widgets/widgetSnapshot';
import { useColors } from '../../hooks/useTheme';
import { useWidgetCount } from '../../hooks/useWidgetCount';
import { formatCount } from '../../utils/text';

export const CARD_HEIGHT = 104;
/** The card's height is fixed, so that the list can scroll to a card that is not mounted. */
const CARD_FONT_SCALE = 1.2;

interface LayoutCardProps {
  record: LayoutRecord;
  width: number;
  isHighlighted: boolean;
  onOpen(layoutId: string): void;
  onOpenMenu(layoutId: string): void;
}

export const LayoutCard = memo(
  ({ record, width, isHighlighted, onOpen, onOpenMenu }: LayoutCardProps) => {
    const colors = useColors();
    const { id, name } = record.layout;
    const widgetCount = useWidgetCount(id);
    const itemSummary = formatCount(record.items.length, 'item');
    const summary =
      widgetCount > 0
        ? `${itemSummary} · ${formatCount(widgetCount, 'widget')}`
        : itemSummary;

    // A new copy slides out from under its source.
    const entrance = useSharedValue(isHighlighted ? 0 : 1);
    useEffect(() => entrance.set(withSpring(1, SPRING_CONFIG)), [entrance]);
    const entranceStyle = useAnimatedStyle(() => ({
      opacity: entrance.get(),
      transform: [{ translateY: (entrance.get() - 1) * (CARD_HEIGHT / 2) }],
    }));
    const highlightStyle = useAnimatedStyle(() => ({
      opacity: withTiming(isHighlighted ? 1 : 0),
    }));

    return (
      <Animated.View
        style={[
          styles.card,
          { width, backgroundColor: colors.surface },
          entranceStyle,
        ]}
      >
        <TouchableRipple
          role="button"
          aria-label={`${name}, ${summary}${isHighlighted ? ', new copy' : ''}`}
          borderless
          delayLongPress={LONG_PRESS_DURATION_MS}
          onPress={() => onOpen(id)}
          onLongPress={() => onOpenMenu(id)}
          style={[styles.button, { borderColor: colors.outline }]}
        >
          <View style={[sharedStyles.row, styles.content]}>
            <LayoutPreview
              layout={resolveWidgetLayout(record)}
              style={styles.preview}
            />
            <View style={sharedStyles.fill}>
              <AppText
                variant="header"
                numberOfLines={2}
                maxFontSizeMultiplier={CARD_FONT_SCALE}
              >
                {name}
              </AppText>
              <AppText
                variant="secondary"
                color="onSurfaceVariant"
                numberOfLines={2}
                maxFontSizeMultiplier={CARD_FONT_SCALE}
              >
                {/* A count never wraps away from its noun. */}
                {summary.replace(/(\d) /g, '$1\u00A0')}
              </AppText>
            </View>
          </View>
        </TouchableRipple>
        <View style={styles.menu}>
          <IconButton
            icon="dots-horizontal"
            label={`Actions for ${name}`}
            isFilled={false}
            onPress={() => onOpenMenu(id)}
          />
        </View>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.highlight,
            { borderColor: colors.primary },
            highlightStyle,
          ]}
        />
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    height: CARD_HEIGHT,
    borderRadius: RADII.card,
  },
  button: { flex: 1, borderRadius: RADII.card, borderWidth: 1 },
  content: { flex: 1, padding: 8, paddingRight: 42 },
  preview: {
    width: '48%',
    maxWidth: 170,
    height: CARD_HEIGHT - 18,
    borderRadius: RADII.card - 8,
  },
  menu: { position: 'absolute', right: 2 },
  highlight: {
    borderRadius: RADII.card,
    borderWidth: 1.5,
    pointerEvents: 'none',
  },
});
