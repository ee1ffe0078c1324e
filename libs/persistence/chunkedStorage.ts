import type { Storage } from '../common/services';

/** In UTF-16 code units. Each takes at most 3 bytes of UTF-8, so a chunk stays under Android's 2 MiB row limit. */
export const MAX_CHUNK_LENGTH = 500_000;

/** The value stored under the key of a split value. It is not valid JSON, so no collection can equal it. */
const MANIFEST_PATTERN = /^chunks:(\d{1,4})$/;
export const CHUNK_KEY_SEPARATOR = ':chunk:';

/** Invalid at any position of a JSON text, so a value with a missing chunk loads as corrupt. */
const MISSING_CHUNK_MARKER = '\n<missing chunk>\n';

function getChunkKey(key: string, index: number): string {
  return `${key}${CHUNK_KEY_SEPARATOR}${index}`;
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Returns the storage entries of one value. No chunk ends inside a surrogate pair, which UTF-8 cannot encode. */
function splitValue(key: string, value: string): Array<[string, string]> {
  if (value.length <= MAX_CHUNK_LENGTH) {
    return [[key, value]];
  }
  const chunkEntries: Array<[string, string]> = [];
  let start = 0;
  while (start < value.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    const end = isHighSurrogate(value.charCodeAt(limit - 1))
      ? limit - 1
      : limit;
    chunkEntries.push([
      getChunkKey(key, chunkEntries.length),
      value.slice(start, end),
    ]);
    start = end;
  }
  return [[key, `chunks:${chunkEntries.length}`], ...chunkEntries];
}

/** Wraps `storage` so that a value of any length can be read back on Android. */
export function createChunkedStorage(storage: Storage): Storage {
  async function listChunkKeys(keys: string[]): Promise<string[]> {
    const storedKeys = await storage.getAllKeys();
    return storedKeys.filter(storedKey =>
      keys.some(key => storedKey.startsWith(key + CHUNK_KEY_SEPARATOR)),
    );
  }

  async function getItem(key: string): Promise<string | null> {
    const value = await storage.getItem(key);
    const manifest = value?.match(MANIFEST_PATTERN);
    if (!manifest) {
      return value;
    }
    const chunks = await Promise.all(
      Array.from({ length: Number(manifest[1]) }, (_, index) =>
        storage.getItem(getChunkKey(key, index)),
      ),
    );
    return chunks.map(chunk => chunk ?? MISSING_CHUNK_MARKER).join('');
  }

  async function multiSet(entries: Record<string, string>): Promise<void> {
    const splitEntries = Object.fromEntries(
      Object.entries(entries).flatMap(([key, value]) => splitValue(key, value)),
    );
    const chunkKeys = await listChunkKeys(Object.keys(entries));
    const staleKeys = chunkKeys.filter(key => !(key in splitEntries));

    // Stale chunks are emptied in the same transaction, so deleted text cannot outlive the write.
    await storage.multiSet({
      ...splitEntries,
      ...Object.fromEntries(staleKeys.map(key => [key, ''])),
    });
    if (staleKeys.length > 0) {
      // The write is already committed. If this removal fails, the next write of the key repeats it.
      await storage.multiRemove(staleKeys).catch(() => undefined);
    }
  }

  return {
    getItem,
    multiSet,
    setItem: (key, value) => multiSet({ [key]: value }),
    multiRemove: async keys =>
      storage.multiRemove([...keys, ...(await listChunkKeys(keys))]),
    getAllKeys: async () => {
      const storedKeys = await storage.getAllKeys();
      return [
        ...new Set(storedKeys.map(key => key.split(CHUNK_KEY_SEPARATOR)[0])),
      ];
    },
  };
}
