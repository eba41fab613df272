import type { ReactElement } from 'react';

import { LinkCard } from '@/components/LinkRow';
import { useAppStore } from '@/contexts/StoreContext';
import { useOpenBag } from '@/hooks/useOpenBag';
import { useTranslation } from '@/hooks/useTranslation';

import { selectDayStatus, selectSuggestedItem } from '../selectors';
import { CompleteCard } from './CompleteCard';
import { DoneCard } from './DoneCard';
import { SuggestionCard } from './SuggestionCard';

export function TodayCard(): ReactElement {
  const { t } = useTranslation();
  const openChecklist = useOpenBag('checklist');
  const status = useAppStore(selectDayStatus);
  const item = useAppStore(selectSuggestedItem);
  const refreshTables = useAppStore(state => state.refreshTables);

  if (status === 'complete' || status === 'reviewDue')
    return <CompleteCard isDue={status === 'reviewDue'} />;
  if (status === 'done') return <DoneCard item={item} />;
  if (status !== 'unavailable' && item) return <SuggestionCard item={item} />;
  if (status === 'empty') {
    return (
      <LinkCard
        icon="bag-personal"
        title={t('home.empty.title')}
        description={t('home.empty.description')}
        onPress={openChecklist}
      />
    );
  }
  return (
    <LinkCard
      icon="refresh"
      title={t('home.unavailable.title')}
      description={t('home.unavailable.description')}
      onPress={refreshTables}
    />
  );
}
