import { useEffect } from 'react';

import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useStoreApi } from '@/contexts/StoreContext';
import { useTranslation } from '@/hooks/useTranslation';

export function useRefusedChangeNotice(): void {
  const { t } = useTranslation();
  const store = useStoreApi();
  const showSnackbar = useShowSnackbar();
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.refusedChangeCount > previousState.refusedChangeCount) {
          showSnackbar({ text: t('storage.changeRefused') });
        }
      }),
    [showSnackbar, store, t]
  );
}
