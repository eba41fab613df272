import { SHOPS } from './items';
import type { Shop } from './items';

interface ShopGroup<Item> {
  shop: Shop;
  items: Item[];
}

/** Groups `items` in the order of SHOPS, omitting shops without items. */
export function groupByShop<Item extends { shop: Shop }>(
  items: readonly Item[]
): ShopGroup<Item>[] {
  return SHOPS.map(shop => ({
    shop,
    items: items.filter(item => item.shop === shop),
  })).filter(group => group.items.length > 0);
}
