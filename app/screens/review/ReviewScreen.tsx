import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { BandHeader } from '@/components/screen/BandHeader';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { TiltedBand } from '@/components/screen/TiltedBand';
import { useServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useStoreApi } from '@/contexts/StoreContext';
import { getReviewDate } from '@/domain/review';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useDeferredSlice } from '@/hooks/useDeferredSlice';
import { useTranslation } from '@/hooks/useTranslation';

import { ReviewStep } from './components/ReviewStep';
import { StepDetails } from './components/StepDetails';
import { REVIEW_STEPS } from './reviewSteps';
import type { StepKey } from './reviewSteps';

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const store = useStoreApi();
  const formatDate = useDateFormatter();
  const showSnackbar = useShowSnackbar();
  const [doneSteps, setDoneSteps] = useState<Partial<Record<StepKey, boolean>>>(
    {}
  );
  const steps = useDeferredSlice(REVIEW_STEPS, 1);
  const doneCount = REVIEW_STEPS.filter(({ key }) => doneSteps[key]).length;

  async function finishReview(): Promise<void> {
    if (!(await store.getState().finishReview())) return;
    const reviewDate = getReviewDate(store.getState().tables.reviewCycle);
    haptics.playSuccess();
    if (navigation.isFocused()) navigation.goBack();
    if (reviewDate)
      showSnackbar({
        text: t('review.finished', {
          date: formatDate(reviewDate, 'yearMonthDay'),
        }),
      });
  }

  return (
    <Screen
      header={
        <BandHeader
          title={t('review.title')}
          subtitle={t('review.progress', {
            doneCount,
            totalCount: REVIEW_STEPS.length,
          })}
          hasBackButton
        />
      }
      footer={
        <Button
          label={t('review.finish')}
          icon="check-bold"
          onPress={finishReview}
        />
      }
    >
      <ScrollContent>
        <TiltedBand />
        {steps.map(({ key, icon, tone }) => (
          <ReviewStep
            key={key}
            icon={icon}
            iconTone={tone}
            title={t(`review.steps.${key}.title`)}
            description={t(`review.steps.${key}.description`)}
            isDone={doneSteps[key] ?? false}
            onToggle={() =>
              setDoneSteps({ ...doneSteps, [key]: !doneSteps[key] })
            }
          >
            <StepDetails step={key} />
          </ReviewStep>
        ))}
      </ScrollContent>
    </Screen>
  );
}
