import { LANGUAGES } from '@/domain/tables';

import { formatNotification } from '../formatNotification';
import { I18N_INSTANCES } from '../i18n';
import { createBagItems } from '../items/bagItems';

const PRIVATE_TERMS =
  /period|pads?\b|sanitary|pregnan|maternal|nursing|formula|contracept|underwear|pant(y|ies)|diaper|bidet|生理|ナプキン|妊娠|母子|授乳|ピル|下着|ショーツ|おりもの|おむつ|ビデ/i;
const ITEMS = createBagItems([
  { id: 'custom-1', name: 'Pregnancy test', category: 'health', quantity: '' },
]);

it.each(LANGUAGES)('mentions nothing private in %s', language => {
  const texts = ['daily', 'expiry', 'review', 'supplies'].flatMap(kind =>
    ITEMS.flatMap(item =>
      Object.values(formatNotification({ kind, items: [item] }, language))
    )
  );
  texts.push(I18N_INSTANCES[language].t('notifications.channel'));

  expect(texts.filter(text => PRIVATE_TERMS.test(text))).toEqual([]);
});

it('names an item that is not private', () => {
  const items = ITEMS.filter(item => item.id === 'whistle');

  expect(formatNotification({ kind: 'daily', items }, 'en').body).toContain(
    'Whistle'
  );
});
