import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';

import type { MessageFlow } from '../../messaging/createMessageFlow';
import type { ComposedMessage } from '../../messaging/MessageState';
import { LargeButton } from '../LargeButton';
import { ContactButtons } from './ContactButtons';
import { MessageCard } from './MessageCard';

interface ComposedCardProps {
  flow: MessageFlow;
  message: ComposedMessage;
  onShare: (text: string) => void;
}

export function ComposedCard({
  flow,
  message: { kind, outcome, body, locationProblem, openedPhones },
  onShare,
}: ComposedCardProps): ReactElement {
  const { t } = useTranslation();
  const isOpened = outcome === 'opened';
  return (
    <MessageCard
      leading={
        <IconBadge
          icon={isOpened ? 'message-arrow-right' : 'message-alert'}
          tone={isOpened ? 'primary' : 'error'}
        />
      }
      title={t(
        isOpened
          ? `statusMessage.opened.${kind}`
          : `statusMessage.${outcome}.title`
      )}
      description={t(`statusMessage.${outcome}.description`)}
      onClose={flow.dismiss}
    >
      {locationProblem && (
        <Notice
          icon="map-marker-off"
          tone="accent"
          text={t(`statusMessage.locationProblems.${locationProblem}`)}
        />
      )}
      {outcome === 'failed' && (
        <LargeButton
          label={t('common.retry')}
          icon="refresh"
          onPress={() => flow.reopenComposer()}
        />
      )}
      {outcome !== 'unavailable' && (
        <ContactButtons
          openedPhones={openedPhones}
          onPress={flow.reopenComposer}
        />
      )}
      <LargeButton
        label={t('statusMessage.share')}
        icon="share-variant"
        variant={outcome === 'unavailable' ? 'filled' : 'text'}
        onPress={() => onShare(body)}
      />
      {!isOpened && (
        <Card tone="neutral" style={styles.body}>
          <AppText variant="caption" selectable>
            {body}
          </AppText>
        </Card>
      )}
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  body: { padding: 12, borderRadius: 14 },
});
