import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckMark } from '@/components/CheckMark';
import { Touchable } from '@/components/Touchable';
import { LARGE_TOUCH_SIZE } from '@/constants/emergency';
import { CARD_GAP } from '@/constants/layout';
import type { AfterShakingStep } from '@/content/afterShakingSteps';
import { useServices } from '@/contexts/ServicesContext';
import { useAppStore, useStoreApi } from '@/contexts/StoreContext';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

interface StepRowProps {
  step: AfterShakingStep;
  index: number;
}

export const StepRow = memo(function StepRow({
  step,
  index,
}: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const store = useStoreApi();
  const isStacked = useIsStacked();
  const isChecked = useAppStore(state => state.checkedSteps.includes(step));
  const color = isChecked ? 'onSurfaceVariant' : 'onSurface';

  function toggleStep(): void {
    const { checkedSteps, setCheckedSteps } = store.getState();
    const otherSteps = checkedSteps.filter(checkedStep => checkedStep !== step);
    setCheckedSteps(isChecked ? otherSteps : [...otherSteps, step]);
    haptics.playImpact();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={toggleStep}
      style={styles.row}
    >
      {!isStacked && (
        <AppText
          variant="heading"
          color={isChecked ? 'onSurfaceVariant' : 'error'}
          isCentered
          style={styles.number}
        >
          {index + 1}
        </AppText>
      )}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={color}>
          {isStacked && `${index + 1}. `}
          {t(`afterShaking.steps.${step}.title`)}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t(`afterShaking.steps.${step}.description`)}
        </AppText>
      </View>
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: LARGE_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: CARD_GAP,
    paddingVertical: 12,
  },
  number: { minWidth: 26 },
  text: { flex: 1 },
});
