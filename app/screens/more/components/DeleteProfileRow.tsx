import { useState } from 'react';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/LinkRow';
import { useTranslation } from '@/hooks/useTranslation';

import { DeleteProfileDialog } from './DeleteProfileDialog';

export function DeleteProfileRow(): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <LinkRow
        icon="delete"
        iconTone="neutral"
        title={t('deleteProfile.title')}
        description={t('deleteProfile.description')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteProfileDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
