import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useAppStore } from '@/contexts/StoreContext';
import type { VoiceClip } from '@/domain/tables';
import { useTranslation } from '@/hooks/useTranslation';

interface DeleteVoiceDialogProps {
  voice: VoiceClip;
  onDismiss: () => void;
}

export function DeleteVoiceDialog({
  voice,
  onDismiss,
}: DeleteVoiceDialogProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const deleteVoice = useAppStore(state => state.deleteVoice);

  async function confirmDeletion(): Promise<void> {
    onDismiss();
    if (await deleteVoice(voice.slot))
      showSnackbar({ text: t('voices.delete.done') });
  }

  return (
    <ConfirmDialog
      title={t('voices.delete.title', { label: voice.label })}
      message={t('voices.delete.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={confirmDeletion}
      onDismiss={onDismiss}
    />
  );
}
