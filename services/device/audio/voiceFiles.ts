import { TurboModuleRegistry } from 'react-native';

import type { VoiceFileStore } from '../../VoiceFileStore';

type FileSystem = typeof import('@dr.pogodin/react-native-fs');

/**
 * The package throws at import without its native module. Metro reports that as
 * fatal, and evaluates a namespace import at launch despite inlineRequires.
 */
function loadFileSystem(): FileSystem {
  if (!TurboModuleRegistry.get('ReactNativeFs'))
    throw new Error('The ReactNativeFs native module is not linked');
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the import must follow the check above
  return require('@dr.pogodin/react-native-fs');
}

/** Never store the result: iOS moves the document directory on an update. */
function getDirectoryPath(): string {
  return `${loadFileSystem().DocumentDirectoryPath}/voices`;
}

function getFilePath(fileName: string): string {
  return `${getDirectoryPath()}/${fileName}`;
}

async function deletePath(path: string): Promise<void> {
  const fs = loadFileSystem();
  if (await fs.exists(path)) await fs.unlink(path);
}

/** Calls `writePath` with a new, unique path, and returns its file name. */
async function createFile(
  writePath: (path: string) => Promise<void>
): Promise<string> {
  const fileName = `${Date.now()}-${Math.random().toString(36).slice(2)}.m4a`;
  const path = getFilePath(fileName);
  await loadFileSystem().mkdir(getDirectoryPath(), {
    NSURLIsExcludedFromBackupKey: true,
  });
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
  const fs = loadFileSystem();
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
    const fs = loadFileSystem();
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
    const fs = loadFileSystem();
    const path = getDirectoryPath();
    return (await fs.exists(path)) ? fs.readdir(path) : [];
  },
  readBase64: async fileName =>
    loadFileSystem().readFile(getFilePath(fileName), 'base64'),
  writeBase64: audioBase64 =>
    createFile(path => loadFileSystem().writeFile(path, audioBase64, 'base64')),
  deleteFile: async fileName => deletePath(getFilePath(fileName)),
};
