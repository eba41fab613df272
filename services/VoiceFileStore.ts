/** The directory of recorded voice clips, addressed by file name. */
export interface VoiceFileStore {
  listFileNames(): Promise<string[]>;
  readBase64(fileName: string): Promise<string>;
  /** Writes a file under a new, unique name and returns that name. */
  writeBase64(audioBase64: string): Promise<string>;
  /** Resolves also when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}
