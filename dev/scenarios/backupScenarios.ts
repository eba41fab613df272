import { serializeExportFile } from '@/domain/backup/fileFormat';
import { DEFAULT_TABLES } from '@/domain/tables';

import { createUsualTables } from './sampleData';
import { SAMPLE_DONATION_REPORTS } from './sampleDonationReports';
import type { Scenario } from './Scenario';

/** Makes the picker return a sample export, transformed by `editContent`. */
function createPickerScenario(
  editContent = (content: string): string | Uint8Array => content
): Scenario {
  return ({ clock, filePicker }, today) => {
    const tables = {
      ...DEFAULT_TABLES,
      ...createUsualTables(today),
      contacts: [{ id: 1, name: 'Ken', phone: '09000000001' }],
      periods: [{ id: 1, startDate: today }],
    };
    const content = serializeExportFile(tables, [], clock.getNow());
    filePicker.setFileContent(editContent(content));
    return {};
  };
}

/** Each stores no profile; append it to another scenario, as in `usual,import-valid`. */
export const BACKUP_SCENARIOS: Record<string, Scenario> = {
  'import-valid': createPickerScenario(),
  'import-damaged': createPickerScenario(content => content.slice(0, 200)),
  'import-foreign': createPickerScenario(() => '{}'),
  'import-newer': createPickerScenario(content =>
    content.replace('"version":1', '"version":2')
  ),
  'import-too-large': createPickerScenario(() => new Uint8Array(21 * 2 ** 20)),
  'export-pending': ({ fileSharer }) => {
    fileSharer.shareJson = () => new Promise(() => {});
    return {};
  },
  'export-error': ({ fileSharer }) => {
    fileSharer.isFailing = true;
    return {};
  },
  'export-missing-voice': ({ clock }) => ({
    voices: [
      {
        slot: 1,
        label: 'Grandma',
        filePath: 'missing.m4a',
        durationMs: 6000,
        createdAt: clock.getNow().toISOString(),
      },
    ],
  }),
  donations: ({ donationReportSource }) => {
    donationReportSource.getReports = () => SAMPLE_DONATION_REPORTS;
    return {};
  },
};
