import { useDeferredValue } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { TiltedBand } from '@/components/screen/TiltedBand';
import type { Article } from '@/content/articles/articles';
import { getArticleBody } from '@/content/articles/getArticleBody';
import { useLanguage } from '@/contexts/LanguageContext';

import { useAutomaticReadMark } from '../hooks/useAutomaticReadMark';
import { ArticleFooter } from './ArticleFooter';
import { ArticleHeading } from './ArticleHeading';
import { ArticleHtml, ArticleHtmlProvider } from './ArticleHtml';

const SCROLL_EVENT_INTERVAL_MS = 100;

export function ArticleContent({
  article,
}: {
  article: Article;
}): ReactElement {
  const { introduction, sections, sourceIds } = getArticleBody(
    article.id,
    useLanguage()
  );
  const { handleBodyLayout, handleScroll } = useAutomaticReadMark(article);
  // The first render holds only what fits on the screen.
  const isComplete = useDeferredValue(true, false);
  const visibleSections = isComplete ? sections : sections.slice(0, 1);

  return (
    <ArticleHtmlProvider>
      <ScrollContent
        testID="article-content"
        onScroll={isComplete ? handleScroll : undefined}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      >
        <TiltedBand />
        <Card>
          <ArticleHeading article={article} sourceCount={sourceIds.length} />
          <ArticleHtml html={introduction} />
        </Card>
        <View
          testID="article-body"
          onLayout={handleBodyLayout}
          style={styles.body}
        >
          {visibleSections.map(html => (
            <ArticleHtml key={html} html={html} />
          ))}
        </View>
        {isComplete && (
          <ArticleFooter article={article} sourceIds={sourceIds} />
        )}
      </ScrollContent>
    </ArticleHtmlProvider>
  );
}

const styles = StyleSheet.create({
  body: { gap: 28, paddingVertical: 14, paddingHorizontal: 4 },
});
