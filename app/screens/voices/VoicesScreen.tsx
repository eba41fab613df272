import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import type { VoiceClip } from '@/domain/tables';
import { findEmptySlot } from '@/domain/voices';
import { useTranslation } from '@/hooks/useTranslation';

import { NoVoices } from './components/NoVoices';
import { SlotGrid } from './components/SlotGrid';
import { VoiceEditor } from './components/VoiceEditor';
import { VoicePlayer } from './components/VoicePlayer';
import { useVoicePlayback } from './hooks/useVoicePlayback';
import { SlotsFullDialog } from './modals/SlotsFullDialog';

export function VoicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const voices = useAppStore(state => state.tables.voices);
  const { status, playFile, stopPlayback } = useVoicePlayback();
  const [selectedSlot, setSelectedSlot] = useState<number | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [isFullDialogOpen, setIsFullDialogOpen] = useState(false);
  const selectedVoice =
    voices.find(voice => voice.slot === selectedSlot) ?? voices[0];
  // Deleting the last voice ends editing.
  if (isEditing && !selectedVoice) setIsEditing(false);

  function playVoice(voice: VoiceClip): void {
    haptics.playImpact();
    setSelectedSlot(voice.slot);
    void playFile(voice.filePath);
  }

  function recordSlot(slot: number | undefined): void {
    if (slot === undefined) return setIsFullDialogOpen(true);
    setSelectedSlot(slot);
    navigation.navigate('RecordVoice', { slot });
  }

  function changeEditing(nextIsEditing: boolean): void {
    stopPlayback();
    setIsEditing(nextIsEditing);
  }

  const editButton = selectedVoice && (
    <Button
      label={t(isEditing ? 'common.done' : 'common.edit')}
      variant="text"
      isSmall
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      onPress={() => changeEditing(!isEditing)}
      style={styles.editButton}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('voices.title')} action={editButton} />}
    >
      <ScrollContent
        key={String(isEditing)}
        contentContainerStyle={!isEditing && styles.centered}
      >
        {!selectedVoice && (
          <NoVoices onRecord={() => recordSlot(findEmptySlot(voices))} />
        )}
        {isEditing && <VoiceEditor voices={voices} onRecord={recordSlot} />}
        {selectedVoice && !isEditing && (
          <>
            <VoicePlayer
              voice={selectedVoice}
              status={status}
              onPlay={() => playVoice(selectedVoice)}
              onRerecord={() => recordSlot(selectedVoice.slot)}
            />
            <SlotGrid
              voices={voices}
              selectedSlot={selectedVoice.slot}
              onPlay={playVoice}
              onRecord={recordSlot}
            />
          </>
        )}
      </ScrollContent>
      {isFullDialogOpen && (
        <SlotsFullDialog
          onEdit={() => changeEditing(true)}
          onDismiss={() => setIsFullDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  editButton: { marginRight: -12 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
