import type { DonationReport } from '@/content/donations/donationReports';

function createSampleReport(period: string, amountYen: number): DonationReport {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="840" height="1188" font-family="sans-serif" text-anchor="middle">
    <rect width="840" height="1188" fill="#FFFDF7"/>
    <rect x="40" y="40" width="760" height="1108" fill="none" stroke="#9AA5AE" stroke-width="3"/>
    <text x="420" y="200" font-size="72" font-weight="bold">SAMPLE RECEIPT</text>
    <text x="420" y="280" font-size="32">No donation was made</text>
    <text x="420" y="540" font-size="110" font-weight="bold">¥${amountYen.toLocaleString('en-US')}</text>
    <text x="420" y="640" font-size="36">${period}</text>
    <path d="M140 570H700M140 780H700M140 840H700M140 900H480" stroke="#9AA5AE" stroke-width="4"/>
    <circle cx="660" cy="1010" r="70" fill="none" stroke="#C0392B" stroke-width="6"/>
    <text x="660" y="1020" font-size="28" fill="#C0392B">SAMPLE</text>
  </svg>`;
  const uri = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return { period, amountYen, receiptImage: { uri } };
}

export const SAMPLE_DONATION_REPORTS = [
  createSampleReport('2026-01/2026-03', 12_300),
  createSampleReport('2026-04/2026-09', 45_600),
  createSampleReport('2026-10/2026-10', 7_800),
];
