/**
 * Creates an in-memory `RNFSManager` that follows RNFSManager.m and RNFSManager.java of react-native-fs:
 * contents are Base64, paths are not percent-decoded, and a missing path or parent directory rejects.
 */
export function createFakeFileSystemModule() {
  const files = new Map<string, Buffer>();
  const directories = new Set(['/app/Library/Caches']);

  function hasPath(path) {
    return files.has(path) || directories.has(path);
  }

  function assertPathExists(path) {
    if (!hasPath(path)) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
  }

  function readBytes(path) {
    assertPathExists(path);
    return files.get(path);
  }

  function writeBytes(path, bytes) {
    assertPathExists(path.slice(0, path.lastIndexOf('/')));
    files.set(path, bytes);
  }

  return {
    files,
    RNFSCachesDirectoryPath: '/app/Library/Caches',
    RNFSLibraryDirectoryPath: '/app/Library',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    exists: jest.fn(async path => hasPath(path)),
    stat: jest.fn(async path => ({ size: readBytes(path).length })),
    readFile: jest.fn(async path => readBytes(path).toString('base64')),
    mkdir: jest.fn(async path => {
      directories.add(path);
    }),
    writeFile: jest.fn(async (path, base64Contents) => {
      writeBytes(path, Buffer.from(base64Contents, 'base64'));
    }),
    copyFile: jest.fn(async (sourcePath, destinationPath) => {
      writeBytes(destinationPath, readBytes(sourcePath));
    }),
    moveFile: jest.fn(async (sourcePath, destinationPath) => {
      if (hasPath(destinationPath)) {
        throw new Error(`An item named '${destinationPath}' already exists`);
      }
      writeBytes(destinationPath, readBytes(sourcePath));
      files.delete(sourcePath);
    }),
    unlink: jest.fn(async path => {
      assertPathExists(path);
      directories.delete(path);
      for (const filePath of files.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) {
          files.delete(filePath);
        }
      }
    }),
  };
}
