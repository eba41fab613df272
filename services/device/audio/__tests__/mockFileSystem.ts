/** The content of the mocked react-native-fs module, by absolute path. */
export const files = new Map();
const directories = new Set();

export let DocumentDirectoryPath;

export function resetFileSystem() {
  files.clear();
  directories.clear();
  DocumentDirectoryPath = '/container-1/Documents';
}

/** Simulates an iOS update, which moves the app's container. */
export function moveDocumentDirectory(nextPath) {
  for (const [path, content] of [...files]) {
    files.delete(path);
    files.set(path.replace(DocumentDirectoryPath, nextPath), content);
  }
  directories.add(`${nextPath}/voices`);
  DocumentDirectoryPath = nextPath;
}

function getContent(path) {
  if (!files.has(path)) throw new Error(`ENOENT: ${path}`);
  return files.get(path);
}

export const mkdir = jest.fn(async path => void directories.add(path));
export const exists = async path => files.has(path) || directories.has(path);
export const stat = async path => ({ size: getContent(path).length });
export const readFile = async path => getContent(path);
export const writeFile = jest.fn(async (path, content) => {
  files.set(path, content);
});

export async function readdir(directory) {
  if (!directories.has(directory)) throw new Error(`ENOENT: ${directory}`);
  return [...files.keys()]
    .filter(path => path.startsWith(`${directory}/`))
    .map(path => path.slice(directory.length + 1));
}

export async function unlink(path) {
  getContent(path);
  files.delete(path);
}

export async function moveFile(sourcePath, targetPath) {
  if (files.has(targetPath)) throw new Error(`EEXIST: ${targetPath}`);
  files.set(targetPath, getContent(sourcePath));
  files.delete(sourcePath);
}
