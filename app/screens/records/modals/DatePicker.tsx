import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import type { IconName } from '@/constants/icons';
import { PICKER_LOCALES } from '@/constants/pickerLocales';
import type { AppTheme } from '@/constants/theme';
import { COMPACT_MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { toDate, toLocalDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/dates';
import { coversDate } from '@/domain/periodEntry';
import { useTranslation } from '@/hooks/useTranslation';

const SELECTABLE_YEAR_COUNT = 15;
/** The month header, the weekday names and six weeks. */
const CALENDAR_HEIGHT = 436;

/** Paper's own icon is an unnamed image to a screen reader. */
const PAPER_SETTINGS = {
  icon: ({
    name,
    color = '',
    size,
  }: {
    name: string;
    color?: string;
    size: number;
  }) => <Icon name={name as IconName} color={color} size={size} />,
};

/** The calendar's defaults are 12-point days and a month label below 4.5:1 contrast. */
function createPickerTheme(theme: AppTheme): AppTheme {
  const { colors, fonts } = theme;
  return {
    ...theme,
    colors: { ...colors, onSurfaceVariant: colors.onSurface },
    fonts: {
      ...fonts,
      bodySmall: { ...fonts.bodySmall, ...TEXT_STYLES.body },
      titleSmall: { ...fonts.titleSmall, ...TEXT_STYLES.subheading },
    },
  };
}

interface DatePickerProps {
  label: string;
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
  onDismiss: () => void;
}

/** A bottom sheet with a calendar that marks the days already recorded. */
export function DatePicker({
  label,
  date,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const theme = useAppTheme();
  const { colors } = theme;
  const pickerTheme = useMemo(() => createPickerTheme(theme), [theme]);
  const entries = useAppStore(state => state.tables.periods);
  const currentYear = toDate(useAppStore(state => state.today)).getFullYear();
  const selectedYear = toDate(date).getFullYear();

  function renderMarker(day: {
    date: Date;
    selected: boolean;
  }): ReactElement | null {
    const localDate = toLocalDate(day.date);
    if (!entries.some(entry => coversDate(entry, localDate))) return null;
    const backgroundColor = day.selected
      ? colors.onPrimary
      : colors.onPeriodContainer;
    return <View style={[styles.marker, { backgroundColor }]} />;
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.surface, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {label}
          </AppText>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onDismiss}
          />
        </View>
        <View style={styles.calendar}>
          <PaperProvider theme={pickerTheme} settings={PAPER_SETTINGS}>
            <Calendar
              mode="single"
              locale={PICKER_LOCALES[language]}
              startWeekOnMonday={language === 'en'}
              startYear={Math.min(
                selectedYear,
                currentYear - SELECTABLE_YEAR_COUNT
              )}
              endYear={Math.max(selectedYear, currentYear)}
              date={toDate(date)}
              dayContent={renderMarker}
              onChange={selection => {
                if (selection.date) onSelect(toLocalDate(selection.date));
                onDismiss();
              }}
            />
          </PaperProvider>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    marginTop: 'auto',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 12,
    paddingLeft: 28,
    paddingRight: 8,
  },
  title: { flex: 1 },
  calendar: { height: CALENDAR_HEIGHT, marginHorizontal: 6 },
  marker: { width: 6, height: 6, borderRadius: 3, marginBottom: 2 },
});
