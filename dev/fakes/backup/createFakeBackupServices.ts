import type { BackupServices } from '@/services/BackupServices';

import type { ActivityLog } from '../ActivityLog';

export type FakeBackupServices = BackupServices;

export function createFakeBackupServices(
  _activityLog: ActivityLog
): FakeBackupServices {
  return {};
}
