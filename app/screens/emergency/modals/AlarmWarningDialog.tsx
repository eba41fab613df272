import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useTranslation } from '@/hooks/useTranslation';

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
