import type { FilePicker, PickedFile } from '@/services/FilePicker';

export type FileSource = Omit<PickedFile, 'deleteCopy'>;

export class FakeFilePicker implements FilePicker {
  readCount = 0;
  /** The number of picked files whose copy has not been deleted. */
  cachedCopyCount = 0;
  /** Supplies the user's choice; null is a cancellation. */
  chooseFile: () => Promise<FileSource | null> = async () => null;

  /** Makes every later pick return `content`; a string is encoded as UTF-8. */
  setFileContent(content: string | Uint8Array): void {
    const bytes =
      typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.chooseFile = async () => ({
      byteCount: bytes.length,
      readBytes: async () => bytes,
    });
  }

  async pickFile(): Promise<PickedFile | null> {
    const source = await this.chooseFile();
    if (!source) return null;
    this.cachedCopyCount += 1;
    return {
      byteCount: source.byteCount,
      readBytes: () => {
        this.readCount += 1;
        return source.readBytes();
      },
      deleteCopy: () => {
        this.cachedCopyCount -= 1;
      },
    };
  }
}
