import { Asset } from 'expo-asset';

import alarmAsset from '@/assets/audio/alarm.wav';
import voiceStandInAsset from '@/assets/audio/hum-1.m4a';
import purrAsset from '@/assets/audio/purr.m4a';

import type { FakeServices } from '../fakes/createFakeServices';

/** A desk's speakers or earphones must not receive the alarm at full gain. */
const ALARM_VOLUME = 0.2;
const PURR_VOLUME = 0.45;

function createAudio(assetId: number, volume = 1): HTMLAudioElement {
  const audio = new Audio(Asset.fromModule(assetId).uri);
  audio.volume = volume;
  return audio;
}

function attachClipOutput({ activityLog, clipPlayer }: FakeServices): void {
  let isStandInReported = false;
  clipPlayer.startOutput = (source, onEnd) => {
    if ('fileName' in source && !isStandInReported) {
      isStandInReported = true;
      activityLog.report({
        title: 'Family voice',
        detail: 'The preview plays humming in place of a recording.',
      });
    }
    const assetId = 'assetId' in source ? source.assetId : voiceStandInAsset;
    const audio = createAudio(assetId, assetId === purrAsset ? PURR_VOLUME : 1);
    let isStopped = false;
    audio.onended = () => onEnd('ended');
    // pause() rejects a pending play().
    audio.play().catch(() => isStopped || onEnd('failed'));
    return () => {
      isStopped = true;
      audio.onended = null;
      audio.pause();
    };
  };
}

function attachAlarmOutput({ alarm, logger }: FakeServices): void {
  const startAlarm = alarm.start.bind(alarm);
  const stopAlarm = alarm.stop.bind(alarm);
  let audio: HTMLAudioElement | undefined;
  alarm.start = async () => {
    const result = await startAlarm();
    if (!alarm.isPlaying) return result;
    audio ??= createAudio(alarmAsset, ALARM_VOLUME);
    audio.loop = true;
    audio.play().catch(error => {
      if (alarm.isPlaying) logger.logError('Playing the alarm failed', error);
    });
    return result;
  };
  alarm.stop = () => {
    audio?.pause();
    return stopAlarm();
  };
}

/** Makes the audio fakes audible through HTMLAudioElement. */
export function attachBrowserAudio(services: FakeServices): void {
  attachClipOutput(services);
  attachAlarmOutput(services);
  services.appLifecycle.subscribe(visibility => {
    if (visibility === 'foreground') return;
    services.clipPlayer.interrupt();
    services.voiceRecorder.interrupt();
  });
}
