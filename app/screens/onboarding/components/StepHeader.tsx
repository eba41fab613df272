import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/screen/BackButton';
import { StatusBarInset } from '@/components/screen/StatusBarInset';
import { SosButton } from '@/components/SosButton';
import { useAppTheme } from '@/contexts/ThemeContext';
import { QUESTIONS } from '@/domain/profileDraft';
import { useGutter } from '@/hooks/useGutter';

interface StepHeaderProps {
  stepIndex: number;
  onBack: (() => void) | null;
}

export function StepHeader({
  stepIndex,
  onBack,
}: StepHeaderProps): ReactElement {
  const { colors } = useAppTheme();
  const gutter = useGutter();
  const backgroundColor = colors.headerBackground;
  return (
    <>
      <StatusBarInset backgroundColor={backgroundColor} />
      <View
        style={[styles.row, { backgroundColor, paddingHorizontal: gutter }]}
      >
        {onBack && <BackButton color="onHeader" onPress={onBack} />}
        <View style={styles.steps}>
          {QUESTIONS.map((question, index) => (
            <View
              key={question}
              style={[
                styles.step,
                index <= stepIndex
                  ? { backgroundColor: colors.accent }
                  : { backgroundColor: colors.onHeader, opacity: 0.35 },
              ]}
            />
          ))}
        </View>
        <SosButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 8,
  },
  steps: { flex: 1, flexDirection: 'row', gap: 5 },
  step: { flex: 1, height: 5, borderRadius: 3 },
});
