import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone, ToneName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { CARD_GAP } from '@/constants/layout';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

export interface RowContentProps {
  icon: IconName;
  iconTone?: ToneName | Tone;
  title: string;
  description?: string;
  trailing?: ReactNode;
}

/** An icon badge, a title over a description, and an optional trailing element. */
export function RowContent({
  icon,
  iconTone,
  title,
  description,
  trailing,
}: RowContentProps): ReactElement {
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {!isStacked && (
        <IconBadge icon={icon} tone={iconTone} size={isCompact ? 36 : 44} />
      )}
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {description ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  compactRow: { gap: 8 },
  text: { flex: 1 },
});
