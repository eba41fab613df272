import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useAppStore } from '@/contexts/StoreContext';
import { validatePeriod } from '@/domain/periodEntry';
import type { PeriodDraft, PeriodField } from '@/domain/periodEntry';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTranslation } from '@/hooks/useTranslation';

import { DateField } from '../components/DateField';
import { usePeriodActions } from '../hooks/usePeriodActions';
import { useRangeFormatter } from '../hooks/useRangeFormatter';
import { DatePicker } from './DatePicker';

interface PeriodDialogProps {
  initialDraft: PeriodDraft;
  onDismiss: () => void;
}

export function PeriodDialog({
  initialDraft,
  onDismiss,
}: PeriodDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const formatRange = useRangeFormatter();
  const showSnackbar = useShowSnackbar();
  const today = useAppStore(state => state.today);
  const entries = useAppStore(state => state.tables.periods);
  const savePeriod = useAppStore(state => state.savePeriod);
  const { deleteEntry } = usePeriodActions();
  const [draft, setDraft] = useState(initialDraft);
  const [pickerField, setPickerField] = useState<PeriodField | null>(null);
  const [isRejected, setIsRejected] = useState(false);
  const { id } = initialDraft;

  async function saveDraft(): Promise<void> {
    if (!(await savePeriod(draft))) return setIsRejected(true);
    showSnackbar({ text: t('records.form.saved') });
    onDismiss();
  }

  function formatError(field: PeriodField): string | null {
    const error = isRejected ? validatePeriod(draft, entries, today) : null;
    if (error?.field !== field) return null;
    if (!('conflictingEntry' in error))
      return t(`records.errors.${error.code}`);
    const { startDate, endDate } = error.conflictingEntry;
    return t(`records.errors.${error.code}`, {
      date: formatDate(startDate, 'monthDay'),
      range: formatRange(startDate, endDate),
    });
  }

  return (
    <ConfirmDialog
      title={t(id === undefined ? 'records.add' : 'records.form.editTitle')}
      confirmLabel={t('common.save')}
      hasInput
      isDirty={
        draft.startDate !== initialDraft.startDate ||
        (draft.endDate ?? null) !== (initialDraft.endDate ?? null)
      }
      onConfirm={saveDraft}
      onDismiss={onDismiss}
    >
      <DateField
        label={t('records.form.startDate')}
        date={draft.startDate}
        error={formatError('startDate')}
        onPress={() => setPickerField('startDate')}
      />
      <DateField
        label={t('records.form.endDate')}
        date={draft.endDate}
        error={formatError('endDate')}
        trailing={
          draft.endDate ? (
            <IconButton
              icon="close-circle"
              label={t('records.form.clearEnd')}
              color="onSurfaceVariant"
              onPress={() => setDraft({ ...draft, endDate: null })}
            />
          ) : null
        }
        onPress={() => setPickerField('endDate')}
      />
      {id !== undefined && (
        <Button
          label={t('records.form.delete')}
          icon="trash-can-outline"
          variant="destructive"
          isSmall
          onPress={() => deleteEntry({ ...initialDraft, id }).then(onDismiss)}
        />
      )}
      {/* iOS presents a second Modal only from inside the open one. */}
      {pickerField && (
        <DatePicker
          label={t(`records.form.${pickerField}`)}
          date={draft[pickerField] ?? draft.startDate}
          onSelect={date => setDraft({ ...draft, [pickerField]: date })}
          onDismiss={() => setPickerField(null)}
        />
      )}
    </ConfirmDialog>
  );
}
