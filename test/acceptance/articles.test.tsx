import { screen } from '@testing-library/react-native';

import { ARTICLE_DEFINITIONS } from '@/content/articles/catalog';
import { getCard, getTitle, openList } from '@/test/openArticles';
import { pressButton, pressRole, typeText } from '@/test/renderApp';

it('shows the read time of an article', async () => {
  await openList();

  expect(getCard('periods')).toHaveTextContent(/[23] min/);
});

it('filters by topic', async () => {
  await openList();

  await pressRole('radio', 'Hazards');

  expect(getCard('tsunami')).toBeOnTheScreen();
  expect(screen.queryByText(getTitle('periods'))).toBeNull();
});

it('searches the article bodies', async () => {
  await openList();

  await typeText('Search articles', ' ABSORBENT ');

  expect(getCard('toilets')).toHaveTextContent(/absorbent/);
  expect(screen.queryByText(getTitle('periods'))).toBeNull();
});

it('offers all articles when nothing matches', async () => {
  await openList();
  await typeText('Search articles', 'xylophone');

  await pressButton('Show all articles');

  expect(getCard('periods')).toBeOnTheScreen();
});

it('offers every topic when the selected one has no match', async () => {
  await openList();
  await pressRole('radio', 'Hazards');
  await typeText('Search articles', 'absorbent');

  await pressButton('Search every topic');

  expect(getCard('toilets')).toBeOnTheScreen();
});

it('opens the recommendation for the household', async () => {
  await openList();

  await pressButton(/Yoru's pick for you/);

  expect(
    screen.getByRole('heading', { name: getTitle('pets') })
  ).toBeOnTheScreen();
});

it('replaces the recommendation once everything is read', async () => {
  await openList({ readArticleIds: ARTICLE_DEFINITIONS.map(({ id }) => id) });

  expect(screen.getByText(/read all my picks/)).toBeOnTheScreen();
});

it('does not count an unknown stored id as read', async () => {
  await openList({ readArticleIds: ['periods', 'removed-article'] });

  expect(screen.getByText('1 of 21 read')).toBeOnTheScreen();
});
