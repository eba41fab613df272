import { Children } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '@/constants/layout';
import { useIsStacked } from '@/hooks/useLayoutMode';

/** Two tiles of equal width, stacked at large text sizes. */
export function TileRow({ children }: PropsWithChildren): ReactElement {
  const isStacked = useIsStacked();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.map(children, tile =>
        tile ? <View style={!isStacked && styles.cell}>{tile}</View> : null
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: CARD_GAP },
  row: { flexDirection: 'row', gap: CARD_GAP },
  cell: { flex: 1 },
});
