import { files } from './mockFileSystem';

/** The observable state of the mocked expo-audio module. */
export const audioState = {};

export function resetAudioState() {
  Object.assign(audioState, {
    mode: null,
    /** Players and recorders that are not released yet. */
    players: [],
    recorders: [],
    recordedByteCount: 160_000,
    isPlayFailing: false,
    takeCount: 0,
  });
}

class MockSharedObject {
  listeners = new Set();

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(status) {
    this.listeners.forEach(listener => listener(status));
  }
}

class MockPlayer extends MockSharedObject {
  playing = false;
  setActiveForLockScreen = jest.fn();
  remove = jest.fn();

  play() {
    if (audioState.isPlayFailing) throw new Error('Session activation failed');
    this.playing = true;
    this.modeAtPlay = audioState.mode;
    this.emit({ playing: true, isLoaded: true, timeControlStatus: 'playing' });
  }

  pause() {
    this.playing = false;
    this.emit({ playing: false, isLoaded: true, timeControlStatus: 'paused' });
  }

  release() {
    audioState.players = audioState.players.filter(player => player !== this);
  }
}

class MockRecorder extends MockSharedObject {
  isRecording = false;
  metering = -15;

  constructor(options) {
    super();
    this.constructorOptions = options;
    audioState.recorders.push(this);
  }

  async prepareToRecordAsync(options) {
    this.options = options;
    this.modeAtPrepare = audioState.mode;
    audioState.takeCount += 1;
    this.uri = `file:///app%20cache/take-${audioState.takeCount}.m4a`;
    const path = `/app cache/take-${audioState.takeCount}.m4a`;
    files.set(path, 'A'.repeat(audioState.recordedByteCount));
  }

  record({ forDuration }) {
    this.isRecording = true;
    this.startTime = Date.now();
    this.timer = setTimeout(() => this.stop(), forDuration * 1000);
  }

  getStatus() {
    const { isRecording, metering } = this;
    const durationMillis = isRecording ? Date.now() - this.startTime : 0;
    return { isRecording, durationMillis, metering };
  }

  async stop() {
    clearTimeout(this.timer);
    this.isRecording = false;
    this.emit({ isFinished: true, hasError: false, url: this.uri });
  }

  release() {
    clearTimeout(this.timer);
    audioState.recorders = audioState.recorders.filter(other => other !== this);
  }
}

export const AudioModule = { AudioRecorder: MockRecorder };

export const RecordingPresets = {
  HIGH_QUALITY: {
    extension: '.m4a',
    numberOfChannels: 2,
    android: { outputFormat: 'mpeg4' },
    ios: { outputFormat: 'aac ' },
  },
};

export const requestRecordingPermissionsAsync = jest.fn();

export async function setAudioModeAsync(mode) {
  await Promise.resolve();
  audioState.mode = mode;
}

export function createAudioPlayer(source, options) {
  const player = Object.assign(new MockPlayer(), { source, options });
  audioState.players.push(player);
  return player;
}
