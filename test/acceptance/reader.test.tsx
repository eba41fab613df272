import { fireEvent, screen, within } from '@testing-library/react-native';

import { getArticleBody } from '@/content/articles/getArticleBody';
import { getPlainText } from '@/content/articles/getPlainText';
import { createProfile } from '@/dev/scenarios/sampleData';
import { readStoredTable } from '@/test/createTestStore';
import { getCard, getTitle, openReader } from '@/test/openArticles';
import {
  advanceTime,
  openTab,
  pressButton,
  pressRole,
  renderApp,
  restartApp,
  typeText,
} from '@/test/renderApp';

const BODY_BOTTOM = 2400;
const VIEWPORT_HEIGHT = 700;

const getReadMark = () =>
  screen.getByRole('checkbox', { name: "I've read this" });

async function scrollReader(viewportBottom) {
  fireEvent(screen.getByTestId('article-body'), 'layout', {
    nativeEvent: { layout: { y: 400, height: BODY_BOTTOM - 400 } },
  });
  fireEvent.scroll(screen.getByTestId('article-content'), {
    nativeEvent: {
      contentOffset: { y: viewportBottom - VIEWPORT_HEIGHT },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    },
  });
  await advanceTime();
}

describe('reader', () => {
  it('check 12: shows the whole bundled body of an article', async () => {
    const { sections } = getArticleBody('toilets', 'en');

    await openReader('toilets');

    const content = screen.getByTestId('article-content');
    for (const line of getPlainText(sections.join('')).split('\n'))
      expect(content).toHaveTextContent(line, { exact: false });
  });

  it('numbers the steps of a list from 1', async () => {
    await openReader('toilets');

    const numbers = screen
      .getAllByText(/^\d$/)
      .map(text => text.props.children);
    expect(numbers.slice(0, 3)).toEqual([1, 2, 3]);
  });

  it('lists the title and publisher of a source', async () => {
    await openReader('toilets');

    expect(screen.getByText('携帯用トイレの備蓄')).toBeOnTheScreen();
    expect(screen.getByText('Kofu City')).toBeOnTheScreen();
  });

  it('labels a source description as not being a title', async () => {
    await openReader('shelter-safety');

    expect(screen.getAllByText(/not the page's title/)[0]).toBeOnTheScreen();
  });

  it('shows the Japanese text when the language is Japanese', async () => {
    await renderApp({ profile: createProfile(), settings: { language: 'ja' } });
    await openTab('よみもの');

    await pressButton(new RegExp(getTitle('toilets', 'ja')));

    expect(screen.getByTestId('article-body')).toHaveTextContent(/携帯トイレ/);
  });
});

describe('read marks', () => {
  it('marks an article when its end scrolls into view, and stores the mark', async () => {
    const services = await openReader('toilets');

    await scrollReader(BODY_BOTTOM);
    await restartApp(services);
    await openTab('Articles');

    expect(within(getCard('toilets')).getByText('Read')).toBeOnTheScreen();
  });

  it('does not mark an article before its end', async () => {
    await openReader('toilets');

    await scrollReader(BODY_BOTTOM - 1);

    expect(getReadMark()).not.toBeChecked();
  });

  it('keeps a cleared mark cleared during further scrolling', async () => {
    await openReader('toilets');
    await scrollReader(BODY_BOTTOM);

    await pressRole('checkbox', "I've read this");
    await scrollReader(BODY_BOTTOM + 100);

    expect(getReadMark()).not.toBeChecked();
  });

  it('does not mark a sensitive article automatically', async () => {
    await openReader('violence-support');

    await scrollReader(BODY_BOTTOM);

    expect(getReadMark()).not.toBeChecked();
  });

  it('keeps the other settings and marks when a mark is set', async () => {
    const services = await openReader('toilets', {
      themeMode: 'dark',
      readArticleIds: ['periods'],
    });

    await pressRole('checkbox', "I've read this");

    expect(readStoredTable(services, 'settings')).toEqual({
      themeMode: 'dark',
      readArticleIds: ['periods', 'toilets'],
    });
  });
});

describe('related items', () => {
  it('checks an item from the reader', async () => {
    const services = await openReader('toilets');

    await pressRole('checkbox', 'Portable toilets');

    expect(readStoredTable(services, 'itemStates')).toEqual([
      expect.objectContaining({ itemId: 'portable-toilets', checked: true }),
    ]);
  });

  it('opens an article from an expanded bag item', async () => {
    await renderApp({ profile: createProfile() });
    await openTab('Bag');
    await typeText('Search my bag', 'portable toilets');
    await pressButton(/^Portable toilets/);

    await pressButton(getTitle('toilets'));

    expect(
      screen.getByRole('heading', { name: getTitle('toilets') })
    ).toBeOnTheScreen();
  });

  it('omits the link to the open article', async () => {
    await openReader('toilets');

    await pressButton(/^Portable toilets/);

    expect(
      screen.queryByRole('button', { name: getTitle('toilets') })
    ).toBeNull();
  });

  it('opens another article from an item in the reader', async () => {
    await openReader('toilets');
    await pressButton(/^Portable toilets/);

    await pressButton(getTitle('sheltering-at-home'));

    expect(
      screen.getByRole('heading', { name: getTitle('sheltering-at-home') })
    ).toBeOnTheScreen();
  });
});
