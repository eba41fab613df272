import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { LIMITS } from '@/domain/limits';
import type { VoiceClip } from '@/domain/tables';
import { findEmptySlot } from '@/domain/voices';
import { useTranslation } from '@/hooks/useTranslation';

import { VoiceEditCard } from './VoiceEditCard';

interface VoiceEditorProps {
  voices: readonly VoiceClip[];
  /** `slot` is undefined when a voice is added while every slot is in use. */
  onRecord: (slot: number | undefined) => void;
}

export function VoiceEditor({
  voices,
  onRecord,
}: VoiceEditorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('voices.slotCount', {
          used: voices.length,
          max: LIMITS.voiceSlotCount,
        })}
      </AppText>
      {voices.map(voice => (
        <VoiceEditCard
          key={voice.slot}
          voice={voice}
          onRerecord={() => onRecord(voice.slot)}
        />
      ))}
      <Button
        label={t('voices.add')}
        icon="microphone-plus"
        onPress={() => onRecord(findEmptySlot(voices))}
      />
    </>
  );
}
