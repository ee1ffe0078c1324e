import * as v from 'valibot';
import type { LocalDate } from '../common/dateTypes';
import { CALENDAR_REGIONS } from '../common/liturgy';
import {
  type CollectionKey,
  ENTRY_KINDS,
  FREQUENCIES,
  LIFE_STAGES,
  REVIEW_CHOICES,
  THEME_PREFERENCES,
  type UserData,
} from '../common/models';
import { isLocalDate } from '../core/date/localDate';

export const SCHEMA_VERSION = 1;

export const EMPTY_USER_DATA: UserData = {
  profile: null,
  settings: null,
  commitments: [],
  checkins: [],
  dayRecords: [],
  reviews: [],
  journal: [],
  drafts: [],
};

export const COLLECTION_KEYS = Object.keys(EMPTY_USER_DATA) as CollectionKey[];

type StoredRecord<Key extends CollectionKey> =
  UserData[Key] extends Array<infer Item> ? Item : UserData[Key];

export const localDateSchema = v.custom<LocalDate>(isLocalDate);

/**
 * The schema of one record of each collection. Text lengths are enforced on input and not here,
 * so that loading never discards text.
 */
export const RECORD_SCHEMAS: {
  [Key in CollectionKey]: v.GenericSchema<unknown, StoredRecord<Key>>;
} = {
  profile: v.nullable(
    v.object({
      lifeStage: v.picklist(LIFE_STAGES),
      onboardedAt: v.string(),
      startDate: localDateSchema,
      reviewWeekday: v.literal(0),
    }),
  ),
  settings: v.nullable(
    v.object({
      schemaVersion: v.literal(SCHEMA_VERSION),
      calendarRegion: v.picklist(CALENDAR_REGIONS),
      themePreference: v.picklist(THEME_PREFERENCES),
    }),
  ),
  commitments: v.object({
    id: v.string(),
    text: v.string(),
    frequency: v.picklist(FREQUENCIES),
    status: v.picklist(['active', 'archived']),
    createdAt: v.string(),
    startDate: localDateSchema,
    archivedAt: v.optional(v.string()),
    endDate: v.optional(localDateSchema),
    replacedById: v.optional(v.string()),
  }),
  checkins: v.object({
    id: v.string(),
    commitmentId: v.string(),
    periodKey: v.string(),
    kept: v.boolean(),
    updatedAt: v.string(),
  }),
  dayRecords: v.object({
    date: localDateSchema,
    actionId: v.string(),
    actionDone: v.boolean(),
    commitmentId: v.optional(v.string()),
  }),
  reviews: v.object({
    id: v.string(),
    weekKey: v.pipe(v.string(), v.isoWeek()),
    decisions: v.array(
      v.object({
        commitmentId: v.string(),
        choice: v.picklist(REVIEW_CHOICES),
      }),
    ),
    completedAt: v.string(),
  }),
  journal: v.object({
    id: v.string(),
    date: localDateSchema,
    kind: v.picklist(ENTRY_KINDS),
    title: v.optional(v.string()),
    body: v.string(),
    createdAt: v.string(),
    updatedAt: v.string(),
  }),
  drafts: v.object({
    id: v.string(),
    date: localDateSchema,
    kind: v.picklist(ENTRY_KINDS),
    title: v.string(),
    body: v.string(),
  }),
};

const newerVersionSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.gtValue(SCHEMA_VERSION)),
});

export function hasNewerSchemaVersion(value: unknown): boolean {
  return v.is(newerVersionSchema, value);
}
