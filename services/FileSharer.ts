/** Opens the share sheet. Resolution does not imply that the file was saved. */
export interface FileSharer {
  shareImage(uri: string): Promise<void>;
  /** Writes `content` to a cached file named `fileName` and shares it. */
  shareJson(fileName: string, content: string): Promise<void>;
  /** Deletes the files that shareJson has written. */
  deleteCachedFiles(): Promise<void>;
}
