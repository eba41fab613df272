export interface KeyValueStorage {
  /** Resolves to null for a missing key and rejects for an unreadable one. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
