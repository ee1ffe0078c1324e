import { parseLocalDate } from '../date/localDate';
import { getLiturgicalDay } from './liturgicalDay';

describe('seasons', () => {
  it.each([
    ['2025-01-13', 'ordinaryTime', 1],
    ['2025-01-19', 'ordinaryTime', 2],
    ['2025-03-04', 'ordinaryTime', 8],
    ['2025-03-05', 'lent', 0],
    ['2025-03-09', 'lent', 1],
    ['2025-04-16', 'lent', 6],
    ['2025-04-17', 'triduum', 1],
    ['2025-04-19', 'triduum', 1],
    ['2025-04-20', 'easter', 1],
    ['2025-06-08', 'easter', 8],
    ['2025-06-09', 'ordinaryTime', 10],
    ['2025-11-29', 'ordinaryTime', 34],
    ['2025-11-30', 'advent', 1],
    ['2025-12-24', 'advent', 4],
    ['2025-12-25', 'christmas', 1],
    ['2026-01-01', 'christmas', 2],
    ['2026-01-11', 'christmas', 4],
    ['2022-11-27', 'advent', 1],
    ['2023-12-03', 'advent', 1],
  ])('puts %s in %s, week %i', (date, season, weekOfSeason) => {
    expect(getLiturgicalDay(parseLocalDate(date), 'general')).toMatchObject({
      season,
      weekOfSeason,
    });
  });

  it('starts Ordinary Time in week 1 on the Tuesday after a Monday Baptism', () => {
    expect(
      getLiturgicalDay(parseLocalDate('2024-01-09'), 'canada'),
    ).toMatchObject({ season: 'ordinaryTime', weekOfSeason: 1 });
  });

  it.each([
    ['2025-11-29', 'C'],
    ['2025-11-30', 'A'],
    ['2026-11-28', 'A'],
    ['2026-11-29', 'B'],
  ])('puts %s in Sunday cycle %s', (date, expected) => {
    expect(getLiturgicalDay(parseLocalDate(date), 'general').sundayCycle).toBe(
      expected,
    );
  });
});

describe('colors', () => {
  it.each([
    ['Gaudete Sunday', '2025-12-14', 'rose', 'violet'],
    ['the Monday after Gaudete Sunday', '2025-12-15', 'violet', 'violet'],
    ['Laetare Sunday', '2025-03-30', 'rose', 'violet'],
    ['Saint Joseph', '2025-03-19', 'white', 'violet'],
    ['Palm Sunday', '2025-04-13', 'red', 'violet'],
    ['Holy Thursday', '2025-04-17', 'white', 'red'],
    ['Good Friday', '2025-04-18', 'red', 'red'],
    ['Holy Saturday', '2025-04-19', 'violet', 'red'],
    ['Pentecost', '2025-06-08', 'red', 'white'],
    ['All Souls', '2025-11-02', 'violet', 'green'],
    ['Saint Stephen', '2025-12-26', 'red', 'white'],
  ])('makes %s (%s) %s in a %s season', (_name, date, color, seasonColor) => {
    expect(getLiturgicalDay(parseLocalDate(date), 'general')).toMatchObject({
      color,
      seasonColor,
    });
  });
});
