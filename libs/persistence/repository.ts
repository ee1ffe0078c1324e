import { ChangeRejectedError } from '../common/changeRejectedError';
import type { Timestamp } from '../common/dateTypes';
import type { CollectionKey, UserData } from '../common/models';
import type { Clock, Storage } from '../common/services';
import { readCollection } from './readCollection';
import { COLLECTION_KEYS, SCHEMA_VERSION } from './schemas';

export const CORRUPT_DATA_KEY_PREFIX = 'corruptData:';

/** Raw values that failed validation, by their `corruptData:<key>:<timestamp>` storage key. */
export type CorruptData = Record<string, string>;

export interface StorageStatus {
  /** Collections whose read rejected. */
  unreadableKeys: CollectionKey[];
  /** Collections that held unparseable JSON or an invalid record. */
  corruptKeys: CollectionKey[];
  hasNewerSchemaVersion: boolean;
}

export interface LoadResult {
  data: UserData;
  status: StorageStatus;
}

/** Reads and writes collections. Call it only from inside the write queue. */
export interface Repository {
  loadData(): Promise<LoadResult>;
  /** Writes `changes` and `corruptData` in one transaction. Rejects for a collection that was not loaded. */
  writeChanges(
    changes: Partial<UserData>,
    corruptData?: CorruptData,
  ): Promise<void>;
  /** Returns the stored copies of corrupt values, and the corrupt values that no write has replaced yet. */
  readCorruptData(): Promise<CorruptData>;
  deleteAllData(): Promise<void>;
}

export function getCorruptDataKey(
  key: CollectionKey,
  timestamp: Timestamp,
): string {
  return `${CORRUPT_DATA_KEY_PREFIX}${key}:${timestamp}`;
}

export function createRepository(storage: Storage, clock: Clock): Repository {
  let unreadableKeys = COLLECTION_KEYS;
  let hasNewerSchemaVersion = false;
  let corruptValues: Array<{ key: CollectionKey; rawValue: string }> = [];

  function copyCorruptValues(keys: CollectionKey[]): CorruptData {
    const entries = corruptValues
      .filter(({ key }) => keys.includes(key))
      .map(({ key, rawValue }) => [
        getCorruptDataKey(key, clock.getTimestamp()),
        rawValue,
      ]);
    return Object.fromEntries(entries);
  }

  async function loadData(): Promise<LoadResult> {
    const results = await Promise.all(
      COLLECTION_KEYS.map(key => readCollection(storage, key)),
    );
    unreadableKeys = results
      .filter(result => result.status === 'unreadable')
      .map(result => result.key);
    hasNewerSchemaVersion = results.some(
      result => result.status === 'newerSchemaVersion',
    );
    corruptValues = results.filter(result => result.status === 'corrupt');

    const data: unknown = Object.fromEntries(
      results.map(({ key, value }) => [key, value]),
    );
    const corruptKeys = corruptValues.map(({ key }) => key);
    return {
      data: data as UserData,
      status: { unreadableKeys, corruptKeys, hasNewerSchemaVersion },
    };
  }

  function assertCollectionsLoaded(keys: CollectionKey[]): void {
    if (hasNewerSchemaVersion) {
      throw new ChangeRejectedError(
        'newerSchemaVersion',
        `stored schemaVersion is greater than ${SCHEMA_VERSION}`,
      );
    }
    const unreadableKey = keys.find(key => unreadableKeys.includes(key));
    if (unreadableKey) {
      throw new ChangeRejectedError(
        'collectionUnreadable',
        `collection "${unreadableKey}" has not been read`,
      );
    }
  }

  async function writeChanges(
    changes: Partial<UserData>,
    corruptData: CorruptData = {},
  ): Promise<void> {
    const keys = COLLECTION_KEYS.filter(key => changes[key] !== undefined);
    assertCollectionsLoaded(keys);
    const entries = Object.fromEntries(
      keys.map(key => [key, JSON.stringify(changes[key])]),
    );
    await storage.multiSet({
      ...corruptData,
      ...copyCorruptValues(keys),
      ...entries,
    });
    corruptValues = corruptValues.filter(({ key }) => !keys.includes(key));
  }

  async function readCorruptData(): Promise<CorruptData> {
    const storedKeys = await storage.getAllKeys();
    const copyKeys = storedKeys.filter(key =>
      key.startsWith(CORRUPT_DATA_KEY_PREFIX),
    );
    const entries = await Promise.all(
      copyKeys.map(async key => [key, (await storage.getItem(key)) ?? '']),
    );
    return {
      ...Object.fromEntries(entries),
      ...copyCorruptValues(COLLECTION_KEYS),
    };
  }

  async function deleteAllData(): Promise<void> {
    await storage.multiRemove(await storage.getAllKeys());
    unreadableKeys = [];
    hasNewerSchemaVersion = false;
    corruptValues = [];
  }

  return {
    loadData,
    writeChanges,
    readCorruptData,
    deleteAllData,
  };
}
