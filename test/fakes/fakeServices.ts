import { randomUUID } from 'node:crypto';
import { buildUserData, DEFAULT_DATE } from '../builders';
import { FakeBackupFileReader } from './fakeBackupFileReader';
import { FakeClock } from './fakeClock';
import { FakeExporter } from './fakeExporter';
import { FakeStorage } from './fakeStorage';

export interface FakeServiceOptions {
  /** The date of the default clock. */
  date?: string;
  /** Collections that replace those of `buildUserData` in the default storage. A string is stored as it is. */
  data?: object;
  storage?: FakeStorage;
  /** Keys whose read from `storage` rejects. */
  unreadableKeys?: string[];
  clock?: FakeClock;
  countryCode?: string;
}

export function createFakeServices({
  date = DEFAULT_DATE,
  data,
  storage = new FakeStorage(buildUserData(data)),
  unreadableKeys = [],
  clock = new FakeClock(`${date}T12:00:00Z`),
  countryCode = 'US',
}: FakeServiceOptions = {}) {
  unreadableKeys.forEach(key => storage.unreadableKeys.add(key));
  return {
    storage,
    clock,
    exporter: new FakeExporter(),
    backupFileReader: new FakeBackupFileReader(),
    haptics: { triggerLightImpact: jest.fn() },
    generateId: () => randomUUID(),
    getCountryCode: () => countryCode,
  };
}
