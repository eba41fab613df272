import type { AppLifecycle } from './AppLifecycle';
import type { AudioServices } from './AudioServices';
import type { BackupServices } from './BackupServices';
import type { Clock } from './Clock';
import type { EmergencyServices } from './EmergencyServices';
import type { FileSharer } from './FileSharer';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocaleProvider } from './LocaleProvider';
import type { Logger } from './Logger';
import type { Notifier } from './Notifier';
import type { SystemSettings } from './SystemSettings';
import type { TextSharer } from './TextSharer';
import type { ViewCapturer } from './ViewCapturer';

/** Every device capability that the app uses. An entry point supplies them. */
export interface Services
  extends AudioServices, BackupServices, EmergencyServices {
  appLifecycle: AppLifecycle;
  clock: Clock;
  fileSharer: FileSharer;
  haptics: Haptics;
  localeProvider: LocaleProvider;
  logger: Logger;
  notifier: Notifier;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  textSharer: TextSharer;
  viewCapturer: ViewCapturer;
}
