import { type Feast, FeastId } from '../../common/calendarData';
import { FIXED_SOLEMNITIES } from '../../content/calendar';
import type { CalendarYear } from './calendarYear';
import type { DayOfYear } from './dayOfYear';
import {
  getFeastPrecedence,
  getHighestPrecedence,
  isHigherPrecedence,
} from './precedence';
import {
  getScheduledDay,
  isInCalendar,
  listScheduledFeasts,
  listVariableFeasts,
} from './schedule';

/** The longest transfer is the Annunciation's, from Palm Sunday to the Monday after the Easter octave. */
const MAX_TRANSFER_DAYS = 15;

function isOutranked(solemnity: Feast, calendarYear: CalendarYear): boolean {
  const dayOfYear = getScheduledDay(solemnity, calendarYear);
  const feasts = listVariableFeasts(dayOfYear, calendarYear);
  return isHigherPrecedence(
    getHighestPrecedence(feasts, dayOfYear, calendarYear),
    getFeastPrecedence(solemnity),
  );
}

/** A date can receive a solemnity when it has nothing at levels 1-8 of the precedence table. */
function isFreeDay(dayOfYear: DayOfYear, calendarYear: CalendarYear): boolean {
  const feasts = listScheduledFeasts(dayOfYear, calendarYear);
  return isHigherPrecedence(
    'nationalFeast',
    getHighestPrecedence(feasts, dayOfYear, calendarYear),
  );
}

/** Lists the dates to try for an outranked `solemnity`: nearest first, and the later of two equally near. */
function listCandidateDays(
  solemnity: Feast,
  calendarYear: CalendarYear,
): DayOfYear[] {
  const dayOfYear = getScheduledDay(solemnity, calendarYear);
  const distances = Array.from(
    { length: MAX_TRANSFER_DAYS },
    (_, index) => index + 1,
  );
  if (solemnity.isTransferredForward) {
    return distances.map(distance => dayOfYear + distance);
  }
  // The Holy See's ruling for 2022 is applied to every year with the same collision.
  const isTransferredBackward =
    solemnity.id === FeastId.JohnTheBaptist &&
    listVariableFeasts(dayOfYear, calendarYear).some(
      feast => feast.id === FeastId.SacredHeart,
    );
  if (isTransferredBackward) {
    return distances.map(distance => dayOfYear - distance);
  }
  return distances.flatMap(distance => [
    dayOfYear + distance,
    dayOfYear - distance,
  ]);
}

/** Returns the outranked solemnity that moves to `dayOfYear`, if any (Universal Norms, 60). */
export function findTransferredSolemnity(
  dayOfYear: DayOfYear,
  calendarYear: CalendarYear,
): Feast | undefined {
  // No movable solemnity can be outranked.
  const outrankedSolemnities = FIXED_SOLEMNITIES.filter(
    solemnity =>
      Math.abs(getScheduledDay(solemnity, calendarYear) - dayOfYear) <=
        MAX_TRANSFER_DAYS &&
      isInCalendar(solemnity, calendarYear) &&
      isOutranked(solemnity, calendarYear),
  );
  const solemnitiesByDay = new Map<DayOfYear, Feast>();
  for (const solemnity of outrankedSolemnities) {
    const targetDay = listCandidateDays(solemnity, calendarYear).find(
      candidateDay =>
        !solemnitiesByDay.has(candidateDay) &&
        isFreeDay(candidateDay, calendarYear),
    );
    if (targetDay !== undefined) {
      solemnitiesByDay.set(targetDay, solemnity);
    }
  }
  return solemnitiesByDay.get(dayOfYear);
}
