import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useStoreApi } from '@/contexts/StoreContext';
import { CATEGORIES } from '@/domain/items';
import { LIMITS } from '@/domain/limits';
import type { CustomItem } from '@/domain/tables';
import { validateText } from '@/domain/text';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useTranslation } from '@/hooks/useTranslation';
import { selectIsCustomItemLimitReached } from '@/store/selectors';

import { AppText } from '../AppText';
import { ChoiceChip } from '../ChoiceChip';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { ErrorText } from '../ErrorText';
import { TextField } from '../TextField';

interface CustomItemDialogProps {
  /** The item to edit; omit it to add one. */
  item?: CustomItem;
  initialName?: string;
  onDismiss: () => void;
}

export function CustomItemDialog({
  item,
  initialName = '',
  onDismiss,
}: CustomItemDialogProps): ReactElement {
  const { t } = useTranslation();
  const store = useStoreApi();
  const showSnackbar = useShowSnackbar();
  const initialFields = item ?? {
    name: initialName,
    quantity: '',
    category: 'basics' as const,
  };
  const [name, setName] = useState(initialFields.name);
  const [quantity, setQuantity] = useState(initialFields.quantity);
  const [category, setCategory] = useState(initialFields.category);
  const [isLimitShown, setIsLimitShown] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameError = validateText(name, LIMITS.customItemNameLength);
  const isQuantityTooLong =
    validateText(quantity, LIMITS.customItemQuantityLength) === 'tooLong';

  const { runTask: saveItem } = useExclusiveTask(async () => {
    setIsSubmitted(true);
    if (nameError || isQuantityTooLong) return;
    const { addCustomItem, updateCustomItem } = store.getState();
    const fields = { name: name.trim(), quantity: quantity.trim(), category };
    const isSaved = await (item
      ? updateCustomItem({ ...item, ...fields })
      : addCustomItem(fields));
    if (!isSaved)
      return setIsLimitShown(
        !item && selectIsCustomItemLimitReached(store.getState())
      );
    showSnackbar({
      text: t('customItem.saved', { category: t(`categories.${category}`) }),
    });
    onDismiss();
  });

  const nameMessages = {
    empty: t('customItem.emptyName'),
    tooLong: t('common.tooLong', { max: LIMITS.customItemNameLength }),
  };
  return (
    <ConfirmDialog
      title={t(item ? 'customItem.editTitle' : 'customItem.addTitle')}
      confirmLabel={t('common.save')}
      hasInput
      isDirty={
        name !== initialFields.name ||
        quantity !== initialFields.quantity ||
        category !== initialFields.category
      }
      onConfirm={saveItem}
      onDismiss={onDismiss}
    >
      {isLimitShown && (
        <ErrorText
          message={t('customItem.full', { max: LIMITS.customItemCount })}
        />
      )}
      <TextField
        label={t('customItem.name')}
        error={isSubmitted && nameError ? nameMessages[nameError] : null}
        value={name}
        onChangeText={setName}
      />
      <TextField
        label={t('customItem.quantity')}
        placeholder={t('customItem.quantityPlaceholder')}
        error={
          isQuantityTooLong
            ? t('common.tooLong', { max: LIMITS.customItemQuantityLength })
            : null
        }
        value={quantity}
        onChangeText={setQuantity}
      />
      <View style={styles.field}>
        <AppText variant="captionBold" color="onSurfaceVariant">
          {t('customItem.category')}
        </AppText>
        <View
          role="radiogroup"
          aria-label={t('customItem.category')}
          style={styles.categories}
        >
          {CATEGORIES.map(option => (
            <ChoiceChip
              key={option}
              label={t(`categories.${option}`)}
              isSelected={option === category}
              onPress={() => setCategory(option)}
              style={styles.category}
            />
          ))}
        </View>
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  category: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    paddingHorizontal: 8,
  },
});
