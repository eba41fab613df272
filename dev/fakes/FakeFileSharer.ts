import type { FileSharer } from '@/services/FileSharer';

import type { ActivityLog } from './ActivityLog';

const PREVIEW_LENGTH = 300;

export class FakeFileSharer implements FileSharer {
  /** For an image, `content` is its URI. */
  readonly calls: { fileName: string; content: string }[] = [];
  cachedFileNames: string[] = [];
  isFailing = false;

  constructor(private readonly activityLog: ActivityLog) {}

  async shareImage(uri: string): Promise<void> {
    this.recordCall('image.png', uri);
    this.activityLog.report({
      title: 'Share sheet: image',
      detail: '',
      imageUri: uri,
    });
  }

  async shareJson(fileName: string, content: string): Promise<void> {
    this.recordCall(fileName, content);
    this.cachedFileNames.push(fileName);
    this.activityLog.report({
      title: `Share sheet: ${fileName}`,
      detail: content.slice(0, PREVIEW_LENGTH),
    });
  }

  async deleteCachedFiles(): Promise<void> {
    this.cachedFileNames = [];
  }

  private recordCall(fileName: string, content: string): void {
    if (this.isFailing)
      throw new Error(`Simulated share failure for fileName "${fileName}"`);
    this.calls.push({ fileName, content });
  }
}
