import { AndroidLimitStorage } from '../../test/fakes/androidLimitStorage';
import { createChunkedStorage, MAX_CHUNK_LENGTH } from './chunkedStorage';

/** Three chunks of 3-byte characters. */
const LONG_VALUE = '語'.repeat(2 * MAX_CHUNK_LENGTH + 1);

async function createStorageWithJournal(value) {
  const deviceStorage = new AndroidLimitStorage();
  const storage = createChunkedStorage(deviceStorage);
  await storage.setItem('journal', value);
  return { storage, deviceStorage };
}

it('stores a short value under its own key', async () => {
  const { deviceStorage } = await createStorageWithJournal('[]');

  expect([...deviceStorage.values]).toEqual([['journal', '[]']]);
});

it('reads back a value over the row limit', async () => {
  const { storage } = await createStorageWithJournal(LONG_VALUE);

  expect(await storage.getItem('journal')).toBe(LONG_VALUE);
});

it('writes all chunks in one transaction', async () => {
  const { deviceStorage } = await createStorageWithJournal(LONG_VALUE);

  expect(deviceStorage.writeCount).toBe(1);
});

it('does not split a surrogate pair', async () => {
  const { storage } = await createStorageWithJournal(
    `${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🙏b`,
  );

  expect((await storage.getItem('journal')).slice(-4)).toBe('a🙏b');
});

it('leaves no chunk when a value shrinks', async () => {
  const { storage, deviceStorage } = await createStorageWithJournal(LONG_VALUE);

  await storage.setItem('journal', '[]');

  expect([...deviceStorage.values]).toEqual([['journal', '[]']]);
});

it('leaves no old text when the removal of stale chunks fails', async () => {
  const { storage, deviceStorage } = await createStorageWithJournal(LONG_VALUE);
  jest
    .spyOn(deviceStorage, 'multiRemove')
    .mockRejectedValue(new Error('simulated failure'));

  await storage.setItem('journal', '[]');

  expect([...deviceStorage.values.values()]).toEqual(['[]', '', '', '']);
});

it('keeps the old value when a write fails', async () => {
  const { storage, deviceStorage } = await createStorageWithJournal(LONG_VALUE);
  deviceStorage.failNextWrite();

  await expect(storage.setItem('journal', '[]')).rejects.toThrow(
    'simulated write failure',
  );

  expect(await storage.getItem('journal')).toBe(LONG_VALUE);
});

it('does not list chunk keys', async () => {
  const { storage } = await createStorageWithJournal(LONG_VALUE);

  expect(await storage.getAllKeys()).toEqual(['journal']);
});

it('removes the chunks with their key', async () => {
  const { storage, deviceStorage } = await createStorageWithJournal(LONG_VALUE);

  await storage.multiRemove(['journal']);

  expect(deviceStorage.values.size).toBe(0);
});

it('returns invalid JSON when a chunk inside a string is missing', async () => {
  const { storage, deviceStorage } = await createStorageWithJournal(
    JSON.stringify([LONG_VALUE]),
  );
  deviceStorage.values.delete('journal:chunk:1');

  const value = await storage.getItem('journal');

  expect(() => JSON.parse(value)).toThrow(SyntaxError);
});
