import { useState } from 'react';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/LinkRow';
import { ListCard } from '@/components/ListCard';
import { SectionTitle } from '@/components/SectionTitle';
import { useTranslation } from '@/hooks/useTranslation';

import { SetupOverview } from './components/SetupOverview';
import { AlarmControls } from './components/signals/AlarmControls';
import { LightView } from './components/signals/LightView';
import { useSignals } from './hooks/useSignals';
import { AlarmWarningDialog } from './modals/AlarmWarningDialog';

export function EmergencySetupScreen(): ReactElement {
  const { t } = useTranslation();
  const signals = useSignals();
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  function confirmAlarm(): void {
    setIsWarningOpen(false);
    signals.startAlarm();
  }

  if (signals.isLightOn)
    return <LightView signals={signals} canStartAlarm={false} />;
  return (
    <>
      <SetupOverview
        footer={signals.isAlarmOn && <AlarmControls signals={signals} />}
      >
        <SectionTitle title={t('emergencySetup.tryTitle')} />
        <ListCard>
          <LinkRow
            icon="lightbulb-on"
            title={t('emergencySetup.tryLight.title')}
            description={t('emergencySetup.tryLight.description')}
            onPress={signals.startLight}
          />
          <LinkRow
            icon="bullhorn"
            title={t('emergencySetup.tryAlarm.title')}
            description={t('emergencySetup.tryAlarm.description')}
            // While the alarm sounds, the dialog would cover Stop.
            onPress={() => setIsWarningOpen(!signals.isAlarmOn)}
          />
        </ListCard>
      </SetupOverview>
      {isWarningOpen && (
        <AlarmWarningDialog
          onConfirm={confirmAlarm}
          onDismiss={() => setIsWarningOpen(false)}
        />
      )}
    </>
  );
}
