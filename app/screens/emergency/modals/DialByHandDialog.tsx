import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { useTranslation } from '@/hooks/useTranslation';

import { LargeButton } from '../components/LargeButton';

interface DialByHandDialogProps {
  phone: string;
  onDismiss: () => void;
}

export function DialByHandDialog({
  phone,
  onDismiss,
}: DialByHandDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t('emergency.dialByHand.title')}
      actions={
        <LargeButton
          label={t('common.close')}
          variant="tonal"
          onPress={onDismiss}
          style={styles.closeButton}
        />
      }
      onDismiss={onDismiss}
    >
      <AppText variant="title" isCentered selectable>
        {phone}
      </AppText>
      <AppText color="onSurfaceVariant">
        {t('emergency.dialByHand.message')}
      </AppText>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  closeButton: { flex: 1 },
});
