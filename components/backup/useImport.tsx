import { useState } from 'react';
import type { ReactElement } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import type { PickResult } from '@/store/slices/backupSlice';

import { ImportDialog } from './ImportDialog';
import { ImportErrorDialog } from './ImportErrorDialog';

interface ImportFlow {
  isPicking: boolean;
  /** Opens the file picker. */
  startImport: () => Promise<void>;
  /** The summary or the refusal of the picked file; render it. */
  dialog: ReactElement | null;
}

export function useImport(): ImportFlow {
  const pickImportFile = useAppStore(state => state.pickImportFile);
  const [result, setResult] = useState<PickResult | null>(null);
  const { isRunning, runTask } = useExclusiveTask(async () =>
    setResult(await pickImportFile())
  );
  const closeDialog = (): void => setResult(null);
  const dialog =
    result &&
    ('file' in result ? (
      <ImportDialog file={result.file} onClose={closeDialog} />
    ) : (
      <ImportErrorDialog error={result.error} onClose={closeDialog} />
    ));
  return { isPicking: isRunning, startImport: runTask, dialog };
}
