import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStoreApi } from '@/contexts/StoreContext';

/** Opens the celebration when the bag becomes complete for the first time. */
export function useCompletionCelebration(): void {
  const navigation = useNavigation();
  const store = useStoreApi();
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.firstCompletionCount > previousState.firstCompletionCount)
          navigation.navigate('Celebration');
      }),
    [navigation, store]
  );
}
