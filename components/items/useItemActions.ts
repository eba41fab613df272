import type { BagItem } from '@/content/items/bagItems';
import { useLanguage } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import type { SnackbarAction } from '@/contexts/SnackbarContext';
import { useStoreApi } from '@/contexts/StoreContext';
import { UNCHECKED_FIELDS } from '@/domain/items';
import type { ItemState } from '@/domain/tables';
import { useTranslation } from '@/hooks/useTranslation';
import { selectItemStates } from '@/store/selectors';

import { useOpenExpiryDialog } from './ExpiryDialogProvider';

interface ItemActions {
  /** Toggles the check, and offers an expiry date for an item that needs one. */
  toggleItem: (options?: { hasUndo: boolean }) => Promise<void>;
  skipItem: () => Promise<void>;
  /** Unchecks the item and clears its expiry date. */
  addToShoppingList: () => Promise<void>;
}

/** The changes to `item` that are acknowledged with a haptic or a snackbar. */
export function useItemActions(item: BagItem): ItemActions {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const store = useStoreApi();
  const showSnackbar = useShowSnackbar();
  const openExpiryDialog = useOpenExpiryDialog();
  const { title } = item.text[useLanguage()];
  const { setItemChecked, updateItem } = store.getState();

  function getItemState(): ItemState | undefined {
    return selectItemStates(store.getState()).get(item.id);
  }

  function createUndoAction(fields: Partial<ItemState>): SnackbarAction {
    return {
      label: t('common.undo'),
      onPress: () => updateItem(item.id, fields),
    };
  }

  return {
    toggleItem: async options => {
      const isChecked = !getItemState()?.checked;
      if (!(await setItemChecked(item.id, isChecked)) || !isChecked) return;
      haptics.playImpact();

      const actions: SnackbarAction[] = [];
      if (item.canExpire && !getItemState()?.expiry) {
        actions.push({
          label: t('expiry.add'),
          onPress: () => openExpiryDialog(item),
        });
      }
      if (options?.hasUndo) actions.push(createUndoAction(UNCHECKED_FIELDS));
      if (actions.length > 0)
        showSnackbar({ text: t('item.packed', { item: title }), actions });
    },
    skipItem: async () => {
      if (!(await updateItem(item.id, { skipped: true }))) return;
      const actions = [createUndoAction({ skipped: false })];
      showSnackbar({
        text: t('item.skippedMessage', { item: title }),
        actions,
      });
    },
    addToShoppingList: async () => {
      const {
        checked = false,
        checkedAt = null,
        expiry = null,
      } = getItemState() ?? {};
      if (!(await updateItem(item.id, { ...UNCHECKED_FIELDS, expiry: null })))
        return;
      const actions = [createUndoAction({ checked, checkedAt, expiry })];
      showSnackbar({ text: t('item.listed', { item: title }), actions });
    },
  };
}
