import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import {
  useShowSnackbar,
  useSnackbarMessage,
} from '@/contexts/SnackbarContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Shows the current snackbar message while its screen is focused. */
export function SnackbarHost(): ReactElement | null {
  const showSnackbar = useShowSnackbar();
  const currentMessage = useSnackbarMessage();
  const message = useIsFocused() ? currentMessage : null;
  useAnnouncement(message?.text);

  // Paper's own timer does not restart when one message replaces another.
  useEffect(() => {
    if (!message) return undefined;
    const durationMs = message.actions?.length
      ? ACTION_DURATION_MS
      : DURATION_MS;
    const timer = setTimeout(() => showSnackbar(null), durationMs);
    return () => clearTimeout(timer);
  }, [message, showSnackbar]);

  if (!message) return null;
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={() => showSnackbar(null)}
      accessibilityLiveRegion="none"
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <AppText role="status" color="inverseOnSurface" style={styles.text}>
          {message.text}
        </AppText>
        <View style={styles.row}>
          {message.actions?.map(({ label, onPress }) => (
            <Touchable
              key={label}
              style={styles.action}
              onPress={() => {
                showSnackbar(null);
                onPress();
              }}
            >
              <AppText variant="label" color="inversePrimary">
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  snackbar: { margin: 0, borderRadius: 14 },
  content: { marginVertical: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: 16,
  },
  text: { flexGrow: 1, flexBasis: 120, paddingVertical: 12 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
