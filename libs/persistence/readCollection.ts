import * as v from 'valibot';
import type { CollectionKey } from '../common/models';
import type { Storage } from '../common/services';
import {
  EMPTY_USER_DATA,
  hasNewerSchemaVersion,
  RECORD_SCHEMAS,
} from './schemas';

/** `value` holds the valid records, or the empty collection when there are none. */
export type ReadResult = { key: CollectionKey; value: unknown } & (
  | { status: 'valid' | 'unreadable' | 'newerSchemaVersion' }
  | { status: 'corrupt'; rawValue: string }
);

function parseCollection(key: CollectionKey, rawValue: string): ReadResult {
  const emptyValue = EMPTY_USER_DATA[key];
  const corruptResult: ReadResult = {
    key,
    value: emptyValue,
    status: 'corrupt',
    rawValue,
  };
  const schema: v.GenericSchema = RECORD_SCHEMAS[key];

  let value: unknown;
  try {
    value = JSON.parse(rawValue);
  } catch {
    return corruptResult;
  }

  if (key === 'settings' && hasNewerSchemaVersion(value)) {
    return { key, value: emptyValue, status: 'newerSchemaVersion' };
  }
  if (!Array.isArray(emptyValue)) {
    return v.is(schema, value)
      ? { key, value, status: 'valid' }
      : corruptResult;
  }
  if (!Array.isArray(value)) {
    return corruptResult;
  }
  const validRecords = value.filter(record => v.is(schema, record));
  if (validRecords.length === value.length) {
    return { key, value, status: 'valid' };
  }
  // A copy of the valid records would keep their text after the user deletes them.
  const invalidRecords = value.filter(record => !v.is(schema, record));
  return {
    ...corruptResult,
    value: validRecords,
    rawValue: JSON.stringify(invalidRecords),
  };
}

/** Never rejects: a failure is reported in `status`. */
export function readCollection(
  storage: Storage,
  key: CollectionKey,
): Promise<ReadResult> {
  const emptyValue = EMPTY_USER_DATA[key];
  return storage.getItem(key).then(
    rawValue =>
      rawValue === null
        ? { key, value: emptyValue, status: 'valid' }
        : parseCollection(key, rawValue),
    () => ({ key, value: emptyValue, status: 'unreadable' }),
  );
}
