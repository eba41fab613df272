import { useState } from 'react';
import type { ReactElement } from 'react';

import { useShowReplacementResult } from '@/components/backup/useShowReplacementResult';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { ErrorText } from '@/components/ErrorText';
import { Notice } from '@/components/Notice';
import { useAppStore } from '@/contexts/StoreContext';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useTranslation } from '@/hooks/useTranslation';

/** A successful deletion unmounts this dialog, because onboarding replaces the tabs. */
export function DeleteProfileDialog({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const deleteProfile = useAppStore(state => state.deleteProfile);
  const showResult = useShowReplacementResult();
  const [hasFailed, setHasFailed] = useState(false);
  const { isRunning, runTask } = useExclusiveTask(async () => {
    setHasFailed(false);
    if (await deleteProfile()) showResult('deleteProfile.done');
    else setHasFailed(true);
  });
  return (
    <ConfirmDialog
      title={t('deleteProfile.confirmTitle')}
      message={t('deleteProfile.message')}
      confirmLabel={t('deleteProfile.confirm')}
      isDestructive
      isBusy={isRunning}
      onConfirm={runTask}
      onDismiss={() => !isRunning && onClose()}
    >
      {hasFailed ? (
        <ErrorText message={t('deleteProfile.failed')} />
      ) : (
        <Notice text={t('deleteProfile.exportHint')} />
      )}
    </ConfirmDialog>
  );
}
