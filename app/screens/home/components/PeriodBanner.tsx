import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSelector } from 'reselect';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RowContent } from '@/components/RowContent';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { isSupplyReminderDue } from '@/domain/cycle';
import { useOpenBag } from '@/hooks/useOpenBag';
import { useTranslation } from '@/hooks/useTranslation';
import type { AppState } from '@/store/AppState';

const selectIsReminderDue = createSelector(
  [
    (state: AppState) => state.tables.profile,
    (state: AppState) => state.tables.periods,
    (state: AppState) => state.tables.settings,
    (state: AppState) => state.today,
  ],
  (profile, periods, settings, today) =>
    isSupplyReminderDue({ profile, periods, settings }, today)
);

/** Asks once per cycle whether the bag holds enough pads. */
export function PeriodBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const openShoppingList = useOpenBag('shopping');
  const showSnackbar = useShowSnackbar();
  const isDue = useAppStore(selectIsReminderDue);
  const answerReminder = useAppStore(state => state.answerSupplyReminder);
  if (!isDue) return null;

  async function answerEnough(): Promise<void> {
    if (await answerReminder('enough'))
      showSnackbar({ text: t('periodBanner.enoughMessage') });
  }

  async function answerNeedMore(): Promise<void> {
    if (!(await answerReminder('needMore'))) return;
    showSnackbar({
      text: t('periodBanner.needMoreMessage'),
      actions: [
        { label: t('periodBanner.viewList'), onPress: openShoppingList },
      ],
    });
  }

  return (
    <Card testID="period-banner" tone="rose" style={styles.card}>
      <RowContent
        icon="pad"
        iconTone={{
          container: colors.surface,
          foreground: colors.onPeriodContainer,
        }}
        title={t('periodBanner.title')}
        description={t('periodBanner.description')}
      />
      <View style={styles.actions}>
        <Button
          label={t('periodBanner.enough')}
          icon="check"
          variant="surface"
          isSmall
          onPress={answerEnough}
          style={styles.action}
        />
        <Button
          label={t('periodBanner.needMore')}
          icon="cart-plus"
          variant="surface"
          isSmall
          onPress={answerNeedMore}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
