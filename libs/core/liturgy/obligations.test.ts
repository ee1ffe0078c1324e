import { CALENDAR_REGIONS } from '../../common/liturgy';
import { createLocalDate, listDates, parseLocalDate } from '../date/localDate';
import { isSunday } from './dayPredicates';
import { getLiturgicalDay } from './liturgicalDay';

describe('holy days of obligation', () => {
  it.each([
    ['general', 2028, '01-01 01-06 05-25 06-15 06-29 08-15 11-01 12-08 12-25'],
    ['general', 2026, '01-01 01-06 03-19 05-14 06-04 06-29 08-15 12-08 12-25'],
    ['united-states', 2028, '08-15 11-01 12-08 12-25'],
    ['united-states', 2026, '01-01 12-08 12-25'],
    ['united-states-ascension-thursday', 2028, '05-25 08-15 11-01 12-08 12-25'],
    ['england', 2028, '01-06 05-25 06-29 08-15 11-01 12-25'],
    ['england', 2026, '01-06 05-14 12-25'],
    ['ireland', 2028, '01-06 03-17 08-15 11-01 12-08 12-25'],
    ['canada', 2028, '01-01 12-25'],
    ['australia', 2028, '08-15 12-25'],
  ])('in %s falls in %i on the weekdays %s', (region, year, expected) => {
    const monthDays = listDates(
      createLocalDate(year, 1, 1),
      createLocalDate(year, 12, 31),
    )
      .map(date => getLiturgicalDay(date, region))
      .filter(day => day.isHolyDayOfObligation && !isSunday(day))
      .map(day => day.date.slice(5));

    expect(monthDays.join(' ')).toBe(expected);
  });

  it.each([
    ['a Sunday', '2025-07-13', true],
    ['Saint Joseph', '2025-03-19', false],
    ['All Saints on Saturday', '2025-11-01', false],
    ['All Saints on Monday', '2027-11-01', false],
    ['the Immaculate Conception on Monday', '2025-12-08', true],
    ['the transferred Immaculate Conception', '2030-12-09', false],
  ])('in the United States marks %s (%s) as %s', (_name, date, expected) => {
    expect(
      getLiturgicalDay(parseLocalDate(date), 'united-states')
        .isHolyDayOfObligation,
    ).toBe(expected);
  });
});

describe('penance', () => {
  function getPenanceType(date, region) {
    return getLiturgicalDay(parseLocalDate(date), region).penanceType;
  }

  describe.each([
    ['general', 'abstinence', 'abstinence'],
    ['united-states', 'abstinence', 'fridayPenance'],
    ['united-states-ascension-thursday', 'abstinence', 'fridayPenance'],
    ['england', 'abstinence', 'abstinence'],
    ['ireland', 'fridayPenance', 'fridayPenance'],
    ['canada', 'fridayPenance', 'fridayPenance'],
    ['australia', 'fridayPenance', 'fridayPenance'],
  ])('on Fridays in %s', (region, expectedInLent, expectedOutsideLent) => {
    it(`is ${expectedInLent} in Lent`, () => {
      expect(getPenanceType('2027-02-19', region)).toBe(expectedInLent);
    });

    it.each([
      ['a Feria', '2027-07-02'],
      ['a feast', '2027-08-06'],
      ['All Souls', '2029-11-02'],
    ])(`is ${expectedOutsideLent} on %s outside Lent`, (_name, date) => {
      expect(getPenanceType(date, region)).toBe(expectedOutsideLent);
    });
  });

  describe.each(CALENDAR_REGIONS)('in %s', region => {
    it.each([
      ['Ash Wednesday', '2027-02-10', 'fastAndAbstinence'],
      ['Good Friday', '2027-03-26', 'fastAndAbstinence'],
      ['a Thursday of Lent', '2027-02-18', null],
      ['Saint Joseph on a Friday of Lent', '2027-03-19', null],
      ['Easter Friday', '2027-04-02', null],
      ['the Sacred Heart', '2027-06-04', null],
    ])('on %s (%s) is %s', (_name, date, expected) => {
      expect(getPenanceType(date, region)).toBe(expected);
    });
  });

  it('is removed by a national solemnity', () => {
    expect(getPenanceType('2028-03-17', 'ireland')).toBeNull();
  });

  it('is removed by a solemnity transferred to Friday', () => {
    expect(getPenanceType('2038-06-25', 'general')).toBeNull();
  });
});
