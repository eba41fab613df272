import type { ReactElement } from 'react';

import type { BagMode } from '@/app/navigation/routeTypes';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useDeferredAppStore } from '@/hooks/useDeferredAppStore';
import { useTranslation } from '@/hooks/useTranslation';
import { selectUncheckedItems } from '@/store/selectors';

interface ModeSwitchProps {
  mode: BagMode;
  onChange: (mode: BagMode) => void;
}

export function ModeSwitch({ mode, onChange }: ModeSwitchProps): ReactElement {
  const { t } = useTranslation();
  const itemCount = useDeferredAppStore(selectUncheckedItems).length;
  return (
    <SegmentedControl
      label={t('bag.title')}
      value={mode}
      onChange={onChange}
      options={[
        { value: 'checklist', label: t('bag.checklist') },
        { value: 'shopping', label: t('bag.shoppingTab', { itemCount }) },
      ]}
    />
  );
}
