import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmergencyButton } from '@/components/EmergencyButton';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { StatusBarInset } from '@/components/screen/StatusBarInset';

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
  return (
    <Screen header={<StatusBarInset />} footer={<EmergencyButton />}>
      <ScrollContent contentContainerStyle={styles.content}>
        <EmptyState
          title={t(`launch.${cause}.title`)}
          message={t(`launch.${cause}.message`)}
        >
          <Button
            label={t('common.retry')}
            icon="refresh"
            onPress={() => onRetry()}
          />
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
