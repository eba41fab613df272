import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { DatePickerModal } from 'react-native-paper-dates';

import { PICKER_LOCALES } from '@/constants/pickerLocales';
import type { AppTheme } from '@/constants/theme';
import { TEXT_STYLES } from '@/constants/typography';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { toDate, toLocalDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/dates';
import { coversDate } from '@/domain/periodEntry';

const SELECTABLE_YEAR_COUNT = 15;

/** The picker's defaults are 12-point days and a month label below 4.5:1 contrast. */
function createPickerTheme(theme: AppTheme): AppTheme {
  const { colors, fonts } = theme;
  return {
    ...theme,
    colors: { ...colors, onSurfaceVariant: colors.onSurface },
    fonts: {
      ...fonts,
      bodySmall: { ...fonts.bodySmall, ...TEXT_STYLES.body },
      labelMedium: { ...fonts.labelMedium, ...TEXT_STYLES.label },
      labelLarge: { ...fonts.labelLarge, ...TEXT_STYLES.subheading },
      titleSmall: { ...fonts.titleSmall, ...TEXT_STYLES.subheading },
    },
  };
}

interface DatePickerProps {
  label: string;
  initialDate: LocalDate;
  onSelect: (date: LocalDate) => void;
  onDismiss: () => void;
}

/** A calendar that marks the days already recorded. */
export function DatePicker({
  label,
  initialDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const theme = useAppTheme();
  const pickerTheme = useMemo(() => createPickerTheme(theme), [theme]);
  const entries = useAppStore(state => state.tables.periods);
  const currentYear = toDate(useAppStore(state => state.today)).getFullYear();
  // DatePickerModal resets its selection whenever `date` changes identity.
  const [date] = useState(() => toDate(initialDate));

  function renderMarker(day: {
    date: Date;
    selected: boolean;
  }): ReactElement | null {
    const localDate = toLocalDate(day.date);
    if (!entries.some(entry => coversDate(entry, localDate))) return null;
    const { onPrimary, onPeriodContainer } = theme.colors;
    const backgroundColor = day.selected ? onPrimary : onPeriodContainer;
    return <View style={[styles.marker, { backgroundColor }]} />;
  }

  return (
    <ThemeProvider theme={pickerTheme}>
      <DatePickerModal
        visible
        mode="single"
        animationType="none"
        locale={PICKER_LOCALES[language]}
        label={label}
        saveLabel={t('common.ok')}
        allowEditing={false}
        inputEnabled={false}
        startWeekOnMonday={language === 'en'}
        startYear={Math.min(
          date.getFullYear(),
          currentYear - SELECTABLE_YEAR_COUNT
        )}
        endYear={Math.max(date.getFullYear(), currentYear)}
        date={date}
        dayContent={renderMarker}
        onDismiss={onDismiss}
        onConfirm={selection => {
          if (selection.date) onSelect(toLocalDate(selection.date));
          onDismiss();
        }}
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  marker: { width: 6, height: 6, borderRadius: 3, marginBottom: 2 },
});
