/** The first 12 bytes of an .m4a file. */
const M4A_HEADER_BASE64 = 'AAAAHGZ0eXBNNEEg';
/** 128 kbit/s, the recorder's bit rate. */
const BYTES_PER_MS = 16;

/** Returns undecodable filler with the size of a recording of `durationMs`. */
export function createSampleAudioBase64(durationMs: number): string {
  const tripletCount = Math.round((durationMs * BYTES_PER_MS) / 3);
  return M4A_HEADER_BASE64 + 'c29u'.repeat(tripletCount);
}
