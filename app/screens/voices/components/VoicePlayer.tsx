import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { GUTTER } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useWindow } from '@/contexts/WindowContext';
import type { VoiceClip } from '@/domain/tables';
import { useTranslation } from '@/hooks/useTranslation';

import type { PlaybackStatus } from '../hooks/useVoicePlayback';
import { getSlotPicture } from '../slotPictures';
import { PlaybackNotice } from './PlaybackNotice';
import { PlayButton } from './PlayButton';

const BUTTON_HEIGHT_RATIO = 0.37;
const MAX_BUTTON_SIZE = 400;

interface VoicePlayerProps {
  voice: VoiceClip;
  status: PlaybackStatus;
  onPlay: () => void;
  onRerecord: () => void;
}

/** The one large button, with the selected voice's picture and label. */
export function VoicePlayer({
  voice,
  status,
  onPlay,
  onRerecord,
}: VoicePlayerProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindow();
  const picture = getSlotPicture(voice.slot);
  const isPlaying = status === 'playing';
  const size = Math.round(
    Math.min(width - 2 * GUTTER, height * BUTTON_HEIGHT_RATIO, MAX_BUTTON_SIZE)
  );
  return (
    <View style={styles.player}>
      <PlayButton
        label={t('voices.play', { label: voice.label })}
        size={size}
        isPlaying={isPlaying}
        playingIcon={picture.icon}
        onPress={onPlay}
      />
      <View>
        <View style={styles.title}>
          <IconBadge {...picture} size={40} />
          <AppText
            variant="title"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.label}
          >
            {voice.label}
          </AppText>
        </View>
        {(isPlaying || status === 'idle') && (
          <AppText color="onSurfaceVariant" isCentered>
            {t(isPlaying ? 'voices.playing' : 'voices.hint')}
          </AppText>
        )}
      </View>
      <PlaybackNotice status={status}>
        <Button
          label={t('voices.rerecord')}
          icon="microphone"
          variant="surface"
          isSmall
          onPress={onRerecord}
        />
      </PlaybackNotice>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: 14, marginBottom: 6 },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  label: { flexShrink: 1 },
});
