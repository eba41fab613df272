import type { DonationReport } from '@/content/donations/donationReports';

export interface DonationReportSource {
  getReports(): readonly DonationReport[];
}
