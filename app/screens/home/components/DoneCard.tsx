import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { ExpiryButton } from '@/components/items/ExpiryButton';
import type { BagItem } from '@/content/items/bagItems';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useTranslation } from '@/hooks/useTranslation';
import { selectUncheckedItems } from '@/store/selectors';

import { CardHeading } from './CardHeading';
import { StreakWeek } from './StreakWeek';

/** `item` is undefined when today's item was a custom item that has been deleted. */
export function DoneCard({
  item,
}: {
  item: BagItem | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const language = useLanguage();
  const navigation = useNavigation();
  const nextItem = useAppStore(state => selectUncheckedItems(state)[0]);

  return (
    <Card>
      <CardHeading
        badge={
          <IconBadge
            icon="check-bold"
            tone={{ container: colors.primary, foreground: colors.onPrimary }}
            size={56}
          />
        }
        caption={t('home.doneCaption')}
        title={item?.text[language].title ?? t('home.doneTitle')}
        titleTestID="daily-item-title"
      />
      <StreakWeek />
      <Divider bold />
      {nextItem && (
        <AppText color="onSurfaceVariant">
          {t('home.tomorrow', { item: nextItem.text[language].title })}
        </AppText>
      )}
      <View style={styles.actions}>
        {item?.canExpire && <ExpiryButton item={item} style={styles.action} />}
        <Button
          label={t('common.share')}
          icon="share-variant"
          variant="tonal"
          isSmall
          onPress={() => navigation.navigate('ShareCard')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
