import type { Feast, Precedence } from '../../common/calendarData';
import type { Rank } from '../../common/liturgy';
import type { CalendarYear } from './calendarYear';
import type { DayOfYear } from './dayOfYear';
import { getFeastPrecedence, getHighestPrecedence } from './precedence';
import { listScheduledFeasts } from './schedule';
import { findTransferredSolemnity } from './transfers';

type ObligatoryFeast = Feast & { rank: Rank };

export interface DayCelebrations {
  /** Absent when the Sunday or weekday of the season is celebrated. */
  feast?: ObligatoryFeast;
  isTransferred: boolean;
  optionalMemorials: Feast[];
}

const WEEKDAY_PRECEDENCES: readonly Precedence[] = [
  'privilegedWeekday',
  'observance',
  'weekday',
];

function isObligatory(feast: Feast): feast is ObligatoryFeast {
  return feast.rank !== 'optionalMemorial';
}

function isMemorial(feast: Feast): boolean {
  return feast.rank === 'memorial' || feast.rank === 'optionalMemorial';
}

/** Decides which of the feasts on `dayOfYear` is celebrated, and which remain as options. */
export function resolveCelebrations(
  dayOfYear: DayOfYear,
  calendarYear: CalendarYear,
): DayCelebrations {
  const transferredSolemnity = findTransferredSolemnity(
    dayOfYear,
    calendarYear,
  );
  const isTransferred = transferredSolemnity !== undefined;
  const feasts = isTransferred
    ? [transferredSolemnity]
    : listScheduledFeasts(dayOfYear, calendarYear);
  const obligatoryFeasts = feasts.filter(isObligatory);
  const memorials = feasts.filter(isMemorial);
  const precedence = getHighestPrecedence(
    obligatoryFeasts,
    dayOfYear,
    calendarYear,
  );

  // The Immaculate Heart and a coinciding obligatory memorial both become optional (notification of 1998).
  if (
    precedence === 'generalMemorial' &&
    memorials.filter(isObligatory).length > 1
  ) {
    return { isTransferred, optionalMemorials: memorials };
  }
  return {
    feast: obligatoryFeasts.find(
      feast => getFeastPrecedence(feast) === precedence,
    ),
    isTransferred,
    // An obligatory memorial becomes optional on a privileged weekday (Universal Norms, 14).
    optionalMemorials: WEEKDAY_PRECEDENCES.includes(precedence)
      ? memorials
      : [],
  };
}
