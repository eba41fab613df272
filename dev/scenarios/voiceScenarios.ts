import { toDate } from '@/domain/dates';
import { LIMITS } from '@/domain/limits';
import { getTableKey } from '@/store/persistence/storageKeys';

import { createSampleAudioBase64 } from '../fakes/audio/sampleAudio';
import type { Scenario } from './Scenario';

const LABELS = {
  en: ['Mum', 'Dad', 'Grandma', 'Grandpa Kentaro-Jose', 'Haru'],
  ja: [
    'ママ',
    'パパ',
    'おばあちゃん',
    'さっぽろにすんでいるけんたろうおじいさん',
    'はる',
  ],
};

function createVoiceScenario(voiceCount: number): Scenario {
  return ({ localeProvider, voiceFileStore }, today) => {
    const isJapanese = localeProvider.getLanguageTags()[0]?.startsWith('ja');
    const voices = LABELS[isJapanese ? 'ja' : 'en']
      .slice(0, voiceCount)
      .map((label, index) => ({
        slot: index + 1,
        label,
        filePath: `sample-${index + 1}.m4a`,
        durationMs: LIMITS.voiceDurationMs,
        createdAt: toDate(today).toISOString(),
      }));
    voiceFileStore.setFiles(
      Object.fromEntries(
        voices.map(voice => [
          voice.filePath,
          createSampleAudioBase64(voice.durationMs),
        ])
      )
    );
    return { voices };
  };
}

/** None sets a profile; combine them, as in `usual,five-voices`. */
export const VOICE_SCENARIOS: Record<string, Scenario> = {
  'three-voices': createVoiceScenario(3),
  'five-voices': createVoiceScenario(LIMITS.voiceSlotCount),
  'voice-files-missing': ({ voiceFileStore }) => {
    voiceFileStore.setFiles({});
    return {};
  },
  'voice-disk-full': ({ voiceFileStore }) => {
    voiceFileStore.remainingWriteCount = 0;
    return {};
  },
  'voices-read-error': ({ storage }) => {
    storage.unreadableKeys.add(getTableKey('voices'));
    return {};
  },
  'microphone-denied': ({ voiceRecorder }) => {
    voiceRecorder.isPermissionGranted = false;
    return {};
  },
  'microphone-silent': ({ voiceRecorder }) => {
    voiceRecorder.peakLevel = 0;
    return {};
  },
  'playback-error': ({ clipPlayer }) => {
    clipPlayer.isFailing = true;
    return {};
  },
};
