import type { LocalDate, Timestamp } from '../libs/common/dateTypes';
import type { CalendarRegion } from '../libs/common/liturgy';
import type {
  ChangeContext,
  CheckIn,
  Commitment,
  CommitmentInput,
  JournalEntry,
  LifeStage,
  UserData,
  WeeklyReview,
} from '../libs/common/models';
import {
  addDays,
  getWeekday,
  listDates,
  Weekday,
} from '../libs/core/date/localDate';
import { getPeriodKey, listPeriods } from '../libs/core/date/period';
import { sortEntriesNewestFirst } from '../libs/core/journal/entryOrder';
import {
  createCommitment,
  markCommitmentArchived,
} from '../libs/core/rule/commitments';
import { SCHEMA_VERSION } from '../libs/persistence/schemas';
import {
  DAILY_RULE,
  SAMPLE_LINES,
  SAMPLE_LONG_ENTRIES,
  SAMPLE_RULE,
} from './sampleTexts';

export interface SampleUser {
  today: LocalDate;
  lifeStage: LifeStage;
  region: CalendarRegion;
}

interface SampleOptions {
  rule: CommitmentInput[];
  /** The number of days before today on which the app was not opened. */
  absentDayCount: number;
  /** The fraction of periods that are kept. */
  keptRate: number;
  /** The fraction of days with a line entry. */
  lineRate: number;
  /** The fraction of days with a long entry. */
  longEntryRate: number;
  /** How many times a long entry repeats its sample body. */
  bodyRepeatCount: number;
}

const DEFAULT_OPTIONS: SampleOptions = {
  rule: SAMPLE_RULE,
  absentDayCount: 0,
  keptRate: 0.72,
  lineRate: 0.4,
  longEntryRate: 0.12,
  bodyRepeatCount: 1,
};

const ARCHIVED_COMMITMENT_DAY_COUNT = 30;

let generatedIdCount = 0;

/** Returns a sequential id with the length of a UUID. */
function generateId(): string {
  generatedIdCount += 1;
  return `00000000-0000-4000-8000-${String(generatedIdCount).padStart(12, '0')}`;
}

function getTimestamp(date: LocalDate): Timestamp {
  return `${date}T12:00:00.000Z`;
}

function createContext(today: LocalDate): ChangeContext {
  return { today, timestamp: getTimestamp(today), generateId };
}

/** Keeps the fraction `rate` of `items`, evenly spread. `offset` shifts the pattern. */
function sampleItems<Item>(items: Item[], rate: number, offset = 0): Item[] {
  return items.filter(
    (_, index) =>
      Math.ceil((index + offset + 1) * rate) >
      Math.ceil((index + offset) * rate),
  );
}

function createCheckIns(
  commitments: Commitment[],
  lastDate: LocalDate,
  keptRate: number,
): CheckIn[] {
  return commitments.flatMap(
    ({ id, frequency, startDate, endDate = lastDate }, index) =>
      sampleItems(
        listPeriods(frequency, startDate, endDate).reverse(),
        keptRate,
        index,
      ).map(period => ({
        id: generateId(),
        commitmentId: id,
        periodKey: period.key,
        kept: true,
        updatedAt: getTimestamp(period.startDate),
      })),
  );
}

function createReview(
  sunday: LocalDate,
  commitments: Commitment[],
): WeeklyReview {
  return {
    id: generateId(),
    weekKey: getPeriodKey('weekly', sunday),
    decisions: commitments.map(({ id }) => ({
      commitmentId: id,
      choice: 'keep',
    })),
    completedAt: getTimestamp(sunday),
  };
}

function createEntry(
  date: LocalDate,
  fields: Pick<JournalEntry, 'kind' | 'title' | 'body'>,
): JournalEntry {
  return {
    id: generateId(),
    date,
    ...fields,
    createdAt: getTimestamp(date),
    updatedAt: getTimestamp(date),
  };
}

function createJournal(
  dates: LocalDate[],
  { lineRate, longEntryRate, bodyRepeatCount }: SampleOptions,
): JournalEntry[] {
  const lines = sampleItems(dates, lineRate).map((date, index) =>
    createEntry(date, {
      kind: 'line',
      body: SAMPLE_LINES[index % SAMPLE_LINES.length],
    }),
  );
  const longEntries = sampleItems(dates, longEntryRate, 2).map(
    (date, index) => {
      const { title, body } =
        SAMPLE_LONG_ENTRIES[index % SAMPLE_LONG_ENTRIES.length];
      return createEntry(date, {
        kind: 'long',
        title,
        body: Array(bodyRepeatCount).fill(body).join('\n\n'),
      });
    },
  );
  // Oldest first, as the app stores them.
  return sortEntriesNewestFirst([...lines, ...longEntries]).reverse();
}

/** Returns the data of a user who onboarded `dayCount` days ago and has not yet opened the app today. */
export function createSampleData(
  { today, lifeStage, region }: SampleUser,
  dayCount: number,
  overrides: Partial<SampleOptions> = {},
): UserData {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const startDate = addDays(today, -dayCount);
  const lastDate = addDays(today, -1 - options.absentDayCount);
  const dates = listDates(startDate, lastDate);

  const activeCommitments = options.rule.map(input =>
    createCommitment(input, createContext(startDate)),
  );
  const commitments = [...activeCommitments];
  if (dayCount > ARCHIVED_COMMITMENT_DAY_COUNT) {
    const commitment = createCommitment(
      { text: 'Cold shower', frequency: 'daily' },
      createContext(startDate),
    );
    commitments.push(
      markCommitmentArchived(
        commitment,
        createContext(addDays(startDate, ARCHIVED_COMMITMENT_DAY_COUNT)),
      ),
    );
  }

  return {
    profile: {
      lifeStage,
      onboardedAt: getTimestamp(startDate),
      startDate,
      reviewWeekday: 0,
    },
    settings: {
      schemaVersion: SCHEMA_VERSION,
      calendarRegion: region,
      themePreference: 'system',
    },
    commitments,
    checkins: createCheckIns(commitments, lastDate, options.keptRate),
    dayRecords: dates.map(date => ({
      date,
      actionId: 'lent-07',
      actionDone: true,
    })),
    reviews: dates
      .filter(date => getWeekday(date) === Weekday.Sunday)
      .map(sunday => createReview(sunday, activeCommitments)),
    journal: createJournal(dates, options),
    drafts: [],
  };
}

/** Each year has about 1,800 check-ins, 365 lines and 100 long entries of 2,000 characters. */
export function createHeavyUserData(
  user: SampleUser,
  yearCount: number,
): UserData {
  return createSampleData(user, yearCount * 365, {
    rule: DAILY_RULE,
    keptRate: 360 / 365,
    lineRate: 1,
    longEntryRate: 100 / 365,
    bodyRepeatCount: 12,
  });
}
