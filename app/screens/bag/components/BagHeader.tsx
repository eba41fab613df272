import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BandHeader } from '@/components/screen/BandHeader';
import { useAppStore } from '@/contexts/StoreContext';
import { getWeightGrams } from '@/domain/quantity';
import {
  selectCheckedItems,
  selectHousehold,
  selectProgress,
} from '@/store/selectors';

import { formatKilograms } from '../formatKilograms';

export function BagHeader(): ReactElement {
  const { t } = useTranslation();
  const { checkedCount, totalCount } = useAppStore(selectProgress);
  const weight = useAppStore(state =>
    formatKilograms(
      getWeightGrams(selectCheckedItems(state), selectHousehold(state))
    )
  );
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
