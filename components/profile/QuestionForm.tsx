import type { ReactElement } from 'react';

import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { isPregnant } from '@/domain/household';
import { LIMITS } from '@/domain/limits';
import type { AnswerError, Question } from '@/domain/profileDraft';
import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { TextField } from '../TextField';
import { HouseholdQuestion } from './HouseholdQuestion';
import { PeriodTrackingQuestion } from './PeriodTrackingQuestion';
import type { QuestionProps } from './QuestionProps';
import { ReminderTimeQuestion } from './ReminderTimeQuestion';
import { WorryQuestion } from './WorryQuestion';

interface QuestionFormProps extends QuestionProps {
  question: Question;
  error: AnswerError | null;
  onSubmit: () => void;
}

/** The explanation and the input of one profile question. */
export function QuestionForm({
  question,
  error,
  onSubmit,
  ...questionProps
}: QuestionFormProps): ReactElement {
  const { t } = useTranslation();
  const { draft, onChange } = questionProps;
  const max = LIMITS.displayNameLength;
  const hintKey =
    question === 'periodTracking' && isPregnant(draft)
      ? 'profile.tracking.pregnancyNote'
      : (`profile.questions.${question}.hint` as const);
  return (
    <>
      <AppText
        color="onSurfaceVariant"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {t(hintKey)}
      </AppText>
      {question === 'household' && <HouseholdQuestion {...questionProps} />}
      {question === 'topWorry' && <WorryQuestion {...questionProps} />}
      {question === 'periodTracking' && (
        <PeriodTrackingQuestion {...questionProps} />
      )}
      {question === 'reminderTime' && (
        <ReminderTimeQuestion {...questionProps} />
      )}
      {question === 'displayName' && (
        <Card>
          <TextField
            label={t('profile.nameLabel')}
            hint={t('profile.nameHint', { max })}
            error={error && t(`profile.errors.${error}`, { max })}
            value={draft.displayName}
            onChangeText={displayName => onChange({ displayName })}
            onSubmitEditing={onSubmit}
            autoCapitalize="words"
            enterKeyHint="done"
          />
        </Card>
      )}
    </>
  );
}
