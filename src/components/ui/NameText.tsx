import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitCopySuffix } from '../../domain/layouts/layoutName';
import { AppText } from './AppText';

interface NameTextProps extends ComponentProps<typeof AppText> {
  numberOfLines: number;
  children: string;
}

/**
 * Text that is truncated before its copy suffix, so that the suffix stays visible. With several
 * lines, `numberOfLines` limits the rest of the name, and the suffix can take one more.
 */
export function NameText({
  children: name,
  role,
  style,
  ...textProps
}: NameTextProps): ReactElement {
  const { baseName, suffix } = splitCopySuffix(name);
  if (suffix === '') {
    return (
      <AppText {...textProps} role={role} style={style}>
        {name}
      </AppText>
    );
  }
  return (
    <View
      accessible={role !== undefined}
      role={role}
      aria-label={role && name}
      style={[
        styles.row,
        textProps.numberOfLines > 1 && styles.wrapping,
        textProps.isCentered && styles.centered,
        style,
      ]}
    >
      <AppText {...textProps} style={styles.baseName}>
        {baseName}
      </AppText>
      <AppText {...textProps} numberOfLines={1} style={styles.suffix}>
        {suffix}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: 5, maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
  baseName: { flexShrink: 1 },
  suffix: { flexShrink: 0 },
});
