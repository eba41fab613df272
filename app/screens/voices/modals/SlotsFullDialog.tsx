import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { LIMITS } from '@/domain/limits';
import { useTranslation } from '@/hooks/useTranslation';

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
