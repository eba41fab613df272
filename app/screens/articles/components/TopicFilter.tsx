import { memo } from 'react';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChoiceChip } from '@/components/ChoiceChip';
import { ARTICLE_TOPICS } from '@/domain/articles';
import { useGutter } from '@/hooks/useGutter';
import { useTranslation } from '@/hooks/useTranslation';

const TOPIC_SELECTIONS = ['all', ...ARTICLE_TOPICS] as const;
export type TopicSelection = (typeof TOPIC_SELECTIONS)[number];

interface TopicFilterProps {
  selectedTopic: TopicSelection;
  onSelect: (topic: TopicSelection) => void;
}

/** A row of chips that scrolls from one screen edge to the other. */
export const TopicFilter = memo(function TopicFilter({
  selectedTopic,
  onSelect,
}: TopicFilterProps): ReactElement {
  const { t } = useTranslation();
  const gutter = useGutter();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('articles.topicFilter')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={[styles.row, { paddingHorizontal: gutter }]}
    >
      {TOPIC_SELECTIONS.map(topic => (
        <ChoiceChip
          key={topic}
          label={t(`articles.topics.${topic}`)}
          isSelected={topic === selectedTopic}
          onPress={() => onSelect(topic)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { gap: 8 },
});
