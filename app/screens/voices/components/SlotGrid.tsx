import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Touchable } from '@/components/Touchable';
import { CARD_RADIUS } from '@/constants/layout';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { VoiceClip } from '@/domain/tables';
import { VOICE_SLOTS, findEmptySlot } from '@/domain/voices';
import { useIsCompact, useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

import { getSlotPicture } from '../slotPictures';

const CELL_PADDING = 4;
const CELL_HEIGHT = 130;

interface SlotGridProps {
  voices: readonly VoiceClip[];
  selectedSlot: number;
  onPlay: (voice: VoiceClip) => void;
  /** `slot` is undefined for the extra tile of a full grid. */
  onRecord: (slot: number | undefined) => void;
}

interface VoiceTileProps {
  voice: VoiceClip;
  isSelected: boolean;
  onPress: () => void;
}

interface RecordTileProps {
  slot: number | undefined;
  onPress: () => void;
}

function VoiceTile({
  voice,
  isSelected,
  onPress,
}: VoiceTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isCompact = useIsCompact();
  const picture = getSlotPicture(voice.slot);
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      aria-label={t('voices.playSlot', {
        label: voice.label,
        picture: t(`voices.pictures.${picture.icon}`),
      })}
      onPress={onPress}
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        { borderColor: isSelected ? colors.accent : colors.surface },
      ]}
    >
      <IconBadge {...picture} size={isCompact ? 44 : 68} />
      <AppText
        variant={isCompact ? 'captionBold' : 'label'}
        numberOfLines={2}
        isCentered
      >
        {voice.label}
      </AppText>
    </TouchableCard>
  );
}

function RecordTile({ slot, onPress }: RecordTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label =
    slot === undefined
      ? undefined
      : t('voices.recordSlot', {
          picture: t(`voices.pictures.${getSlotPicture(slot).icon}`),
        });
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, styles.emptyTile, { borderColor: colors.outline }]}
    >
      <Icon name="microphone-plus" color={colors.onSurfaceVariant} size={30} />
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {t('voices.record')}
      </AppText>
    </Touchable>
  );
}

/** Every slot at a fixed position, so that a child finds a voice where it was. */
export function SlotGrid({
  voices,
  selectedSlot,
  onPlay,
  onRecord,
}: SlotGridProps): ReactElement {
  const { t } = useTranslation();
  const width = useIsStacked() ? '50%' : '33.33%';
  const minHeight = useIsCompact() ? undefined : CELL_HEIGHT;
  const isFull = findEmptySlot(voices) === undefined;
  const slots = isFull ? [...VOICE_SLOTS, undefined] : VOICE_SLOTS;
  return (
    <View
      role="radiogroup"
      aria-label={t('voices.slotGroup')}
      style={styles.grid}
    >
      {slots.map((slot, index) => {
        const voice = voices.find(candidate => candidate.slot === slot);
        return (
          <View key={index} style={[styles.cell, { width, minHeight }]}>
            {voice ? (
              <VoiceTile
                voice={voice}
                isSelected={slot === selectedSlot}
                onPress={() => onPlay(voice)}
              />
            ) : (
              <RecordTile slot={slot} onPress={() => onRecord(slot)} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: {
    flexGrow: 1,
    minHeight: 80,
    borderRadius: CARD_RADIUS,
    borderWidth: 3,
    paddingHorizontal: 0,
    paddingVertical: 10,
    alignItems: 'center',
    gap: 6,
  },
  compactTile: { paddingVertical: 4, gap: 2 },
  emptyTile: {
    paddingVertical: 8,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    justifyContent: 'center',
  },
});
