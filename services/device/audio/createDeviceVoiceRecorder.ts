import { requestRecordingPermissionsAsync } from 'expo-audio';
import type { AudioRecorder, RecordingStatus } from 'expo-audio';

import type { Logger } from '../../Logger';
import type {
  Recording,
  RecordingProgress,
  RecordingResult,
  VoiceRecorder,
} from '../../VoiceRecorder';
import type { AudioSession } from './createAudioSession';
import {
  createRecorder,
  getRecordingOptions,
  toInputLevel,
} from './nativeRecorder';
import { deleteRecordedFile, moveRecordedFile } from './voiceFiles';

const POLL_INTERVAL_MS = 100;
/** The isFinished event can trail the stop; an interruption sends none. */
const MAX_IDLE_POLL_COUNT = 10;
/** iOS reports success after a failed write. A smaller file holds no audio. */
const MIN_FILE_BYTE_COUNT = 1024;

type Status = RecordingResult['status'];

function startRecording(
  session: AudioSession,
  logger: Logger,
  maxDurationMs: number,
  onProgress: (progress: RecordingProgress) => void
): Recording {
  let recorder: AudioRecorder | undefined;
  let subscription: { remove(): void } | undefined;
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  // The native duration reads 0 after the stop, so the last poll supplies it.
  let elapsedMs = 0;
  let idlePollCount = 0;
  let isFinishedEarly = false;
  let isSettled = false;
  let resolveStatus: (status: Status) => void;
  const finalStatus = new Promise<Status>(resolve => {
    resolveStatus = resolve;
  });
  const lease = session.acquire('recording', () => settleStatus('interrupted'));

  function settleStatus(status: Status): void {
    isSettled = true;
    clearInterval(pollTimer);
    resolveStatus(status);
  }

  function failRecording(error: unknown): void {
    logger.logError('Recording failed', error);
    settleStatus('failed');
  }

  function handleStatus(status: RecordingStatus): void {
    if (status.mediaServicesDidReset) return settleStatus('interrupted');
    if (status.hasError) return failRecording(status.error);
    if (status.isFinished) settleStatus('recorded');
  }

  function pollRecorder(activeRecorder: AudioRecorder): void {
    const { isRecording, durationMillis, metering } =
      activeRecorder.getStatus();
    if (!isRecording || !activeRecorder.isRecording) {
      idlePollCount += 1;
      if (idlePollCount >= MAX_IDLE_POLL_COUNT) settleStatus('interrupted');
      return;
    }
    // iOS resumes a recorder by itself after a short interruption.
    if (idlePollCount > 0) return settleStatus('interrupted');
    elapsedMs = Math.min(Math.round(durationMillis), maxDurationMs);
    onProgress({ elapsedMs, level: toInputLevel(metering) });
  }

  async function openRecorder(): Promise<void> {
    await lease?.ready;
    if (isSettled) return;
    recorder = createRecorder();
    subscription = recorder.addListener('recordingStatusUpdate', handleStatus);
    // Without options, iOS reuses the URL of the previous take.
    await recorder.prepareToRecordAsync(getRecordingOptions());
    if (isSettled) return;
    recorder.record({ forDuration: maxDurationMs / 1000 });
    pollTimer = setInterval(pollRecorder, POLL_INTERVAL_MS, recorder);
  }

  /** Releasing the recorder also stops it. */
  async function closeRecorder(status: Status): Promise<RecordingResult> {
    const uri = recorder?.uri;
    subscription?.remove();
    recorder?.release();
    try {
      if (status !== 'recorded') return { status };
      if (!uri) throw new Error('The finished recorder has no uri');
      const fileName = await moveRecordedFile(uri, MIN_FILE_BYTE_COUNT);
      const durationMs = isFinishedEarly ? elapsedMs : maxDurationMs;
      return { status, take: { fileName, durationMs } };
    } finally {
      if (uri) await deleteRecordedFile(uri);
    }
  }

  async function runRecording(): Promise<RecordingResult> {
    if (!lease) return { status: 'blocked' };
    try {
      await openRecorder().catch(failRecording);
      return await closeRecorder(await finalStatus);
    } catch (error) {
      logger.logError('Storing the recording failed', error);
      return { status: 'failed' };
    } finally {
      lease.release();
    }
  }

  return {
    result: runRecording(),
    finish: () => {
      if (isSettled || isFinishedEarly) return;
      if (pollTimer === undefined) return settleStatus('cancelled');
      isFinishedEarly = true;
      recorder?.stop().catch(failRecording);
    },
    cancel: () => settleStatus('cancelled'),
  };
}

export function createDeviceVoiceRecorder(
  session: AudioSession,
  logger: Logger
): VoiceRecorder {
  return {
    requestPermission: async () =>
      (await requestRecordingPermissionsAsync()).granted,
    record: (maxDurationMs, onProgress) =>
      startRecording(session, logger, maxDurationMs, onProgress),
  };
}
