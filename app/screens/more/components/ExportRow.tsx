import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useExport } from '@/components/backup/useExport';
import { useTranslation } from '@/hooks/useTranslation';

import { TaskRow } from './TaskRow';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { isExporting, startExport, notice } = useExport(styles.notice);
  return (
    <View>
      <TaskRow
        testID="export-button"
        icon="export-variant"
        iconTone="violet"
        title={t('export.title')}
        description={t('export.description')}
        progressText={isExporting ? t('export.progress') : null}
        onPress={startExport}
      />
      {notice}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: 12 },
});
