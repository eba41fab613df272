import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone, ToneName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useTone } from '@/hooks/useTone';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: ToneName | Tone;
  testID?: string;
}

/** A small, non-interactive pill. */
export function Tag({
  label,
  icon,
  tone = 'primary',
  testID,
}: TagProps): ReactElement {
  const { container, foreground } = useTone(tone);
  return (
    <View testID={testID} style={[styles.tag, { backgroundColor: container }]}>
      {icon && <Icon name={icon} color={foreground} size={15} />}
      <AppText
        variant="captionBold"
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    borderRadius: 12,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
