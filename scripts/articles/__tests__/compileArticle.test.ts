import { compileArticle } from '../compileArticle';

const compileBody = (body, language = 'en') =>
  compileArticle(`# Title\n\n${body}\n`, language);

it('takes the title from the first line, as plain text', () => {
  const { summary } = compileArticle("# Don't & do\n\nText.[S01]", 'en');

  expect(summary.title).toBe("Don't & do");
});

it('splits the body at each heading', () => {
  const { body } = compileBody(
    'Intro.[S01]\n\n## A\n\n1. **One**\n\n## B\n\n> Two'
  );

  expect(body.sections).toEqual([
    '<p>Intro.</p>',
    '<h2>A</h2><ol><li><strong>One</strong></li></ol>',
    '<h2>B</h2><blockquote><p>Two</p></blockquote>',
  ]);
});

it('removes citation markers and the space before them', () => {
  const { body } = compileBody('One [S01][S06]. Two. [S01] Three.');

  expect(body.sections[0]).toBe('<p>One. Two. Three.</p>');
});

it('lists each cited source once, in register order', () => {
  const { body } = compileBody('One.[S06] Two.[S01][S06]');

  expect(body.sourceIds).toEqual(['S01', 'S06']);
});

it.each([
  ['en', 'one\n**two**[S01]', '<p>one <strong>two</strong></p>'],
  ['ja', '水と\n食料[S01]', '<p>水と食料</p>'],
])('joins a soft line break in %s', (language, markdown, expectedHtml) => {
  expect(compileBody(markdown, language).body.sections[0]).toBe(expectedHtml);
});

it.each([
  ['en', 'word ', 400, 2],
  ['en', 'word ', 600, 3],
  ['ja', '字', 900, 2],
  ['ja', '字', 1400, 3],
])('in %s, reads "%s" × %i in %i minutes', (language, unit, count, minutes) => {
  const { summary } = compileBody(`${unit.repeat(count)}[S01]`, language);

  expect(summary.minutes).toBe(minutes);
});

it.each([
  ['an unknown source id', 'Text.[S999]', 'Unknown source id "S999"'],
  ['a body without citations', 'Text.', 'No citation marker'],
  ['a malformed marker', 'One.[S01] Two.[S01, S06]', 'citation marker in'],
  ['unconverted bold', '**「水」**を備える[S01]', 'Unconverted "**"'],
  ['a link', '[Text](https://example.com)[S01]', 'Unsupported element <a>'],
  ['an image', 'Text.[S01] ![alt](a.png)', 'Unsupported element <img>'],
  ['a second title', 'Text.[S01]\n\n# Again', 'Unsupported element <h1>'],
  ['a missing introduction', '## Heading\n\nText.[S01]', 'opening paragraph'],
])('rejects %s', (_name, markdown, expectedMessage) => {
  expect(() => compileBody(markdown)).toThrow(expectedMessage);
});
