import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ErrorText } from '@/components/ErrorText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { BUTTON_HEIGHT } from '@/constants/layout';
import { useAppTheme } from '@/contexts/ThemeContext';
import type { LocalDate } from '@/domain/dates';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

interface DateFieldProps {
  label: string;
  date: LocalDate | null | undefined;
  error: string | null;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A form field that shows `date`; pressing it opens a picker. */
export function DateField({
  label,
  date,
  error,
  trailing,
  onPress,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const formatDate = useDateFormatter();
  const isStacked = useIsStacked();
  const text = date
    ? formatDate(date, 'yearMonthDay')
    : t('records.form.noDate');
  const borderColor = error ? colors.error : colors.outline;
  return (
    <View style={styles.field}>
      <AppText variant="captionBold" color="onSurfaceVariant" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.outline, { borderColor }]}>
        <Touchable
          aria-label={[label, text].join(t('common.listSeparator'))}
          onPress={onPress}
          style={styles.button}
        >
          {!isStacked && (
            <Icon
              name="calendar-blank-outline"
              color={colors.primary}
              size={22}
            />
          )}
          <AppText
            variant={date ? 'rowTitle' : 'body'}
            color={date ? 'onSurface' : 'onSurfaceVariant'}
            style={styles.text}
          >
            {text}
          </AppText>
        </Touchable>
        {trailing}
      </View>
      {error ? <ErrorText message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 14,
    borderWidth: 1.5,
  },
  button: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  text: { flex: 1 },
});
