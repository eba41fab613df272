import type { ReactElement } from 'react';

import { CATEGORY_APPEARANCE } from '@/constants/appearance';
import type { BagItem } from '@/content/items/bagItems';

import { IconBadge } from '../IconBadge';

export function ItemBadge({
  item,
  size,
}: {
  item: BagItem;
  size?: number;
}): ReactElement {
  return (
    <IconBadge
      icon={item.icon}
      tone={CATEGORY_APPEARANCE[item.category].tone}
      size={size}
    />
  );
}
