import type { VoiceFileStore } from '@/services/VoiceFileStore';

import type { StorageBackend } from '../FakeStorage';

const INDEX_KEY = 'preview:voiceFiles';

function getFileKey(fileName: string): string {
  return `${INDEX_KEY}:${fileName}`;
}

/** Keeps base64 audio by file name in `backend`, so that it survives a reload. */
export class FakeVoiceFileStore implements VoiceFileStore {
  /** Writes and deletions reject once this reaches 0. */
  remainingWriteCount = Infinity;

  constructor(private readonly backend: StorageBackend) {}

  getFiles(): Record<string, string> {
    return Object.fromEntries(
      this.readIndex().map(fileName => [
        fileName,
        this.backend.getItem(getFileKey(fileName)) ?? '',
      ])
    );
  }

  setFiles(files: Record<string, string>): void {
    for (const fileName of this.readIndex())
      this.backend.removeItem(getFileKey(fileName));
    for (const [fileName, audioBase64] of Object.entries(files))
      this.backend.setItem(getFileKey(fileName), audioBase64);
    this.writeIndex(Object.keys(files));
  }

  async listFileNames(): Promise<string[]> {
    return this.readIndex();
  }

  async readBase64(fileName: string): Promise<string> {
    const audioBase64 = this.backend.getItem(getFileKey(fileName));
    if (audioBase64 === null)
      throw new Error(`No voice file named "${fileName}"`);
    return audioBase64;
  }

  async writeBase64(audioBase64: string): Promise<string> {
    this.consumeWrite();
    const fileName = `voice-${Math.random().toString(36).slice(2)}.m4a`;
    this.backend.setItem(getFileKey(fileName), audioBase64);
    this.writeIndex([...this.readIndex(), fileName]);
    return fileName;
  }

  async deleteFile(fileName: string): Promise<void> {
    this.consumeWrite();
    this.backend.removeItem(getFileKey(fileName));
    this.writeIndex(this.readIndex().filter(name => name !== fileName));
  }

  private readIndex(): string[] {
    return JSON.parse(this.backend.getItem(INDEX_KEY) ?? '[]');
  }

  private writeIndex(fileNames: string[]): void {
    if (fileNames.length === 0) this.backend.removeItem(INDEX_KEY);
    else this.backend.setItem(INDEX_KEY, JSON.stringify(fileNames));
  }

  private consumeWrite(): void {
    if (this.remainingWriteCount <= 0)
      throw new Error('Simulated voice file write failure');
    this.remainingWriteCount -= 1;
  }
}
