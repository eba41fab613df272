import type { ReactElement } from 'react';

import { Fab } from '@/components/Fab';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore, useStoreApi } from '@/contexts/StoreContext';
import { useShareText } from '@/hooks/useShareText';
import { useTranslation } from '@/hooks/useTranslation';
import { selectHousehold, selectUncheckedItems } from '@/store/selectors';

import { formatShoppingList } from '../formatShoppingList';

export function ShareListFab(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const store = useStoreApi();
  const shareText = useShareText();
  const isEmpty = useAppStore(
    state => selectUncheckedItems(state).length === 0
  );
  if (isEmpty) return null;

  function shareList(): void {
    const state = store.getState();
    shareText(
      formatShoppingList(
        t,
        selectUncheckedItems(state),
        selectHousehold(state),
        language
      )
    );
  }

  return (
    <Fab icon="share-variant" label={t('shopping.share')} onPress={shareList} />
  );
}
