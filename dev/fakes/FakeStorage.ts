import type { KeyValueStorage } from '@/services/KeyValueStorage';

/** The subset of the Web Storage API that FakeStorage uses. */
export type StorageBackend = Pick<
  Storage,
  'getItem' | 'setItem' | 'removeItem' | 'clear'
>;

export function createMemoryBackend(
  values = new Map<string, string>()
): StorageBackend {
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: key => void values.delete(key),
    clear: () => values.clear(),
  };
}

export class FakeStorage implements KeyValueStorage {
  /** Reads of these keys reject. */
  readonly unreadableKeys = new Set<string>();
  /** Writes and removals reject once this reaches 0. */
  remainingWriteCount = Infinity;

  constructor(readonly backend: StorageBackend = createMemoryBackend()) {}

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key))
      throw new Error(`Simulated read failure for key "${key}"`);
    return this.backend.getItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.consumeWrite(key);
    this.backend.setItem(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.consumeWrite(key);
    this.backend.removeItem(key);
  }

  private consumeWrite(key: string): void {
    if (this.remainingWriteCount <= 0)
      throw new Error(`Simulated write failure for key "${key}"`);
    this.remainingWriteCount -= 1;
  }
}
