import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { useAppStore } from '@/contexts/StoreContext';
import type { VoiceClip } from '@/domain/tables';
import { useTranslation } from '@/hooks/useTranslation';

import { VoiceLabelField } from '../components/VoiceLabelField';
import { useVoiceLabel } from '../hooks/useVoiceLabel';

interface RenameVoiceDialogProps {
  voice: VoiceClip;
  onDismiss: () => void;
}

export function RenameVoiceDialog({
  voice,
  onDismiss,
}: RenameVoiceDialogProps): ReactElement {
  const { t } = useTranslation();
  const renameVoice = useAppStore(state => state.renameVoice);
  const label = useVoiceLabel(voice.label);

  async function saveLabel(): Promise<void> {
    if (label.validateLabel() && (await renameVoice(voice.slot, label.text)))
      onDismiss();
  }

  return (
    <ConfirmDialog
      title={t('voices.rename')}
      confirmLabel={t('common.save')}
      hasInput
      isDirty={label.text !== voice.label}
      onConfirm={saveLabel}
      onDismiss={onDismiss}
    >
      <VoiceLabelField label={label} />
    </ConfirmDialog>
  );
}
