import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** A validation message, placed beside the input that it concerns. */
export function ErrorText({ message }: { message: string }): ReactElement {
  const { colors } = useAppTheme();
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" color={colors.error} size={19} />
      <AppText
        role="alert"
        variant="captionBold"
        color="error"
        style={styles.text}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
