import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconBadge } from '@/components/IconBadge';
import type { StatusKind } from '@/content/formatStatusMessage';
import { useStoreApi } from '@/contexts/StoreContext';
import { useTranslation } from '@/hooks/useTranslation';

import type { MessageFlow } from '../../messaging/createMessageFlow';
import { LargeButton } from '../LargeButton';
import { MessageCard } from './MessageCard';

interface NoRecipientsCardProps {
  flow: MessageFlow;
  stage: 'noContacts' | 'unreadable';
  kind: StatusKind;
}

export function NoRecipientsCard({
  flow,
  stage,
  kind,
}: NoRecipientsCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appStore = useStoreApi();

  async function retryRead(): Promise<void> {
    await appStore.getState().refreshTables();
    if (navigation.isFocused()) flow.start(kind);
  }

  return (
    <MessageCard
      leading={<IconBadge icon="account-question" tone="accent" />}
      title={t(`statusMessage.${stage}.title`)}
      description={t(`statusMessage.${stage}.description`)}
      onClose={flow.dismiss}
    >
      {stage === 'noContacts' ? (
        <LargeButton
          label={t('contacts.add')}
          icon="account-plus"
          onPress={() => navigation.navigate('Contacts', { isAdding: true })}
        />
      ) : (
        <LargeButton
          label={t('statusMessage.retryRead')}
          icon="refresh"
          onPress={retryRead}
        />
      )}
      <LargeButton
        label={t('statusMessage.chooseRecipient')}
        icon="message-text"
        variant="tonal"
        onPress={() => flow.start(kind, { allowsNoRecipients: true })}
      />
    </MessageCard>
  );
}
