import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ProgressRing } from '@/components/ProgressRing';
import type { StatusKind } from '@/content/formatStatusMessage';
import { LOCATION_TIMEOUT_MS } from '@/domain/location';
import { useTranslation } from '@/hooks/useTranslation';

import { useNow } from '../../hooks/useNow';
import type { MessageFlow } from '../../messaging/createMessageFlow';
import { LargeButton } from '../LargeButton';
import { MessageCard } from './MessageCard';

const COUNTDOWN_INTERVAL_MS = 200;

interface LocatingCardProps {
  flow: MessageFlow;
  kind: StatusKind;
  startedAtMs: number;
}

function Countdown({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const { t } = useTranslation();
  const elapsedMs = useNow(COUNTDOWN_INTERVAL_MS).getTime() - startedAtMs;
  const remainingMs = Math.max(LOCATION_TIMEOUT_MS - elapsedMs, 0);
  const count = Math.ceil(remainingMs / 1000);
  return (
    <ProgressRing ratio={remainingMs / LOCATION_TIMEOUT_MS} size={56}>
      <AppText
        role="timer"
        aria-label={t('statusMessage.locating.remaining', { count })}
        variant="heading"
        maxFontSizeMultiplier={1.2}
      >
        {count}
      </AppText>
    </ProgressRing>
  );
}

export function LocatingCard({
  flow,
  kind,
  startedAtMs,
}: LocatingCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageCard
      leading={<Countdown startedAtMs={startedAtMs} />}
      title={t('statusMessage.locating.title')}
      description={t(`statusMessage.locating.${kind}`)}
      onClose={flow.dismiss}
    >
      <LargeButton
        label={t('statusMessage.locating.skip')}
        icon="send"
        onPress={flow.skipLocation}
      />
    </MessageCard>
  );
}
