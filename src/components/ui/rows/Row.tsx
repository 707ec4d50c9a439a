import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../../constants/theme';
import type { SymbolName } from '../../../domain/icons/symbols';
import { AppText } from '../AppText';
import { HighlightPressable } from '../HighlightPressable';
import { Icon } from '../Icon';
import { sharedStyles } from '../sharedStyles';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: SymbolName;
  iconColor?: ColorToken;
  isDestructive?: boolean;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

/** One row of a `RowGroup`. */
export function Row({
  title,
  subtitle,
  icon,
  iconColor,
  isDestructive,
  trailing,
  hasChevron,
  isDisabled,
  onPress,
}: RowProps): ReactElement {
  const color = isDestructive ? 'error' : 'onSurface';
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor ?? color} />}
      <View style={sharedStyles.fill}>
        <AppText color={color}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="onSurfaceVariant" />}
    </>
  );
  return onPress ? (
    <HighlightPressable
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </HighlightPressable>
  ) : (
    <View style={[styles.row, !trailing && styles.textOnly]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...sharedStyles.row,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  // The icon stays beside the title of a long text.
  textOnly: { alignItems: 'flex-start', paddingVertical: 12 },
});
