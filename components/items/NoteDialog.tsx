import { useState } from 'react';
import type { ReactElement } from 'react';

import type { BagItem } from '@/content/items/bagItems';
import { useLanguage } from '@/contexts/LanguageContext';
import { useAppStore } from '@/contexts/StoreContext';
import { LIMITS } from '@/domain/limits';
import { validateText } from '@/domain/text';
import { useTranslation } from '@/hooks/useTranslation';

import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { TextField } from '../TextField';

interface NoteDialogProps {
  item: BagItem;
  savedNote: string;
  onDismiss: () => void;
}

export function NoteDialog({
  item,
  savedNote,
  onDismiss,
}: NoteDialogProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const updateItem = useAppStore(state => state.updateItem);
  const [note, setNote] = useState(savedNote);
  const isTooLong = validateText(note, LIMITS.noteLength) === 'tooLong';

  async function saveNote(): Promise<void> {
    if (
      !isTooLong &&
      (await updateItem(item.id, { note: note.trim() || null }))
    )
      onDismiss();
  }

  return (
    <ConfirmDialog
      title={item.text[language].title}
      confirmLabel={t('common.save')}
      hasInput
      isDirty={note !== savedNote}
      onConfirm={saveNote}
      onDismiss={onDismiss}
    >
      <TextField
        label={t('item.note')}
        placeholder={t('item.notePlaceholder')}
        error={
          isTooLong ? t('common.tooLong', { max: LIMITS.noteLength }) : null
        }
        multiline
        autoFocus
        value={note}
        onChangeText={setNote}
      />
    </ConfirmDialog>
  );
}
