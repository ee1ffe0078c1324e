import type { LocalDate } from './dateTypes';

export const CALENDAR_REGIONS = [
  'general',
  'united-states',
  'united-states-ascension-thursday',
  'england',
  'ireland',
  'canada',
  'australia',
] as const;
export type CalendarRegion = (typeof CALENDAR_REGIONS)[number];

export const SEASONS = [
  'advent',
  'christmas',
  'lent',
  'triduum',
  'easter',
  'ordinaryTime',
] as const;
export type Season = (typeof SEASONS)[number];

export const LITURGICAL_COLORS = [
  'green',
  'violet',
  'red',
  'white',
  'rose',
] as const;
export type LiturgicalColor = (typeof LITURGICAL_COLORS)[number];

export const RANKS = [
  'triduum',
  'solemnity',
  'sunday',
  'feast',
  'memorial',
  'weekday',
] as const;
export type Rank = (typeof RANKS)[number];

export type SundayCycle = 'A' | 'B' | 'C';

export const PENANCE_TYPES = [
  'fastAndAbstinence',
  'abstinence',
  'fridayPenance',
] as const;
export type PenanceType = (typeof PENANCE_TYPES)[number];

export interface Celebration {
  id: string;
  /** The display title, which fits two lines of the day card. */
  title: string;
}

export interface LiturgicalDay {
  date: LocalDate;
  region: CalendarRegion;
  season: Season;
  seasonColor: LiturgicalColor;
  weekOfSeason: number;
  sundayCycle: SundayCycle;
  /** Null on a Feria and on a Sunday that is named only by its number. */
  celebration: Celebration | null;
  rank: Rank;
  color: LiturgicalColor;
  isHolyDayOfObligation: boolean;
  optionalMemorials: Celebration[];
  penanceType: PenanceType | null;
  /** The `DailyText.key` of the day, without a Sunday cycle suffix. */
  textKey: string;
}
