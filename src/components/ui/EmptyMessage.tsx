import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SymbolName } from '../../domain/icons/symbols';
import { useIsCompactHeight } from '../../hooks/ui/useViewport';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyMessageProps {
  icon: SymbolName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyMessage({
  icon,
  title,
  message,
  children,
}: EmptyMessageProps): ReactElement {
  const isCompact = useIsCompactHeight();
  return (
    <View style={styles.container}>
      {!isCompact && <Icon name={icon} size={36} color="onSurfaceVariant" />}
      <AppText variant="header" isCentered>
        {title}
      </AppText>
      <AppText variant="note" color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8, padding: 32 },
});
