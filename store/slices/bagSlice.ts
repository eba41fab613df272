import { toLocalDate } from '@/domain/dates';
import { updateItemState } from '@/domain/items';
import { LIMITS } from '@/domain/limits';
import { scheduleNextReview } from '@/domain/review';
import type { CustomItem, ItemState } from '@/domain/tables';

import type { SliceContext } from '../AppState';

type CustomItemFields = Omit<CustomItem, 'id'>;

export interface BagSlice {
  setItemChecked(itemId: string, checked: boolean): Promise<boolean>;
  updateItem(
    itemId: string,
    fields: Partial<Omit<ItemState, 'itemId'>>
  ): Promise<boolean>;
  /** Also resolves to false when LIMITS.customItemCount is reached. */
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
    addCustomItem: async fields => {
      let isFull = false;
      const isApplied = await get().applyChange(({ customItems }, now) => {
        isFull = customItems.length >= LIMITS.customItemCount;
        if (isFull) return {};
        const id = createCustomItemId(customItems, now);
        return { customItems: [...customItems, { id, ...fields }] };
      });
      return isApplied && !isFull;
    },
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
