import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/ChoiceChip';
import { TextField } from '@/components/TextField';
import { useTranslation } from '@/hooks/useTranslation';

import type { VoiceLabel } from '../hooks/useVoiceLabel';

const SUGGESTION_KEYS = ['mum', 'dad', 'grandma', 'grandpa'] as const;

export function VoiceLabelField({
  label,
}: {
  label: VoiceLabel;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {/* A rejection remounts and focuses the input, which scrolls it into view. */}
      <TextField
        key={label.rejectionCount}
        autoFocus={label.rejectionCount > 0}
        label={t('voices.name.label')}
        error={label.error}
        autoCapitalize="words"
        returnKeyType="done"
        value={label.text}
        onChangeText={label.setText}
      />
      <View
        role="radiogroup"
        aria-label={t('voices.name.suggestions')}
        style={styles.suggestions}
      >
        {SUGGESTION_KEYS.map(key => {
          const suggestion = t(`voices.name.${key}`);
          return (
            <ChoiceChip
              key={key}
              label={suggestion}
              isSelected={label.text.trim() === suggestion}
              onPress={() => label.setText(suggestion)}
              style={styles.suggestion}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 10 },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  suggestion: { flexGrow: 1, minWidth: '48%', paddingHorizontal: 12 },
});
