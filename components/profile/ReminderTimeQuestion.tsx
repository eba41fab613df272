import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ChoiceChip } from '../ChoiceChip';
import { IconBadge } from '../IconBadge';
import type { QuestionProps } from './QuestionProps';
import { TimePicker } from './TimePicker';

const PRESET_TIMES = ['07:30', '12:00', '20:00', '21:30'];

export function ReminderTimeQuestion({
  draft,
  onChange,
}: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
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
            style={styles.preset}
          />
        ))}
      </View>
      <Button
        label={t('profile.otherTime')}
        icon="clock-outline"
        variant="tonal"
        isSmall
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          time={draft.reminderTime}
          onSelect={reminderTime => onChange({ reminderTime })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  preset: { flexGrow: 1, paddingHorizontal: 6 },
});
