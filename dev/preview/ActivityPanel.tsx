import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';

import type { Activity, ActivityLog } from '../fakes/ActivityLog';

const DURATION_MS = 7000;

/** Shows, in place of a system sheet, what a fake received. It never takes a tap. */
export function ActivityPanel({
  activityLog,
}: {
  activityLog: ActivityLog;
}): ReactElement | null {
  const [activity, setActivity] = useState<Activity | null>(null);
  useEffect(() => activityLog.subscribe(setActivity), [activityLog]);
  useEffect(() => {
    const timer = setTimeout(() => setActivity(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [activity]);

  if (!activity) return null;
  return (
    <View testID="preview-activity" style={styles.panel}>
      <Text style={styles.title}>Preview only · {activity.title}</Text>
      <Text numberOfLines={12} style={styles.detail}>
        {activity.detail}
      </Text>
      {activity.imageUri && (
        <Image source={{ uri: activity.imageUri }} style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 8,
    left: 8,
    right: 8,
    zIndex: 10_000,
    maxWidth: 420,
    padding: 12,
    gap: 4,
    borderRadius: 12,
    backgroundColor: 'black',
    pointerEvents: 'none',
  },
  title: { color: 'gold', fontSize: 12, fontWeight: 'bold' },
  detail: { color: 'white', fontSize: 12 },
  image: { width: 135, height: 240 },
});
