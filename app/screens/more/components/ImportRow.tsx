import type { ReactElement } from 'react';

import { useImport } from '@/components/backup/useImport';
import { useTranslation } from '@/hooks/useTranslation';

import { TaskRow } from './TaskRow';

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const { isPicking, startImport, dialog } = useImport();
  return (
    <>
      <TaskRow
        testID="import-button"
        icon="tray-arrow-down"
        iconTone="indigo"
        title={t('import.title')}
        description={t('import.description')}
        progressText={isPicking ? t('import.progress') : null}
        onPress={startImport}
      />
      {dialog}
    </>
  );
}
