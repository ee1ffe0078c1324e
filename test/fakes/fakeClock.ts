import type { LocalDate, Timestamp } from '../../libs/common/dateTypes';
import type { Clock } from '../../libs/common/services';
import { getDateInTimeZone } from '../../libs/core/date/timeZone';

/** A clock in a settable time zone. It advances with Jest's fake timers. */
export class FakeClock implements Clock {
  timeZone: string;
  private offsetMs = 0;

  constructor(timestamp: Timestamp, timeZone = 'UTC') {
    this.timeZone = timeZone;
    this.setTimestamp(timestamp);
  }

  setTimestamp(timestamp: Timestamp): void {
    this.offsetMs = Date.parse(timestamp) - Date.now();
  }

  /** Sets the time to noon UTC on `date`. */
  setDate(date: string): void {
    this.setTimestamp(`${date}T12:00:00Z`);
  }

  getTimestamp(): Timestamp {
    return new Date(Date.now() + this.offsetMs).toISOString();
  }

  getLocalDate(): LocalDate {
    return getDateInTimeZone(new Date(this.getTimestamp()), this.timeZone);
  }
}
