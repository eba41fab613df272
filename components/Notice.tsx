import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useAppTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps extends PropsWithChildren {
  text: string;
  icon?: IconName;
  tone?: ToneName;
}

/** A tinted inline message. `children` are its action buttons. */
export function Notice({
  text,
  icon = 'information-outline',
  tone = 'neutral',
  children,
}: NoticeProps): ReactElement {
  const { container, foreground } = useAppTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: container }]}>
      <View style={styles.row}>
        <Icon name={icon} color={foreground} size={20} />
        <AppText variant="caption" style={[styles.text, { color: foreground }]}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 14, padding: 12, gap: 10 },
  row: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
