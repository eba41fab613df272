import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconBadge } from '@/components/IconBadge';
import { useAppStore } from '@/contexts/StoreContext';
import { LIMITS } from '@/domain/limits';
import { VOICE_SLOTS } from '@/domain/voices';
import { useTranslation } from '@/hooks/useTranslation';

import { getSlotPicture } from '../slotPictures';

/** Offers no recording while the table is unreadable: a slot may be in use. */
export function NoVoices({ onRecord }: { onRecord: () => void }): ReactElement {
  const { t } = useTranslation();
  const refreshTables = useAppStore(state => state.refreshTables);
  const isUnreadable = useAppStore(state =>
    state.unreadableTables.includes('voices')
  );

  if (isUnreadable) {
    return (
      <EmptyState
        title={t('voices.unreadable.title')}
        message={t('voices.unreadable.message')}
      >
        <Button
          label={t('common.retry')}
          icon="refresh"
          onPress={refreshTables}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      pose="happy"
      title={t('voices.empty.title')}
      message={t('voices.empty.message', {
        max: LIMITS.voiceSlotCount,
        seconds: LIMITS.voiceDurationMs / 1000,
      })}
    >
      <View style={styles.pictures}>
        {VOICE_SLOTS.map(slot => (
          <IconBadge key={slot} {...getSlotPicture(slot)} size={48} />
        ))}
      </View>
      <Button
        label={t('voices.empty.action')}
        icon="microphone"
        onPress={onRecord}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  pictures: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 8,
    marginBottom: 14,
  },
});
