import type {
  CalendarRegion,
  LiturgicalColor,
  PenanceType,
  Rank,
} from './liturgy';

/**
 * The Table of Liturgical Days (Universal Norms on the Liturgical Year, 59), highest first.
 * Each comment starts with the level in that table. A level is split where its days can coincide.
 */
export const PRECEDENCES = [
  'triduum', // 1
  'principalDay', // 2: Christmas, Epiphany, Ascension, Pentecost, Ash Wednesday, Holy Week, Easter octave
  'privilegedSunday', // 2: Sundays of Advent, Lent and Easter
  'solemnityOfTheLord', // 3
  'generalSolemnity', // 3
  'allSouls', // 3
  'nationalSolemnity', // 4
  'feastOfTheLord', // 5
  'sunday', // 6: Sundays of Christmas Time and Ordinary Time
  'generalFeast', // 7
  'nationalFeast', // 8
  'privilegedWeekday', // 9: December 17-24, Christmas octave, Lent
  'motherOfTheChurch', // 10: above other memorials by the notification of 2018
  'generalMemorial', // 10
  'nationalMemorial', // 11
  'optionalMemorial', // 12
  'observance', // Not in the table: a national day that replaces a level 13 weekday
  'weekday', // 13
] as const;
export type Precedence = (typeof PRECEDENCES)[number];

/** The dates that depend on the year and region, from which movable feasts are counted. */
export const ANCHORS = [
  'epiphany',
  'baptism',
  'easter',
  'ascension',
  'corpusChristi',
  'advent',
  'holyFamily',
] as const;
export type Anchor = (typeof ANCHORS)[number];

/** The values of `Feast.id` that rules refer to. */
export const FeastId = {
  AllSouls: 'commemoration_of_all_the_faithful_departed',
  Ascension: 'ascension_of_the_lord',
  AshWednesday: 'ash_wednesday',
  Christmas: 'nativity_of_the_lord',
  CorpusChristi: 'most_holy_body_and_blood_of_christ',
  Epiphany: 'epiphany_of_the_lord',
  GoodFriday: 'friday_of_the_passion_of_the_lord',
  JohnTheBaptist: 'nativity_of_john_the_baptist',
  SacredHeart: 'most_sacred_heart_of_jesus',
} as const;

/** The date `offset` days after `anchor`. */
interface AnchorRule {
  anchor: Anchor;
  offset: number;
}

/** The first date on or after `month` and `day` whose weekday (0 for Sunday) is in `weekdays`. */
interface WeekdayRule {
  month: number;
  day: number;
  weekdays: number[];
}

export type MovableRule = AnchorRule | WeekdayRule;

interface FeastFields {
  id: string;
  name: string;
  /** Displayed instead of a long `name`. */
  title?: string;
  rank: Rank | 'optionalMemorial';
  /** Set where the precedence does not follow from `rank` and `regions`. */
  precedence?: Precedence;
  /** Absent on an optional memorial, which leaves the color of the weekday. */
  color?: LiturgicalColor;
  /** Set where the feast replaces the daily text of the season. */
  textKey?: string;
  /** When outranked, the solemnity moves to the next free date instead of the nearest. */
  isTransferredForward?: boolean;
  /** The regions of a national entry. Absent on an entry of the general calendar. */
  regions?: CalendarRegion[];
  /** The regions where a national entry replaces this general entry. */
  excludedRegions?: CalendarRegion[];
  firstYear?: number;
  lastYear?: number;
}

export interface FixedFeast extends FeastFields {
  month: number;
  day: number;
}

interface MovableFeast extends FeastFields {
  movableRule: MovableRule;
}

/** Any named entry of the calendar, from the Triduum to an optional memorial. */
export type Feast = FixedFeast | MovableFeast;

export interface RegionRules {
  /** The ISO 3166-1 alpha-2 codes of the countries where the region is the default. */
  countryCodes: string[];
  /** Which of Epiphany, Ascension and Corpus Christi are always on Sunday (Universal Norms, 7). */
  sundayFeastIds: string[];
  /** Solemnities that move from Saturday or Monday to the adjacent Sunday. */
  adjacentSundayFeastIds: string[];
  /** Holy days of obligation other than Sundays (canon 1246). */
  holyDayIds: string[];
  /** Holy days that keep their date but have no obligation on Saturday or Monday. */
  saturdayOrMondayExemptIds: string[];
  lentFridayPenanceType: PenanceType;
  otherFridayPenanceType: PenanceType;
}
