import * as v from 'valibot';
import { APP_VERSION } from '../common/appVersion';
import { ChangeRejectedError } from '../common/changeRejectedError';
import type { LocalDate } from '../common/dateTypes';
import { MAX_BACKUP_BYTE_COUNT } from '../common/limits';
import type { CollectionKey, UserData } from '../common/models';
import type { Clock } from '../common/services';
import { escapeLoneSurrogates } from '../core/export/surrogates';
import { removeDuplicates } from './backupUniqueness';
import { CHUNK_KEY_SEPARATOR } from './chunkedStorage';
import {
  CORRUPT_DATA_KEY_PREFIX,
  type CorruptData,
  getCorruptDataKey,
} from './repository';
import {
  COLLECTION_KEYS,
  hasNewerSchemaVersion,
  localDateSchema,
  RECORD_SCHEMAS,
  SCHEMA_VERSION,
} from './schemas';

const BACKUP_FORMAT = 'daily-rule-journal-backup';
const FILE_PREFIX = `{"format":"${BACKUP_FORMAT}"`;

export interface Backup {
  createdDate: LocalDate;
  data: UserData;
  corruptData: CorruptData;
}

export type ParseBackupResult =
  | { status: 'valid'; backup: Backup }
  | {
      status:
        | 'empty'
        | 'unknownFormat'
        | 'truncated'
        | 'newerSchemaVersion'
        | 'invalid';
    }
  | {
      status: 'invalidRecord' | 'duplicateRecord';
      collectionKey: CollectionKey;
    };

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const fileSizeSchema = v.pipe(v.string(), v.maxBytes(MAX_BACKUP_BYTE_COUNT));

/** These become storage keys, so none may name a collection or a chunk. */
const corruptDataKeySchema = v.pipe(
  v.string(),
  v.startsWith(CORRUPT_DATA_KEY_PREFIX),
  v.excludes(CHUNK_KEY_SEPARATOR),
);

const backupSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  createdDate: localDateSchema,
  data: v.object({
    profile: RECORD_SCHEMAS.profile,
    settings: RECORD_SCHEMAS.settings,
    commitments: v.array(RECORD_SCHEMAS.commitments),
    checkins: v.array(RECORD_SCHEMAS.checkins),
    dayRecords: v.array(RECORD_SCHEMAS.dayRecords),
    reviews: v.array(RECORD_SCHEMAS.reviews),
    journal: v.array(RECORD_SCHEMAS.journal),
    drafts: v.array(RECORD_SCHEMAS.drafts),
  }),
  corruptData: v.record(corruptDataKeySchema, v.string()),
});

/**
 * Returns the contents of a backup file, which `parseBackup` always accepts: a collection with duplicate
 * records is written without them and copied whole to `corruptData`, and a file over the size limit throws.
 */
export function serializeBackup(
  data: UserData,
  corruptData: CorruptData,
  clock: Clock,
): string {
  const { uniqueData, duplicatedKeys } = removeDuplicates(data);
  const copies = duplicatedKeys.map(key => [
    `${getCorruptDataKey(key, clock.getTimestamp())}:duplicates`,
    JSON.stringify(data[key]),
  ]);
  const contents = escapeLoneSurrogates(
    JSON.stringify({
      format: BACKUP_FORMAT,
      schemaVersion: SCHEMA_VERSION,
      appVersion: APP_VERSION,
      createdDate: clock.getLocalDate(),
      data: uniqueData,
      corruptData: { ...corruptData, ...Object.fromEntries(copies) },
    }),
  );
  if (!v.is(fileSizeSchema, contents)) {
    throw new ChangeRejectedError(
      'backupTooLarge',
      `backup size must be at most ${MAX_BACKUP_BYTE_COUNT} bytes`,
    );
  }
  return contents;
}

function validateBackup(value: unknown): ParseBackupResult {
  if (!v.is(formatSchema, value)) {
    return { status: 'unknownFormat' };
  }
  if (hasNewerSchemaVersion(value)) {
    return { status: 'newerSchemaVersion' };
  }

  const result = v.safeParse(backupSchema, value, { abortEarly: true });
  if (!result.success) {
    const path = v.getDotPath(result.issues[0]);
    const collectionKey = COLLECTION_KEYS.find(key =>
      path?.startsWith(`data.${key}`),
    );
    return collectionKey
      ? { status: 'invalidRecord', collectionKey }
      : { status: 'invalid' };
  }

  const [collectionKey] = removeDuplicates(result.output.data).duplicatedKeys;
  return collectionKey
    ? { status: 'duplicateRecord', collectionKey }
    : { status: 'valid', backup: result.output };
}

/** Validates a whole backup file. Never throws: a failure is reported in `status`. */
export function parseBackup(contents: string): ParseBackupResult {
  // `trim` also removes a byte order mark.
  const text = contents.trim();
  if (text === '') {
    return { status: 'empty' };
  }

  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    const isOwnFormat =
      FILE_PREFIX.startsWith(text) || text.includes(`"${BACKUP_FORMAT}"`);
    return { status: isOwnFormat ? 'truncated' : 'unknownFormat' };
  }
  return validateBackup(value);
}
