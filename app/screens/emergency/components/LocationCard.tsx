import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useAppTheme } from '@/contexts/ThemeContext';
import { classifyFix, formatAccuracy, formatDegrees } from '@/domain/location';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTranslation } from '@/hooks/useTranslation';

import { useLocationAction } from '../hooks/useLocationAction';
import { useNow } from '../hooks/useNow';
import type {
  LocationState,
  LocationTracker,
} from '../messaging/createLocationTracker';
import { LargeButton } from './LargeButton';

const AGE_CHECK_INTERVAL_MS = 15_000;
const AXES = ['latitude', 'longitude'] as const;

function getStatusKey({
  permission,
  hasWatchFailed,
}: LocationState):
  'searching' | 'failed' | 'undetermined' | 'denied' | 'disabled' {
  if (permission && permission !== 'granted') return permission;
  return hasWatchFailed ? 'failed' : 'searching';
}

/** Shows the coordinates for reading out, or why there are none. */
export function LocationCard({
  tracker,
}: {
  tracker: LocationTracker;
}): ReactElement {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const formatDate = useDateFormatter();
  const state = useStore(tracker.store);
  const location = classifyFix(state.fix, useNow(AGE_CHECK_INTERVAL_MS));
  const action = useLocationAction(state.permission, tracker.requestPermission);
  const title =
    location && !location.isRecent
      ? t('location.lastKnown', {
          time: formatDate(new Date(location.fix.timestampMs), 'time'),
        })
      : t('location.title');
  return (
    <Card tone="neutral" style={styles.card}>
      <View style={styles.titleRow}>
        <Icon
          name={location ? 'map-marker' : 'map-marker-question-outline'}
          color={tones.error.foreground}
          size={20}
        />
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
        {location && (
          <AppText variant="caption" color="onSurfaceVariant">
            {formatAccuracy(location.fix)}
          </AppText>
        )}
      </View>
      {location && (
        <View style={styles.coordinates}>
          {AXES.map(axis => (
            <View key={axis} accessible style={styles.axis}>
              <AppText variant="caption" color="onSurfaceVariant">
                {t(`location.${axis}`)}
              </AppText>
              <AppText variant="heading" selectable>
                {formatDegrees(location.fix[axis])}
              </AppText>
            </View>
          ))}
        </View>
      )}
      <AppText variant="caption" color="onSurfaceVariant">
        {t(location ? 'location.hint' : `location.${getStatusKey(state)}`)}
      </AppText>
      {action && (
        <LargeButton variant="surface" style={styles.action} {...action} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flex: 1 },
  coordinates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  axis: { flexGrow: 1 },
  action: { marginTop: 6, marginBottom: 4 },
});
