import type { ToneName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import type { ArticleAudience, ArticleTopic } from '@/domain/articles';

import type { ItemId } from '../items/catalog';

export interface ArticleDefinition extends ArticleAudience {
  topic: ArticleTopic;
  icon: IconName;
  tone: ToneName;
  /** The 2 to 4 items that the reader shows; each links back to the article. */
  itemIds: readonly ItemId[];
  /** Search terms of both languages, such as synonyms and kana readings. */
  keywords: string;
}

/** Generated from one Markdown file, for the list. */
export interface ArticleSummary {
  title: string;
  minutes: number;
}

/** Generated from one Markdown file, for the reader and for search. */
export interface ArticleBody {
  /** The HTML of the introduction, then of each heading with its content. */
  sections: string[];
  sourceIds: string[];
}
