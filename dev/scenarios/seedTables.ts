import { TABLE_NAMES } from '@/domain/tables';
import type { Tables } from '@/domain/tables';
import { getTableKey } from '@/store/persistence/storageKeys';

import type { StorageBackend } from '../fakes/FakeStorage';

export function seedTables(
  backend: StorageBackend,
  tables: Partial<Tables>
): void {
  for (const name of TABLE_NAMES) {
    if (name in tables)
      backend.setItem(getTableKey(name), JSON.stringify(tables[name]));
  }
}
