import type { ImageSourcePropType } from 'react-native';

export interface DonationReport {
  /** The first and last month of the sales, as `yyyy-MM/yyyy-MM`. */
  period: string;
  amountYen: number;
  receiptImage: ImageSourcePropType;
}

/** One entry per donation made; docs/data.md describes how to add one. */
export const DONATION_REPORTS: readonly DonationReport[] = [];
