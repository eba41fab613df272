import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { LIGHT_SIGNAL_COLORS } from '@/constants/emergency';
import { useServices } from '@/contexts/ServicesContext';

/** Half of the 2 Hz period. */
const PHASE_DURATION_MS = 250;

interface LightSurfaceProps {
  isFlashing: boolean;
  canUseTorch: boolean;
}

/** Fills its parent, and drives the screen and the torch from one timer. */
export function LightSurface({
  isFlashing,
  canUseTorch,
}: LightSurfaceProps): ReactElement {
  const { appLifecycle, logger, torch } = useServices();
  const [isOnPhase, setIsOnPhase] = useState(true);
  const [isForeground, setIsForeground] = useState(true);
  const isOn = isOnPhase || !isFlashing;

  useEffect(
    () =>
      appLifecycle.subscribe(visibility =>
        setIsForeground(visibility === 'foreground')
      ),
    [appLifecycle]
  );
  useEffect(() => {
    if (!isFlashing || !isForeground) return undefined;
    const timer = setInterval(
      () => setIsOnPhase(wasOn => !wasOn),
      PHASE_DURATION_MS
    );
    return () => clearInterval(timer);
  }, [isFlashing, isForeground]);

  // The system closes the camera in the background; a new mount restores the torch.
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {canUseTorch && isForeground && (
        <ErrorBoundary
          fallback={null}
          onError={error =>
            logger.logError('Rendering the torch failed', error)
          }
        >
          <torch.View isOn={isOn} />
        </ErrorBoundary>
      )}
      <View
        testID="light-surface"
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: LIGHT_SIGNAL_COLORS[isOn ? 'on' : 'off'] },
        ]}
      />
    </View>
  );
}
