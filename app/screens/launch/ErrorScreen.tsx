import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RestoreButton } from '@/components/backup/RestoreButton';
import { Button } from '@/components/Button';
import { EmergencyButton } from '@/components/EmergencyButton';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { StatusBarInset } from '@/components/screen/StatusBarInset';
import { useTranslation } from '@/hooks/useTranslation';

import { CallButtons } from './components/CallButtons';

interface ErrorScreenProps {
  cause: 'storage' | 'render';
  onRetry: () => void;
}

export function ErrorScreen({
  cause,
  onRetry,
}: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmergencyRoute = useRoute().name === 'Emergency';
  return (
    <Screen
      header={<StatusBarInset />}
      footer={isEmergencyRoute ? <CallButtons /> : <EmergencyButton />}
    >
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState
          title={t(`launch.${cause}.title`)}
          message={t(
            isEmergencyRoute
              ? 'launch.render.emergencyMessage'
              : `launch.${cause}.message`
          )}
        >
          <Button
            label={t('common.retry')}
            icon="refresh"
            onPress={() => onRetry()}
          />
          {cause === 'storage' && <RestoreButton />}
          {navigation.canGoBack() && (
            <Button
              label={t('common.back')}
              variant="text"
              onPress={() => navigation.goBack()}
            />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
