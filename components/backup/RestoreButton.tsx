import type { ReactElement } from 'react';

import { useTranslation } from '@/hooks/useTranslation';

import { useImport } from './useImport';
import { Button } from '../Button';

export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const { isPicking, startImport, dialog } = useImport();
  return (
    <>
      <Button
        testID="import-button"
        label={t('import.restoreButton')}
        icon="tray-arrow-down"
        variant="text"
        isSmall
        isBusy={isPicking}
        onPress={startImport}
      />
      {dialog}
    </>
  );
}
