import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { RowContent } from '@/components/RowContent';
import { useAppStore } from '@/contexts/StoreContext';
import { isPregnant } from '@/domain/household';
import { getWeightGrams, getWeightGuideGrams } from '@/domain/quantity';
import { useTranslation } from '@/hooks/useTranslation';
import { selectHousehold, selectRequiredItems } from '@/store/selectors';

import { formatKilograms } from '../formatKilograms';

export function WeightCard(): ReactElement {
  const { t } = useTranslation();
  const household = useAppStore(selectHousehold);
  const totalGrams = useAppStore(state =>
    getWeightGrams(selectRequiredItems(state), household)
  );
  const guideGrams = getWeightGuideGrams(household);
  const isOverGuide = totalGrams > guideGrams;
  const tone = isOverGuide ? 'accent' : 'green';
  return (
    <Card>
      <RowContent
        icon="weight-kilogram"
        iconTone={tone}
        title={t('bag.weight.title', { weight: formatKilograms(totalGrams) })}
        description={t(
          isPregnant(household)
            ? 'bag.weight.pregnancyGuide'
            : 'bag.weight.guide',
          {
            weight: formatKilograms(guideGrams),
          }
        )}
      />
      <ProgressBar ratio={totalGrams / guideGrams} tone={tone} />
      {isOverGuide && (
        <Notice
          icon="account-group"
          tone="accent"
          text={t('bag.weight.over')}
        />
      )}
      <AppText variant="caption" color="onSurfaceVariant">
        {t('bag.weight.note')}
      </AppText>
    </Card>
  );
}
