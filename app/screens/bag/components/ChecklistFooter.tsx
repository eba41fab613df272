import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkRow } from '@/components/LinkRow';
import { ListCard } from '@/components/ListCard';
import { CARD_GAP } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';

import { WeightCard } from './WeightCard';

export function ChecklistFooter({
  onAddItem,
}: {
  onAddItem: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.footer}>
      <WeightCard />
      <ListCard>
        <LinkRow
          icon="plus"
          title={t('customItem.addTitle')}
          description={t('customItem.description')}
          onPress={onAddItem}
        />
        <LinkRow
          icon="calendar-clock"
          iconTone="accent"
          title={t('expiry.listTitle')}
          description={t('expiry.listDescription')}
          onPress={() => navigation.navigate('ExpiryList')}
        />
        <LinkRow
          icon="image-outline"
          iconTone="violet"
          title={t('share.title')}
          description={t('share.description')}
          onPress={() => navigation.navigate('ShareCard')}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: CARD_GAP, marginTop: CARD_GAP },
});
