import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone, ToneName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useTone } from '@/hooks/useTone';

import { Icon } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: ToneName | Tone;
  size?: number;
}

export function IconBadge({
  icon,
  tone = 'primary',
  size = 44,
}: IconBadgeProps): ReactElement {
  const { container, foreground } = useTone(tone);
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: container },
      ]}
    >
      <Icon name={icon} color={foreground} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
