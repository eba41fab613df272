import { useState } from 'react';
import type { ReactElement } from 'react';

import type { BagItem } from '@/content/items/bagItems';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import { toDate } from '@/domain/dates';
import type { LocalDate } from '@/domain/dates';
import { createExpiryDate, getExpiryDayText } from '@/domain/expiry';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTranslation } from '@/hooks/useTranslation';
import { selectItemStates } from '@/store/selectors';

import { Button } from '../Button';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { TextField } from '../TextField';
import { MonthPicker } from './MonthPicker';

interface ExpiryDialogProps {
  item: BagItem;
  onDismiss: () => void;
}

export function ExpiryDialog({
  item,
  onDismiss,
}: ExpiryDialogProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDate = useDateFormatter();
  const today = useAppStore(state => state.today);
  const savedExpiry = useAppStore(
    state => selectItemStates(state).get(item.id)?.expiry
  );
  const updateItem = useAppStore(state => state.updateItem);
  const [selection, setSelection] = useState(() => {
    const date = toDate(savedExpiry ?? today);
    return { year: date.getFullYear(), month: date.getMonth() + 1 };
  });
  const [dayText, setDayText] = useState(
    savedExpiry ? getExpiryDayText(savedExpiry) : ''
  );
  const expiry = createExpiryDate(selection.year, selection.month, dayText);
  const [initialExpiry] = useState(expiry);

  async function saveExpiry(value: LocalDate | null): Promise<void> {
    if (await updateItem(item.id, { expiry: value })) onDismiss();
  }

  return (
    <ConfirmDialog
      title={t('expiry.dialogTitle', { item: item.text[language].title })}
      confirmLabel={t('common.save')}
      hasInput
      isDirty={expiry !== initialExpiry}
      onConfirm={() => expiry && saveExpiry(expiry)}
      onDismiss={onDismiss}
    >
      <MonthPicker
        currentYear={toDate(today).getFullYear()}
        value={selection}
        onChange={setSelection}
      />
      <TextField
        label={t('expiry.dayLabel')}
        placeholder={t('expiry.dayPlaceholder')}
        hint={
          expiry
            ? t('expiry.preview', { date: formatDate(expiry, 'yearMonthDay') })
            : undefined
        }
        error={expiry ? null : t('expiry.invalidDay')}
        inputMode="numeric"
        value={dayText}
        onChangeText={setDayText}
      />
      {savedExpiry ? (
        <Button
          label={t('expiry.remove')}
          variant="tonal"
          isSmall
          onPress={() => saveExpiry(null)}
        />
      ) : null}
    </ConfirmDialog>
  );
}
