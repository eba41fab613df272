import type { SliceContext } from '../AppState';

export type BackupSlice = Record<never, never>;

export function createBackupSlice(_context: SliceContext): BackupSlice {
  return {};
}
