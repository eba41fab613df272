import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAppStore, useStoreApi } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGutter } from '@/hooks/useGutter';
import { useTranslation } from '@/hooks/useTranslation';
import type { AppState } from '@/store/AppState';

import { AppText } from '../AppText';
import { Button } from '../Button';

type StorageProblem = 'readFailed' | 'writeFailed' | 'corrupt';

function selectStorageProblem(state: AppState): StorageProblem | null {
  if (state.hasWriteError) return 'writeFailed';
  // An unreadable profile has a screen of its own.
  if (state.unreadableTables.includes('profile')) return null;
  if (state.unreadableTables.length > 0) return 'readFailed';
  return state.hasCorruptData ? 'corrupt' : null;
}

export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const gutter = useGutter();
  const store = useStoreApi();
  const problem = useAppStore(selectStorageProblem);
  const message = problem && t(`storage.${problem}`);
  useAnnouncement(useIsFocused() ? message : null);
  if (!problem) return null;

  const { dismissCorruptNotice, refreshTables } = store.getState();
  const isCorrupt = problem === 'corrupt';
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.accentContainer, paddingHorizontal: gutter },
      ]}
    >
      <AppText
        role="alert"
        variant="caption"
        color="onAccentContainer"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.text}
      >
        {message}
      </AppText>
      <Button
        label={t(isCorrupt ? 'common.ok' : 'common.retry')}
        variant="surface"
        isSmall
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        onPress={isCorrupt ? dismissCorruptNotice : refreshTables}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
