import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@/domain/limits';
import { validateText } from '@/domain/text';

export interface VoiceLabel {
  text: string;
  error: string | null;
  setText: (text: string) => void;
  /** Returns whether `text` is valid; from then on an empty text is an error. */
  validateLabel: () => boolean;
}

export function useVoiceLabel(initialText: string): VoiceLabel {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const textError = validateText(text, LIMITS.voiceLabelLength);
  const messages = {
    empty: isSubmitted ? t('voices.name.empty') : null,
    tooLong: t('common.tooLong', { max: LIMITS.voiceLabelLength }),
  };
  return {
    text,
    error: textError && messages[textError],
    setText,
    validateLabel: () => {
      setIsSubmitted(true);
      return textError === null;
    },
  };
}
