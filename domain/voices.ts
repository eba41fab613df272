import { LIMITS } from './limits';
import type { VoiceClip } from './tables';

export const VOICE_SLOTS = Array.from(
  { length: LIMITS.voiceSlotCount },
  (_, index) => index + 1
);

/** A shorter take is a double tap, not speech. */
export const MIN_TAKE_DURATION_MS = 700;

/** Returns the lowest empty slot, or undefined when every slot is in use. */
export function findEmptySlot(
  voices: readonly VoiceClip[]
): number | undefined {
  return VOICE_SLOTS.find(slot => !voices.some(voice => voice.slot === slot));
}

/** Returns `voices` in slot order, with `clip` in its slot and within the time limit. */
export function upsertVoice(
  voices: readonly VoiceClip[],
  clip: VoiceClip
): VoiceClip[] {
  const durationMs = Math.min(
    Math.round(clip.durationMs),
    LIMITS.voiceDurationMs
  );
  return [
    ...voices.filter(voice => voice.slot !== clip.slot),
    { ...clip, durationMs },
  ].sort((first, second) => first.slot - second.slot);
}
