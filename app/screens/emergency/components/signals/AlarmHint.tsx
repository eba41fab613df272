import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';

export function AlarmHint({
  isVolumeRaised,
}: {
  isVolumeRaised: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const hint = t(isVolumeRaised ? 'signals.alarmHint' : 'signals.raiseVolume');
  useAnnouncement(hint);
  return (
    <AppText
      role="status"
      variant="captionBold"
      color={isVolumeRaised ? 'onSurfaceVariant' : 'error'}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      isCentered
    >
      {hint}
    </AppText>
  );
}
