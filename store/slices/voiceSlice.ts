import type { VoiceClip } from '@/domain/tables';
import { upsertVoice } from '@/domain/voices';
import type { Take } from '@/services/VoiceRecorder';

import type { SliceContext } from '../AppState';
import { createTaskQueue } from '../createTaskQueue';
import { getCorruptKey, getTableKey } from '../persistence/storageKeys';

export interface VoiceSlice {
  /** Puts `take` in `slot`. A replaced clip's file is deleted after the write. */
  saveVoice(slot: number, label: string, take: Take): Promise<boolean>;
  renameVoice(slot: number, label: string): Promise<boolean>;
  deleteVoice(slot: number): Promise<boolean>;
  /** Deletes the file of `take`, unless it was saved. Never rejects. */
  discardTake(take: Take): Promise<void>;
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

  async function deleteUnusedFile(fileName: string): Promise<void> {
    if (get().tables.voices.some(voice => voice.filePath === fileName)) return;
    await voiceFileStore
      .deleteFile(fileName)
      .catch(error =>
        logger.logError(`Deleting voice file "${fileName}" failed`, error)
      );
  }

  /** Applies `change`, then deletes the file that `slot` no longer names. */
  function changeSlot(
    slot: number,
    change: (voices: VoiceClip[], now: Date) => VoiceClip[]
  ): Promise<boolean> {
    return enqueueTask(async () => {
      const previousVoice = get().tables.voices.find(
        voice => voice.slot === slot
      );
      const isApplied = await get().applyChange(({ voices }, now) => ({
        voices: change(voices, now),
      }));
      // Until the write succeeds, the stored row names the previous file.
      if (isApplied && previousVoice && (await get().flushWrites()))
        await deleteUnusedFile(previousVoice.filePath);
      return isApplied;
    });
  }

  async function deleteOrphanedFiles(): Promise<void> {
    if (get().unreadableTables.includes('voices')) return;
    const fileNames = await voiceFileStore.listFileNames();
    if (fileNames.length === 0) return;
    if ((await storage.getItem(CORRUPT_VOICES_KEY)) !== null) return;

    const { voices } = get().tables;
    if (!(await get().flushWrites()) || get().tables.voices !== voices) return;
    for (const fileName of fileNames) await deleteUnusedFile(fileName);
  }

  return {
    saveVoice: (slot, label, take) =>
      changeSlot(slot, (voices, now) =>
        upsertVoice(voices, {
          slot,
          label: label.trim(),
          filePath: take.fileName,
          durationMs: take.durationMs,
          createdAt: now.toISOString(),
        })
      ),
    renameVoice: (slot, label) =>
      changeSlot(slot, voices =>
        voices.map(voice =>
          voice.slot === slot ? { ...voice, label: label.trim() } : voice
        )
      ),
    deleteVoice: slot =>
      changeSlot(slot, voices => voices.filter(voice => voice.slot !== slot)),
    discardTake: take => enqueueTask(() => deleteUnusedFile(take.fileName)),
    deleteOrphanedVoiceFiles: () =>
      enqueueTask(deleteOrphanedFiles).catch(error =>
        logger.logError('Deleting the orphaned voice files failed', error)
      ),
  };
}
