import { useServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';

import { useTranslation } from './useTranslation';

/** Returns a function that opens the share sheet and reports a failure to the user. */
export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { logger, textSharer } = useServices();
  const showSnackbar = useShowSnackbar();
  return text => {
    textSharer.shareText(text).catch(error => {
      logger.logError('TextSharer.shareText failed', error);
      showSnackbar({ text: t('common.shareFailed') });
    });
  };
}
