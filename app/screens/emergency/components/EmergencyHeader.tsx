import type { ReactElement, ReactNode } from 'react';

import { BandHeader } from '@/components/screen/BandHeader';

interface EmergencyHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function EmergencyHeader({
  action = null,
  ...texts
}: EmergencyHeaderProps): ReactElement {
  return (
    <BandHeader
      color="emergencyHeader"
      hasBackButton
      action={action}
      {...texts}
    />
  );
}
