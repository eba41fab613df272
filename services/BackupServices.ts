import type { DonationReportSource } from './DonationReportSource';
import type { FilePicker } from './FilePicker';

export interface BackupServices {
  donationReportSource: DonationReportSource;
  filePicker: FilePicker;
}
