import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ListRenderItem } from 'react-native';

import { BandHeader } from '@/components/screen/BandHeader';
import { Screen } from '@/components/screen/Screen';
import { useListProps } from '@/components/screen/ScrollContent';
import { TiltedBand } from '@/components/screen/TiltedBand';
import { SearchField } from '@/components/SearchField';
import { CARD_GAP } from '@/constants/layout';
import { ARTICLES } from '@/content/articles/articles';
import { searchArticles } from '@/content/articles/searchArticles';
import type { ArticleMatch } from '@/content/articles/searchArticles';
import { useLanguage } from '@/contexts/LanguageContext';
import { useTranslation } from '@/hooks/useTranslation';

import { ArticleCard } from './components/ArticleCard';
import { ListCaption } from './components/ListCaption';
import { NoMatchState } from './components/NoMatchState';
import { RecommendationCard } from './components/RecommendationCard';
import { RendererPreloader } from './components/RendererPreloader';
import { TopicFilter } from './components/TopicFilter';
import type { TopicSelection } from './components/TopicFilter';

/** The cards that fit below the header on a typical phone. */
const INITIAL_CARD_COUNT = 3;

const renderMatch: ListRenderItem<ArticleMatch> = ({ item }) => (
  <ArticleCard {...item} />
);

export function ArticlesScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const listProps = useListProps();
  const [topic, setTopic] = useState<TopicSelection>('all');
  const [query, setQuery] = useState('');
  const searchText = useDeferredValue(query.trim());
  const listRef = useRef<FlatList<ArticleMatch>>(null);
  useScrollToTop(listRef);

  const matches = useMemo(() => {
    const articles = ARTICLES.filter(
      article => topic === 'all' || article.topic === topic
    );
    return searchArticles(articles, searchText, language);
  }, [language, searchText, topic]);

  return (
    <Screen
      header={
        <BandHeader
          title={t('tabs.articles')}
          subtitle={t('articles.subtitle', { total: ARTICLES.length })}
        />
      }
    >
      <FlatList
        {...listProps}
        ref={listRef}
        initialNumToRender={INITIAL_CARD_COUNT}
        keyboardDismissMode="on-drag"
        data={matches}
        keyExtractor={({ article }) => article.id}
        renderItem={renderMatch}
        ListHeaderComponent={
          <View style={styles.header}>
            <TiltedBand />
            <SearchField
              label={t('articles.search')}
              query={query}
              onChange={setQuery}
            />
            <TopicFilter selectedTopic={topic} onSelect={setTopic} />
            {topic === 'all' && !searchText && <RecommendationCard />}
            {matches.length > 0 && (
              <ListCaption matches={matches} isSearching={searchText !== ''} />
            )}
          </View>
        }
        ListEmptyComponent={
          <NoMatchState
            query={searchText}
            topic={topic}
            onClearQuery={() => setQuery('')}
            onClearTopic={() => setTopic('all')}
          />
        }
      />
      <RendererPreloader />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
});
