import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ItemBadge } from '@/components/items/ItemBadge';
import { useItemActions } from '@/components/items/useItemActions';
import { Tag } from '@/components/Tag';
import type { BagItem } from '@/content/items/bagItems';
import { formatQuantity } from '@/content/items/formatQuantity';
import { useLanguage } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useIsCompact } from '@/hooks/useLayoutMode';
import { useThrottledPress } from '@/hooks/useThrottledPress';
import { useTranslation } from '@/hooks/useTranslation';
import { selectHousehold } from '@/store/selectors';

import { CardHeading } from './CardHeading';

export function SuggestionCard({ item }: { item: BagItem }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isCompact = useIsCompact();
  const language = useLanguage();
  const household = useAppStore(selectHousehold);
  const setItemChecked = useAppStore(state => state.setItemChecked);
  const { skipItem } = useItemActions(item);
  const throttlePress = useThrottledPress();
  const { title, reason, guide } = item.text[language];
  const amount = formatQuantity(t, item, household);

  async function checkItem(): Promise<void> {
    if (await setItemChecked(item.id, true)) haptics.playSuccess();
  }

  return (
    <Card>
      <CardHeading
        badge={<ItemBadge item={item} size={56} />}
        caption={t('home.todayCaption')}
        title={title}
        titleTestID="daily-item-title"
      />
      <AppText>{reason || t('home.customReason')}</AppText>
      {amount ? (
        <View style={styles.quantity}>
          <Tag
            icon="bag-personal-outline"
            label={t('item.packAmount', { amount })}
          />
          {!isCompact && (
            <AppText variant="caption" color="onSurfaceVariant">
              {guide}
            </AppText>
          )}
        </View>
      ) : null}
      <Button
        testID="daily-item-button"
        label={t('home.gotIt')}
        icon="check-bold"
        onPress={checkItem}
      />
      <Button
        label={t('item.skip')}
        variant="text"
        isSmall
        onPress={() => throttlePress(skipItem)}
        style={styles.skipButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  quantity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  skipButton: { marginTop: -10, marginBottom: -14 },
});
