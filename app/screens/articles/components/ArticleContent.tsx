import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '@/components/screen/ScrollContent';
import { TiltedBand } from '@/components/screen/TiltedBand';
import type { Article } from '@/content/articles/articles';
import { getArticleBody } from '@/content/articles/getArticleBody';
import { useLanguage } from '@/contexts/LanguageContext';
import { useDeferredSlice } from '@/hooks/useDeferredSlice';

import { useAutomaticReadMark } from '../hooks/useAutomaticReadMark';
import { ArticleFooter } from './ArticleFooter';
import { ArticleHeading } from './ArticleHeading';
import { ArticleHtml } from './ArticleHtml';

const SCROLL_EVENT_INTERVAL_MS = 100;
/** The sections that fill the first screen of a phone. */
const INITIAL_SECTION_COUNT = 2;

export function ArticleContent({
  article,
}: {
  article: Article;
}): ReactElement {
  const { sections, sourceIds } = getArticleBody(article.id, useLanguage());
  const { handleBodyLayout, handleScroll } = useAutomaticReadMark(article);
  const mountedSections = useDeferredSlice(sections, INITIAL_SECTION_COUNT);
  const isComplete = mountedSections.length === sections.length;

  return (
    <ScrollContent
      testID="article-content"
      onScroll={isComplete ? handleScroll : undefined}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
    >
      <TiltedBand />
      <ArticleHeading article={article} sourceCount={sourceIds.length} />
      <View
        testID="article-body"
        onLayout={handleBodyLayout}
        style={styles.body}
      >
        <ArticleHtml sections={mountedSections} />
      </View>
      {isComplete && <ArticleFooter article={article} sourceIds={sourceIds} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  body: { gap: 28, paddingTop: 6, paddingBottom: 14, paddingHorizontal: 4 },
});
