import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkCard } from '@/components/LinkRow';
import { useAppStore } from '@/contexts/StoreContext';
import { useTranslation } from '@/hooks/useTranslation';

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasContact = useAppStore(state => state.tables.contacts.length > 0);
  return (
    <>
      {!hasContact && (
        <LinkCard
          icon="shield-account"
          iconTone="green"
          title={t('home.setup.title')}
          description={t('home.setup.description')}
          onPress={() => navigation.navigate('EmergencySetup')}
        />
      )}
      <LinkCard
        icon="weather-night"
        title={t('home.comfort.title')}
        description={t('home.comfort.description')}
        onPress={() => navigation.navigate('Comfort')}
      />
      <LinkCard
        icon="image-outline"
        iconTone="violet"
        title={t('share.title')}
        description={t('share.description')}
        onPress={() => navigation.navigate('ShareCard')}
      />
    </>
  );
}
