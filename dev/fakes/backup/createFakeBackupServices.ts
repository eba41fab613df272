import { DONATION_REPORTS } from '@/content/donations/donationReports';
import type { BackupServices } from '@/services/BackupServices';

import type { ActivityLog } from '../ActivityLog';
import { FakeFilePicker } from './FakeFilePicker';

export interface FakeBackupServices extends BackupServices {
  filePicker: FakeFilePicker;
}

export function createFakeBackupServices(
  _activityLog: ActivityLog
): FakeBackupServices {
  return {
    donationReportSource: { getReports: () => DONATION_REPORTS },
    filePicker: new FakeFilePicker(),
  };
}
