import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import type { ImportError } from '@/store/slices/backupSlice';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { AppDialog } from '../dialogs/AppDialog';
import { Notice } from '../Notice';

interface ImportErrorDialogProps {
  error: ImportError;
  onClose: () => void;
}

export function ImportErrorDialog({
  error,
  onClose,
}: ImportErrorDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={t(`import.errors.${error}.title`)}
      onDismiss={onClose}
      actions={
        <Button
          label={t('common.close')}
          isSmall
          onPress={onClose}
          style={styles.button}
        />
      }
    >
      <AppText role="alert" color="onSurfaceVariant">
        {t(`import.errors.${error}.message`)}
      </AppText>
      <Notice icon="shield-check" tone="green" text={t('import.unchanged')} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 22 },
});
