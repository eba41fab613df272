import { toLocalDate } from '@/domain/dates';
import { updateItemState } from '@/domain/items';
import { scheduleNextReview } from '@/domain/review';
import type { CustomItem, ItemState } from '@/domain/tables';

import type { SliceContext } from '../AppState';

export type CustomItemFields = Omit<CustomItem, 'id'>;

export interface BagSlice {
  setItemChecked(itemId: string, checked: boolean): Promise<boolean>;
  updateItem(
    itemId: string,
    fields: Partial<Omit<ItemState, 'itemId'>>
  ): Promise<boolean>;
  addCustomItem(fields: CustomItemFields): Promise<boolean>;
  updateCustomItem(item: CustomItem): Promise<boolean>;
  deleteCustomItem(itemId: string): Promise<boolean>;
  finishReview(): Promise<boolean>;
}

function createCustomItemId(items: readonly CustomItem[], now: Date): string {
  let suffix = now.getTime();
  while (items.some(item => item.id === `custom-${suffix}`)) suffix += 1;
  return `custom-${suffix}`;
}

export function createBagSlice({ get }: SliceContext): BagSlice {
  return {
    setItemChecked: (itemId, checked) =>
      get().applyChange(({ itemStates }, now) => ({
        itemStates: updateItemState(itemStates, itemId, {
          checked,
          checkedAt: checked ? now.toISOString() : null,
        }),
      })),
    updateItem: (itemId, fields) =>
      get().applyChange(({ itemStates }) => ({
        itemStates: updateItemState(itemStates, itemId, fields),
      })),
    addCustomItem: fields =>
      get().applyChange(({ customItems }, now) => ({
        customItems: [
          ...customItems,
          { id: createCustomItemId(customItems, now), ...fields },
        ],
      })),
    updateCustomItem: updatedItem =>
      get().applyChange(({ customItems }) => ({
        customItems: customItems.map(item =>
          item.id === updatedItem.id ? updatedItem : item
        ),
      })),
    deleteCustomItem: itemId =>
      get().applyChange(({ customItems, itemStates }) => ({
        customItems: customItems.filter(item => item.id !== itemId),
        itemStates: itemStates.filter(state => state.itemId !== itemId),
      })),
    finishReview: () =>
      get().applyChange(({ reviewCycle }, now) => ({
        reviewCycle: scheduleNextReview(reviewCycle, toLocalDate(now)),
      })),
  };
}
