import type { RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useStoreApi } from '@/contexts/StoreContext';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useShareText } from '@/hooks/useShareText';
import { useTranslation } from '@/hooks/useTranslation';
import { selectProgress } from '@/store/selectors';

const IMAGE_SIZE = { width: 1080, height: 1920 };

interface CardSharing {
  isSharing: boolean;
  shareCard: () => Promise<void>;
}

/** Captures and shares the card. After a failure it offers the progress as text. */
export function useShareCard(cardRef: RefObject<View | null>): CardSharing {
  const { t } = useTranslation();
  const { fileSharer, logger, viewCapturer } = useServices();
  const store = useStoreApi();
  const showSnackbar = useShowSnackbar();
  const shareText = useShareText();

  function shareProgressText(): void {
    const { checkedCount, totalCount } = selectProgress(store.getState());
    shareText(t('share.text', { checkedCount, totalCount }));
  }

  const { isRunning, runTask } = useExclusiveTask(async () => {
    if (!cardRef.current) return;
    try {
      await fileSharer.shareImage(
        await viewCapturer.capturePng(cardRef.current, IMAGE_SIZE)
      );
    } catch (error) {
      logger.logError('Capturing or sharing the share card failed', error);
      showSnackbar({
        text: t('share.failed'),
        actions: [{ label: t('share.asText'), onPress: shareProgressText }],
      });
    }
  });

  return { isSharing: isRunning, shareCard: runTask };
}
