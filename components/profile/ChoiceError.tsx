import type { ReactElement } from 'react';

import type { AnswerError } from '@/domain/profileDraft';
import { useTranslation } from '@/hooks/useTranslation';

import { ErrorText } from '../ErrorText';

/** Shows a missing choice above the submit button. A text field shows its own error. */
export function ChoiceError({
  error,
}: {
  error: AnswerError | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (error !== 'noHousehold' && error !== 'noWorry') return null;
  return <ErrorText message={t(`profile.errors.${error}`)} />;
}
