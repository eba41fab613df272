import type { ReactElement } from 'react';

import { BandHeader } from '@/components/screen/BandHeader';
import { getWeightGrams } from '@/domain/quantity';
import { useDeferredAppStore } from '@/hooks/useDeferredAppStore';
import { useTranslation } from '@/hooks/useTranslation';
import type { AppState } from '@/store/AppState';
import {
  selectCheckedItems,
  selectHousehold,
  selectProgress,
} from '@/store/selectors';

import { formatKilograms } from '../formatKilograms';

function selectPackedWeight(state: AppState): string {
  return formatKilograms(
    getWeightGrams(selectCheckedItems(state), selectHousehold(state))
  );
}

export function BagHeader(): ReactElement {
  const { t } = useTranslation();
  const { checkedCount, totalCount } = useDeferredAppStore(selectProgress);
  const weight = useDeferredAppStore(selectPackedWeight);
  return (
    <BandHeader
      title={t('bag.title')}
      subtitle={t(weight === '0' ? 'bag.progress' : 'bag.progressWithWeight', {
        checkedCount,
        totalCount,
        weight,
      })}
    />
  );
}
