import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';

import { LinkCard } from '@/components/LinkRow';
import { useTranslation } from '@/hooks/useTranslation';

const LINKS = [
  { key: 'messageDial', route: 'MessageDial', icon: 'voicemail' },
  { key: 'afterShaking', route: 'AfterShaking', icon: 'format-list-checks' },
  { key: 'helplines', route: 'Helplines', icon: 'phone-in-talk' },
  { key: 'comfort', route: 'Comfort', icon: 'weather-night' },
  { key: 'setup', route: 'EmergencySetup', icon: 'shield-account' },
] as const;

export const EmergencyLinks = memo(function EmergencyLinks(): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return LINKS.map(({ key, route, icon }) => (
    <LinkCard
      key={key}
      icon={icon}
      title={t(`emergency.links.${key}.title`)}
      description={t(`emergency.links.${key}.description`)}
      onPress={() => navigation.navigate(route)}
    />
  ));
});
