/** A calendar date without a time or zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string & { readonly brand: 'LocalDate' };

/** A day (`2025-03-04`), an ISO week (`2025-W10`) or a month (`2025-03`). */
export type PeriodKey = string;

/** An ISO 8601 instant in UTC, such as `2025-03-04T06:40:00.000Z`. */
export type Timestamp = string;
