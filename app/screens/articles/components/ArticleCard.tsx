import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Tag } from '@/components/Tag';
import { CARD_GAP } from '@/constants/layout';
import type { ArticleMatch } from '@/content/articles/searchArticles';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

import { selectIsRead } from '../selectors';

export const ArticleCard = memo(function ArticleCard({
  article,
  excerpt,
}: ArticleMatch): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const isRead = useAppStore(state => selectIsRead(state, article.id));
  const { title, minutes } = article.summary[useLanguage()];
  return (
    <TouchableCard
      testID={`article-card-${article.id}`}
      onPress={() => navigation.navigate('Article', { articleId: article.id })}
      style={[styles.card, isCompact && !isStacked && styles.compactCard]}
    >
      {!isStacked && (
        <IconBadge
          icon={article.icon}
          tone={article.tone}
          size={isCompact ? 32 : 48}
        />
      )}
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {excerpt ? (
          <AppText variant="caption" numberOfLines={4}>
            {excerpt}
          </AppText>
        ) : null}
        <View style={styles.details}>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('articles.minutesAndTopic', {
              minutes,
              topic: t(`articles.topics.${article.topic}`),
            })}
          </AppText>
          {isRead && (
            <Tag label={t('articles.read')} icon="check" tone="green" />
          )}
        </View>
      </View>
      {!isCompact && (
        <Icon name="chevron-right" color={colors.onSurfaceVariant} />
      )}
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 14,
    paddingRight: 10,
    marginTop: CARD_GAP,
  },
  // At 320 dp, a Japanese title of 14 characters fits on one line.
  compactCard: { gap: 8, paddingLeft: 12 },
  text: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});
