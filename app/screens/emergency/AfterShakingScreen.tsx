import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { TiltedBand } from '@/components/screen/TiltedBand';
import { AFTER_SHAKING_STEPS } from '@/content/afterShakingSteps';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useDeferredSlice } from '@/hooks/useDeferredSlice';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

import { EmergencyHeader } from './components/EmergencyHeader';
import { LargeButton } from './components/LargeButton';
import { StepRow } from './components/StepRow';
import { TsunamiWarning } from './components/TsunamiWarning';

export function AfterShakingScreen(): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const isStacked = useIsStacked();
  const steps = useDeferredSlice(AFTER_SHAKING_STEPS, 4);
  const checkedSteps = useAppStore(state => state.checkedSteps);
  const setCheckedSteps = useAppStore(state => state.setCheckedSteps);

  function resetSteps(): void {
    setCheckedSteps([]);
    showSnackbar({
      text: t('afterShaking.resetDone'),
      actions: [
        {
          label: t('common.undo'),
          onPress: () => setCheckedSteps(checkedSteps),
        },
      ],
    });
  }

  const header = (
    <>
      <EmergencyHeader
        title={t('afterShaking.title')}
        subtitle={t('afterShaking.progress', {
          doneCount: checkedSteps.length,
          totalCount: AFTER_SHAKING_STEPS.length,
        })}
      />
      <TsunamiWarning hasDescription={!isStacked} />
    </>
  );
  return (
    <Screen header={header}>
      <ScrollContent>
        <TiltedBand color="emergencyHeader" />
        {isStacked && (
          <Notice
            icon="tsunami"
            tone="accent"
            text={t('afterShaking.tsunami.description')}
          />
        )}
        <ListCard>
          {steps.map((step, index) => (
            <StepRow key={step} step={step} index={index} />
          ))}
        </ListCard>
        {checkedSteps.length > 0 && (
          <LargeButton
            label={t('afterShaking.reset')}
            icon="restore"
            variant="tonal"
            onPress={resetSteps}
          />
        )}
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {t('afterShaking.source')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
