import type { ParseKeys } from 'i18next';

import { I18N_INSTANCES } from '@/content/i18n';
import { useServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useStoreApi } from '@/contexts/StoreContext';
import { getLanguage } from '@/store/selectors';

type ShowResult = (
  textKey: ParseKeys,
  action?: { labelKey: ParseKeys; onPress: () => void }
) => void;

/**
 * Returns a function that shows a snackbar in the language that is stored when
 * it is called: an import or a deletion replaces the language setting.
 */
export function useShowReplacementResult(): ShowResult {
  const { localeProvider } = useServices();
  const store = useStoreApi();
  const showSnackbar = useShowSnackbar();
  return (textKey, action) => {
    const language = getLanguage(store.getState(), localeProvider);
    const { t } = I18N_INSTANCES[language];
    showSnackbar({
      text: t(textKey),
      actions: action && [
        { label: t(action.labelKey), onPress: action.onPress },
      ],
    });
  };
}
