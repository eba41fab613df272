import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Tag } from '@/components/Tag';
import { CARD_GAP } from '@/constants/layout';
import type { Article } from '@/content/articles/articles';
import { useLanguage } from '@/contexts/LanguageContext';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

interface ArticleHeadingProps {
  article: Article;
  sourceCount: number;
}

export function ArticleHeading({
  article,
  sourceCount,
}: ArticleHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const { title, minutes } = article.summary[useLanguage()];
  return (
    <Card>
      <View style={styles.row}>
        {!isStacked && (
          <IconBadge icon={article.icon} tone={article.tone} size={56} />
        )}
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.tags}>
        <Tag label={t('articles.minutes', { minutes })} icon="clock-outline" />
        <Tag
          label={t('reader.sourceCount', { count: sourceCount })}
          icon="bank-outline"
          tone="neutral"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  title: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
