import { useState, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useServices } from '../hooks/useServices';
import { ErrorScreen } from '../screens/startup/ErrorScreen';
import { AppNavigator } from './AppNavigator';

function RenderErrorScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <ErrorScreen
      icon="alert-circle-outline"
      title="Something went wrong"
      message="Your layouts are safe and your widgets keep working. If this happens again, close Pegboard and reopen it."
      retryLabel="Try again"
      onRetry={resetErrorBoundary}
    />
  );
}

/** Catches a render error in any screen. Try again starts at the layouts list, with the same stores. */
export function NavigatorBoundary(): ReactElement {
  const { logger } = useServices();
  // The link that started the app can be what opened the failing screen.
  const [opensInitialUrl, setOpensInitialUrl] = useState(true);
  return (
    <ErrorBoundary
      FallbackComponent={RenderErrorScreen}
      onError={cause => logger.logError('render', cause)}
      onReset={() => setOpensInitialUrl(false)}
    >
      <AppNavigator opensInitialUrl={opensInitialUrl} />
    </ErrorBoundary>
  );
}
