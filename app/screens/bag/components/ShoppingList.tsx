import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ListRenderItemInfo } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useListProps } from '@/components/screen/ScrollContent';
import { CARD_GAP } from '@/constants/layout';
import type { BagItem } from '@/content/items/bagItems';
import type { Shop } from '@/domain/items';
import { groupByShop } from '@/domain/shoppingList';
import { useTranslation } from '@/hooks/useTranslation';

import { useListedItems } from '../hooks/useListedItems';
import { ShopHeader } from './ShopHeader';
import { ShoppingRow } from './ShoppingRow';

type ListRow =
  | { key: string; shop: Shop; itemCount: number }
  | { key: string; item: BagItem; isLast: boolean };

function createRows(uncheckedItems: readonly BagItem[]): ListRow[] {
  return groupByShop(uncheckedItems).flatMap(({ shop, items }) => [
    { key: `shop:${shop}`, shop, itemCount: items.length },
    ...items.map(item => ({
      key: item.id,
      item,
      isLast: item === items.at(-1),
    })),
  ]);
}

function renderRow({ item: row }: ListRenderItemInfo<ListRow>): ReactElement {
  return 'shop' in row ? (
    <ShopHeader shop={row.shop} itemCount={row.itemCount} />
  ) : (
    <ShoppingRow item={row.item} isLast={row.isLast} />
  );
}

interface ShoppingListProps {
  header: ReactElement;
  onShowChecklist: () => void;
}

export function ShoppingList({
  header,
  onShowChecklist,
}: ShoppingListProps): ReactElement {
  const { t } = useTranslation();
  const listProps = useListProps(true);
  const items = useListedItems();
  const rows = useMemo(() => createRows(items), [items]);
  return (
    <FlatList
      {...listProps}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState
          pose="carrying"
          title={t('shopping.empty.title')}
          message={t('shopping.empty.message')}
        >
          <Button
            label={t('shopping.empty.action')}
            variant="tonal"
            onPress={onShowChecklist}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
});
