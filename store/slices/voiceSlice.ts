import type { SliceContext } from '../AppState';
import { createTaskQueue } from '../createTaskQueue';
import { getCorruptKey, getTableKey } from '../persistence/storageKeys';

export interface VoiceSlice {
  /**
   * Deletes every voice file that no row names. Does nothing while the stored
   * rows could differ from those in memory. Never rejects.
   */
  deleteOrphanedVoiceFiles(): Promise<void>;
}

const CORRUPT_VOICES_KEY = getCorruptKey(getTableKey('voices'));

export function createVoiceSlice({ get, services }: SliceContext): VoiceSlice {
  const { logger, storage, voiceFileStore } = services;
  const enqueueTask = createTaskQueue();

  async function deleteOrphanedFiles(): Promise<void> {
    if (get().unreadableTables.includes('voices')) return;
    const fileNames = await voiceFileStore.listFileNames();
    if (fileNames.length === 0) return;
    if ((await storage.getItem(CORRUPT_VOICES_KEY)) !== null) return;

    const { voices } = get().tables;
    if (!(await get().flushWrites()) || get().tables.voices !== voices) return;
    for (const fileName of fileNames) {
      if (!voices.some(voice => voice.filePath === fileName))
        await voiceFileStore.deleteFile(fileName);
    }
  }

  return {
    deleteOrphanedVoiceFiles: () =>
      enqueueTask(deleteOrphanedFiles).catch(error =>
        logger.logError('Deleting the orphaned voice files failed', error)
      ),
  };
}
