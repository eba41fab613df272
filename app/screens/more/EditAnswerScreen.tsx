import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ChoiceError } from '@/components/profile/ChoiceError';
import { QuestionForm } from '@/components/profile/QuestionForm';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useStoreApi } from '@/contexts/StoreContext';
import { EMPTY_DRAFT, isDraftComplete } from '@/domain/profileDraft';
import type { Question } from '@/domain/profileDraft';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProfileDraft } from '@/hooks/useProfileDraft';
import { useTranslation } from '@/hooks/useTranslation';

interface EditAnswerScreenProps {
  route: { params: { question: Question } };
}

export function EditAnswerScreen({
  route,
}: EditAnswerScreenProps): ReactElement {
  const { question } = route.params;
  const { t } = useTranslation();
  const store = useStoreApi();
  const showSnackbar = useShowSnackbar();
  const [initialDraft] = useState(
    () => store.getState().tables.profile ?? EMPTY_DRAFT
  );
  const { draft, error, updateDraft, checkAnswer } =
    useProfileDraft(initialDraft);
  const { discardDialog, leaveAfterSave } = useDiscardGuard(
    draft !== initialDraft,
    { title: t('common.discardTitle'), message: t('common.discardMessage') }
  );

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
    leaveAfterSave();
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
      {discardDialog}
    </Screen>
  );
}
