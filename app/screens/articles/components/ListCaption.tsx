import type { ReactElement } from 'react';

import { SectionTitle } from '@/components/SectionTitle';
import type { ArticleMatch } from '@/content/articles/searchArticles';
import { useAppStore } from '@/contexts/StoreContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';

import { selectIsRead } from '../selectors';

interface ListCaptionProps {
  matches: readonly ArticleMatch[];
  isSearching: boolean;
}

/** The result count during a search, and the reading progress otherwise. */
export function ListCaption({
  matches,
  isSearching,
}: ListCaptionProps): ReactElement {
  const { t } = useTranslation();
  const readCount = useAppStore(
    state =>
      matches.filter(({ article }) => selectIsRead(state, article.id)).length
  );
  const total = matches.length;
  const resultText = isSearching
    ? t('articles.resultCount', { count: total })
    : null;
  useAnnouncement(resultText);
  return (
    <SectionTitle
      title={resultText ?? t('articles.progress', { readCount, total })}
    />
  );
}
