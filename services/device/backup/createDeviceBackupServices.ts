import type { BackupServices } from '../../BackupServices';
import type { Logger } from '../../Logger';

export function createDeviceBackupServices(_logger: Logger): BackupServices {
  return {};
}
