import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';

interface AlarmWarningDialogProps {
  onConfirm: () => void;
  onDismiss: () => void;
}

export function AlarmWarningDialog(
  props: AlarmWarningDialogProps
): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('emergencySetup.alarmWarning.title')}
      message={t('emergencySetup.alarmWarning.message')}
      confirmLabel={t('emergencySetup.alarmWarning.confirm')}
      isDestructive
      {...props}
    />
  );
}
