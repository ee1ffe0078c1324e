import fc from 'fast-check';
import { CALENDAR_REGIONS } from '../libs/common/liturgy';
import {
  ENTRY_KINDS,
  FREQUENCIES,
  LIFE_STAGES,
  REVIEW_CHOICES,
  THEME_PREFERENCES,
} from '../libs/common/models';
import { fromDayNumber } from '../libs/core/date/localDate';
import { getPeriodKey } from '../libs/core/date/period';
import { getDraftId } from '../libs/core/journal/drafts';

const id = fc.noBias(fc.noShrink(fc.uuid()));
const date = fc.integer({ min: 20_080, max: 20_100 }).map(fromDayNumber);
const timestamp = date.map(value => `${value}T12:00:00.000Z`);
const kind = fc.constantFrom(...ENTRY_KINDS);
const text = fc.string({
  minLength: 1,
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(
      '\ud83d',
      '\udc00',
      '\ufeff',
      '\u2028',
      '\r\n',
      '\0',
      '"',
      '\\',
    ),
  ),
});

function createOptional(arbitrary) {
  return fc.option(arbitrary, { nil: undefined });
}

/** Generates every collection. Text includes control characters and lone surrogates, and references dangle. */
export const userDataArbitrary = fc.record({
  profile: fc.record({
    lifeStage: fc.constantFrom(...LIFE_STAGES),
    onboardedAt: timestamp,
    startDate: date,
    reviewWeekday: fc.constant(0),
  }),
  settings: fc.option(
    fc.record({
      schemaVersion: fc.constant(1),
      calendarRegion: fc.constantFrom(...CALENDAR_REGIONS),
      themePreference: fc.constantFrom(...THEME_PREFERENCES),
    }),
  ),
  commitments: fc.array(
    fc.record({
      id,
      text,
      frequency: fc.constantFrom(...FREQUENCIES),
      status: fc.constantFrom('active', 'archived'),
      createdAt: timestamp,
      startDate: date,
      archivedAt: createOptional(timestamp),
      endDate: createOptional(date),
      replacedById: createOptional(id),
    }),
  ),
  checkins: fc.array(
    fc.record({
      id,
      commitmentId: id,
      periodKey: date,
      kept: fc.boolean(),
      updatedAt: timestamp,
    }),
  ),
  dayRecords: fc.uniqueArray(
    fc.record({
      date,
      actionId: text,
      actionDone: fc.boolean(),
      commitmentId: createOptional(id),
    }),
    { selector: record => record.date },
  ),
  reviews: fc.uniqueArray(
    fc.record({
      id,
      weekKey: date.map(value => getPeriodKey('weekly', value)),
      decisions: fc.array(
        fc.record({
          commitmentId: id,
          choice: fc.constantFrom(...REVIEW_CHOICES),
        }),
      ),
      completedAt: timestamp,
    }),
    { selector: review => review.weekKey },
  ),
  journal: fc.uniqueArray(
    fc.record({
      id,
      date,
      kind,
      title: createOptional(text),
      body: text,
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
    { selector: getDraftId },
  ),
  drafts: fc.array(fc.record({ id, date, kind, title: text, body: text })),
});
