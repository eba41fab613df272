import type { ReactElement } from 'react';

import { ItemRow } from '@/components/items/ItemRow';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { SectionTitle } from '@/components/SectionTitle';
import { SourceList } from '@/components/SourceList';
import type { Article } from '@/content/articles/articles';
import { BUNDLED_ITEMS } from '@/content/items/bagItems';
import { useTranslation } from '@/hooks/useTranslation';

import { ReadMark } from './ReadMark';

interface ArticleFooterProps {
  article: Article;
  sourceIds: readonly string[];
}

export function ArticleFooter({
  article,
  sourceIds,
}: ArticleFooterProps): ReactElement {
  const { t } = useTranslation();
  const items = article.itemIds.flatMap(itemId =>
    BUNDLED_ITEMS.filter(({ id }) => id === itemId)
  );
  return (
    <>
      <ReadMark article={article} />
      <SectionTitle title={t('reader.relatedItems')} />
      <ListCard>
        {items.map(item => (
          <ItemRow key={item.id} item={item} isRepeat />
        ))}
      </ListCard>
      <SectionTitle title={t('reader.sources')} />
      <SourceList sourceIds={sourceIds} />
      <Notice text={t('reader.disclaimer')} />
    </>
  );
}
