import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';

import { PICKER_LOCALES } from '@/constants/pickerLocales';
import { useLanguage } from '@/contexts/LanguageContext';
import type { LocalTime } from '@/domain/dates';

interface TimePickerProps {
  time: LocalTime;
  onSelect: (time: LocalTime) => void;
  onDismiss: () => void;
}

function formatTime(hours: number, minutes: number): LocalTime {
  // The picker's dial reports midnight as hour 24.
  return [hours % 24, minutes]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function TimePicker({
  time,
  onSelect,
  onDismiss,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [hours, minutes] = time.split(':').map(Number);
  return (
    <TimePickerModal
      visible
      use24HourClock
      locale={PICKER_LOCALES[language]}
      label={t('profile.questions.reminderTime.label')}
      cancelLabel={t('common.cancel')}
      confirmLabel={t('common.ok')}
      inputFontSize={44}
      hours={hours}
      minutes={minutes}
      onDismiss={onDismiss}
      onConfirm={selection => {
        onSelect(formatTime(selection.hours, selection.minutes));
        onDismiss();
      }}
    />
  );
}
