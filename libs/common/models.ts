import type { LocalDate, PeriodKey, Timestamp } from './dateTypes';
import type { CalendarRegion } from './liturgy';

export const LIFE_STAGES = ['youngMan', 'husband', 'father'] as const;
export type LifeStage = (typeof LIFE_STAGES)[number];

export const FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const REVIEW_CHOICES = ['keep', 'drop', 'replace'] as const;
export type ReviewChoice = (typeof REVIEW_CHOICES)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const ENTRY_KINDS = ['line', 'long'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export interface Profile {
  lifeStage: LifeStage;
  onboardedAt: Timestamp;
  /** The local date of onboarding, which a change of time zone cannot move. */
  startDate: LocalDate;
  reviewWeekday: 0;
}

/** The fields of a commitment that the user chooses. */
export interface CommitmentInput {
  text: string;
  frequency: Frequency;
}

export interface Commitment extends CommitmentInput {
  id: string;
  status: 'active' | 'archived';
  createdAt: Timestamp;
  startDate: LocalDate;
  archivedAt?: Timestamp;
  endDate?: LocalDate;
  replacedById?: string;
}

export interface CheckIn {
  id: string;
  commitmentId: string;
  periodKey: PeriodKey;
  kept: boolean;
  updatedAt: Timestamp;
}

export interface DayRecord {
  date: LocalDate;
  actionId: string;
  actionDone: boolean;
  /** Set when the action comes from the commitment pool. */
  commitmentId?: string;
}

export interface ReviewDecision {
  commitmentId: string;
  choice: ReviewChoice;
}

export interface WeeklyReview {
  id: string;
  /** The ISO week that ends on the Sunday of the review. */
  weekKey: PeriodKey;
  decisions: ReviewDecision[];
  completedAt: Timestamp;
}

export interface JournalEntry {
  id: string;
  date: LocalDate;
  kind: EntryKind;
  title?: string;
  body: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** The fields of a journal entry that the user writes. */
export interface EntryText {
  title: string;
  body: string;
}

/** Identifies the entry that a draft edits or will become. */
export interface DraftTarget {
  /** The id of a long entry, or `line:<date>` for a line entry. */
  id: string;
  /** The date of the entry. For a new entry, the date on which editing began. */
  date: LocalDate;
  kind: EntryKind;
}

/** Unsaved journal text. Length limits do not apply to it. */
export type Draft = DraftTarget & EntryText;

export interface Settings {
  schemaVersion: number;
  calendarRegion: CalendarRegion;
  themePreference: ThemePreference;
}

/** Everything that the app stores. Each property name is a storage key. */
export interface UserData {
  profile: Profile | null;
  settings: Settings | null;
  commitments: Commitment[];
  checkins: CheckIn[];
  dayRecords: DayRecord[];
  reviews: WeeklyReview[];
  journal: JournalEntry[];
  drafts: Draft[];
}

export type CollectionKey = keyof UserData;

/** The impure inputs of a change, read once inside the write queue. */
export interface ChangeContext {
  today: LocalDate;
  timestamp: Timestamp;
  generateId: () => string;
}
