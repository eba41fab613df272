import type { Services } from '@/services/Services';
import type { PixelSize } from '@/services/ViewCapturer';

import { ActivityLog } from './ActivityLog';
import { createFakeAudioServices } from './audio/createFakeAudioServices';
import type { FakeAudioServices } from './audio/createFakeAudioServices';
import { createFakeBackupServices } from './backup/createFakeBackupServices';
import type { FakeBackupServices } from './backup/createFakeBackupServices';
import { createFakeEmergencyServices } from './emergency/createFakeEmergencyServices';
import type { FakeEmergencyServices } from './emergency/createFakeEmergencyServices';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeNotifier } from './FakeNotifier';
import { FakeStorage, createMemoryBackend } from './FakeStorage';
import type { StorageBackend } from './FakeStorage';

interface CoreFakes {
  activityLog: ActivityLog;
  appLifecycle: FakeAppLifecycle;
  fileSharer: FakeFileSharer;
  haptics: { playCount: number };
  logger: { messages: string[] };
  notifier: FakeNotifier;
  storage: FakeStorage;
  systemSettings: { openCount: number };
  textSharer: { calls: string[] };
  viewCapturer: { calls: PixelSize[] };
}

/** Services, plus the members through which a test inspects and controls them. */
export type FakeServices = CoreFakes &
  FakeAudioServices &
  FakeBackupServices &
  FakeEmergencyServices &
  Services;

export function createFakeServices(
  backend: StorageBackend = createMemoryBackend()
): FakeServices {
  const activityLog = new ActivityLog();
  const services: FakeServices = {
    ...createFakeAudioServices(activityLog, backend),
    ...createFakeBackupServices(activityLog),
    ...createFakeEmergencyServices(activityLog),
    activityLog,
    appLifecycle: new FakeAppLifecycle(),
    clock: { getNow: () => new Date() },
    fileSharer: new FakeFileSharer(activityLog),
    haptics: {
      playCount: 0,
      playImpact: () => (services.haptics.playCount += 1),
      playSuccess: () => (services.haptics.playCount += 1),
    },
    localeProvider: { getLanguageTags: () => ['en-US'] },
    logger: {
      messages: [],
      logError: message => services.logger.messages.push(message),
    },
    notifier: new FakeNotifier(),
    storage: new FakeStorage(backend),
    systemSettings: {
      openCount: 0,
      open: () => {
        services.systemSettings.openCount += 1;
        activityLog.report({
          title: 'System settings',
          detail: "The phone opens the app's settings page.",
        });
      },
    },
    textSharer: {
      calls: [],
      shareText: async text => {
        services.textSharer.calls.push(text);
        activityLog.report({ title: 'Share sheet: text', detail: text });
      },
    },
    viewCapturer: {
      calls: [],
      capturePng: async (_view, size) => {
        services.viewCapturer.calls.push(size);
        return 'file:///cache/capture.png';
      },
    },
  };
  return services;
}
