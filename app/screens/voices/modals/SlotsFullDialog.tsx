import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { LIMITS } from '@/domain/limits';

interface SlotsFullDialogProps {
  onEdit: () => void;
  onDismiss: () => void;
}

export function SlotsFullDialog({
  onEdit,
  onDismiss,
}: SlotsFullDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('voices.full.title', { max: LIMITS.voiceSlotCount })}
      message={t('voices.full.message')}
      confirmLabel={t('voices.full.action')}
      onConfirm={() => {
        onDismiss();
        onEdit();
      }}
      onDismiss={onDismiss}
    />
  );
}
