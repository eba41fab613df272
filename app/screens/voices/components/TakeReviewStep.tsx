import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsCompact } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';
import type { Take } from '@/services/VoiceRecorder';

import type { VoiceLabel } from '../hooks/useVoiceLabel';
import { useVoicePlayback } from '../hooks/useVoicePlayback';
import { getSlotPicture } from '../slotPictures';
import { PlaybackNotice } from './PlaybackNotice';
import { PlayButton } from './PlayButton';
import { VoiceLabelField } from './VoiceLabelField';

interface TakeReviewStepProps {
  slot: number;
  take: Take;
  isQuiet: boolean;
  label: VoiceLabel;
  onRetry: () => void;
}

export function TakeReviewStep({
  slot,
  take,
  isQuiet,
  label,
  onRetry,
}: TakeReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const saveVoice = useAppStore(state => state.saveVoice);
  const isCompact = useIsCompact();
  const { status, playFile } = useVoicePlayback();
  useAnnouncement(t('recording.recorded'));
  const { discardDialog, leaveAfterSave } = useDiscardGuard(true, {
    title: t('recording.discard.title'),
    message: t('recording.discard.message'),
  });

  async function keepTake(): Promise<void> {
    if (!label.validateLabel() || !(await saveVoice(slot, label.text, take)))
      return;
    showSnackbar({ text: t('recording.saved', { label: label.text.trim() }) });
    leaveAfterSave();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('recording.title')} />}
      footer={
        <Button label={t('recording.keep')} icon="check" onPress={keepTake} />
      }
    >
      <ScrollContent contentContainerStyle={styles.content}>
        <PlayButton
          label={t('recording.listen')}
          size={isCompact ? 96 : 180}
          isPlaying={status === 'playing'}
          playingIcon={getSlotPicture(slot).icon}
          onPress={() => playFile(take.fileName)}
        />
        <AppText variant={isCompact ? 'subheading' : 'heading'} isCentered>
          {t('recording.recorded')}
        </AppText>
        <Button
          label={t('voices.rerecord')}
          icon="refresh"
          variant="tonal"
          isSmall
          onPress={onRetry}
          style={styles.retryButton}
        />
        <PlaybackNotice status={status} />
        {isQuiet && (
          <Notice text={t('recording.quiet')} icon="volume-low" tone="accent" />
        )}
        <Card>
          <VoiceLabelField label={label} />
        </Card>
      </ScrollContent>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  retryButton: { alignSelf: 'center', paddingHorizontal: 20 },
});
