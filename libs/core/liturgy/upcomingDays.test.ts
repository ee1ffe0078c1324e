import { parseLocalDate } from '../date/localDate';
import { listUpcomingDays } from './upcomingDays';

function listSummaries(date, region, count) {
  return listUpcomingDays(parseLocalDate(date), region, count).map(
    day => `${day.date} ${day.celebration?.title}`,
  );
}

describe('listUpcomingDays', () => {
  it('starts after the given date and continues into the next year', () => {
    expect(listSummaries('2025-12-08', 'united-states', 3)).toEqual([
      '2025-12-25 Christmas',
      '2026-01-01 Mary, Mother of God',
      '2026-01-04 Epiphany',
    ]);
  });

  it('includes fast days and national solemnities', () => {
    expect(listSummaries('2027-02-01', 'ireland', 4)).toEqual([
      '2027-02-10 Ash Wednesday',
      '2027-03-17 Saint Patrick',
      '2027-03-19 Saint Joseph',
      '2027-03-26 Good Friday',
    ]);
  });

  it('omits the rest of the Easter octave', () => {
    expect(listSummaries('2027-03-26', 'general', 2)).toEqual([
      '2027-03-28 Easter Sunday',
      '2027-04-05 The Annunciation',
    ]);
  });

  it('omits All Souls, feasts and numbered Sundays', () => {
    expect(listSummaries('2026-11-01', 'general', 1)).toEqual([
      '2026-11-22 Christ the King',
    ]);
  });

  it('returns no day for a count of 0', () => {
    expect(listSummaries('2026-11-01', 'general', 0)).toEqual([]);
  });
});
