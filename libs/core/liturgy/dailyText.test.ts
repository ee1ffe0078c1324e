import { parseLocalDate } from '../date/localDate';
import { getDailyText } from './dailyText';
import { getLiturgicalDay } from './liturgicalDay';

describe('getDailyText', () => {
  it.each([
    ['a Sunday', '2025-07-13', 'general', 'ordinary-15-sunday-C'],
    ['a weekday', '2025-07-17', 'general', 'ordinary-15-thursday'],
    [
      'a weekday that depends on the cycle',
      '2025-04-07',
      'general',
      'lent-5-monday-C',
    ],
    ['Ash Wednesday', '2025-03-05', 'general', 'lent-0-wednesday'],
    ['Holy Saturday', '2025-04-19', 'general', 'holy-saturday'],
    ['Christ the King', '2025-11-23', 'general', 'ordinary-34-sunday-C'],
    ['December 16', '2025-12-16', 'general', 'advent-3-tuesday'],
    ['December 17', '2025-12-17', 'general', 'advent-12-17'],
    [
      'a Sunday after December 17',
      '2025-12-21',
      'general',
      'advent-4-sunday-A',
    ],
    ['the Christmas octave', '2025-12-30', 'general', 'christmas-12-30'],
    ['a Sunday before Epiphany', '2026-01-04', 'general', 'christmas-2-sunday'],
    [
      'January 7 before Epiphany',
      '2023-01-07',
      'united-states',
      'christmas-01-07',
    ],
    [
      'a Wednesday after a Sunday Epiphany',
      '2026-01-07',
      'united-states',
      'after-epiphany-wednesday',
    ],
    [
      'the day after Epiphany on January 6',
      '2026-01-07',
      'general',
      'after-epiphany-monday',
    ],
    [
      'a memorial without its own Gospel',
      '2025-07-11',
      'general',
      'ordinary-14-friday',
    ],
    ['the same saint as a national feast', '2025-07-11', 'england', 'benedict'],
    [
      'a memorial with its own Gospel',
      '2025-10-02',
      'general',
      'guardian-angels',
    ],
    ['an optional memorial', '2025-12-12', 'general', 'advent-2-friday'],
    [
      'a memorial made optional',
      '2026-06-13',
      'general',
      'ordinary-10-saturday',
    ],
    ['a transferred solemnity', '2027-04-05', 'general', 'annunciation'],
  ])('for %s (%s, %s) returns %s', (_name, date, region, expected) => {
    expect(
      getDailyText(getLiturgicalDay(parseLocalDate(date), region)).key,
    ).toBe(expected);
  });

  it('names the keys and the day when no text matches', () => {
    const day = getLiturgicalDay(parseLocalDate('2025-07-13'), 'general');

    expect(() => getDailyText({ ...day, textKey: 'unknown' })).toThrow(
      'no daily text has key "unknown-C" or "unknown" (date 2025-07-13, region general)',
    );
  });
});
