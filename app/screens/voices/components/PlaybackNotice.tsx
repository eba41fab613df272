import type { PropsWithChildren, ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';

import type { PlaybackStatus } from '../hooks/useVoicePlayback';

interface PlaybackNoticeProps extends PropsWithChildren {
  status: PlaybackStatus;
}

/** Explains a `status` other than idle or playing. `children` are the remedy for a bad file. */
export function PlaybackNotice({
  status,
  children,
}: PlaybackNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const messages: Partial<Record<PlaybackStatus, string>> = {
    blocked: t('voices.blocked'),
    missing: t('voices.missing'),
    failed: t('voices.unplayable'),
  };
  const message = messages[status];
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Notice text={message} icon="volume-off" tone="error">
      {status !== 'blocked' && children}
    </Notice>
  );
}
