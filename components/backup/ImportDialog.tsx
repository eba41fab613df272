import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useAppStore, useStoreApi } from '@/contexts/StoreContext';
import type { ExportFile } from '@/domain/backup/fileFormat';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useTranslation } from '@/hooks/useTranslation';
import type { AppState } from '@/store/AppState';

import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { ErrorText } from '../ErrorText';
import { Notice } from '../Notice';
import { ImportSummary } from './ImportSummary';
import { useShowReplacementResult } from './useShowReplacementResult';

interface ImportDialogProps {
  file: ExportFile;
  onClose: () => void;
}

/** Contacts and voices can be saved before onboarding, and an unreadable table may hold rows. */
function selectHasData({ tables, unreadableTables }: AppState): boolean {
  const { profile, contacts, voices, periods, itemStates, customItems } =
    tables;
  return (
    profile !== null ||
    [contacts, voices, periods, itemStates, customItems, unreadableTables].some(
      rows => rows.length > 0
    )
  );
}

/** Shows what `file` holds, and imports it after confirmation. */
export function ImportDialog({
  file,
  onClose,
}: ImportDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStoreApi();
  const showResult = useShowReplacementResult();
  const hasProfile = useAppStore(state => state.tables.profile !== null);
  const hasData = useAppStore(selectHasData);
  const [hasFailed, setHasFailed] = useState(false);

  const { isRunning, runTask } = useExclusiveTask(async () => {
    setHasFailed(false);
    if (!(await store.getState().importData(file))) return setHasFailed(true);
    onClose();
    // Permissions do not move to a new phone with the file.
    showResult('import.done', {
      labelKey: 'import.checkSetup',
      onPress: () => navigation.navigate('EmergencySetup'),
    });
    if (!hasProfile) void store.getState().requestNotificationPermission();
  });

  return (
    <ConfirmDialog
      title={t('import.confirmTitle')}
      confirmLabel={t(hasData ? 'import.replace' : 'import.restore')}
      isBusy={isRunning}
      onConfirm={runTask}
      onDismiss={() => !isRunning && onClose()}
    >
      {hasFailed && <ErrorText message={t('import.writeFailed')} />}
      {hasData && (
        <Notice icon="alert" tone="accent" text={t('import.replaceWarning')} />
      )}
      <ImportSummary file={file} />
    </ConfirmDialog>
  );
}
