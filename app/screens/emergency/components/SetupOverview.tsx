import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ListCard } from '@/components/ListCard';
import { MascotDisc } from '@/components/mascot/MascotDisc';
import { BandHeader } from '@/components/screen/BandHeader';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { TiltedBand } from '@/components/screen/TiltedBand';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

import { useSetupChecks } from '../hooks/useSetupChecks';
import { SetupRow } from './SetupRow';

interface SetupOverviewProps extends PropsWithChildren {
  footer: ReactNode;
}

/** Lists the checks above `children`. It reads the permissions on each mount, as the light may have prompted. */
export function SetupOverview({
  footer,
  children,
}: SetupOverviewProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const checks = useSetupChecks();
  const readyCount = checks.filter(check => check.isReady).length;
  const isComplete = readyCount === checks.length;
  return (
    <Screen
      header={
        <BandHeader
          title={t('emergencySetup.title')}
          subtitle={t('emergencySetup.progress', {
            readyCount,
            totalCount: checks.length,
          })}
          hasBackButton
          action={null}
        />
      }
      footer={footer}
    >
      <ScrollContent>
        <TiltedBand />
        <Card style={styles.speechCard}>
          {!isStacked && (
            <MascotDisc pose={isComplete ? 'happy' : 'idle'} size={76} />
          )}
          <AppText style={styles.speech}>
            {t(`emergencySetup.${isComplete ? 'complete' : 'pending'}`)}
          </AppText>
        </Card>
        <ListCard>
          {checks.map(check => (
            <SetupRow key={check.icon} {...check} />
          ))}
        </ListCard>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  speechCard: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  speech: { flex: 1 },
});
