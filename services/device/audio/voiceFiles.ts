import * as fs from '@dr.pogodin/react-native-fs';
import { TurboModuleRegistry } from 'react-native';

import type { VoiceFileStore } from '../../VoiceFileStore';

/** Never store the result: iOS moves the document directory on an update. */
function getDirectoryPath(): string {
  // Every function below calls this before its first use of `fs`, whose
  // deferred import is a fatal error without the native module.
  if (!TurboModuleRegistry.get('ReactNativeFs'))
    throw new Error('The ReactNativeFs native module is not linked');
  return `${fs.DocumentDirectoryPath}/voices`;
}

function getFilePath(fileName: string): string {
  return `${getDirectoryPath()}/${fileName}`;
}

async function deletePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

/** Calls `writePath` with a new, unique path, and returns its file name. */
async function createFile(
  writePath: (path: string) => Promise<void>
): Promise<string> {
  const fileName = `${Date.now()}-${Math.random().toString(36).slice(2)}.m4a`;
  const path = getFilePath(fileName);
  await fs.mkdir(getDirectoryPath(), { NSURLIsExcludedFromBackupKey: true });
  try {
    await writePath(path);
  } catch (error) {
    // A full disk leaves a partial file.
    await deletePath(path);
    throw error;
  }
  return fileName;
}

function toPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Resolves to null when the file does not exist. */
export async function getVoiceFileUri(
  fileName: string
): Promise<string | null> {
  const path = getFilePath(fileName);
  return (await fs.exists(path)) ? `file://${encodeURI(path)}` : null;
}

/**
 * Moves the recorder's file at `uri` into the voice directory and returns its
 * name. Rejects for a file smaller than `minByteCount`.
 */
export function moveRecordedFile(
  uri: string,
  minByteCount: number
): Promise<string> {
  return createFile(async path => {
    await fs.moveFile(toPath(uri), path);
    const { size } = await fs.stat(path);
    if (size < minByteCount)
      throw new Error(`Expected at least ${minByteCount} bytes, found ${size}`);
  });
}

export function deleteRecordedFile(uri: string): Promise<void> {
  return deletePath(toPath(uri));
}

export const deviceVoiceFileStore: VoiceFileStore = {
  listFileNames: async () => {
    const path = getDirectoryPath();
    return (await fs.exists(path)) ? fs.readdir(path) : [];
  },
  readBase64: async fileName => {
    const path = getFilePath(fileName);
    return fs.readFile(path, 'base64');
  },
  writeBase64: audioBase64 =>
    createFile(path => fs.writeFile(path, audioBase64, 'base64')),
  deleteFile: async fileName => deletePath(getFilePath(fileName)),
};
