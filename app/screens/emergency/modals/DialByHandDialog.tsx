import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { AppDialog } from '@/components/dialogs/AppDialog';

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
      actions={<Button label={t('common.close')} onPress={onDismiss} />}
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
