import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import type { BagItem } from '@/content/items/bagItems';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import type { LocalDate } from '@/domain/dates';
import { getExpiryStatus } from '@/domain/expiry';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsCompact } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

import { Button } from '../Button';
import { Tag } from '../Tag';
import { useItemActions } from './useItemActions';

const APPEARANCE = {
  valid: { icon: 'calendar-check', tone: 'neutral' },
  expiring: { icon: 'flag', tone: 'accent' },
  expired: { icon: 'flag', tone: 'error' },
} as const;

interface ItemExpiryProps {
  item: BagItem;
  expiry: LocalDate;
  hasTestID: boolean;
}

/** The flag below an item's row, and the offer to replace an item that is due. */
export function ItemExpiry({
  item,
  expiry,
  hasTestID,
}: ItemExpiryProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const language = useLanguage();
  const isCompact = useIsCompact();
  const today = useAppStore(state => state.today);
  const { addToShoppingList } = useItemActions(item);
  const status = getExpiryStatus(expiry, today);
  const isCurrentYear = expiry.slice(0, 4) === today.slice(0, 4);
  const date = formatDate(expiry, isCurrentYear ? 'monthDay' : 'yearMonthDay');
  return (
    <View
      style={[
        styles.container,
        isCompact ? styles.underBadge : styles.underTitle,
      ]}
    >
      <Tag
        {...APPEARANCE[status]}
        label={t(`expiry.flags.${status}`, { date })}
        testID={hasTestID ? `${status}-flag-${item.id}` : undefined}
      />
      {status !== 'valid' && (
        <Button
          label={t('item.addToShoppingList')}
          accessibilityHint={item.text[language].title}
          icon="cart-plus"
          variant="text"
          isSmall
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          onPress={addToShoppingList}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -4, paddingBottom: 12 },
  underBadge: { marginLeft: 40 },
  underTitle: { marginLeft: 91 },
  button: { alignSelf: 'flex-start', paddingHorizontal: 2, marginBottom: -12 },
});
