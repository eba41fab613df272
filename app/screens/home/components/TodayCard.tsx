import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/LinkRow';
import { useAppStore } from '@/contexts/StoreContext';

import { selectDayStatus, selectSuggestedItem } from '../selectors';
import { CompleteCard } from './CompleteCard';
import { DoneCard } from './DoneCard';
import { SuggestionCard } from './SuggestionCard';

export function TodayCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        onPress={() =>
          navigation.navigate('Main', {
            screen: 'Bag',
            params: { mode: 'checklist' },
          })
        }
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
