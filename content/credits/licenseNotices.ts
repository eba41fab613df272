import type { LicenseNotice } from './LicenseNotice';
import { assetNotices, packageNotices } from './licenseNotices.generated.json';

export const PACKAGE_NOTICES: readonly LicenseNotice[] = packageNotices;

export function findLicenseNotice(name: string): LicenseNotice | undefined {
  return [...assetNotices, ...packageNotices].find(
    notice => notice.name === name
  );
}
