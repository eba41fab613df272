import type { ReactElement } from 'react';

import { ItemRow } from '@/components/items/ItemRow';
import { useAppStore } from '@/contexts/StoreContext';
import { selectItems } from '@/store/selectors';

/** The row of an item from a snapshot, which follows its edits and its deletion. */
export function LiveItemRow({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const item = useAppStore(state =>
    selectItems(state).find(({ id }) => id === itemId)
  );
  return item ? <ItemRow item={item} isRepeat /> : null;
}
