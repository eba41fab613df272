import { ARTICLE_DEFINITIONS } from '@/content/articles/catalog';

import { createUsualTables } from './sampleData';
import type { Scenario } from './Scenario';

function createReadScenario(readArticleIds: string[]): Scenario {
  return (_, today) => ({
    ...createUsualTables(today),
    settings: { readArticleIds },
  });
}

export const ARTICLE_SCENARIOS: Record<string, Scenario> = {
  'articles-some-read': createReadScenario(['periods', 'pets', 'earthquake']),
  'articles-all-read': createReadScenario(
    ARTICLE_DEFINITIONS.map(({ id }) => id)
  ),
};
