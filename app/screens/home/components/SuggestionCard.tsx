import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ItemBadge } from '@/components/items/ItemBadge';
import { useItemActions } from '@/components/items/useItemActions';
import { Tag } from '@/components/Tag';
import type { BagItem } from '@/content/items/bagItems';
import { formatQuantitySummary } from '@/content/items/formatQuantity';
import { useLanguage } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import { selectHousehold } from '@/store/selectors';

import { CardHeading } from './CardHeading';

export function SuggestionCard({ item }: { item: BagItem }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const language = useLanguage();
  const household = useAppStore(selectHousehold);
  const setItemChecked = useAppStore(state => state.setItemChecked);
  const { skipItem } = useItemActions(item);
  const { title, reason } = item.text[language];
  const quantity = formatQuantitySummary(t, item, household, language);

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
      {quantity ? <Tag icon="bag-personal-outline" label={quantity} /> : null}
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
        onPress={skipItem}
        style={styles.skipButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  skipButton: { marginTop: -10, marginBottom: -14 },
});
