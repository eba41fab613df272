import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import { CheckMark } from '@/components/CheckMark';
import type { Article } from '@/content/articles/articles';
import { useAppStore } from '@/contexts/StoreContext';
import { useTranslation } from '@/hooks/useTranslation';

import { selectIsRead } from '../selectors';

export function ReadMark({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  const isRead = useAppStore(state => selectIsRead(state, article.id));
  const setArticleRead = useAppStore(state => state.setArticleRead);
  return (
    <TouchableCard
      role="checkbox"
      aria-checked={isRead}
      tone={isRead ? 'green' : 'neutral'}
      onPress={() => setArticleRead(article.id, !isRead)}
      style={styles.card}
    >
      <CheckMark isChecked={isRead} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{t('reader.readMark')}</AppText>
        {article.isSensitive && (
          <AppText variant="caption" color="onSurfaceVariant">
            {t('reader.sensitiveReadMark')}
          </AppText>
        )}
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
