import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowContent } from '@/components/RowContent';
import type { RowContentProps } from '@/components/RowContent';

/** A non-interactive row for a ListCard. */
export function InfoRow(content: RowContentProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <RowContent {...content} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
});
