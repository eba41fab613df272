import type { VoiceFileStore } from '@/services/VoiceFileStore';

import type { StorageBackend } from '../FakeStorage';

const BACKEND_KEY = 'preview:voiceFiles';

/** Keeps base64 audio by file name in `backend`, so that it survives a reload. */
export class FakeVoiceFileStore implements VoiceFileStore {
  /** Writes and deletions reject once this reaches 0. */
  remainingWriteCount = Infinity;

  constructor(private readonly backend: StorageBackend) {}

  getFiles(): Record<string, string> {
    return JSON.parse(this.backend.getItem(BACKEND_KEY) ?? '{}');
  }

  setFiles(files: Record<string, string>): void {
    if (Object.keys(files).length === 0) this.backend.removeItem(BACKEND_KEY);
    else this.backend.setItem(BACKEND_KEY, JSON.stringify(files));
  }

  async listFileNames(): Promise<string[]> {
    return Object.keys(this.getFiles());
  }

  async readBase64(fileName: string): Promise<string> {
    const audioBase64 = this.getFiles()[fileName];
    if (audioBase64 === undefined)
      throw new Error(`No voice file named "${fileName}"`);
    return audioBase64;
  }

  async writeBase64(audioBase64: string): Promise<string> {
    this.consumeWrite();
    const fileName = `voice-${Math.random().toString(36).slice(2)}.m4a`;
    this.setFiles({ ...this.getFiles(), [fileName]: audioBase64 });
    return fileName;
  }

  async deleteFile(fileName: string): Promise<void> {
    this.consumeWrite();
    const files = this.getFiles();
    delete files[fileName];
    this.setFiles(files);
  }

  private consumeWrite(): void {
    if (this.remainingWriteCount <= 0)
      throw new Error('Simulated voice file write failure');
    this.remainingWriteCount -= 1;
  }
}
