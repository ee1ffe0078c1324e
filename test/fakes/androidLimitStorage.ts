import { FakeStorage } from './fakeStorage';

const MAX_ROW_BYTE_COUNT = 2 * 1024 * 1024;

/** Behaves like Android's store: values pass through UTF-8, and one over 2 MiB cannot be read. */
export class AndroidLimitStorage extends FakeStorage {
  async getItem(key: string): Promise<string | null> {
    const value = await super.getItem(key);
    if (value === null) {
      return null;
    }
    const bytes = Buffer.from(value);
    if (bytes.length > MAX_ROW_BYTE_COUNT) {
      throw new Error(
        `value of "${key}" has ${bytes.length} bytes, over the limit of ${MAX_ROW_BYTE_COUNT}`,
      );
    }
    return bytes.toString();
  }
}
