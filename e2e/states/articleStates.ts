import type { ArticleId } from '@/content/articles/catalog';
import { BUNDLED_ITEMS } from '@/content/items/bagItems';

import type { Driver, ScreenState } from './ScreenState';

const openList = ({ clickTestId }: Driver): Promise<void> =>
  clickTestId('tab-articles');

async function searchList(driver: Driver, query: string): Promise<void> {
  await openList(driver);
  await driver.page.getByRole('searchbox').fill(query);
  // The results follow the query in a deferred render.
  await driver.page
    .getByText(driver.t('articles.recommendation.caption'))
    .waitFor({ state: 'hidden' });
}

async function openReader(driver: Driver, articleId: ArticleId): Promise<void> {
  await openList(driver);
  await driver.clickTestId(`article-card-${articleId}`);
  await driver.page.getByText(driver.t('reader.disclaimer')).waitFor();
}

/** Centres the first visible element whose whole text is `text`. */
function scrollToText({ page }: Driver, text: string): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

export const ARTICLE_STATES: ScreenState[] = [
  { name: 'articles', scenario: 'usual', open: openList },
  {
    name: 'articles-some-read',
    scenario: 'articles-some-read',
    open: openList,
  },
  { name: 'articles-all-read', scenario: 'articles-all-read', open: openList },
  {
    name: 'articles-topic',
    scenario: 'articles-some-read',
    open: async driver => {
      await openList(driver);
      await driver.click(driver.t('articles.topics.family'), 'radio');
    },
  },
  {
    name: 'articles-search',
    scenario: 'usual',
    open: driver =>
      searchList(driver, driver.language === 'ja' ? 'トイレ' : 'toilet'),
  },
  {
    name: 'articles-no-match',
    scenario: 'usual',
    open: driver => searchList(driver, 'xylophone'),
  },
  {
    name: 'reader',
    scenario: 'usual',
    open: driver => openReader(driver, 'toilets'),
  },
  {
    name: 'reader-steps',
    scenario: 'usual',
    open: async driver => {
      await openReader(driver, 'toilets');
      await driver.page
        .getByRole('list')
        .nth(1)
        .evaluate(element => element.scrollIntoView({ block: 'center' }));
    },
  },
  {
    name: 'reader-items',
    scenario: 'usual',
    open: async driver => {
      await openReader(driver, 'periods');
      await scrollToText(driver, driver.t('reader.relatedItems'));
    },
  },
  {
    name: 'reader-sources',
    scenario: 'usual',
    open: async driver => {
      await openReader(driver, 'shelter-safety');
      await driver.scrollToEnd();
    },
  },
  {
    name: 'reader-sensitive',
    scenario: 'usual',
    open: async driver => {
      await openReader(driver, 'violence-support');
      await scrollToText(driver, driver.t('reader.readMark'));
    },
  },
  {
    name: 'item-related-articles',
    scenario: 'first-day',
    open: async driver => {
      const item = BUNDLED_ITEMS.find(({ id }) => id === 'portable-toilets')!;
      await driver.clickTestId('tab-bag');
      await driver.click(item.text[driver.language].title);
      await scrollToText(driver, driver.t('relatedArticles.title'));
    },
  },
];
