import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import type { SnackbarMessage } from '@/contexts/SnackbarContext';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface MessageSnackbarProps {
  message: SnackbarMessage;
  onDismiss: () => void;
}

export function MessageSnackbar({
  message,
  onDismiss,
}: MessageSnackbarProps): ReactElement {
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={onDismiss}
      accessibilityLiveRegion="none"
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <AppText
          role="status"
          color="inverseOnSurface"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.text}
        >
          {message.text}
        </AppText>
        <View style={styles.row}>
          {message.actions?.map(({ label, onPress }) => (
            <Touchable
              key={label}
              style={styles.action}
              onPress={() => {
                onDismiss();
                onPress();
              }}
            >
              <AppText
                variant="label"
                color="inversePrimary"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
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
    maxWidth: '100%',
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
