import { toLocalDate } from '../dates';
import type { Instant } from '../dates';
import { DEFAULT_TABLES } from '../tables';
import type { Profile, Tables, VoiceClip } from '../tables';

export const EXPORT_VERSION = 1;

export interface ExportedVoice {
  slot: number;
  label: string;
  audioBase64: string;
  durationMs?: number;
  createdAt?: Instant;
}

type OptionalTableName = 'customItems' | 'dailySuggestion' | 'settings';

export interface ExportFile
  extends
    Omit<Tables, OptionalTableName | 'profile' | 'voices'>,
    Partial<Pick<Tables, OptionalTableName>> {
  version: number;
  exportedAt: Instant;
  profile: Profile;
  voices: ExportedVoice[];
}

export function getExportFileName(now: Date): string {
  return `sonaneko-${toLocalDate(now)}.json`;
}

export function createExportedVoice(
  { slot, label, durationMs, createdAt }: VoiceClip,
  audioBase64: string
): ExportedVoice {
  return { slot, label, durationMs, createdAt, audioBase64 };
}

export function serializeExportFile(
  tables: Tables,
  voices: ExportedVoice[],
  now: Date
): string {
  return JSON.stringify({
    version: EXPORT_VERSION,
    exportedAt: now.toISOString(),
    ...tables,
    voices,
  });
}

/** A `voice` without a duration gets durationMs 0, which means unknown. */
export function createImportedClip(
  voice: ExportedVoice,
  filePath: string,
  exportedAt: Instant
): VoiceClip {
  const { slot, label, durationMs = 0, createdAt = exportedAt } = voice;
  return { slot, label, filePath, durationMs, createdAt };
}

export function createImportedTables(
  file: ExportFile,
  voices: VoiceClip[]
): Tables {
  const { version, exportedAt, ...tables } = file;
  return { ...DEFAULT_TABLES, ...tables, voices };
}
