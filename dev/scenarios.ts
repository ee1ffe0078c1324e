import type { LocalDate } from '../libs/common/dateTypes';
import type { CollectionKey } from '../libs/common/models';
import { getSundayOnOrBefore } from '../libs/core/date/localDate';
import { SCHEMA_VERSION } from '../libs/persistence/schemas';
import { FakeStorage } from '../test/fakes/fakeStorage';
import {
  createHeavyUserData,
  createSampleData,
  type SampleUser,
} from './sampleData';
import { LONGEST_RULE } from './sampleTexts';

export interface Scenario {
  label: string;
  createStorage(user: SampleUser): FakeStorage;
  /** Chooses the date when `?date=` is absent. */
  getDate?(browserDate: LocalDate): LocalDate;
}

function createFewWeeksStorage(
  user: SampleUser,
  overrides: Partial<Record<CollectionKey, unknown>> = {},
): FakeStorage {
  return new FakeStorage({ ...createSampleData(user, 75), ...overrides });
}

function createUnreadableStorage(
  user: SampleUser,
  key: CollectionKey,
): FakeStorage {
  const storage = createFewWeeksStorage(user);
  storage.unreadableKeys.add(key);
  return storage;
}

function createFailingStorage(user: SampleUser): FakeStorage {
  const storage = createFewWeeksStorage(user);
  storage.failingWriteCount = Infinity;
  return storage;
}

export const SCENARIOS = {
  'first-day': {
    label: 'First day',
    createStorage: user => new FakeStorage(createSampleData(user, 0)),
  },
  'few-weeks': {
    label: 'A few weeks in',
    createStorage: createFewWeeksStorage,
  },
  'sunday-review': {
    label: 'Sunday review',
    createStorage: createFewWeeksStorage,
    getDate: getSundayOnOrBefore,
  },
  'month-away': {
    label: 'Back after a month away',
    createStorage: user =>
      new FakeStorage(createSampleData(user, 100, { absentDayCount: 35 })),
  },
  'long-rule': {
    label: 'Five long commitments',
    createStorage: user =>
      new FakeStorage(createSampleData(user, 20, { rule: LONGEST_RULE })),
  },
  'one-year': {
    label: 'One year of data',
    createStorage: user => new FakeStorage(createHeavyUserData(user, 1)),
  },
  'ten-years': {
    label: 'Ten years of data',
    createStorage: user => new FakeStorage(createHeavyUserData(user, 10)),
  },
  'failing-storage': {
    label: 'Failing storage',
    createStorage: createFailingStorage,
  },
  'damaged-data': {
    label: 'Damaged data',
    createStorage: user =>
      createFewWeeksStorage(user, { commitments: '[{"id":"' }),
  },
  'unreadable-journal': {
    label: 'Unreadable journal',
    createStorage: user => createUnreadableStorage(user, 'journal'),
  },
  'unreadable-profile': {
    label: 'Unreadable profile',
    createStorage: user => createUnreadableStorage(user, 'profile'),
  },
  'newer-version': {
    label: 'Data from a newer version',
    createStorage: user =>
      createFewWeeksStorage(user, {
        settings: { schemaVersion: SCHEMA_VERSION + 1 },
      }),
  },
} satisfies Record<string, Scenario>;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as Array<
  keyof typeof SCENARIOS
>;
