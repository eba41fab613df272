import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BagItem } from '@/content/items/bagItems';
import { formatQuantity } from '@/content/items/formatQuantity';
import type { StorageLocation } from '@/content/items/ItemDefinition';
import { useAppStore } from '@/contexts/StoreContext';
import { useAppTheme } from '@/contexts/ThemeContext';
import { useIsStacked } from '@/hooks/useLayoutMode';
import { useTranslation } from '@/hooks/useTranslation';
import { selectHousehold } from '@/store/selectors';

import { AppText } from '../AppText';

/** The amounts for the bag and for home, each labelled with its origin. */
export function QuantityTable({
  item,
}: {
  item: BagItem;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isStacked = useIsStacked();
  const household = useAppStore(selectHousehold);
  const { quantity } = item;
  if (!quantity) return null;

  const locations: StorageLocation[] = quantity.homeAmount
    ? ['bag', 'home']
    : ['bag'];
  return (
    <View style={[styles.table, !isStacked && styles.row]}>
      {locations.map(location => (
        <View
          key={location}
          accessible
          style={[
            styles.cell,
            !isStacked && styles.column,
            { backgroundColor: colors.background },
          ]}
        >
          <AppText variant="caption" color="onSurfaceVariant">
            {t(`item.locations.${location}`)}
          </AppText>
          <AppText variant="subheading">
            {formatQuantity(t, item, household, location)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {t(
              quantity.sourcedAmounts.includes(location)
                ? 'item.publicGuide'
                : 'item.ownGuide'
            )}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 8 },
  row: { flexDirection: 'row' },
  cell: { borderRadius: 14, padding: 10 },
  column: { flex: 1 },
});
