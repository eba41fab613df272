import { useRef } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
} from 'react-native';

import type { Article } from '@/content/articles/articles';
import { useStoreApi } from '@/contexts/StoreContext';

import { selectIsRead } from '../selectors';

interface ReadMarkHandlers {
  handleBodyLayout: (event: LayoutChangeEvent) => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Marks `article` as read when the end of its body scrolls into view. It acts
 * once per mount, so that a mark which the user clears stays cleared.
 */
export function useAutomaticReadMark(article: Article): ReadMarkHandlers {
  const store = useStoreApi();
  const bodyBottomRef = useRef(Infinity);
  const isPendingRef = useRef(!article.isSensitive);

  return {
    handleBodyLayout: ({ nativeEvent: { layout } }) => {
      // A hidden screen reports an empty layout.
      if (layout.height > 0) bodyBottomRef.current = layout.y + layout.height;
    },
    handleScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
      const viewportBottom = contentOffset.y + layoutMeasurement.height;
      if (!isPendingRef.current || viewportBottom < bodyBottomRef.current)
        return;
      isPendingRef.current = false;
      const state = store.getState();
      if (!selectIsRead(state, article.id))
        void state.setArticleRead(article.id, true);
    },
  };
}
