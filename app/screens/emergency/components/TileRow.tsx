import { Children } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '@/constants/layout';

/** Two tiles of equal width. */
export function TileRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, tile =>
        tile ? <View style={styles.cell}>{tile}</View> : null
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CARD_GAP },
  cell: { flex: 1 },
});
