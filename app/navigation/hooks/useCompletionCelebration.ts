import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStoreApi } from '@/contexts/StoreContext';

/** Opens the celebration when the bag becomes complete for the first time. */
export function useCompletionCelebration(): void {
  const navigation = useNavigation();
  const store = useStoreApi();
  useEffect(
    () =>
      store.subscribe(({ tables }, { tables: previousTables }) => {
        const isFirstCompletion =
          tables.reviewCycle.completedAllAt &&
          !previousTables.reviewCycle.completedAllAt;
        // An import replaces the contacts table too; a change to the bag never does.
        const isImport = tables.contacts !== previousTables.contacts;
        if (isFirstCompletion && !isImport) navigation.navigate('Celebration');
      }),
    [navigation, store]
  );
}
