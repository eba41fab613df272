import { useState } from 'react';

import { validateAnswer } from '@/domain/profileDraft';
import type {
  AnswerError,
  ProfileDraft,
  Question,
} from '@/domain/profileDraft';

interface ProfileDraftState {
  draft: ProfileDraft;
  error: AnswerError | null;
  updateDraft: (fields: Partial<ProfileDraft>) => void;
  /** Sets `error` and returns whether the answer to `question` is valid. */
  checkAnswer: (question: Question) => boolean;
  clearError: () => void;
}

export function useProfileDraft(initialDraft: ProfileDraft): ProfileDraftState {
  const [draft, setDraft] = useState(initialDraft);
  const [error, setError] = useState<AnswerError | null>(null);
  return {
    draft,
    error,
    updateDraft: fields => {
      setDraft(current => ({ ...current, ...fields }));
      setError(null);
    },
    checkAnswer: question => {
      const answerError = validateAnswer(question, draft);
      setError(answerError);
      return answerError === null;
    },
    clearError: () => setError(null),
  };
}
