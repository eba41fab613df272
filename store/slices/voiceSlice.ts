import type { SliceContext } from '../AppState';

export type VoiceSlice = Record<never, never>;

export function createVoiceSlice(_context: SliceContext): VoiceSlice {
  return {};
}
