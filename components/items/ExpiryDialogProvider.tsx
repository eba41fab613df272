import { createContext, use, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import type { BagItem } from '@/content/items/bagItems';

import { ExpiryDialog } from './ExpiryDialog';

type OpenExpiryDialog = (item: BagItem) => void;

const ExpiryDialogContext = createContext<OpenExpiryDialog | null>(null);

/** Hosts the dialog above the screens, because a snackbar opens it after its row is gone. */
export function ExpiryDialogProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [item, setItem] = useState<BagItem | null>(null);
  return (
    <ExpiryDialogContext value={setItem}>
      {children}
      {item && <ExpiryDialog item={item} onDismiss={() => setItem(null)} />}
    </ExpiryDialogContext>
  );
}

export function useOpenExpiryDialog(): OpenExpiryDialog {
  const openExpiryDialog = use(ExpiryDialogContext);
  if (!openExpiryDialog)
    throw new Error('useOpenExpiryDialog requires an ExpiryDialogProvider');
  return openExpiryDialog;
}
