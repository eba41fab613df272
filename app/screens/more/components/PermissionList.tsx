import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { useTranslation } from '@/hooks/useTranslation';

import { InfoRow } from './InfoRow';

const PERMISSIONS = [
  { key: 'notifications', icon: 'bell', tone: 'primary' },
  { key: 'location', icon: 'map-marker', tone: 'teal' },
  { key: 'camera', icon: 'flashlight', tone: 'accent' },
  { key: 'microphone', icon: 'microphone', tone: 'rose' },
] as const;

export function PermissionList(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {PERMISSIONS.map(({ key, icon, tone }) => (
        <InfoRow
          key={key}
          icon={icon}
          iconTone={tone}
          title={t(`about.permissions.${key}.title`)}
          description={t(`about.permissions.${key}.reason`)}
        />
      ))}
    </ListCard>
  );
}
