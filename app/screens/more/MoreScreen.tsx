import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Deferred } from '@/components/Deferred';
import { LinkRow } from '@/components/LinkRow';
import { ListCard } from '@/components/ListCard';
import { BandHeader } from '@/components/screen/BandHeader';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { TiltedBand } from '@/components/screen/TiltedBand';
import { SectionTitle } from '@/components/SectionTitle';
import { useTranslation } from '@/hooks/useTranslation';

import { DeleteProfileRow } from './components/DeleteProfileRow';
import { ExportRow } from './components/ExportRow';
import { ImportRow } from './components/ImportRow';

const EMERGENCY_LINKS = [
  {
    key: 'contacts',
    route: 'Contacts',
    icon: 'account-multiple',
    tone: 'teal',
  },
  {
    key: 'setup',
    route: 'EmergencySetup',
    icon: 'shield-account',
    tone: 'green',
  },
  { key: 'voices', route: 'Voices', icon: 'account-voice', tone: 'rose' },
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <BandHeader title={t('tabs.more')} subtitle={t('more.subtitle')} />
      }
    >
      <ScrollContent>
        <TiltedBand />
        <ListCard>
          <LinkRow
            icon="cog"
            title={t('settings.title')}
            description={t('settings.description')}
            onPress={() => navigation.navigate('Settings')}
          />
          <LinkRow
            icon="clipboard-check"
            iconTone="accent"
            title={t('review.title')}
            description={t('review.description')}
            onPress={() => navigation.navigate('Review')}
          />
        </ListCard>
        <SectionTitle title={t('more.emergencySection')} />
        <ListCard>
          {EMERGENCY_LINKS.map(({ key, route, icon, tone }) => (
            <LinkRow
              key={key}
              icon={icon}
              iconTone={tone}
              title={t(`more.${key}.title`)}
              description={t(`more.${key}.description`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </ListCard>
        <Deferred>
          <SectionTitle title={t('more.dataSection')} />
          <ListCard>
            <ExportRow />
            <ImportRow />
            <DeleteProfileRow />
          </ListCard>
          <SectionTitle title={t('more.appSection')} />
          <ListCard>
            <LinkRow
              icon="hand-heart"
              iconTone="rose"
              title={t('donations.title')}
              description={t('donations.description')}
              onPress={() => navigation.navigate('Donations')}
            />
            <LinkRow
              icon="information"
              title={t('about.title')}
              description={t('about.description')}
              onPress={() => navigation.navigate('About')}
            />
          </ListCard>
        </Deferred>
      </ScrollContent>
    </Screen>
  );
}
