import { useState } from 'react';

import { LIMITS } from '@/domain/limits';
import { validateText } from '@/domain/text';
import { useTranslation } from '@/hooks/useTranslation';

export interface VoiceLabel {
  text: string;
  error: string | null;
  /** The number of validateLabel calls that returned false. */
  rejectionCount: number;
  setText: (text: string) => void;
  /** Returns whether `text` is valid. An empty text shows its error only after this. */
  validateLabel: () => boolean;
}

export function useVoiceLabel(initialText: string): VoiceLabel {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [rejectionCount, setRejectionCount] = useState(0);
  const textError = validateText(text, LIMITS.voiceLabelLength);
  const messages = {
    empty: rejectionCount > 0 ? t('voices.name.empty') : null,
    tooLong: t('common.tooLong', { max: LIMITS.voiceLabelLength }),
  };
  return {
    text,
    error: textError && messages[textError],
    rejectionCount,
    setText,
    validateLabel: () => {
      if (textError) setRejectionCount(rejectionCount + 1);
      return textError === null;
    },
  };
}
