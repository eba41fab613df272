import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '@/components/screen/ScrollContent';
import { TiltedBand } from '@/components/screen/TiltedBand';
import type { Article } from '@/content/articles/articles';
import { getArticleBody } from '@/content/articles/getArticleBody';
import { useLanguage } from '@/contexts/LanguageContext';

import { useAutomaticReadMark } from '../hooks/useAutomaticReadMark';
import { useRenderStage } from '../hooks/useRenderStage';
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
  const stage = useRenderStage();
  const isComplete = stage === 'complete';

  return (
    <ScrollContent
      testID="article-content"
      onScroll={isComplete ? handleScroll : undefined}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
    >
      <TiltedBand />
      <ArticleHeading article={article} sourceCount={sourceIds.length} />
      {stage !== 'heading' && (
        <View
          testID="article-body"
          onLayout={handleBodyLayout}
          style={styles.body}
        >
          <ArticleHtml
            sections={
              isComplete ? sections : sections.slice(0, INITIAL_SECTION_COUNT)
            }
          />
        </View>
      )}
      {isComplete && <ArticleFooter article={article} sourceIds={sourceIds} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  body: { gap: 28, paddingTop: 6, paddingBottom: 14, paddingHorizontal: 4 },
});
