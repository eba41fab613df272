import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useTranslation } from '@/hooks/useTranslation';

import type { TopicSelection } from './TopicFilter';

interface NoMatchStateProps {
  query: string;
  topic: TopicSelection;
  onClearQuery: () => void;
  onClearTopic: () => void;
}

export function NoMatchState({
  query,
  topic,
  onClearQuery,
  onClearTopic,
}: NoMatchStateProps): ReactElement {
  const { t } = useTranslation();
  const hasTopic = topic !== 'all';
  return (
    <EmptyState
      title={t('articles.noMatch.title')}
      message={t(`articles.noMatch.${hasTopic ? 'topicMessage' : 'message'}`, {
        query,
        topic: t(`articles.topics.${topic}`),
      })}
    >
      <Button
        label={t(`articles.noMatch.${hasTopic ? 'topicAction' : 'action'}`)}
        onPress={hasTopic ? onClearTopic : onClearQuery}
      />
    </EmptyState>
  );
}
