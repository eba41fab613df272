import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { useAppTheme } from '@/contexts/ThemeContext';
import { useTranslation } from '@/hooks/useTranslation';

import type { MessageFlow } from '../../messaging/createMessageFlow';
import { ComposedCard } from './ComposedCard';
import { LocatingCard } from './LocatingCard';
import { MessageCard } from './MessageCard';
import { NoRecipientsCard } from './NoRecipientsCard';

interface MessagePanelProps {
  flow: MessageFlow;
  onShare: (text: string) => void;
}

/** Shows the card for the current stage of `flow`. */
export function MessagePanel({
  flow,
  onShare,
}: MessagePanelProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const state = useStore(flow.store);
  switch (state.stage) {
    case 'idle':
      return null;
    case 'loading':
      return (
        <MessageCard
          leading={<ActivityIndicator color={colors.primary} aria-hidden />}
          title={t('statusMessage.loading')}
          onClose={flow.dismiss}
        />
      );
    case 'noContacts':
    case 'unreadable':
      return <NoRecipientsCard flow={flow} {...state} />;
    case 'locating':
      return <LocatingCard flow={flow} {...state} />;
    case 'composed':
      return <ComposedCard flow={flow} message={state} onShare={onShare} />;
  }
}
