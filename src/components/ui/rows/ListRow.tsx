import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useColors } from '../../../hooks/ui/useTheme';
import { AppText } from '../AppText';
import { HighlightPressable } from '../HighlightPressable';
import { Icon } from '../Icon';
import { sharedStyles } from '../sharedStyles';

export const ROW_ICON_SIDE = 44;

interface ListRowProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a checkbox that shows a plus or a check mark. */
  isAdded?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** One result of a `SearchList`. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  isAdded,
  isDisabled,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const isCheckbox = isAdded !== undefined;
  return (
    <HighlightPressable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={`${title}, ${subtitle}`}
      aria-checked={isAdded}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <View style={sharedStyles.fill}>
        <AppText numberOfLines={1}>{title}</AppText>
        <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
      {trailing}
      {isCheckbox && (
        <View
          style={[
            sharedStyles.center,
            styles.mark,
            {
              backgroundColor: isAdded ? colors.primary : colors.surfaceVariant,
            },
          ]}
        >
          <Icon
            name={isAdded ? 'check' : 'plus'}
            size={20}
            color={isAdded ? 'onPrimary' : 'onSurface'}
          />
        </View>
      )}
    </HighlightPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...sharedStyles.row,
    minHeight: 60,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  mark: { width: 32, height: 32, borderRadius: 16 },
});
