import { DONATION_REPORTS } from '@/content/donations/donationReports';

import type { BackupServices } from '../../BackupServices';
import type { Logger } from '../../Logger';
import { createDeviceFilePicker } from './createDeviceFilePicker';

export function createDeviceBackupServices(logger: Logger): BackupServices {
  return {
    donationReportSource: { getReports: () => DONATION_REPORTS },
    filePicker: createDeviceFilePicker(logger),
  };
}
