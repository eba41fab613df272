import { useNavigation, useRoute } from '@react-navigation/native';
import type { RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { getItemArticles } from '@/content/articles/articles';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

type ArticleRoute = RouteProp<
  Record<string, { articleId?: string } | undefined>
>;

/** Links to the articles that list `itemId`, except the one that is open. */
export function RelatedArticles({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const language = useLanguage();
  const navigation = useNavigation();
  const openArticleId = useRoute<ArticleRoute>().params?.articleId;
  const articles = getItemArticles(itemId).filter(
    ({ id }) => id !== openArticleId
  );
  if (articles.length === 0) return null;

  return (
    <View>
      <AppText variant="captionBold" color="onSurfaceVariant">
        {t('relatedArticles.title')}
      </AppText>
      {articles.map(({ id, summary }) => (
        <Touchable
          key={id}
          onPress={() => navigation.navigate('Article', { articleId: id })}
          style={styles.link}
        >
          <Icon name="book-open-variant" color={colors.primary} size={20} />
          <AppText variant="label" color="primary" style={styles.title}>
            {summary[language].title}
          </AppText>
          <Icon name="chevron-right" color={colors.primary} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 2,
  },
  title: { flex: 1 },
});
