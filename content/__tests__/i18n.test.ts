import { I18N_INSTANCES, resolveLanguage } from '../i18n';
import { en } from '../locales/en';
import { ja } from '../locales/ja';

function listPlaceholders(translation, prefix = '') {
  return Object.entries(translation).flatMap(([key, value]) => {
    if (typeof value !== 'string')
      return listPlaceholders(value, `${prefix}${key}.`);
    if (key.endsWith('_one')) return [];
    return [...new Set(value.match(/{{\w+}}/g))].map(
      placeholder => `${prefix}${key} ${placeholder}`
    );
  });
}

it.each([
  [undefined, ['ja-JP'], 'ja'],
  [undefined, ['ko-KR', 'ja-JP', 'en-US'], 'ja'],
  [undefined, ['fr-FR'], 'en'],
  ['en', ['ja-JP'], 'en'],
])(
  'resolves preference %s and device languages %j to %s',
  (preference, languageTags, expected) => {
    expect(resolveLanguage(preference, languageTags)).toBe(expected);
  }
);

it('passes Japanese no placeholder that English lacks', () => {
  expect(listPlaceholders(en)).toEqual(
    expect.arrayContaining(listPlaceholders(ja))
  );
});

it('resolves a Japanese plural key at count 1', () => {
  expect(I18N_INSTANCES.ja.t('units.set', { count: 1 })).toBe('1セット');
});

it.each(['<b>&', '{{name}}', '$t(common.ok)', '$&'])(
  'interpolates the name %s as plain text',
  name => {
    expect(I18N_INSTANCES.en.t('home.greetings.afternoon', { name })).toBe(
      `Hello, ${name}`
    );
  }
);
