export type BackupServices = Record<never, never>;
