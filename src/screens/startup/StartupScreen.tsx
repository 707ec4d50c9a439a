import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { EmptyMessage } from '../../components/ui/EmptyMessage';
import { sharedStyles } from '../../components/ui/sharedStyles';

interface StartupScreenProps {
  hasFailed: boolean;
  onRetry(): void;
}

/** Shown until storage has been read. */
export function StartupScreen({
  hasFailed,
  onRetry,
}: StartupScreenProps): ReactElement {
  return (
    <View
      style={[
        sharedStyles.fill,
        sharedStyles.center,
        sharedStyles.column,
        sharedStyles.stack,
      ]}
    >
      <AppText variant="display" allowFontScaling={false}>
        Pegboard
      </AppText>
      {hasFailed ? (
        <>
          <EmptyMessage
            icon="database-alert-outline"
            title="Couldn’t load your layouts"
            message="Nothing was changed or deleted. If this keeps happening, restart your device."
          />
          <Button label="Retry" icon="refresh" onPress={onRetry} />
        </>
      ) : (
        <ActivityIndicator aria-label="Loading" />
      )}
    </View>
  );
}
