import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { ChoiceError } from '@/components/profile/ChoiceError';
import { QuestionForm } from '@/components/profile/QuestionForm';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useStoreApi } from '@/contexts/StoreContext';
import { EMPTY_DRAFT, isDraftComplete } from '@/domain/profileDraft';
import type { Question } from '@/domain/profileDraft';
import { useProfileDraft } from '@/hooks/useProfileDraft';

interface EditAnswerScreenProps {
  route: { params: { question: Question } };
}

export function EditAnswerScreen({
  route,
}: EditAnswerScreenProps): ReactElement {
  const { question } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStoreApi();
  const showSnackbar = useShowSnackbar();
  const [initialDraft] = useState(
    () => store.getState().tables.profile ?? EMPTY_DRAFT
  );
  const { draft, error, updateDraft, checkAnswer } =
    useProfileDraft(initialDraft);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );

  usePreventRemove(draft !== initialDraft && !isSaved, ({ data }) =>
    setBlockedAction(data.action)
  );
  // goBack must follow the render that lifts the guard above.
  useEffect(() => {
    if (isSaved && navigation.isFocused()) navigation.goBack();
  }, [isSaved, navigation]);

  async function saveAnswer(): Promise<void> {
    const { saveProfile, requestNotificationPermission } = store.getState();
    if (
      !checkAnswer(question) ||
      !isDraftComplete(draft) ||
      !(await saveProfile(draft))
    )
      return;
    if (question === 'reminderTime') void requestNotificationPermission();
    const changesPlan = question === 'household' || question === 'topWorry';
    showSnackbar({
      text: t(changesPlan ? 'settings.bagUpdated' : 'settings.saved'),
    });
    setIsSaved(true);
  }

  return (
    <Screen
      header={<ScreenHeader title={t(`profile.questions.${question}.label`)} />}
      footer={
        <>
          <ChoiceError error={error} />
          <Button label={t('common.save')} onPress={saveAnswer} />
        </>
      }
    >
      <ScrollContent>
        <QuestionForm
          question={question}
          draft={draft}
          error={error}
          onChange={updateDraft}
          onSubmit={saveAnswer}
        />
      </ScrollContent>
      {blockedAction && (
        <ConfirmDialog
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onDismiss={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
