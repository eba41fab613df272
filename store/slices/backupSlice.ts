import { BUNDLED_ITEMS } from '@/content/items/bagItems';
import {
  createExportedVoice,
  createImportedClip,
  createImportedTables,
  getExportFileName,
  serializeExportFile,
} from '@/domain/backup/fileFormat';
import type { ExportFile, ExportedVoice } from '@/domain/backup/fileFormat';
import { IMPORT_LIMITS } from '@/domain/backup/fileSchema';
import { parseExportFile } from '@/domain/backup/parseExportFile';
import type { ParseError } from '@/domain/backup/parseExportFile';
import type { VoiceClip } from '@/domain/tables';

import type { SliceContext } from '../AppState';

export type ExportResult =
  { omittedVoiceLabels: string[] } | { error: 'unreadable' | 'failed' };
export type ImportError = ParseError | 'tooLarge' | 'unreadable';
export type PickResult = { file: ExportFile } | { error: ImportError };

/** None of these actions rejects. */
export interface BackupSlice {
  /** Opens the share sheet with all data. Omits a clip whose audio is unreadable. */
  exportData(): Promise<ExportResult>;
  /** Validates the file that the user picks; null on cancellation. Writes nothing. */
  pickImportFile(): Promise<PickResult | null>;
  /** Replaces all data with `file`. After false, no data has changed. */
  importData(file: ExportFile): Promise<boolean>;
  /** Deletes all data. After false, no data has changed. */
  deleteProfile(): Promise<boolean>;
  deleteCachedExports(): Promise<void>;
}

export function createBackupSlice({
  get,
  services,
}: SliceContext): BackupSlice {
  const { clock, filePicker, fileSharer, logger, notifier, voiceFileStore } =
    services;

  async function readVoice(clip: VoiceClip): Promise<ExportedVoice | null> {
    try {
      const audioBase64 = await voiceFileStore.readBase64(clip.filePath);
      return audioBase64 ? createExportedVoice(clip, audioBase64) : null;
    } catch (error) {
      logger.logError(`Reading voice file "${clip.filePath}" failed`, error);
      return null;
    }
  }

  async function exportData(): Promise<ExportResult> {
    if (get().unreadableTables.length > 0) await get().refreshTables();
    const { tables, unreadableTables } = get();
    // An unreadable table holds defaults, so the export would be incomplete.
    if (unreadableTables.length > 0) return { error: 'unreadable' };

    const voices = await Promise.all(tables.voices.map(readVoice));
    const now = clock.getNow();
    const readableVoices = voices.filter(voice => voice !== null);
    try {
      await fileSharer.shareJson(
        getExportFileName(now),
        serializeExportFile(tables, readableVoices, now)
      );
    } catch (error) {
      logger.logError('FileSharer.shareJson failed', error);
      return { error: 'failed' };
    }
    const omittedClips = tables.voices.filter((_, index) => !voices[index]);
    return { omittedVoiceLabels: omittedClips.map(clip => clip.label) };
  }

  async function readPickedFile(): Promise<PickResult | null> {
    const pickedFile = await filePicker.pickFile();
    if (!pickedFile) return null;
    try {
      if (pickedFile.byteCount > IMPORT_LIMITS.byteCount)
        return { error: 'tooLarge' };
      const bundledItemIds = BUNDLED_ITEMS.map(item => item.id);
      return parseExportFile(await pickedFile.readBytes(), bundledItemIds);
    } finally {
      pickedFile.deleteCopy();
    }
  }

  async function writeImport(file: ExportFile): Promise<void> {
    const clips: VoiceClip[] = [];
    // Sequential, so that no write is in flight when a failure starts the cleanup.
    for (const voice of file.voices) {
      const fileName = await voiceFileStore.writeBase64(voice.audioBase64);
      clips.push(createImportedClip(voice, fileName, file.exportedAt));
    }
    await get().replaceTables(createImportedTables(file, clips));
  }

  function deleteCachedExports(): Promise<void> {
    return fileSharer
      .deleteCachedFiles()
      .catch(error =>
        logger.logError('FileSharer.deleteCachedFiles failed', error)
      );
  }

  /** Awaits an atomic `replacement`, then removes the files and notifications of the old data. */
  async function completeReplacement(
    operationName: string,
    replacement: Promise<void>
  ): Promise<boolean> {
    try {
      await replacement;
      await deleteCachedExports();
      await notifier
        .dismissDelivered()
        .catch(error =>
          logger.logError('Notifier.dismissDelivered failed', error)
        );
      return true;
    } catch (error) {
      logger.logError(`${operationName} failed`, error);
      return false;
    } finally {
      await get().deleteOrphanedVoiceFiles();
    }
  }

  return {
    exportData,
    deleteCachedExports,
    pickImportFile: () =>
      readPickedFile().catch(error => {
        logger.logError('Picking or reading the import file failed', error);
        return { error: 'unreadable' };
      }),
    importData: file => completeReplacement('importData', writeImport(file)),
    deleteProfile: () =>
      completeReplacement('deleteProfile', get().clearTables()),
  };
}
