import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ChoiceError } from '@/components/profile/ChoiceError';
import { QuestionForm } from '@/components/profile/QuestionForm';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { useStoreApi } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { EMPTY_DRAFT, QUESTIONS, isDraftComplete } from '@/domain/profileDraft';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useProfileDraft } from '@/hooks/useProfileDraft';

import { QuestionHero } from './components/QuestionHero';
import { RestoreButton } from '@/components/backup/RestoreButton';
import { useTranslation } from '@/hooks/useTranslation';
import { StepHeader } from './components/StepHeader';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const store = useStoreApi();
  const [stepIndex, setStepIndex] = useState(0);
  const { draft, error, updateDraft, checkAnswer, clearError } =
    useProfileDraft(EMPTY_DRAFT);
  const question = QUESTIONS[stepIndex] ?? QUESTIONS[0];
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === QUESTIONS.length - 1;

  function showPreviousStep(): void {
    clearError();
    setStepIndex(stepIndex - 1);
  }
  useHardwareBack(isFirstStep ? null : showPreviousStep);

  async function submitStep(): Promise<void> {
    if (!checkAnswer(question)) return;
    if (!isLastStep) return setStepIndex(stepIndex + 1);

    const { saveProfile, requestNotificationPermission } = store.getState();
    if (isDraftComplete(draft) && (await saveProfile(draft))) {
      navigation.navigate('BagReveal');
      void requestNotificationPermission();
    }
  }

  return (
    <Screen
      header={
        <StepHeader
          stepIndex={stepIndex}
          onBack={isFirstStep ? null : showPreviousStep}
        />
      }
      footer={
        <>
          <ChoiceError error={error} />
          <Button
            label={t(isLastStep ? 'onboarding.finish' : 'onboarding.next')}
            onPress={submitStep}
          />
        </>
      }
    >
      <ScrollContent key={question}>
        <QuestionHero question={question} />
        <QuestionForm
          question={question}
          draft={draft}
          error={error}
          onChange={updateDraft}
          onSubmit={submitStep}
        />
        {isFirstStep && (
          <View>
            <View style={styles.privacyNote}>
              <Icon
                name="lock-outline"
                color={colors.onSurfaceVariant}
                size={17}
              />
              <AppText
                variant="caption"
                color="onSurfaceVariant"
                style={styles.privacyText}
              >
                {t('onboarding.privacy')}
              </AppText>
            </View>
            <RestoreButton />
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  privacyText: { flexShrink: 1 },
});
