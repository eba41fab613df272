import type { TFunction } from 'i18next';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '../Notice';
import { useAppStore } from '@/contexts/StoreContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useTranslation } from '@/hooks/useTranslation';
import type { ExportResult } from '@/store/slices/backupSlice';

/** Returns null after a complete export: the share sheet does not report whether the file was saved. */
function formatResult(result: ExportResult, t: TFunction): string | null {
  if ('error' in result) return t(`export.errors.${result.error}`);
  if (result.omittedVoiceLabels.length === 0) return null;
  return t('export.voicesOmitted', {
    labels: result.omittedVoiceLabels.join(t('common.listSeparator')),
  });
}

interface ExportFlow {
  isExporting: boolean;
  startExport: () => Promise<void>;
  /** The error or the warning of the last export; render it. */
  notice: ReactElement | null;
}

export function useExport(noticeStyle?: StyleProp<ViewStyle>): ExportFlow {
  const { t } = useTranslation();
  const exportData = useAppStore(state => state.exportData);
  const [result, setResult] = useState<ExportResult | null>(null);
  const { isRunning, runTask } = useExclusiveTask(async () => {
    setResult(null);
    setResult(await exportData());
  });
  const message = result && formatResult(result, t);
  useAnnouncement(message);
  const notice =
    result && message ? (
      <View role="alert" accessible style={noticeStyle}>
        <Notice
          icon="alert"
          tone={'error' in result ? 'error' : 'accent'}
          text={message}
        />
      </View>
    ) : null;
  return { isExporting: isRunning, startExport: runTask, notice };
}
