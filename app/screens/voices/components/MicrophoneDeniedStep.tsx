import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { useServices } from '@/contexts/ServicesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';

export function MicrophoneDeniedStep({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  useAnnouncement(t('recording.denied.message'));
  return (
    <Screen header={<ScreenHeader title={t('recording.title')} />}>
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState
          title={t('recording.denied.title')}
          message={t('recording.denied.message')}
        >
          <Button
            label={t('common.openSettings')}
            icon="cog-outline"
            onPress={() => systemSettings.open()}
          />
          <Button label={t('common.retry')} variant="text" onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
