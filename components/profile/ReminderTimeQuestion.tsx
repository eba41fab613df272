import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { ChoiceChip } from '../ChoiceChip';
import { IconBadge } from '../IconBadge';
import { Stepper } from '../Stepper';
import type { QuestionProps } from './QuestionProps';

const PRESET_TIMES = ['07:30', '12:00', '20:00', '21:30'];

export function ReminderTimeQuestion({
  draft,
  onChange,
}: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const isStacked = useIsStacked();
  const [hour = 0, minute = 0] = draft.reminderTime.split(':').map(Number);

  function setTime(...parts: [hour: number, minute: number]): void {
    onChange({
      reminderTime: parts.map(part => String(part).padStart(2, '0')).join(':'),
    });
  }

  return (
    <Card>
      <View style={styles.summary}>
        <IconBadge icon="bell-ring" tone="accent" size={56} />
        <View>
          <AppText variant="caption" color="onSurfaceVariant">
            {t('profile.everyDayAt')}
          </AppText>
          <AppText variant="title">{draft.reminderTime}</AppText>
        </View>
      </View>
      <View style={styles.presets}>
        {PRESET_TIMES.map(reminderTime => (
          <ChoiceChip
            key={reminderTime}
            label={reminderTime}
            isSelected={draft.reminderTime === reminderTime}
            onPress={() => onChange({ reminderTime })}
            style={[styles.preset, isStacked && styles.widePreset]}
          />
        ))}
      </View>
      <Divider bold />
      <Stepper
        label={t('profile.hour')}
        value={hour}
        min={0}
        max={23}
        onChange={value => setTime(value, minute)}
      />
      <Stepper
        label={t('profile.minute')}
        value={minute}
        min={0}
        max={55}
        step={5}
        onChange={value => setTime(hour, value)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  preset: { flexGrow: 1, paddingHorizontal: 6 },
  widePreset: { flexBasis: '40%' },
});
