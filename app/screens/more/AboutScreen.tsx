import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Deferred } from '@/components/Deferred';
import { LinkRow } from '@/components/LinkRow';
import { ListCard } from '@/components/ListCard';
import { MascotHero } from '@/components/mascot/MascotHero';
import { Notice } from '@/components/Notice';
import { RowContent } from '@/components/RowContent';
import { BandHeader } from '@/components/screen/BandHeader';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { useTranslation } from '@/hooks/useTranslation';
import { version } from '@/package.json';

import { CreditList } from './components/CreditList';
import { PermissionList } from './components/PermissionList';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<BandHeader title={t('about.heading')} hasBackButton />}>
      <ScrollContent>
        <MascotHero
          pose="idle"
          caption={t('about.version', { version })}
          title={t('common.appName')}
          speech={t('about.speech')}
        />
        <Card>
          <RowContent
            icon="shield-lock"
            iconTone="green"
            title={t('about.privacy.title')}
          />
          <AppText>{t('about.privacy.storage')}</AppText>
          <AppText>{t('about.privacy.sharing')}</AppText>
        </Card>
        <Deferred>
          <SectionTitle title={t('about.permissionSection')} />
          <PermissionList />
          <SectionTitle title={t('about.contentSection')} />
          <ListCard>
            <LinkRow
              icon="book-open-variant"
              title={t('about.sources.title')}
              description={t('about.sources.description')}
              onPress={() => navigation.navigate('Sources')}
            />
          </ListCard>
          <Notice
            icon="stethoscope"
            tone="accent"
            text={t('about.notMedical')}
          />
          <SectionTitle title={t('about.creditSection')} />
          <CreditList />
        </Deferred>
      </ScrollContent>
    </Screen>
  );
}
