import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ScrollViewProps } from 'react-native';

import { CARD_GAP, GUTTER } from '@/constants/layout';
import { useGutter } from '@/hooks/useGutter';

const FAB_CLEARANCE = 96;
/**
 * Small batches keep each render short, so that taps are handled between them.
 * windowSize bounds the mounted rows to 5 screens on either side.
 */
const LIST_PROPS = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 4,
  windowSize: 11,
  // On Android, detaching a clipped row dismisses the dialog that it renders.
  removeClippedSubviews: false,
};

/** For a list that can hold 100 rows or more: 2 screens on either side. */
export const LONG_LIST_WINDOW_SIZE = 5;

function useScrollProps(hasFab = false): ScrollViewProps {
  const gutter = useGutter();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: gutter,
      paddingBottom: hasFab ? FAB_CLEARANCE : GUTTER,
    },
  };
}

/** Returns the props for a screen's FlatList or SectionList. */
export function useListProps(
  hasFab = false
): ScrollViewProps & typeof LIST_PROPS {
  return { ...useScrollProps(hasFab), ...LIST_PROPS };
}

/** A scrolling column of cards, centred on a tablet. */
export function ScrollContent({
  hasFab,
  ...scrollViewProps
}: ScrollViewProps & { hasFab?: boolean }): ReactElement {
  const scrollProps = useScrollProps(hasFab);
  return (
    <ScrollView
      tabIndex={0}
      {...scrollProps}
      {...scrollViewProps}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        styles.column,
        scrollViewProps.contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: CARD_GAP },
});
