import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ErrorScreen } from '@/app/screens/launch/ErrorScreen';
import { useServices } from '@/contexts/ServicesContext';

function ScreenBoundary({ children }: PropsWithChildren): ReactElement {
  const { logger } = useServices();
  return (
    <ErrorBoundary
      onError={error => logger.logError('Rendering a screen failed', error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <ErrorScreen cause="render" onRetry={resetErrorBoundary} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

/** A navigator's `screenLayout`: confines a render error to its own screen. */
export function renderScreenBoundary({
  children,
}: PropsWithChildren): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
