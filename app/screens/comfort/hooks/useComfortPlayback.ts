import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import purrAsset from '@/assets/audio/purr.m4a';
import { COMFORT_CLIPS } from '@/content/comfort/clips';
import type {
  ComfortClip,
  ComfortMode,
  Cue,
} from '@/content/comfort/ComfortClip';
import { useLanguage } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';

interface PlaybackPosition {
  clip: ComfortClip;
  cueIndex: number;
  /** The cues advance in every state but 'loading'. */
  audioState: 'loading' | 'audible' | 'silent';
}

interface ComfortPlayback {
  /** Null between clips. */
  cue: Cue | null;
  /** True while the cues run without audio. */
  isSilent: boolean;
  hasPlayed: boolean;
  /** Purrs, and starts the next clip unless one is playing. */
  handleStroke: () => void;
  stopPlayback: () => void;
}

/** Plays the clips of `mode` in rotation and tracks the current caption. */
export function useComfortPlayback(mode: ComfortMode): ComfortPlayback {
  const { clipPlayer, haptics } = useServices();
  const clips = COMFORT_CLIPS[useLanguage()][mode];
  const [position, setPosition] = useState<PlaybackPosition | null>(null);
  const [hasPlayed, setHasPlayed] = useState(false);
  // A ref, because one gesture reports several strokes before the next render.
  const isClipActiveRef = useRef(false);
  const playCounts = useRef<Partial<Record<ComfortMode, number>>>({});

  const endClip = useCallback(() => {
    isClipActiveRef.current = false;
    setPosition(null);
  }, []);

  const stopPlayback = useCallback(() => {
    clipPlayer.stop();
    endClip();
  }, [clipPlayer, endClip]);

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  useEffect(() => {
    if (!position || position.audioState === 'loading') return undefined;
    const { clip, cueIndex } = position;
    const nextCue = clip.cues[cueIndex + 1];
    const startMs = clip.cues[cueIndex]?.startMs ?? 0;
    const timer = setTimeout(
      nextCue
        ? () => setPosition({ ...position, cueIndex: cueIndex + 1 })
        : stopPlayback,
      (nextCue?.startMs ?? clip.durationMs) - startMs
    );
    return () => clearTimeout(timer);
  }, [position, stopPlayback]);

  async function playNextClip(): Promise<void> {
    const playCount = playCounts.current[mode] ?? 0;
    const clip = clips[playCount % clips.length];
    if (!clip) return;
    playCounts.current[mode] = playCount + 1;
    isClipActiveRef.current = true;
    setHasPlayed(true);
    setPosition({ clip, cueIndex: 0, audioState: 'loading' });
    const setAudioState = (audioState: PlaybackPosition['audioState']): void =>
      setPosition(current => current && { ...current, audioState });

    const result = await clipPlayer.play({ assetId: clip.assetId }, () =>
      setAudioState('audible')
    );
    if (result === 'ended') endClip();
    else if (result !== 'cancelled') setAudioState('silent');
  }

  return {
    cue: position?.clip.cues[position.cueIndex] ?? null,
    isSilent: position?.audioState === 'silent',
    hasPlayed,
    handleStroke: () => {
      haptics.playImpact();
      clipPlayer.playEffect(purrAsset);
      if (!isClipActiveRef.current) void playNextClip();
    },
    stopPlayback,
  };
}
