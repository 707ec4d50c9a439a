import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { sharedStyles } from '../../components/ui/sharedStyles';
import { Spinner } from '../../components/ui/Spinner';
import { ErrorScreen } from './ErrorScreen';

interface StartupScreenProps {
  hasFailed: boolean;
  onRetry(): void;
}

/** Shown until storage has been read. */
export function StartupScreen({
  hasFailed,
  onRetry,
}: StartupScreenProps): ReactElement {
  if (hasFailed) {
    return (
      <ErrorScreen
        icon="database-alert-outline"
        title="Couldn’t load your layouts"
        message="Nothing was changed or deleted. If this keeps happening, restart your device."
        retryLabel="Retry"
        onRetry={onRetry}
      />
    );
  }
  return (
    <View style={[sharedStyles.fill, sharedStyles.center, sharedStyles.stack]}>
      <AppText variant="display" allowFontScaling={false}>
        Pegboard
      </AppText>
      <Spinner />
    </View>
  );
}
