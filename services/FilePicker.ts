/** A temporary copy of the file that the user chose. */
export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Never throws. */
  deleteCopy(): void;
}

export interface FilePicker {
  /** Offers files of every type. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
