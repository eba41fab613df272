import { ArraySchema, ObjectSchema } from 'yup';
import type { Schema } from 'yup';

import { EXPORT_VERSION } from './fileFormat';
import type { ExportFile } from './fileFormat';
import { exportFileSchema } from './fileSchema';

export type ParseError = 'foreignFile' | 'damaged' | 'newerVersion';
type ParseResult = { file: ExportFile } | { error: ParseError };

const PREFIX_BYTE_COUNT = 1024;
/** Empty, a brace after at most a byte order mark and spaces, or the marker key. */
const DAMAGED_PREFIX_PATTERN = /^$|^[^{]{0,7}\{|"exportedAt"/;

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * Copies `value` without the fields that `schema` does not declare, and without
 * a null in a non-nullable field. Unlike yup's cast, it converts no type.
 */
function pickKnownFields(schema: unknown, value: unknown): unknown {
  if (schema instanceof ArraySchema && Array.isArray(value))
    return value.map(element => pickKnownFields(schema.innerType, element));
  if (!(schema instanceof ObjectSchema) || !isRecord(value)) return value;

  const record: Record<string, unknown> = {};
  for (const [name, field] of Object.entries(schema.fields)) {
    const fieldValue = value[name];
    if (fieldValue === undefined) continue;
    if (fieldValue === null && !(field as Schema).isType(null)) continue;
    record[name] = pickKnownFields(field, fieldValue);
  }
  return record;
}

function validateContent(
  content: unknown,
  bundledItemIds: readonly string[]
): ParseResult {
  if (!isRecord(content)) return { error: 'foreignFile' };
  if (!('exportedAt' in content || 'itemStates' in content))
    return { error: 'foreignFile' };
  if (typeof content.version === 'number' && content.version > EXPORT_VERSION)
    return { error: 'newerVersion' };

  const file: ExportFile = exportFileSchema.validateSync(
    pickKnownFields(exportFileSchema, content),
    { strict: true, disableStackTrace: true }
  );
  const hasIdCollision = file.customItems?.some(item =>
    bundledItemIds.includes(item.id)
  );
  return hasIdCollision ? { error: 'damaged' } : { file };
}

/** Decodes and validates `bytes`. No custom item may use one of `bundledItemIds`. */
export function parseExportFile(
  bytes: Uint8Array,
  bundledItemIds: readonly string[]
): ParseResult {
  try {
    // Without `fatal`, names in another encoding would be imported as U+FFFD.
    const json = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return validateContent(JSON.parse(json), bundledItemIds);
  } catch {
    const prefix = String.fromCharCode(...bytes.subarray(0, PREFIX_BYTE_COUNT));
    const isDamaged = DAMAGED_PREFIX_PATTERN.test(prefix);
    return { error: isDamaged ? 'damaged' : 'foreignFile' };
  }
}
