import { AudioModule, RecordingPresets } from 'expo-audio';
import type { AudioRecorder, RecordingOptions } from 'expo-audio';
import { Platform } from 'react-native';

const SILENCE_DBFS = -60;

/** Mono AAC in an .m4a container, which both platforms play. */
export function getRecordingOptions(): RecordingOptions {
  return {
    ...RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    isMeteringEnabled: true,
  };
}

export function createRecorder(): AudioRecorder {
  const options = getRecordingOptions();
  // The native constructor reads the platform's options at the top level.
  const platformOptions = Platform.OS === 'ios' ? options.ios : options.android;
  // eslint-disable-next-line import/namespace -- the rule cannot resolve the members of a native module
  return new AudioModule.AudioRecorder({ ...options, ...platformOptions });
}

/** Maps `meteringDbfs` to the range from 0 to 1. */
export function toInputLevel(meteringDbfs = SILENCE_DBFS): number {
  return Math.min(1, Math.max(0, 1 - meteringDbfs / SILENCE_DBFS));
}
